//! The games that one team attends, and the length and idle time of its days.

use std::collections::{BTreeSet, HashMap};

use itertools::Itertools;
use jiff::civil::Date;
use serde::Serialize;

use super::calendar::{GameTime, Interval, TURNOVER_SECONDS};
use super::graph::{GameGraph, GameNode};
use crate::model::{DivisionId, Game, GameId, PoolId, SlotSource, TeamId, Tournament};

/// The games of one team, or of whichever team fills a bracket game's unfilled slot.
#[derive(Serialize)]
pub struct Itinerary {
    pub team_id: Option<TeamId>,
    pub known_games: Vec<usize>,
    /// The bracket games that the team can enter directly.
    pub next_games: Vec<usize>,
    /// `next_games` and every game that they lead to.
    pub possible_games: Vec<usize>,
}

/// One date of an itinerary, on its longest possible path through the brackets.
#[derive(Clone, Copy)]
pub struct DayMetrics {
    pub date: Date,
    pub first_game: usize,
    pub on_site: Interval,
    pub idle_slot_count: i32,
    /// The largest number of pool games in a row.
    pub consecutive_game_count: i32,
}

impl DayMetrics {
    pub fn get_hours(&self) -> f64 {
        (self.on_site.end - self.on_site.start) as f64 / 3600.0
    }
}

/// A game index with its time.
pub type TimedGame = (usize, GameTime);

impl Itinerary {
    /// Measures each date that has a known game. `buffer` avoids an allocation per call.
    pub fn measure_days<'a>(
        &'a self,
        nodes: &'a [GameNode],
        times: &'a [Option<GameTime>],
        buffer: &'a mut Vec<TimedGame>,
    ) -> impl Iterator<Item = DayMetrics> {
        buffer.clear();
        buffer.extend(
            self.known_games
                .iter()
                .filter_map(|&game| Some((game, times[game]?))),
        );
        buffer.sort_unstable_by_key(|(_, time)| time.interval.start);
        buffer
            .chunk_by(|(_, first), (_, second)| first.date == second.date)
            .map(|games| self.measure_day(nodes, times, games))
    }

    fn measure_day(
        &self,
        nodes: &[GameNode],
        times: &[Option<GameTime>],
        games: &[TimedGame],
    ) -> DayMetrics {
        let (first_game, GameTime { date, interval }) = games[0];
        let slot_seconds = nodes[first_game].game_seconds + TURNOVER_SECONDS;
        let count_idle_slots = |end: i64, next_start: i64| {
            (next_start - end - TURNOVER_SECONDS).max(0) as i32 / slot_seconds as i32
        };
        let mut day = DayMetrics {
            date,
            first_game,
            on_site: interval,
            idle_slot_count: 0,
            consecutive_game_count: 0,
        };
        let mut run_length = 0;
        for &(game, time) in games {
            let idle_slot_count = count_idle_slots(day.on_site.end, time.interval.start);
            if idle_slot_count > 0 {
                run_length = 0;
            }
            run_length += i32::from(nodes[game].is_pool_game);
            day.consecutive_game_count = day.consecutive_game_count.max(run_length);
            day.idle_slot_count += idle_slot_count;
            day.on_site.end = time.interval.end;
        }

        let find_interval = |&game: &usize| {
            times[game]
                .filter(|time| time.date == date)
                .map(|time| time.interval)
        };
        if let Some(latest) = self.next_games.iter().filter_map(find_interval).max() {
            day.idle_slot_count += count_idle_slots(day.on_site.end, latest.start);
        }
        for possible in self.possible_games.iter().filter_map(find_interval) {
            day.on_site.end = day.on_site.end.max(possible.end);
        }
        day
    }
}

/// The set of teams from which an unfilled bracket slot receives one.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum Origin {
    Team(TeamId),
    Pool(PoolId),
    Division(DivisionId),
    Game(GameId),
}

/// Returns an itinerary per team that has a game, then one per game that has an unfilled slot.
pub fn build_itineraries(tournament: &Tournament, graph: &GameGraph) -> Vec<Itinerary> {
    let games = &tournament.games;
    let unfilled_slots = games
        .iter()
        .enumerate()
        .filter(|(index, _)| graph.nodes[*index].is_active)
        .flat_map(|(index, game)| iter_unfilled_origins(game).map(move |origin| (origin, index)))
        .collect_vec();
    let games_by_origin: HashMap<_, _> = unfilled_slots.iter().copied().into_group_map();
    let iter_next_games = |origin| games_by_origin.get(&origin).into_iter().flatten().copied();

    let build_itinerary = |team_id, known_games: Vec<usize>, mut origins: Vec<Origin>| {
        origins.extend(known_games.iter().map(|&game| Origin::Game(games[game].id)));
        let next_games = origins
            .into_iter()
            .flat_map(iter_next_games)
            .unique()
            .collect_vec();
        let mut possible_games = BTreeSet::new();
        let mut stack = next_games.clone();
        while let Some(game) = stack.pop() {
            if possible_games.insert(game) {
                stack.extend(iter_next_games(Origin::Game(games[game].id)));
            }
        }
        Itinerary {
            team_id,
            known_games,
            next_games,
            possible_games: possible_games.into_iter().collect(),
        }
    };

    let mut itineraries = Vec::new();
    for team in &tournament.teams {
        let known_games = graph.iter_team_games(team.id).collect_vec();
        if !known_games.is_empty() {
            let mut origins = vec![Origin::Team(team.id), Origin::Division(team.division_id)];
            origins.extend(team.pool_id.map(Origin::Pool));
            itineraries.push(build_itinerary(Some(team.id), known_games, origins));
        }
    }
    for game in unfilled_slots.iter().map(|(_, game)| *game).dedup() {
        itineraries.push(build_itinerary(None, vec![game], Vec::new()));
    }
    itineraries
}

fn iter_unfilled_origins(game: &Game) -> impl Iterator<Item = Origin> {
    [&game.home, &game.away]
        .into_iter()
        .filter(|participant| participant.team_id.is_none())
        .filter_map(|participant| participant.bracket_slot.as_ref())
        .map(|bracket_slot| match bracket_slot.source {
            SlotSource::Team { team_id } => Origin::Team(team_id),
            SlotSource::PoolRank { pool_id, .. } => Origin::Pool(pool_id),
            SlotSource::RankAcrossPools { .. } | SlotSource::OverallRank { .. } => {
                Origin::Division(game.division_id)
            }
            SlotSource::WinnerOf { game_id } | SlotSource::LoserOf { game_id } => {
                Origin::Game(game_id)
            }
        })
}
