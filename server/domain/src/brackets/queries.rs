//! Read-only facts about bracket games.

use itertools::Itertools;

use crate::model::{
    BracketPosition, BracketSection, BracketSlot, Game, GameStage, GameStatus, Side, TeamId,
    TierId, Tournament,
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
    tournament
        .games
        .iter()
        .filter(|game| game.get_tier_id() == Some(tier_id))
        .sorted_by_key(|game| get_bracket_position(game))
        .collect()
}

pub fn get_confirmed_winning_side(game: &Game) -> Option<Side> {
    let confirmed_score = game.score.filter(|_| game.status == GameStatus::Final);
    confirmed_score?.get_winning_side()
}

/// Returns the side that is drawn in the upper row of the bracket.
pub fn get_upper_side(game: &Game) -> Side {
    if iter_slots(game).any(|(_, slot)| slot.is_swapped) {
        Side::Away
    } else {
        Side::Home
    }
}

/// Returns the teams of the upper and the lower row, whichever is at home.
pub fn get_drawn_team_ids(game: &Game) -> [Option<TeamId>; 2] {
    let upper_side = get_upper_side(game);
    [upper_side, upper_side.get_opponent()].map(|side| game.get_participant(side).team_id)
}

/// The unbeaten team of a double-elimination bracket is the upper team of `first_final`.
pub(super) fn has_unbeaten_team_won(first_final: &Game) -> bool {
    get_confirmed_winning_side(first_final) == Some(get_upper_side(first_final))
}

/// False only for a second final after the unbeaten team has won the first.
pub fn is_game_needed(tournament: &Tournament, game: &Game) -> bool {
    let section = get_bracket_position(game).map(|position| position.section);
    if section != Some(BracketSection::IfNecessaryFinal) || game.has_started() {
        return true;
    }
    let first_final = iter_slots(game)
        .find_map(|(_, slot)| slot.source.get_game_id())
        .and_then(|game_id| tournament.get_game(game_id).ok());
    !first_final.is_some_and(has_unbeaten_team_won)
}

/// True when `game` has started, unless its result is the forfeit of a withdrawn team.
pub fn is_played(tournament: &Tournament, game: &Game) -> bool {
    let forfeiting_side = game.score.and_then(|score| score.forfeited_by);
    game.has_started() && !forfeiting_side.is_some_and(|side| has_withdrawn(tournament, game, side))
}

/// True when one of the team's games is played, as [`is_played`] defines it.
pub fn has_team_played(tournament: &Tournament, team_id: TeamId) -> bool {
    let mut games = tournament.games.iter();
    games.any(|game| game.find_side(team_id).is_some() && is_played(tournament, game))
}

pub(super) fn has_withdrawn(tournament: &Tournament, game: &Game, side: Side) -> bool {
    let team_id = game.get_participant(side).team_id;
    team_id.is_some_and(|team_id| tournament.is_team_withdrawn(team_id))
}

/// True when a seed of `game` is decided by comparing pools.
pub(super) fn has_seeds_across_pools(game: &Game) -> bool {
    iter_slots(game).any(|(_, slot)| slot.source.is_across_pools())
}
