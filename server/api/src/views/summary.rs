use homestand_domain::model::{EventId, EventState};
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventSummary {
    pub id: EventId,
    pub code: String,
    pub name: String,
    pub state: EventState,
    pub start_date: Date,
    pub end_date: Date,
    pub venue_name: String,
    pub city: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnedEventSummary {
    #[serde(flatten)]
    pub event: EventSummary,
    pub division_count: i64,
    pub team_count: i64,
    pub game_count: i64,
    pub unconfirmed_score_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventSearchResult {
    #[serde(flatten)]
    pub event: EventSummary,
    /// Up to three teams whose name, club or city matches the query.
    pub matching_team_names: Vec<String>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventSearchResults {
    pub events: Vec<EventSearchResult>,
    /// True if more events match than are listed.
    pub has_more: bool,
}
