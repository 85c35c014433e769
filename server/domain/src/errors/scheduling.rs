use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

/// Refusals of plans and moves.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum SchedulingError {
    #[error("plan_hash does not match the current scheduler input")]
    StalePlan,
}
