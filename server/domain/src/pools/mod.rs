//! Pool games: who plays whom, in which round, and which team is at home.

mod games;
mod home_away;
mod pairings;
mod round_robin;

pub use games::{build_pool_game, generate_missing_games};

/// Two indexes into one list of teams.
type Pair = (usize, usize);
