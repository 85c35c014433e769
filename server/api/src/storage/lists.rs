//! Loading and saving of the ordered lists of a tournament, in a constant number of queries.

use homestand_domain::errors::{DomainError, InputError};
use homestand_domain::model::EventId;
use itertools::chain;
use sea_orm::sea_query::{Expr, Func, OnConflict};
use sea_orm::{
    ActiveModelTrait, DatabaseTransaction, EntityTrait, ExprTrait, FromQueryResult,
    IntoActiveModel, Iterable, ModelTrait, QueryFilter, QueryOrder, SqlErr,
};
use uuid::Uuid;

use super::list_changes::compare_lists;
use crate::errors::{ApiError, ApiResult};

/// Keeps a statement on the widest table under MySQL's limit of 65,535 placeholders.
pub(super) const BATCH_SIZE: usize = 2_000;

/// The columns that the tables of all lists share.
#[derive(Clone, Copy)]
pub struct RowKey {
    pub id: Uuid,
    pub event_id: Uuid,
    pub position: u32,
}

/// An element of a list of a tournament, stored as one row.
pub trait ListItem: PartialEq + Sized + Sync {
    type Entity: EntityTrait<Model = Self::Row, ActiveModel: Send>;
    type Row: ModelTrait<Entity = Self::Entity> + FromQueryResult + Send + Sync;

    /// Returns `None` for an item without an identity, whose row is identified by its position.
    fn get_id(&self) -> Option<Uuid>;
    fn to_row(&self, key: RowKey) -> Self::Row;
    fn from_row(row: Self::Row) -> anyhow::Result<Self>;
}

type ActiveRow<T> = <<T as ListItem>::Entity as EntityTrait>::ActiveModel;

pub async fn load_list<T: ListItem>(
    transaction: &DatabaseTransaction,
    event_id: EventId,
) -> ApiResult<Vec<T>> {
    let rows = T::Entity::find()
        .filter(Expr::col("event_id").eq(event_id.0))
        .order_by_asc(Expr::col("position"))
        .all(transaction)
        .await?;
    let items: anyhow::Result<Vec<T>> = rows.into_iter().map(T::from_row).collect();
    Ok(items?)
}

/// Writes only the rows that differ between `before`, which is stored, and `after`.
pub async fn save_list<T: ListItem>(
    transaction: &DatabaseTransaction,
    event_id: EventId,
    before: &[T],
    after: &[T],
) -> ApiResult<()>
where
    T::Row: IntoActiveModel<ActiveRow<T>>,
    ActiveRow<T>: ActiveModelTrait<Entity = T::Entity>,
{
    let changes = compare_lists(event_id, before, after)?;
    delete_rows::<T::Entity>(transaction, &changes.deleted_keys).await?;
    // A new row is never upserted: its id can come from a client and belong to another event.
    for items in changes.inserted_items.chunks(BATCH_SIZE) {
        let (first_key, _) = items[0];
        T::Entity::insert_many(to_active_rows(items))
            .exec_without_returning(transaction)
            .await
            .map_err(|error| match error.sql_err() {
                Some(SqlErr::UniqueConstraintViolation(_)) => {
                    build_duplicate_id_error(first_key.id)
                }
                _ => error.into(),
            })?;
    }
    for items in changes.updated_items.chunks(BATCH_SIZE) {
        let columns = <T::Entity as EntityTrait>::Column::iter();
        let upsert = T::Entity::insert_many(to_active_rows(items))
            .on_conflict(OnConflict::column("id").update_columns(columns).to_owned());
        upsert.exec_without_returning(transaction).await?;
    }
    Ok(())
}

/// Deletes the rows of `keys`, which are in ascending position, and closes the gaps.
async fn delete_rows<Entity: EntityTrait>(
    transaction: &DatabaseTransaction,
    keys: &[RowKey],
) -> ApiResult<()> {
    let Some(first_key) = keys.first() else {
        return Ok(());
    };
    Entity::delete_many()
        .filter(Expr::col("id").is_in(keys.iter().map(|key| key.id)))
        .exec(transaction)
        .await?;
    // `INTERVAL(n, a, b, ...)` counts the ascending values that do not exceed `n`.
    let deleted_positions = keys.iter().map(|key| Expr::val(key.position));
    let gap_count = Func::cust("INTERVAL").args(chain([Expr::col("position")], deleted_positions));
    Entity::update_many()
        .col_expr("position", Expr::col("position").sub(gap_count))
        .filter(Expr::col("event_id").eq(first_key.event_id))
        .filter(Expr::col("position").gt(first_key.position))
        .exec(transaction)
        .await?;
    Ok(())
}

fn to_active_rows<T: ListItem>(items: &[(RowKey, &T)]) -> Vec<ActiveRow<T>>
where
    T::Row: IntoActiveModel<ActiveRow<T>>,
{
    items
        .iter()
        .map(|(key, item)| item.to_row(*key).into_active_model())
        .collect()
}

pub(super) fn build_duplicate_id_error(id: Uuid) -> ApiError {
    DomainError::from(InputError::DuplicateId { id }).into()
}
