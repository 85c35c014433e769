//! Persistence of tournaments in MySQL.

mod connection;
pub mod event_lists;
pub mod heads;
pub mod idempotency;
mod list_changes;
mod lists;
mod locator;
mod rows;
pub mod search;
pub mod tournaments;
mod values;

pub use connection::{begin_transaction, connect_database};
pub use locator::EventLocator;
pub use values::*;
