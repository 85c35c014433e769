use serde::Serialize;
use utoipa::ToSchema;

use super::{DivisionId, PoolId, TeamId};

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Team {
    pub id: TeamId,
    pub division_id: DivisionId,
    #[schema(required)]
    pub pool_id: Option<PoolId>,
    pub name: String,
    pub club: String,
    pub city: String,
    pub is_withdrawn: bool,
}
