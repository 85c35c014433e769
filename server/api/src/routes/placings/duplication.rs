use homestand_domain::model::EventId;
use homestand_domain::placings::{self, DuplicateOptions};
use jiff::civil::Date;

use crate::prelude::*;
use crate::views::EventView;

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DuplicateEventRequest {
    id: Option<EventId>,
    /// Defaults to the name of the original.
    name: Option<String>,
    /// Defaults to the same weekend in the next year in which it is still to come.
    start_date: Option<Date>,
}

/// Copy the setup and teams of an event into a new draft without games.
#[utoipa::path(
    post, path = "/events/{id}/duplicate", tag = "placings", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = Option<DuplicateEventRequest>, responses((status = CREATED, body = EventView))
)]
pub async fn duplicate_event(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    request: Option<Json<DuplicateEventRequest>>,
) -> ApiResult<Created<EventView>> {
    let request = request.map(|Json(request)| request).unwrap_or_default();
    let original = &writer.read(event_id).await?.tournament;
    let id = writer.resolve_id(request.id)?;
    let today = original
        .event
        .venue
        .get_local_date(writer.state.clock.now());
    let snapshot = writer
        .create(id, |code| {
            let options = DuplicateOptions {
                id,
                code,
                name: request.name,
                start_date: request.start_date,
                today,
            };
            placings::duplicate_tournament(original, options)
        })
        .await?;
    Ok(Created(EventView::new(&snapshot, &writer.state.settings)))
}
