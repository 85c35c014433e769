#[allow(dead_code, reason = "shared with the tests of the domain crate")]
#[path = "../../../../domain/tests/domain/brackets/fixtures.rs"]
pub mod fixtures;
mod slots;
mod tiers;
