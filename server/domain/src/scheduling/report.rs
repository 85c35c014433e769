//! The findings of a dry run.

use std::collections::HashSet;

use itertools::Itertools;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::Conflict;
use super::itinerary::{DayMetrics, Itinerary, build_itineraries};
use super::validator::Validator;
use crate::brackets;
use crate::errors::DomainResult;
use crate::model::{Game, GameId, GameStatus, TeamId, Tournament};

#[derive(Clone, Debug, PartialEq)]
pub struct PlanReport {
    pub summary: PlanSummary,
    pub conflicts: Vec<Conflict>,
    pub team_days: Vec<TeamDay>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanSummary {
    pub unscheduled_game_count: usize,
    /// The time slots that teams spend waiting between games, summed over teams.
    pub idle_slot_count: i32,
    pub average_day_hours: f64,
    /// Includes the longest path from each unfilled bracket slot.
    pub longest_day_hours: f64,
    #[schema(required)]
    pub last_game_end: Option<Timestamp>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamDay {
    pub team_id: TeamId,
    pub date: Date,
    /// The team's known games, by start.
    pub game_ids: Vec<GameId>,
    /// From the first start to the last end, including bracket games that the team can reach.
    pub hours: f64,
    pub idle_slot_count: i32,
    /// True if the day can continue with a bracket game that the team has yet to reach.
    pub has_possible_games: bool,
}

/// Reports on the whole schedule. Live or final games and days that are over have no warnings.
pub fn build_report(tournament: &Tournament) -> DomainResult<PlanReport> {
    let validator = Validator::new(tournament)?;
    let games = &tournament.games;
    let mut conflicts = (games.iter().zip(&validator.graph.nodes))
        .filter(|(_, node)| node.is_pending)
        .map(|(game, _)| Conflict::UnscheduledGame { game_id: game.id })
        .collect_vec();
    let unscheduled_game_count = conflicts.len();
    conflicts.extend(list_teams_without_pool(tournament));

    let mut team_days = Vec::new();
    let mut longest_day_hours: f64 = 0.0;
    for itinerary in build_itineraries(tournament, &validator.graph) {
        for day in validator.list_days(&itinerary) {
            let day_games = list_games_on_date(&validator, &itinerary.known_games, day.date);
            if !day_games.iter().all(|&game| games[game].has_final_score()) {
                conflicts.extend(validator.list_day_conflicts(&itinerary, &day));
            }
            longest_day_hours = longest_day_hours.max(day.get_hours());
            let game_ids = day_games.iter().map(|&game| games[game].id).collect();
            team_days.extend(build_team_day(&validator, &itinerary, &day, game_ids));
        }
    }
    for game_id in brackets::find_poolmate_games(tournament) {
        conflicts.push(Conflict::PoolmateGame { game_id });
    }
    for game in games
        .iter()
        .positions(|game| game.status == GameStatus::Scheduled)
    {
        if let Some((field_id, time)) = validator.get_assignment(game) {
            conflicts.extend(validator.list_game_conflicts(game, field_id, time)?);
        }
    }

    let total_hours = team_days.iter().fold(0.0, |total, day| total + day.hours);
    let last_end = validator
        .times
        .iter()
        .flatten()
        .map(|time| time.interval.end)
        .max();
    let summary = PlanSummary {
        unscheduled_game_count,
        idle_slot_count: team_days.iter().map(|day| day.idle_slot_count).sum(),
        average_day_hours: total_hours / team_days.len().max(1) as f64,
        longest_day_hours,
        last_game_end: last_end.and_then(|second| Timestamp::from_second(second).ok()),
    };
    Ok(PlanReport {
        summary,
        conflicts,
        team_days,
    })
}

fn build_team_day(
    validator: &Validator,
    itinerary: &Itinerary,
    day: &DayMetrics,
    game_ids: Vec<GameId>,
) -> Option<TeamDay> {
    Some(TeamDay {
        team_id: itinerary.team_id?,
        date: day.date,
        game_ids,
        hours: day.get_hours(),
        idle_slot_count: day.idle_slot_count,
        has_possible_games: !list_games_on_date(validator, &itinerary.possible_games, day.date)
            .is_empty(),
    })
}

fn list_games_on_date(validator: &Validator, games: &[usize], date: Date) -> Vec<usize> {
    games
        .iter()
        .filter_map(|&game| Some((game, validator.times[game]?)))
        .filter(|(_, time)| time.date == date)
        .sorted_by_key(|(_, time)| time.interval)
        .map(|(game, _)| game)
        .collect()
}

fn list_teams_without_pool(tournament: &Tournament) -> Vec<Conflict> {
    let playing_team_ids: HashSet<_> = tournament
        .games
        .iter()
        .flat_map(Game::iter_team_ids)
        .collect();
    (tournament.teams.iter())
        .filter(|team| team.pool_id.is_none() && !team.is_withdrawn)
        .filter(|team| !playing_team_ids.contains(&team.id))
        .map(|team| Conflict::TeamWithoutPool { team_id: team.id })
        .collect()
}
