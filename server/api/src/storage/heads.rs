//! Queries for the few columns of an event that authorization and cache look-ups need.

use homestand_domain::model::EventId;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, DatabaseTransaction, DerivePartialModel,
    EntityTrait, QueryFilter, QuerySelect, Select,
};
use uuid::Uuid;

use super::from_variant_name;
use super::lists::BATCH_SIZE;
use crate::entities::event;
use crate::errors::ApiResult;
use crate::event_store::EventHead;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "event::Entity")]
struct HeadRow {
    id: Uuid,
    owner_id: Uuid,
    generation: u32,
    state: String,
    revision: u64,
    notification_revision: u64,
}

pub async fn find_heads(
    database: &DatabaseConnection,
    event_ids: &[EventId],
) -> ApiResult<Vec<EventHead>> {
    let mut heads = Vec::new();
    for batch in event_ids.chunks(BATCH_SIZE) {
        let condition = event::Column::Id.is_in(batch.iter().map(|id| id.0));
        heads.extend(select_heads(database, event::Entity::find().filter(condition)).await?);
    }
    Ok(heads)
}

pub async fn find_head_by_code(
    database: &DatabaseConnection,
    code: &str,
) -> ApiResult<Option<EventHead>> {
    let query = event::Entity::find().filter(event::Column::Code.eq(code));
    Ok(select_heads(database, query).await?.pop())
}

/// Locks the event row until `transaction` ends.
pub async fn lock_head(
    transaction: &DatabaseTransaction,
    event_id: EventId,
) -> ApiResult<Option<EventHead>> {
    let query = event::Entity::find_by_id(event_id.0).lock_exclusive();
    Ok(select_heads(transaction, query).await?.pop())
}

async fn select_heads(
    connection: &impl ConnectionTrait,
    query: Select<event::Entity>,
) -> ApiResult<Vec<EventHead>> {
    let rows: Vec<HeadRow> = query.into_partial_model().all(connection).await?;
    rows.into_iter()
        .map(|row| {
            Ok(EventHead {
                event_id: row.id.into(),
                owner_id: row.owner_id,
                generation: row.generation,
                state: from_variant_name(row.state)?,
                revision: row.revision,
                notification_revision: row.notification_revision,
            })
        })
        .collect()
}
