//! Tests of the HTTP API against MySQL, in one binary. `TEST_DATABASE_URL` names the server.

mod access;
mod auth;
mod brackets;
mod events;
mod faults;
mod harness;
mod http;
mod import;
mod moves;
mod notifications;
mod placings;
mod production;
mod results;
mod rules;
mod scheduling;
mod setup;
mod slips;
mod standings;
mod transactions;
mod web;

#[allow(dead_code, reason = "shared with the tests of the domain crate")]
#[path = "../../../domain/tests/domain/fixtures.rs"]
mod fixtures;
