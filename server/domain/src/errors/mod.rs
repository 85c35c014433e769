//! Refusals. Each serializes as a stable `code` with typed parameters; the app words it for users.

mod bracket;
mod event;
mod input;
mod result;
mod rules;
mod scheduling;
mod setup;

use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

pub use bracket::*;
pub use event::*;
pub use input::*;
pub use result::*;
pub use rules::*;
pub use scheduling::*;
pub use setup::*;

pub type DomainResult<T> = Result<T, DomainError>;

#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(untagged)]
pub enum DomainError {
    #[error(transparent)]
    Input(#[from] InputError),
    #[error(transparent)]
    Event(#[from] EventError),
    #[error(transparent)]
    Setup(#[from] SetupError),
    #[error(transparent)]
    Rules(#[from] RulesError),
    #[error(transparent)]
    Scheduling(#[from] SchedulingError),
    #[error(transparent)]
    Result(#[from] ResultError),
    #[error(transparent)]
    Bracket(#[from] BracketError),
}
