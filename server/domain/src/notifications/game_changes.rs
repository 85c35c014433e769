use std::collections::{HashMap, HashSet};

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::brackets::is_game_needed;
use crate::model::{
    EventState, Game, GameId, GameStatus, Participant, TeamId, TimeSlot, Tournament,
};

/// A change to one game. It stores names, so it still reads correctly after later edits.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub kind: NotificationKind,
    pub game_id: GameId,
    /// The teams whose followers receive the notification.
    pub recipient_team_ids: Vec<TeamId>,
    /// The known teams of the game: one while the other bracket slot is unfilled.
    pub teams: Vec<NamedTeam>,
    pub previous_time_slot: Option<NamedTimeSlot>,
    pub time_slot: Option<NamedTimeSlot>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NotificationKind {
    Moved,
    Postponed,
    /// An unscheduled, postponed or cancelled game received a time slot.
    Scheduled,
    Cancelled,
    /// The team filled a bracket slot, or a game was added for it.
    Assigned,
}

impl NotificationKind {
    /// True for changes of field or time. Other kinds appear only in the Inbox.
    pub fn is_alert(self) -> bool {
        self != Self::Assigned
    }
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct NamedTeam {
    pub id: TeamId,
    pub name: String,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NamedTimeSlot {
    pub field_name: String,
    pub start: Timestamp,
}

/// Returns at most one notification per game that differs between `before` and `after`.
pub fn derive_notifications(before: &Tournament, after: &Tournament) -> Vec<Notification> {
    // A corrected time zone changes every instant but no time that families read.
    let is_time_zone_change = before.event.venue.time_zone != after.event.venue.time_zone;
    if before.event.state == EventState::Draft || is_time_zone_change {
        return Vec::new();
    }
    let previous_games: HashMap<GameId, &Game> =
        before.games.iter().map(|game| (game.id, game)).collect();
    let discarded_games = list_discarded_games(before, after);
    after
        .games
        .iter()
        .chain(&discarded_games)
        .filter_map(|game| {
            derive_game_notification(after, previous_games.get(&game.id).copied(), game)
        })
        .collect()
}

/// Returns the open games that `after` no longer has, without their time slots. A tier discards
/// its games to generate them again, so followers are told of a postponement.
fn list_discarded_games(before: &Tournament, after: &Tournament) -> Vec<Game> {
    let game_ids: HashSet<GameId> = after.games.iter().map(|game| game.id).collect();
    before
        .games
        .iter()
        .filter(|game| !game_ids.contains(&game.id) && !game.is_complete())
        .map(|game| Game {
            time_slot: None,
            ..game.clone()
        })
        .collect()
}

fn derive_game_notification(
    tournament: &Tournament,
    previous: Option<&Game>,
    game: &Game,
) -> Option<Notification> {
    let (kind, recipient_team_ids) =
        match previous.and_then(|previous| classify_schedule_change(previous, game)) {
            Some(kind) => (kind, game.iter_team_ids().collect()),
            None => (
                NotificationKind::Assigned,
                list_assigned_team_ids(previous, game),
            ),
        };
    if recipient_team_ids.is_empty() || !is_game_needed(tournament, game) {
        return None;
    }
    let previous_time_slot = previous
        .and_then(get_active_time_slot)
        .filter(|_| kind.is_alert());
    Some(Notification {
        kind,
        game_id: game.id,
        recipient_team_ids,
        teams: [&game.home, &game.away]
            .into_iter()
            .filter_map(|participant| name_team(tournament, participant))
            .collect(),
        previous_time_slot: previous_time_slot
            .and_then(|time_slot| name_time_slot(tournament, time_slot)),
        time_slot: get_active_time_slot(game)
            .and_then(|time_slot| name_time_slot(tournament, time_slot)),
    })
}

fn classify_schedule_change(previous: &Game, game: &Game) -> Option<NotificationKind> {
    if game.status == GameStatus::Cancelled {
        return (previous.status != GameStatus::Cancelled).then_some(NotificationKind::Cancelled);
    }
    match (get_active_time_slot(previous), game.time_slot) {
        (Some(old), Some(new)) if old != new => Some(NotificationKind::Moved),
        (Some(_), None) => Some(NotificationKind::Postponed),
        (None, Some(_)) => Some(NotificationKind::Scheduled),
        _ => None,
    }
}

fn list_assigned_team_ids(previous: Option<&Game>, game: &Game) -> Vec<TeamId> {
    if game.is_complete() {
        return Vec::new();
    }
    game.iter_team_ids()
        .filter(|team_id| previous.is_none_or(|previous| previous.find_side(*team_id).is_none()))
        .collect()
}

fn get_active_time_slot(game: &Game) -> Option<TimeSlot> {
    game.time_slot
        .filter(|_| game.status != GameStatus::Cancelled)
}

fn name_team(tournament: &Tournament, participant: &Participant) -> Option<NamedTeam> {
    let team = tournament.get_team(participant.team_id?).ok()?;
    Some(NamedTeam {
        id: team.id,
        name: team.name.clone(),
    })
}

fn name_time_slot(tournament: &Tournament, time_slot: TimeSlot) -> Option<NamedTimeSlot> {
    let field = tournament.get_field(time_slot.field_id).ok()?;
    Some(NamedTimeSlot {
        field_name: field.name.clone(),
        start: time_slot.start,
    })
}
