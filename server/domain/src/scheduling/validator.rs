//! The constraints and preferences on one game or one team's day.

use std::collections::HashMap;

use itertools::Itertools;

use super::Conflict;
use super::calendar::{GameTime, Interval};
use super::graph::GameGraph;
use super::itinerary::{DayMetrics, Itinerary};
use super::restrictions::{Restrictions, is_field_allowed};
use crate::errors::{DomainResult, InputError, ResourceKind, SchedulingError};
use crate::model::{FieldId, GameId, Tournament};

pub struct Validator<'a> {
    tournament: &'a Tournament,
    pub graph: GameGraph,
    pub times: Vec<Option<GameTime>>,
    restrictions: Restrictions<'a>,
    games_by_field: HashMap<FieldId, Vec<usize>>,
}

impl<'a> Validator<'a> {
    pub fn new(tournament: &'a Tournament) -> DomainResult<Self> {
        let graph = GameGraph::new(tournament)?;
        let games_by_field = (tournament.games.iter().enumerate())
            .filter_map(|(index, game)| Some((game.time_slot?.field_id, index)))
            .into_group_map();
        Ok(Self {
            tournament,
            times: graph.nodes.iter().map(|node| node.time).collect(),
            graph,
            restrictions: Restrictions::new(tournament)?,
            games_by_field,
        })
    }

    pub fn get_assignment(&self, game: usize) -> Option<(FieldId, GameTime)> {
        Some((
            self.tournament.games[game].time_slot?.field_id,
            self.times[game]?,
        ))
    }

    /// Returns every warning about one game, apart from those about its teams' days.
    pub fn list_game_conflicts(
        &self,
        game: usize,
        field_id: FieldId,
        time: GameTime,
    ) -> DomainResult<Vec<Conflict>> {
        let mut conflicts = self.list_constraint_conflicts(game, field_id, time)?;
        let stored_game = &self.tournament.games[game];
        conflicts.extend(
            self.restrictions
                .find_date_preference_conflict(stored_game, time.date),
        );
        let nodes = &self.graph.nodes;
        if let Some(&source) = nodes[game]
            .sources
            .iter()
            .find(|&&source| nodes[source].is_pending)
        {
            conflicts.push(Conflict::UnscheduledSource {
                game_id: stored_game.id,
                other_game_id: self.get_id(source),
            });
        }
        Ok(conflicts)
    }

    /// Returns the days of `itinerary`. An unfilled bracket slot that has a source on the same
    /// date is omitted, because the day of that source contains it.
    pub fn list_days(&self, itinerary: &Itinerary) -> Vec<DayMetrics> {
        let has_source_on_same_date = |day: &DayMetrics| {
            let mut sources = self.graph.nodes[day.first_game].sources.iter();
            sources.any(|&source| self.times[source].is_some_and(|time| time.date == day.date))
        };
        itinerary
            .measure_days(&self.graph.nodes, &self.times, &mut Vec::new())
            .filter(|day| itinerary.team_id.is_some() || !has_source_on_same_date(day))
            .collect()
    }

    pub fn list_day_conflicts(&self, itinerary: &Itinerary, day: &DayMetrics) -> Vec<Conflict> {
        let event = &self.tournament.event;
        let mut conflicts = Vec::new();
        if day.get_hours() > event.max_hours_per_day {
            conflicts.push(Conflict::ExcessiveHours {
                team_id: itinerary.team_id,
                game_id: self.get_id(day.first_game),
                date: day.date,
                hours: day.get_hours(),
            });
        }
        if let Some(team_id) = itinerary.team_id
            && day.consecutive_game_count > i32::from(event.constraints.max_consecutive_games)
        {
            conflicts.push(Conflict::ConsecutiveGames {
                team_id,
                date: day.date,
                game_count: day.consecutive_game_count,
            });
        }
        conflicts
    }

    pub fn check_overlaps(
        &self,
        game: usize,
        field_id: FieldId,
        time: GameTime,
    ) -> Result<(), SchedulingError> {
        let game_id = self.get_id(game);
        if let Some(blocking_game_id) =
            self.find_overlap(game, time.interval, self.iter_field_games(field_id))
        {
            return Err(SchedulingError::FieldConflict {
                game_id,
                blocking_game_id,
            });
        }
        for team_id in self.tournament.games[game].iter_team_ids() {
            let team_games = self.graph.iter_team_games(team_id);
            if let Some(blocking_game_id) = self.find_overlap(game, time.interval, team_games) {
                return Err(SchedulingError::TeamConflict {
                    game_id,
                    blocking_game_id,
                    team_id,
                });
            }
        }
        Ok(())
    }

