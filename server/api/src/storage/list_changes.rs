//! The difference between the stored version of a list and its next version.

use std::collections::{HashMap, HashSet};

use homestand_domain::model::EventId;
use uuid::Uuid;

use super::lists::{ListItem, RowKey, build_duplicate_id_error};
use crate::errors::ApiResult;

pub struct ListChanges<'a, T> {
    /// In ascending position.
    pub deleted_keys: Vec<RowKey>,
    pub inserted_items: Vec<(RowKey, &'a T)>,
    /// Excludes an item whose position changes only because earlier items are deleted.
    pub updated_items: Vec<(RowKey, &'a T)>,
}

pub fn compare_lists<'a, T: ListItem>(
    event_id: EventId,
    before: &[T],
    after: &'a [T],
) -> ApiResult<ListChanges<'a, T>> {
    let mut ids = HashSet::with_capacity(after.len());
    for (key, _) in iter_with_keys(event_id, after) {
        if !ids.insert(key.id) {
            return Err(build_duplicate_id_error(key.id));
        }
    }
    let mut deleted_keys = Vec::new();
    let mut retained_items = HashMap::with_capacity(before.len());
    for (key, item) in iter_with_keys(event_id, before) {
        if ids.contains(&key.id) {
            let position = key.position - deleted_keys.len() as u32;
            retained_items.insert(key.id, (position, item));
        } else {
            deleted_keys.push(key);
        }
    }
    let (updated_items, inserted_items) = iter_with_keys(event_id, after)
        .filter(|&(key, item)| retained_items.get(&key.id) != Some(&(key.position, item)))
        .partition(|(key, _)| retained_items.contains_key(&key.id));
    Ok(ListChanges {
        deleted_keys,
        inserted_items,
        updated_items,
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
