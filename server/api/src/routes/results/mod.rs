//! The director's scores, confirmations, corrections and pending reviews.

mod pending_reviews;
mod scores;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(scores::start_game))
        .routes(routes!(scores::update_score))
        .routes(routes!(scores::confirm_score))
        .routes(routes!(scores::forfeit_game))
        .routes(routes!(scores::reset_game))
        .routes(routes!(scores::preview_correction))
        .routes(routes!(pending_reviews::list_pending_reviews))
}
