use axum::Extension;
use homestand_domain::model::EventId;
use homestand_domain::scheduling::{self, PlanInput, Remedy};

use super::planner::Planner;
use super::plans::read_for_planning;
use crate::prelude::*;
use crate::views::EventView;

#[derive(Serialize, ToSchema)]
pub struct RemedyList {
    remedies: Vec<Remedy>,
}

/// List changes of which each is verified to make every game fit. Writes nothing.
#[utoipa::path(
    post, path = "/events/{id}/remedy-search", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = OK, body = RemedyList))
)]
pub async fn find_remedies(
    writer: EventWriter,
    Extension(planner): Extension<Planner>,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<RemedyList>> {
    let snapshot = read_for_planning(&writer, event_id).await?;
    let now = writer.state.clock.now();
    let search = planner.run_search(move |planner, is_cancelled| {
        let tournament = &snapshot.tournament;
        let plan = planner.get_plan(&PlanInput::new(tournament, now)?, is_cancelled)?;
        let remedies = scheduling::find_remedies(tournament, &plan, now, is_cancelled)?;
        Ok(Json(RemedyList { remedies }))
    });
    search.await
}

/// Change the settings as a remedy describes. Stores no games.
#[utoipa::path(
    post, path = "/events/{id}/remedies", tag = "scheduling", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = Remedy, responses((status = OK, body = EventView))
)]
pub async fn apply_remedy(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(remedy): Json<Remedy>,
) -> ApiResult<Json<EventView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            scheduling::apply_remedy(tournament, &remedy)
        })
        .await?;
    Ok(Json(EventView::new(&snapshot, &writer.state.settings)))
}
