//! Queries that span events.

use std::collections::HashMap;

use homestand_domain::model::{EventId, EventState, GameStatus};
use jiff::Timestamp;
use jiff::tz::{Offset, TimeZone};
use sea_orm::prelude::TimeDate;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, DatabaseConnection, DerivePartialModel, EntityTrait, ExprTrait,
    QueryFilter, QueryOrder, QuerySelect, Select,
};
use uuid::Uuid;

use super::values::*;
use crate::entities::{announcement, division, event, game, team};
use crate::errors::ApiResult;
use crate::views::{EventSummary, OwnedEventSummary};

#[derive(DerivePartialModel)]
#[sea_orm(entity = "event::Entity")]
struct SummaryRow {
    id: Uuid,
    code: String,
    name: String,
    state: String,
    start_date: TimeDate,
    end_date: TimeDate,
    venue_name: String,
    city: String,
}

/// Returns the events that satisfy `condition`, latest start date first.
pub(super) async fn list_summaries(
    database: &DatabaseConnection,
    condition: Condition,
) -> ApiResult<Vec<EventSummary>> {
    let rows: Vec<SummaryRow> = event::Entity::find()
        .filter(condition)
        .order_by_desc(event::Column::StartDate)
        .order_by_desc(event::Column::CreatedAt)
        .into_partial_model()
        .all(database)
        .await?;
    rows.into_iter()
        .map(|row| {
            Ok(EventSummary {
                id: row.id.into(),
                code: row.code,
                name: row.name,
                state: from_variant_name(row.state)?,
                start_date: from_database_date(row.start_date),
                end_date: from_database_date(row.end_date),
                venue_name: row.venue_name,
                city: row.city,
            })
        })
        .collect()
}

pub async fn list_owned_events(
    database: &DatabaseConnection,
    owner_id: Uuid,
) -> ApiResult<Vec<OwnedEventSummary>> {
    let events = list_summaries(database, event::Column::OwnerId.eq(owner_id).into()).await?;
    let ids: Vec<Uuid> = events.iter().map(|event| event.id.0).collect();
    let unconfirmed_games = game::Entity::find()
        .filter(game::Column::Status.eq(to_variant_name(GameStatus::FinalUnconfirmed)));
    let division_counts = count_per_event(database, division::Entity::find(), &ids).await?;
    let team_counts = count_per_event(database, team::Entity::find(), &ids).await?;
    let game_counts = count_per_event(database, game::Entity::find(), &ids).await?;
    let unconfirmed_counts = count_per_event(database, unconfirmed_games, &ids).await?;

    let summaries = events.into_iter().map(|event| {
        let id = event.id.0;
        let get_count = |counts: &HashMap<Uuid, i64>| counts.get(&id).copied().unwrap_or(0);
        OwnedEventSummary {
            event,
            division_count: get_count(&division_counts),
            team_count: get_count(&team_counts),
            game_count: get_count(&game_counts),
            unconfirmed_score_count: get_count(&unconfirmed_counts),
        }
    });
    Ok(summaries.collect())
}

/// Returns the published events whose start date has begun at their venue.
pub async fn list_events_due_to_start(
    database: &DatabaseConnection,
    now: Timestamp,
) -> ApiResult<Vec<EventId>> {
    let latest_local_date = Offset::MAX.to_datetime(now).date();
    let candidates: Vec<(Uuid, TimeDate, String)> = event::Entity::find()
        .select_only()
        .columns([
            event::Column::Id,
            event::Column::StartDate,
            event::Column::TimeZone,
        ])
        .filter(event::Column::State.eq(to_variant_name(EventState::Published)))
        .filter(event::Column::StartDate.lte(to_database_date(latest_local_date)))
        .into_tuple()
        .all(database)
        .await?;
    let due_events = candidates.into_iter().filter(|(_, start_date, zone_name)| {
        TimeZone::get(zone_name)
            .is_ok_and(|zone| zone.to_datetime(now).date() >= from_database_date(*start_date))
    });
    Ok(due_events.map(|(id, ..)| id.into()).collect())
}

pub async fn list_events_with_due_announcements(
    database: &DatabaseConnection,
    now: Timestamp,
) -> ApiResult<Vec<EventId>> {
    let ids: Vec<Uuid> = announcement::Entity::find()
        .select_only()
        .column(announcement::Column::EventId)
        .distinct()
        .filter(announcement::Column::SentAt.is_null())
        .filter(announcement::Column::SendAt.lte(to_database_time(now)))
        .into_tuple()
        .all(database)
        .await?;
    Ok(ids.into_iter().map(EventId).collect())
}

async fn count_per_event(
    database: &DatabaseConnection,
    rows: Select<impl EntityTrait>,
    event_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, i64>> {
    let counts: Vec<(Uuid, i64)> = rows
        .select_only()
        .expr(Expr::col("event_id"))
        .expr(Expr::col("id").count())
        .filter(Expr::col("event_id").is_in(event_ids.to_vec()))
        .group_by(Expr::col("event_id"))
        .into_tuple()
        .all(database)
        .await?;
    Ok(counts.into_iter().collect())
}
