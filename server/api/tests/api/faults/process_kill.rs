use std::collections::HashSet;

use homestand_domain::model::EventId;
use tokio::sync::mpsc::{UnboundedSender, unbounded_channel};

use crate::harness::*;

const WRITER_COUNT: usize = 4;
const FIELD_COUNT: usize = 50;
const ACKNOWLEDGEMENTS_BEFORE_KILL: usize = 20;

/// Creates events, each of which writes two tables, until the server is gone.
async fn create_events(client: ApiClient, acknowledged_ids: UnboundedSender<EventId>) {
    let mut request = build_event_request();
    request["venue"]["fields"] = (0..FIELD_COUNT)
        .map(|index| json!({"name": index.to_string()}))
        .collect();
    while let Ok(response) = client
        .try_send(Method::POST, "/events", Some(request.to_string()))
        .await
    {
        acknowledged_ids
            .send(read_event_id(&response.expect_success()))
            .unwrap();
    }
}

fn read_event_id(event: &Value) -> EventId {
    serde_json::from_value(event["id"].clone()).unwrap()
}

#[tokio::test]
async fn after_a_kill_every_acknowledged_write_is_stored_and_none_is_partial() {
    let app = TestApp::start().await;
    let director = app.sign_in(OWNER_EMAIL).await;
    let mut process = ServerProcess::start(&app.database, "info").await;
    let (sender, mut receiver) = unbounded_channel();
    for sender in vec![sender; WRITER_COUNT] {
        tokio::spawn(create_events(
            process.anonymous.with_session_of(&director),
            sender,
        ));
    }

    let mut acknowledged_ids = HashSet::new();
    while let Some(event_id) = receiver.recv().await {
        acknowledged_ids.insert(event_id);
        if acknowledged_ids.len() == ACKNOWLEDGEMENTS_BEFORE_KILL {
            process.child.kill().await.unwrap();
        }
    }

    let list = director.get("/me/events").await.expect_success();
    let stored_ids: HashSet<_> = list["events"]
        .as_array()
        .unwrap()
        .iter()
        .map(read_event_id)
        .collect();
    assert!(acknowledged_ids.len() >= ACKNOWLEDGEMENTS_BEFORE_KILL);
    assert!(acknowledged_ids.is_subset(&stored_ids));
    for event_id in stored_ids {
        assert_eq!(
            app.load_tournament(event_id).await.event.venue.fields.len(),
            FIELD_COUNT
        );
    }
}
