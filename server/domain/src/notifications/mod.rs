//! Announcements, and the notifications that a change causes.

mod announcements;
mod game_changes;

pub use announcements::*;
pub use game_changes::*;
