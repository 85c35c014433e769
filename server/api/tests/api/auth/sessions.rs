use homestand_domain::model::EventState;
use jiff::SignedDuration;

use super::*;

#[tokio::test]
async fn sign_out_revokes_only_the_current_session() {
    let app = TestApp::start().await;
    let (phone, laptop) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    phone
        .delete("/auth/sessions/current")
        .await
        .expect_success();

    phone
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
    laptop.get("/me").await.expect_success();
}

#[tokio::test]
async fn a_session_expires_after_ninety_days() {
    let app = TestApp::start().await;
    let director = app.sign_in(EMAIL).await;

    app.clock.advance(SignedDuration::from_hours(90 * 24));

    director
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn a_token_signed_with_another_key_is_refused() {
    let app = TestApp::start().await;
    let other_instance = TestApp::start_on(app.database.clone(), |options| {
        options.settings.secret_key = "another-key-of-at-least-32-characters".parse().unwrap();
    })
    .await;
    let director = app
        .anonymous
        .with_session_of(&other_instance.sign_in(EMAIL).await);

    director
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn a_revoked_session_still_reads_a_public_event() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    event
        .owner
        .delete("/auth/sessions/current")
        .await
        .expect_success();

    event.owner.get(&event.path).await.expect_success();
}

#[tokio::test]
async fn a_revoked_session_is_asked_to_sign_in_for_its_draft() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;

    event
        .owner
        .delete("/auth/sessions/current")
        .await
        .expect_success();

    event
        .owner
        .get(&event.path)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn account_deletion_revokes_every_session() {
    let app = TestApp::start().await;
    let (phone, laptop) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    phone.delete("/me").await.expect_success();

    laptop
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn account_deletion_removes_cached_public_events() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    app.anonymous.get(&event.path).await.expect_success();

    event.owner.delete("/me").await.expect_success();

    app.anonymous
        .get(&event.path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn account_deletion_keeps_the_events_of_other_directors() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    app.sign_in(EMAIL)
        .await
        .delete("/me")
        .await
        .expect_success();

    app.anonymous.get(&event.path).await.expect_success();
}
