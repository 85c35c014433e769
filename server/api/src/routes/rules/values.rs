use homestand_domain::model::{DivisionId, EventId};
use homestand_domain::rules::{self, RuleKey, RuleValue};
use serde_json::json;

use super::RulesView;
use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct SetRuleValueRequest {
    /// Omitted for the whole event.
    division_id: Option<DivisionId>,
    #[serde(flatten)]
    value: RuleValue,
    /// Compares `customValue`: the `{key, value}` that the director last entered, or null.
    #[serde(default)]
    previous: PreviousValues,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct ResetRuleValueQuery {
    /// Omitted for the whole event.
    division_id: Option<DivisionId>,
}

/// Replace a value, which labels it `yours`.
#[utoipa::path(
    put,
    path = "/events/{id}/rule-values",
    tag = "rules",
    security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = SetRuleValueRequest,
    responses((status = OK, body = RulesView))
)]
pub(super) async fn set_rule_value(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<SetRuleValueRequest>,
) -> ApiResult<Json<RulesView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            let selection = rules::get_rule_selection(tournament, request.division_id)?;
            let custom_value = selection.find_custom_value(request.value.get_key());
            request
                .previous
                .check(&json!({"customValue": custom_value}))?;
            rules::set_rule_value(tournament, request.division_id, request.value)
        })
        .await?;
    Ok(Json(RulesView::new(&snapshot)))
}

/// Restore the value and label that an edit replaced.
#[utoipa::path(
    delete,
    path = "/events/{id}/rule-values/{key}",
    tag = "rules",
    security(("session" = [])),
    params(("id" = EventId, Path), ("key" = RuleKey, Path), ResetRuleValueQuery),
    responses((status = NO_CONTENT))
)]
pub(super) async fn reset_rule_value(
    writer: EventWriter,
    Path((event_id, key)): Path<(EventId, RuleKey)>,
    Query(query): Query<ResetRuleValueQuery>,
) -> ApiResult<NoContent> {
    writer
        .write(event_id, |tournament| {
            rules::reset_rule_value(tournament, query.division_id, key)
        })
        .await?;
    Ok(NoContent)
}
