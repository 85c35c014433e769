//! The decisions that wait for the director: unconfirmed scores and tiebreaker rulings.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;

use crate::brackets::{Dependency, list_game_dependencies};
use crate::model::{Game, GameStatus, PoolId, Side, TeamId, Tournament};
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

/// Lists reviews by the start of the game that they block; then rulings; then scores, oldest first.
pub fn list_pending_reviews(tournament: &Tournament) -> Vec<PendingReview<'_>> {
    let blocked_games = index_blocked_games(tournament);
    let pool_ids = tournament.index_team_pools();
    let scores = tournament
        .games
        .iter()
        .filter(|game| game.status == GameStatus::FinalUnconfirmed)
        .sorted_by_key(|game| game.updated_at)
        .map(ReviewSubject::Score);
    list_pending_rulings(tournament)
        .into_iter()
        .map(ReviewSubject::Ruling)
        .chain(scores)
        .map(|subject| PendingReview {
            blocked_game: list_dependencies(&subject, &pool_ids)
                .iter()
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
    tournament
        .games
        .iter()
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
    Dependency::from_source(&participant.bracket_slot.as_ref()?.source, game.division_id)
}

/// Lists the dependencies that stay unmet while `subject` is pending.
fn list_dependencies(
    subject: &ReviewSubject<'_>,
    pool_ids: &HashMap<TeamId, PoolId>,
) -> Vec<Dependency> {
    match subject {
        ReviewSubject::Score(game) => list_game_dependencies(game, pool_ids),
        ReviewSubject::Ruling(ruling) => ruling
            .pool_id
            .map(Dependency::Pool)
            .into_iter()
            .chain([Dependency::AllPools(ruling.division_id)])
            .collect(),
    }
}

fn get_start_or_max(game: &Game) -> Timestamp {
    game.time_slot
        .map_or(Timestamp::MAX, |time_slot| time_slot.start)
}
