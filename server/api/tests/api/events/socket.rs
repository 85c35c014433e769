use futures_util::SinkExt;
use homestand_domain::model::EventState;
use tokio::sync::broadcast::error::TryRecvError;
use tokio_tungstenite::tungstenite::{Error, Message};

use crate::harness::*;

#[tokio::test]
async fn a_socket_reports_the_current_revision_and_each_change() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let mut socket = app.connect_socket(event.tournament.event.id).await;
    assert_eq!(
        socket.receive_message().await,
        json!({"revision": 1, "notificationRevision": 0})
    );

    event
        .add_field(&event.owner, "Annex")
        .await
        .expect_success();

    assert_eq!(
        socket.receive_message().await,
        json!({"revision": 2, "notificationRevision": 0})
    );
}

#[tokio::test]
async fn the_socket_of_a_draft_is_not_found() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;

    let result = TestSocket::connect(&app.origin, event.tournament.event.id).await;

    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 404));
}

#[tokio::test]
async fn a_socket_closes_when_its_event_is_deleted() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let mut socket = app.connect_socket(event.tournament.event.id).await;
    socket.receive_message().await;

    event.owner.delete("/me").await.expect_success();

    assert_eq!(socket.receive_message().await, Value::Null);
}

#[tokio::test]
async fn a_socket_that_sends_a_large_message_is_closed() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let mut socket = app.connect_socket(event.tournament.event.id).await;
    socket.receive_message().await;

    socket
        .0
        .send(Message::text("x".repeat(2_000)))
        .await
        .unwrap();

    assert_eq!(socket.receive_message().await, Value::Null);
}

#[tokio::test]
async fn a_socket_that_is_never_read_does_not_delay_another() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let _unread_socket = app.connect_socket(event.tournament.event.id).await;
    let mut socket = app.connect_socket(event.tournament.event.id).await;

    for revision in 1..=10 {
        assert_eq!(socket.receive_message().await["revision"], revision);
        event
            .add_field(&event.owner, &format!("Annex {revision}"))
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn a_blocked_subscriber_retains_only_the_latest_revision() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    app.anonymous.get(&event.path).await.expect_success();
    let subscription = app
        .state
        .event_store
        .heads
        .subscribe(event.tournament.event.id);
    let (_, mut receiver) = subscription.unwrap();

    for name in ["North", "South", "East"] {
        event.add_field(&event.owner, name).await.expect_success();
    }

    assert_eq!(receiver.try_recv(), Err(TryRecvError::Lagged(2)));
    assert_eq!(receiver.try_recv().unwrap().revision, 4);
}
