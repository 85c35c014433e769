//! Every tournament rule, as pure functions over a [`model::Tournament`].
//!
//! This crate has no database, clock, I/O or unseeded randomness.

pub mod brackets;
pub mod errors;
pub mod events;
pub mod import;
pub mod limits;
pub mod model;
pub mod moves;
pub mod notifications;
pub mod placings;
pub mod pools;
pub mod results;
pub mod rules;
pub mod scheduling;
pub mod setup;
pub mod standings;
pub mod text;
