//! Anonymous reads of cached views. They are most of the traffic, and routing and middleware
//! would cost more than the rest of their handling, so they are answered before the router.

use axum::http::{HeaderValue, Method, Request, header};
use axum::response::Response;
use homestand_domain::model::EventId;
use hyper::body::Incoming;
use uuid::fmt::Hyphenated;

use crate::event_store::{EventHead, ViewKind};
use crate::http::Negotiation;
use crate::http::middleware::add_default_headers;
use crate::routes::API_PREFIX;
use crate::state::AppState;

/// Returns the response that the router would give, or `None` if the request needs the router.
pub async fn find_cached_response(
    state: &AppState,
    request: &Request<Incoming>,
) -> Option<Response> {
    let headers = request.headers();
    if request.method() != Method::GET
        || headers.contains_key(header::AUTHORIZATION)
        || headers.contains_key(header::ORIGIN)
    {
        return None;
    }
    let (event_id, kind) = parse_view_path(request.uri().path())?;
    let head = state
        .event_store
        .heads
        .get(event_id)
        .filter(EventHead::is_public)?;
    let view = state.view_cache.get(head, kind).await?;

    let mut response = view.build_response(&Negotiation::from_headers(headers));
    let headers = response.headers_mut();
    headers.append(header::VARY, HeaderValue::from_static("origin"));
    add_default_headers(headers);
    Some(response)
}

fn parse_view_path(path: &str) -> Option<(EventId, ViewKind)> {
    let path = path.strip_prefix(API_PREFIX)?.strip_prefix("/events/")?;
    let (id, suffix) = path.split_at_checked(Hyphenated::LENGTH)?;
    let kind = match suffix {
        "" => ViewKind::Event,
        "/announcements" => ViewKind::Announcements,
        "/brackets" => ViewKind::Brackets,
        "/placings" => ViewKind::Placings,
        "/rules" => ViewKind::Rules,
        "/schedule" => ViewKind::Schedule,
        "/standings" => ViewKind::Standings,
        _ => return None,
    };
    Some((EventId(id.parse().ok()?), kind))
}
