use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

/// Refusals of changes to presets, tiebreakers and rulings.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RulesError {
    #[error("preset_id {preset_id:?} is not in the catalogue")]
    #[serde(rename_all = "camelCase")]
    UnknownPreset { preset_id: String },
}
