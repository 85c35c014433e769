//! A small event for tests whose subject is not a tournament rule.

use homestand_domain::model::{EventId, EventState, Tournament};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, TestApp, TestResponse};
use crate::fixtures::*;

pub struct SampleEvent {
    pub tournament: Tournament,
    pub owner: ApiClient,
    /// `/events/{id}`.
    pub path: String,
}

impl TestApp {
    pub async fn store_sample_event(&self, state: EventState) -> SampleEvent {
        let tournament = build_sample_tournament(state);
        SampleEvent {
            owner: self.store_tournament(&tournament).await,
            path: format!("/events/{}", tournament.event.id),
            tournament,
        }
    }
}

/// Returns an event with three fields, one pool of four, and a game at 08:00 on fields 1 and 2.
pub fn build_sample_tournament(state: EventState) -> Tournament {
    let mut tournament = build_tournament(3);
    tournament.event.id = EventId(Uuid::new_v4());
    tournament.event.state = state;
    let division_id = add_division(&mut tournament, "12U");
    add_pool(
        &mut tournament,
        division_id,
        "Pool A",
        &["Hawks", "Owls", "Foxes", "Bears"],
    );
    for (field_index, (home, away)) in [("Hawks", "Owls"), ("Foxes", "Bears")].iter().enumerate() {
        let game_id = add_pool_game(&mut tournament, home, away);
        set_time_slot(&mut tournament, game_id, field_index, "2027-06-12 08:00");
    }
    tournament
}

/// Returns a body for `POST /events` with only the required values.
pub fn build_event_request() -> Value {
    json!({
        "name": "Lakeside Summer Slam",
        "startDate": "2027-06-12",
        "endDate": "2027-06-13",
        "dayStart": "08:00",
        "dayEnd": "20:00",
        "venue": {
            "name": "Lakeside Sports Park",
            "address": "400 Park Road",
            "city": "Madison, WI",
            "timeZone": "America/Chicago",
            "fields": [{"name": "Field 1"}, {"name": "Field 2"}],
        },
    })
}

/// Returns the path of the event that a response describes.
pub fn get_event_path(event: &Value) -> String {
    format!("/events/{}", event["id"].as_str().unwrap())
}

impl SampleEvent {
    pub fn get_field_path(&self, field_index: usize) -> String {
        format!(
            "/fields/{}",
            self.tournament.event.venue.fields[field_index].id
        )
    }

    pub async fn add_field(&self, client: &ApiClient, name: &str) -> TestResponse {
        client
            .post(format!("{}/fields", self.path), json!({"name": name}))
            .await
    }
}
