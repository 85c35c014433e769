//! Loading and saving of a whole tournament.

use homestand_domain::model::{EventId, Tournament};
use homestand_domain::notifications::Notification;
use jiff::Timestamp;
use sea_orm::{ActiveModelTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, SqlErr};
use serde_json::json;
use uuid::Uuid;

use super::lists::{BATCH_SIZE, build_duplicate_id_error, load_list, save_list};
use super::rows::event::{from_event_row, to_event_row};
use super::search::save_search_terms;
use super::{from_database_time, to_database_time};
use crate::entities::{event, notification};
use crate::errors::{ApiResult, RequestError};
use crate::event_store::{EventHead, Snapshot};

/// `transaction` must either hold the lock on the event row or be REPEATABLE READ.
pub async fn load_snapshot(
    transaction: &DatabaseTransaction,
    event_id: EventId,
) -> ApiResult<Snapshot> {
    let row = event::Entity::find_by_id(event_id.0)
        .one(transaction)
        .await?
        .ok_or(RequestError::NotFound)?;
    let created_at = from_database_time(row.created_at);
    let (head, event) = from_event_row(row, load_list(transaction, event_id).await?)?;
    let tournament = Tournament {
        event,
        divisions: load_list(transaction, event_id).await?,
        pools: load_list(transaction, event_id).await?,
        teams: load_list(transaction, event_id).await?,
        tiers: load_list(transaction, event_id).await?,
        games: load_list(transaction, event_id).await?,
        rulings: load_list(transaction, event_id).await?,
        placings: load_list(transaction, event_id).await?,
        announcements: load_list(transaction, event_id).await?,
    };
    Ok(Snapshot {
        head,
        created_at,
        tournament,
    })
}

pub async fn insert_snapshot(
    transaction: &DatabaseTransaction,
    snapshot: &Snapshot,
) -> ApiResult<()> {
    let event_id = snapshot.head.event_id;
    event::Entity::insert(to_event_row(snapshot).into_active_model())
        .exec_without_returning(transaction)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => build_duplicate_id_error(event_id.0),
            _ => error.into(),
        })?;
    let mut empty = Tournament::new(snapshot.tournament.event.clone());
    empty.event.venue.fields.clear();
    save_lists(transaction, &empty, &snapshot.tournament).await?;
    save_search_terms(transaction, None, &snapshot.tournament).await
}

/// Stores the difference between `before`, which is the stored state, and `after`.
pub async fn update_snapshot(
    transaction: &DatabaseTransaction,
    before: &Tournament,
    after: &Snapshot,
) -> ApiResult<()> {
    let row = to_event_row(after).into_active_model().reset_all();
    event::Entity::update(row)
        .exec_without_returning(transaction)
        .await?;
    save_lists(transaction, before, &after.tournament).await?;
    save_search_terms(transaction, Some(before), &after.tournament).await
}

/// Deletes the event and, through foreign keys, every row that belongs to it.
pub async fn delete_event(transaction: &DatabaseTransaction, event_id: EventId) -> ApiResult<()> {
    event::Entity::delete_by_id(event_id.0)
        .exec(transaction)
        .await?;
    Ok(())
}

pub async fn insert_notifications(
    transaction: &DatabaseTransaction,
    head: EventHead,
    notifications: &[Notification],
    now: Timestamp,
) -> ApiResult<()> {
    let rows: Vec<notification::ActiveModel> = (0u32..)
        .zip(notifications)
        .map(|(position, content)| notification::Model {
            id: Uuid::now_v7(),
            event_id: head.event_id.0,
            revision: head.revision,
            position,
            created_at: to_database_time(now),
            content: json!(content),
        })
        .map(IntoActiveModel::into_active_model)
        .collect();
    for batch in rows.chunks(BATCH_SIZE) {
        notification::Entity::insert_many(batch.to_vec())
            .exec_without_returning(transaction)
            .await?;
    }
    Ok(())
}

async fn save_lists(
    transaction: &DatabaseTransaction,
    before: &Tournament,
    after: &Tournament,
) -> ApiResult<()> {
    let id = after.event.id;
    let (old_fields, new_fields) = (&before.event.venue.fields, &after.event.venue.fields);
    save_list(transaction, id, old_fields, new_fields).await?;
    save_list(transaction, id, &before.divisions, &after.divisions).await?;
    save_list(transaction, id, &before.pools, &after.pools).await?;
    save_list(transaction, id, &before.teams, &after.teams).await?;
    save_list(transaction, id, &before.tiers, &after.tiers).await?;
    save_list(transaction, id, &before.games, &after.games).await?;
    save_list(transaction, id, &before.rulings, &after.rulings).await?;
    save_list(transaction, id, &before.placings, &after.placings).await?;
    save_list(transaction, id, &before.announcements, &after.announcements).await
}
