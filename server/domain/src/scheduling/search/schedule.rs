//! The assignments during the search, with incremental cost and rollback.

use std::mem;
use std::ops::Range;

use super::cost::Cost;
use super::field_usage::FieldUsage;
use super::lower_bound::compute_itinerary_lower_bound;
use crate::scheduling::calendar::GameTime;
use crate::scheduling::itinerary::TimedGame;
use crate::scheduling::problem::{Assignment, SchedulingProblem, StartRule};

/// The fixed work of changing one game or measuring one itinerary.
const CALL_STEP_COUNT: usize = 4;

/// A change is made with `assign`, checked with `are_changes_feasible`, evaluated with
/// `update_cost`, and ended with `commit` or `roll_back`.
pub struct Schedule<'a> {
    pub problem: &'a SchedulingProblem,
    pub assignments: Vec<Option<Assignment>>,
    /// Includes the games that were scheduled before the search.
    pub times: Vec<Option<GameTime>>,
    pub cost: Cost,
    pub field_usage: FieldUsage,
    pub start_index_sum: usize,
    /// The assigned games that end at or after `deadline`.
    pub late_game_count: i32,
    deadline: i64,
    /// Counts the games examined so far: a measure of work that is equal on every machine.
    pub step_count: usize,
    itineraries_by_game: Vec<Vec<usize>>,
    itinerary_costs: Vec<Cost>,
    minimum_itinerary_costs: Vec<Cost>,
    /// The `change_number` at which each itinerary's cost was last computed.
    itinerary_change_numbers: Vec<usize>,
    change_number: usize,
    committed_cost: Cost,
    replaced_assignments: Vec<(usize, Option<Assignment>)>,
    replaced_itinerary_costs: Vec<(usize, Cost)>,
    buffer: Vec<TimedGame>,
}

impl<'a> Schedule<'a> {
    /// Creates a schedule in which no pending game is assigned.
    pub fn new(problem: &'a SchedulingProblem) -> Self {
        let mut itineraries_by_game = vec![Vec::new(); problem.nodes.len()];
        for (index, itinerary) in problem.itineraries.iter().enumerate() {
            for &game in itinerary
                .known_games
                .iter()
                .chain(&itinerary.possible_games)
            {
                itineraries_by_game[game].push(index);
            }
        }
        let mut schedule = Self {
            problem,
            assignments: vec![None; problem.nodes.len()],
            times: problem.nodes.iter().map(|node| node.time).collect(),
            cost: Cost::default(),
            field_usage: FieldUsage::new(problem),
            start_index_sum: 0,
            late_game_count: 0,
            deadline: i64::MAX,
            step_count: 0,
            itineraries_by_game,
            itinerary_costs: Vec::new(),
            minimum_itinerary_costs: (problem.itineraries.iter())
                .map(|itinerary| compute_itinerary_lower_bound(problem, itinerary))
                .collect(),
            itinerary_change_numbers: vec![0; problem.itineraries.len()],
            change_number: 0,
            committed_cost: Cost::default(),
            replaced_assignments: Vec::new(),
            replaced_itinerary_costs: Vec::new(),
            buffer: Vec::new(),
        };
        schedule.cost.unscheduled_game_count = problem.pending_games.len() as i32;
        for itinerary in &problem.itineraries {
            let cost = Cost::for_itinerary(&schedule, itinerary, &mut Vec::new());
            schedule.itinerary_costs.push(cost);
            schedule.cost += cost;
        }
        schedule.commit();
        schedule
    }

    pub fn get_start(&self, game: usize) -> Option<usize> {
        Some(self.assignments[game]?.start)
    }

    pub fn assign(&mut self, game: usize, assignment: Option<Assignment>) {
        let previous = self.replace_assignment(game, assignment);
        self.cost -= Cost::for_game(self.problem, game, previous);
        self.cost += Cost::for_game(self.problem, game, assignment);
        self.replaced_assignments.push((game, previous));
        let node = &self.problem.nodes[game];
        self.step_count += CALL_STEP_COUNT
            + node.team_games.len()
            + node.linked_games.len()
            + node.sources.len()
            + node.dependents.len();
    }

