//! Scores, their confirmation and correction, forfeits, and what a field slip may do.

mod correction;
mod director;
mod forfeit;
mod pending_reviews;
mod score_input;
mod slip;
mod transitions;

pub use correction::*;
pub use director::*;
pub use forfeit::*;
pub use pending_reviews::*;
pub use score_input::*;
pub use slip::*;
pub use transitions::start_game;
