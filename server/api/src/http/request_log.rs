//! The id, the span and the log entry of a request.

use std::time::Duration;

use axum::extract::MatchedPath;
use axum::http::{Request, Response};
use tower_http::request_id::{MakeRequestId, RequestId};
use tower_http::trace::{HttpMakeClassifier, MakeSpan, OnResponse, TraceLayer};
use tracing::Span;
use tracing::field::display;

use crate::errors::ApiError;

const WRITE_SPAN_NAME: &str = "write";

#[derive(Clone, Copy)]
pub struct RandomRequestId;

#[derive(Clone, Copy)]
pub struct RequestLog;

pub fn build_trace_layer() -> TraceLayer<HttpMakeClassifier, RequestLog, (), RequestLog, (), (), ()>
{
    TraceLayer::new_for_http()
        .make_span_with(RequestLog)
        .on_request(())
        .on_response(RequestLog)
        .on_body_chunk(())
        .on_eos(())
        .on_failure(())
}

impl MakeRequestId for RandomRequestId {
    fn make_request_id<Body>(&mut self, _: &Request<Body>) -> Option<RequestId> {
        Some(RequestId::new(rand::random::<u64>().into()))
    }
}

impl<Body> MakeSpan<Body> for RequestLog {
    /// Records the route pattern and never the URI, which can contain a slip token or a search.
    fn make_span(&mut self, request: &Request<Body>) -> Span {
        let extensions = request.extensions();
        let request_id = extensions.get().map(RequestId::header_value);
        let request_id = request_id.and_then(|id| id.to_str().ok());
        let method = request.method().as_str();
        let route = extensions.get().map(MatchedPath::as_str);
        // At the error level, no log filter separates an entry from its request.
        if request.method().is_safe() {
            tracing::error_span!("read", request_id, method, route)
        } else {
            tracing::error_span!(WRITE_SPAN_NAME, request_id, method, route)
        }
    }
}

impl<Body> OnResponse<Body> for RequestLog {
    fn on_response(self, response: &Response<Body>, duration: Duration, span: &Span) {
        let status = response.status().as_u16();
        let duration_ms = duration.as_secs_f64() * 1000.0;
        let is_write = span.metadata().map(|span| span.name()) == Some(WRITE_SPAN_NAME);
        if status >= 500 {
            let error = response.extensions().get::<ApiError>().map(display);
            tracing::error!(status, duration_ms, error, "request");
        } else if status >= 400 || is_write {
            tracing::info!(status, duration_ms, "request");
        } else {
            tracing::debug!(status, duration_ms, "request");
        }
    }
}
