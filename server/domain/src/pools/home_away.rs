//! Home and away assignment.

use super::Pair;

/// Returns `pairs` in the same order, each as `(home, away)`.
///
/// The pairs are split into trails and each trail is oriented one way, so a team's new home and
/// away counts differ by at most 1. `home_surpluses` holds each team's existing home games minus
/// its away games and selects the direction of each trail.
pub(super) fn assign_home_teams(pairs: &[Pair], home_surpluses: &[i32]) -> Vec<Pair> {
    let mut unassigned_by_team = vec![Vec::new(); home_surpluses.len()];
    for (pair_index, &(first, second)) in pairs.iter().enumerate() {
        unassigned_by_team[first].push(pair_index);
        unassigned_by_team[second].push(pair_index);
    }
    let mut assigned_pairs = pairs.to_vec();
    while let Some(start) = find_trail_start(&unassigned_by_team) {
        let mut trail = Vec::new();
        let mut team = start;
        while let Some(pair_index) = unassigned_by_team[team].pop() {
            let (first, second) = pairs[pair_index];
            let opponent = if first == team { second } else { first };
            unassigned_by_team[opponent].retain(|index| *index != pair_index);
            trail.push((pair_index, team, opponent));
            team = opponent;
        }
        let is_reversed = home_surpluses[start] > home_surpluses[team];
        for (pair_index, from, to) in trail {
            assigned_pairs[pair_index] = if is_reversed { (to, from) } else { (from, to) };
        }
    }
    assigned_pairs
}

/// Prefers a team with an odd pair count, so that no team is an end of two open trails.
fn find_trail_start(unassigned_by_team: &[Vec<usize>]) -> Option<usize> {
    let iter_counts = || unassigned_by_team.iter().map(Vec::len);
    iter_counts()
        .position(|count| count % 2 == 1)
        .or_else(|| iter_counts().position(|count| count > 0))
}
