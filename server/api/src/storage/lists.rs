//! Loading and saving of the ordered lists of a tournament, in a constant number of queries.

use std::collections::{HashMap, HashSet};

use homestand_domain::errors::{DomainError, InputError};
use homestand_domain::model::EventId;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ActiveModelTrait, DatabaseTransaction, EntityTrait, ExprTrait, FromQueryResult,
    IntoActiveModel, Iterable, ModelTrait, QueryFilter, QueryOrder, SqlErr,
};
use uuid::Uuid;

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
    if !changes.deleted_ids.is_empty() {
        T::Entity::delete_many()
            .filter(Expr::col("id").is_in(changes.deleted_ids))
            .exec(transaction)
            .await?;
    }
    // A new row is never upserted: its id can come from a client and belong to another event.
    let inserted_ids = changes.inserted_ids.chunks(BATCH_SIZE);
    for (rows, ids) in changes.inserted_rows.chunks(BATCH_SIZE).zip(inserted_ids) {
        T::Entity::insert_many(to_active_rows::<T>(rows))
            .exec_without_returning(transaction)
            .await
            .map_err(|error| match error.sql_err() {
                Some(SqlErr::UniqueConstraintViolation(_)) => build_duplicate_id_error(ids[0]),
                _ => error.into(),
            })?;
    }
    for rows in changes.updated_rows.chunks(BATCH_SIZE) {
        let columns = <T::Entity as EntityTrait>::Column::iter();
        let upsert = T::Entity::insert_many(to_active_rows::<T>(rows))
            .on_conflict(OnConflict::column("id").update_columns(columns).to_owned());
        upsert.exec_without_returning(transaction).await?;
    }
    Ok(())
}

struct ListChanges<Row> {
    deleted_ids: Vec<Uuid>,
    inserted_ids: Vec<Uuid>,
    inserted_rows: Vec<Row>,
    updated_rows: Vec<Row>,
}

fn compare_lists<T: ListItem>(
    event_id: EventId,
    before: &[T],
    after: &[T],
) -> ApiResult<ListChanges<T::Row>> {
    let mut stored_items: HashMap<Uuid, (u32, &T)> = iter_with_keys(event_id, before)
        .map(|(key, item)| (key.id, (key.position, item)))
        .collect();
    let mut seen_ids = HashSet::new();
    let (mut inserted_ids, mut inserted_rows, mut updated_rows) = (vec![], vec![], vec![]);
    for (key, item) in iter_with_keys(event_id, after) {
        if !seen_ids.insert(key.id) {
            return Err(build_duplicate_id_error(key.id));
        }
        match stored_items.remove(&key.id) {
            Some(stored) if stored == (key.position, item) => {}
            Some(_) => updated_rows.push(item.to_row(key)),
            None => {
                inserted_ids.push(key.id);
                inserted_rows.push(item.to_row(key));
            }
        }
    }
    Ok(ListChanges {
        deleted_ids: stored_items.into_keys().collect(),
        inserted_ids,
        inserted_rows,
        updated_rows,
    })
}

fn iter_with_keys<T: ListItem>(
    event_id: EventId,
    items: &[T],
) -> impl Iterator<Item = (RowKey, &T)> {
    let event_id = event_id.0;
    (0u32..).zip(items).map(move |(position, item)| {
        let id = item
            .get_id()
            .unwrap_or_else(|| Uuid::new_v5(&event_id, &position.to_be_bytes()));
        let key = RowKey {
            id,
            event_id,
            position,
        };
        (key, item)
    })
}

fn to_active_rows<T: ListItem>(rows: &[T::Row]) -> Vec<ActiveRow<T>>
where
    T::Row: IntoActiveModel<ActiveRow<T>>,
{
    rows.iter()
        .map(|row| row.clone().into_active_model())
        .collect()
}

pub(super) fn build_duplicate_id_error(id: Uuid) -> ApiError {
    DomainError::from(InputError::DuplicateId { id }).into()
}
