//! Records of committed writes, which let a client repeat a request whose response was lost.

use jiff::{SignedDuration, Timestamp};
use sea_orm::{ConnectionTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, SqlErr};
use uuid::Uuid;

use super::to_database_time;
use crate::entities::idempotency_record;
use crate::errors::ApiResult;

const RECORD_LIFETIME: SignedDuration = SignedDuration::from_hours(90 * 24);

pub async fn has_record(connection: &impl ConnectionTrait, record_id: Uuid) -> ApiResult<bool> {
    let record = idempotency_record::Entity::find_by_id(record_id)
        .one(connection)
        .await?;
    Ok(record.is_some())
}

/// Returns false if the record exists. Waits for a concurrent transaction that inserted it.
pub async fn try_insert_record(
    transaction: &DatabaseTransaction,
    record_id: Uuid,
    now: Timestamp,
) -> ApiResult<bool> {
    let record = idempotency_record::Model {
        id: record_id,
        expires_at: to_database_time(now + RECORD_LIFETIME),
    };
    let insert = idempotency_record::Entity::insert(record.into_active_model());
    match insert.exec_without_returning(transaction).await {
        Ok(_) => Ok(true),
        Err(error) => match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => Ok(false),
            _ => Err(error.into()),
        },
    }
}