    /// Checks every hard constraint on the changed games, except field capacity.
    pub fn are_changes_feasible(&self) -> bool {
        self.replaced_assignments
            .iter()
            .all(|&(game, _)| match self.get_start(game) {
                Some(start) => self.is_start_feasible(game, start),
                None => self.problem.nodes[game]
                    .dependents
                    .iter()
                    .all(|&dependent| self.assignments[dependent].is_none()),
            })
    }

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

    pub fn has_free_field(&self, game: usize, assignment: Assignment) -> bool {
        self.field_usage.is_free(self.get_cells(game, assignment))
    }

    /// True if the game is assigned and has a part in a penalty or in an avoidable cost.
    pub fn is_costly(&self, game: usize) -> bool {
        let (Some(assignment), Some(time)) = (self.assignments[game], self.times[game]) else {
            return false;
        };
        let exceeds_minimum =
            |&index: &usize| self.itinerary_costs[index] > self.minimum_itinerary_costs[index];
        Cost::for_game(self.problem, game, Some(assignment)) > Cost::default()
            || time.interval.end >= self.deadline
            || self
                .field_usage
                .is_overloaded(self.get_cells(game, assignment))
            || self.itineraries_by_game[game].iter().any(exceeds_minimum)
    }

    /// Recomputes the cost of the itineraries that contain a changed game.
    pub fn update_cost(&mut self) {
        self.change_number += 1;
        let mut buffer = mem::take(&mut self.buffer);
        for &(game, _) in &self.replaced_assignments {
            for &index in &self.itineraries_by_game[game] {
                if mem::replace(
                    &mut self.itinerary_change_numbers[index],
                    self.change_number,
                ) == self.change_number
                {
                    continue;
                }
                let itinerary = &self.problem.itineraries[index];
                let cost = Cost::for_itinerary(self, itinerary, &mut buffer);
                let previous = mem::replace(&mut self.itinerary_costs[index], cost);
                self.cost -= previous;
                self.cost += cost;
                self.replaced_itinerary_costs.push((index, previous));
                self.step_count +=
                    CALL_STEP_COUNT + itinerary.known_games.len() + itinerary.possible_games.len();
            }
        }
        self.buffer = buffer;
    }

    pub fn commit(&mut self) {
        self.committed_cost = self.cost;
        self.replaced_assignments.clear();
        self.replaced_itinerary_costs.clear();
    }

    pub fn roll_back(&mut self) {
        while let Some((game, assignment)) = self.replaced_assignments.pop() {
            self.replace_assignment(game, assignment);
        }
        while let Some((index, cost)) = self.replaced_itinerary_costs.pop() {
            self.itinerary_costs[index] = cost;
        }
        self.cost = self.committed_cost;
    }

    /// Replaces and commits every assignment.
    pub fn load_assignments(&mut self, assignments: &[Option<Assignment>]) {
        for &game in &self.problem.pending_games {
            self.assign(game, assignments[game]);
        }
        self.update_cost();
        self.commit();
    }

    pub fn set_deadline(&mut self, deadline: i64) {
        self.deadline = deadline;
        self.late_game_count = self
            .iter_assigned_ends()
            .filter(|&end| end >= deadline)
            .count() as i32;
    }

    pub fn iter_assigned_ends(&self) -> impl Iterator<Item = i64> {
        let games = self.problem.pending_games.iter();
        games.filter_map(|&game| Some(self.times[game]?.interval.end))
    }

    fn replace_assignment(
        &mut self,
        game: usize,
        assignment: Option<Assignment>,
    ) -> Option<Assignment> {
        let previous = mem::replace(&mut self.assignments[game], assignment);
        let starts = self.problem.get_starts(game);
        if let Some(previous) = previous {
            self.field_usage.release(self.get_cells(game, previous));
            self.start_index_sum -= previous.start;
            self.late_game_count -=
                i32::from(starts[previous.start].time.interval.end >= self.deadline);
        }
        if let Some(assignment) = assignment {
            self.field_usage.reserve(self.get_cells(game, assignment));
            self.start_index_sum += assignment.start;
            self.late_game_count +=
                i32::from(starts[assignment.start].time.interval.end >= self.deadline);
        }
        self.times[game] = assignment.map(|assignment| starts[assignment.start].time);
        previous
    }

    fn get_cells(&self, game: usize, assignment: Assignment) -> Range<usize> {
        let instants = &self.problem.get_starts(game)[assignment.start].instants;
        let offset = assignment.field_group * self.problem.instant_count;
        offset + instants.start..offset + instants.end
    }
}
