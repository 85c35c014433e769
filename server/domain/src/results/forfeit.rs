use crate::errors::{DomainResult, ResultError};
use crate::model::{GameId, GameStatus, Score, ScoreAuthor, Side, Tournament};

const DEFAULT_FORFEIT_RUNS: u8 = 7;

/// Stores a confirmed loss for `forfeiting_side`, replacing any score. Does not advance teams.
pub fn record_forfeit(
    tournament: &mut Tournament,
    game_id: GameId,
    forfeiting_side: Side,
) -> DomainResult<()> {
    let game = tournament.get_game_mut(game_id)?;
    if !game.has_both_teams() {
        return Err(ResultError::UndecidedTeams { game_id }.into());
    }
    let (home_runs, away_runs) = match forfeiting_side {
        Side::Home => (0, DEFAULT_FORFEIT_RUNS),
        Side::Away => (DEFAULT_FORFEIT_RUNS, 0),
    };
    game.status = GameStatus::Final;
    game.score = Some(Score {
        forfeited_by: Some(forfeiting_side),
        ..Score::new(home_runs, away_runs, ScoreAuthor::Director)
    });
    Ok(())
}
