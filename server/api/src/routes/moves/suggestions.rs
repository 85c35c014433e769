use homestand_domain::model::{EventId, GameId, TeamId, TimeSlot};
use homestand_domain::moves::find_new_game_time_slots;
use homestand_domain::scheduling::find_free_time_slots;

use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FreeTimeSlotsResponse {
    /// By start, then by field.
    time_slots: Vec<TimeSlot>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct NewGameQuery {
    home_team_id: TeamId,
    away_team_id: TeamId,
}

/// List the future time slots that a game can move to.
#[utoipa::path(
    get, path = "/games/{id}/free-time-slots", tag = "moves", security(("session" = [])),
    params(("id" = GameId, Path)), responses((status = OK, body = FreeTimeSlotsResponse)),
)]
pub async fn list_free_time_slots(
    writer: EventWriter,
    Path(id): Path<GameId>,
) -> ApiResult<Json<FreeTimeSlotsResponse>> {
    let now = writer.state.clock.now();
    let search = writer.compute_view(id, move |snapshot| {
        find_free_time_slots(&snapshot.tournament, id, now)
    });
    let time_slots = search.await?;
    Ok(Json(FreeTimeSlotsResponse { time_slots }))
}

/// List the future time slots in which two teams can play an added game.
#[utoipa::path(
    get, path = "/events/{id}/free-time-slots", tag = "moves", security(("session" = [])),
    params(("id" = EventId, Path), NewGameQuery),
    responses((status = OK, body = FreeTimeSlotsResponse)),
)]
pub async fn list_new_game_time_slots(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Query(query): Query<NewGameQuery>,
) -> ApiResult<Json<FreeTimeSlotsResponse>> {
    let now = writer.state.clock.now();
    let search = writer.compute_view(event_id, move |snapshot| {
        find_new_game_time_slots(
            &snapshot.tournament,
            query.home_team_id,
            query.away_team_id,
            now,
        )
    });
    let time_slots = search.await?;
    Ok(Json(FreeTimeSlotsResponse { time_slots }))
}
