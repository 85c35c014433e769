use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::GameId;
use crate::results::RunTotals;

/// Refusals of scores.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum ResultError {
    #[error("home_runs equals away_runs in a bracket game")]
    TiedBracketGame,
    #[error("game {game_id} has an unfilled bracket slot")]
    #[serde(rename_all = "camelCase")]
    UndecidedTeams { game_id: GameId },
    #[error("game {game_id} is cancelled")]
    #[serde(rename_all = "camelCase")]
    CancelledGame { game_id: GameId },
    #[error("game {game_id} is an if-necessary final that is not needed")]
    #[serde(rename_all = "camelCase")]
    UnneededGame { game_id: GameId },
    #[error("the final score of game {game_id} is {actual:?}; expected {expected:?}")]
    #[serde(rename_all = "camelCase")]
    StaleScore {
        game_id: GameId,
        expected: RunTotals,
        actual: Option<RunTotals>,
    },
    #[error("the teams of game {game_id} differ from the teams in the submission")]
    #[serde(rename_all = "camelCase")]
    StaleTeams { game_id: GameId },
    #[error("game {game_id} is not among the games of this slip")]
    #[serde(rename_all = "camelCase")]
    GameNotOnSlip { game_id: GameId },
    #[error("the score of game {game_id} is confirmed, so a slip cannot change it")]
    #[serde(rename_all = "camelCase")]
    ScoreConfirmed { game_id: GameId },
    #[error("game {game_id} has a final score, so a slip cannot post a running score")]
    #[serde(rename_all = "camelCase")]
    GameAlreadyFinal { game_id: GameId },
}
