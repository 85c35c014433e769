//! Sign-in by emailed code, sign-out and the director's account.

use uuid::Uuid;

use crate::auth::{accounts, sessions, sign_in_codes};
use crate::entities::director;
use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_sign_in_code))
        .routes(routes!(create_session))
        .routes(routes!(delete_session))
        .routes(routes!(get_account, delete_account))
}

#[derive(Deserialize, ToSchema)]
struct CreateSignInCodeRequest {
    #[schema(example = "director@example.com")]
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct CreateSessionRequest {
    #[schema(example = "director@example.com")]
    email: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
struct SessionView {
    /// The bearer token for director routes.
    token: String,
    director: DirectorView,
}

#[derive(Serialize, ToSchema)]
struct DirectorView {
    id: Uuid,
    email: String,
}

impl From<director::Model> for DirectorView {
    fn from(account: director::Model) -> Self {
        Self {
            id: account.id,
            email: account.email,
        }
    }
}

/// Email a one-time sign-in code.
///
/// The response is the same whether or not the address has an account.
#[utoipa::path(
    post, path = "/auth/codes", tag = "auth",
    request_body = CreateSignInCodeRequest, responses((status = NO_CONTENT))
)]
async fn create_sign_in_code(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Json(request): Json<CreateSignInCodeRequest>,
) -> ApiResult<NoContent> {
    let email = accounts::parse_email(&request.email)?;
    state.rate_limiter.check(RateLimit::CodeByIp, client_ip)?;
    state.rate_limiter.check(RateLimit::CodeByEmail, &email)?;
    sign_in_codes::send_code(&state, &email).await?;
    Ok(NoContent)
}

/// Exchange a sign-in code for a session token.
#[utoipa::path(
    post, path = "/auth/sessions", tag = "auth",
    request_body = CreateSessionRequest, responses((status = CREATED, body = SessionView))
)]
async fn create_session(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Json(request): Json<CreateSessionRequest>,
) -> ApiResult<Created<SessionView>> {
    let email = accounts::parse_email(&request.email)?;
    state
        .rate_limiter
        .check(RateLimit::SessionByIp, client_ip)?;
    sign_in_codes::consume_code(&state, &email, &request.code).await?;
    let account = accounts::find_or_create_account(&state, &email).await?;
    Ok(Created(SessionView {
        token: sessions::create_session(&state, account.id).await?,
        director: account.into(),
    }))
}

/// Sign out, which revokes the session token.
#[utoipa::path(
    delete, path = "/auth/sessions/current", tag = "auth", security(("session" = [])),
    responses((status = NO_CONTENT))
)]
async fn delete_session(State(state): State<AppState>, director: Director) -> ApiResult<NoContent> {
    sessions::delete_session(&state, director.session_id).await?;
    Ok(NoContent)
}

/// Get the signed-in director.
#[utoipa::path(
    get, path = "/me", tag = "auth", security(("session" = [])),
    responses((status = OK, body = DirectorView))
)]
async fn get_account(
    State(state): State<AppState>,
    director: Director,
) -> ApiResult<Json<DirectorView>> {
    let account = accounts::get_account(&state, director.id).await?;
    Ok(Json(account.into()))
}

/// Delete the director's account with all of its events, published ones included.
#[utoipa::path(
    delete, path = "/me", tag = "auth", security(("session" = [])),
    responses((status = NO_CONTENT))
)]
async fn delete_account(State(state): State<AppState>, director: Director) -> ApiResult<NoContent> {
    accounts::delete_account(&state, director.id).await?;
    Ok(NoContent)
}
