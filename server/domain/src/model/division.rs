use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{DivisionId, FieldId, PoolId};
use crate::rules::DivisionRules;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Sport {
    Softball,
    Baseball,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Division {
    pub id: DivisionId,
    pub name: String,
    pub sport: Sport,
    /// Upper age limit in years: 12 for "12U".
    pub age: Option<u8>,
    pub game_minutes: u16,
    /// Fields that the division may use. Empty allows every field.
    pub field_ids: Vec<FieldId>,
    /// Pool games per team. `None` is a full round robin.
    pub pool_game_count: Option<u8>,
    pub rules: DivisionRules,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pool {
    pub id: PoolId,
    pub division_id: DivisionId,
    /// The complete display name, such as "Pool A".
    pub name: String,
}
