use homestand_api::http::MAX_BODY_BYTES;

use crate::harness::*;

#[tokio::test]
async fn malformed_json_is_a_problem() {
    let app = TestApp::start().await;

    let response = app
        .anonymous
        .send(Method::POST, "/auth/codes", Some("{".into()))
        .await;

    response.expect_problem(400, "malformed_request");
}

#[tokio::test]
async fn a_malformed_path_or_query_is_a_problem() {
    let app = TestApp::start().await;
    for path in ["/events/not-a-uuid", "/events?q=a&q=b"] {
        app.anonymous
            .get(path)
            .await
            .expect_problem(400, "malformed_request");
    }
}

#[tokio::test]
async fn an_oversized_body_is_a_problem_with_the_limit() {
    let app = TestApp::start().await;
    let body = " ".repeat(MAX_BODY_BYTES + 1);

    let response = app
        .anonymous
        .send(Method::POST, "/auth/codes", Some(body))
        .await;

    assert_eq!(
        response.expect_problem(413, "payload_too_large")["maximumBytes"],
        MAX_BODY_BYTES
    );
}

#[tokio::test]
async fn an_unknown_route_is_a_problem() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/rosters")
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn an_unsupported_method_is_a_problem() {
    let app = TestApp::start().await;

    app.anonymous
        .delete("/events")
        .await
        .expect_problem(405, "method_not_allowed");
}
