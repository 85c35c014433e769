use crate::errors::{DomainResult, ResultError};
use crate::model::{GameId, GameStatus, Score, ScoreAuthor, Side, Tournament};
use crate::rules::get_forfeit_runs;

/// Stores a confirmed loss for `forfeiting_side`, replacing any score. Does not advance teams.
pub fn record_forfeit(
    tournament: &mut Tournament,
    game_id: GameId,
    forfeiting_side: Side,
) -> DomainResult<()> {
    let forfeit_runs = get_forfeit_runs(tournament, tournament.get_game(game_id)?.division_id);
    let game = tournament.get_game_mut(game_id)?;
    if !game.has_both_teams() {
        return Err(ResultError::UndecidedTeams { game_id }.into());
    }
    let (home_runs, away_runs) = match forfeiting_side {
        Side::Home => (0, forfeit_runs),
        Side::Away => (forfeit_runs, 0),
    };
    game.status = GameStatus::Final;
    game.score = Some(Score {
        forfeited_by: Some(forfeiting_side),
        ..Score::new(home_runs, away_runs, ScoreAuthor::Director)
    });
    Ok(())
}
