//! Scores, their confirmation and forfeits.
