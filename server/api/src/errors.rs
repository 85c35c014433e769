//! Errors and their `application/problem+json` responses (RFC 9457).

use std::sync::Arc;

use axum::Extension;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use homestand_domain::errors::{DomainError, EventError, InputError, ResultError};
use sea_orm::DbErr;
use serde::Serialize;
use thiserror::Error;
use tokio::task::JoinError;
use utoipa::ToSchema;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Debug, Error)]
pub enum ApiError {
    #[error(transparent)]
    Request(#[from] RequestError),
    #[error(transparent)]
    Domain(#[from] DomainError),
    #[error("database failure: {0}")]
    Database(#[from] DbErr),
    #[error("internal failure: {0:#}")]
    Internal(Arc<anyhow::Error>),
}

/// Refusals that do not come from a tournament rule.
#[derive(Clone, Debug, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RequestError {
    #[error("the request is malformed: {reason}")]
    MalformedRequest { reason: String },
    #[error("the request body exceeds {maximum_bytes} bytes")]
    #[serde(rename_all = "camelCase")]
    PayloadTooLarge { maximum_bytes: usize },
    #[error("the Authorization header has no valid session token")]
    Unauthenticated,
    #[error("code is wrong, expired or already used")]
    InvalidSignInCode,
    #[error("the event belongs to another director")]
    Forbidden,
    /// Has no parameters, so that a draft cannot be distinguished from an unknown id.
    #[error("the resource does not exist")]
    NotFound,
    #[error("the route does not support the request method")]
    MethodNotAllowed,
    #[error("the slip token is unknown, rotated or expired")]
    InvalidSlip,
    #[error("the rate limit is exceeded; retry after {retry_after_seconds} seconds")]
    #[serde(rename_all = "camelCase")]
    RateLimited { retry_after_seconds: u64 },
    #[error("the SMTP server did not accept the message")]
    MailUnavailable,
    #[error("the service is temporarily unavailable")]
    ServiceUnavailable,
    #[error("the server failed to handle the request")]
    InternalError,
}

/// The members that every problem has.
#[derive(Serialize, ToSchema)]
pub(crate) struct ProblemSummary {
    status: u16,
    title: &'static str,
    /// For programmers. The app words a refusal from its `code`.
    detail: String,
}

#[derive(Serialize)]
struct Problem<'a, Refusal> {
    #[serde(flatten)]
    summary: ProblemSummary,
    #[serde(flatten)]
    refusal: &'a Refusal,
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::Internal(Arc::new(error))
    }
}

impl From<JoinError> for ApiError {
    fn from(error: JoinError) -> Self {
        anyhow::Error::from(error).into()
    }
}

/// A cache gives the error of one shared load to every request that waited for it.
impl From<Arc<ApiError>> for ApiError {
    fn from(error: Arc<ApiError>) -> Self {
        Arc::unwrap_or_clone(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let public_error = match &self {
            Self::Domain(error) => return build_problem_response(get_domain_status(error), error),
            Self::Request(error) => return error.clone().into_response(),
            Self::Database(_) => RequestError::ServiceUnavailable,
            Self::Internal(_) => RequestError::InternalError,
        };
        // The cause reaches the request log and not the client.
        (Extension(self), public_error).into_response()
    }
}

impl IntoResponse for RequestError {
    fn into_response(self) -> Response {
        let status = match self {
            Self::MalformedRequest { .. } => StatusCode::BAD_REQUEST,
            Self::PayloadTooLarge { .. } => StatusCode::PAYLOAD_TOO_LARGE,
            Self::Unauthenticated | Self::InvalidSignInCode => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound | Self::InvalidSlip => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::MailUnavailable | Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
        };
        let mut response = build_problem_response(status, &self);
        let headers = response.headers_mut();
        if let Self::RateLimited {
            retry_after_seconds,
        } = self
        {
            headers.insert(header::RETRY_AFTER, retry_after_seconds.into());
        }
        if status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}

/// Returns 422 for a request that is invalid in itself, and 409 for one that conflicts with the
/// stored event.
fn get_domain_status(error: &DomainError) -> StatusCode {
    match error {
        DomainError::Input(InputError::NotFound { .. }) => StatusCode::NOT_FOUND,
        DomainError::Input(InputError::DuplicateName { .. } | InputError::DuplicateId { .. }) => {
            StatusCode::CONFLICT
        }
        DomainError::Input(_)
        | DomainError::Rules(_)
        | DomainError::Event(EventError::EndBeforeStart { .. })
        | DomainError::Result(ResultError::TiedBracketGame) => StatusCode::UNPROCESSABLE_ENTITY,
        _ => StatusCode::CONFLICT,
    }
}

fn build_problem_response(status: StatusCode, refusal: &(impl Serialize + ToString)) -> Response {
    let summary = ProblemSummary {
        status: status.as_u16(),
        title: status.canonical_reason().unwrap_or_default(),
        detail: refusal.to_string(),
    };
    let problem = Problem { summary, refusal };
    let headers = [(header::CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
    (status, headers, axum::Json(problem)).into_response()
}
