//! Which placings or teams enter each tier, in seed order.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;

use super::queries::{iter_slots, list_tier_games};
use crate::model::{DivisionId, PoolId, SlotSource, Team, TeamId, Tier, TierSeeding, Tournament};

pub struct TierEntrants<'a> {
    pub tier: &'a Tier,
    /// One source per seed. A tier that has games keeps the sources of those games.
    pub sources: Vec<SlotSource>,
    /// True when the tier has games and the current setup would seed it differently.
    pub is_outdated: bool,
}

/// The teams of a division that can be seeded, and how many of them each pool holds.
pub(super) struct SeedableTeams<'a> {
    pub teams: Vec<&'a Team>,
    pool_sizes: Vec<(PoolId, usize)>,
}

impl<'a> SeedableTeams<'a> {
    /// Excludes teams that withdrew without a result, as the standings do.
    pub fn new(tournament: &'a Tournament, division_id: DivisionId) -> Self {
        let team_ids_with_results: HashSet<TeamId> = tournament
            .iter_division_games(division_id)
            .filter(|game| game.is_pool_game() && game.has_final_score())
            .flat_map(|game| game.iter_team_ids())
            .collect();
        let teams = tournament
            .iter_division_teams(division_id)
            .filter(|team| !team.is_withdrawn || team_ids_with_results.contains(&team.id))
            .collect_vec();
        let team_counts = teams.iter().filter_map(|team| team.pool_id).counts();
        let pool_sizes = tournament
            .iter_division_pools(division_id)
            .filter_map(|pool| Some((pool.id, *team_counts.get(&pool.id)?)))
            .collect();
        Self { teams, pool_sizes }
    }

    pub fn count_pooled_teams(&self) -> usize {
        self.pool_sizes.iter().map(|(_, size)| size).sum()
    }

    /// Returns the pools that have a team at `pool_rank`.
    pub fn list_pools_with_rank(&self, pool_rank: u8) -> Vec<PoolId> {
        self.pool_sizes
            .iter()
            .filter(|(_, size)| *size >= pool_rank.into())
            .map(|(pool_id, _)| *pool_id)
            .collect()
    }
}

/// Returns the entrants of every tier of a division, in tier order.
pub fn list_entrants(tournament: &Tournament, division_id: DivisionId) -> Vec<TierEntrants<'_>> {
    let seedable = SeedableTeams::new(tournament, division_id);
    // For each pool rank, how many of its best teams the earlier tiers have taken.
    let mut taken_counts: HashMap<u8, u16> = HashMap::new();
    let mut entrants = Vec::new();
    for tier in tournament.iter_division_tiers(division_id) {
        let selected = select_sources(tier, &seedable, &taken_counts);
        let stored = list_stored_sources(tournament, tier);
        let is_outdated = !stored.is_empty() && stored != selected;
        let sources = if stored.is_empty() { selected } else { stored };
        for source in &sources {
            if let SlotSource::RankAcrossPools { pool_rank, rank } = *source {
                taken_counts.insert(pool_rank, rank);
            }
        }
        entrants.push(TierEntrants {
            tier,
            sources,
            is_outdated,
        });
    }
    entrants
}

fn list_stored_sources(tournament: &Tournament, tier: &Tier) -> Vec<SlotSource> {
    list_tier_games(tournament, tier.id)
        .into_iter()
        .flat_map(iter_slots)
        .filter(|(_, slot)| slot.seed.is_some())
        .sorted_by_key(|(_, slot)| slot.seed)
        .map(|(_, slot)| slot.source.clone())
        .collect()
}

fn select_sources(
    tier: &Tier,
    seedable: &SeedableTeams,
    taken_counts: &HashMap<u8, u16>,
) -> Vec<SlotSource> {
    let size = tier.size.map_or(usize::MAX, usize::from);
    match &tier.seeding {
        TierSeeding::PoolRanks {
            pool_ranks,
            is_ordered_by_record,
        } => {
            let mut sources = Vec::new();
            for &pool_rank in pool_ranks {
                let pool_ids = seedable.list_pools_with_rank(pool_rank);
                let free_seed_count = size - sources.len();
                // A rank with no team left is claimed again in full, and reported as an overlap.
                let taken_count = taken_counts
                    .get(&pool_rank)
                    .map(|count| usize::from(*count))
                    .filter(|count| *count < pool_ids.len())
                    .unwrap_or(0);
                let is_whole_rank = taken_count == 0 && pool_ids.len() <= free_seed_count;
                if is_whole_rank && !is_ordered_by_record {
                    sources.extend(pool_ids.into_iter().map(|pool_id| SlotSource::PoolRank {
                        pool_id,
                        rank: pool_rank,
                    }));
                } else {
                    let ranks = (1..)
                        .take(pool_ids.len())
                        .skip(taken_count)
                        .take(free_seed_count);
                    sources
                        .extend(ranks.map(|rank| SlotSource::RankAcrossPools { pool_rank, rank }));
                }
            }
            sources
        }
        TierSeeding::OverallRanks {
            first_rank,
            last_rank,
        } => {
            let team_count = seedable.count_pooled_teams();
            (*first_rank..=*last_rank)
                .take_while(|rank| usize::from(*rank) <= team_count)
                .take(size)
                .map(|rank| SlotSource::OverallRank { rank })
                .collect()
        }
        TierSeeding::SeedOrder { team_ids } => team_ids
            .iter()
            .copied()
            .filter(|team_id| seedable.teams.iter().any(|team| team.id == *team_id))
            .take(size)
            .map(|team_id| SlotSource::Team { team_id })
            .collect(),
    }
}
