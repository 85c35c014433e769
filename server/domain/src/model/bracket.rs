use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{GameId, PoolId, TeamId};

/// The position of a game within its tier. A game sorts after all of its sources.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
pub struct BracketPosition {
    pub section: BracketSection,
    pub round: u8,
    pub number: u8,
}

impl BracketPosition {
    /// Returns the public label, such as "W1-3".
    pub fn format_label(&self) -> String {
        let prefix = match self.section {
            BracketSection::Losers | BracketSection::ThirdPlace => 'L',
            _ => 'W',
        };
        format!("{prefix}{}-{}", self.round, self.number)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BracketSection {
    Winners,
    Losers,
    ThirdPlace,
    Final,
    IfNecessaryFinal,
}

/// How one side of a bracket game receives its team.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BracketSlot {
    pub source: SlotSource,
    /// The position of the game in `source`, so that a label needs no search for that game.
    pub source_position: Option<BracketPosition>,
    /// Present exactly where a team enters the tier.
    pub seed: Option<u8>,
    /// True when the director fixed the team, so advancement leaves it unchanged.
    pub is_locked: bool,
    /// True in both slots of a game whose home team is drawn in the lower row of the bracket.
    #[serde(default)]
    pub is_swapped: bool,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum SlotSource {
    #[serde(rename_all = "camelCase")]
    PoolRank {
        pool_id: PoolId,
        rank: u8,
    },
    /// The team at `rank` when all teams that finished at `pool_rank` are compared.
    #[serde(rename_all = "camelCase")]
    RankAcrossPools {
        pool_rank: u8,
        rank: u16,
    },
    OverallRank {
        rank: u16,
    },
    #[serde(rename_all = "camelCase")]
    Team {
        team_id: TeamId,
    },
    #[serde(rename_all = "camelCase")]
    WinnerOf {
        game_id: GameId,
    },
    #[serde(rename_all = "camelCase")]
    LoserOf {
        game_id: GameId,
    },
}

impl SlotSource {
    /// Returns the game whose winner or loser this source is.
    pub fn get_game_id(&self) -> Option<GameId> {
        match self {
            Self::WinnerOf { game_id } | Self::LoserOf { game_id } => Some(*game_id),
            _ => None,
        }
    }

    /// True when the team can come from any pool of the division.
    pub fn is_across_pools(&self) -> bool {
        matches!(
            self,
            Self::RankAcrossPools { .. } | Self::OverallRank { .. }
        )
    }
}
