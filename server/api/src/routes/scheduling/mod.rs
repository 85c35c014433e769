//! Dry run, Apply, remedies and scheduling constraints.

mod constraints;
mod planner;
mod plans;
mod remedies;

use axum::Extension;

use crate::prelude::*;
pub use planner::Planner;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(plans::run_dry_run))
        .routes(routes!(plans::apply_plan))
        .routes(routes!(plans::discard_games))
        .routes(routes!(remedies::find_remedies))
        .routes(routes!(remedies::apply_remedy))
        .routes(routes!(
            constraints::get_constraints,
            constraints::update_constraints
        ))
        .layer(Extension(Planner::default()))
}
