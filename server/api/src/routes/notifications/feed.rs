use anyhow::Context;
use homestand_domain::model::{EventId, EventState, TeamId};
use homestand_domain::notifications::Notification;
use jiff::Timestamp;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use crate::entities::{follow, notification};
use crate::prelude::*;
use crate::storage::from_database_time;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FeedQuery {
    device_id: Uuid,
    /// The `revision` of the previous response, or of the follow.
    after: u64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationFeed {
    /// The cursor for the next request.
    revision: u64,
    event_code: String,
    event_state: EventState,
    time_zone: String,
    /// Oldest first.
    notifications: Vec<NotificationView>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationView {
    id: Uuid,
    created_at: Timestamp,
    /// The followed team that the notification is about.
    team_id: TeamId,
    /// False for a notification that appears only in the Inbox.
    is_alert: bool,
    change: Notification,
}

/// List the notifications for the teams that a device follows in an event.
#[utoipa::path(get, path = "/events/{id}/notifications", tag = "notifications",
    params(("id" = EventId, Path), FeedQuery), responses((status = OK, body = NotificationFeed)))]
pub async fn list_notifications(
    reader: EventReader,
    Path(event_id): Path<EventId>,
    Query(query): Query<FeedQuery>,
) -> ApiResult<Json<NotificationFeed>> {
    let database = &reader.state.database;
    let snapshot = reader.read(event_id).await?;
    let rows = notification::Entity::find()
        .filter(notification::Column::EventId.eq(event_id.0))
        .filter(notification::Column::Revision.gt(query.after))
        .order_by_asc(notification::Column::Revision)
        .order_by_asc(notification::Column::Position)
        .all(database)
        .await?;
    let follows = follow::Entity::find()
        .filter(follow::Column::DeviceId.eq(query.device_id))
        .filter(follow::Column::EventId.eq(event_id.0))
        .all(database)
        .await?;

    // The rows were read after the snapshot, so they can be newer than it.
    let latest_row_revision = rows.last().map_or(0, |row| row.revision);
    let views = rows
        .into_iter()
        .map(|row| build_view_for_follower(row, &follows));
    let event = &snapshot.tournament.event;
    Ok(Json(NotificationFeed {
        revision: snapshot.head.revision.max(latest_row_revision),
        event_code: event.code.clone(),
        event_state: event.state,
        time_zone: event.venue.get_time_zone_name().to_owned(),
        notifications: views
            .filter_map(Result::transpose)
            .collect::<ApiResult<_>>()?,
    }))
}

/// Returns `None` unless one of the recipient teams was followed before the change.
fn build_view_for_follower(
    row: notification::Model,
    follows: &[follow::Model],
) -> ApiResult<Option<NotificationView>> {
    let change: Notification = serde_json::from_value(row.content)
        .with_context(|| format!("content of notification {} is invalid", row.id))?;
    let is_followed = |team_id: &TeamId| {
        follows
            .iter()
            .any(|follow| follow.team_id == team_id.0 && follow.revision < row.revision)
    };
    let Some(team_id) = change.recipient_team_ids.iter().copied().find(is_followed) else {
        return Ok(None);
    };
    Ok(Some(NotificationView {
        id: row.id,
        created_at: from_database_time(row.created_at),
        team_id,
        is_alert: change.kind.is_alert(),
        change,
    }))
}
