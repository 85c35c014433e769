mod added_games;
mod time_slots;

use homestand_domain::model::{EventState, GameId, TimeSlot, Tournament};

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
