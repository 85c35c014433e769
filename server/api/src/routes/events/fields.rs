use homestand_domain::events;
use homestand_domain::model::{EventId, Field, FieldId};

use super::requests::CreateFieldRequest;
use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
pub struct UpdateFieldRequest {
    name: String,
    #[serde(default)]
    previous: PreviousValues,
}

/// Add a field to the venue.
#[utoipa::path(
    post, path = "/events/{id}/fields", tag = "events", security(("session" = [])),
    params(("id" = EventId, Path)),
    request_body = CreateFieldRequest, responses((status = CREATED, body = Field))
)]
pub async fn create_field(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<CreateFieldRequest>,
) -> ApiResult<Created<Field>> {
    let field_id = writer.resolve_id(request.id)?;
    let snapshot = writer
        .write(event_id, |tournament| {
            events::add_field(tournament, field_id, &request.name)
        })
        .await?;
    Ok(Created(snapshot.tournament.get_field(field_id)?.clone()))
}

/// Rename a field.
#[utoipa::path(
    patch, path = "/fields/{id}", tag = "events", security(("session" = [])),
    params(("id" = FieldId, Path)),
    request_body = UpdateFieldRequest, responses((status = OK, body = Field))
)]
pub async fn update_field(
    writer: EventWriter,
    Path(field_id): Path<FieldId>,
    Json(request): Json<UpdateFieldRequest>,
) -> ApiResult<Json<Field>> {
    let snapshot = writer
        .write(field_id, |tournament| {
            request.previous.check(tournament.get_field(field_id)?)?;
            events::rename_field(tournament, field_id, &request.name)
        })
        .await?;
    Ok(Json(snapshot.tournament.get_field(field_id)?.clone()))
}

/// Delete a field that no game uses.
#[utoipa::path(
    delete, path = "/fields/{id}", tag = "events", security(("session" = [])),
    params(("id" = FieldId, Path)), responses((status = NO_CONTENT))
)]
pub async fn delete_field(
    writer: EventWriter,
    Path(field_id): Path<FieldId>,
) -> ApiResult<NoContent> {
    writer
        .write(field_id, |tournament| {
            events::delete_field(tournament, field_id)
        })
        .await?;
    Ok(NoContent)
}
