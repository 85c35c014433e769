//! The decisions that wait for the director: unconfirmed scores and tiebreaker rulings.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;

use crate::model::{
    DivisionId, Game, GameId, GameStatus, PoolId, Side, SlotSource, TeamId, Tournament,
};
use crate::standings::{RulingCase, list_pending_rulings};

#[derive(Clone, Debug, PartialEq)]
pub enum ReviewSubject<'a> {
    Score(&'a Game),
    Ruling(RulingCase),
}

#[derive(Clone, Debug, PartialEq)]
pub struct PendingReview<'a> {
    pub subject: ReviewSubject<'a>,
    /// The earliest bracket game that lacks a team until this review is done.
    pub blocked_game: Option<&'a Game>,
}

/// The results that an unfilled bracket slot needs.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Dependency {
    Game(GameId),
    Pool(PoolId),
    AllPools(DivisionId),
}

/// Lists reviews by the start of the game that they block; then rulings; then scores, oldest first.
pub fn list_pending_reviews(tournament: &Tournament) -> Vec<PendingReview<'_>> {
    let blocked_games = index_blocked_games(tournament);
    let pool_ids: HashMap<TeamId, PoolId> = (tournament.teams.iter())
        .filter_map(|team| Some((team.id, team.pool_id?)))
        .collect();
    let scores = (tournament.games.iter())
        .filter(|game| game.status == GameStatus::FinalUnconfirmed)
        .sorted_by_key(|game| game.updated_at)
        .map(ReviewSubject::Score);
    (list_pending_rulings(tournament).into_iter())
        .map(ReviewSubject::Ruling)
        .chain(scores)
        .map(|subject| PendingReview {
            blocked_game: (list_dependencies(&subject, &pool_ids).iter())
                .filter_map(|dependency| blocked_games.get(dependency).copied())
                .min_by_key(|game| get_start_or_max(game)),
            subject,
        })
        .sorted_by_key(|review| {
            let start = review.blocked_game.map(get_start_or_max);
            (start.is_none(), start)
        })
        .collect()
}

/// Maps each dependency to the earliest game that has an unfilled slot with that dependency.
fn index_blocked_games(tournament: &Tournament) -> HashMap<Dependency, &Game> {
    (tournament.games.iter())
        .filter(|game| game.status == GameStatus::Scheduled)
        .cartesian_product(Side::BOTH)
        .filter_map(|(game, side)| Some((find_unmet_dependency(game, side)?, game)))
        .into_grouping_map()
        .min_by_key(|_, game| get_start_or_max(game))
}

fn find_unmet_dependency(game: &Game, side: Side) -> Option<Dependency> {
    let participant = game.get_participant(side);
    if participant.team_id.is_some() {
        return None;
    }
    match participant.bracket_slot.as_ref()?.source {
        SlotSource::WinnerOf { game_id } | SlotSource::LoserOf { game_id } => {
            Some(Dependency::Game(game_id))
        }
        SlotSource::PoolRank { pool_id, .. } => Some(Dependency::Pool(pool_id)),
        SlotSource::RankAcrossPools { .. } | SlotSource::OverallRank { .. } => {
            Some(Dependency::AllPools(game.division_id))
        }
        SlotSource::Team { .. } => None,
    }
}

/// Lists the dependencies that stay unmet while `subject` is pending.
fn list_dependencies(
    subject: &ReviewSubject<'_>,
    pool_ids: &HashMap<TeamId, PoolId>,
) -> Vec<Dependency> {
    let (division_id, subject_pool_ids) = match subject {
        ReviewSubject::Score(game) if !game.is_pool_game() => {
            return vec![Dependency::Game(game.id)];
        }
        ReviewSubject::Score(game) => {
            let team_pool_ids = (game.iter_team_ids()).filter_map(|id| pool_ids.get(&id).copied());
            (game.division_id, team_pool_ids.collect())
        }
        ReviewSubject::Ruling(ruling) => (ruling.division_id, Vec::from_iter(ruling.pool_id)),
    };
    (subject_pool_ids.into_iter().map(Dependency::Pool))
        .chain([Dependency::AllPools(division_id)])
        .collect()
}

fn get_start_or_max(game: &Game) -> Timestamp {
    (game.time_slot).map_or(Timestamp::MAX, |time_slot| time_slot.start)
}
