use homestand_domain::model::EventState;

use crate::harness::*;

const VIEW_SUFFIXES: [&str; 7] = [
    "",
    "/announcements",
    "/brackets",
    "/placings",
    "/rules",
    "/schedule",
    "/standings",
];

#[tokio::test]
async fn a_cached_response_equals_the_routed_one_without_its_request_id() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    for suffix in VIEW_SUFFIXES {
        let path = format!("{}{suffix}", event.path);
        let mut routed = app.anonymous.get(&path).await;

        let cached = app.anonymous.get(&path).await;

        routed.headers.remove("x-request-id");
        routed
            .headers
            .insert("date", cached.headers["date"].clone());
        assert_eq!(
            (cached.headers, cached.text),
            (routed.headers, routed.text),
            "{path}"
        );
    }
}

#[tokio::test]
async fn the_cached_views_of_a_draft_are_not_public() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    for suffix in VIEW_SUFFIXES {
        let path = format!("{}{suffix}", event.path);
        event.owner.get(&path).await.expect_success();

        app.anonymous
            .get(&path)
            .await
            .expect_problem(404, "not_found");
    }
}
