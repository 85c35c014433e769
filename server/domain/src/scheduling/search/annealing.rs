//! Simulated annealing that records the best valid schedule it visits.

use rand::{RngExt, SeedableRng};
use rand_pcg::Pcg64Mcg;

use super::cost::Objective;
use super::level::{Goal, Level};
use super::moves::MoveGenerator;
use super::schedule::Schedule;
use crate::scheduling::problem::Assignment;

const RANDOM_SEED: u64 = 0;
const MAX_LEVEL_COUNT: usize = 1_000;
/// Lets each game move about once between two adaptations of the overload weights.
const MIN_LEVEL_STEPS_PER_GAME: usize = 100;
/// The fixed work of one move.
const MOVE_STEP_COUNT: usize = 8;
const CELLS_PER_STEP: usize = 8;

pub struct RoundOutcome {
    /// True if the second half of the round visited a valid schedule that has the best cost.
    pub has_returned_to_best_cost: bool,
}

pub struct Annealer<'a> {
    pub best_objective: Objective,
    pub best_assignments: Vec<Option<Assignment>>,
    /// Holds `best_assignments` between rounds.
    schedule: Schedule<'a>,
    moves: MoveGenerator<'a>,
    random_source: Pcg64Mcg,
    is_cancelled: &'a dyn Fn() -> bool,
}

impl<'a> Annealer<'a> {
    pub fn new(schedule: Schedule<'a>, is_cancelled: &'a dyn Fn() -> bool) -> Self {
        let mut random_source = Pcg64Mcg::seed_from_u64(RANDOM_SEED);
        Self {
            best_objective: Objective::new(&schedule),
            best_assignments: schedule.assignments.clone(),
            moves: MoveGenerator::new(schedule.problem, Pcg64Mcg::from_rng(&mut random_source)),
            schedule,
            random_source,
            is_cancelled,
        }
    }

    pub fn has_reached(&self, goal: Goal) -> bool {
        match goal {
            Goal::FitEveryGame => self.best_objective.cost.unscheduled_game_count == 0,
            Goal::ReachCost(cost) => self.best_objective.cost <= cost,
            Goal::FinishBefore(deadline) => self.best_objective.finish < deadline,
            Goal::Compact => false,
        }
    }

    /// Anneals from the best schedule so far. Returns `None` if the search is cancelled.
    pub fn run_round(&mut self, goal: Goal, steps_per_game: usize) -> Option<RoundOutcome> {
        let game_count = self.schedule.problem.pending_games.len();
        let round_step_count = game_count * steps_per_game;
        let level_step_count =
            game_count * (steps_per_game / MAX_LEVEL_COUNT).max(MIN_LEVEL_STEPS_PER_GAME);
        self.schedule.step_count = 0;
        self.schedule.set_deadline(goal.get_deadline());
        self.schedule
            .field_usage
            .reset_weights(goal != Goal::Compact);

        let mut has_returned_to_best_cost = false;
        while self.schedule.step_count < round_step_count && !self.has_reached(goal) {
            if (self.is_cancelled)() {
                return None;
            }
            let progress = self.schedule.step_count as f64 / round_step_count as f64;
            let has_visited_best_cost = self.run_level(goal, progress, level_step_count);
            has_returned_to_best_cost |= has_visited_best_cost && progress > 0.5;
            self.schedule.field_usage.adapt_weights(progress);
            self.schedule.step_count += self.schedule.field_usage.get_cell_count() / CELLS_PER_STEP;
        }
        self.schedule.load_assignments(&self.best_assignments);
        self.best_objective = Objective::new(&self.schedule);
        Some(RoundOutcome {
            has_returned_to_best_cost,
        })
    }

    /// Makes moves at one temperature. Returns true if a valid schedule had the best cost.
    fn run_level(&mut self, goal: Goal, progress: f64, step_count: usize) -> bool {
        let level = Level::new(goal, progress);
        self.moves.update_costly_games(&self.schedule);
        let final_step_count = self.schedule.step_count + step_count;
        let mut has_visited_best_cost = false;
        while self.schedule.step_count < final_step_count {
            if self.try_move(goal, &level) && self.is_valid_at_best_cost() {
                has_visited_best_cost = true;
                if self.schedule.cost < self.best_objective.cost {
                    self.record_if_best();
                }
            }
        }
        // Finding the finish takes linear time, so equal costs are compared once per level.
        if self.is_valid_at_best_cost() {
            self.record_if_best();
        }
        has_visited_best_cost
    }

    /// Makes one random move and keeps it by the Metropolis criterion.
    fn try_move(&mut self, goal: Goal, level: &Level) -> bool {
        let schedule = &mut self.schedule;
        let is_fitting = goal == Goal::FitEveryGame;
        let previous_energy = level.compute_energy(schedule);
        schedule.step_count += MOVE_STEP_COUNT;
        if self.moves.apply_random_move(schedule, is_fitting).is_some()
            && schedule.are_changes_feasible()
        {
            // Fitting gives itineraries no weight, so their cost is updated at the end of the round.
            if !is_fitting {
                schedule.update_cost();
            }
            let increase = level.compute_energy(schedule) - previous_energy;
            if increase <= 0.0
                || self.random_source.random::<f64>() < (-increase / level.temperature).exp()
            {
                schedule.commit();
                return true;
            }
        }
        schedule.roll_back();
        false
    }

    fn is_valid_at_best_cost(&self) -> bool {
        self.schedule.field_usage.overload_count == 0
            && self.schedule.cost <= self.best_objective.cost
    }

    fn record_if_best(&mut self) {
        let objective = Objective::new(&self.schedule);
        if objective < self.best_objective {
            self.best_objective = objective;
            self.best_assignments.clone_from(&self.schedule.assignments);
        }
    }
}
