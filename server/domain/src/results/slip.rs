//! What the holder of one field's slip can see and submit.

use jiff::Timestamp;

use super::transitions::{check_event_accepts_results, record_score};
use super::{Matchup, ScoreInput, start_game};
use crate::brackets::is_game_needed;
use crate::errors::{DomainResult, ResultError};
use crate::model::{FieldId, Game, GameId, GameStatus, ScoreAuthor, SlipSequence, Tournament};
use crate::text::parse_line;

const MAX_CLIENT_ID_LENGTH: usize = 64;
/// Bounds `Game::slip_sequences`. The least recently active client is evicted first.
const MAX_CLIENTS_PER_GAME: usize = 16;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct SlipSubmission {
    pub game_id: GameId,
    /// `None` starts the game without a score.
    pub score: Option<ScoreInput>,
    /// The teams that the umpire saw.
    pub matchup: Option<Matchup>,
    pub sequence: Option<SlipSequence>,
}

/// True while the event is public and not complete, and still has the field.
pub fn is_slip_active(tournament: &Tournament, field_id: FieldId) -> bool {
    check_event_accepts_results(tournament).is_ok() && tournament.get_field(field_id).is_ok()
}

/// Returns, by start time, the field's games of today and those of other days that are open.
pub fn list_slip_games(tournament: &Tournament, field_id: FieldId, now: Timestamp) -> Vec<&Game> {
    let mut games: Vec<&Game> = tournament
        .games
        .iter()
        .filter(|game| is_game_on_slip(tournament, game, field_id, now))
        .collect();
    games.sort_by_key(|game| game.time_slot.map(|time_slot| time_slot.start));
    games
}

/// Applies a submission, unless its client has already made the same or a later one for the game.
pub fn apply_slip_submission(
    tournament: &mut Tournament,
    field_id: FieldId,
    submission: &SlipSubmission,
    now: Timestamp,
) -> DomainResult<()> {
    let game_id = submission.game_id;
    let game = tournament
        .get_game(game_id)
        .ok()
        .filter(|game| is_game_on_slip(tournament, game, field_id, now))
        .ok_or(ResultError::GameNotOnSlip { game_id })?;
    if let Some(sequence) = &submission.sequence {
        parse_line("clientId", &sequence.client_id, MAX_CLIENT_ID_LENGTH)?;
        if is_superseded(game, sequence) {
            return Ok(());
        }
    }
    check_slip_may_change(game, submission)?;
    match align_score(game, submission)? {
        Some(score) => record_score(tournament, game_id, score, ScoreAuthor::Slip)?,
        None => start_game(tournament, game_id)?,
    }
    if let Some(sequence) = &submission.sequence {
        store_sequence(tournament.get_game_mut(game_id)?, sequence);
    }
    Ok(())
}

fn is_game_on_slip(
    tournament: &Tournament,
    game: &Game,
    field_id: FieldId,
    now: Timestamp,
) -> bool {
    let Some(time_slot) = game.time_slot.filter(|slot| slot.field_id == field_id) else {
        return false;
    };
    let venue = &tournament.event.venue;
    let is_today = venue.get_local_date(time_slot.start) == venue.get_local_date(now);
    let is_due = time_slot.start < now || game.status != GameStatus::Scheduled;
    is_today || (is_due && !game.is_complete() && is_game_needed(tournament, game))
}

fn check_slip_may_change(game: &Game, submission: &SlipSubmission) -> Result<(), ResultError> {
    let game_id = game.id;
    if game.status == GameStatus::Final {
        return Err(ResultError::ScoreConfirmed { game_id });
    }
    if game.has_final_score() && submission.score.is_some_and(|score| !score.is_final()) {
        return Err(ResultError::GameAlreadyFinal { game_id });
    }
    Ok(())
}

/// Returns the score for the game's current sides, which may have swapped since the umpire saw them.
fn align_score(
    game: &Game,
    submission: &SlipSubmission,
) -> Result<Option<ScoreInput>, ResultError> {
    let Some(matchup) = submission.matchup.filter(|matchup| *matchup != game.into()) else {
        return Ok(submission.score);
    };
    if [matchup.away_team_id, matchup.home_team_id] != [game.home.team_id, game.away.team_id] {
        return Err(ResultError::StaleTeams { game_id: game.id });
    }
    Ok(submission.score.map(|score| ScoreInput {
        home_runs: score.away_runs,
        away_runs: score.home_runs,
        home_defensive_outs: score.away_defensive_outs,
        away_defensive_outs: score.home_defensive_outs,
        is_final: score.is_final,
    }))
}

fn is_superseded(game: &Game, submitted: &SlipSequence) -> bool {
    game.slip_sequences.iter().any(|accepted| {
        accepted.client_id == submitted.client_id && accepted.sequence >= submitted.sequence
    })
}

fn store_sequence(game: &mut Game, submitted: &SlipSequence) {
    let sequences = &mut game.slip_sequences;
    sequences.retain(|accepted| accepted.client_id != submitted.client_id);
    sequences.push(submitted.clone());
    if sequences.len() > MAX_CLIENTS_PER_GAME {
        sequences.remove(0);
    }
}
