use homestand_domain::limits::Limit;
use homestand_domain::model::{EventId, TeamId};
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter};
use uuid::Uuid;

use crate::entities::follow;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FollowView {
    event_id: EventId,
    /// The cursor from which to read the event's notifications.
    revision: u64,
}

/// Follow a team. `deviceId` is a random UUID that only the device knows.
#[utoipa::path(put, path = "/teams/{id}/follows/{deviceId}", tag = "notifications",
    params(("id" = TeamId, Path), ("deviceId" = Uuid, Path)),
    responses((status = OK, body = FollowView)))]
pub async fn create_follow(
    reader: EventReader,
    client_ip: ClientIp,
    Path(path): Path<(TeamId, Uuid)>,
) -> ApiResult<Json<FollowView>> {
    let (team_id, device_id) = path;
    let state = &reader.state;
    state.rate_limiter.check(RateLimit::Follow, client_ip)?;
    let head = reader.read(team_id).await?.head;
    if !head.is_public() {
        return Err(RequestError::NotFound.into());
    }

    let other_follow_count = follow::Entity::find()
        .filter(follow::Column::DeviceId.eq(device_id))
        .filter(follow::Column::EventId.eq(head.event_id.0))
        .filter(follow::Column::TeamId.ne(team_id.0))
        .count(&state.database)
        .await?;
    Limit::FollowCount.check(other_follow_count as usize + 1)?;

    let row = follow::Model {
        device_id,
        team_id: team_id.0,
        event_id: head.event_id.0,
        revision: head.revision,
    };
    // A repeated request keeps the stored revision.
    let keep_existing_row = OnConflict::new()
        .update_column(follow::Column::EventId)
        .to_owned();
    follow::Entity::insert(row.into_active_model())
        .on_conflict(keep_existing_row)
        .exec_without_returning(&state.database)
        .await?;
    Ok(Json(FollowView {
        event_id: head.event_id,
        revision: head.revision,
    }))
}

/// Stop following a team. It succeeds whether or not the follow or the team exists.
#[utoipa::path(delete, path = "/teams/{id}/follows/{deviceId}", tag = "notifications",
    params(("id" = TeamId, Path), ("deviceId" = Uuid, Path)), responses((status = NO_CONTENT)))]
pub async fn delete_follow(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Path(path): Path<(TeamId, Uuid)>,
) -> ApiResult<NoContent> {
    let (team_id, device_id) = path;
    state.rate_limiter.check(RateLimit::Follow, client_ip)?;
    follow::Entity::delete_by_id((device_id, team_id.0))
        .exec(&state.database)
        .await?;
    Ok(NoContent)
}
