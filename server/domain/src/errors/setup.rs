use jiff::Timestamp;
use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use super::ResourceKind;
use crate::import::ColumnAmbiguity;
use crate::model::{GameId, TeamId};

/// Refusals of imports and of changes to divisions, pools, teams and single games.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum SetupError {
    #[error("{resource:?} is referenced by games {game_ids:?}")]
    #[serde(rename_all = "camelCase")]
    InUse {
        resource: ResourceKind,
        game_ids: Vec<GameId>,
    },
    #[error("the pool assignment is referenced by games {game_ids:?}")]
    #[serde(rename_all = "camelCase")]
    PoolAssignmentInUse { game_ids: Vec<GameId> },
    #[error("team {team_id} is withdrawn")]
    #[serde(rename_all = "camelCase")]
    TeamWithdrawn { team_id: TeamId },
    #[error("team {team_id} has a started game")]
    #[serde(rename_all = "camelCase")]
    TeamHasPlayed { team_id: TeamId },
    #[error("game {game_id} has a final score")]
    #[serde(rename_all = "camelCase")]
    GameHasFinalScore { game_id: GameId },
    #[error("start {start} is more than {max_days} days from the event's start_date")]
    #[serde(rename_all = "camelCase")]
    StartOutOfRange { start: Timestamp, max_days: i64 },
    #[error("text has an unclosed quote in the record at line {line_number}")]
    #[serde(rename_all = "camelCase")]
    UnclosedQuote { line_number: usize },
    #[error("column_mapping is required: {ambiguity:?}")]
    AmbiguousColumns { ambiguity: ColumnAmbiguity },
}
