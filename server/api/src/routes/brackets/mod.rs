//! Tiers, the public brackets, and the director's assignment of bracket slots.

mod slots;
mod tiers;
mod views;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(views::get_brackets))
        .routes(routes!(tiers::create_tier))
        .routes(routes!(tiers::preview_tier))
        .routes(routes!(tiers::update_tier, tiers::delete_tier))
        .routes(routes!(tiers::discard_tier_games))
        .routes(routes!(slots::assign_bracket_slot))
}
