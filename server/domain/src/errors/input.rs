use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;
use uuid::Uuid;

use super::DomainError;
use crate::limits::Limit;

/// Refusals of one request value. `field` is the value's camelCase path in the request body.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum InputError {
    #[error("{resource:?} {id} does not exist")]
    NotFound { resource: ResourceKind, id: Uuid },
    #[error("{field} is blank")]
    BlankValue { field: String },
    #[error("{field} has {actual} characters; the maximum is {maximum}")]
    TextTooLong {
        field: String,
        maximum: usize,
        actual: usize,
    },
    #[error("{field} is {actual}; the range is {minimum} to {maximum}")]
    OutOfRange {
        field: String,
        minimum: f64,
        maximum: f64,
        actual: f64,
    },
    #[error("{field} is invalid: {reason}")]
    InvalidValue { field: String, reason: String },
    #[error("{field} {name:?} is already used")]
    DuplicateName { field: String, name: String },
    #[error("id {id} is already used")]
    DuplicateId { id: Uuid },
    #[error("{limit:?} is {actual}; the maximum is {maximum}")]
    LimitExceeded {
        limit: Limit,
        maximum: usize,
        actual: usize,
    },
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ResourceKind {
    Field,
    Division,
    Pool,
    Team,
    Tier,
    Game,
    Announcement,
}

pub(crate) fn build_invalid_value_error(field: &str, reason: impl Into<String>) -> DomainError {
    let (field, reason) = (field.to_owned(), reason.into());
    InputError::InvalidValue { field, reason }.into()
}

pub(crate) fn build_blank_value_error(field: &str) -> DomainError {
    let field = field.to_owned();
    InputError::BlankValue { field }.into()
}
