//! Extractors, responses and middleware that do not depend on a feature.

mod client_ip;
mod connections;
mod encoded_json;
mod extractors;
mod flattened;
pub mod middleware;
pub mod request_log;

pub use client_ip::ClientIp;
pub use connections::serve_connections;
pub use encoded_json::{EncodedJson, Negotiation};
pub use extractors::{Created, Json, MAX_BODY_BYTES, Path, Query};
pub use flattened::deserialize_flattened;
