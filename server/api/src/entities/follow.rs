//! The teams that a device follows.
