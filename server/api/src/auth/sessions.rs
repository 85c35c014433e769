//! Session tokens: a signed JWT that names a row of `sessions`, so that sign-out can revoke it.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use jiff::SignedDuration;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::entities::session::{Column, Entity, Model};
use crate::errors::{ApiError, ApiResult, RequestError};
use crate::rate_limiter::RateLimit;
use crate::state::AppState;
use crate::storage::to_database_time;

const SESSION_LIFETIME: SignedDuration = SignedDuration::from_hours(90 * 24);
const KEY_PURPOSE: &str = "session";

/// The signed-in director. As an extractor, it refuses a request without a valid session.
#[derive(Clone, Copy, Debug)]
pub struct Director {
    pub id: Uuid,
    pub session_id: Uuid,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    jti: Uuid,
    exp: i64,
}

impl FromRequestParts<AppState> for Director {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session_id = read_bearer_token(&parts.headers)
            .and_then(|token| decode_session_id(state, token))
            .ok_or(RequestError::Unauthenticated)?;
        let director = find_director(state, session_id).await?;
        state
            .rate_limiter
            .check(RateLimit::DirectorRequest, director.id)?;
        Ok(director)
    }
}

/// Returns the token of a new session.
pub async fn create_session(state: &AppState, director_id: Uuid) -> ApiResult<String> {
    let expires_at = state.clock.now() + SESSION_LIFETIME;
    let claims = Claims {
        sub: director_id,
        jti: Uuid::new_v4(),
        exp: expires_at.as_second(),
    };
    let row = Model {
        id: claims.jti,
        director_id,
        expires_at: to_database_time(expires_at),
    };
    Entity::insert(row.into_active_model())
        .exec_without_returning(&state.database)
        .await?;
    Ok(encode_token(state, &claims)?)
}

pub async fn delete_session(state: &AppState, session_id: Uuid) -> ApiResult<()> {
    Entity::delete_by_id(session_id)
        .exec(&state.database)
        .await?;
    Ok(())
}

pub fn read_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let value = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then(|| token.trim())
}

/// Returns `None` unless this server signed `token`.
pub fn decode_session_id(state: &AppState, token: &str) -> Option<Uuid> {
    let key = DecodingKey::from_secret(&state.settings.secret_key.derive_key(KEY_PURPOSE)).ok()?;
    let mut validation = Validation::new(Algorithm::HS256);
    // `find_director` checks the expiry, against the injected clock.
    validation.validate_exp = false;
    let decoded = jsonwebtoken::decode::<Claims>(token, &key, &validation).ok()?;
    Some(decoded.claims.jti)
}

pub async fn find_director(state: &AppState, session_id: Uuid) -> ApiResult<Director> {
    let session = Entity::find_by_id(session_id)
        .filter(Column::ExpiresAt.gt(to_database_time(state.clock.now())))
        .one(&state.database)
        .await?
        .ok_or(RequestError::Unauthenticated)?;
    Ok(Director {
        id: session.director_id,
        session_id,
    })
}

fn encode_token(state: &AppState, claims: &Claims) -> anyhow::Result<String> {
    let key = EncodingKey::from_secret(&state.settings.secret_key.derive_key(KEY_PURPOSE))?;
    Ok(jsonwebtoken::encode(
        &Header::new(Algorithm::HS256),
        claims,
        &key,
    )?)
}
