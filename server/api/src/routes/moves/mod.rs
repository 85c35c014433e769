//! Changes to single games after Apply.

mod games;
mod suggestions;
mod time_slots;

use homestand_domain::errors::DomainResult;
use homestand_domain::model::{GameId, Tournament};

use crate::prelude::*;
use crate::views::GameView;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(games::create_game))
        .routes(routes!(games::update_game))
        .routes(routes!(games::postpone_game))
        .routes(routes!(games::cancel_game))
        .routes(routes!(time_slots::move_games))
        .routes(routes!(time_slots::preview_moves))
        .routes(routes!(suggestions::list_free_time_slots))
        .routes(routes!(suggestions::list_new_game_time_slots))
}

fn build_game_view(tournament: &Tournament, id: GameId) -> DomainResult<GameView> {
    Ok(GameView::new(tournament, tournament.get_game(id)?))
}
