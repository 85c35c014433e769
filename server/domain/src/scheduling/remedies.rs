//! Changes to the settings that are verified to make every game fit.

use std::collections::HashSet;

use itertools::Itertools;
use jiff::civil::{Date, Time, time};
use jiff::{Timestamp, ToSpan};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::plan::{Plan, PlanInput};
use crate::errors::DomainResult;
use crate::events::{self, EventSettings};
use crate::limits::{Limit, check_range};
use crate::model::{DivisionId, FieldId, Tournament};
use crate::text::build_comparison_key;

const EARLIEST_DAY_START: Time = time(7, 0, 0, 0);
const LATEST_DAY_END: Time = time(23, 45, 0, 0);
const TIME_STEP_MINUTES: i32 = 15;
const MAX_ADDED_FIELD_COUNT: usize = 16;
const MAX_ADDED_DAY_COUNT: usize = 2;
const MIN_POOL_GAME_COUNT: u8 = 2;
const MAX_POOL_GAME_COUNT: u8 = 4;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Remedy {
    /// `divisionIds` are the divisions whose lists of allowed fields receive the new fields.
    #[serde(rename_all = "camelCase")]
    AddFields {
        field_count: u8,
        division_ids: Vec<DivisionId>,
    },
    #[serde(rename_all = "camelCase")]
    SetDayEnd {
        #[schema(value_type = String)]
        #[serde(with = "super::time_format")]
        day_end: Time,
    },
    #[serde(rename_all = "camelCase")]
    SetDayStart {
        #[schema(value_type = String)]
        #[serde(with = "super::time_format")]
        day_start: Time,
    },
    #[serde(rename_all = "camelCase")]
    SetPoolGameCount {
        pool_game_count: u8,
        division_ids: Vec<DivisionId>,
    },
    #[serde(rename_all = "camelCase")]
    SetEndDate { end_date: Date },
}

/// Returns, for each kind of remedy, the smallest change with which the dry run schedules every
/// game. The result is incomplete if `is_cancelled` returns true.
pub fn find_remedies(
    tournament: &Tournament,
    plan: &Plan,
    now: Timestamp,
    is_cancelled: &dyn Fn() -> bool,
) -> DomainResult<Vec<Remedy>> {
    let unscheduled_ids: HashSet<_> = plan.iter_unscheduled_game_ids().collect();
    if unscheduled_ids.is_empty() {
        return Ok(Vec::new());
    }
    let planned = PlanInput::new(tournament, now)?.build_tournament(plan)?;
    let affected_division_ids = (planned.games.iter())
        .filter(|game| unscheduled_ids.contains(&game.id))
        .map(|game| game.division_id)
        .collect();
    let is_sufficient = |remedy: &Remedy| {
        let mut changed = tournament.clone();
        !is_cancelled()
            && apply_remedy(&mut changed, remedy)
                .and_then(|()| PlanInput::new(&changed, now))
                .is_ok_and(|input| input.schedules_every_game(is_cancelled))
    };
    let candidate_lists = [
        list_field_remedies(tournament, &affected_division_ids),
        list_day_end_remedies(tournament),
        list_day_start_remedies(tournament),
        list_pool_game_remedies(tournament, &planned),
        list_end_date_remedies(tournament),
    ];
    Ok(candidate_lists
        .iter()
        .filter_map(|candidates| find_first_sufficient(candidates, is_sufficient))
        .cloned()
        .collect())
}

pub fn apply_remedy(tournament: &mut Tournament, remedy: &Remedy) -> DomainResult<()> {
    let mut settings = EventSettings::from(&tournament.event);
    match remedy {
        Remedy::SetDayEnd { day_end } => settings.day_end = *day_end,
        Remedy::SetDayStart { day_start } => settings.day_start = *day_start,
        Remedy::SetEndDate { end_date } => settings.end_date = *end_date,
        Remedy::AddFields {
            field_count,
            division_ids,
        } => {
            Limit::DivisionCount.check(division_ids.len())?;
            for _ in 0..*field_count {
                add_numbered_field(tournament, division_ids)?;
            }
        }
        Remedy::SetPoolGameCount {
            pool_game_count,
            division_ids,
        } => {
            let range = MIN_POOL_GAME_COUNT..=MAX_POOL_GAME_COUNT;
            let pool_game_count = check_range("poolGameCount", *pool_game_count, range)?;
            for division_id in division_ids {
                tournament.get_division_mut(*division_id)?.pool_game_count = Some(pool_game_count);
            }
        }
    }
    events::update_event(tournament, &settings)
}

