use homestand_api::rate_limiter::RateLimit;
use homestand_domain::model::EventState;

use super::*;
use crate::results::game_day::build_runs;

#[tokio::test]
async fn slip_cannot_score_the_game_of_another_field() {
    let day = GameDay::start_with_pool().await;
    let response = submit_score(&day, &get_token(&day).await, 1, build_runs(5, 3)).await;
    response.expect_problem(409, "game_not_on_slip");
}

#[tokio::test]
async fn slip_cannot_score_a_confirmed_game() {
    let day = GameDay::start_with_pool().await;
    day.put_score(0, build_runs(5, 3)).await.expect_success();
    let response = submit_score(&day, &get_token(&day).await, 0, build_runs(3, 5)).await;
    response.expect_problem(409, "score_confirmed");
}

#[tokio::test]
async fn slip_of_a_draft_or_complete_event_is_invalid() {
    for state in [EventState::Draft, EventState::Complete] {
        let day = GameDay::start_with_pool_in_state(state).await;
        let token = get_token(&day).await;
        open_slip(&day.app, &token)
            .await
            .expect_problem(404, "invalid_slip");
        submit_score(&day, &token, 0, build_runs(5, 3))
            .await
            .expect_problem(404, "invalid_slip");
    }
}

#[tokio::test]
async fn slip_refuses_negative_runs() {
    let day = GameDay::start_with_pool().await;
    let response = submit_score(&day, &get_token(&day).await, 0, build_runs(-1, 3)).await;
    response.expect_problem(422, "out_of_range");
}

/// Uses up the quota of `key`, then opens `token` often enough to outrun the quota's refill.
async fn is_limited_after_quota(day: &GameDay, limit: RateLimit, key: &str, token: &str) -> bool {
    while day.app.state.rate_limiter.check(limit, key).is_ok() {}
    let responses =
        futures_util::future::join_all((0..50).map(|_| open_slip(&day.app, token))).await;
    responses
        .iter()
        .any(|response| response.status == StatusCode::TOO_MANY_REQUESTS)
}

#[tokio::test]
async fn valid_slip_is_rate_limited_by_token() {
    let day = GameDay::start_with_pool().await;
    let token = get_token(&day).await;
    let (selector, _) = token.split_once('.').unwrap();
    assert!(is_limited_after_quota(&day, RateLimit::SlipByToken, selector, &token).await);
}

#[tokio::test]
async fn address_limit_refuses_invalid_tokens_only() {
    let day = GameDay::start_with_pool().await;
    let token = get_token(&day).await;
    assert!(is_limited_after_quota(&day, RateLimit::SlipByIp, "127.0.0.1", "a.b").await);
    assert!(!is_limited_after_quota(&day, RateLimit::SlipByIp, "127.0.0.1", &token).await);
}
