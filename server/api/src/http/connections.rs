//! HTTP connections. `axum::serve` is not used, because it never closes an unresponsive one.

use std::convert::Infallible;
use std::net::SocketAddr;
use std::pin::pin;
use std::time::Duration;

use axum::extract::ConnectInfo;
use axum::http::Request;
use axum::response::Response;
use axum::serve::Listener;
use hyper::body::Incoming;
use hyper::server::conn::http1;
use hyper::service::service_fn;
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpStream};
use tokio_io_timeout::TimeoutWriter;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use tower::{Service, ServiceExt};

/// Returns once `shutdown` is cancelled and the requests in flight have completed.
///
/// A connection closes if its client sends no complete request head, or accepts no byte of a
/// response, within `idle_timeout`.
pub async fn serve_connections(
    mut listener: TcpListener,
    service: impl Service<Request<Incoming>, Response = Response, Error = Infallible, Future: Send>
    + Clone
    + Send
    + 'static,
    idle_timeout: Duration,
    shutdown: CancellationToken,
) {
    let connections = TaskTracker::new();
    // `Listener::accept` retries after an error, such as a full file table.
    while let Some(client) = shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        let shutdown = shutdown.child_token();
        connections.spawn(serve_connection(
            client,
            service.clone(),
            idle_timeout,
            shutdown,
        ));
    }
    drop(listener);
    connections.close();
    connections.wait().await;
}

/// An error means that the client disconnected, timed out or sent invalid HTTP.
async fn serve_connection(
    (stream, address): (TcpStream, SocketAddr),
    service: impl Service<Request<Incoming>, Response = Response, Error = Infallible> + Clone,
    idle_timeout: Duration,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    stream.set_nodelay(true)?;
    let mut stream = TimeoutWriter::new(stream);
    stream.set_timeout(Some(idle_timeout));
    let service = service_fn(move |mut request: Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(address));
        service.clone().oneshot(request)
    });
    let connection = http1::Builder::new()
        .timer(TokioTimer::new())
        .header_read_timeout(idle_timeout)
        .serve_connection(TokioIo::new(Box::pin(stream)), service);
    let mut connection = pin!(connection.with_upgrades());
    if let Some(result) = shutdown.run_until_cancelled(&mut connection).await {
        return Ok(result?);
    }
    connection.as_mut().graceful_shutdown();
    Ok(connection.await?)
}
