//! Tests of the rules through the public API of the crate, in one binary.

mod brackets;
mod events;
mod fixtures;
mod import;
mod moves;
mod notifications;
mod placings;
mod pools;
mod results;
mod rules;
mod scenarios;
mod scheduling;
mod setup;
mod standings;
mod text;
