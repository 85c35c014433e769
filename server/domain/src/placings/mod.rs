//! Final placings, closing an event, and duplicating one.

mod closing;
mod duplication;
mod pool_placings;
mod proposal;
mod tier_placings;

pub use closing::{close_event, list_unconfirmed_game_ids, list_unfinished_game_ids};
pub use duplication::{DuplicateOptions, duplicate_tournament};
pub use proposal::{PlacingGroup, ProposedPlacing, propose_placings};
pub use tier_placings::list_champions;
