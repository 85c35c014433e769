//! Divisions, pools and teams.

mod divisions;
mod pools;
mod teams;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(divisions::create_division))
        .routes(routes!(
            divisions::update_division,
            divisions::delete_division
        ))
        .routes(routes!(pools::create_pool))
        .routes(routes!(pools::create_automatic_pools))
        .routes(routes!(pools::update_pool, pools::delete_pool))
        .routes(routes!(teams::create_team))
        .routes(routes!(teams::update_team, teams::delete_team))
        .routes(routes!(teams::withdraw_team))
        .routes(routes!(teams::replace_team))
}
