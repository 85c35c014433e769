//! Lower bounds on the cost, at which the search stops.

use itertools::Itertools;

use super::cost::Cost;
use crate::scheduling::itinerary::Itinerary;
use crate::scheduling::problem::{SchedulingProblem, StartRule};

/// Returns by how many the pending games exceed the most that the fields can hold.
pub fn count_excess_games(problem: &SchedulingProblem) -> i32 {
    let starts = problem.starts_by_division.iter().flatten();
    let mut first_free_instants = vec![0; problem.field_groups.len()];
    let mut capacity = 0;
    // Taking the earliest end first gives a field the most games (interval scheduling).
    for start in starts.sorted_by_key(|start| start.instants.end) {
        for &group in &start.field_groups {
            if first_free_instants[group] <= start.instants.start {
                first_free_instants[group] = start.instants.end;
                capacity += problem.field_groups[group].field_ids.len();
            }
        }
    }
    problem.pending_games.len().saturating_sub(capacity) as i32
}

/// Returns a lower bound for the schedules that have `unscheduled_game_count`.
pub fn compute_lower_bound(problem: &SchedulingProblem, unscheduled_game_count: i32) -> Cost {
    let is_complete = unscheduled_game_count == 0;
    Cost {
        unscheduled_game_count,
        idle_slot_count: if is_complete {
            count_forced_idle_slots(problem)
        } else {
            0
        },
        ..Cost::default()
    }
}

/// Counts the idle time slots that pool play forces on a schedule with no other cost.
fn count_forced_idle_slots(problem: &SchedulingProblem) -> i32 {
    let mut rest_count = 0;
    let mut triangle_team_count = 0;
    for itinerary in &problem.itineraries {
        let games = &itinerary.known_games;
        let team_rest_count = compute_itinerary_lower_bound(problem, itinerary).idle_slot_count;
        rest_count += team_rest_count;
        if team_rest_count == 0
            && are_pending_pool_games(problem, games)
            && is_in_triangle(problem, games)
            && count_preferred_dates(problem, games) == 1
        {
            triangle_team_count += 1;
        }
    }
    // The games of a triangle need three time slots, so one of its teams is idle for one.
    rest_count + triangle_team_count / 3
}

/// Returns the idle time slots that the limit on consecutive pool games forces on one team.
pub fn compute_itinerary_lower_bound(problem: &SchedulingProblem, itinerary: &Itinerary) -> Cost {
    let games = &itinerary.known_games;
    if !are_pending_pool_games(problem, games) {
        return Cost::default();
    }
    let run_count = games.len().div_ceil(problem.max_consecutive_games as usize);
    Cost {
        idle_slot_count: run_count.saturating_sub(count_preferred_dates(problem, games)) as i32,
        ..Cost::default()
    }
}

fn are_pending_pool_games(problem: &SchedulingProblem, games: &[usize]) -> bool {
    let mut nodes = games.iter().map(|&game| &problem.nodes[game]);
    nodes.all(|node| node.is_pending && node.is_pool_game)
}

fn count_preferred_dates(problem: &SchedulingProblem, games: &[usize]) -> usize {
    games
        .iter()
        .flat_map(|&game| {
            problem
                .get_starts(game)
                .iter()
                .zip(&problem.domains[game].rules)
        })
        .filter(|(_, rule)| **rule == StartRule::Preferred)
        .map(|(start, _)| start.time.date)
        .dedup()
        .unique()
        .count()
}

/// True if `games` are those of one of three teams that play only each other.
fn is_in_triangle(problem: &SchedulingProblem, games: &[usize]) -> bool {
    let &[first, second] = games else {
        return false;
    };
    let [first, second] = [first, second].map(|game| &problem.nodes[game].team_games);
    first.len() == 2 && second.len() == 2 && first.iter().any(|game| second.contains(game))
}
