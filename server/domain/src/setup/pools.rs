//! Creation, renaming and deletion of pools.

use itertools::Itertools;

use super::checks::{check_unreferenced, parse_unique_name};
use crate::brackets::iter_slots;
use crate::errors::{DomainResult, InputError, ResourceKind};
use crate::limits::Limit;
use crate::model::{DivisionId, Game, Pool, PoolId, SlotSource, Tournament};

pub fn create_pool(
    tournament: &mut Tournament,
    id: PoolId,
    division_id: DivisionId,
    name: &str,
) -> DomainResult<()> {
    tournament.get_division(division_id)?;
    if tournament.get_pool(id).is_ok() {
        return Err(InputError::DuplicateId { id: id.0 }.into());
    }
    Limit::PoolCount.check(tournament.pools.len() + 1)?;
    let name = parse_pool_name(tournament, id, division_id, name)?;
    tournament.pools.push(Pool {
        id,
        division_id,
        name,
    });
    Ok(())
}

pub fn rename_pool(tournament: &mut Tournament, id: PoolId, name: &str) -> DomainResult<()> {
    let division_id = tournament.get_pool(id)?.division_id;
    tournament.get_pool_mut(id)?.name = parse_pool_name(tournament, id, division_id, name)?;
    Ok(())
}

/// Deletes a pool that no game depends on. Its teams stay in the division without a pool.
pub fn delete_pool(tournament: &mut Tournament, id: PoolId) -> DomainResult<()> {
    tournament.get_pool(id)?;
    let team_ids = tournament
        .iter_pool_teams(id)
        .map(|team| team.id)
        .collect_vec();
    check_unreferenced(tournament, ResourceKind::Pool, |game| {
        game.get_pool_id() == Some(id)
            || is_seeded_from_pool(game, id)
            || game
                .iter_team_ids()
                .any(|team_id| team_ids.contains(&team_id))
    })?;
    tournament.pools.retain(|pool| pool.id != id);
    for team in &mut tournament.teams {
        team.pool_id = team.pool_id.filter(|pool_id| *pool_id != id);
    }
    Ok(())
}

fn parse_pool_name(
    tournament: &Tournament,
    id: PoolId,
    division_id: DivisionId,
    name: &str,
) -> DomainResult<String> {
    let other_pools = tournament
        .iter_division_pools(division_id)
        .filter(|other| other.id != id);
    parse_unique_name("name", name, other_pools.map(|other| &other.name))
}

fn is_seeded_from_pool(game: &Game, id: PoolId) -> bool {
    iter_slots(game).any(
        |(_, slot)| matches!(slot.source, SlotSource::PoolRank { pool_id, .. } if pool_id == id),
    )
}
