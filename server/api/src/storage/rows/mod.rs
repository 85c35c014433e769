//! Conversions between the domain model and entity rows.

pub mod event;
mod game;
mod records;
mod setup;
