use std::convert::Infallible;
use std::time::Duration;

use axum::Router;
use axum::body::Body;
use futures_util::stream;
use homestand_api::http::serve_connections;
use homestand_api::routes::scheduling::Planner;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc;
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;

const IDLE_TIMEOUT: Duration = Duration::from_millis(200);
const TEST_TIMEOUT: Duration = Duration::from_secs(60);
const REQUEST: &str = "GET / HTTP/1.1\r\nHost: homestand.example\r\n\r\n";

/// Sends `text` before the server starts, so that the idle timeout cannot precede it.
async fn send_to_server(router: Router, text: &str) -> TcpStream {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.write_all(text.as_bytes()).await.unwrap();
    let shutdown = CancellationToken::new();
    tokio::spawn(serve_connections(listener, router, IDLE_TIMEOUT, shutdown));
    stream
}

async fn is_closed_by_server(mut stream: TcpStream) -> bool {
    timeout(TEST_TIMEOUT, stream.read_to_end(&mut Vec::new()))
        .await
        .is_ok()
}

#[tokio::test]
async fn a_connection_without_a_request_is_closed() {
    let stream = send_to_server(Router::new(), "").await;

    assert!(is_closed_by_server(stream).await);
}

#[tokio::test]
async fn a_connection_with_an_incomplete_request_head_is_closed() {
    let stream = send_to_server(Router::new(), REQUEST.trim_end()).await;

    assert!(is_closed_by_server(stream).await);
}

#[tokio::test]
async fn a_connection_that_is_idle_after_a_response_is_closed() {
    let stream = send_to_server(Router::new(), REQUEST).await;

    assert!(is_closed_by_server(stream).await);
}

#[tokio::test]
async fn a_response_that_is_never_read_is_dropped() {
    let body_token = CancellationToken::new();
    let body_dropped = body_token.clone().cancelled_owned();
    let router = Router::new().fallback(async move || {
        let endless_chunks = stream::unfold(body_token.drop_guard(), async |guard| {
            Some((Ok::<_, Infallible>(vec![0; 65_536]), guard))
        });
        Body::from_stream(endless_chunks)
    });

    let _unread_stream = send_to_server(router, REQUEST).await;

    assert!(timeout(TEST_TIMEOUT, body_dropped).await.is_ok());
}

#[tokio::test]
async fn a_schedule_search_is_cancelled_when_its_client_disconnects() {
    let (sender, mut search_states) = mpsc::unbounded_channel();
    let router = Router::new().fallback(async move || {
        let planner = Planner::default();
        let search = planner.run_search(move |_, is_cancelled| {
            sender.send("started").unwrap();
            while !is_cancelled() && !sender.is_closed() {
                std::thread::yield_now();
            }
            sender.send("cancelled").unwrap();
            Ok(())
        });
        search.await
    });
    let stream = send_to_server(router, REQUEST).await;
    search_states.recv().await;

    drop(stream);

    let state = timeout(TEST_TIMEOUT, search_states.recv()).await;
    assert_eq!(state, Ok(Some("cancelled")));
}
