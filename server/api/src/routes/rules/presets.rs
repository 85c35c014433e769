use homestand_domain::model::{DivisionId, EventId};
use homestand_domain::rules::{self, Catalogue};
use serde_json::json;

use super::RulesView;
use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SelectPresetRequest {
    /// Omitted for the whole event.
    division_id: Option<DivisionId>,
    /// Null removes the preset.
    preset_id: Option<String>,
    /// Compares `presetId`.
    #[serde(default)]
    previous: PreviousValues,
}

/// List every preset and tiebreaker set.
#[utoipa::path(get, path = "/presets", tag = "rules", responses((status = OK, body = Catalogue)))]
pub(super) async fn list_presets() -> Json<&'static Catalogue> {
    Json(rules::get_catalogue())
}

/// Copy a preset and its tiebreaker set into an event or a division.
#[utoipa::path(
    put,
    path = "/events/{id}/preset",
    tag = "rules",
    security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = SelectPresetRequest,
    responses((status = OK, body = RulesView))
)]
pub(super) async fn select_preset(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<SelectPresetRequest>,
) -> ApiResult<Json<RulesView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            let selection = rules::get_rule_selection(tournament, request.division_id)?;
            request
                .previous
                .check(&json!({"presetId": selection.get_preset_id()}))?;
            rules::select_preset(
                tournament,
                request.division_id,
                request.preset_id.as_deref(),
            )
        })
        .await?;
    Ok(Json(RulesView::new(&snapshot)))
}
