//! The search index: one row per event and term, matched by prefix.

mod index;
mod query;

pub(super) use index::save_search_terms;
pub use query::search_events;
