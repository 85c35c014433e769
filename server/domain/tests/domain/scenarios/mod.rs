//! Sequences of changes that involve several modules.

mod consolation_games;
mod rain_outs;
mod suspended_games;
mod withdrawals;
