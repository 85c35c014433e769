//! Pool standings and tiebreakers.

mod comparison;
mod context;
mod criteria;
mod division;
mod head_to_head;
mod innings;
mod ranking;
mod results;
mod rulings;
mod tie_resolution;
mod trace;
mod what_if;

pub use division::*;
pub use ranking::{Ranking, StandingsRow, rank_teams};
pub use results::TeamRecord;
pub use rulings::*;
pub use trace::*;
pub use what_if::*;
