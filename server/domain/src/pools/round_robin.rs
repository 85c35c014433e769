//! Round-robin order.

use std::collections::HashSet;

use itertools::Itertools;

use super::Pair;

/// Returns every pair of `team_indexes` once, in the round order of the circle method.
pub(super) fn list_round_robin_pairs(team_indexes: &[usize]) -> Vec<Pair> {
    let mut circle = team_indexes.iter().copied().map(Some).collect_vec();
    if circle.len() % 2 == 1 {
        circle.push(None);
    }
    let mut pairs = Vec::new();
    for _round in 1..circle.len() {
        let (first_half, second_half) = circle.split_at(circle.len() / 2);
        let opponents = first_half.iter().zip(second_half.iter().rev());
        pairs.extend(opponents.filter_map(|(first, second)| first.zip(*second)));
        circle[1..].rotate_right(1);
    }
    pairs
}

/// Gives each pair the first round in which neither of its teams plays, and sorts by that round.
pub(super) fn sort_by_round(pairs: Vec<Pair>) -> Vec<Pair> {
    let mut used_team_rounds = HashSet::new();
    let assign_round = |(first, second): Pair| {
        let mut round = 0;
        while used_team_rounds.contains(&(first, round))
            || used_team_rounds.contains(&(second, round))
        {
            round += 1;
        }
        used_team_rounds.extend([(first, round), (second, round)]);
        (round, (first, second))
    };
    pairs
        .into_iter()
        .map(assign_round)
        .sorted_by_key(|(round, _)| *round)
        .map(|(_, pair)| pair)
        .collect()
}
