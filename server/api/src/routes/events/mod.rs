//! Events, their fields, and the views that every spectator reads.

mod fields;
mod reads;
mod requests;
mod socket;
mod writes;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(reads::search_events, writes::create_event))
        .routes(routes!(reads::list_owned_events))
        .routes(routes!(
            reads::get_event,
            writes::update_event,
            writes::delete_event
        ))
        .routes(routes!(reads::get_event_by_code))
        .routes(routes!(reads::get_schedule))
        .routes(routes!(writes::publish_event))
        .routes(routes!(fields::create_field))
        .routes(routes!(fields::update_field, fields::delete_field))
        .routes(routes!(socket::open_event_socket))
}
