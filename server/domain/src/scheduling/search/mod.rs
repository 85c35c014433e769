//! The search for a start time and a field group per game.

mod schedule;

use super::problem::{Assignment, SchedulingProblem, StartRule};
use schedule::Schedule;

/// Returns an assignment per game, or `None` if `is_cancelled` is set.
pub fn find_best_assignments(
    problem: &SchedulingProblem,
    is_cancelled: &dyn Fn() -> bool,
) -> Option<Vec<Option<Assignment>>> {
    let mut schedule = Schedule::new(problem);
    for &game in &problem.pending_games {
        let rules = &problem.domains[game].rules;
        let assignment = [StartRule::Preferred, StartRule::Unpreferred]
            .into_iter()
            .flat_map(|rule| (0..rules.len()).filter(move |&start| rules[start] == rule))
            .filter(|&start| schedule.is_start_feasible(game, start))
            .find_map(|start| schedule.find_free_assignment(game, start));
        schedule.set_assignment(game, assignment);
    }
    (!is_cancelled()).then_some(schedule.assignments)
}

pub fn schedules_every_game(problem: &SchedulingProblem, is_cancelled: &dyn Fn() -> bool) -> bool {
    find_best_assignments(problem, is_cancelled).is_some_and(|assignments| {
        assignments.iter().flatten().count() == problem.pending_games.len()
    })
}
