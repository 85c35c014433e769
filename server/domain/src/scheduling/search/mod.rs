//! The search for a start time and a field group per game. `docs/scheduling.md` describes it.
//!
//! Work is bounded by step counts and the random source has a fixed seed, so equal problems give
//! equal results.

mod annealing;
mod cost;
mod field_usage;
mod first_fit;
mod level;
mod lower_bound;
mod moves;
mod schedule;

use super::problem::{Assignment, SchedulingProblem};
use annealing::Annealer;
use first_fit::build_first_fit_schedule;
use level::Goal;
use lower_bound::{compute_lower_bound, count_excess_games};

// The rounds of each stage, in steps per pending game. Short rounds solve easy problems quickly.
const FITTING_ROUNDS: &[usize] = &[3_000, 10_000, 30_000, 100_000, 100_000];
const COST_ROUNDS: &[usize] = &[
    3_000, 10_000, 30_000, 100_000, 100_000, 200_000, 200_000, 400_000,
];
const FINISH_ROUNDS: &[usize] = &[10_000; 4];
const COMPACTION_ROUND: usize = 3_000;

// A stage runs the rounds that fit its budget of steps.
const BUDGET_PER_GAME: usize = 250_000;
const MIN_BUDGET: usize = 65_000_000;
const MAX_BUDGET: usize = 220_000_000;
const VERIFICATION_BUDGET: usize = 10_000_000;

/// A cost that this many later rounds reach but do not improve is taken to be the minimum.
const REQUIRED_TIE_COUNT: usize = 2;

/// Returns an assignment per game, or `None` once `is_cancelled` returns true.
pub fn find_best_assignments(
    problem: &SchedulingProblem,
    is_cancelled: &dyn Fn() -> bool,
) -> Option<Vec<Option<Assignment>>> {
    let budget = (problem.pending_games.len() * BUDGET_PER_GAME).clamp(MIN_BUDGET, MAX_BUDGET);
    let mut annealer = Annealer::new(build_first_fit_schedule(problem), is_cancelled);
    fit_games(&mut annealer, problem, budget)?;
    minimize_cost(&mut annealer, problem, budget)?;
    minimize_finish(&mut annealer, problem, MIN_BUDGET)?;
    Some(annealer.best_assignments)
}

/// Runs the first rounds of `find_best_assignments`, whose result is never worse than theirs.
pub fn schedules_every_game(problem: &SchedulingProblem, is_cancelled: &dyn Fn() -> bool) -> bool {
    if count_excess_games(problem) > 0 {
        return false;
    }
    let mut annealer = Annealer::new(build_first_fit_schedule(problem), is_cancelled);
    fit_games(&mut annealer, problem, VERIFICATION_BUDGET).is_some()
        && annealer.has_reached(Goal::FitEveryGame)
}

fn fit_games(annealer: &mut Annealer, problem: &SchedulingProblem, budget: usize) -> Option<()> {
    let excess_game_count = count_excess_games(problem);
    for steps_per_game in limit_rounds(FITTING_ROUNDS, problem, budget) {
        if annealer.best_objective.cost.unscheduled_game_count <= excess_game_count {
            break;
        }
        annealer.run_round(Goal::FitEveryGame, steps_per_game)?;
    }
    Some(())
}

fn minimize_cost(
    annealer: &mut Annealer,
    problem: &SchedulingProblem,
    budget: usize,
) -> Option<()> {
    let unscheduled_game_count = annealer.best_objective.cost.unscheduled_game_count;
    let goal = Goal::ReachCost(compute_lower_bound(problem, unscheduled_game_count));
    let mut tie_count = 0;
    for steps_per_game in limit_rounds(COST_ROUNDS, problem, budget) {
        if annealer.has_reached(goal) || tie_count == REQUIRED_TIE_COUNT {
            break;
        }
        let previous_cost = annealer.best_objective.cost;
        let outcome = annealer.run_round(goal, steps_per_game)?;
        if annealer.best_objective.cost < previous_cost {
            tie_count = 0;
        } else if outcome.has_returned_to_best_cost {
            tie_count += 1;
        }
    }
    Some(())
}

fn minimize_finish(
    annealer: &mut Annealer,
    problem: &SchedulingProblem,
    budget: usize,
) -> Option<()> {
    annealer.run_round(Goal::Compact, COMPACTION_ROUND)?;
    for steps_per_game in limit_rounds(FINISH_ROUNDS, problem, budget) {
        let previous_objective = annealer.best_objective;
        annealer.run_round(
            Goal::FinishBefore(previous_objective.finish),
            steps_per_game,
        )?;
        if annealer.best_objective == previous_objective {
            break;
        }
        annealer.run_round(Goal::Compact, COMPACTION_ROUND)?;
    }
    Some(())
}

/// Returns the first of `rounds` whose steps sum to at most `budget`.
fn limit_rounds(
    rounds: &[usize],
    problem: &SchedulingProblem,
    budget: usize,
) -> impl Iterator<Item = usize> {
    rounds.iter().scan(budget, |remaining, &steps_per_game| {
        *remaining = remaining.checked_sub(steps_per_game * problem.pending_games.len())?;
        Some(steps_per_game)
    })
}