/// Bisects `candidates`, which are in ascending size. Only a verified candidate is returned.
fn find_first_sufficient(
    candidates: &[Remedy],
    is_sufficient: impl Fn(&Remedy) -> bool,
) -> Option<&Remedy> {
    if !is_sufficient(candidates.last()?) {
        return None;
    }
    let (mut low, mut high) = (0, candidates.len() - 1);
    while low < high {
        let middle = low.midpoint(high);
        if is_sufficient(&candidates[middle]) {
            high = middle;
        } else {
            low = middle + 1;
        }
    }
    Some(&candidates[high])
}

fn list_field_remedies(
    tournament: &Tournament,
    affected_division_ids: &HashSet<DivisionId>,
) -> Vec<Remedy> {
    let division_ids = (tournament.divisions.iter())
        .filter(|division| {
            !division.field_ids.is_empty() && affected_division_ids.contains(&division.id)
        })
        .map(|division| division.id)
        .collect_vec();
    (tournament.event.venue.fields.len()..Limit::FieldCount.get_maximum())
        .zip(1..)
        .take(MAX_ADDED_FIELD_COUNT)
        .map(|(_, field_count)| Remedy::AddFields {
            field_count,
            division_ids: division_ids.clone(),
        })
        .collect()
}

fn list_day_end_remedies(tournament: &Tournament) -> Vec<Remedy> {
    (Time::midnight().series(TIME_STEP_MINUTES.minutes()))
        .filter(|&day_end| tournament.event.day_end < day_end && day_end <= LATEST_DAY_END)
        .map(|day_end| Remedy::SetDayEnd { day_end })
        .collect()
}

fn list_day_start_remedies(tournament: &Tournament) -> Vec<Remedy> {
    (tournament
        .event
        .day_start
        .series((-TIME_STEP_MINUTES).minutes())
        .skip(1))
    .take_while(|&day_start| day_start >= EARLIEST_DAY_START)
    .map(|day_start| Remedy::SetDayStart { day_start })
    .collect()
}

fn list_end_date_remedies(tournament: &Tournament) -> Vec<Remedy> {
    let event = &tournament.event;
    (event
        .end_date
        .series(1.day())
        .skip(1)
        .take(MAX_ADDED_DAY_COUNT))
    .filter(|&end_date| events::check_dates(event.start_date, end_date).is_ok())
    .map(|end_date| Remedy::SetEndDate { end_date })
    .collect()
}

/// Limits the divisions that have no stored games and in which teams would play more.
fn list_pool_game_remedies(tournament: &Tournament, planned: &Tournament) -> Vec<Remedy> {
    let count_games_per_team = |division_id| {
        let pool_games = planned
            .iter_division_games(division_id)
            .filter(|game| game.is_pool_game());
        let participants = pool_games.flat_map(|game| [&game.home, &game.away]);
        let game_counts = participants
            .filter(|side| side.counts_in_standings)
            .counts_by(|side| side.team_id);
        game_counts.into_values().max().unwrap_or(0)
    };
    let game_counts = (tournament.divisions.iter())
        .filter(|division| tournament.iter_division_games(division.id).next().is_none())
        .map(|division| (division.id, count_games_per_team(division.id)))
        .collect_vec();
    (MIN_POOL_GAME_COUNT..=MAX_POOL_GAME_COUNT)
        .rev()
        .filter_map(|pool_game_count| {
            let division_ids = (game_counts.iter())
                .filter(|(_, game_count)| *game_count > pool_game_count.into())
                .map(|(division_id, _)| *division_id)
                .collect_vec();
            (!division_ids.is_empty()).then_some(Remedy::SetPoolGameCount {
                pool_game_count,
                division_ids,
            })
        })
        .collect()
}

fn add_numbered_field(
    tournament: &mut Tournament,
    division_ids: &[DivisionId],
) -> DomainResult<()> {
    let fields = &tournament.event.venue.fields;
    let mut number = fields.len();
    let (id, name) = loop {
        number += 1;
        let name = format!("Field {number}");
        let id = FieldId::derive(tournament.event.id.0, &name);
        let key = build_comparison_key(&name);
        if fields
            .iter()
            .all(|field| field.id != id && build_comparison_key(&field.name) != key)
        {
            break (id, name);
        }
    };
    events::add_field(tournament, id, &name)?;
    for division in &mut tournament.divisions {
        if division_ids.contains(&division.id) && !division.field_ids.is_empty() {
            division.field_ids.push(id);
        }
    }
    Ok(())
}
