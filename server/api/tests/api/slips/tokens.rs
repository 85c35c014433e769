use homestand_api::entities::slip;
use sea_orm::EntityTrait;

use super::*;
use crate::results::game_day::build_runs;

#[tokio::test]
async fn slip_url_is_the_public_url_with_the_token() {
    let day = GameDay::start_with_pool().await;
    let token = get_token(&day).await;
    let body = day
        .director
        .get(day.build_event_path("slips"))
        .await
        .expect_success();
    assert_eq!(body["slips"][0]["url"], format!("{PUBLIC_URL}/s/{token}"));
}

#[tokio::test]
async fn concurrent_first_listings_return_the_same_token() {
    let day = GameDay::start_with_pool().await;
    let (first, second) = tokio::join!(get_token(&day), get_token(&day));
    assert_eq!(first, second);
}

#[tokio::test]
async fn database_holds_a_hash_and_not_the_secret() {
    let day = GameDay::start_with_pool().await;
    let token = get_token(&day).await;
    let (_, secret) = token.split_once('.').unwrap();
    let rows = slip::Entity::find()
        .all(&day.app.state.database)
        .await
        .unwrap();
    assert!(rows[0].token_hash.starts_with("$argon2id$"));
    assert!(!format!("{rows:?}").contains(secret));
}

#[tokio::test]
async fn token_typed_in_capitals_opens_the_slip() {
    let day = GameDay::start_with_pool().await;
    let response = open_slip(&day.app, &get_token(&day).await.to_uppercase()).await;
    assert_eq!(response.expect_success()["fieldName"], "Field 1");
}

#[tokio::test]
async fn malformed_and_incomplete_tokens_are_invalid() {
    let day = GameDay::start_with_pool().await;
    let token = get_token(&day).await;
    let (selector, _) = token.split_once('.').unwrap();
    for text in [
        selector,
        &format!("{selector}."),
        &token[..token.len() - 1],
        "é.⚾",
    ] {
        open_slip(&day.app, text)
            .await
            .expect_problem(404, "invalid_slip");
    }
}

#[tokio::test]
async fn acceptance_check_7_rotation_invalidates_the_old_token_on_every_instance() {
    let day = GameDay::start_with_pool().await;
    let second_app = day.app.start_second_instance().await;
    let old_token = get_token(&day).await;
    open_slip(&second_app, &old_token).await.expect_success();
    rotate_slip(&day, &day.director).await;
    open_slip(&second_app, &old_token)
        .await
        .expect_problem(404, "invalid_slip");
    submit_score(&day, &old_token, 0, build_runs(5, 3))
        .await
        .expect_problem(404, "invalid_slip");
}

#[tokio::test]
async fn rotation_changes_the_slip_of_one_field_only() {
    let day = GameDay::start_with_pool().await;
    let before = day
        .director
        .get(day.build_event_path("slips"))
        .await
        .expect_success();
    let new_token = rotate_slip(&day, &day.director).await;
    let after = day
        .director
        .get(day.build_event_path("slips"))
        .await
        .expect_success();
    assert_eq!(after["slips"][0]["token"], new_token);
    assert_eq!(after["slips"][1], before["slips"][1]);
}

#[tokio::test]
async fn replayed_rotation_returns_the_same_token() {
    let day = GameDay::start_with_pool().await;
    let director = day.director.with_header("Idempotency-Key", "rotation");
    assert_eq!(
        rotate_slip(&day, &director).await,
        rotate_slip(&day, &director).await
    );
}

#[tokio::test]
async fn new_secret_key_replaces_every_slip() {
    let mut day = GameDay::start_with_pool().await;
    let old_token = get_token(&day).await;
    day.app = TestApp::start_on(day.app.database.clone(), |options| {
        options.settings.secret_key = SECRET_KEY.to_uppercase().parse().unwrap();
    })
    .await;
    day.director = day.app.sign_in(OWNER_EMAIL).await;
    open_slip(&day.app, &old_token)
        .await
        .expect_problem(404, "invalid_slip");
    open_slip(&day.app, &get_token(&day).await)
        .await
        .expect_success();
}
