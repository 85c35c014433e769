//! Validation and normalization of the tiers that a director enters.

use itertools::Itertools;

use super::claims::MIN_TIER_SIZE;
use crate::errors::{DomainResult, build_blank_value_error};
use crate::limits::{Limit, check_range};
use crate::model::{TeamId, Tier, TierSeeding, Tournament};
use crate::setup::parse_unique_name;

const MAX_TIER_SIZE: u8 = Limit::TierSize.get_maximum() as u8;
const MAX_POOL_RANK: u8 = Limit::PoolSize.get_maximum() as u8;
const MAX_OVERALL_RANK: u16 = Limit::TeamCount.get_maximum() as u16;

pub(super) fn normalize_tier(tournament: &Tournament, mut tier: Tier) -> DomainResult<Tier> {
    tournament.get_division(tier.division_id)?;
    let other_names = tournament
        .iter_division_tiers(tier.division_id)
        .filter(|other| other.id != tier.id)
        .map(|other| &other.name);
    tier.name = parse_unique_name("name", &tier.name, other_names)?;
    normalize_entrants(tournament, &mut tier)?;
    Ok(tier)
}

/// Validates `tier.size` and `tier.seeding`, and removes repeated ranks and teams.
pub(super) fn normalize_entrants(tournament: &Tournament, tier: &mut Tier) -> DomainResult<()> {
    if let Some(size) = tier.size {
        Limit::TierSize.check(size.into())?;
        check_range("size", size, MIN_TIER_SIZE..=MAX_TIER_SIZE)?;
    }
    match &mut tier.seeding {
        TierSeeding::PoolRanks { pool_ranks, .. } => {
            if pool_ranks.is_empty() {
                return Err(build_blank_value_error("placingsFrom"));
            }
            pool_ranks.sort_unstable();
            pool_ranks.dedup();
            for pool_rank in pool_ranks {
                check_range("placingsFrom", *pool_rank, 1..=MAX_POOL_RANK)?;
            }
        }
        TierSeeding::OverallRanks {
            first_rank,
            last_rank,
        } => {
            check_range("seeding.firstRank", *first_rank, 1..=MAX_OVERALL_RANK - 1)?;
            check_range(
                "seeding.lastRank",
                *last_rank,
                *first_rank + 1..=MAX_OVERALL_RANK,
            )?;
        }
        TierSeeding::SeedOrder { team_ids } => {
            Limit::TierSize.check(team_ids.len())?;
            // A stored seed order can list teams that have since left the division.
            let is_in_division = |team_id: &TeamId| {
                tournament
                    .get_team(*team_id)
                    .is_ok_and(|team| team.division_id == tier.division_id)
            };
            *team_ids = team_ids
                .iter()
                .copied()
                .filter(is_in_division)
                .unique()
                .collect();
        }
    }
    Ok(())
}
