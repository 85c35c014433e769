use axum::extract::{FromRequestParts, Request};
use axum::http::StatusCode;
use axum::middleware::Next;
use axum::response::{IntoResponse, NoContent, Response};

use super::EventWriter;
use crate::errors::ApiError;
use crate::state::AppState;

/// Runs a request that has an `Idempotency-Key`. The replay of a committed write that can no longer
/// describe its result, as when the resource has since been deleted, gets 204: a client must never
/// take a committed write for a refused one.
pub async fn run_idempotent_request(state: &AppState, request: Request, next: Next) -> Response {
    let (mut parts, body) = request.into_parts();
    let response = next.run(Request::from_parts(parts.clone(), body)).await;
    if ![StatusCode::NOT_FOUND, StatusCode::CONFLICT].contains(&response.status()) {
        return response;
    }
    let is_committed = async {
        let writer = EventWriter::from_request_parts(&mut parts, state).await?;
        writer.is_committed().await
    };
    match is_committed.await {
        Ok(true) => NoContent.into_response(),
        Ok(false) | Err(ApiError::Request(_)) => response,
        Err(error) => error.into_response(),
    }
}
