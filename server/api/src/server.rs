//! Assembly of the router, and the life cycle of an instance.

use std::convert::Infallible;
use std::io;
use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Result;
use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::Request;
use axum::middleware::from_fn_with_state;
use axum::response::{IntoResponse, Response};
use hyper::body::Incoming;
use tokio::net::{TcpListener, TcpSocket};
use tokio::signal::unix::{SignalKind, signal};
use tower::{ServiceBuilder, ServiceExt, service_fn};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{
    DefaultPredicate, NotForContentType, Predicate, SizeAbove,
};
use tower_http::request_id::{PropagateRequestIdLayer, SetRequestIdLayer};

use crate::access::find_cached_response;
use crate::errors::RequestError;
use crate::http::request_log::{RandomRequestId, build_trace_layer};
use crate::http::{MAX_BODY_BYTES, middleware, serve_connections};
use crate::routes::API_PREFIX;
use crate::state::AppState;
use crate::{jobs, routes, web};

const POLL_INTERVAL: Duration = Duration::from_millis(500);
const POLL_TIMEOUT: Duration = Duration::from_secs(10);
/// Longer than the 60 seconds for which common proxies reuse an idle connection.
const IDLE_TIMEOUT: Duration = Duration::from_secs(75);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
/// One score makes every spectator connect at once. The kernel caps this at `somaxconn`.
const LISTEN_BACKLOG: u32 = 16_384;
const MIN_COMPRESSED_BYTES: u64 = 1024;

pub fn build_router(state: &AppState) -> Result<Router> {
    let api = Router::from(routes::build_router())
        .fallback(async || RequestError::NotFound)
        .method_not_allowed_fallback(async || RequestError::MethodNotAllowed);
    let is_compressible = DefaultPredicate::new()
        .and(SizeAbove::new(MIN_COMPRESSED_BYTES))
        .and(NotForContentType::const_new("font/"));
    // One stack, because each call of `Router::layer` adds allocations to every request.
    let layers = ServiceBuilder::new()
        .layer(SetRequestIdLayer::x_request_id(RandomRequestId))
        .layer(PropagateRequestIdLayer::x_request_id())
        .layer(build_trace_layer())
        .layer(middleware::build_cors_layer(&state.settings)?)
        .layer(CompressionLayer::new().compress_when(is_compressible))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn_with_state(
            state.clone(),
            middleware::supervise_request,
        ))
        .layer(CatchPanicLayer::custom(|_| {
            RequestError::InternalError.into_response()
        }));
    Ok(Router::new()
        .nest(API_PREFIX, api)
        .merge(routes::health::build_router())
        .merge(web::build_router(&state.settings)?)
        .layer(layers)
        .with_state(state.clone()))
}

pub fn bind_listener(address: SocketAddr) -> io::Result<TcpListener> {
    let socket = match address {
        SocketAddr::V4(_) => TcpSocket::new_v4()?,
        SocketAddr::V6(_) => TcpSocket::new_v6()?,
    };
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}

/// Serves `router` and runs the scheduled jobs until SIGINT or SIGTERM.
pub async fn run_until_signal(
    listener: TcpListener,
    router: Router,
    state: AppState,
) -> Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = tokio::signal::ctrl_c() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });

    let mut scheduler = jobs::start_scheduler(&state).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    serve_requests(listener, router, state).await;
    Ok(scheduler.shutdown().await?)
}

/// Serves `router` until `state.shutdown` is cancelled and the requests in flight have completed.
pub async fn serve_requests(listener: TcpListener, router: Router, state: AppState) {
    let service = service_fn({
        let state = state.clone();
        move |request| handle_request(state.clone(), router.clone(), request)
    });
    let server = serve_connections(listener, service, IDLE_TIMEOUT, state.shutdown.clone());
    let shutdown_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        () = server => {}
        () = poll_revisions(&state) => {}
        () = shutdown_deadline => tracing::warn!("requests outlasted the shutdown timeout"),
    }
}

async fn handle_request(
    state: AppState,
    router: Router,
    request: Request<Incoming>,
) -> Result<Response, Infallible> {
    match find_cached_response(&state, &request).await {
        Some(response) => Ok(response),
        // Boxed, because every open connection reserves the size of this future.
        None => Box::pin(router.oneshot(request)).await,
    }
}

/// Learns of other instances' writes. Logs only when the database becomes (un)reachable.
async fn poll_revisions(state: &AppState) {
    let mut was_successful = true;
    loop {
        tokio::time::sleep(POLL_INTERVAL).await;
        let poll = tokio::time::timeout(POLL_TIMEOUT, state.event_store.poll_heads());
        let result = poll
            .await
            .unwrap_or(Err(RequestError::ServiceUnavailable.into()));
        match &result {
            Err(error) if was_successful => tracing::error!(%error, "polling revisions failed"),
            Ok(()) if !was_successful => tracing::info!("polling revisions recovered"),
            _ => {}
        }
        was_successful = result.is_ok();
    }
}
