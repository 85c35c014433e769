//! The preset catalogue and the rules of an event.

mod presets;
mod tiebreakers;
mod values;

use homestand_domain::model::EventId;
use homestand_domain::rules::{EventRulesSheets, build_rules_sheets};

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_rules))
        .routes(routes!(presets::list_presets))
        .routes(routes!(presets::select_preset))
        .routes(routes!(values::set_rule_value))
        .routes(routes!(values::reset_rule_value))
        .routes(routes!(tiebreakers::select_tiebreaker_set))
        .routes(routes!(tiebreakers::set_tiebreakers))
}

#[derive(Serialize, ToSchema)]
struct RulesView {
    revision: u64,
    #[serde(flatten)]
    sheets: EventRulesSheets,
}

impl RulesView {
    fn new(snapshot: &Snapshot) -> Self {
        Self {
            revision: snapshot.head.revision,
            sheets: build_rules_sheets(&snapshot.tournament),
        }
    }
}

/// Get the rules of an event and of each division, with labels and citations.
#[utoipa::path(
    get,
    path = "/events/{id}/rules",
    tag = "rules",
    params(("id" = EventId, Path)),
    responses((status = OK, body = RulesView))
)]
async fn get_rules(reader: EventReader, Path(event_id): Path<EventId>) -> ApiResult<Response> {
    reader
        .respond_with_view(event_id, ViewKind::Rules, RulesView::new)
        .await
}
