use homestand_domain::model::EventId;
use homestand_domain::standings::{self, Ruling, RulingCase};

use crate::prelude::*;

#[derive(Serialize, ToSchema)]
pub(super) struct RulingsView {
    revision: u64,
    cases: Vec<RulingCase>,
}

impl RulingsView {
    fn new(snapshot: &Snapshot) -> Self {
        Self {
            revision: snapshot.head.revision,
            cases: standings::list_ruling_cases(&snapshot.tournament),
        }
    }
}

/// List the ties that need a ruling or have one.
#[utoipa::path(
    get,
    path = "/events/{id}/rulings",
    tag = "standings",
    security(("session" = [])),
    params(("id" = EventId, Path)),
    responses((status = OK, body = RulingsView))
)]
pub(super) async fn list_rulings(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<RulingsView>> {
    let snapshot = writer.read(event_id).await?;
    Ok(Json(RulingsView::new(&snapshot)))
}

/// Decide a tie: record an order, have the server draw one, or skip the step.
#[utoipa::path(
    post,
    path = "/events/{id}/rulings",
    tag = "standings",
    security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = Ruling,
    responses((status = OK, body = RulingsView))
)]
pub(super) async fn record_ruling(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(ruling): Json<Ruling>,
) -> ApiResult<Json<RulingsView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            standings::record_ruling(tournament, ruling, rand::random())
        })
        .await?;
    Ok(Json(RulingsView::new(&snapshot)))
}
