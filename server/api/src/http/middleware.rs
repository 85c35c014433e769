//! Middleware for every request: a timeout, security headers and CORS.

use std::time::Duration;

use axum::extract::{Request, State};
use axum::http::{HeaderMap, HeaderName, HeaderValue, Method, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tower_http::cors::CorsLayer;

use crate::access::{IDEMPOTENCY_KEY, run_idempotent_request};
use crate::config::Settings;
use crate::errors::RequestError;
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

/// Headers that a response gets unless its handler sets them.
const DEFAULT_HEADERS: [(HeaderName, &str); 5] = [
    (header::CACHE_CONTROL, "no-store"),
    (
        header::CONTENT_SECURITY_POLICY,
        "default-src 'none'; frame-ancestors 'none'",
    ),
    // The URL of a slip page contains its token.
    (header::REFERRER_POLICY, "no-referrer"),
    // Browsers ignore this header on plain HTTP.
    (header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
];

/// Gives the request a timeout and replay detection, and the response its default headers.
pub async fn supervise_request(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> Response {
    let handler = async {
        if request.headers().contains_key(IDEMPOTENCY_KEY) {
            // Boxed, so that a read does not copy this large future.
            Box::pin(run_idempotent_request(&state, request, next)).await
        } else {
            next.run(request).await
        }
    };
    let mut response = tokio::time::timeout(REQUEST_TIMEOUT, handler)
        .await
        .unwrap_or_else(|_| RequestError::ServiceUnavailable.into_response());

    add_default_headers(response.headers_mut());
    response
}

pub fn add_default_headers(headers: &mut HeaderMap) {
    for (name, value) in DEFAULT_HEADERS {
        headers
            .entry(name)
            .or_insert(HeaderValue::from_static(value));
    }
}

/// Lets only pages at `PUBLIC_URL` read responses. Phone apps are not subject to CORS.
pub fn build_cors_layer(settings: &Settings) -> anyhow::Result<CorsLayer> {
    let origin: HeaderValue = settings.build_url("").try_into()?;
    Ok(CorsLayer::new()
        .allow_origin([origin])
        .allow_methods([
            Method::GET,
            Method::POST,
            Method::PUT,
            Method::PATCH,
            Method::DELETE,
        ])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE, IDEMPOTENCY_KEY]))
}
