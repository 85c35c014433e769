mod codes;
mod sessions;
mod smtp;

use crate::harness::*;

const EMAIL: &str = "director@example.com";

async fn request_code(client: &ApiClient, email: &str) -> TestResponse {
    client.post("/auth/codes", json!({"email": email})).await
}

/// Requests a code for [`EMAIL`] and returns it.
async fn fetch_code(app: &TestApp) -> String {
    request_code(&app.anonymous, EMAIL).await.expect_success();
    app.mailer.find_code(&EMAIL.parse().unwrap()).await.unwrap()
}

async fn submit_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let request = json!({"email": email, "code": code});
    app.anonymous.post("/auth/sessions", request).await
}
