//! Automatic assignment of a division's teams to balanced pools.

use std::collections::HashSet;

use itertools::Itertools;

use super::checks::check_reassignable;
use super::pools::{create_pool, delete_pool};
use crate::errors::DomainResult;
use crate::limits::{Limit, check_range};
use crate::model::{DivisionId, PoolId, Tournament};
use crate::text::build_comparison_key;

const PREFERRED_POOL_SIZE: usize = 4;
const MIN_DEFAULT_POOL_SIZE: usize = 3;
const MIN_POOL_SIZE: usize = 2;

/// Returns the pool count that gives pools of 4 and 3, or one pool for up to 5 teams.
pub fn get_default_pool_count(team_count: usize) -> usize {
    let max_pool_count = (team_count / MIN_DEFAULT_POOL_SIZE).max(1);
    team_count
        .div_ceil(PREFERRED_POOL_SIZE)
        .clamp(1, max_pool_count)
}

/// Reassigns every active team of the division, and keeps the first `pool_count` existing pools.
///
/// Any two pools differ by at most 1 in size and in the team count of each club.
pub fn assign_balanced_pools(
    tournament: &mut Tournament,
    division_id: DivisionId,
    pool_count: Option<u16>,
) -> DomainResult<()> {
    tournament.get_division(division_id)?;
    check_reassignable(tournament, |game| game.division_id == division_id)?;
    let team_indexes = list_team_indexes_by_club(tournament, division_id);
    let pool_count = match pool_count {
        Some(count) => usize::from(count),
        None => get_default_pool_count(team_indexes.len()),
    };
    let max_pool_count = (team_indexes.len() / MIN_POOL_SIZE).max(1);
    check_range("poolCount", pool_count as f64, 1.0..=max_pool_count as f64)?;
    Limit::PoolSize.check(team_indexes.len().div_ceil(pool_count))?;

    let pool_ids = resize_pool_list(tournament, division_id, pool_count)?;
    for (team_index, pool_id) in team_indexes.into_iter().zip(pool_ids.iter().cycle()) {
        tournament.teams[team_index].pool_id = Some(*pool_id);
    }
    Ok(())
}

/// Returns the indexes of the active teams, with the teams of each club adjacent.
fn list_team_indexes_by_club(tournament: &Tournament, division_id: DivisionId) -> Vec<usize> {
    let teams = &tournament.teams;
    teams
        .iter()
        .positions(|team| team.division_id == division_id && !team.is_withdrawn)
        .into_group_map_by(|index| build_comparison_key(&teams[*index].club))
        .into_values()
        .sorted()
        .flatten()
        .collect()
}

fn resize_pool_list(
    tournament: &mut Tournament,
    division_id: DivisionId,
    pool_count: usize,
) -> DomainResult<Vec<PoolId>> {
    let pools = tournament.iter_division_pools(division_id);
    let (mut pool_ids, used_names): (Vec<_>, HashSet<_>) = pools
        .map(|pool| (pool.id, build_comparison_key(&pool.name)))
        .unzip();
    for pool_id in pool_ids.split_off(pool_count.min(pool_ids.len())) {
        delete_pool(tournament, pool_id)?;
    }
    let unused_names = (0..)
        .map(|index| format!("Pool {}", format_letters(index)))
        .filter(|name| !used_names.contains(&build_comparison_key(name)));
    for name in unused_names.take(pool_count - pool_ids.len()) {
        let mut pool_id = PoolId::derive(division_id.0, &name);
        // A renamed pool keeps the id that was derived from its first name.
        while pool_ids.contains(&pool_id) {
            pool_id = PoolId::derive(pool_id.0, &name);
        }
        create_pool(tournament, pool_id, division_id, &name)?;
        pool_ids.push(pool_id);
    }
    Ok(pool_ids)
}

/// Formats 0 as "A", 25 as "Z" and 26 as "AA".
fn format_letters(index: usize) -> String {
    let letter = char::from(b'A' + (index % 26) as u8);
    match index / 26 {
        0 => letter.to_string(),
        quotient => format!("{}{letter}", format_letters(quotient - 1)),
    }
}
