//! The status changes that directors and slips share.

use super::ScoreInput;
use crate::brackets::is_game_needed;
use crate::errors::{DomainResult, ResultError};
use crate::events::AllowedStates;
use crate::model::{GameId, GameStatus, ScoreAuthor, Tournament};

/// Makes a scheduled game live. A game that has already started stays as it is.
pub fn start_game(tournament: &mut Tournament, game_id: GameId) -> DomainResult<()> {
    check_game_is_playable(tournament, game_id)?;
    let game = tournament.get_game_mut(game_id)?;
    if game.status == GameStatus::Scheduled {
        game.status = GameStatus::Live;
    }
    Ok(())
}

/// Stores a running or final score. A final is confirmed only if its author is the director.
pub(super) fn record_score(
    tournament: &mut Tournament,
    game_id: GameId,
    input: ScoreInput,
    author: ScoreAuthor,
) -> DomainResult<()> {
    let score = input.parse_score(author)?;
    check_game_is_playable(tournament, game_id)?;
    let game = tournament.get_game_mut(game_id)?;
    if input.is_final() && !game.is_pool_game() && score.get_winning_side().is_none() {
        return Err(ResultError::TiedBracketGame.into());
    }
    game.score = Some(score);
    game.status = match (input.is_final(), author) {
        (false, _) => GameStatus::Live,
        (true, ScoreAuthor::Slip) => GameStatus::FinalUnconfirmed,
        (true, ScoreAuthor::Director) => GameStatus::Final,
    };
    Ok(())
}

pub(super) fn check_event_accepts_results(tournament: &Tournament) -> DomainResult<()> {
    AllowedStates::Active.check(tournament.event.state)
}

pub(super) fn check_game_is_playable(tournament: &Tournament, game_id: GameId) -> DomainResult<()> {
    check_event_accepts_results(tournament)?;
    let game = tournament.get_game(game_id)?;
    if game.status == GameStatus::Cancelled {
        return Err(ResultError::CancelledGame { game_id }.into());
    }
    if !is_game_needed(tournament, game) {
        return Err(ResultError::UnneededGame { game_id }.into());
    }
    if !game.has_both_teams() {
        return Err(ResultError::UndecidedTeams { game_id }.into());
    }
    Ok(())
}
