//! The choice of a field for each game, with few field changes for teams.

use std::collections::HashMap;

use itertools::Itertools;

use super::problem::{Assignment, SchedulingProblem, Start};
use crate::model::{FieldId, TimeSlot};

/// Completes `time_slots`, which holds those of the games that were scheduled before the search.
pub fn assign_fields(
    problem: &SchedulingProblem,
    assignments: &[Option<Assignment>],
    time_slots: Vec<Option<TimeSlot>>,
) -> Vec<Option<TimeSlot>> {
    let games = (assignments.iter().enumerate())
        .filter_map(|(index, assignment)| {
            let Assignment { start, field_group } = (*assignment)?;
            Some(PlannedGame {
                index,
                start: &problem.get_starts(index)[start],
                field_group,
            })
        })
        .sorted_by_key(|game| game.start.timestamp)
        .collect_vec();
    let mut assigner = FieldAssigner {
        problem,
        adjacent_games: list_adjacent_games(problem, &games),
        time_slots,
        games_by_field: HashMap::new(),
    };
    for simultaneous_games in
        games.chunk_by(|first, second| first.start.timestamp == second.start.timestamp)
    {
        assigner.assign_within_groups(simultaneous_games);
    }
    // Each pass but the last removes a field change, so the loop ends.
    let mut has_improved = true;
    while has_improved {
        has_improved = false;
        for &game in &games {
            has_improved |= assigner.improve_field(game);
        }
    }
    assigner.time_slots
}

#[derive(Clone, Copy)]
struct PlannedGame<'a> {
    index: usize,
    start: &'a Start,
    field_group: usize,
}

struct FieldAssigner<'a> {
    problem: &'a SchedulingProblem,
    adjacent_games: Vec<Vec<usize>>,
    time_slots: Vec<Option<TimeSlot>>,
    games_by_field: HashMap<FieldId, Vec<PlannedGame<'a>>>,
}

impl<'a> FieldAssigner<'a> {
    /// When games arrive in order of start, a field is free whenever the capacity of its group
    /// holds (interval graph colouring). Games that can keep more teams on a field choose first.
    fn assign_within_groups(&mut self, simultaneous_games: &[PlannedGame<'a>]) {
        for min_adjacent_count in [2, 1, 0] {
            for &game in simultaneous_games {
                if self.get_field(game.index).is_some() {
                    continue;
                }
                let field_id = self.problem.field_groups[game.field_group]
                    .field_ids
                    .iter()
                    .find(|&&field_id| {
                        self.count_adjacent_games_on(game, field_id) >= min_adjacent_count
                            && self.find_occupant(game, field_id).is_none()
                    });
                if let Some(&field_id) = field_id {
                    self.set_field(game, field_id);
                }
            }
        }
    }

    /// Returns true if the game moved to the field of an adjacent game.
    fn improve_field(&mut self, game: PlannedGame<'a>) -> bool {
        let field_ids = self.iter_adjacent_fields(game).collect_vec();
        self.get_field(game.index).is_some_and(|current_id| {
            field_ids
                .into_iter()
                .any(|field_id| self.try_move(game, current_id, field_id))
        })
    }

    /// Moves the game, and any simultaneous game on `to` the opposite way, if both are allowed
    /// there and fewer field changes result.
    fn try_move(&mut self, game: PlannedGame<'a>, from: FieldId, to: FieldId) -> bool {
        let mut moves = vec![(game, from, to)];
        moves.extend(
            self.find_occupant(game, to)
                .map(|occupant| (occupant, to, from)),
        );
        let mut saved_change_count = 0;
        for &(moved, from, to) in &moves {
            if moved.start.time != game.start.time || !self.is_field_open(moved, to) {
                return false;
            }
            saved_change_count +=
                self.count_adjacent_games_on(moved, to) - self.count_adjacent_games_on(moved, from);
        }
        if saved_change_count <= 0 {
            return false;
        }
        for (moved, _, to) in moves {
            self.set_field(moved, to);
        }
        true
    }

    fn is_field_open(&self, game: PlannedGame, field_id: FieldId) -> bool {
        let mut groups = game.start.field_groups.iter();
        groups.any(|&group| {
            self.problem.field_groups[group]
                .field_ids
                .contains(&field_id)
        })
    }

    fn find_occupant(&self, game: PlannedGame, field_id: FieldId) -> Option<PlannedGame<'a>> {
        let interval = game.start.time.interval.add_turnover();
        let mut others = self.games_by_field.get(&field_id)?.iter().copied();
        others.find(|other| other.start.time.interval.overlaps(interval))
    }

    fn count_adjacent_games_on(&self, game: PlannedGame, field_id: FieldId) -> i32 {
        self.iter_adjacent_fields(game)
            .filter(|&id| id == field_id)
            .count() as i32
    }

    fn iter_adjacent_fields(&self, game: PlannedGame) -> impl Iterator<Item = FieldId> {
        self.adjacent_games[game.index]
            .iter()
            .filter_map(|&other| self.get_field(other))
    }

    fn get_field(&self, game: usize) -> Option<FieldId> {
        Some(self.time_slots[game]?.field_id)
    }

    fn set_field(&mut self, game: PlannedGame<'a>, field_id: FieldId) {
        if let Some(previous_id) = self.get_field(game.index) {
            self.games_by_field
                .entry(previous_id)
                .or_default()
                .retain(|other| other.index != game.index);
        }
        self.games_by_field.entry(field_id).or_default().push(game);
        self.time_slots[game.index] = Some(TimeSlot {
            field_id,
            start: game.start.timestamp,
        });
    }
}

/// Returns, per game, the games that its teams play directly before or after it on the same date.
fn list_adjacent_games(
    problem: &SchedulingProblem,
    planned_games: &[PlannedGame],
) -> Vec<Vec<usize>> {
    let mut times = problem.nodes.iter().map(|node| node.time).collect_vec();
    for game in planned_games {
        times[game.index] = Some(game.start.time);
    }
    let mut adjacent_games = vec![Vec::new(); times.len()];
    let mut add_pair = |first: usize, second: usize| {
        if times[first]
            .zip(times[second])
            .is_some_and(|(first, second)| first.date == second.date)
        {
            adjacent_games[first].push(second);
            adjacent_games[second].push(first);
        }
    };
    for itinerary in &problem.itineraries {
        let games = (itinerary.known_games.iter().copied())
            .sorted_by_key(|&game| times[game].map(|time| time.interval))
            .collect_vec();
        for pair in games.windows(2) {
            add_pair(pair[0], pair[1]);
        }
        if let Some(&last_game) = games
            .last()
            .filter(|&&game| !problem.nodes[game].is_pool_game)
        {
            for &next_game in &itinerary.next_games {
                add_pair(last_game, next_game);
            }
        }
    }
    adjacent_games
}
