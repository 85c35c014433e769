use super::{build_create_request, get_event_path};
use crate::harness::*;

#[tokio::test]
async fn publishing_makes_an_event_searchable() {
    let app = TestApp::start().await;
    let director = app.sign_in(OWNER_EMAIL).await;
    let event = director
        .post("/events", build_create_request())
        .await
        .expect_success();

    director
        .post(get_event_path(&event) + "/publish", json!({}))
        .await
        .expect_success();

    let results = app
        .anonymous
        .get("/events?q=lakeside")
        .await
        .expect_success();
    assert_eq!(results["events"][0]["id"], event["id"]);
    app.start_second_instance()
        .await
        .anonymous
        .get(get_event_path(&event))
        .await
        .expect_success();
    director.get("/me/events").await.expect_success();
}
