//! The data of one event. [`Tournament`] is the aggregate that every rule reads or changes.

mod announcement;
mod bracket;
mod division;
mod event;
mod game;
mod ids;
mod placing;
mod score;
mod team;
mod tier;
mod tournament;

pub use announcement::*;
pub use bracket::*;
pub use division::*;
pub use event::*;
pub use game::*;
pub use ids::*;
pub use placing::*;
pub use score::*;
pub use team::*;
pub use tier::*;
pub use tournament::*;
