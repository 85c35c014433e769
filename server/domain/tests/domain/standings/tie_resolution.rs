use homestand_domain::rules::Criterion::*;
use homestand_domain::rules::{AfterSeparation, Separation};
use homestand_domain::standings::ComparisonOutcome::*;
use itertools::Itertools;

use super::pool_fixture::*;

/// Runs allowed: B 6, A 8, C 9.
const THREE_WAY_TIE: [&str; 3] = ["A 5-2 B", "B 4-1 C", "C 6-5 A"];

/// Runs allowed: A 3, B 7, C 7. B defeated C, and C has the better differential.
fn build_partly_separated_pool(after_separation: AfterSeparation) -> PoolFixture {
    let mut pool = PoolFixture::new(&["A 3-0 B", "B 5-4 C", "C 3-2 A"]);
    pool.set_criteria(&[HeadToHead, RunsAllowed, RunDiff]);
    pool.edit_procedure(|procedure| procedure.after_separation = after_separation);
    pool
}

#[test]
fn three_way_tie_has_one_order_for_every_input_order() {
    let mut pool = PoolFixture::new(&THREE_WAY_TIE);
    for teams in pool.tournament.teams.clone().into_iter().permutations(3) {
        pool.tournament.teams = teams;

        assert_eq!(pool.list_ranked_names(), ["B", "A", "C"]);
        assert_eq!(pool.list_deciding_criteria(), [Some(RunsAllowed); 3]);
    }
}

#[test]
fn continue_passes_the_remaining_teams_to_the_next_step() {
    let pool = build_partly_separated_pool(AfterSeparation::Continue);

    assert_eq!(pool.list_ranked_names(), ["A", "C", "B"]);
    assert_eq!(
        pool.list_deciding_criteria(),
        [RunsAllowed, RunDiff, RunDiff].map(Some)
    );
}

#[test]
fn restart_returns_the_remaining_teams_to_the_first_step() {
    let pool = build_partly_separated_pool(AfterSeparation::Restart);

    assert_eq!(pool.list_ranked_names(), ["A", "B", "C"]);
    assert_eq!(
        pool.list_deciding_criteria(),
        [RunsAllowed, HeadToHead, HeadToHead].map(Some)
    );
}

#[test]
fn restart_with_two_teams_restarts_a_pair() {
    let pool = build_partly_separated_pool(AfterSeparation::RestartWithTwoTeams);

    assert_eq!(pool.list_ranked_names(), ["A", "B", "C"]);
}

#[test]
fn restart_with_two_teams_keeps_three_teams_at_their_step() {
    let mut pool = PoolFixture::new(&["A 1-0 B", "B 2-0 C", "C 3-0 D", "D 4-0 A"]);
    pool.edit_procedure(|procedure| {
        procedure.separation = Separation::BestTeam;
        procedure.after_separation = AfterSeparation::RestartWithTwoTeams;
    });

    let comparisons = pool.compute_ranking().comparisons.into_iter();
    let actual = comparisons.map(|comparison| (comparison.teams.len(), comparison.step_index));
    assert_eq!(actual.collect_vec(), [(4, 0), (4, 1), (3, 1), (2, 0)]);
}

#[test]
fn best_team_separation_leaves_the_other_teams_tied() {
    let mut pool = PoolFixture::new(&THREE_WAY_TIE);
    pool.edit_procedure(|procedure| procedure.separation = Separation::BestTeam);

    assert_eq!(pool.list_ranked_names(), ["B", "C", "A"]);
}

#[test]
fn trace_lists_every_step_tried_for_the_team() {
    let ranking = build_partly_separated_pool(AfterSeparation::Restart).compute_ranking();

    let indexes = &ranking.rows[1]
        .tiebreaker
        .as_ref()
        .unwrap()
        .comparison_indexes;
    let comparisons = indexes.iter().map(|index| &ranking.comparisons[*index]);
    assert_eq!(
        comparisons
            .map(|comparison| (comparison.step.criterion, comparison.outcome))
            .collect_vec(),
        [
            (HeadToHead, TooManyTeams),
            (RunsAllowed, Separated),
            (HeadToHead, Separated)
        ]
    );
}

#[test]
fn comparison_holds_each_value_and_the_resulting_rank() {
    let ranking = build_partly_separated_pool(AfterSeparation::Restart).compute_ranking();

    let teams = ranking.comparisons[1].teams.iter();
    assert_eq!(
        teams.map(|team| (team.value, team.rank)).collect_vec(),
        [(Some(3.0), 1), (Some(7.0), 2), (Some(7.0), 2)]
    );
}
