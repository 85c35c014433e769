use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

/// Refusals of scores.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum ResultError {
    #[error("home_runs equals away_runs in a bracket game")]
    TiedBracketGame,
}
