//! The standings of a division: each pool, and the rankings across pools that its brackets use.

use std::collections::{BTreeMap, BTreeSet, HashMap};

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::Ranking;
use super::context::RankingContext;
use super::ranking::build_ranking;
use crate::brackets::iter_slots;
use crate::model::{DivisionId, PoolId, SlotSource, Team, TeamId, Tournament};

#[derive(Clone, Debug, PartialEq)]
pub struct DivisionStandings {
    pub division_id: DivisionId,
    pub pools: Vec<PoolStandings>,
    pub cross_pool_rankings: Vec<CrossPoolRanking>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PoolStandings {
    pub division_id: DivisionId,
    pub pool_id: PoolId,
    #[serde(flatten)]
    pub ranking: Ranking,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CrossPoolRanking {
    pub division_id: DivisionId,
    /// The rank at which the compared teams finished in their pools; null for the whole division.
    #[schema(required)]
    pub pool_rank: Option<u8>,
    /// The ranks that fill a bracket slot.
    #[serde(skip)]
    pub seeded_ranks: BTreeSet<u16>,
    #[serde(flatten)]
    pub ranking: Ranking,
}

pub fn compute_division_standings(
    tournament: &Tournament,
    division_id: DivisionId,
) -> DivisionStandings {
    let context = RankingContext::new(tournament, division_id);
    let pooled_teams: HashMap<TeamId, &Team> = tournament
        .iter_division_teams(division_id)
        .filter(|team| team.pool_id.is_some())
        .map(|team| (team.id, team))
        .collect();
    let mut teams_by_pool = pooled_teams
        .values()
        .copied()
        .into_group_map_by(|team| team.pool_id);
    let pools = tournament
        .iter_division_pools(division_id)
        .map(|pool| {
            let teams = teams_by_pool.remove(&Some(pool.id)).unwrap_or_default();
            PoolStandings {
                division_id,
                pool_id: pool.id,
                ranking: build_ranking(&context, teams),
            }
        })
        .collect_vec();
    let cross_pool_rankings = collect_seeded_ranks(tournament, division_id)
        .into_iter()
        .filter_map(|(pool_rank, seeded_ranks)| {
            let team_ids = match pool_rank {
                Some(pool_rank) => list_finishers(&pools, pool_rank)?,
                None => pooled_teams.keys().copied().collect(),
            };
            Some(CrossPoolRanking {
                division_id,
                pool_rank,
                seeded_ranks,
                ranking: build_ranking(&context, team_ids.iter().map(|id| pooled_teams[id])),
            })
        })
        .collect();
    DivisionStandings {
        division_id,
        pools,
        cross_pool_rankings,
    }
}

/// Each look-up returns `None` until the games are complete and no ruling is missing at that rank.
impl DivisionStandings {
    pub fn find_team_at_pool_rank(&self, pool_id: PoolId, rank: u16) -> Option<TeamId> {
        let pool = self.pools.iter().find(|pool| pool.pool_id == pool_id)?;
        pool.ranking.find_team_at_rank(rank)
    }

    pub fn find_team_across_pools(&self, pool_rank: u8, rank: u16) -> Option<TeamId> {
        self.find_cross_pool_team(Some(pool_rank), rank)
    }

    pub fn find_team_at_overall_rank(&self, rank: u16) -> Option<TeamId> {
        self.find_cross_pool_team(None, rank)
    }

    fn find_cross_pool_team(&self, pool_rank: Option<u8>, rank: u16) -> Option<TeamId> {
        let mut rankings = self.cross_pool_rankings.iter();
        let entry = rankings.find(|entry| entry.pool_rank == pool_rank)?;
        entry.ranking.find_team_at_rank(rank)
    }
}

/// Returns the cross-pool ranks that bracket slots refer to, keyed by `pool_rank`.
fn collect_seeded_ranks(
    tournament: &Tournament,
    division_id: DivisionId,
) -> BTreeMap<Option<u8>, BTreeSet<u16>> {
    let bracket_slots = tournament
        .iter_division_games(division_id)
        .flat_map(iter_slots);
    let mut seeded_ranks: BTreeMap<Option<u8>, BTreeSet<u16>> = BTreeMap::new();
    for (_, bracket_slot) in bracket_slots {
        let (pool_rank, rank) = match bracket_slot.source {
            SlotSource::RankAcrossPools { pool_rank, rank } => (Some(pool_rank), rank),
            SlotSource::OverallRank { rank } => (None, rank),
            _ => continue,
        };
        seeded_ranks.entry(pool_rank).or_default().insert(rank);
    }
    seeded_ranks
}

/// Returns the team at `pool_rank` of each pool that is large enough, once all of them are final.
fn list_finishers(pools: &[PoolStandings], pool_rank: u8) -> Option<Vec<TeamId>> {
    pools
        .iter()
        .filter(|pool| pool.ranking.rows.len() >= usize::from(pool_rank))
        .map(|pool| pool.ranking.find_team_at_rank(pool_rank.into()))
        .collect()
}
