use futures_util::future::join_all;
use homestand_api::entities::sign_in_code;
use jiff::SignedDuration;
use sea_orm::EntityTrait;

use super::*;

const WRONG_CODE: &str = "wrong";

async fn list_stored_codes(app: &TestApp) -> Vec<sign_in_code::Model> {
    let query = sign_in_code::Entity::find();
    query.all(&app.state.database).await.unwrap()
}

#[tokio::test]
async fn a_code_yields_a_session_of_its_address() {
    let app = TestApp::start().await;
    let code = fetch_code(&app).await;

    let session = submit_code(&app, EMAIL, &code).await.expect_success();

    let director = app.anonymous.with_token(session["token"].as_str().unwrap());
    assert_eq!(director.get("/me").await.expect_success()["email"], EMAIL);
}

#[tokio::test]
async fn letter_case_and_spaces_in_the_address_and_code_are_ignored() {
    let app = TestApp::start().await;
    let code = fetch_code(&app).await;
    let typed_code = format!(" {} {}\n", &code[..3], &code[3..]);

    let response = submit_code(&app, " Director@Example.COM ", &typed_code).await;

    assert_eq!(response.expect_success()["director"]["email"], EMAIL);
}

#[tokio::test]
async fn a_code_works_once_even_when_submitted_concurrently() {
    let app = TestApp::start().await;
    let code = fetch_code(&app).await;

    let responses = join_all((0..3).map(|_| submit_code(&app, EMAIL, &code))).await;

    let successes = responses
        .iter()
        .filter(|response| response.status.is_success());
    assert_eq!(successes.count(), 1);
}

#[tokio::test]
async fn a_code_does_not_work_for_another_address() {
    let app = TestApp::start().await;
    let code = fetch_code(&app).await;

    let response = submit_code(&app, "other@example.com", &code).await;

    response.expect_problem(401, "invalid_sign_in_code");
}

#[tokio::test]
async fn a_code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = fetch_code(&app).await;

    app.clock.advance(SignedDuration::from_mins(10));

    submit_code(&app, EMAIL, &code)
        .await
        .expect_problem(401, "invalid_sign_in_code");
}

#[tokio::test]
async fn a_code_allows_exactly_five_attempts() {
    let app = TestApp::start().await;
    for (wrong_attempt_count, expected_status) in [(4, 201), (5, 401)] {
        let code = fetch_code(&app).await;

        join_all((0..wrong_attempt_count).map(|_| submit_code(&app, EMAIL, WRONG_CODE))).await;

        assert_eq!(
            submit_code(&app, EMAIL, &code).await.status,
            expected_status
        );
    }
}

#[tokio::test]
async fn a_code_is_stored_as_an_argon2_hash() {
    let app = TestApp::start().await;

    fetch_code(&app).await;

    assert!(
        list_stored_codes(&app).await[0]
            .code_hash
            .starts_with("$argon2id$")
    );
}

#[tokio::test]
async fn the_cleanup_job_deletes_only_expired_codes() {
    let app = TestApp::start().await;
    request_code(&app.anonymous, "early@example.com")
        .await
        .expect_success();
    app.clock.advance(SignedDuration::from_mins(10));
    fetch_code(&app).await;

    app.run_jobs().await;

    let emails: Vec<_> = list_stored_codes(&app)
        .await
        .into_iter()
        .map(|row| row.email)
        .collect();
    assert_eq!(emails, [EMAIL]);
}

#[tokio::test]
async fn the_response_does_not_reveal_whether_an_address_has_an_account() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;

    let known = request_code(&app.anonymous, EMAIL).await;
    let unknown = request_code(&app.anonymous, "unknown@example.com").await;

    assert_eq!((known.status, known.text), (unknown.status, unknown.text));
}

#[tokio::test]
async fn an_invalid_address_is_refused() {
    let app = TestApp::start().await;
    for email in [
        "director",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
    ] {
        let problem = request_code(&app.anonymous, email)
            .await
            .expect_problem(422, "invalid_value");

        assert_eq!(problem["field"], "email");
    }
}

#[tokio::test]
async fn the_sixth_code_for_one_address_is_rate_limited() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        fetch_code(&app).await;
    }

    let response = request_code(&app.anonymous, EMAIL).await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_problem(429, "rate_limited");
    request_code(&app.anonymous, "other@example.com")
        .await
        .expect_success();
}
