//! The valid schedule from which the search starts.

use itertools::Itertools;

use super::schedule::Schedule;
use crate::scheduling::problem::{Assignment, SchedulingProblem, StartRule};

/// Tries preferred dates first, unless that leaves more games unscheduled.
pub fn build_first_fit_schedule(problem: &SchedulingProblem) -> Schedule<'_> {
    std::cmp::min_by_key(
        assign_in_order(problem, |rule| rule == StartRule::Unpreferred),
        assign_in_order(problem, |_| false),
        |schedule| schedule.cost.unscheduled_game_count,
    )
}

/// Gives each game its first free time slot, trying last the starts for which `is_deferred` holds.
fn assign_in_order(
    problem: &SchedulingProblem,
    is_deferred: impl Fn(StartRule) -> bool,
) -> Schedule<'_> {
    let mut schedule = Schedule::new(problem);
    for &game in &problem.pending_games {
        let rules = &problem.domains[game].rules;
        let assignment = (0..rules.len())
            .sorted_by_key(|&start| is_deferred(rules[start]))
            .filter(|&start| schedule.is_start_feasible(game, start))
            .flat_map(|start| {
                let field_groups = problem.get_starts(game)[start].field_groups.iter();
                field_groups.map(move |&field_group| Assignment { start, field_group })
            })
            .find(|&assignment| schedule.has_free_field(game, assignment));
        schedule.assign(game, assignment);
    }
    schedule.update_cost();
    schedule.commit();
    schedule
}
