use homestand_domain::errors::{DomainError, InputError, ResourceKind};
use homestand_domain::model::{EventId, FieldId, Tournament};
use homestand_domain::results::is_slip_active;

use super::store;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
pub struct FieldSlipsView {
    revision: u64,
    slips: Vec<FieldSlipView>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldSlipView {
    field_id: FieldId,
    token: String,
    /// The address of the slip page, which the QR code encodes.
    url: String,
    /// False while the event is a draft and once it is complete.
    active: bool,
}

/// List the slip of every field. A slip stays the same until it is rotated.
#[utoipa::path(get, path = "/events/{id}/slips", tag = "slips", security(("session" = [])),
    params(("id" = EventId, Path)), responses((status = OK, body = FieldSlipsView)))]
pub async fn list_slips(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<FieldSlipsView>> {
    let snapshot = writer.read(event_id).await?;
    let slips = build_slip_views(&writer.state, &snapshot.tournament).await?;
    Ok(Json(FieldSlipsView {
        revision: snapshot.head.revision,
        slips,
    }))
}

/// Replace the slip of a field. The previous token stops working at once.
#[utoipa::path(post, path = "/fields/{id}/slip-rotations", tag = "slips",
    security(("session" = [])), params(("id" = FieldId, Path)),
    responses((status = CREATED, body = FieldSlipView)))]
pub async fn rotate_slip(
    writer: EventWriter,
    Path(field_id): Path<FieldId>,
) -> ApiResult<Created<FieldSlipView>> {
    // Hashing is slow, so it precedes the lock on the event.
    let event_id = writer.read(field_id).await?.tournament.event.id;
    let new_slip = store::generate_slip(&writer.state, event_id, field_id).await?;
    let transaction = writer.begin(field_id, AllowedStates::Open).await?;
    if !transaction.is_replay() {
        transaction.tournament().get_field(field_id)?;
        store::replace_slip(transaction.connection(), field_id, new_slip).await?;
    }
    let snapshot = transaction.commit().await?;
    let slips = build_slip_views(&writer.state, &snapshot.tournament).await?;
    let slip = slips.into_iter().find(|slip| slip.field_id == field_id);
    Ok(Created(slip.ok_or(DomainError::from(
        InputError::NotFound {
            resource: ResourceKind::Field,
            id: field_id.0,
        },
    ))?))
}

async fn build_slip_views(
    state: &AppState,
    tournament: &Tournament,
) -> ApiResult<Vec<FieldSlipView>> {
    let tokens = store::issue_tokens(state, tournament).await?;
    let views = tournament.event.venue.fields.iter().filter_map(|field| {
        let token = tokens.get(&field.id)?.format_text();
        Some(FieldSlipView {
            field_id: field.id,
            url: state.settings.build_url(&format!("/s/{token}")),
            token,
            active: is_slip_active(tournament, field.id),
        })
    });
    Ok(views.collect())
}
