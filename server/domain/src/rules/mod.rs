//! Presets, tiebreaker sets and the copies of them that an event stores.

mod catalogue;
mod defaults;
mod edits;
mod preset;
mod procedure;
mod resolution;
mod selection;
mod sheet;
mod source;
mod tiebreaker_set;
mod validation;

pub use catalogue::*;
pub use edits::*;
pub use preset::*;
pub use procedure::*;
pub use resolution::*;
pub use selection::*;
pub use sheet::*;
pub use source::*;
pub use tiebreaker_set::*;
pub use validation::*;
