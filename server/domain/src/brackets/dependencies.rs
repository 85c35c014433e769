//! The results on which bracket slots depend.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;

use super::queries::{has_seeds_across_pools, iter_slots};
use crate::model::{
    DivisionId, Game, GameId, GameStatus, PoolId, SlotSource, TeamId, TierId, Tournament,
};

/// The results that decide a bracket slot.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Dependency {
    Game(GameId),
    Pool(PoolId),
    AllPools(DivisionId),
}

impl Dependency {
    /// Returns `None` for a team that the director seeded.
    pub fn from_source(source: &SlotSource, division_id: DivisionId) -> Option<Self> {
        match *source {
            SlotSource::WinnerOf { game_id } | SlotSource::LoserOf { game_id } => {
                Some(Self::Game(game_id))
            }
            SlotSource::PoolRank { pool_id, .. } => Some(Self::Pool(pool_id)),
            SlotSource::RankAcrossPools { .. } | SlotSource::OverallRank { .. } => {
                Some(Self::AllPools(division_id))
            }
            SlotSource::Team { .. } => None,
        }
    }
}

/// Returns the dependencies that include the result of `game`. A pool game that counts for
/// neither team is in none.
pub fn list_game_dependencies(game: &Game, pool_ids: &HashMap<TeamId, PoolId>) -> Vec<Dependency> {
    if !game.is_pool_game() {
        return vec![Dependency::Game(game.id)];
    }
    if !game.home.counts_in_standings && !game.away.counts_in_standings {
        return Vec::new();
    }
    game.iter_team_ids()
        .filter_map(|team_id| pool_ids.get(&team_id).copied())
        .dedup()
        .map(Dependency::Pool)
        .chain([Dependency::AllPools(game.division_id)])
        .collect()
}

/// Maps every game to the games that must end before it starts. Cancelled games and the sources
/// of locked slots are excluded.
pub fn index_source_games(tournament: &Tournament) -> HashMap<GameId, Vec<GameId>> {
    let games = &tournament.games;
    let pool_ids = tournament.index_team_pools();
    let mut game_ids_by_dependency: HashMap<Dependency, Vec<GameId>> = HashMap::new();
    for game in games
        .iter()
        .filter(|game| game.status != GameStatus::Cancelled)
    {
        for dependency in list_game_dependencies(game, &pool_ids) {
            game_ids_by_dependency
                .entry(dependency)
                .or_default()
                .push(game.id);
        }
    }
    let cross_pool_tier_ids = games
        .iter()
        .filter(|game| has_seeds_across_pools(game))
        .filter_map(Game::get_tier_id)
        .collect();
    let list_source_ids = |game: &Game| {
        list_slot_dependencies(game, &cross_pool_tier_ids)
            .iter()
            .filter_map(|dependency| game_ids_by_dependency.get(dependency))
            .flatten()
            .copied()
            .unique()
            .collect_vec()
    };
    games
        .iter()
        .map(|game| (game.id, list_source_ids(game)))
        .collect()
}

/// In the tiers of `cross_pool_tier_ids`, opening pairings are final only after the last pool
/// game, so every seed depends on all pools.
fn list_slot_dependencies(game: &Game, cross_pool_tier_ids: &HashSet<TierId>) -> Vec<Dependency> {
    let is_cross_pool_tier = game
        .get_tier_id()
        .is_some_and(|id| cross_pool_tier_ids.contains(&id));
    iter_slots(game)
        .filter(|(_, slot)| !slot.is_locked)
        .filter_map(|(_, slot)| Dependency::from_source(&slot.source, game.division_id))
        .map(|dependency| match dependency {
            Dependency::Pool(_) if is_cross_pool_tier => Dependency::AllPools(game.division_id),
            _ => dependency,
        })
        .collect()
}
