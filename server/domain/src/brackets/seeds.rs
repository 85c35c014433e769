//! Resolves the source of a seed to a team.

use itertools::Itertools;

use crate::model::{DivisionId, PoolId, SlotSource, Team, TeamId, Tournament};
use crate::standings::{DivisionStandings, PoolStandings, compute_division_standings};

pub(super) struct SeedResolver<'a> {
    standings: DivisionStandings,
    /// Teams that withdrew before playing. They take the ranks that their pools no longer reach,
    /// so their opponents advance by forfeit instead of waiting.
    unranked_teams: Vec<&'a Team>,
}

impl<'a> SeedResolver<'a> {
    pub fn new(tournament: &'a Tournament, division_id: DivisionId) -> Self {
        let standings = compute_division_standings(tournament, division_id);
        let is_ranked = |team: &Team| {
            standings
                .pools
                .iter()
                .flat_map(|pool| &pool.ranking.rows)
                .any(|row| row.team_id == team.id)
        };
        let unranked_teams = tournament
            .iter_division_teams(division_id)
            .filter(|team| team.is_withdrawn && team.pool_id.is_some() && !is_ranked(team))
            .collect_vec();
        Self {
            standings,
            unranked_teams,
        }
    }

    /// Returns `None` while the games or rulings that decide `source` are incomplete.
    pub fn find_team(&self, source: &SlotSource) -> Option<TeamId> {
        let standings = &self.standings;
        match *source {
            SlotSource::PoolRank { pool_id, rank } => standings
                .find_team_at_pool_rank(pool_id, rank.into())
                .or_else(|| self.find_unranked_in_pool(pool_id, rank)),
            SlotSource::RankAcrossPools { pool_rank, rank } => standings
                .find_team_across_pools(pool_rank, rank)
                .or_else(|| self.find_unranked_across_pools(pool_rank, rank)),
            SlotSource::OverallRank { rank } => standings
                .find_team_at_overall_rank(rank)
                .or_else(|| self.find_unranked_overall(rank)),
            SlotSource::Team { team_id } => Some(team_id),
            SlotSource::WinnerOf { .. } | SlotSource::LoserOf { .. } => None,
        }
    }

    fn find_unranked_in_pool(&self, pool_id: PoolId, rank: u8) -> Option<TeamId> {
        let pool = self
            .standings
            .pools
            .iter()
            .find(|pool| pool.pool_id == pool_id && pool.ranking.is_complete)?;
        let index = usize::from(rank).checked_sub(count_rows(pool) + 1)?;
        let mut teams = self
            .unranked_teams
            .iter()
            .filter(|team| team.pool_id == Some(pool_id));
        teams.nth(index).map(|team| team.id)
    }

    fn find_unranked_across_pools(&self, pool_rank: u8, rank: u16) -> Option<TeamId> {
        let pools = self.get_complete_pools()?;
        let ranked_count = pools
            .iter()
            .filter(|pool| count_rows(pool) >= pool_rank.into())
            .count();
        pools
            .iter()
            .filter_map(|pool| self.find_unranked_in_pool(pool.pool_id, pool_rank))
            .nth(usize::from(rank).checked_sub(ranked_count + 1)?)
    }

    fn find_unranked_overall(&self, rank: u16) -> Option<TeamId> {
        let ranked_count: usize = self.get_complete_pools()?.iter().map(count_rows).sum();
        let index = usize::from(rank).checked_sub(ranked_count + 1)?;
        self.unranked_teams.get(index).map(|team| team.id)
    }

    /// Returns `None` unless every pool is complete.
    fn get_complete_pools(&self) -> Option<&[PoolStandings]> {
        let pools = self.standings.pools.as_slice();
        pools
            .iter()
            .all(|pool| pool.ranking.is_complete)
            .then_some(pools)
    }
}

fn count_rows(pool: &PoolStandings) -> usize {
    pool.ranking.rows.len()
}
