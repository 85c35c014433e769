//! Field slips.
