//! The pool games of a division, indexed by team.

use std::collections::HashMap;

use itertools::Itertools;
use num_rational::Rational64;
use serde::Serialize;
use utoipa::ToSchema;

use crate::model::{DivisionId, GameId, GameStatus, Score, Side, TeamId, Tournament};

/// A final score from the perspective of one team.
#[derive(Clone, Copy)]
pub(super) struct GameResult {
    pub game_id: GameId,
    pub team_id: TeamId,
    pub opponent_id: TeamId,
    pub side: Side,
    pub score: Score,
    pub counts_for_opponent: bool,
}

/// The pool games that count for one team.
#[derive(Default)]
pub(super) struct TeamGames {
    /// Confirmed and unconfirmed finals, in order of start time.
    pub results: Vec<GameResult>,
    pub has_open_game: bool,
    pub has_unconfirmed_result: bool,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamRecord {
    pub wins: u32,
    pub losses: u32,
    pub ties: u32,
    pub runs_for: u32,
    pub runs_against: u32,
    /// Losses by forfeit, which `losses` includes.
    pub forfeit_count: u32,
}

/// A team has an entry only if a pool game of any status counts for it.
pub(super) fn index_team_games(
    tournament: &Tournament,
    division_id: DivisionId,
) -> HashMap<TeamId, TeamGames> {
    let pool_games = tournament
        .iter_division_games(division_id)
        .filter(|game| game.is_pool_game())
        .sorted_by_key(|game| (game.time_slot.map(|time_slot| time_slot.start), game.id));
    let mut index: HashMap<TeamId, TeamGames> = HashMap::new();
    for (game, side) in pool_games.cartesian_product(Side::BOTH) {
        let participant = game.get_participant(side);
        let opponent = game.get_participant(side.get_opponent());
        let (Some(team_id), Some(opponent_id)) = (participant.team_id, opponent.team_id) else {
            continue;
        };
        if !participant.counts_in_standings {
            continue;
        }
        let team_games = index.entry(team_id).or_default();
        team_games.has_open_game |= !game.is_complete();
        team_games.has_unconfirmed_result |= game.status == GameStatus::FinalUnconfirmed;
        if let Some(score) = game.score.filter(|_| game.has_final_score()) {
            team_games.results.push(GameResult {
                game_id: game.id,
                team_id,
                opponent_id,
                side,
                score,
                counts_for_opponent: opponent.counts_in_standings,
            });
        }
    }
    index
}

impl GameResult {
    pub fn get_runs_for(&self) -> u8 {
        self.score.get_runs(self.side)
    }

    pub fn get_runs_against(&self) -> u8 {
        self.score.get_runs(self.side.get_opponent())
    }

    pub fn is_win(&self) -> bool {
        self.score.get_winning_side() == Some(self.side)
    }
}

impl TeamRecord {
    pub(super) fn from_results(results: &[GameResult]) -> Self {
        let mut record = Self::default();
        for result in results {
            match result.score.get_winning_side() {
                Some(side) if side == result.side => record.wins += 1,
                Some(_) => record.losses += 1,
                None => record.ties += 1,
            }
            record.runs_for += u32::from(result.get_runs_for());
            record.runs_against += u32::from(result.get_runs_against());
            record.forfeit_count += u32::from(result.score.forfeited_by == Some(result.side));
        }
        record
    }

    pub fn count_games(&self) -> u32 {
        self.wins + self.losses + self.ties
    }

    /// Counts a tie as half a win. Returns `None` without games.
    pub(super) fn compute_win_percentage(&self) -> Option<Rational64> {
        divide_exactly(
            i64::from(2 * self.wins + self.ties),
            i64::from(2 * self.count_games()),
        )
    }
}

/// Returns `None` when `denominator` is zero.
pub(super) fn divide_exactly(numerator: i64, denominator: i64) -> Option<Rational64> {
    (denominator != 0).then(|| Rational64::new(numerator, denominator))
}
