mod corrections;
pub mod game_day;
mod scores;
