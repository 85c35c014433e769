mod automatic_pools;
mod division_name;
mod divisions;
mod pools;
mod teams;
mod withdrawal;

use homestand_domain::model::{EventState, GameId, TeamId, Tournament};
use homestand_domain::pools::generate_missing_games;
use homestand_domain::setup::TeamDetails;
use uuid::Uuid;

use crate::fixtures::set_time_slot;
use crate::pools::build_pooled_tournament;

const NEW_ID: Uuid = Uuid::from_u128(1);

/// Builds a published pool of "A1" to "A4" whose games are 2 hours apart on one field.
fn build_published_pool(pool_game_count: Option<u8>) -> Tournament {
    let mut tournament = build_pooled_tournament(&[4], pool_game_count);
    tournament.event.state = EventState::Published;
    tournament.games = generate_missing_games(&tournament).unwrap();
    for index in 0..tournament.games.len() {
        let game_id = tournament.games[index].id;
        set_time_slot(
            &mut tournament,
            game_id,
            0,
            &format!("2027-06-12 {:02}:00", 8 + 2 * index),
        );
    }
    tournament
}

fn build_details(name: &str) -> TeamDetails {
    TeamDetails {
        name: name.into(),
        ..TeamDetails::default()
    }
}

fn list_team_game_ids(tournament: &Tournament, team_id: TeamId) -> Vec<GameId> {
    let games = tournament
        .games
        .iter()
        .filter(|game| game.find_side(team_id).is_some());
    games.map(|game| game.id).collect()
}
