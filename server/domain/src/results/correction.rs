//! The preview of what a corrected result does to later games.

use std::iter::zip;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{ResultChange, change_result};
use crate::brackets::{CorrectionPolicy, get_drawn_team_ids, is_played};
use crate::errors::DomainResult;
use crate::model::{Game, GameId, TeamId, Tournament};

/// The two teams of a game. `None` is an unfilled bracket slot.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Matchup {
    #[schema(required)]
    pub home_team_id: Option<TeamId>,
    #[schema(required)]
    pub away_team_id: Option<TeamId>,
}

impl From<&Game> for Matchup {
    fn from(game: &Game) -> Self {
        Self {
            home_team_id: game.home.team_id,
            away_team_id: game.away.team_id,
        }
    }
}

/// A later game that would lose a team or its score.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AffectedGame {
    pub game_id: GameId,
    /// True when the correction is refused for this game unless it has a policy.
    pub has_started: bool,
    pub before: Matchup,
    pub after: Matchup,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CorrectionPreview {
    /// The games as they change if every started one is replayed.
    pub affected_games: Vec<AffectedGame>,
}

/// Lists the later games that `change` affects. Filling an empty bracket slot affects no game.
pub fn preview_correction(
    tournament: &Tournament,
    game_id: GameId,
    change: ResultChange,
) -> DomainResult<CorrectionPreview> {
    let mut replayed = tournament.clone();
    change_result(
        &mut replayed,
        game_id,
        change,
        Some(CorrectionPolicy::Replay),
    )?;
    // A change of result neither adds, removes nor reorders games.
    let affected_games = tournament
        .games
        .iter()
        .zip(&replayed.games)
        .filter(|(before, after)| before.id != game_id && is_affected(before, after))
        .map(|(before, after)| AffectedGame {
            game_id: before.id,
            has_started: is_played(tournament, before),
            before: before.into(),
            after: after.into(),
        })
        .collect();
    Ok(CorrectionPreview { affected_games })
}

fn is_affected(before: &Game, after: &Game) -> bool {
    let loses_team = zip(get_drawn_team_ids(before), get_drawn_team_ids(after))
        .any(|(old_team_id, new_team_id)| old_team_id.is_some() && old_team_id != new_team_id);
    loses_team || (before.has_started() && !after.has_started())
}
