//! Storage and verification of slips. A field has at most one row, which rotation replaces.

use std::collections::HashMap;

use futures_util::future::try_join_all;
use homestand_domain::model::{EventId, FieldId, Tournament};
use moka::sync::Cache;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter};

use super::token::SlipToken;
use crate::entities::slip;
use crate::prelude::*;

const MAX_CACHED_HASHES: u64 = 50_000;

/// The stored hashes that argon2 has already matched with their secret. Rotation needs no
/// invalidation, because every request first reads its row from the database.
pub struct SlipHashCache(Cache<String, ()>);

impl Default for SlipHashCache {
    fn default() -> Self {
        Self(Cache::new(MAX_CACHED_HASHES))
    }
}

/// Returns the slip that the token `text` opens.
pub async fn find_slip(state: &AppState, text: &str) -> ApiResult<Option<slip::Model>> {
    let Some(token) = SlipToken::parse(&state.settings.secret_key, text) else {
        return Ok(None);
    };
    let query = slip::Entity::find().filter(slip::Column::Selector.eq(token.selector));
    match query.one(&state.database).await? {
        Some(slip) if is_hash_valid(state, &slip).await? => Ok(Some(slip)),
        _ => Ok(None),
    }
}

/// Returns the token of every field, after issuing a slip to each field that has no valid one.
pub async fn issue_tokens(
    state: &AppState,
    tournament: &Tournament,
) -> ApiResult<HashMap<FieldId, SlipToken>> {
    let event_id = tournament.event.id;
    let tokens = load_valid_tokens(state, event_id).await?;
    let missing_slips = (tournament.event.venue.fields.iter())
        .filter(|field| !tokens.contains_key(&field.id))
        .map(|field| generate_slip(state, event_id, field.id));
    let new_slips = try_join_all(missing_slips).await?;
    if new_slips.is_empty() {
        return Ok(tokens);
    }
    // A concurrent request may have issued a slip first, and that one may already be printed.
    slip::Entity::insert_many(new_slips)
        .on_conflict_do_nothing()
        .exec(&state.database)
        .await?;
    load_valid_tokens(state, event_id).await
}

pub async fn generate_slip(
    state: &AppState,
    event_id: EventId,
    field_id: FieldId,
) -> ApiResult<slip::ActiveModel> {
    let token = SlipToken::generate(&state.settings.secret_key);
    let token_hash = state.hasher.hash_secret(&token.secret).await?;
    state.slip_hash_cache.0.insert(token_hash.clone(), ());
    let slip = slip::Model {
        field_id: field_id.0,
        event_id: event_id.0,
        selector: token.selector,
        token_hash,
    };
    Ok(slip.into_active_model())
}

pub async fn replace_slip(
    connection: &impl ConnectionTrait,
    field_id: FieldId,
    new_slip: slip::ActiveModel,
) -> ApiResult<()> {
    slip::Entity::delete_by_id(field_id.0)
        .exec(connection)
        .await?;
    slip::Entity::insert(new_slip)
        .on_conflict_do_nothing()
        .exec(connection)
        .await?;
    Ok(())
}

/// Deletes the slips that were issued under a previous `SECRET_KEY` and returns the others.
async fn load_valid_tokens(
    state: &AppState,
    event_id: EventId,
) -> ApiResult<HashMap<FieldId, SlipToken>> {
    let query = slip::Entity::find().filter(slip::Column::EventId.eq(event_id.0));
    let mut tokens = HashMap::new();
    for slip in query.all(&state.database).await? {
        if is_hash_valid(state, &slip).await? {
            let token = SlipToken::derive(&state.settings.secret_key, &slip.selector);
            tokens.insert(FieldId(slip.field_id), token);
        } else {
            slip::Entity::delete_many()
                .filter(slip::Column::Selector.eq(slip.selector))
                .exec(&state.database)
                .await?;
        }
    }
    Ok(tokens)
}

async fn is_hash_valid(state: &AppState, slip: &slip::Model) -> ApiResult<bool> {
    let SlipHashCache(cache) = &state.slip_hash_cache;
    if cache.get(&slip.token_hash).is_some() {
        return Ok(true);
    }
    let token = SlipToken::derive(&state.settings.secret_key, &slip.selector);
    let is_valid = state
        .hasher
        .verify_secret(&token.secret, &slip.token_hash)
        .await?;
    if is_valid {
        cache.insert(slip.token_hash.clone(), ());
    }
    Ok(is_valid)
}
