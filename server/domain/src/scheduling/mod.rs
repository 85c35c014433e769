//! Assignment of games to fields and start times.
//!
//! [`PlanInput`] turns a tournament into a search problem, and [`validate_games`] checks time
//! slots against the same constraints, for plans and for moves.

mod calendar;
mod conflict;
mod constraints;
mod fields;
mod graph;
mod itinerary;
mod plan;
mod problem;
mod remedies;
mod report;
mod restrictions;
mod search;
mod time_format;
mod time_slots;
mod validator;

pub use calendar::TURNOVER_MINUTES;
pub use conflict::Conflict;
pub use constraints::{
    FieldClosure, Period, SchedulingConstraints, TeamLink, TeamUnavailability, prune_constraints,
    set_constraints,
};
pub use plan::{Plan, PlanInput, apply_plan, discard_games};
pub use remedies::{Remedy, apply_remedy, find_remedies};
pub use report::{PlanReport, PlanSummary, TeamDay, build_report};
pub use time_slots::{find_free_time_slots, validate_games};
