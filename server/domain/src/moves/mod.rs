//! Changes to single games after Apply.

mod added_games;
mod time_slots;

pub use added_games::{
    NewGame, StandingsInclusion, add_game, find_new_game_time_slots, set_standings_inclusion,
};
pub use time_slots::{GameMove, cancel_game, check_move_count, move_games, postpone_game};
