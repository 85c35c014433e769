//! Assembly of the router, and the life cycle of an instance.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Result;
use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::middleware::{from_fn, from_fn_with_state};
use axum::response::IntoResponse;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::SizeAbove;

use crate::access::acknowledge_replays;
use crate::errors::RequestError;
use crate::http::{MAX_BODY_BYTES, middleware};
use crate::routes::API_PREFIX;
use crate::state::AppState;
use crate::{jobs, routes, web};

const POLL_INTERVAL: Duration = Duration::from_millis(500);
const POLL_TIMEOUT: Duration = Duration::from_secs(10);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
const MIN_COMPRESSED_BYTES: u64 = 1024;

pub fn build_router(state: &AppState) -> Result<Router> {
    let compression = CompressionLayer::new().compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES));
    let api_layers = ServiceBuilder::new()
        .layer(middleware::build_cors_layer(&state.settings)?)
        .layer(compression)
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn_with_state(state.clone(), acknowledge_replays));
    let api = Router::from(routes::build_router())
        .fallback(async || RequestError::NotFound)
        .method_not_allowed_fallback(async || RequestError::MethodNotAllowed)
        .layer(api_layers);

    let common_layers = ServiceBuilder::new()
        .layer(from_fn(middleware::supervise_request))
        .layer(CatchPanicLayer::custom(|_| {
            RequestError::InternalError.into_response()
        }));
    Ok(Router::new()
        .nest(API_PREFIX, api)
        .merge(routes::health::build_router())
        .merge(web::build_router(&state.settings)?)
        .layer(common_layers)
        .with_state(state.clone()))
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
    serve_requests(listener, router, state).await?;
    Ok(scheduler.shutdown().await?)
}

/// Serves `router` until `state.shutdown` is cancelled and the requests in flight have completed.
pub async fn serve_requests(listener: TcpListener, router: Router, state: AppState) -> Result<()> {
    let listener = listener.tap_io(|stream| {
        // This fails only for a connection that is already closed.
        let _ = stream.set_nodelay(true);
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let server = axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    let shutdown_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = server => result?,
        () = poll_revisions(&state) => {}
        () = shutdown_deadline => tracing::warn!("requests outlasted the shutdown timeout"),
    }
    Ok(())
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
