use std::sync::Arc;

use homestand_api::mailer::SmtpMailer;

use super::*;

async fn start_app(smtp: &SmtpServer) -> TestApp {
    let sender = "Homestand <no-reply@homestand.example>".parse().unwrap();
    let mailer = Arc::new(SmtpMailer::new(&smtp.url, sender).unwrap());
    TestApp::start_with(|options| options.mailer = mailer).await
}

#[tokio::test]
async fn the_smtp_mailer_delivers_a_code_that_signs_in() {
    let mut smtp = SmtpServer::start().await;
    let app = start_app(&smtp).await;

    request_code(&app.anonymous, EMAIL).await.expect_success();

    let transcript = smtp.receive_transcript().await;
    assert!(
        transcript.contains(&format!("RCPT TO:<{EMAIL}>")),
        "{transcript}"
    );
    submit_code(&app, EMAIL, find_sign_in_code(&transcript))
        .await
        .expect_success();
}

#[tokio::test]
async fn an_smtp_failure_is_reported_as_mail_unavailable() {
    let smtp = SmtpServer::start().await;
    let app = start_app(&smtp).await;

    let response = request_code(&app.anonymous, REJECTED_EMAIL).await;

    response.expect_problem(503, "mail_unavailable");
}
