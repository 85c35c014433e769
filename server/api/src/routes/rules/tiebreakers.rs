use homestand_domain::model::{DivisionId, EventId};
use homestand_domain::rules::{self, TiebreakerProcedure};
use serde_json::json;

use super::RulesView;
use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SelectTiebreakerSetRequest {
    /// Omitted for the whole event.
    division_id: Option<DivisionId>,
    tiebreaker_set_id: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SetTiebreakersRequest {
    /// Omitted for the whole event.
    division_id: Option<DivisionId>,
    /// Null restores the selected set.
    procedure: Option<TiebreakerProcedure>,
    /// Compares `customProcedure`: the procedure that the director last entered, or null.
    #[serde(default)]
    previous: PreviousValues,
}

/// Copy a tiebreaker set into an event or a division.
#[utoipa::path(
    put,
    path = "/events/{id}/tiebreaker-set",
    tag = "rules",
    security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = SelectTiebreakerSetRequest,
    responses((status = OK, body = RulesView))
)]
pub(super) async fn select_tiebreaker_set(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<SelectTiebreakerSetRequest>,
) -> ApiResult<Json<RulesView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            rules::select_tiebreaker_set(
                tournament,
                request.division_id,
                &request.tiebreaker_set_id,
            )
        })
        .await?;
    Ok(Json(RulesView::new(&snapshot)))
}

/// Edit or reset the tiebreakers. Each part that differs from the selected set is labelled `yours`.
#[utoipa::path(
    put,
    path = "/events/{id}/tiebreakers",
    tag = "rules",
    security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = SetTiebreakersRequest,
    responses((status = OK, body = RulesView))
)]
pub(super) async fn set_tiebreakers(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<SetTiebreakersRequest>,
) -> ApiResult<Json<RulesView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            let selection = rules::get_rule_selection(tournament, request.division_id)?;
            request
                .previous
                .check(&json!({"customProcedure": selection.custom_procedure}))?;
            rules::set_tiebreaker_procedure(tournament, request.division_id, request.procedure)
        })
        .await?;
    Ok(Json(RulesView::new(&snapshot)))
}
