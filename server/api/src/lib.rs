//! The Homestand HTTP API.
//!
//! Handlers in [`routes`] read an event through [`access::EventReader`] and change it through
//! [`access::EventWriter`]. Every tournament rule is in the `homestand-domain` crate.

pub mod access;
pub mod auth;
pub mod clock;
pub mod config;
pub mod entities;
pub mod errors;
pub mod event_store;
pub mod http;
pub mod jobs;
pub mod mailer;
pub mod openapi;
pub mod prelude;
pub mod rate_limiter;
pub mod routes;
pub mod server;
pub mod state;
pub mod storage;
pub mod views;
mod web;
