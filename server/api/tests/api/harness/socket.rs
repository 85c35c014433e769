use std::time::Duration;

use futures_util::StreamExt;
use homestand_domain::model::EventId;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::protocol::WebSocketConfig;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(40);

pub struct TestSocket(pub WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn connect(origin: &str, event_id: EventId) -> Result<Self, Error> {
        let origin = origin.replacen("http", "ws", 1);
        let url = format!("{origin}/api/v1/events/{event_id}/socket");
        let config = WebSocketConfig::default().read_buffer_size(1024);
        let (stream, _) = connect_async_with_config(url, Some(config), true).await?;
        Ok(Self(stream))
    }

    /// Returns the next JSON message, or null once the socket has closed.
    pub async fn receive_message(&mut self) -> Value {
        loop {
            let received = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next()).await;
            match received.expect("no message arrived within RECEIVE_TIMEOUT") {
                Some(Ok(Message::Text(text))) => return serde_json::from_str(&text).unwrap(),
                Some(Ok(Message::Close(_)) | Err(_)) | None => return Value::Null,
                Some(Ok(_)) => {}
            }
        }
    }
}
