//! Authorized access to events: the only way in which a handler reads or changes one.

mod cached_reads;
mod reader;
mod replay;
mod transaction;
mod writer;

pub use cached_reads::find_cached_response;
pub use reader::EventReader;
pub use replay::run_idempotent_request;
pub use transaction::EventTransaction;
pub use writer::{EventWriter, IDEMPOTENCY_KEY};
