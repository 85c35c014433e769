use homestand_domain::model::EventId;
use homestand_domain::scheduling::{
    self, FieldClosure, SchedulingConstraints, TeamLink, TeamUnavailability,
};
use jiff::civil::Date;

use crate::prelude::*;

#[derive(Serialize, ToSchema)]
pub struct ConstraintsView {
    revision: u64,
    constraints: SchedulingConstraints,
}

/// Each value that is present replaces the stored one.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateConstraintsRequest {
    max_consecutive_games: Option<u8>,
    pool_dates: Option<Vec<Date>>,
    bracket_dates: Option<Vec<Date>>,
    field_closures: Option<Vec<FieldClosure>>,
    team_links: Option<Vec<TeamLink>>,
    team_unavailabilities: Option<Vec<TeamUnavailability>>,
    #[serde(default)]
    previous: PreviousValues,
}

/// Get the constraints that the dry run honours.
#[utoipa::path(
    get, path = "/events/{id}/constraints", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = OK, body = ConstraintsView))
)]
pub async fn get_constraints(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<ConstraintsView>> {
    let snapshot = writer.read(event_id).await?;
    Ok(Json(build_view(&snapshot)))
}

/// Change the constraints. Scheduled games do not move.
#[utoipa::path(
    patch, path = "/events/{id}/constraints", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = UpdateConstraintsRequest, responses((status = OK, body = ConstraintsView))
)]
pub async fn update_constraints(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<UpdateConstraintsRequest>,
) -> ApiResult<Json<ConstraintsView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            let stored = tournament.event.constraints.clone();
            request.previous.check(&stored)?;
            scheduling::set_constraints(tournament, merge_changes(stored, request))
        })
        .await?;
    Ok(Json(build_view(&snapshot)))
}

fn merge_changes(
    stored: SchedulingConstraints,
    changes: UpdateConstraintsRequest,
) -> SchedulingConstraints {
    SchedulingConstraints {
        max_consecutive_games: changes
            .max_consecutive_games
            .unwrap_or(stored.max_consecutive_games),
        pool_dates: changes.pool_dates.unwrap_or(stored.pool_dates),
        bracket_dates: changes.bracket_dates.unwrap_or(stored.bracket_dates),
        field_closures: changes.field_closures.unwrap_or(stored.field_closures),
        team_links: changes.team_links.unwrap_or(stored.team_links),
        team_unavailabilities: changes
            .team_unavailabilities
            .unwrap_or(stored.team_unavailabilities),
    }
}

fn build_view(snapshot: &Snapshot) -> ConstraintsView {
    ConstraintsView {
        revision: snapshot.head.revision,
        constraints: snapshot.tournament.event.constraints.clone(),
    }
}
