use homestand_domain::model::Side;
use homestand_domain::rules::Criterion::*;
use homestand_domain::rules::{Aggregation, GameScope, TiebreakerStep};
use homestand_domain::standings::ComparisonOutcome;

use super::pool_fixture::*;
use crate::fixtures::set_time_slot;

fn build_forfeit_pool() -> PoolFixture {
    let mut pool = PoolFixture::new(&["A 9-0 B", "B 8-1 C"]);
    pool.add_game("C 7-0 A")
        .score
        .as_mut()
        .unwrap()
        .forfeited_by = Some(Side::Away);
    pool
}

#[test]
fn run_differential_is_capped_per_game() {
    let mut pool = PoolFixture::new(&["A 20-0 B", "B 2-1 C", "C 7-0 A"]);
    pool.set_steps(&[TiebreakerStep {
        run_cap: Some(8),
        ..TiebreakerStep::new(RunDiffCapped)
    }]);

    assert_eq!(pool.list_ranked_names(), ["C", "A", "B"]);
    assert_eq!(pool.list_first_values(), [6.0, 1.0, -7.0]);
}

#[test]
fn forfeit_runs_count_as_runs_allowed() {
    let mut pool = build_forfeit_pool();
    pool.set_criteria(&[RunsAllowed]);

    assert_eq!(pool.list_ranked_names(), ["A", "C", "B"]);
    assert_eq!(pool.list_first_values(), [7.0, 8.0, 10.0]);
}

#[test]
fn forfeit_step_ranks_the_forfeiting_team_last() {
    let mut pool = build_forfeit_pool();
    pool.set_criteria(&[FewestForfeits, RunsAllowed]);

    assert_eq!(pool.list_ranked_names(), ["C", "B", "A"]);
}

#[test]
fn per_game_average_compares_teams_with_different_game_counts() {
    let mut pool = PoolFixture::new(&["A 9-3 C", "B 9-2 C", "B 9-2 C"]);
    let aggregation = Some(Aggregation::PerGameAverage);
    pool.set_steps(&[TiebreakerStep {
        aggregation,
        ..TiebreakerStep::new(RunsAllowed)
    }]);

    assert_eq!(pool.list_ranked_names(), ["B", "A", "C"]);
}

#[test]
fn dropped_game_is_the_worst_of_each_team() {
    let mut pool = PoolFixture::new(&["A 20-15 C", "A 2-1 C", "B 9-2 C", "B 9-3 C"]);
    pool.set_steps(&[TiebreakerStep {
        dropped_game_count: Some(1),
        ..TiebreakerStep::new(RunsAllowed)
    }]);

    assert_eq!(pool.list_first_values(), [1.0, 2.0]);
}

#[test]
fn last_pool_game_is_the_one_that_started_last() {
    let mut pool = PoolFixture::new(&["A 9-0 B", "B 1-0 A"]);
    for (index, start) in [(0, "2027-06-12 14:00"), (1, "2027-06-12 08:00")] {
        let game_id = pool.tournament.games[index].id;
        set_time_slot(&mut pool.tournament, game_id, 0, start);
    }
    let game_scope = Some(GameScope::LastPoolGame);
    pool.set_steps(&[TiebreakerStep {
        game_scope,
        ..TiebreakerStep::new(RunDiff)
    }]);

    assert_eq!(pool.list_first_values(), [9.0, -9.0]);
}

#[test]
fn step_among_tied_teams_is_skipped_when_they_never_met() {
    let mut pool = PoolFixture::new(&["A 5-4 C", "B 2-1 C"]);
    let game_scope = Some(GameScope::AmongTiedTeams);
    pool.set_steps(&[TiebreakerStep {
        game_scope,
        ..TiebreakerStep::new(RunsAllowed)
    }]);

    assert_eq!(
        pool.get_first_comparison().outcome,
        ComparisonOutcome::MissingGames
    );
}

#[test]
fn more_runs_scored_ranks_higher() {
    let mut pool = PoolFixture::new(&["A 5-1 C", "B 6-1 C"]);
    pool.set_criteria(&[RunsScored]);

    assert_eq!(pool.list_ranked_names(), ["B", "A", "C"]);
}

#[test]
fn more_wins_separate_equal_percentages() {
    let mut pool = PoolFixture::new(&["A 1-0 C", "B 1-0 C", "B 1-0 C"]);
    pool.set_criteria(&[MostWins]);

    assert_eq!(pool.list_ranked_names(), ["B", "A", "C"]);
}

#[test]
fn fewer_losses_separate_equal_percentages() {
    let mut pool = PoolFixture::new(&["C 1-0 A", "C 1-0 A", "C 1-0 B"]);
    pool.set_criteria(&[FewestLosses]);

    assert_eq!(pool.list_ranked_names(), ["C", "B", "A"]);
}
