//! Pool assignment and pool pairings.
