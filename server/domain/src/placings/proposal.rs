//! The final placings that the results give, with suggestions for those that they leave open.

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::pool_placings::propose_pool_placings;
use super::tier_placings::propose_tier_placings;
use crate::brackets::{CorrectionPolicy, advance_teams, has_team_played};
use crate::errors::DomainResult;
use crate::model::{DivisionId, GameStatus, TeamId, TierId, Tournament};
use crate::standings::{Ruling, RulingMethod, list_pending_rulings};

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
    record_pending_rulings(&mut seeded);
    advance_teams(&mut seeded, Some(CorrectionPolicy::KeepAsPlayed))?;
    Ok(seeded)
}

/// Ranks tied teams that have played in their listed order, so that each of them gets a seed.
fn record_pending_rulings(tournament: &mut Tournament) {
    // A ruling in a pool can produce a tie across pools.
    loop {
        let rulings = list_pending_rulings(tournament)
            .into_iter()
            .filter(|case| {
                case.team_ids
                    .iter()
                    .any(|id| has_team_played(tournament, *id))
            })
            .map(|case| Ruling {
                division_id: case.division_id,
                criterion: case.criterion,
                team_ids: case.team_ids,
                method: RulingMethod::Recorded,
            })
            .collect_vec();
        if rulings.is_empty() {
            return;
        }
        tournament.rulings.extend(rulings);
    }
}
