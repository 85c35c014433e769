mod added_games;
mod postponements;
mod time_slots;

use homestand_domain::errors::DomainResult;
use homestand_domain::model::{EventState, GameId, TimeSlot, Tournament};
use homestand_domain::moves::{GameMove, move_games};
use homestand_domain::scheduling::Conflict;
use itertools::Itertools;

use crate::fixtures::{add_pool_game, parse_venue_time, set_time_slot};
use crate::pools::build_pooled_tournament;

/// Builds a published event with A1 v A2 and A3 v A4 at 08:00, and A1 v A3 at 12:00 on field 0.
fn build_schedule() -> (Tournament, [GameId; 3]) {
    let mut tournament = build_pooled_tournament(&[4], None);
    tournament.event.state = EventState::Published;
    let games = [
        ("A1", "A2", 0, "08:00"),
        ("A3", "A4", 1, "08:00"),
        ("A1", "A3", 0, "12:00"),
    ];
    let game_ids = games.map(|(home, away, field_index, time)| {
        let game_id = add_pool_game(&mut tournament, home, away);
        set_time_slot(
            &mut tournament,
            game_id,
            field_index,
            &format!("2027-06-12 {time}"),
        );
        game_id
    });
    (tournament, game_ids)
}

fn build_time_slot(tournament: &Tournament, field_index: usize, time: &str) -> TimeSlot {
    TimeSlot {
        field_id: tournament.event.venue.fields[field_index].id,
        start: parse_venue_time(&format!("2027-06-12 {time}")),
    }
}

fn apply_moves(
    tournament: &mut Tournament,
    moves: &[(GameId, usize, &str)],
) -> DomainResult<Vec<Conflict>> {
    let moves = moves.iter().map(|&(game_id, field_index, time)| {
        let time_slot = build_time_slot(tournament, field_index, time);
        GameMove {
            game_id,
            field_id: Some(time_slot.field_id),
            start: Some(time_slot.start),
        }
    });
    let moves = moves.collect_vec();
    move_games(tournament, &moves)
}
