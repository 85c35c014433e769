//! Read-only facts about bracket games.

use std::collections::HashSet;

use itertools::Itertools;

use crate::model::{
    BracketPosition, BracketSection, BracketSlot, Game, GameId, GameStage, GameStatus, Side,
    SlotSource, TeamId, TierId, Tournament,
};

pub fn get_bracket_position(game: &Game) -> Option<BracketPosition> {
    match game.stage {
        GameStage::Bracket { position, .. } => Some(position),
        GameStage::Pool { .. } => None,
    }
}

/// Yields both slots of a bracket game, and nothing for a pool game.
pub fn iter_slots(game: &Game) -> impl Iterator<Item = (Side, &BracketSlot)> {
    Side::BOTH
        .into_iter()
        .filter_map(|side| Some((side, game.get_participant(side).bracket_slot.as_ref()?)))
}

/// Returns the games of a tier, each after its sources.
pub fn list_tier_games(tournament: &Tournament, tier_id: TierId) -> Vec<&Game> {
    (tournament.games.iter())
        .filter(|game| game.get_tier_id() == Some(tier_id))
        .sorted_by_key(|game| get_bracket_position(game))
        .collect()
}

pub fn get_confirmed_winning_side(game: &Game) -> Option<Side> {
    let confirmed_score = game.score.filter(|_| game.status == GameStatus::Final);
    confirmed_score?.get_winning_side()
}

/// False only for a second final after the unbeaten team, which is at home, has won the first.
pub fn is_game_needed(tournament: &Tournament, game: &Game) -> bool {
    let section = get_bracket_position(game).map(|position| position.section);
    if section != Some(BracketSection::IfNecessaryFinal) || game.has_started() {
        return true;
    }
    let first_final = iter_slots(game)
        .find_map(|(_, slot)| slot.source.get_game_id())
        .and_then(|game_id| tournament.get_game(game_id).ok());
    first_final.and_then(get_confirmed_winning_side) != Some(Side::Home)
}

/// True when `game` has started, unless its result is the forfeit of a withdrawn team.
pub fn is_played(tournament: &Tournament, game: &Game) -> bool {
    let forfeiting_side = game.score.and_then(|score| score.forfeited_by);
    game.has_started() && !forfeiting_side.is_some_and(|side| has_withdrawn(tournament, game, side))
}

pub(super) fn has_withdrawn(tournament: &Tournament, game: &Game, side: Side) -> bool {
    (game.get_participant(side).team_id).is_some_and(|team_id| {
        tournament
            .get_team(team_id)
            .is_ok_and(|team| team.is_withdrawn)
    })
}

/// Returns the games that must end before `game` starts. Cancelled games and the sources of
/// locked slots are excluded.
pub fn list_source_game_ids(tournament: &Tournament, game: &Game) -> Vec<GameId> {
    let sources = iter_slots(game)
        .filter(|(_, slot)| !slot.is_locked)
        .map(|(_, slot)| &slot.source)
        .collect_vec();
    if sources.is_empty() {
        return Vec::new();
    }
    let source_game_ids = (sources.iter())
        .filter_map(|source| source.get_game_id())
        .collect_vec();
    let pool_team_ids = collect_source_pool_teams(tournament, game, &sources);
    tournament
        .iter_division_games(game.division_id)
        .filter(|other| other.status != GameStatus::Cancelled)
        .filter(|other| {
            if other.is_pool_game() {
                other.iter_team_ids().any(|id| pool_team_ids.contains(&id))
            } else {
                source_game_ids.contains(&other.id)
            }
        })
        .map(|other| other.id)
        .collect()
}

/// True when a seed among `games` is decided by comparing pools. The opening pairings of such a
/// tier are final only after the last pool game.
pub(super) fn has_seeds_across_pools<'a>(games: impl IntoIterator<Item = &'a Game>) -> bool {
    (games.into_iter().flat_map(iter_slots)).any(|(_, slot)| slot.source.is_across_pools())
}

/// Returns the teams of every pool whose result decides one of `sources`.
fn collect_source_pool_teams(
    tournament: &Tournament,
    game: &Game,
    sources: &[&SlotSource],
) -> HashSet<TeamId> {
    if sources.iter().all(|source| source.get_game_id().is_some()) {
        return HashSet::new();
    }
    let tier_games =
        (tournament.games.iter()).filter(|other| other.get_tier_id() == game.get_tier_id());
    let depends_on_all_pools = has_seeds_across_pools(tier_games);
    let pool_ids = (sources.iter())
        .filter_map(|source| match source {
            SlotSource::PoolRank { pool_id, .. } => Some(*pool_id),
            _ => None,
        })
        .collect_vec();
    tournament
        .iter_division_teams(game.division_id)
        .filter(|team| {
            depends_on_all_pools || team.pool_id.is_some_and(|id| pool_ids.contains(&id))
        })
        .map(|team| team.id)
        .collect()
}
