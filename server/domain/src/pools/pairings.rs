//! Selection of the opponents in one division.

use std::collections::{HashMap, HashSet, VecDeque};

use itertools::Itertools;

use super::Pair;
use super::round_robin::list_round_robin_pairs;
use crate::model::PoolId;

/// The pairs that one search may add or remove.
#[derive(Clone, Copy)]
enum PairScope {
    SamePool,
    CrossPool,
    Division,
}

/// The existing and new games of a division as a multigraph over team indexes.
pub(super) struct PairingGraph {
    pool_ids: Vec<PoolId>,
    meeting_counts: HashMap<Pair, usize>,
    /// Per team, the games that are still required. Negative after an extra game.
    missing_counts: Vec<i32>,
    new_pairs: Vec<Pair>,
}

impl PairingGraph {
    /// `pool_ids` holds the pool of each team.
    pub(super) fn new(pool_ids: Vec<PoolId>, existing_pairs: &[Pair]) -> Self {
        Self {
            missing_counts: vec![i32::MAX; pool_ids.len()],
            pool_ids,
            meeting_counts: existing_pairs.iter().copied().map(sort_pair).counts(),
            new_pairs: Vec::new(),
        }
    }

    /// Returns the poolmates that have not met.
    pub(super) fn complete_round_robin(mut self) -> Vec<Pair> {
        self.add_round_robin_pairs();
        self.new_pairs
    }

    /// Returns pairs that give each team at least its entry of `missing_counts` in games.
    ///
    /// In order of preference, a game is between poolmates, across pools, an extra game for one
    /// of its teams, or a repeated pairing.
    pub(super) fn complete_game_counts(mut self, missing_counts: Vec<i32>) -> Vec<Pair> {
        self.missing_counts = missing_counts;
        self.add_round_robin_pairs();
        let mut max_meetings = 1;
        while self.pool_ids.len() > 1 && self.missing_counts.iter().any(|count| *count > 0) {
            self.add_required_pairs(PairScope::SamePool, max_meetings);
            self.add_required_pairs(PairScope::CrossPool, max_meetings);
            self.add_required_pairs(PairScope::Division, max_meetings);
            self.add_extra_pairs(max_meetings);
            max_meetings += 1;
        }
        self.new_pairs
    }

    fn add_round_robin_pairs(&mut self) {
        let pools = (0..self.pool_ids.len()).into_group_map_by(|team| self.pool_ids[*team]);
        for team_indexes in pools.into_values().sorted() {
            for pair in list_round_robin_pairs(&team_indexes) {
                let is_required = self.missing_counts[pair.0].min(self.missing_counts[pair.1]) > 0;
                if is_required && self.get_meeting_count(pair) == 0 {
                    self.add_pair(pair);
                }
            }
        }
    }

    /// Adds games that both teams require, and exchanges new opponents where that permits more.
    fn add_required_pairs(&mut self, scope: PairScope, max_meetings: usize) {
        for team in 0..self.pool_ids.len() {
            while self.missing_counts[team] > 0
                && let Some(trail) = self.find_augmenting_trail(team, scope, max_meetings)
            {
                for (index, pair) in trail.into_iter().enumerate() {
                    if index % 2 == 0 {
                        self.add_pair(pair);
                    } else {
                        self.remove_pair(pair);
                    }
                }
            }
        }
    }

    /// Searches breadth-first for pairs to add and remove alternately, such that `start` and one
    /// other team that misses a game each gain one and every other game count is unchanged.
    fn find_augmenting_trail(
        &self,
        start: usize,
        scope: PairScope,
        max_meetings: usize,
    ) -> Option<Vec<Pair>> {
        let mut visited_teams = HashSet::from([start]);
        let mut queue = VecDeque::from([(start, Vec::new())]);
        while let Some((team, mut trail)) = queue.pop_front() {
            let can_add = |opponent: usize| {
                let pair = sort_pair((team, opponent));
                opponent != team
                    && self.is_in_scope(pair, scope)
                    && self.get_meeting_count(pair) < max_meetings
                    && !trail.contains(&pair)
            };
            let can_end = |opponent: &usize| {
                self.missing_counts[*opponent] > i32::from(*opponent == start) && can_add(*opponent)
            };
            if let Some(opponent) = (0..self.pool_ids.len()).find(can_end) {
                trail.push(sort_pair((team, opponent)));
                return Some(trail);
            }
            for &removed in &self.new_pairs {
                if !self.is_in_scope(removed, scope) || trail.contains(&removed) {
                    continue;
                }
                for (opponent, next_team) in [removed, (removed.1, removed.0)] {
                    if can_add(opponent) && visited_teams.insert(next_team) {
                        let step = [sort_pair((team, opponent)), removed];
                        queue.push_back((next_team, [&trail[..], &step].concat()));
                    }
                }
            }
        }
        None
    }

    /// Adds games against teams that already have all of theirs.
    fn add_extra_pairs(&mut self, max_meetings: usize) {
        for team in 0..self.pool_ids.len() {
            while self.missing_counts[team] > 0
                && let Some(opponent) = self.find_extra_opponent(team, max_meetings)
            {
                self.add_pair((team, opponent));
            }
        }
    }

    /// Prefers the team with the fewest extra games, then a poolmate.
    fn find_extra_opponent(&self, team: usize, max_meetings: usize) -> Option<usize> {
        (0..self.pool_ids.len())
            .filter(|&other| other != team && self.get_meeting_count((team, other)) < max_meetings)
            .min_by_key(|&other| {
                let is_cross_pool = self.is_in_scope((team, other), PairScope::CrossPool);
                (-self.missing_counts[other], is_cross_pool)
            })
    }

    fn is_in_scope(&self, (first, second): Pair, scope: PairScope) -> bool {
        match scope {
            PairScope::SamePool => self.pool_ids[first] == self.pool_ids[second],
            PairScope::CrossPool => self.pool_ids[first] != self.pool_ids[second],
            PairScope::Division => true,
        }
    }

    fn get_meeting_count(&self, pair: Pair) -> usize {
        let meeting_count = self.meeting_counts.get(&sort_pair(pair));
        meeting_count.copied().unwrap_or_default()
    }

    fn add_pair(&mut self, pair: Pair) {
        let pair = sort_pair(pair);
        self.new_pairs.push(pair);
        *self.meeting_counts.entry(pair).or_default() += 1;
        self.missing_counts[pair.0] -= 1;
        self.missing_counts[pair.1] -= 1;
    }

    fn remove_pair(&mut self, pair: Pair) {
        if let Some(index) = self.new_pairs.iter().rposition(|other| *other == pair) {
            self.new_pairs.remove(index);
            *self.meeting_counts.entry(pair).or_default() -= 1;
            self.missing_counts[pair.0] += 1;
            self.missing_counts[pair.1] += 1;
        }
    }
}

fn sort_pair((first, second): Pair) -> Pair {
    (first.min(second), first.max(second))
}
