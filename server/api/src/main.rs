//! The production server. `docs/deployment.md` describes its environment variables.

use std::net::{IpAddr, Ipv4Addr};
use std::sync::Arc;

use anyhow::{Context, Result};
use homestand_api::clock::SystemClock;
use homestand_api::config::{Settings, Url, read_variable, require_variable};
use homestand_api::mailer::SmtpMailer;
use homestand_api::server::{bind_listener, build_router, run_until_signal};
use homestand_api::state::AppState;
use homestand_api::storage::connect_database;
use lettre::message::Mailbox;
use tracing_subscriber::EnvFilter;

const DEFAULT_HOST: IpAddr = IpAddr::V4(Ipv4Addr::UNSPECIFIED);
const DEFAULT_PORT: u16 = 8080;

/// A cached read spends much of its time in the system allocator.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> Result<()> {
    let log_filter = read_variable("RUST_LOG")?.unwrap_or_else(|| EnvFilter::new("info"));
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(log_filter)
        .init();

    let database_url: Url = require_variable("DATABASE_URL")?;
    let smtp_url: Url = require_variable("SMTP_URL")?;
    let settings = Settings::from_environment()?;
    let host = read_variable("HOST")?.unwrap_or(DEFAULT_HOST);
    let port = read_variable("PORT")?.unwrap_or(DEFAULT_PORT);

    let mailer = SmtpMailer::new(smtp_url.as_str(), read_sender(&settings)?)
        .context("SMTP_URL is invalid")?;
    let database = connect_database(&database_url)
        .await
        .context("cannot connect to the MySQL database at DATABASE_URL")?;
    let listener = bind_listener((host, port).into())
        .with_context(|| format!("cannot listen on HOST {host} and PORT {port}"))?;
    let state = AppState::new(database, Arc::new(mailer), Arc::new(SystemClock), settings);
    run_until_signal(listener, build_router(&state)?, state).await
}

fn read_sender(settings: &Settings) -> Result<Mailbox> {
    if let Some(sender) = read_variable("MAIL_FROM")? {
        return Ok(sender);
    }
    let domain = settings.public_url.domain().unwrap_or("localhost");
    format!("Homestand <no-reply@{domain}>")
        .parse()
        .context("MAIL_FROM is required, because the host of PUBLIC_URL is no mail domain")
}
