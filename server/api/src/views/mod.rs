//! Response types that several features share. They refer to other resources by id.

mod event;
mod game;
mod summary;

pub use event::*;
pub use game::*;
pub use summary::*;
