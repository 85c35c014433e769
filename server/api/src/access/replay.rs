use axum::extract::{FromRequestParts, Request, State};
use axum::http::StatusCode;
use axum::middleware::Next;
use axum::response::{IntoResponse, NoContent, Response};

use super::{EventWriter, IDEMPOTENCY_KEY};
use crate::errors::{ApiError, ApiResult};
use crate::state::AppState;

/// Answers 204 to the replay of a committed write that can no longer describe its result, as when
/// the resource has since been deleted. A client must never take a committed write for a refused
/// one.
pub async fn acknowledge_replays(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if !request.headers().contains_key(IDEMPOTENCY_KEY) {
        return Ok(next.run(request).await);
    }
    let (mut parts, body) = request.into_parts();
    let response = next.run(Request::from_parts(parts.clone(), body)).await;
    if ![StatusCode::NOT_FOUND, StatusCode::CONFLICT].contains(&response.status()) {
        return Ok(response);
    }
    let find_record = Box::pin(async {
        let writer = EventWriter::from_request_parts(&mut parts, &state).await?;
        writer.is_committed().await
    });
    match find_record.await {
        Ok(true) => Ok(NoContent.into_response()),
        Ok(false) | Err(ApiError::Request(_)) => Ok(response),
        Err(error) => Err(error),
    }
}
