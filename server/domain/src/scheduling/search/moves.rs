//! The random changes that the search tries.

use rand::RngExt;
use rand_pcg::Pcg64Mcg;

use super::schedule::Schedule;
use crate::scheduling::problem::{Assignment, SchedulingProblem};

/// Bounds the work of one move.
const MAX_CLUSTER_SIZE: usize = 32;
const NEARBY_START_DISTANCE: usize = 4;

pub struct MoveGenerator<'a> {
    problem: &'a SchedulingProblem,
    random_source: Pcg64Mcg,
    /// The games of the current move, each with its new start.
    targets: Vec<(usize, usize)>,
    /// Half of the moves start from these games. With uniform choices alone, the last costs of a
    /// large event would take most of the search to remove.
    costly_games: Vec<usize>,
}

impl<'a> MoveGenerator<'a> {
    pub fn new(problem: &'a SchedulingProblem, random_source: Pcg64Mcg) -> Self {
        Self {
            problem,
            random_source,
            targets: Vec::new(),
            costly_games: Vec::new(),
        }
    }

    pub fn update_costly_games(&mut self, schedule: &Schedule) {
        self.costly_games.clone_from(&self.problem.pending_games);
        self.costly_games.retain(|&game| schedule.is_costly(game));
    }

    /// Changes `schedule` at random. Returns `None` if the chosen move is impossible.
    pub fn apply_random_move(
        &mut self,
        schedule: &mut Schedule,
        may_change_game_count: bool,
    ) -> Option<()> {
        self.targets.clear();
        let game = self.pick_first_game();
        let Some(start) = schedule.get_start(game) else {
            if may_change_game_count && self.random_source.random() {
                return self.insert_game(schedule, game);
            }
            return self.replace_game(schedule, game);
        };
        if may_change_game_count && self.random_source.random_ratio(1, 10) {
            schedule.assign(game, None);
            return Some(());
        }
        match self.random_source.random_range(0..100) {
            0..55 => self.exchange_starts(schedule, game, start),
            55..75 => self.reverse_starts(schedule, game, start),
            75..88 => self.shift_cluster(schedule, game, start),
            88..93 => self.swap_clusters(schedule, game, start),
            _ => self.swap_games(schedule, game, start),
        }
    }

    fn insert_game(&mut self, schedule: &mut Schedule, game: usize) -> Option<()> {
        let start = self.pick_any_start(game)?;
        self.targets.push((game, start));
        self.assign_targets(schedule)
    }

    /// Schedules `game` and unschedules another.
    fn replace_game(&mut self, schedule: &mut Schedule, game: usize) -> Option<()> {
        let other = self.pick_game();
        let start = self.convert_start(other, schedule.get_start(other)?, game);
        schedule.assign(other, None);
        self.targets.push((game, start));
        self.assign_targets(schedule)
    }

    /// Moves a game, and moves the games that it displaces the opposite way (a Kempe chain).
    fn exchange_starts(
        &mut self,
        schedule: &mut Schedule,
        game: usize,
        start: usize,
    ) -> Option<()> {
        let target = self.pick_nearby_start(game, start)?;
        self.collect_cluster(schedule, game, false, |other| {
            (other == start || other == target).then(|| start + target - other)
        });
        self.assign_targets(schedule)
    }

    /// Reverses the order of connected games within a range of starts.
    fn reverse_starts(&mut self, schedule: &mut Schedule, game: usize, start: usize) -> Option<()> {
        let target = self.pick_nearby_start(game, start)?;
        let range = start.min(target)..=start.max(target);
        self.collect_cluster(schedule, game, false, |other| {
            range.contains(&other).then(|| start + target - other)
        });
        self.assign_targets(schedule)
    }

    /// Moves a pool's or a bracket's games of one day together.
    fn shift_cluster(&mut self, schedule: &mut Schedule, game: usize, start: usize) -> Option<()> {
        let target = self.pick_nearby_start(game, start)?;
        self.collect_shifted_cluster(schedule, game, start, target);
        self.assign_targets(schedule)
    }

    fn swap_clusters(&mut self, schedule: &mut Schedule, game: usize, start: usize) -> Option<()> {
        let other = self.pick_game();
        let other_start = schedule.get_start(other)?;
        self.collect_shifted_cluster(
            schedule,
            game,
            start,
            self.convert_start(other, other_start, game),
        );
        self.collect_shifted_cluster(
            schedule,
            other,
            other_start,
            self.convert_start(game, start, other),
        );
        self.assign_targets(schedule)
    }

    fn swap_games(&mut self, schedule: &mut Schedule, game: usize, start: usize) -> Option<()> {
        let other = self.pick_game();
        let other_start = schedule.get_start(other)?;
        self.targets
            .push((game, self.convert_start(other, other_start, game)));
        self.targets
            .push((other, self.convert_start(game, start, other)));
        self.assign_targets(schedule)
    }

    fn collect_shifted_cluster(
        &mut self,
        schedule: &Schedule,
        game: usize,
        start: usize,
        target: usize,
    ) {
        let starts = self.problem.get_starts(game);
        let crosses_stages = self.random_source.random_ratio(1, 3);
        self.collect_cluster(schedule, game, crosses_stages, |other| {
            // A start below zero wraps around, and `assign_targets` rejects it.
            (starts[other].time.date == starts[start].time.date)
                .then(|| (other + target).wrapping_sub(start))
        });
    }

