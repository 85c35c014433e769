use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{DivisionId, TeamId, TierId};

/// A team's final result. Teams that share a result have the same `rank`.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Placing {
    pub division_id: DivisionId,
    pub tier_id: Option<TierId>,
    #[serde(rename = "place")]
    pub rank: u16,
    pub team_id: TeamId,
}
