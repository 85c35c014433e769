use std::sync::Arc;

use axum::Extension;
use homestand_domain::model::{EventId, GameId};
use homestand_domain::scheduling::{self, Conflict, PlanInput, PlanSummary, TeamDay};

use super::planner::Planner;
use crate::prelude::*;
use crate::views::{EventView, GameView};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DryRunView {
    plan_hash: String,
    /// The whole schedule as Apply would store it.
    games: Vec<GameView>,
    /// The games that Apply would create or give a time slot.
    changed_game_ids: Vec<GameId>,
    conflicts: Vec<Conflict>,
    summary: PlanSummary,
    team_days: Vec<TeamDay>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplyPlanRequest {
    plan_hash: String,
}

/// Generate and schedule the missing games, and report on the result. Writes nothing.
#[utoipa::path(
    post, path = "/events/{id}/dry-run", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = OK, body = DryRunView))
)]
pub async fn run_dry_run(
    writer: EventWriter,
    Extension(planner): Extension<Planner>,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<DryRunView>> {
    let snapshot = read_for_planning(&writer, event_id).await?;
    let now = writer.state.clock.now();
    let search = planner.run_search(move |planner, is_cancelled| {
        let input = PlanInput::new(&snapshot.tournament, now)?;
        let plan = planner.get_plan(&input, is_cancelled)?;
        let planned = input.build_tournament(&plan)?;
        let report = scheduling::build_report(&planned)?;
        Ok(Json(DryRunView {
            plan_hash: plan.hash.clone(),
            games: GameView::build_schedule(&planned),
            changed_game_ids: plan.list_changed_game_ids(&snapshot.tournament),
            conflicts: report.conflicts,
            summary: report.summary,
            team_days: report.team_days,
        }))
    });
    search.await
}

/// Store the games of a dry run. Refused as `stale_plan` if the scheduler's input has changed.
#[utoipa::path(
    post, path = "/events/{id}/apply", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = ApplyPlanRequest, responses((status = OK, body = EventView))
)]
pub async fn apply_plan(
    writer: EventWriter,
    Extension(planner): Extension<Planner>,
    Path(event_id): Path<EventId>,
    Json(request): Json<ApplyPlanRequest>,
) -> ApiResult<Json<EventView>> {
    let snapshot = read_for_planning(&writer, event_id).await?;
    // The hash of a replayed request is stale, because the first request changed the games.
    if writer.is_committed().await? {
        return Ok(Json(EventView::new(&snapshot, &writer.state.settings)));
    }
    let now = writer.state.clock.now();
    let search = planner.run_search(move |planner, is_cancelled| {
        let input = PlanInput::new(&snapshot.tournament, now)?;
        input.check_hash(&request.plan_hash)?;
        planner.get_plan(&input, is_cancelled)
    });
    let plan = search.await?;
    let snapshot = writer
        .write(event_id, |tournament| {
            scheduling::apply_plan(tournament, &plan, now)
        })
        .await?;
    Ok(Json(EventView::new(&snapshot, &writer.state.settings)))
}

/// Delete every game of a draft.
#[utoipa::path(
    delete, path = "/events/{id}/games", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = NO_CONTENT))
)]
pub async fn discard_games(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<NoContent> {
    writer.write(event_id, scheduling::discard_games).await?;
    Ok(NoContent)
}

/// Reads an open event for a request that may run a search.
pub async fn read_for_planning(
    writer: &EventWriter,
    event_id: EventId,
) -> ApiResult<Arc<Snapshot>> {
    let snapshot = writer.read(event_id).await?;
    AllowedStates::Open.check(snapshot.tournament.event.state)?;
    writer
        .state
        .rate_limiter
        .check(RateLimit::DryRun, writer.director.id)?;
    Ok(snapshot)
}
