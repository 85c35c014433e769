use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::GameId;

/// Refusals of tiers, advancement and final placings.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum BracketError {
    #[error("the change replaces a team in started games {game_ids:?}")]
    #[serde(rename_all = "camelCase")]
    StartedGamesAffected { game_ids: Vec<GameId> },
}
