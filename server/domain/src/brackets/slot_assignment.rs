//! The director's overrides of bracket slots.

use super::advancement::{CorrectionPolicy, advance_teams};
use super::queries::{is_game_needed, is_played, iter_slots};
use crate::errors::{BracketError, DomainResult};
use crate::model::{BracketSlot, Game, GameId, GameStatus, Side, TeamId, Tournament};

pub fn is_assignable(tournament: &Tournament, game: &Game) -> bool {
    is_game_needed(tournament, game) && !is_played(tournament, game)
}

/// Locks `team_id` into one side of a game that has not been played. If the team holds another
/// seed, the team that it displaces takes that seed.
pub fn assign_slot(
    tournament: &mut Tournament,
    game_id: GameId,
    side: Side,
    team_id: TeamId,
    policy: Option<CorrectionPolicy>,
) -> DomainResult<()> {
    let game = tournament.get_game(game_id)?;
    let team = tournament.get_team(team_id)?;
    if !is_assignable(tournament, game) {
        return Err(BracketError::SlotNotAssignable { game_id }.into());
    }
    if team.is_withdrawn || team.division_id != game.division_id {
        return Err(BracketError::IneligibleTeam { team_id }.into());
    }
    if let Some(game_id) = find_conflicting_game(tournament, game, side, team_id) {
        return Err(BracketError::TeamAlreadyAssigned { team_id, game_id }.into());
    }

    let game = tournament.get_game_mut(game_id)?;
    get_slot_mut(game, side)?.is_locked = true;
    game.get_participant_mut(side).team_id = Some(team_id);
    if game.has_started() {
        // The result is the forfeit of a withdrawn team.
        game.status = GameStatus::Scheduled;
        game.score = None;
    }
    advance_teams(tournament, policy)
}

/// Returns a slot that was assigned or kept as played to the team that its source yields.
pub fn release_slot(
    tournament: &mut Tournament,
    game_id: GameId,
    side: Side,
    policy: Option<CorrectionPolicy>,
) -> DomainResult<()> {
    get_slot_mut(tournament.get_game_mut(game_id)?, side)?.is_locked = false;
    advance_teams(tournament, policy)
}

fn get_slot_mut(game: &mut Game, side: Side) -> DomainResult<&mut BracketSlot> {
    let game_id = game.id;
    game.get_participant_mut(side)
        .bracket_slot
        .as_mut()
        .ok_or_else(|| BracketError::NotBracketGame { game_id }.into())
}

/// Finds a game in which the team is the opponent, or holds an alternative to this slot (another
/// seed, or the other outcome of the same game) that it cannot leave.
fn find_conflicting_game(
    tournament: &Tournament,
    game: &Game,
    side: Side,
    team_id: TeamId,
) -> Option<GameId> {
    let source_game_id = game
        .get_participant(side)
        .bracket_slot
        .as_ref()?
        .source
        .get_game_id();
    if game.find_side(team_id) == Some(side.get_opponent()) {
        return Some(game.id);
    }
    let holds_fixed_alternative = |other: &Game| {
        iter_slots(other).any(|(other_side, slot)| {
            other.get_participant(other_side).team_id == Some(team_id)
                && slot.source.get_game_id() == source_game_id
                && (slot.is_locked || is_played(tournament, other))
        })
    };
    tournament
        .iter_division_games(game.division_id)
        .find(|other| other.id != game.id && holds_fixed_alternative(other))
        .map(|other| other.id)
}
