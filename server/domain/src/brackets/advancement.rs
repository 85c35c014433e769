//! Recomputes the team in every bracket slot from confirmed results.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::home_team::select_home_teams;
use super::poolmates::{TeamIndex, separate_poolmates};
use super::queries::{
    get_bracket_position, get_confirmed_winning_side, has_seeds_across_pools,
    has_unbeaten_team_won, has_withdrawn, iter_slots,
};
use super::seeds::SeedResolver;
use super::slot_writer::SlotWriter;
use crate::errors::{BracketError, DomainResult};
use crate::model::{
    BracketSection, DivisionId, EventState, Game, GameId, GameStatus, Side, SlotSource, TeamId,
    Tournament,
};
use crate::results::record_forfeit;

/// What happens to a started game whose teams a change would replace.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CorrectionPolicy {
    /// The game keeps its teams and its score.
    KeepAsPlayed,
    /// The game gets the correct teams and loses its score.
    Replay,
}

/// Fills, changes and empties bracket slots to match the results, forfeits the games of withdrawn
/// teams, and selects the home teams. A second call changes nothing, and neither does a call on a
/// complete event.
///
/// Without a `policy`, a change to a started game is refused, and `tournament` is left as after
/// a replay.
pub fn advance_teams(
    tournament: &mut Tournament,
    policy: Option<CorrectionPolicy>,
) -> DomainResult<()> {
    if tournament.event.state == EventState::Complete {
        return Ok(());
    }
    let division_ids = tournament
        .tiers
        .iter()
        .map(|tier| tier.division_id)
        .unique()
        .collect_vec();
    let mut game_ids = Vec::new();
    for division_id in division_ids {
        game_ids.extend(advance_division(
            tournament,
            division_id,
            policy.unwrap_or(CorrectionPolicy::Replay),
        )?);
    }
    if policy.is_none() && !game_ids.is_empty() {
        return Err(BracketError::StartedGamesAffected { game_ids }.into());
    }
    Ok(())
}

/// Returns the played games that were reset.
fn advance_division(
    tournament: &mut Tournament,
    division_id: DivisionId,
    policy: CorrectionPolicy,
) -> DomainResult<Vec<GameId>> {
    let games = &tournament.games;
    let game_indexes = games
        .iter()
        .positions(|game| game.division_id == division_id && !game.is_pool_game())
        .sorted_by_key(|index| get_bracket_position(&games[*index]))
        .collect_vec();
    let mut writer = SlotWriter::new(tournament, &game_indexes, policy);
    loop {
        let resolver = SeedResolver::new(writer.tournament, division_id);
        let seeds = writer.resolve_slots(None, |_, source| resolver.find_team(source));
        writer.fill_slots(&seeds);
        separate_seeded_poolmates(writer.tournament, &game_indexes);
        for &game_index in &game_indexes {
            advance_from_game(&mut writer, game_index)?;
        }
        // A game that was reset no longer fixes its seeds, so they need another pass.
        if !std::mem::take(&mut writer.has_reset_game) {
            select_home_teams(writer.tournament, division_id, &game_indexes);
            return Ok(writer.replayed_game_ids);
        }
    }
}

/// Separates poolmates in tiers where the pool of a seed is unknown until the seed is filled.
fn separate_seeded_poolmates(tournament: &mut Tournament, game_indexes: &[usize]) {
    let tier_ids = game_indexes
        .iter()
        .map(|index| &tournament.games[*index])
        .filter(|game| has_seeds_across_pools(game))
        .map(Game::get_tier_id)
        .unique()
        .collect_vec();
    let team_index = TeamIndex::new(tournament);
    for tier_id in tier_ids {
        let games = tournament
            .games
            .iter_mut()
            .filter(|game| game.get_tier_id() == tier_id);
        separate_poolmates(games.collect(), &team_index);
    }
}

fn advance_from_game(writer: &mut SlotWriter, game_index: usize) -> DomainResult<()> {
    let tournament = &mut *writer.tournament;
    remove_self_pairing(&mut tournament.games[game_index]);
    let game = &tournament.games[game_index];
    if let Some(side) = find_forfeiting_side(tournament, game) {
        record_forfeit(tournament, game.id, side)?;
    }
    let game = &writer.tournament.games[game_index];
    let slots = writer.resolve_slots(Some(game.id), |next_game, source| {
        find_advancing_team(game, next_game, source)
    });
    writer.fill_slots(&slots);
    Ok(())
}

fn find_advancing_team(game: &Game, next_game: &Game, source: &SlotSource) -> Option<TeamId> {
    let winning_side = get_confirmed_winning_side(game)?;
    let is_second_final =
        get_bracket_position(next_game)?.section == BracketSection::IfNecessaryFinal;
    match source {
        _ if is_second_final && has_unbeaten_team_won(game) => None,
        SlotSource::WinnerOf { .. } => game.get_participant(winning_side).team_id,
        _ => game.get_participant(winning_side.get_opponent()).team_id,
    }
}

/// Empties one side of a game that an assigned team has also reached through its results.
fn remove_self_pairing(game: &mut Game) {
    if game.home.team_id == game.away.team_id {
        let unlocked_side =
            iter_slots(game).find_map(|(side, slot)| (!slot.is_locked).then_some(side));
        game.get_participant_mut(unlocked_side.unwrap_or(Side::Away))
            .team_id = None;
    }
}

fn find_forfeiting_side(tournament: &Tournament, game: &Game) -> Option<Side> {
    let is_open = matches!(game.status, GameStatus::Scheduled | GameStatus::Live);
    if !is_open || !game.has_both_teams() {
        return None;
    }
    // If both teams have withdrawn, the home team advances and forfeits its next game.
    [Side::Away, Side::Home]
        .into_iter()
        .find(|side| has_withdrawn(tournament, game, *side))
}
