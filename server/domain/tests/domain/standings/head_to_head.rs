use homestand_domain::rules::Criterion::*;
use homestand_domain::rules::{AfterSeparation, MultiTeamRule, TiebreakerStep};
use homestand_domain::standings::ComparisonOutcome::*;

use super::pool_fixture::*;

/// A, B and C are 2-2. A defeated B and C, and B defeated C; runs allowed has the opposite order.
const SWEEP: [&str; 9] = [
    "A 1-0 B", "A 1-0 C", "B 1-0 C", "X 9-0 A", "X 9-0 A", "X 9-0 B", "B 1-0 Y", "C 1-0 Y",
    "C 1-0 Y",
];

fn build_pool(games: &[&str], rule: MultiTeamRule) -> PoolFixture {
    let mut pool = PoolFixture::new(games);
    let head_to_head = TiebreakerStep {
        multi_team_rule: Some(rule),
        ..TiebreakerStep::new(HeadToHead)
    };
    pool.set_steps(&[head_to_head, TiebreakerStep::new(RunsAllowed)]);
    pool
}

#[test]
fn winner_of_a_two_team_tie_ranks_higher() {
    let pool = PoolFixture::new(&["B 9-8 A", "A 1-0 C", "D 20-0 B"]);

    assert_eq!(pool.list_ranked_names(), ["D", "B", "A", "C"]);
    assert_eq!(
        pool.list_deciding_criteria(),
        [None, Some(HeadToHead), Some(HeadToHead), None]
    );
}

#[test]
fn comparison_lists_the_game_between_the_teams() {
    let games = PoolFixture::new(&["B 9-8 A", "A 1-0 C", "D 20-0 B"])
        .get_first_comparison()
        .games;

    assert_eq!(games.len(), 1);
    assert_eq!((games[0].home_runs, games[0].away_runs), (9, 8));
}

#[test]
fn teams_that_never_met_go_to_the_next_step() {
    let pool = PoolFixture::new(&["A 5-4 C", "B 2-1 C"]);

    assert_eq!(pool.get_first_comparison().outcome, NotAllMet);
    assert_eq!(pool.list_ranked_names(), ["B", "A", "C"]);
}

#[test]
fn split_series_does_not_separate() {
    assert_eq!(
        PoolFixture::new(&["A 5-4 B", "B 9-1 A"])
            .get_first_comparison()
            .outcome,
        Equal
    );
}

#[test]
fn game_that_counts_for_one_team_is_not_a_meeting() {
    let mut pool = PoolFixture::new(&["A 1-0 C"]);
    pool.add_game("A 0-1 B").home.counts_in_standings = false;

    assert_eq!(pool.get_first_comparison().outcome, NotAllMet);
}

#[test]
fn skip_ignores_a_sweep_of_three_teams() {
    let pool = build_pool(&SWEEP, MultiTeamRule::Skip);

    assert_eq!(pool.list_ranked_names(), ["X", "C", "B", "A", "Y"]);
}

#[test]
fn teams_left_by_a_sweep_are_compared_head_to_head_even_without_restart() {
    let mut pool = build_pool(&SWEEP, MultiTeamRule::DefeatedAllTiedTeams);
    pool.edit_procedure(|procedure| procedure.after_separation = AfterSeparation::Continue);

    assert_eq!(pool.list_ranked_names(), ["X", "A", "B", "C", "Y"]);
}

#[test]
fn circular_results_have_no_sweep() {
    let pool = build_pool(&UNBREAKABLE_TIE, MultiTeamRule::DefeatedAllTiedTeams);

    assert_eq!(pool.get_first_comparison().outcome, NoTeamDefeatedAll);
}

#[test]
fn group_record_orders_all_tied_teams_at_once() {
    let pool = build_pool(&SWEEP, MultiTeamRule::TiedGroupRecord);

    assert_eq!(pool.list_first_values(), [1.0, 0.5, 0.0]);
    assert_eq!(pool.list_ranked_names(), ["X", "A", "B", "C", "Y"]);
}

#[test]
fn group_record_requires_every_pair_to_have_met() {
    let games = ["A 1-0 B", "B 1-0 C", "C 1-0 D", "D 1-0 A"];
    let pool = build_pool(&games, MultiTeamRule::TiedGroupRecord);

    assert_eq!(pool.get_first_comparison().outcome, NotAllMet);
}
