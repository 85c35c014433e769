//! The temperature and the weights at each point of a round of annealing.

use super::cost::Cost;
use super::schedule::Schedule;

// Energy is measured in idle time slots. A pair holds the values at the start and end of a round.
const TEMPERATURES: [f64; 2] = [0.4, 0.12];
const COMPACTION_TEMPERATURES: [f64; 2] = [0.03, 0.001];
/// The weight starts low so that the search can pass through violations.
const VIOLATED_PREFERENCE_WEIGHTS: [f64; 2] = [2.0, 15.0];
const EXCESSIVE_DAY_WEIGHTS: [f64; 2] = [8.0, 90.0];
const UNSCHEDULED_GAME_WEIGHT: f64 = 5.0;
const LATE_GAME_WEIGHT: f64 = 1.0;
const START_INDEX_WEIGHT: f64 = 0.01;

/// What one round of annealing works towards. The round ends as soon as it is reached.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Goal {
    FitEveryGame,
    ReachCost(Cost),
    /// The last game ends before this Unix second, at no higher cost.
    FinishBefore(i64),
    /// Games start as early as possible at no higher cost. Never reached.
    Compact,
}

impl Goal {
    pub fn get_deadline(self) -> i64 {
        match self {
            Self::FinishBefore(deadline) => deadline,
            _ => i64::MAX,
        }
    }
}

#[derive(Default)]
pub struct Level {
    pub temperature: f64,
    excessive_day_weight: f64,
    violated_preference_weight: f64,
    idle_slot_weight: f64,
    start_index_weight: f64,
}

impl Level {
    /// `progress` runs from 0 to 1.
    pub fn new(goal: Goal, progress: f64) -> Self {
        let interpolate = |values| interpolate_geometrically(values, progress);
        let level = Self {
            temperature: interpolate(TEMPERATURES),
            excessive_day_weight: interpolate(EXCESSIVE_DAY_WEIGHTS),
            violated_preference_weight: interpolate(VIOLATED_PREFERENCE_WEIGHTS),
            idle_slot_weight: 1.0,
            start_index_weight: 0.0,
        };
        match goal {
            Goal::FitEveryGame => Self {
                temperature: level.temperature,
                ..Self::default()
            },
            Goal::ReachCost(_) | Goal::FinishBefore(_) => level,
            Goal::Compact => Self {
                temperature: interpolate(COMPACTION_TEMPERATURES),
                start_index_weight: START_INDEX_WEIGHT,
                ..level
            },
        }
    }

    pub fn compute_energy(&self, schedule: &Schedule) -> f64 {
        let cost = schedule.cost;
        UNSCHEDULED_GAME_WEIGHT * f64::from(cost.unscheduled_game_count)
            + self.excessive_day_weight * f64::from(cost.excessive_day_count)
            + self.violated_preference_weight * f64::from(cost.violated_preference_count)
            + self.idle_slot_weight * f64::from(cost.idle_slot_count)
            + LATE_GAME_WEIGHT * f64::from(schedule.late_game_count)
            + self.start_index_weight * schedule.start_index_sum as f64
            + schedule.field_usage.overload_penalty
    }
}

pub fn interpolate_geometrically([first, last]: [f64; 2], progress: f64) -> f64 {
    first * (last / first).powf(progress)
}
