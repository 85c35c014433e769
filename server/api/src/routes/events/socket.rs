//! Live updates. A socket carries only revision numbers; the client refetches the view it shows.

use std::time::Duration;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use homestand_domain::model::EventId;
use tokio::sync::broadcast::Receiver;
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};

use crate::event_store::EventHead;
use crate::prelude::*;

/// Shorter than the idle timeout of common proxies.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(70);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Clients send only control frames. The default buffers take 128 KiB per socket.
const BUFFER_BYTES: usize = 1024;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RevisionMessage {
    revision: u64,
    notification_revision: u64,
}

/// Open a WebSocket that reports the revisions of an event.
///
/// The server sends a message at once, after each change, and every 25 seconds as a heartbeat.
#[utoipa::path(
    get, path = "/events/{id}/socket", tag = "events",
    params(("id" = EventId, Path)), responses((status = SWITCHING_PROTOCOLS, body = RevisionMessage))
)]
pub async fn open_event_socket(
    reader: EventReader,
    Path(event_id): Path<EventId>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    reader.authorize(Some(event_id)).await?;
    let subscription = reader.state.event_store.heads.subscribe(event_id);
    let (head, receiver) = subscription.ok_or(RequestError::NotFound)?;
    let shutdown = reader.state.shutdown.child_token();
    Ok(upgrade
        .map_err(|rejection| RequestError::MalformedRequest {
            reason: rejection.body_text(),
        })?
        .read_buffer_size(BUFFER_BYTES)
        .write_buffer_size(0)
        .max_write_buffer_size(BUFFER_BYTES)
        .max_frame_size(BUFFER_BYTES)
        .max_message_size(BUFFER_BYTES)
        .on_upgrade(async move |mut socket| {
            let relay = relay_revisions(&mut socket, head, receiver);
            // An error means that the peer is gone, so there is nobody to send a close frame to.
            if !matches!(shutdown.run_until_cancelled(relay).await, Some(Err(_))) {
                let _ = send_message(&mut socket, Message::Close(None)).await;
            }
        }))
}

/// Returns when the peer closes the socket or stops responding, or the event is deleted.
async fn relay_revisions(
    socket: &mut WebSocket,
    mut head: EventHead,
    mut receiver: Receiver<EventHead>,
) -> anyhow::Result<()> {
    let mut last_received_at = Instant::now();
    let mut heartbeat = interval_at(last_received_at + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    send_revisions(socket, head).await?;
    loop {
        tokio::select! {
            received = receiver.recv() => match received {
                Ok(new_head) => {
                    head = new_head;
                    send_revisions(socket, head).await?;
                }
                // The next call returns the latest head, which supersedes the skipped ones.
                Err(RecvError::Lagged(_)) => {}
                Err(RecvError::Closed) => return Ok(()),
            },
            message = socket.recv() => match message.transpose()? {
                Some(_) => last_received_at = Instant::now(),
                None => return Ok(()),
            },
            _ = heartbeat.tick() => {
                anyhow::ensure!(last_received_at.elapsed() < RECEIVE_TIMEOUT, "no pong received");
                send_message(socket, Message::Ping(Default::default())).await?;
                // Scripts cannot observe pings, so they need a message to detect a dead connection.
                send_revisions(socket, head).await?;
            }
        }
    }
}

async fn send_revisions(socket: &mut WebSocket, head: EventHead) -> anyhow::Result<()> {
    let text = serde_json::to_string(&RevisionMessage {
        revision: head.revision,
        notification_revision: head.notification_revision,
    })?;
    send_message(socket, Message::text(text)).await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> anyhow::Result<()> {
    Ok(timeout(SEND_TIMEOUT, socket.send(message)).await??)
}