    /// Adds to `targets` the games for which `map_start` has a result and which are connected to
    /// `first_game` by teams, by a bracket or, if `crosses_stages`, by a pool that feeds a bracket.
    fn collect_cluster(
        &mut self,
        schedule: &Schedule,
        first_game: usize,
        crosses_stages: bool,
        map_start: impl Fn(usize) -> Option<usize>,
    ) {
        let nodes = &self.problem.nodes;
        let add_target = |targets: &mut Vec<(usize, usize)>, game: usize| {
            if targets.len() < MAX_CLUSTER_SIZE
                && let Some(start) = schedule.get_start(game).and_then(&map_start)
                && !targets.iter().any(|&(other, _)| other == game)
            {
                targets.push((game, start));
            }
        };
        let mut index = self.targets.len();
        add_target(&mut self.targets, first_game);
        while let Some(&(game, _)) = self.targets.get(index) {
            let node = &nodes[game];
            for &other in &node.team_games {
                add_target(&mut self.targets, other);
            }
            if crosses_stages || !node.is_pool_game {
                for &other in node.sources.iter().chain(&node.dependents) {
                    if crosses_stages || !nodes[other].is_pool_game {
                        add_target(&mut self.targets, other);
                    }
                }
            }
            index += 1;
        }
    }

    fn assign_targets(&mut self, schedule: &mut Schedule) -> Option<()> {
        for &(game, start) in &self.targets {
            self.problem.get_starts(game).get(start)?;
        }
        // Releasing every field first lets the games take each other's fields.
        if self.problem.field_groups.len() > 1 {
            for &(game, _) in &self.targets {
                schedule.assign(game, None);
            }
        }
        for index in 0..self.targets.len() {
            let (game, start) = self.targets[index];
            self.assign_start(schedule, game, start)?;
        }
        for index in 0..self.targets.len() {
            self.restore_bracket_order(schedule, self.targets[index].0)?;
        }
        Some(())
    }

    /// Pushes the game's dependents later, and its bracket sources earlier, as far as needed.
    fn restore_bracket_order(&mut self, schedule: &mut Schedule, game: usize) -> Option<()> {
        let nodes = &self.problem.nodes;
        let start = schedule.get_start(game)?;
        for &dependent in &nodes[game].dependents {
            if schedule
                .get_start(dependent)
                .is_some_and(|other| other <= start)
            {
                self.assign_start(schedule, dependent, start + 1)?;
                self.restore_bracket_order(schedule, dependent)?;
            }
        }
        for &source in &nodes[game].sources {
            if !nodes[source].is_pool_game
                && schedule
                    .get_start(source)
                    .is_some_and(|other| other >= start)
            {
                self.assign_start(schedule, source, start.checked_sub(1)?)?;
                self.restore_bracket_order(schedule, source)?;
            }
        }
        Some(())
    }

    /// Assigns a random field group, preferring one that has a free field.
    fn assign_start(&mut self, schedule: &mut Schedule, game: usize, start: usize) -> Option<()> {
        let field_groups = &self.problem.get_starts(game).get(start)?.field_groups;
        let field_group = if field_groups.len() > 1 {
            let (head, tail) =
                field_groups.split_at(self.random_source.random_range(0..field_groups.len()));
            let is_free = |&field_group: &usize| {
                schedule.has_free_field(game, Assignment { start, field_group })
            };
            tail.iter()
                .chain(head)
                .copied()
                .find(is_free)
                .unwrap_or(tail[0])
        } else {
            *field_groups.first()?
        };
        schedule.assign(game, Some(Assignment { start, field_group }));
        Some(())
    }

    fn pick_first_game(&mut self) -> usize {
        if self.costly_games.is_empty() || self.random_source.random() {
            return self.pick_game();
        }
        self.costly_games[self.random_source.random_range(0..self.costly_games.len())]
    }

    fn pick_game(&mut self) -> usize {
        let games = &self.problem.pending_games;
        games[self.random_source.random_range(0..games.len())]
    }

    fn pick_any_start(&mut self, game: usize) -> Option<usize> {
        let start_count = self.problem.get_starts(game).len();
        (start_count > 0).then(|| self.random_source.random_range(0..start_count))
    }

    fn pick_nearby_start(&mut self, game: usize, start: usize) -> Option<usize> {
        if self.random_source.random_ratio(1, 4) {
            return self.pick_any_start(game);
        }
        let last_start = self.problem.get_starts(game).len() - 1;
        Some(self.random_source.random_range(
            start.saturating_sub(NEARBY_START_DISTANCE)
                ..=last_start.min(start + NEARBY_START_DISTANCE),
        ))
    }

    /// Returns the start of `to_game` that is nearest in time to `start` of `from_game`.
    fn convert_start(&self, from_game: usize, start: usize, to_game: usize) -> usize {
        let nodes = &self.problem.nodes;
        if nodes[from_game].game_seconds == nodes[to_game].game_seconds {
            return start;
        }
        let second = self.problem.get_starts(from_game)[start]
            .time
            .interval
            .start;
        let half_game_seconds = nodes[to_game].game_seconds / 2;
        (self.problem.get_starts(to_game))
            .partition_point(|other| other.time.interval.start + half_game_seconds < second)
    }
}
