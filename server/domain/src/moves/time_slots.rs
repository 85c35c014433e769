//! Moves, postponements and cancellations.

use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};

use crate::errors::{DomainResult, SetupError, build_blank_value_error, build_invalid_value_error};
use crate::limits::check_range;
use crate::model::{EventState, FieldId, Game, GameId, GameStatus, TimeSlot, Tournament};
use crate::scheduling::{Conflict, validate_games};

const MAX_MOVE_COUNT: f64 = 2.0;
/// Admits any make-up date and rejects a mistyped year.
const MAX_DAYS_FROM_EVENT: i64 = 180;

/// A field or start that is `None` keeps its current value.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct GameMove {
    pub game_id: GameId,
    pub field_id: Option<FieldId>,
    pub start: Option<Timestamp>,
}

/// Moves one or two games and returns the warnings. Only the final state is validated, so two
/// games can swap. Moving a cancelled game schedules it again.
///
/// A warning about a team's day is omitted if the move does not change it.
pub fn move_games(tournament: &mut Tournament, moves: &[GameMove]) -> DomainResult<Vec<Conflict>> {
    check_move_count(moves.len())?;
    let game_ids = moves
        .iter()
        .map(|game_move| game_move.game_id)
        .collect_vec();
    if let Some(game_id) = game_ids.iter().duplicates().next() {
        let reason = format!("gameId {game_id} occurs twice");
        return Err(build_invalid_value_error("moves", reason));
    }
    let earlier_conflicts = validate_games(tournament, &game_ids).unwrap_or_default();
    for game_move in moves {
        apply_move(tournament, game_move)?;
    }
    let mut conflicts = validate_games(tournament, &game_ids)?;
    conflicts
        .retain(|conflict| !(is_about_team_day(conflict) && earlier_conflicts.contains(conflict)));
    Ok(conflicts)
}

pub fn check_move_count(move_count: usize) -> DomainResult<()> {
    check_range("moves", move_count as f64, 1.0..=MAX_MOVE_COUNT)?;
    Ok(())
}

/// Removes the game's time slot. A live game is suspended and keeps its running score.
pub fn postpone_game(tournament: &mut Tournament, game_id: GameId) -> DomainResult<()> {
    check_playable(tournament, game_id)?;
    let state = tournament.event.state;
    let game = tournament.get_game_mut(game_id)?;
    game.status = GameStatus::Scheduled;
    set_time_slot(game, None, state);
    Ok(())
}

/// The game keeps its position in the schedule, but no longer occupies its field or its teams.
pub fn cancel_game(tournament: &mut Tournament, game_id: GameId) -> DomainResult<()> {
    let game = tournament.get_game_mut(game_id)?;
    check_unfinished(game)?;
    game.status = GameStatus::Cancelled;
    game.score = None;
    Ok(())
}

/// Refuses a game that has a final score or a withdrawn team.
pub(super) fn check_playable(tournament: &Tournament, game_id: GameId) -> DomainResult<()> {
    let game = tournament.get_game(game_id)?;
    check_unfinished(game)?;
    for team_id in game.iter_team_ids() {
        if game.status != GameStatus::Live && tournament.get_team(team_id)?.is_withdrawn {
            return Err(SetupError::TeamWithdrawn { team_id }.into());
        }
    }
    Ok(())
}

fn apply_move(tournament: &mut Tournament, game_move: &GameMove) -> DomainResult<()> {
    check_playable(tournament, game_move.game_id)?;
    let time_slot = resolve_time_slot(tournament, game_move)?;
    let state = tournament.event.state;
    let game = tournament.get_game_mut(game_move.game_id)?;
    if game.status == GameStatus::Cancelled {
        game.status = GameStatus::Scheduled;
    }
    set_time_slot(game, Some(time_slot), state);
    Ok(())
}

fn resolve_time_slot(tournament: &Tournament, game_move: &GameMove) -> DomainResult<TimeSlot> {
    let current = tournament.get_game(game_move.game_id)?.time_slot;
    let field_id = game_move.field_id.or(current.map(|slot| slot.field_id));
    let field_id = field_id.ok_or_else(|| build_blank_value_error("fieldId"))?;
    let start = game_move.start.or(current.map(|slot| slot.start));
    let start = start.ok_or_else(|| build_blank_value_error("start"))?;
    tournament.get_field(field_id)?;

    let event = &tournament.event;
    let offset = event
        .venue
        .get_local_date(start)
        .duration_since(event.start_date);
    if offset.abs() > SignedDuration::from_hours(24 * MAX_DAYS_FROM_EVENT) {
        let max_days = MAX_DAYS_FROM_EVENT;
        return Err(SetupError::StartOutOfRange { start, max_days }.into());
    }
    // Schedules show whole minutes, so a difference in seconds must not count as a move.
    let seconds = SignedDuration::new(start.as_second() % 60, start.subsec_nanosecond());
    Ok(TimeSlot {
        field_id,
        start: start - seconds,
    })
}

fn set_time_slot(game: &mut Game, time_slot: Option<TimeSlot>, state: EventState) {
    if state != EventState::Draft && game.time_slot != time_slot {
        let last_public_time_slot = game.time_slot.or(game.previous_time_slot);
        game.previous_time_slot = last_public_time_slot.filter(|slot| Some(*slot) != time_slot);
    }
    game.time_slot = time_slot;
}

fn is_about_team_day(conflict: &Conflict) -> bool {
    matches!(
        conflict,
        Conflict::ConsecutiveGames { .. } | Conflict::ExcessiveHours { .. }
    )
}

fn check_unfinished(game: &Game) -> DomainResult<()> {
    if game.has_final_score() {
        return Err(SetupError::GameHasFinalScore { game_id: game.id }.into());
    }
    Ok(())
}
