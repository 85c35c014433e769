//! Scores, their confirmation and forfeits.

mod forfeit;
mod score_input;

pub use forfeit::*;
pub use score_input::*;
