//! Withdrawal and replacement of a team that has games.

use itertools::Itertools;

use super::teams::{TeamAssignment, TeamDetails, create_team};
use crate::brackets::{has_team_played, replace_seeded_team};
use crate::errors::{DomainResult, SetupError};
use crate::model::{GameStatus, TeamId, Tournament};
use crate::results::record_forfeit;

/// Cancels the team's pool games or, once it has played, forfeits those that have not started.
///
/// A live game is played to its end. `brackets::advance_teams` forfeits the bracket games.
pub fn withdraw_team(tournament: &mut Tournament, id: TeamId) -> DomainResult<()> {
    let has_played = has_team_played(tournament, id);
    let team = tournament.get_team_mut(id)?;
    if team.is_withdrawn {
        return Ok(());
    }
    team.is_withdrawn = true;
    let pool_games = tournament
        .games
        .iter()
        .filter(|game| game.is_pool_game())
        .filter_map(|game| Some((game.id, game.find_side(id)?)))
        .collect_vec();
    for (game_id, side) in pool_games {
        let game = tournament.get_game_mut(game_id)?;
        if !has_played {
            // This includes a forfeit win over a team that withdrew earlier.
            game.status = GameStatus::Cancelled;
            game.score = None;
        } else if game.status == GameStatus::Scheduled {
            record_forfeit(tournament, game_id, side)?;
        }
    }
    Ok(())
}

/// Gives the pool, seed and games of a team that has not played to a new team.
///
/// The replaced team stays in the division as withdrawn, and keeps its followers.
pub fn replace_team(
    tournament: &mut Tournament,
    id: TeamId,
    replacement_id: TeamId,
    details: &TeamDetails,
) -> DomainResult<()> {
    if has_team_played(tournament, id) {
        return Err(SetupError::TeamHasPlayed { team_id: id }.into());
    }
    let team = tournament.get_team_mut(id)?;
    if team.is_withdrawn {
        return Err(SetupError::TeamWithdrawn { team_id: id }.into());
    }
    let assignment = TeamAssignment::from(&*team);
    team.is_withdrawn = true;
    team.pool_id = None;
    create_team(tournament, replacement_id, assignment, details)?;
    for game in &mut tournament.games {
        if let Some(side) = game.find_side(id) {
            game.get_participant_mut(side).team_id = Some(replacement_id);
        }
    }
    replace_seeded_team(tournament, id, replacement_id);
    Ok(())
}
