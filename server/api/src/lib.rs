//! The Homestand HTTP API.
