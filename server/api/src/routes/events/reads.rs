use homestand_domain::model::EventId;
use homestand_domain::text::parse_line;
use jiff::tz::TimeZone;

use crate::prelude::*;
use crate::storage::{event_lists, search};
use crate::views::{EventSearchResults, EventView, GameView, OwnedEventSummary};

const MAX_QUERY_LENGTH: usize = 200;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParameters {
    /// An event code, or the start of any words of a team, club, city, venue or event name.
    #[serde(default)]
    q: String,
}

#[derive(Serialize, ToSchema)]
pub struct OwnedEventList {
    events: Vec<OwnedEventSummary>,
}

#[derive(Serialize, ToSchema)]
struct ScheduleView {
    revision: u64,
    /// Ordered by start, then by field. Unscheduled games are last.
    games: Vec<GameView>,
}

/// Search published, in-progress and complete events, ignoring case and accents.
#[utoipa::path(
    get, path = "/events", tag = "events",
    params(SearchParameters), responses((status = OK, body = EventSearchResults))
)]
pub async fn search_events(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Query(parameters): Query<SearchParameters>,
) -> ApiResult<Json<EventSearchResults>> {
    state.rate_limiter.check(RateLimit::Search, client_ip)?;
    let query = parse_line("q", &parameters.q, MAX_QUERY_LENGTH)?;
    let today = TimeZone::UTC.to_datetime(state.clock.now()).date();
    Ok(Json(
        search::search_events(&state.database, &query, today).await?,
    ))
}

/// List the director's events, latest start date first.
#[utoipa::path(
    get, path = "/me/events", tag = "events", security(("session" = [])),
    responses((status = OK, body = OwnedEventList))
)]
pub async fn list_owned_events(
    State(state): State<AppState>,
    director: Director,
) -> ApiResult<Json<OwnedEventList>> {
    let events = event_lists::list_owned_events(&state.database, director.id).await?;
    Ok(Json(OwnedEventList { events }))
}

/// Get an event with its venue, divisions, pools, teams and tiers.
#[utoipa::path(
    get, path = "/events/{id}", tag = "events",
    params(("id" = EventId, Path)), responses((status = OK, body = EventView))
)]
pub async fn get_event(reader: EventReader, Path(event_id): Path<EventId>) -> ApiResult<Response> {
    respond_with_event(&reader, Some(event_id)).await
}

/// Get an event by its six-character code.
#[utoipa::path(
    get, path = "/event-codes/{code}", tag = "events",
    params(("code" = String, Path)), responses((status = OK, body = EventView))
)]
pub async fn get_event_by_code(
    reader: EventReader,
    Path(code): Path<String>,
) -> ApiResult<Response> {
    let event_id = reader.state.event_store.find_event_id(&code).await?;
    respond_with_event(&reader, event_id).await
}

/// Get every game of an event.
#[utoipa::path(
    get, path = "/events/{id}/schedule", tag = "events",
    params(("id" = EventId, Path)), responses((status = OK, body = ScheduleView))
)]
pub async fn get_schedule(
    reader: EventReader,
    Path(event_id): Path<EventId>,
) -> ApiResult<Response> {
    let build_view = |snapshot: &Snapshot| ScheduleView {
        revision: snapshot.head.revision,
        games: GameView::build_schedule(&snapshot.tournament),
    };
    reader
        .respond_with_view(event_id, ViewKind::Schedule, build_view)
        .await
}

async fn respond_with_event(
    reader: &EventReader,
    event_id: Option<EventId>,
) -> ApiResult<Response> {
    let state = reader.state.clone();
    let build_view = move |snapshot: &Snapshot| EventView::new(snapshot, &state.settings);
    reader
        .respond_with_view(event_id, ViewKind::Event, build_view)
        .await
}
