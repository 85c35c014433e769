//! The development server: the real API on loopback, with sign-in codes served in place of email.

use std::net::Ipv4Addr;
use std::num::NonZeroU32;
use std::sync::Arc;

use anyhow::{Context, Result};
use axum::Router;
use axum::extract::State;
use axum::routing::get;
use homestand_api::auth::accounts::parse_email;
use homestand_api::clock::SystemClock;
use homestand_api::config::{Settings, Url, read_variable};
use homestand_api::errors::{ApiResult, RequestError};
use homestand_api::http::{Json, Query};
use homestand_api::server::{build_router, run_until_signal};
use homestand_api::state::AppState;
use homestand_dev::{InMemoryMailer, prepare_database};
use serde::{Deserialize, Serialize};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

const DEFAULT_DATABASE_URL: &str = "mysql://root@127.0.0.1:3306/homestand_dev";
const DEFAULT_PORT: u16 = 8080;
const SECRET_KEY: &str = "development-only-key-that-protects-nothing";
/// Browser tests and the demo loader send everything from one address and one account.
const RATE_LIMIT_MULTIPLIER: NonZeroU32 = NonZeroU32::new(1_000).unwrap();

#[derive(Deserialize)]
struct SignInCodeParameters {
    email: String,
}

#[derive(Serialize)]
struct SignInCodeView {
    code: String,
}

#[tokio::main]
async fn main() -> Result<()> {
    let log_filter = read_variable("RUST_LOG")?.unwrap_or_else(|| EnvFilter::new("warn"));
    tracing_subscriber::fmt().with_env_filter(log_filter).init();

    let database_url: Url = read_variable("DATABASE_URL")?.unwrap_or(DEFAULT_DATABASE_URL.parse()?);
    let database = prepare_database(&database_url).await.context(
        "cannot use the MySQL server at DATABASE_URL. Start MySQL, or set DATABASE_URL to \
         mysql://USER:PASSWORD@HOST:PORT/homestand_dev",
    )?;
    let port = read_variable("PORT")?.unwrap_or(DEFAULT_PORT);
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, port))
        .await
        .with_context(|| format!("cannot listen on PORT {port}"))?;
    let own_url: Url = format!("http://{}", listener.local_addr()?).parse()?;
    println!("API listening on {own_url}");

    let public_url = read_variable("PUBLIC_URL")?.unwrap_or(own_url);
    let settings = Settings {
        web_root: read_variable("WEB_ROOT")?,
        rate_limit_multiplier: RATE_LIMIT_MULTIPLIER,
        ..Settings::new(public_url, SECRET_KEY.parse()?)
    };
    let mailer = Arc::new(InMemoryMailer::default());
    let state = AppState::new(database, mailer.clone(), Arc::new(SystemClock), settings);
    let dev_routes = Router::new()
        .route("/dev/sign-in-codes", get(get_sign_in_code))
        .with_state(mailer);
    run_until_signal(listener, build_router(&state)?.merge(dev_routes), state).await
}

async fn get_sign_in_code(
    State(mailer): State<Arc<InMemoryMailer>>,
    Query(parameters): Query<SignInCodeParameters>,
) -> ApiResult<Json<SignInCodeView>> {
    let code = mailer.find_code(&parse_email(&parameters.email)?).await;
    Ok(Json(SignInCodeView {
        code: code.ok_or(RequestError::NotFound)?,
    }))
}
