use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::{GameId, TeamId};

/// Refusals of plans and moves.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum SchedulingError {
    #[error("plan_hash does not match the current scheduler input")]
    StalePlan,
    #[error("game {game_id} overlaps game {blocking_game_id} on its field")]
    #[serde(rename_all = "camelCase")]
    FieldConflict {
        game_id: GameId,
        blocking_game_id: GameId,
    },
    #[error("game {game_id} overlaps game {blocking_game_id} of team {team_id}")]
    #[serde(rename_all = "camelCase")]
    TeamConflict {
        game_id: GameId,
        blocking_game_id: GameId,
        team_id: TeamId,
    },
    #[error("game {game_id} starts before its source game {blocking_game_id} ends")]
    #[serde(rename_all = "camelCase")]
    BeforeSourceGame {
        game_id: GameId,
        blocking_game_id: GameId,
    },
    #[error("game {game_id} ends after its dependent game {blocking_game_id} starts")]
    #[serde(rename_all = "camelCase")]
    AfterDependentGame {
        game_id: GameId,
        blocking_game_id: GameId,
    },
}
