//! Keeps poolmates apart in opening games: those in which both teams enter the tier.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;

use super::matching::find_cheapest_matching;
use super::queries::{get_bracket_position, iter_slots};
use crate::model::{Game, GameId, GameStatus, Participant, PoolId, SlotSource, TeamId, Tournament};

// Each weight exceeds the largest possible sum of the lower ones over 32 games.
const POOLMATE_WEIGHT: i64 = 1 << 40;
const DISPLACEMENT_WEIGHT: i64 = 1 << 26;
const TOP_SEED_WEIGHT: i64 = 1 << 6;

/// The facts about teams that pairing depends on.
pub(super) struct TeamIndex {
    pool_ids: HashMap<TeamId, PoolId>,
    withdrawn_team_ids: HashSet<TeamId>,
}

impl TeamIndex {
    pub fn new(tournament: &Tournament) -> Self {
        let withdrawn_teams = tournament.teams.iter().filter(|team| team.is_withdrawn);
        Self {
            pool_ids: tournament.index_team_pools(),
            withdrawn_team_ids: withdrawn_teams.map(|team| team.id).collect(),
        }
    }

    fn find_pool(&self, participant: &Participant) -> Option<PoolId> {
        match (
            participant.team_id,
            &participant.bracket_slot.as_ref()?.source,
        ) {
            (Some(team_id), _) => self.pool_ids.get(&team_id).copied(),
            (None, SlotSource::PoolRank { pool_id, .. }) => Some(*pool_id),
            (None, _) => None,
        }
    }

    fn are_poolmates(&self, home: &Participant, away: &Participant) -> bool {
        let home_pool_id = self.find_pool(home);
        home_pool_id.is_some() && home_pool_id == self.find_pool(away)
    }
}

/// Returns the first-round games between poolmates.
pub fn find_poolmate_games(tournament: &Tournament) -> Vec<GameId> {
    let team_index = TeamIndex::new(tournament);
    let pool_counts = tournament.pools.iter().counts_by(|pool| pool.division_id);
    let is_seeded_from_only_pool = |game: &Game| {
        pool_counts.get(&game.division_id) == Some(&1)
            && iter_slots(game).all(|(_, slot)| slot.source.is_across_pools())
    };
    tournament
        .games
        .iter()
        .filter(|game| is_opening_game(game, 1))
        .filter(|game| {
            team_index.are_poolmates(&game.home, &game.away) || is_seeded_from_only_pool(game)
        })
        .map(|game| game.id)
        .collect()
}

/// Exchanges the lower seeds of a tier's opening games within each round, so no bye changes hands.
///
/// The result has the fewest games between poolmates, then the smallest total seed displacement,
/// then the least change for the top seeds. Started games and locked slots do not move, and
/// neither does a withdrawn team, which is equivalent to a bye.
pub(super) fn separate_poolmates(mut tier_games: Vec<&mut Game>, team_index: &TeamIndex) {
    let seeds = tier_games
        .iter()
        .flat_map(|game| iter_slots(game))
        .filter_map(|(_, slot)| slot.seed);
    let bracket_size = i64::from(seeds.max().unwrap_or(0).next_power_of_two());
    for (round, plain_seed_sum) in [(1, bracket_size + 1), (2, bracket_size / 2 + 1)] {
        let mut games = tier_games
            .iter_mut()
            .filter(|game| is_opening_game(game, round) && is_movable(game, team_index))
            .collect_vec();
        let opponents = games.iter().map(|game| game.away.clone()).collect_vec();
        let costs = games
            .iter()
            .map(|game| {
                opponents
                    .iter()
                    .map(|opponent| {
                        compute_pairing_cost(game, opponent, plain_seed_sum, team_index)
                    })
                    .collect()
            })
            .collect_vec();
        for (game, opponent_index) in games.iter_mut().zip(find_cheapest_matching(&costs)) {
            game.away = opponents[opponent_index].clone();
        }
    }
}

fn compute_pairing_cost(
    game: &Game,
    opponent: &Participant,
    plain_seed_sum: i64,
    team_index: &TeamIndex,
) -> i64 {
    let plain_opponent_seed = plain_seed_sum - get_seed(&game.home);
    let displacement = (get_seed(opponent) - plain_opponent_seed).abs();
    i64::from(team_index.are_poolmates(&game.home, opponent)) * POOLMATE_WEIGHT
        + displacement * DISPLACEMENT_WEIGHT
        + displacement * plain_opponent_seed * TOP_SEED_WEIGHT
        // Among equal arrangements, the current one stays.
        + i64::from(*opponent != game.away)
}

fn get_seed(participant: &Participant) -> i64 {
    participant
        .bracket_slot
        .as_ref()
        .and_then(|slot| slot.seed)
        .map_or(0, i64::from)
}

fn is_opening_game(game: &Game, round: u8) -> bool {
    get_bracket_position(game).is_some_and(|position| position.round == round)
        && iter_slots(game).all(|(_, slot)| slot.seed.is_some())
}

fn is_movable(game: &Game, team_index: &TeamIndex) -> bool {
    let is_withdrawn = |team_id| team_index.withdrawn_team_ids.contains(&team_id);
    game.status == GameStatus::Scheduled
        && !game.has_started()
        && !game.iter_team_ids().any(is_withdrawn)
        && iter_slots(game).all(|(_, slot)| !slot.is_locked)
}