    pub fn check_source_order(&self, game: usize, time: GameTime) -> Result<(), SchedulingError> {
        let game_id = self.get_id(game);
        for &source in &self.graph.nodes[game].sources {
            if self.times[source]
                .is_some_and(|source_time| !self.is_before(source, source_time, time))
            {
                let blocking_game_id = self.get_id(source);
                return Err(SchedulingError::BeforeSourceGame {
                    game_id,
                    blocking_game_id,
                });
            }
        }
        for &dependent in &self.graph.nodes[game].dependents {
            if self.times[dependent]
                .is_some_and(|later_time| !self.is_before(game, time, later_time))
            {
                let blocking_game_id = self.get_id(dependent);
                return Err(SchedulingError::AfterDependentGame {
                    game_id,
                    blocking_game_id,
                });
            }
        }
        Ok(())
    }

    /// A game that has a final score may have ended early, so only its start counts.
    fn is_before(&self, game: usize, time: GameTime, later_time: GameTime) -> bool {
        if self.tournament.games[game].has_final_score() {
            time.interval.start < later_time.interval.start
        } else {
            time.interval.end <= later_time.interval.start
        }
    }

    /// Returns the violated constraints that the planner enforces and a move may override.
    pub fn list_constraint_conflicts(
        &self,
        game: usize,
        field_id: FieldId,
        time: GameTime,
    ) -> DomainResult<Vec<Conflict>> {
        let stored_game = &self.tournament.games[game];
        let game_id = stored_game.id;
        let mut conflicts = self.restrictions.list_time_conflicts(stored_game, time);
        if !is_field_allowed(
            self.tournament.get_division(stored_game.division_id)?,
            field_id,
        ) {
            conflicts.push(Conflict::FieldNotAllowed { game_id });
        }
        let mut closures = self.restrictions.iter_closures(field_id);
        if closures.any(|closure| closure.overlaps(time.interval)) {
            conflicts.push(Conflict::FieldClosed { game_id });
        }
        let linked_games = self.graph.nodes[game].linked_games.iter().copied();
        if let Some(other_game_id) = self.find_overlap(game, time.interval, linked_games) {
            conflicts.push(Conflict::LinkedTeamsOverlap {
                game_id,
                other_game_id,
            });
        }
        let field_games = self.iter_field_games(field_id);
        if let Some(other_game_id) =
            self.find_overlap(game, time.interval.add_turnover(), field_games)
        {
            conflicts.push(Conflict::ShortTurnover {
                game_id,
                other_game_id,
            });
        }
        Ok(conflicts)
    }

    /// Returns the first of `candidates` that is scheduled or live during `interval`.
    fn find_overlap(
        &self,
        game: usize,
        interval: Interval,
        candidates: impl Iterator<Item = usize>,
    ) -> Option<GameId> {
        candidates
            .filter(|&other| other != game && !self.tournament.games[other].has_final_score())
            .find(|&other| self.times[other].is_some_and(|time| time.interval.overlaps(interval)))
            .map(|other| self.get_id(other))
    }

    pub fn find_scheduled_dependent(&self, game: usize) -> Option<Conflict> {
        let node = &self.graph.nodes[game];
        let dependent = node
            .dependents
            .iter()
            .find(|&&other| self.times[other].is_some())?;
        node.is_pending.then(|| Conflict::UnscheduledSource {
            game_id: self.get_id(*dependent),
            other_game_id: self.get_id(game),
        })
    }

    fn iter_field_games(&self, field_id: FieldId) -> impl Iterator<Item = usize> {
        self.games_by_field
            .get(&field_id)
            .into_iter()
            .flatten()
            .copied()
    }

    fn get_id(&self, game: usize) -> GameId {
        self.tournament.games[game].id
    }

    pub fn get_index(&self, game_id: GameId) -> Result<usize, InputError> {
        let index = self.graph.index_by_id.get(&game_id).copied();
        index.ok_or(InputError::NotFound {
            resource: ResourceKind::Game,
            id: game_id.0,
        })
    }
}
