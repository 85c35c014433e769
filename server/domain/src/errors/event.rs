use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::EventState;

/// Refusals that depend on the state of the event.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum EventError {
    #[error("the operation is not allowed in event state {state:?}")]
    InvalidEventState { state: EventState },
}
