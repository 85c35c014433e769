use std::process::{ExitStatus, Stdio};

use homestand_api::routes::API_PREFIX;
use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

use super::{
    ApiClient, OWNER_EMAIL, PUBLIC_URL, SECRET_KEY, SmtpServer, TestDatabase, find_sign_in_code,
};

/// The production binary as a child process, with an SMTP server on loopback.
pub struct ServerProcess {
    pub origin: String,
    pub anonymous: ApiClient,
    pub smtp: SmtpServer,
    pub child: Child,
    log: JoinHandle<String>,
}

/// Returns a command with a valid configuration, which runs outside the repository.
pub fn build_server_command(database: &TestDatabase, smtp: &SmtpServer) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_homestand-api"));
    command
        .current_dir(std::env::temp_dir())
        .env_clear()
        .env("DATABASE_URL", database.url.as_str())
        .env("SMTP_URL", &smtp.url)
        .env("SECRET_KEY", SECRET_KEY)
        .env("PUBLIC_URL", PUBLIC_URL)
        .env("HOST", "127.0.0.1")
        .env("PORT", "0")
        .stdout(Stdio::piped())
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn start(database: &TestDatabase, log_filter: &str) -> Self {
        let smtp = SmtpServer::start().await;
        let mut command = build_server_command(database, &smtp);
        let mut child = command.env("RUST_LOG", log_filter).spawn().unwrap();

        let mut output = BufReader::new(child.stdout.take().unwrap());
        let mut log = String::new();
        let origin = loop {
            let byte_count = output.read_line(&mut log).await.unwrap();
            assert_ne!(byte_count, 0, "the server exited before it listened: {log}");
            let entry: Value = serde_json::from_str(log.lines().last().unwrap()).unwrap();
            if entry["message"] == "listening" {
                break format!("http://{}", entry["address"].as_str().unwrap());
            }
        };
        let log = tokio::spawn(async move {
            output.read_to_string(&mut log).await.unwrap();
            log
        });
        let anonymous = ApiClient::new(format!("{origin}{API_PREFIX}"));
        Self {
            origin,
            anonymous,
            smtp,
            child,
            log,
        }
    }

    /// Signs in through the emailed code, and returns the session token.
    pub async fn sign_in(&mut self) -> String {
        let request = json!({"email": OWNER_EMAIL});
        self.anonymous
            .post("/auth/codes", request)
            .await
            .expect_success();
        let transcript = self.smtp.receive_transcript().await;
        let request = json!({"email": OWNER_EMAIL, "code": find_sign_in_code(&transcript)});
        let session = self
            .anonymous
            .post("/auth/sessions", request)
            .await
            .expect_success();
        session["token"].as_str().unwrap().to_owned()
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    /// Returns the exit status and the whole log.
    pub async fn wait_for_exit(mut self) -> (ExitStatus, String) {
        (self.child.wait().await.unwrap(), self.log.await.unwrap())
    }
}
