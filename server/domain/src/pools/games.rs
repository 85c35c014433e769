//! Generation of the pool games that a tournament does not have yet.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;

use super::Pair;
use super::home_away::assign_home_teams;
use super::pairings::PairingGraph;
use super::round_robin::sort_by_round;
use crate::errors::DomainResult;
use crate::limits::Limit;
use crate::model::{
    Division, Game, GameId, GameStage, GameStatus, Participant, PoolId, Team, Tournament,
};

/// Returns the pool games that complete every division, unscheduled and in round order.
///
/// Existing games are never changed. A game that the director cancelled is not generated again,
/// but with `pool_game_count` it is replaced if one of its teams withdrew or changed pools.
pub fn generate_missing_games(tournament: &Tournament) -> DomainResult<Vec<Game>> {
    let mut used_ids = tournament.games.iter().map(|game| game.id).collect();
    let games = tournament
        .divisions
        .iter()
        .flat_map(|division| generate_division_games(tournament, division, &mut used_ids))
        .collect_vec();
    Limit::GameCount.check(tournament.games.len() + games.len())?;
    Ok(games)
}

/// Creates an unscheduled pool game between two teams of one division.
pub fn build_pool_game(id: GameId, home: &Team, away: &Team) -> Game {
    let pool_id = find_shared_pool_id(home, away);
    Game::new(
        id,
        home.division_id,
        GameStage::Pool { pool_id },
        Participant::from_team(home.id),
        Participant::from_team(away.id),
    )
}

fn find_shared_pool_id(home: &Team, away: &Team) -> Option<PoolId> {
    home.pool_id.filter(|_| home.pool_id == away.pool_id)
}

fn generate_division_games(
    tournament: &Tournament,
    division: &Division,
    used_ids: &mut HashSet<GameId>,
) -> Vec<Game> {
    let teams = tournament
        .iter_division_teams(division.id)
        .filter(|team| team.pool_id.is_some() && !team.is_withdrawn)
        .collect_vec();
    let existing = summarize_existing_games(tournament, division, &teams);
    let pool_ids = teams.iter().filter_map(|team| team.pool_id).collect();
    let graph = PairingGraph::new(pool_ids, &existing.pairs);
    let required_count = division.pool_game_count.map(i32::from);
    let mut game_counts = existing.game_counts;
    let pairs = match required_count {
        Some(required) => {
            graph.complete_game_counts(game_counts.iter().map(|count| required - count).collect())
        }
        None => graph.complete_round_robin(),
    };

    let mut games = Vec::new();
    for (home, away) in assign_home_teams(&sort_by_round(pairs), &existing.home_surpluses) {
        let id = derive_unused_game_id(teams[home], teams[away], used_ids);
        let mut game = build_pool_game(id, teams[home], teams[away]);
        for (participant, team) in [(&mut game.home, home), (&mut game.away, away)] {
            game_counts[team] += 1;
            participant.counts_in_standings =
                required_count.is_none_or(|required| game_counts[team] <= required);
        }
        games.push(game);
    }
    games
}

/// The existing pool games of a division, by team index.
struct ExistingGames {
    pairs: Vec<Pair>,
    /// Games that count in each team's standings.
    game_counts: Vec<i32>,
    /// Each team's home games minus its away games.
    home_surpluses: Vec<i32>,
}

fn summarize_existing_games(
    tournament: &Tournament,
    division: &Division,
    teams: &[&Team],
) -> ExistingGames {
    let index_by_id: HashMap<_, usize> = teams.iter().map(|team| team.id).zip(0..).collect();
    let find_index = |participant: &Participant| index_by_id.get(&participant.team_id?).copied();
    let mut existing = ExistingGames {
        pairs: Vec::new(),
        game_counts: vec![0; teams.len()],
        home_surpluses: vec![0; teams.len()],
    };
    for game in tournament.iter_division_games(division.id) {
        let pair = find_index(&game.home).zip(find_index(&game.away));
        let has_unchanged_pools = pair.is_some_and(|(home, away)| {
            game.get_pool_id() == find_shared_pool_id(teams[home], teams[away])
        });
        let is_obsolete = game.status == GameStatus::Cancelled && !has_unchanged_pools;
        if !game.is_pool_game() || is_obsolete {
            continue;
        }
        existing.pairs.extend(pair);
        for (participant, home_surplus) in [(&game.home, 1), (&game.away, -1)] {
            if let Some(team) = find_index(participant) {
                existing.game_counts[team] += i32::from(participant.counts_in_standings);
                existing.home_surpluses[team] += home_surplus;
            }
        }
    }
    existing
}

fn derive_unused_game_id(home: &Team, away: &Team, used_ids: &mut HashSet<GameId>) -> GameId {
    let mut id = GameId::derive(home.division_id.0, &format!("{} {}", home.id, away.id));
    while !used_ids.insert(id) {
        id = GameId::derive(id.0, "rematch");
    }
    id
}
