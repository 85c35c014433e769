//! Field slips: the director's routes that issue them and the umpire's routes that use them.

mod director;
mod store;
mod token;
mod umpire;
mod view;

use crate::prelude::*;

pub use store::SlipHashCache;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(director::list_slips))
        .routes(routes!(director::rotate_slip))
        .routes(routes!(umpire::get_slip))
        .routes(routes!(umpire::submit_slip_start))
        .routes(routes!(umpire::submit_slip_score))
}
