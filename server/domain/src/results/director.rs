//! What the director can do to a game's result.

use serde::Deserialize;
use utoipa::ToSchema;

use super::transitions::{check_event_accepts_results, check_game_is_playable, record_score};
use super::{RunTotals, ScoreInput, record_forfeit};
use crate::brackets::{CorrectionPolicy, advance_teams};
use crate::errors::{DomainResult, ResultError};
use crate::model::{GameId, GameStatus, ScoreAuthor, Side, Tournament};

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
    advance_teams(tournament, policy)
}

/// Confirms a final score if it still equals `expected`, the score that the director saw.
pub fn confirm_score(
    tournament: &mut Tournament,
    game_id: GameId,
    expected: RunTotals,
) -> DomainResult<()> {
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
