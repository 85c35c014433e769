use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

use crate::model::{DivisionId, GameId, TeamId, TierId};

/// Refusals of tiers, advancement and final placings.
#[derive(Clone, Debug, PartialEq, Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum BracketError {
    #[error("tier {tier_id} has {team_count} teams; the minimum is 2")]
    #[serde(rename_all = "camelCase")]
    TierTooSmall {
        division_id: DivisionId,
        tier_id: TierId,
        team_count: usize,
    },
    #[error("tier {tier_id} has {team_count} teams; the maximum is {maximum}")]
    #[serde(rename_all = "camelCase")]
    TierTooLarge {
        division_id: DivisionId,
        tier_id: TierId,
        team_count: usize,
        maximum: usize,
    },
    #[error("tiers {tier_ids:?} claim the same team")]
    #[serde(rename_all = "camelCase")]
    TiersOverlap {
        division_id: DivisionId,
        tier_ids: Vec<TierId>,
    },
    #[error("the tiers of division {division_id} have different kinds of seeding")]
    #[serde(rename_all = "camelCase")]
    MixedTierSeeding { division_id: DivisionId },
    #[error("tier {tier_id} has started games {game_ids:?}")]
    #[serde(rename_all = "camelCase")]
    TierStarted {
        tier_id: TierId,
        game_ids: Vec<GameId>,
    },
    #[error("the change replaces a team in started games {game_ids:?}")]
    #[serde(rename_all = "camelCase")]
    StartedGamesAffected { game_ids: Vec<GameId> },
    #[error("game {game_id} is not a bracket game")]
    #[serde(rename_all = "camelCase")]
    NotBracketGame { game_id: GameId },
    #[error("game {game_id} has started or is not needed")]
    #[serde(rename_all = "camelCase")]
    SlotNotAssignable { game_id: GameId },
    #[error("team {team_id} is withdrawn or in another division")]
    #[serde(rename_all = "camelCase")]
    IneligibleTeam { team_id: TeamId },
    #[error("team {team_id} is fixed in game {game_id}")]
    #[serde(rename_all = "camelCase")]
    TeamAlreadyAssigned { team_id: TeamId, game_id: GameId },
    #[error("placings {placings:?} have no team")]
    MissingPlacing { placings: Vec<MissingPlacing> },
    #[error("games {game_ids:?} have unconfirmed scores")]
    #[serde(rename_all = "camelCase")]
    UnconfirmedScores { game_ids: Vec<GameId> },
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MissingPlacing {
    pub division_id: DivisionId,
    pub division_name: String,
    #[schema(required)]
    pub tier_id: Option<TierId>,
    #[schema(required)]
    pub tier_name: Option<String>,
    #[serde(rename = "place")]
    pub rank: u16,
}
