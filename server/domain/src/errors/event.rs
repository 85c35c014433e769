use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::{DivisionId, EventState, GameId};

/// Refusals that depend on the state or the settings of the event.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum EventError {
    #[error("the operation is not allowed in event state {state:?}")]
    InvalidEventState { state: EventState },
    #[error("the previous values of {fields:?} differ from the stored values")]
    StaleWrite { fields: Vec<String> },
    #[error("{field} does not follow its start value")]
    EndBeforeStart { field: String },
    #[error("games {game_ids:?} are scheduled outside the new dates or daily hours")]
    #[serde(rename_all = "camelCase")]
    GamesOutsideEventTimes { game_ids: Vec<GameId> },
    #[error("the field is the only entry in field_ids of division {division_id}")]
    #[serde(rename_all = "camelCase")]
    LastAllowedField { division_id: DivisionId },
}
