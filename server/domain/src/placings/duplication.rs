//! Copies the setup of an event into a new draft.

use std::collections::HashSet;

use jiff::civil::Date;
use jiff::{Span, ToSpan};
use uuid::Uuid;

use crate::errors::DomainResult;
use crate::events::check_dates;
use crate::model::{Event, EventId, EventState, Team, TierSeeding, Tournament};
use crate::text::{build_comparison_key, parse_name};

/// Keeps the weekday and, within a day or two, the date.
const WEEKS_PER_YEAR: i32 = 52;

pub struct DuplicateOptions {
    pub id: EventId,
    pub code: String,
    /// Defaults to the name of the original.
    pub name: Option<String>,
    /// Defaults to the same weekend in the next year in which it is still to come.
    pub start_date: Option<Date>,
    pub today: Date,
}

/// Returns a draft with the same length in days, venue, rules, divisions, pools, teams and tiers.
/// Field closures and unavailable periods apply to the original dates only, and are not copied.
pub fn duplicate_tournament(
    original: &Tournament,
    options: DuplicateOptions,
) -> DomainResult<Tournament> {
    let source = &original.event;
    let start_date = options
        .start_date
        .unwrap_or_else(|| find_next_annual_date(source.start_date, options.today));
    let mut event = Event {
        id: options.id,
        code: options.code,
        name: parse_name("name", options.name.as_ref().unwrap_or(&source.name))?,
        state: EventState::Draft,
        ..source.clone()
    };
    shift_dates(&mut event, start_date - source.start_date);
    check_dates(event.start_date, event.end_date)?;

    let mut copy = Tournament {
        divisions: original.divisions.clone(),
        pools: original.pools.clone(),
        teams: copy_teams(&original.teams),
        tiers: original.tiers.clone(),
        ..Tournament::new(event)
    };
    replace_ids(&mut copy);
    Ok(copy)
}

/// Restores withdrawn teams, unless another team of the division has taken the name.
fn copy_teams(teams: &[Team]) -> Vec<Team> {
    let build_key = |team: &Team| (team.division_id, build_comparison_key(&team.name));
    let active_teams = teams.iter().filter(|team| !team.is_withdrawn);
    let mut used_keys: HashSet<_> = active_teams.map(build_key).collect();
    teams
        .iter()
        .filter(|team| !team.is_withdrawn || used_keys.insert(build_key(team)))
        .map(|team| Team {
            is_withdrawn: false,
            ..team.clone()
        })
        .collect()
}

fn find_next_annual_date(date: Date, today: Date) -> Date {
    let mut annual_dates = date.series(WEEKS_PER_YEAR.weeks()).skip(1);
    annual_dates
        .find(|annual_date| *annual_date > today)
        .unwrap_or(date)
}

fn shift_dates(event: &mut Event, offset: Span) {
    let constraints = &mut event.constraints;
    constraints.field_closures.clear();
    constraints.team_unavailabilities.clear();
    let dates = [&mut event.start_date, &mut event.end_date]
        .into_iter()
        .chain(&mut constraints.pool_dates)
        .chain(&mut constraints.bracket_dates);
    for date in dates {
        *date = date.saturating_add(offset);
    }
}

/// Replaces every id with one derived from the new event's, so equal ids stay equal.
fn replace_ids(copy: &mut Tournament) {
    let event_id = copy.event.id;
    for field in &mut copy.event.venue.fields {
        derive_ids(event_id, [&mut field.id]);
    }
    for link in &mut copy.event.constraints.team_links {
        derive_ids(event_id, &mut link.team_ids);
    }
    for division in &mut copy.divisions {
        derive_ids(event_id, [&mut division.id]);
        derive_ids(event_id, &mut division.field_ids);
    }
    for pool in &mut copy.pools {
        derive_ids(event_id, [&mut pool.id]);
        derive_ids(event_id, [&mut pool.division_id]);
    }
    for team in &mut copy.teams {
        derive_ids(event_id, [&mut team.id]);
        derive_ids(event_id, [&mut team.division_id]);
        derive_ids(event_id, &mut team.pool_id);
    }
    let copied_team_ids: HashSet<_> = copy.teams.iter().map(|team| team.id).collect();
    for tier in &mut copy.tiers {
        derive_ids(event_id, [&mut tier.id]);
        derive_ids(event_id, [&mut tier.division_id]);
        if let TierSeeding::SeedOrder { team_ids } = &mut tier.seeding {
            derive_ids(event_id, team_ids.iter_mut());
            team_ids.retain(|team_id| copied_team_ids.contains(team_id));
        }
    }
}

fn derive_ids<'a, Id>(event_id: EventId, ids: impl IntoIterator<Item = &'a mut Id>)
where
    Id: Copy + From<Uuid> + Into<Uuid> + 'a,
{
    for id in ids {
        let original: Uuid = (*id).into();
        *id = Uuid::new_v5(&event_id.0, original.as_bytes()).into();
    }
}
