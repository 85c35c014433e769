//! The assignments during the search, and the hard constraints on them.

use std::ops::Range;

use crate::scheduling::calendar::GameTime;
use crate::scheduling::problem::{Assignment, SchedulingProblem, StartRule};

#[derive(Clone)]
pub struct Schedule<'a> {
    pub problem: &'a SchedulingProblem,
    pub assignments: Vec<Option<Assignment>>,
    /// Includes the games that were scheduled before the search.
    pub times: Vec<Option<GameTime>>,
    /// The unused fields per cell. A cell is one field group at one instant.
    pub free_field_counts: Vec<i32>,
}

impl<'a> Schedule<'a> {
    pub fn new(problem: &'a SchedulingProblem) -> Self {
        Self {
            problem,
            assignments: vec![None; problem.nodes.len()],
            times: problem.nodes.iter().map(|node| node.time).collect(),
            free_field_counts: (problem.field_groups.iter())
                .flat_map(|group| vec![group.field_ids.len() as i32; problem.instant_count])
                .collect(),
        }
    }

    pub fn get_cells(&self, game: usize, assignment: Assignment) -> Range<usize> {
        let instants = &self.problem.get_starts(game)[assignment.start].instants;
        let offset = assignment.field_group * self.problem.instant_count;
        offset + instants.start..offset + instants.end
    }

    pub fn set_assignment(&mut self, game: usize, assignment: Option<Assignment>) {
        if let Some(previous) = self.assignments[game] {
            for cell in self.get_cells(game, previous) {
                self.free_field_counts[cell] += 1;
            }
        }
        if let Some(assignment) = assignment {
            for cell in self.get_cells(game, assignment) {
                self.free_field_counts[cell] -= 1;
            }
        }
        self.assignments[game] = assignment;
        self.times[game] =
            assignment.map(|assignment| self.problem.get_starts(game)[assignment.start].time);
    }

    /// Checks every constraint on the game's time. Field capacity is not checked.
    pub fn is_start_feasible(&self, game: usize, start: usize) -> bool {
        if self.problem.domains[game].rules[start] == StartRule::Forbidden {
            return false;
        }
        let nodes = &self.problem.nodes;
        let interval = self.problem.get_starts(game)[start].time.interval;
        let overlaps =
            |&other: &usize| self.times[other].is_some_and(|time| time.interval.overlaps(interval));
        let ends_before = |&source: &usize| match self.times[source] {
            Some(time) => time.interval.end <= interval.start,
            None => !nodes[source].is_pending,
        };
        let starts_after = |&dependent: &usize| {
            self.times[dependent].is_none_or(|time| interval.end <= time.interval.start)
        };
        !nodes[game].team_games.iter().any(overlaps)
            && !nodes[game].linked_games.iter().any(overlaps)
            && nodes[game].sources.iter().all(ends_before)
            && nodes[game].dependents.iter().all(starts_after)
    }

    pub fn find_free_assignment(&self, game: usize, start: usize) -> Option<Assignment> {
        let field_groups = self.problem.get_starts(game)[start].field_groups.iter();
        field_groups
            .map(|&field_group| Assignment { start, field_group })
            .find(|&assignment| {
                self.get_cells(game, assignment)
                    .all(|cell| self.free_field_counts[cell] > 0)
            })
    }
}
