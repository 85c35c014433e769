use homestand_domain::events::{self, EventSettings};
use homestand_domain::model::{EventId, Field, FieldId};
use uuid::Uuid;

use super::requests::{CreateEventRequest, UpdateEventRequest};
use crate::prelude::*;
use crate::views::{EventSettingsView, EventView};

/// Create a draft event.
#[utoipa::path(
    post, path = "/events", tag = "events", security(("session" = [])),
    request_body = CreateEventRequest, responses((status = CREATED, body = EventView))
)]
pub async fn create_event(
    writer: EventWriter,
    Json(request): Json<CreateEventRequest>,
) -> ApiResult<Created<EventView>> {
    let event_id = writer.resolve_id(request.id)?;
    let mut fields = Vec::new();
    for field in &request.venue.fields {
        let id = field.id.unwrap_or_else(|| FieldId(Uuid::new_v4()));
        fields.push(Field {
            id: writer.resolve_id(Some(id))?,
            name: field.name.clone(),
        });
    }
    let settings = EventSettings::from(request);
    let build = |code| events::create_event(event_id, code, &settings, &fields);
    let snapshot = writer.create(event_id, build).await?;
    Ok(Created(EventView::new(&snapshot, &writer.state.settings)))
}

/// Edit the settings and the venue of an event.
///
/// Games keep their wall-clock times when the time zone changes. Dates or daily hours that would
/// exclude a scheduled game are refused as `games_outside_event_times`.
#[utoipa::path(
    patch, path = "/events/{id}", tag = "events", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = UpdateEventRequest, responses((status = OK, body = EventView))
)]
pub async fn update_event(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<UpdateEventRequest>,
) -> ApiResult<Json<EventView>> {
    let snapshot = writer
        .write(event_id, |tournament| {
            let event = &tournament.event;
            request.previous.check(&EventSettingsView::new(event))?;
            let settings = request.merge_into(event.into());
            events::update_event(tournament, &settings)
        })
        .await?;
    Ok(Json(EventView::new(&snapshot, &writer.state.settings)))
}

/// Delete a draft event.
#[utoipa::path(
    delete, path = "/events/{id}", tag = "events", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = NO_CONTENT))
)]
pub async fn delete_event(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<NoContent> {
    writer.delete_draft(event_id).await?;
    Ok(NoContent)
}

/// Make a draft event public.
#[utoipa::path(
    post, path = "/events/{id}/publish", tag = "events", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = OK, body = EventView))
)]
pub async fn publish_event(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<EventView>> {
    let snapshot = writer.write(event_id, events::publish_event).await?;
    Ok(Json(EventView::new(&snapshot, &writer.state.settings)))
}
