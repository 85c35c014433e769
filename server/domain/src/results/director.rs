//! What the director can do to a game's result.

use std::collections::BTreeSet;

use serde::Deserialize;
use utoipa::ToSchema;

use super::score_input::MAX_RUNS;
use super::transitions::{check_event_accepts_results, check_game_is_playable, record_score};
use super::{RunTotals, ScoreInput, record_forfeit};
use crate::brackets::{CorrectionPolicy, advance_teams, is_game_needed};
use crate::errors::{DomainError, DomainResult, ResultError, SchedulingError};
use crate::limits::check_range;
use crate::model::{GameId, GameStatus, ScoreAuthor, Side, Tournament};
use crate::scheduling::validate_games;

/// The new result of a game.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum ResultChange {
    Score {
        score: ScoreInput,
    },
    #[serde(rename_all = "camelCase")]
    Forfeit {
        forfeited_by: Side,
    },
    /// Removes the score and makes the game `scheduled` again.
    Reset,
}

/// Replaces the result of a game and recomputes every bracket slot that depends on it.
///
/// Without a `policy`, refuses a change that would replace a team in a game that has started.
pub fn change_result(
    tournament: &mut Tournament,
    game_id: GameId,
    change: ResultChange,
    policy: Option<CorrectionPolicy>,
) -> DomainResult<()> {
    let previous_upcoming_ids = collect_upcoming_game_ids(tournament);
    match change {
        ResultChange::Score { score } => {
            record_score(tournament, game_id, score, ScoreAuthor::Director)?;
        }
        ResultChange::Forfeit { forfeited_by } => {
            check_game_is_playable(tournament, game_id)?;
            record_forfeit(tournament, game_id, forfeited_by)?;
        }
        ResultChange::Reset => reset_game(tournament, game_id)?,
    }
    advance_teams(tournament, policy)?;
    for reopened_id in collect_upcoming_game_ids(tournament).difference(&previous_upcoming_ids) {
        postpone_if_overlapping(tournament, *reopened_id)?;
    }
    Ok(())
}

/// Confirms a final score if it still equals `expected`, the score that the director saw.
pub fn confirm_score(
    tournament: &mut Tournament,
    game_id: GameId,
    expected: RunTotals,
) -> DomainResult<()> {
    check_range("homeRuns", expected.home_runs, 0..=MAX_RUNS)?;
    check_range("awayRuns", expected.away_runs, 0..=MAX_RUNS)?;
    check_game_is_playable(tournament, game_id)?;
    let game = tournament.get_game_mut(game_id)?;
    let final_score = game.score.filter(|_| game.has_final_score());
    let actual = final_score.map(RunTotals::from);
    if actual != Some(expected) {
        return Err(ResultError::StaleScore {
            game_id,
            expected,
            actual,
        }
        .into());
    }
    game.status = GameStatus::Final;
    advance_teams(tournament, None)
}

fn reset_game(tournament: &mut Tournament, game_id: GameId) -> DomainResult<()> {
    check_event_accepts_results(tournament)?;
    let game = tournament.get_game_mut(game_id)?;
    if game.has_started() {
        game.status = GameStatus::Scheduled;
        game.score = None;
    }
    Ok(())
}

fn collect_upcoming_game_ids(tournament: &Tournament) -> BTreeSet<GameId> {
    tournament
        .games
        .iter()
        .filter(|game| game.status == GameStatus::Scheduled && is_game_needed(tournament, game))
        .map(|game| game.id)
        .collect()
}

/// Another game may have taken the time slot while this one was final or not needed.
fn postpone_if_overlapping(tournament: &mut Tournament, game_id: GameId) -> DomainResult<()> {
    if let Err(DomainError::Scheduling(
        SchedulingError::FieldConflict { .. } | SchedulingError::TeamConflict { .. },
    )) = validate_games(tournament, &[game_id])
    {
        let game = tournament.get_game_mut(game_id)?;
        game.previous_time_slot = game.time_slot.take();
    }
    Ok(())
}
