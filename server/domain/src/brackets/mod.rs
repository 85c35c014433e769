//! Tiers, bracket generation and advancement.
