use crate::harness::*;

#[tokio::test]
async fn successes_and_refusals_have_security_headers() {
    let app = TestApp::start().await;
    for path in ["/events", "/me", "/rosters"] {
        let headers = app.anonymous.get(path).await.headers;

        assert_eq!(headers["x-content-type-options"], "nosniff");
        assert_eq!(headers["referrer-policy"], "no-referrer");
        assert_eq!(
            headers["content-security-policy"],
            "default-src 'none'; frame-ancestors 'none'"
        );
    }
}

#[tokio::test]
async fn cors_allows_only_the_public_url() {
    let app = TestApp::start().await;
    for (origin, is_allowed) in [(PUBLIC_URL, true), ("https://other.example", false)] {
        let response = app
            .anonymous
            .with_header("Origin", origin)
            .get("/events")
            .await;

        assert_eq!(
            response.headers.contains_key("access-control-allow-origin"),
            is_allowed
        );
    }
}
