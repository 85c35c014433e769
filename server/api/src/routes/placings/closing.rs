use homestand_domain::model::{EventId, GameId, Placing};
use homestand_domain::placings::{self, PlacingGroup};

use crate::prelude::*;
use crate::views::EventView;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlacingProposalView {
    revision: u64,
    groups: Vec<PlacingGroup>,
    /// These games block Close.
    unconfirmed_game_ids: Vec<GameId>,
    /// Close cancels these games.
    unfinished_game_ids: Vec<GameId>,
}

#[derive(Deserialize, ToSchema)]
pub struct CloseEventRequest {
    /// Replace or add to the placings that the results decide, team by team.
    #[serde(default)]
    placings: Vec<Placing>,
}

#[derive(Serialize, ToSchema)]
pub struct PlacingsView {
    revision: u64,
    /// By division, tier and place. Empty until the event is complete.
    placings: Vec<Placing>,
}

/// Get the placings that the results decide, and suggestions for the others.
#[utoipa::path(
    get, path = "/events/{id}/placing-proposal", tag = "placings", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = OK, body = PlacingProposalView))
)]
pub async fn get_placing_proposal(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<PlacingProposalView>> {
    let view = writer.compute_view(event_id, |snapshot| {
        let tournament = &snapshot.tournament;
        Ok(PlacingProposalView {
            revision: snapshot.head.revision,
            groups: placings::propose_placings(tournament)?,
            unconfirmed_game_ids: placings::list_unconfirmed_game_ids(tournament),
            unfinished_game_ids: placings::list_unfinished_game_ids(tournament),
        })
    });
    Ok(Json(view.await?))
}

/// Record the final placings and complete the event.
#[utoipa::path(
    post, path = "/events/{id}/close", tag = "placings", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = Option<CloseEventRequest>, responses((status = OK, body = EventView))
)]
pub async fn close_event(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    request: Option<Json<CloseEventRequest>>,
) -> ApiResult<Json<EventView>> {
    let manual_placings = request.map_or(Vec::new(), |Json(request)| request.placings);
    let snapshot = writer
        .write(event_id, |tournament| {
            placings::close_event(tournament, &manual_placings)
        })
        .await?;
    Ok(Json(EventView::new(&snapshot, &writer.state.settings)))
}

/// Get the final placings.
#[utoipa::path(
    get, path = "/events/{id}/placings", tag = "placings",
    params(("id" = EventId, Path)), responses((status = OK, body = PlacingsView))
)]
pub async fn get_placings(
    reader: EventReader,
    Path(event_id): Path<EventId>,
) -> ApiResult<Response> {
    let build_view = |snapshot: &Snapshot| PlacingsView {
        revision: snapshot.head.revision,
        placings: snapshot.tournament.placings.clone(),
    };
    reader
        .respond_with_view(event_id, ViewKind::Placings, build_view)
        .await
}
