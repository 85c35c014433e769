//! A real server on loopback with a database of its own, for each test.
#![allow(dead_code, unused_imports)]

mod app;
mod client;
mod database;
mod operation_catalogue;
mod operations;
mod process;
mod proxy;
mod samples;
mod scenario;
mod smtp;
mod socket;

pub use app::*;
pub use client::*;
pub use database::*;
pub use operation_catalogue::Access;
pub use operations::*;
pub use process::*;
pub use proxy::*;
pub use reqwest::{Method, StatusCode};
pub use samples::*;
pub use scenario::*;
pub use serde_json::{Value, json};
pub use smtp::*;
pub use socket::*;
