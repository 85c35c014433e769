use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{DivisionId, TeamId, TierId};

/// One director-named bracket of a division.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Tier {
    pub id: TierId,
    pub division_id: DivisionId,
    pub name: String,
    /// Maximum team count. `None` admits every team that `seeding` selects.
    pub size: Option<u8>,
    pub seeding: TierSeeding,
    pub format: BracketFormat,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum TierSeeding {
    #[serde(rename_all = "camelCase")]
    PoolRanks {
        pool_ranks: Vec<u8>,
        /// Seeds the teams at each pool rank by record instead of by pool order.
        #[serde(default)]
        is_ordered_by_record: bool,
    },
    #[serde(rename_all = "camelCase")]
    OverallRanks { first_rank: u16, last_rank: u16 },
    #[serde(rename_all = "camelCase")]
    SeedOrder { team_ids: Vec<TeamId> },
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum BracketFormat {
    #[serde(rename_all = "camelCase")]
    SingleElimination {
        has_third_place_game: bool,
    },
    DoubleElimination,
}
