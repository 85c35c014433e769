//! Tests of the production binary as a process.

use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::harness::*;

#[tokio::test]
async fn a_configuration_error_names_the_variable_and_no_secret() {
    let (database, smtp) = (TestDatabase::acquire().await, SmtpServer::start().await);
    for (name, value) in [
        ("DATABASE_URL", ""),
        (
            "DATABASE_URL",
            "unsupported://user:hunter2@database.invalid/homestand",
        ),
        ("SMTP_URL", ""),
        ("SMTP_URL", "unsupported://user:hunter2@mail.invalid"),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "hunter2"),
        ("PUBLIC_URL", ""),
        ("PUBLIC_URL", "homestand.example"),
        ("PORT", "http"),
        ("TRUSTED_PROXIES", "all"),
        ("WEB_ROOT", "missing-directory"),
    ] {
        let output = build_server_command(&database, &smtp)
            .env(name, value)
            .output()
            .await
            .unwrap();

        let message = String::from_utf8(output.stderr).unwrap();
        assert_eq!(output.status.code(), Some(1), "{name}={value}: {message}");
        assert!(
            message.contains(name) && !message.contains("hunter2"),
            "{message}"
        );
    }
}

#[tokio::test]
async fn the_development_route_is_absent() {
    let database = TestDatabase::acquire().await;
    let mut process = ServerProcess::start(&database, "info").await;
    process.sign_in().await;

    let path = format!("/dev/sign-in-codes?email={OWNER_EMAIL}");
    let response = ApiClient::new(process.origin.clone()).get(path).await;

    response.expect_problem(404, "not_found");
}

#[tokio::test]
async fn a_log_entry_has_the_request_id_of_the_response_and_the_route_pattern() {
    let database = TestDatabase::acquire().await;
    let process = ServerProcess::start(&database, "info").await;

    let response = process.anonymous.get("/event-codes/K7M4QX").await;

    process.send_sigterm().await;
    let (_, log) = process.wait_for_exit().await;
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    let line = log.lines().find(|line| line.contains(request_id)).unwrap();
    let entry: Value = serde_json::from_str(line).unwrap();
    assert_eq!(entry["span"]["route"], "/api/v1/event-codes/{code}");
    assert_eq!(entry["status"], 404);
}

#[tokio::test]
async fn the_debug_log_has_no_token_or_email_address() {
    let database = TestDatabase::acquire().await;
    let mut process = ServerProcess::start(&database, "debug").await;
    let session_token = process.sign_in().await;
    let slip_token = "selector.secret";
    process
        .anonymous
        .with_token(&session_token)
        .get("/me")
        .await
        .expect_success();
    process
        .anonymous
        .post("/auth/codes", json!({"email": REJECTED_EMAIL}))
        .await;
    process.anonymous.get(format!("/slips/{slip_token}")).await;
    ApiClient::new(process.origin.clone())
        .get(format!("/s/{slip_token}"))
        .await;

    process.send_sigterm().await;
    let (_, log) = process.wait_for_exit().await;

    assert!(log.contains("/api/v1/me"));
    for secret in [
        &session_token,
        slip_token,
        OWNER_EMAIL,
        REJECTED_EMAIL,
        SECRET_KEY,
    ] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}

#[tokio::test]
async fn sigterm_lets_a_request_in_flight_complete() {
    let database = TestDatabase::acquire().await;
    let process = ServerProcess::start(&database, "info").await;
    let address = process.origin.trim_start_matches("http://");
    let body = json!({"email": OWNER_EMAIL}).to_string();
    let head = format!(
        "POST /api/v1/auth/codes HTTP/1.1\r\nHost: {address}\r\nExpect: 100-continue\r\n\
         Content-Type: application/json\r\nContent-Length: {}\r\n\r\n",
        body.len()
    );
    let mut stream = BufReader::new(TcpStream::connect(address).await.unwrap());
    let mut response = String::new();
    stream.write_all(head.as_bytes()).await.unwrap();
    // "100 Continue" shows that the handler is waiting for the body.
    stream.read_line(&mut response).await.unwrap();

    process.send_sigterm().await;
    stream.write_all(body.as_bytes()).await.unwrap();

    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("204 No Content"), "{response}");
    assert!(process.wait_for_exit().await.0.success());
}
