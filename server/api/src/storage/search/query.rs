//! Every query reads a bounded range of an index, so latency does not grow with the event count.

use std::collections::HashMap;

use homestand_domain::events::{normalize_search_query, parse_event_code};
use homestand_domain::model::EventState;
use itertools::Itertools;
use jiff::civil::Date;
use sea_orm::sea_query::{Expr, UnionType};
use sea_orm::{
    ColumnTrait, Condition, DatabaseConnection, EntityTrait, QueryFilter, QuerySelect, QueryTrait,
    Select,
};
use uuid::Uuid;

use crate::entities::event;
use crate::entities::search_term::{Column, Entity};
use crate::errors::ApiResult;
use crate::storage::event_lists::list_summaries;
use crate::storage::to_week_number;
use crate::views::{EventSearchResult, EventSearchResults, EventSummary};

const MAX_RESULT_COUNT: usize = 20;
const MAX_TEAM_NAME_COUNT: usize = 3;
/// Bounds on the search for words that are not adjacent.
const MAX_WORD_COUNT: usize = 4;
const MAX_CANDIDATE_COUNT: usize = 50;

/// Returns the public events that match `query`: an event code first, then the nearest to `today`.
/// A blank query matches every public event.
pub async fn search_events(
    database: &DatabaseConnection,
    query: &str,
    today: Date,
) -> ApiResult<EventSearchResults> {
    let phrase = normalize_search_query(query);
    if phrase.is_empty() && !query.trim().is_empty() {
        return Ok(EventSearchResults::default());
    }
    let mut event_ids = find_by_prefix(database, &phrase, today, MAX_RESULT_COUNT + 1).await?;
    if event_ids.is_empty() && phrase.contains(' ') {
        event_ids = find_by_words(database, &phrase, today).await?;
    }

    let code = parse_event_code(query);
    let condition = Condition::any()
        .add(event::Column::Id.is_in(event_ids))
        .add_option(code.as_ref().map(|code| event::Column::Code.eq(code)));
    let mut events = list_summaries(database, condition).await?;
    events.retain(|event| event.state != EventState::Draft);
    events.sort_by_key(|event| {
        let nearest_date = today.clamp(event.start_date, event.end_date);
        let is_code_match = code.as_ref() == Some(&event.code);
        (!is_code_match, nearest_date.duration_since(today).abs())
    });
    let has_more = events.len() > MAX_RESULT_COUNT;
    events.truncate(MAX_RESULT_COUNT);

    let mut team_names = find_team_names(database, &phrase, &events).await?;
    let results = events.into_iter().map(|event| {
        let names = team_names.remove(&event.id.0).unwrap_or_default();
        let matching_team_names = names
            .into_iter()
            .sorted()
            .take(MAX_TEAM_NAME_COUNT)
            .collect();
        EventSearchResult {
            event,
            matching_team_names,
        }
    });
    Ok(EventSearchResults {
        events: results.collect(),
        has_more,
    })
}

fn select_event_ids(prefix: &str) -> Select<Entity> {
    Entity::find()
        .select_only()
        .column(Column::EventId)
        .distinct()
        .filter(Column::Term.starts_with(prefix))
}

/// Returns up to `limit` events from each of three ranges: this week, the adjacent weeks and all
/// dates. However common `prefix` is, old events therefore never displace this weekend's.
async fn find_by_prefix(
    database: &DatabaseConnection,
    prefix: &str,
    today: Date,
    limit: usize,
) -> ApiResult<Vec<Uuid>> {
    let week = to_week_number(today);
    let all_dates = select_event_ids(prefix).limit(limit as u64);
    let adjacent_weeks = all_dates
        .clone()
        .filter(Column::StartWeek.is_in([week - 1, week + 1]));
    let this_week = all_dates.clone().filter(Column::StartWeek.eq(week));
    // SeaQuery cannot limit the first operand of a union, so that operand selects nothing.
    let mut query = select_event_ids(prefix).filter(Expr::value(false));
    for range in [this_week, adjacent_weeks, all_dates] {
        QueryTrait::query(&mut query).union(UnionType::Distinct, range.into_query());
    }
    Ok(query.into_tuple().all(database).await?)
}

/// Returns events that have each word of `phrase` anywhere, such as a city and a team name.
async fn find_by_words(
    database: &DatabaseConnection,
    phrase: &str,
    today: Date,
) -> ApiResult<Vec<Uuid>> {
    let words: Vec<&str> = phrase.split(' ').unique().collect();
    if words.len() > MAX_WORD_COUNT {
        return Ok(Vec::new());
    }
    let mut candidate_lists = Vec::new();
    for word in &words {
        candidate_lists.push(find_by_prefix(database, word, today, MAX_CANDIDATE_COUNT).await?);
    }
    let rarest_word_ids = candidate_lists.into_iter().min_by_key(Vec::len);
    let mut event_ids = rarest_word_ids.unwrap_or_default();
    for word in words {
        let query = select_event_ids(word).filter(Column::EventId.is_in(event_ids));
        event_ids = query.into_tuple().all(database).await?;
    }
    Ok(event_ids)
}

async fn find_team_names(
    database: &DatabaseConnection,
    phrase: &str,
    events: &[EventSummary],
) -> ApiResult<HashMap<Uuid, Vec<String>>> {
    if phrase.is_empty() || events.is_empty() {
        return Ok(HashMap::new());
    }
    let query = select_event_ids(phrase)
        .column(Column::TeamName)
        .filter(Column::EventId.is_in(events.iter().map(|event| event.id.0)))
        .filter(Column::TeamName.is_not_null());
    let rows: Vec<(Uuid, String)> = query.into_tuple().all(database).await?;
    Ok(rows.into_iter().into_group_map())
}
