//! Final placings, Close and Duplicate.

mod closing;
mod duplication;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(closing::get_placing_proposal))
        .routes(routes!(closing::close_event))
        .routes(routes!(closing::get_placings))
        .routes(routes!(duplication::duplicate_event))
}
