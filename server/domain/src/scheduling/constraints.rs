//! The optional constraints that a director sets. A division's fields are in `Division`.

use std::collections::HashSet;

use itertools::Itertools;
use jiff::civil::{Date, Time};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::errors::{DomainResult, InputError};
use crate::limits::{Limit, check_range};
use crate::model::{Event, FieldId, TeamId, Tournament};

const DEFAULT_MAX_CONSECUTIVE_GAMES: u8 = 2;
const MAX_CONSECUTIVE_GAMES: u8 = 6;
const MAX_LINKED_TEAM_COUNT: u32 = 8;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SchedulingConstraints {
    /// The preferred maximum of pool games in a row.
    pub max_consecutive_games: u8,
    /// The dates on which pool games may be played. Empty allows every date.
    pub pool_dates: Vec<Date>,
    /// The dates on which bracket games may be played. Empty allows every date.
    pub bracket_dates: Vec<Date>,
    pub field_closures: Vec<FieldClosure>,
    pub team_links: Vec<TeamLink>,
    pub team_unavailabilities: Vec<TeamUnavailability>,
}

impl Default for SchedulingConstraints {
    fn default() -> Self {
        Self {
            max_consecutive_games: DEFAULT_MAX_CONSECUTIVE_GAMES,
            pool_dates: Vec::new(),
            bracket_dates: Vec::new(),
            field_closures: Vec::new(),
            team_links: Vec::new(),
            team_unavailabilities: Vec::new(),
        }
    }
}

/// Wall-clock times on one date at the venue.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Period {
    pub date: Date,
    #[schema(value_type = String, example = "08:00")]
    #[serde(with = "super::time_format")]
    pub start: Time,
    #[schema(value_type = String, example = "12:00")]
    #[serde(with = "super::time_format")]
    pub end: Time,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldClosure {
    pub field_id: FieldId,
    pub period: Period,
}

/// Teams that never play at the same time, such as those of one coach.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamLink {
    pub team_ids: Vec<TeamId>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamUnavailability {
    pub team_id: TeamId,
    pub period: Period,
}

/// Validates and stores `constraints`. Games that are already scheduled do not move.
pub fn set_constraints(
    tournament: &mut Tournament,
    mut constraints: SchedulingConstraints,
) -> DomainResult<()> {
    let event = &tournament.event;
    check_range(
        "maxConsecutiveGames",
        constraints.max_consecutive_games,
        1..=MAX_CONSECUTIVE_GAMES,
    )?;
    Limit::ConstraintCount.check(
        constraints.field_closures.len()
            + constraints.team_links.len()
            + constraints.team_unavailabilities.len(),
    )?;
    constraints.pool_dates = parse_dates("poolDates", event, &constraints.pool_dates)?;
    constraints.bracket_dates = parse_dates("bracketDates", event, &constraints.bracket_dates)?;
    for closure in &constraints.field_closures {
        tournament.get_field(closure.field_id)?;
        check_period("fieldClosures", event, closure.period)?;
    }
    for unavailability in &constraints.team_unavailabilities {
        tournament.get_team(unavailability.team_id)?;
        check_period("teamUnavailabilities", event, unavailability.period)?;
    }
    for link in &mut constraints.team_links {
        link.team_ids = link.team_ids.iter().copied().unique().collect();
        let team_count = link.team_ids.len() as u32;
        check_range("teamLinks", team_count, 2..=MAX_LINKED_TEAM_COUNT)?;
        for team_id in &link.team_ids {
            tournament.get_team(*team_id)?;
        }
    }
    tournament.event.constraints = constraints;
    Ok(())
}

/// Drops the constraints on teams, fields and dates that the event no longer has.
pub fn prune_constraints(tournament: &mut Tournament) {
    let event = &mut tournament.event;
    let team_ids: HashSet<_> = tournament.teams.iter().map(|team| team.id).collect();
    let field_ids: HashSet<_> = event.venue.fields.iter().map(|field| field.id).collect();
    let dates = event.start_date..=event.end_date;
    let constraints = &mut event.constraints;
    constraints.pool_dates.retain(|date| dates.contains(date));
    constraints
        .bracket_dates
        .retain(|date| dates.contains(date));
    constraints.field_closures.retain(|closure| {
        field_ids.contains(&closure.field_id) && dates.contains(&closure.period.date)
    });
    constraints.team_unavailabilities.retain(|unavailability| {
        team_ids.contains(&unavailability.team_id) && dates.contains(&unavailability.period.date)
    });
    constraints.team_links.retain_mut(|link| {
        link.team_ids.retain(|team_id| team_ids.contains(team_id));
        link.team_ids.len() >= 2
    });
}

fn parse_dates(field: &str, event: &Event, dates: &[Date]) -> DomainResult<Vec<Date>> {
    let distinct_dates = dates.iter().sorted().dedup();
    distinct_dates
        .map(|date| check_date(field, event, *date))
        .collect()
}

fn check_date(field: &str, event: &Event, date: Date) -> DomainResult<Date> {
    if (event.start_date..=event.end_date).contains(&date) {
        return Ok(date);
    }
    Err(InputError::InvalidValue {
        field: field.to_owned(),
        reason: format!(
            "date {date} is outside {} to {}",
            event.start_date, event.end_date
        ),
    }
    .into())
}

fn check_period(field: &str, event: &Event, period: Period) -> DomainResult<()> {
    check_date(field, event, period.date)?;
    if period.start < period.end {
        return Ok(());
    }
    Err(InputError::InvalidValue {
        field: field.to_owned(),
        reason: format!("end {} is not after start {}", period.end, period.start),
    }
    .into())
}
