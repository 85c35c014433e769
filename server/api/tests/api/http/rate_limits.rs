use homestand_api::rate_limiter::RateLimit;

use crate::harness::*;

const LIMITED_ADDRESS: &str = "192.0.2.1";

fn exhaust_quota(app: &TestApp, limit: RateLimit, key: &str) {
    while app.state.rate_limiter.check(limit, key).is_ok() {}
}

async fn request_code(app: &TestApp, forwarded_for: &str) -> StatusCode {
    let client = app.anonymous.with_header("X-Forwarded-For", forwarded_for);
    client
        .post("/auth/codes", json!({"email": OWNER_EMAIL}))
        .await
        .status
}

async fn start_behind_proxy() -> TestApp {
    TestApp::start_with(|options| {
        options.settings.trusted_proxies = vec!["127.0.0.0/8".parse().unwrap()];
    })
    .await
}

#[tokio::test]
async fn a_forwarded_address_from_an_untrusted_peer_is_ignored() {
    let app = TestApp::start().await;

    exhaust_quota(&app, RateLimit::CodeByIp, "127.0.0.1");

    assert_eq!(request_code(&app, "192.0.2.2").await, 429);
}

#[tokio::test]
async fn behind_a_trusted_proxy_the_last_forwarded_address_is_limited() {
    let app = start_behind_proxy().await;

    exhaust_quota(&app, RateLimit::CodeByIp, LIMITED_ADDRESS);

    assert_eq!(
        request_code(&app, &format!("192.0.2.2, {LIMITED_ADDRESS}")).await,
        429
    );
    assert_eq!(
        request_code(&app, &format!("{LIMITED_ADDRESS}, 192.0.2.2")).await,
        204
    );
}

#[tokio::test]
async fn the_addresses_of_one_ipv6_network_share_a_limit() {
    let app = start_behind_proxy().await;

    exhaust_quota(&app, RateLimit::CodeByIp, "2001:db8::/64");

    assert_eq!(request_code(&app, "2001:db8::1234").await, 429);
}

#[tokio::test]
async fn limits_admit_a_burst_from_a_whole_venue_or_a_long_offline_queue() {
    let app = TestApp::start().await;
    for (limit, request_count) in [
        (RateLimit::Search, 3_000),
        (RateLimit::Follow, 3_000),
        (RateLimit::WhatIf, 1_000),
        (RateLimit::SlipByIp, 1_000),
        (RateLimit::DirectorRequest, 2_000),
    ] {
        let mut results = (0..request_count).map(|_| app.state.rate_limiter.check(limit, "key"));

        assert!(results.all(|result| result.is_ok()), "{limit:?}");
    }
}
