//! Pool games that the director adds, and whether a pool game counts in the standings.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::time_slots::{GameMove, check_playable, move_games};
use crate::errors::{DomainResult, InputError, build_invalid_value_error};
use crate::limits::Limit;
use crate::model::{Game, GameId, TeamId, TimeSlot, Tournament};
use crate::pools::build_pool_game;
use crate::scheduling::find_free_time_slots;

#[derive(Clone, Copy, Debug)]
pub struct NewGame {
    pub home_team_id: TeamId,
    pub away_team_id: TeamId,
    /// Defaults to an unscheduled game.
    pub time_slot: Option<TimeSlot>,
    /// Defaults to both teams.
    pub counts_in_standings: Option<StandingsInclusion>,
}

/// The sides for which a pool game counts in the standings.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct StandingsInclusion {
    pub home: bool,
    pub away: bool,
}

impl From<&Game> for StandingsInclusion {
    fn from(game: &Game) -> Self {
        Self {
            home: game.home.counts_in_standings,
            away: game.away.counts_in_standings,
        }
    }
}

/// Adds a pool game between two active teams of one division.
pub fn add_game(tournament: &mut Tournament, id: GameId, new_game: &NewGame) -> DomainResult<()> {
    add_unscheduled_game(tournament, id, new_game.home_team_id, new_game.away_team_id)?;
    if let Some(inclusion) = new_game.counts_in_standings {
        set_standings_inclusion(tournament, id, inclusion)?;
    }
    if let Some(time_slot) = new_game.time_slot {
        let game_move = GameMove {
            game_id: id,
            field_id: Some(time_slot.field_id),
            start: Some(time_slot.start),
        };
        move_games(tournament, &[game_move])?;
    }
    Ok(())
}

/// Returns the free time slots for a game between two teams that is not added yet.
pub fn find_new_game_time_slots(
    tournament: &Tournament,
    home_team_id: TeamId,
    away_team_id: TeamId,
    now: Timestamp,
) -> DomainResult<Vec<TimeSlot>> {
    let mut candidate = tournament.clone();
    let id = GameId::derive(tournament.event.id.0, "candidate game");
    add_unscheduled_game(&mut candidate, id, home_team_id, away_team_id)?;
    find_free_time_slots(&candidate, id, now)
}

pub fn set_standings_inclusion(
    tournament: &mut Tournament,
    id: GameId,
    inclusion: StandingsInclusion,
) -> DomainResult<()> {
    let game = tournament.get_game_mut(id)?;
    if !game.is_pool_game() {
        let reason = format!("game {id} is not a pool game");
        return Err(build_invalid_value_error("gameId", reason));
    }
    game.home.counts_in_standings = inclusion.home;
    game.away.counts_in_standings = inclusion.away;
    Ok(())
}

fn add_unscheduled_game(
    tournament: &mut Tournament,
    id: GameId,
    home_team_id: TeamId,
    away_team_id: TeamId,
) -> DomainResult<()> {
    if tournament.get_game(id).is_ok() {
        return Err(InputError::DuplicateId { id: id.0 }.into());
    }
    Limit::GameCount.check(tournament.games.len() + 1)?;
    let home = tournament.get_team(home_team_id)?;
    let away = tournament.get_team(away_team_id)?;
    if home.id == away.id || home.division_id != away.division_id {
        let reason = format!(
            "team {} is not another team of division {}",
            away.id, home.division_id
        );
        return Err(build_invalid_value_error("awayTeamId", reason));
    }
    tournament.games.push(build_pool_game(id, home, away));
    check_playable(tournament, id)
}
