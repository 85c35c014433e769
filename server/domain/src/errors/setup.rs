use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use super::ResourceKind;
use crate::model::GameId;

/// Refusals of changes to divisions, pools and teams.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum SetupError {
    #[error("{resource:?} is referenced by games {game_ids:?}")]
    #[serde(rename_all = "camelCase")]
    InUse {
        resource: ResourceKind,
        game_ids: Vec<GameId>,
    },
}
