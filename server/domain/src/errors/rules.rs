use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::{DivisionId, GameId, TeamId};
use crate::rules::Criterion;
use crate::standings::RulingMethod;

/// Refusals of changes to presets, tiebreakers and rulings.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RulesError {
    #[error("preset_id {preset_id:?} is not in the catalogue")]
    #[serde(rename_all = "camelCase")]
    UnknownPreset { preset_id: String },
    #[error("tiebreaker_set_id {tiebreaker_set_id:?} is not in the catalogue")]
    #[serde(rename_all = "camelCase")]
    UnknownTiebreakerSet { tiebreaker_set_id: String },
    #[error("preset_id {preset_id:?} and division {division_id} have different sports")]
    #[serde(rename_all = "camelCase")]
    PresetSportMismatch {
        preset_id: String,
        division_id: DivisionId,
    },
    #[error("no tie between exactly team_ids {team_ids:?} requires a ruling")]
    #[serde(rename_all = "camelCase")]
    StaleRuling { team_ids: Vec<TeamId> },
    #[error("the ruling on team_ids {team_ids:?} cannot be replaced")]
    #[serde(rename_all = "camelCase")]
    RulingAlreadyRecorded { team_ids: Vec<TeamId> },
    #[error("criterion {criterion:?} does not accept method {method:?}")]
    RulingMethodNotAllowed {
        criterion: Criterion,
        method: RulingMethod,
    },
    #[error("game {game_id} is not an unfinished pool game")]
    #[serde(rename_all = "camelCase")]
    GameNotRemaining { game_id: GameId },
}
