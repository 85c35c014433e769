//! Director accounts, sign-in codes and sessions.

pub mod accounts;
mod hasher;
pub mod sessions;
pub mod sign_in_codes;

pub use hasher::SecretHasher;
pub use sessions::Director;
