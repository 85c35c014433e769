//! The final placings that the results give, with suggestions for those that they leave open.

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::pool_placings::propose_pool_placings;
use super::tier_placings::propose_tier_placings;
use crate::brackets::{CorrectionPolicy, advance_teams};
use crate::errors::DomainResult;
use crate::model::{DivisionId, GameStatus, TeamId, TierId, Tournament};

/// The placings of one tier, or of a division that has no tiers.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlacingGroup {
    pub division_id: DivisionId,
    #[schema(required)]
    pub tier_id: Option<TierId>,
    /// Best first.
    pub placings: Vec<ProposedPlacing>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProposedPlacing {
    #[serde(rename = "place")]
    pub rank: u16,
    pub team_id: TeamId,
    /// False for a suggestion, which is recorded only if the director submits it.
    pub is_decided: bool,
}

/// Returns a group for each tier, and for each division without tiers. Divisions without teams
/// have none.
pub fn propose_placings(tournament: &Tournament) -> DomainResult<Vec<PlacingGroup>> {
    let seeded = seed_from_current_standings(tournament)?;
    let mut groups = Vec::new();
    for division_id in tournament.divisions.iter().map(|division| division.id) {
        if tournament
            .iter_division_teams(division_id)
            .all(|team| team.is_withdrawn)
        {
            continue;
        }
        let tiers = tournament.iter_division_tiers(division_id).collect_vec();
        if tiers.is_empty() {
            groups.push(PlacingGroup {
                division_id,
                tier_id: None,
                placings: propose_pool_placings(tournament, division_id),
            });
        }
        groups.extend(tiers.into_iter().map(|tier| PlacingGroup {
            division_id,
            tier_id: Some(tier.id),
            placings: propose_tier_placings(tournament, &seeded, tier.id),
        }));
    }
    Ok(groups)
}

/// Returns a copy whose brackets are filled as if pool play had ended.
fn seed_from_current_standings(tournament: &Tournament) -> DomainResult<Tournament> {
    let mut seeded = tournament.clone();
    for game in &mut seeded.games {
        if game.is_pool_game() && !game.is_complete() {
            game.status = GameStatus::Cancelled;
        }
    }
    advance_teams(&mut seeded, Some(CorrectionPolicy::KeepAsPlayed))?;
    Ok(seeded)
}
