//! The quantities that the search minimizes.

use std::ops::{AddAssign, SubAssign};

use super::schedule::Schedule;
use crate::scheduling::itinerary::{Itinerary, TimedGame};
use crate::scheduling::problem::{Assignment, SchedulingProblem, StartRule};

/// The counts of a schedule or of a part of one. The field order is the order of importance.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord)]
pub struct Cost {
    pub unscheduled_game_count: i32,
    pub excessive_day_count: i32,
    pub violated_preference_count: i32,
    pub idle_slot_count: i32,
}

/// Orders complete schedules, best first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Objective {
    pub cost: Cost,
    /// The end of the last game that the search assigned, in Unix seconds.
    pub finish: i64,
    pub start_index_sum: usize,
}

impl Cost {
    pub fn for_game(
        problem: &SchedulingProblem,
        game: usize,
        assignment: Option<Assignment>,
    ) -> Self {
        let rule = assignment.map(|assignment| problem.domains[game].rules[assignment.start]);
        Self {
            unscheduled_game_count: rule.is_none().into(),
            violated_preference_count: (rule == Some(StartRule::Unpreferred)).into(),
            ..Self::default()
        }
    }

    pub fn for_itinerary(
        schedule: &Schedule,
        itinerary: &Itinerary,
        buffer: &mut Vec<TimedGame>,
    ) -> Self {
        let problem = schedule.problem;
        let mut cost = Self::default();
        for day in itinerary.measure_days(&problem.nodes, &schedule.times, buffer) {
            cost.excessive_day_count += i32::from(day.get_hours() > problem.max_hours_per_day);
            cost.violated_preference_count +=
                (day.consecutive_game_count - problem.max_consecutive_games).max(0);
            cost.idle_slot_count += day.idle_slot_count;
        }
        cost
    }
}

impl AddAssign for Cost {
    fn add_assign(&mut self, other: Self) {
        self.unscheduled_game_count += other.unscheduled_game_count;
        self.excessive_day_count += other.excessive_day_count;
        self.violated_preference_count += other.violated_preference_count;
        self.idle_slot_count += other.idle_slot_count;
    }
}

impl SubAssign for Cost {
    fn sub_assign(&mut self, other: Self) {
        self.unscheduled_game_count -= other.unscheduled_game_count;
        self.excessive_day_count -= other.excessive_day_count;
        self.violated_preference_count -= other.violated_preference_count;
        self.idle_slot_count -= other.idle_slot_count;
    }
}

impl Objective {
    pub fn new(schedule: &Schedule) -> Self {
        Self {
            cost: schedule.cost,
            finish: schedule.iter_assigned_ends().max().unwrap_or(i64::MIN),
            start_index_sum: schedule.start_index_sum,
        }
    }
}
