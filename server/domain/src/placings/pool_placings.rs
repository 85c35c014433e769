//! The placings of a division that ends with pool play.

use itertools::Itertools;

use super::ProposedPlacing;
use crate::model::{DivisionId, Tournament};
use crate::standings::{compute_division_standings, rank_teams};

/// Orders teams by pool rank, then by record across pools. Teams from different pools that no
/// tiebreaker separates share a placing.
pub(super) fn propose_pool_placings(
    tournament: &Tournament,
    division_id: DivisionId,
) -> Vec<ProposedPlacing> {
    let pools = compute_division_standings(tournament, division_id).pools;
    let is_complete = pools.iter().all(|pool| pool.ranking.is_complete);
    let rows_by_pool_rank = pools
        .iter()
        .flat_map(|pool| &pool.ranking.rows)
        .sorted_by_key(|row| row.rank)
        .chunk_by(|row| row.rank);

    let mut placings = Vec::new();
    for (_, rows) in &rows_by_pool_rank {
        let rows = rows.collect_vec();
        let is_decided = is_complete && !rows.iter().any(|row| row.is_tied);
        let team_ids = rows.iter().map(|row| row.team_id).collect_vec();
        let better_team_count = placings.len() as u16;
        let ranking = rank_teams(tournament, division_id, &team_ids);
        placings.extend(ranking.rows.iter().map(|row| ProposedPlacing {
            rank: better_team_count + row.rank,
            team_id: row.team_id,
            is_decided,
        }));
    }
    placings
}
