//! Builders and look-ups for scheduling tests.

pub use homestand_domain::model::*;
pub use homestand_domain::scheduling::*;
use itertools::Itertools;
use jiff::Timestamp;

pub use super::instances::add_pooled_division;
use crate::brackets::fixtures::{SINGLE_ELIMINATION, build_seeded_bracket};
pub use crate::brackets::fixtures::{add_tier, find_game, seed_by_pool_ranks};
pub use crate::fixtures::*;

pub const BEFORE_EVENT: Timestamp = Timestamp::UNIX_EPOCH;

/// Returns a two-day draft with the division "12U". A day has eight time slots.
pub fn build_weekend_event(field_count: usize, pool_sizes: &[usize]) -> Tournament {
    let mut tournament = build_tournament(field_count);
    add_pooled_division(&mut tournament, "12U", pool_sizes);
    tournament
}

pub fn build_one_day_event(field_count: usize, pool_sizes: &[usize]) -> Tournament {
    let mut tournament = build_weekend_event(field_count, pool_sizes);
    tournament.event.end_date = tournament.event.start_date;
    tournament
}

/// Returns three fields and the unscheduled games W1-1, W1-2 and W2-1.
pub fn build_bracket_of_four() -> Tournament {
    build_seeded_bracket(4, SINGLE_ELIMINATION)
}

/// Returns a period on the first day of the event.
pub fn build_period(start: &str, end: &str) -> Period {
    Period {
        date: jiff::civil::date(2027, 6, 12),
        start: start.parse().unwrap(),
        end: end.parse().unwrap(),
    }
}

pub fn close_first_field(tournament: &mut Tournament, period: Period) {
    let field_id = tournament.event.venue.fields[0].id;
    tournament
        .event
        .constraints
        .field_closures
        .push(FieldClosure { field_id, period });
}

pub fn add_unavailability(tournament: &mut Tournament, team_name: &str, period: Period) {
    let team_id = find_team(tournament, team_name).id;
    tournament
        .event
        .constraints
        .team_unavailabilities
        .push(TeamUnavailability { team_id, period });
}

pub fn link_teams(tournament: &mut Tournament, team_names: [&str; 2]) {
    let team_ids = team_names
        .map(|name| find_team(tournament, name).id)
        .to_vec();
    tournament
        .event
        .constraints
        .team_links
        .push(TeamLink { team_ids });
}

pub fn compute_plan(tournament: &Tournament, now: Timestamp) -> Plan {
    PlanInput::new(tournament, now)
        .unwrap()
        .compute_plan(&|| false)
        .unwrap()
}

/// Returns `tournament` after a dry run and Apply at `now`.
pub fn schedule_games_at(tournament: &Tournament, now: Timestamp) -> Tournament {
    let mut scheduled = tournament.clone();
    apply_plan(&mut scheduled, &compute_plan(tournament, now), now).unwrap();
    scheduled
}

pub fn schedule_games(tournament: &Tournament) -> Tournament {
    schedule_games_at(tournament, BEFORE_EVENT)
}

pub fn run_dry_run(tournament: &Tournament) -> PlanReport {
    build_report(&schedule_games(tournament)).unwrap()
}

/// Returns the sorted starts of the scheduled games among `games`, such as "Sat 08:00".
pub fn format_starts<'a>(games: impl IntoIterator<Item = &'a Game>) -> Vec<String> {
    let time_zone = build_tournament(0).event.venue.time_zone;
    games
        .into_iter()
        .filter_map(|game| Some(game.time_slot?.start))
        .sorted()
        .map(|start| {
            time_zone
                .to_datetime(start)
                .strftime("%a %H:%M")
                .to_string()
        })
        .collect()
}

pub fn iter_team_games<'a>(
    tournament: &'a Tournament,
    team_name: &str,
) -> impl Iterator<Item = &'a Game> + use<'a> {
    let team_id = find_team(tournament, team_name).id;
    tournament
        .games
        .iter()
        .filter(move |game| game.find_side(team_id).is_some())
}
