//! Warnings about a schedule. None of them prevents Apply or a move.

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use crate::model::{GameId, TeamId};

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Conflict {
    /// The game has no time slot.
    #[serde(rename_all = "camelCase")]
    UnscheduledGame { game_id: GameId },
    /// The team has neither a pool nor a game.
    #[serde(rename_all = "camelCase")]
    TeamWithoutPool { team_id: TeamId },
    /// A day is longer than `maxHoursPerDay`. `gameId` is its first game. Without `teamId`, the
    /// day is the longest path from an unfilled bracket slot of that game.
    #[serde(rename_all = "camelCase")]
    ExcessiveHours {
        #[schema(required)]
        team_id: Option<TeamId>,
        game_id: GameId,
        date: Date,
        hours: f64,
    },
    /// Two teams of one pool meet in their first bracket game.
    #[serde(rename_all = "camelCase")]
    PoolmateGame { game_id: GameId },
    /// The team plays more than `maxConsecutiveGames` pool games in a row.
    #[serde(rename_all = "camelCase")]
    ConsecutiveGames {
        team_id: TeamId,
        date: Date,
        game_count: i32,
    },
    #[serde(rename_all = "camelCase")]
    PoolGameOnLastDay { game_id: GameId },
    #[serde(rename_all = "camelCase")]
    BracketGameBeforeLastDay { game_id: GameId },
    /// The game is outside the event's dates or daily hours.
    #[serde(rename_all = "camelCase")]
    OutsideEventHours { game_id: GameId },
    /// The game is not on one of the director's pool days or bracket days.
    #[serde(rename_all = "camelCase")]
    DateNotAllowed { game_id: GameId },
    /// The field is not among those of the game's division.
    #[serde(rename_all = "camelCase")]
    FieldNotAllowed { game_id: GameId },
    #[serde(rename_all = "camelCase")]
    FieldClosed { game_id: GameId },
    #[serde(rename_all = "camelCase")]
    TeamUnavailable { game_id: GameId, team_id: TeamId },
    #[serde(rename_all = "camelCase")]
    LinkedTeamsOverlap {
        game_id: GameId,
        other_game_id: GameId,
    },
    /// Less than the turnover time separates two games on one field.
    #[serde(rename_all = "camelCase")]
    ShortTurnover {
        game_id: GameId,
        other_game_id: GameId,
    },
    /// The game has a time slot, but its source `otherGameId` has none.
    #[serde(rename_all = "camelCase")]
    UnscheduledSource {
        game_id: GameId,
        other_game_id: GameId,
    },
}
