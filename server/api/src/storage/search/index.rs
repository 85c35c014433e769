use homestand_domain::events::{SearchTerms, list_search_terms};
use homestand_domain::model::Tournament;
use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, QueryFilter};

use crate::entities::search_term::{ActiveModel, Column, Entity, Model};
use crate::errors::ApiResult;
use crate::storage::to_week_number;

/// Keeps a statement under MySQL's limit of 65,535 placeholders.
const BATCH_SIZE: usize = 16_000;

/// Updates the index from the terms of `before`, which are stored, to those of `after`.
pub async fn save_search_terms(
    transaction: &DatabaseTransaction,
    before: Option<&Tournament>,
    after: &Tournament,
) -> ApiResult<()> {
    if before.is_some_and(|before| before.event == after.event && before.teams == after.teams) {
        return Ok(());
    }
    let event_id = after.event.id.0;
    let start_week = to_week_number(after.event.start_date);
    let is_same_week =
        before.is_some_and(|before| to_week_number(before.event.start_date) == start_week);
    let has_row = |terms: &SearchTerms, term: &str, team_name: &Option<String>| {
        is_same_week && terms.get(term) == Some(team_name)
    };
    let old_terms = before.map(list_search_terms).unwrap_or_default();
    let new_terms = list_search_terms(after);

    let deleted_terms: Vec<String> = old_terms
        .iter()
        .filter(|(term, team_name)| !has_row(&new_terms, term, team_name))
        .map(|(term, _)| term.clone())
        .collect();
    let inserted_rows: Vec<ActiveModel> = new_terms
        .into_iter()
        .filter(|(term, team_name)| !has_row(&old_terms, term, team_name))
        .map(|(term, team_name)| Model {
            event_id,
            term,
            start_week,
            team_name,
        })
        .map(IntoActiveModel::into_active_model)
        .collect();

    for terms in deleted_terms.chunks(BATCH_SIZE) {
        Entity::delete_many()
            .filter(Column::EventId.eq(event_id))
            .filter(Column::Term.is_in(terms))
            .exec(transaction)
            .await?;
    }
    for rows in inserted_rows.chunks(BATCH_SIZE) {
        Entity::insert_many(rows.to_vec())
            .exec_without_returning(transaction)
            .await?;
    }
    Ok(())
}
