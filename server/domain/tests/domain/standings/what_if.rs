use homestand_domain::errors::{DomainError, DomainResult, InputError, RulesError};
use homestand_domain::model::GameStatus;
use homestand_domain::standings::QualificationStatus::*;
use homestand_domain::standings::*;

use super::pool_fixture::*;

/// Projects a score for the tournament's first game.
fn project_score(pool: &PoolFixture, home_runs: u8, away_runs: u8) -> DomainResult<Projection> {
    let score = HypotheticalScore {
        game_id: pool.tournament.games[0].id,
        home_runs,
        away_runs,
    };
    project_pool(&pool.tournament, pool.pool_id, &[score])
}

fn list_statuses(projection: DomainResult<Projection>) -> Vec<QualificationStatus> {
    projection
        .unwrap()
        .bracket_entries
        .iter()
        .map(|entry| entry.status)
        .collect()
}

/// The winner of A v B meets C in the final.
fn build_pool_with_final() -> PoolFixture {
    let mut pool = PoolFixture::new(&["A v B"]);
    pool.add_two_team_pool("C 3-1 D");
    pool.add_winners_tier(2);
    pool
}

#[test]
fn projection_equals_the_standings_after_the_same_real_score() {
    let open_pool = PoolFixture::new(&["C v A", "A 5-2 B", "B 4-1 C"]);
    let played_pool = PoolFixture::new(&["C 6-5 A", "A 5-2 B", "B 4-1 C"]);

    assert_eq!(
        project_score(&open_pool, 6, 5).unwrap().ranking,
        played_pool.compute_ranking()
    );
}

#[test]
fn projected_winner_gets_its_first_bracket_game() {
    let pool = build_pool_with_final();

    let game = project_score(&pool, 2, 4)
        .unwrap()
        .bracket_entries
        .remove(0)
        .first_game
        .unwrap();

    assert_eq!(
        game.iter_team_ids().collect::<Vec<_>>(),
        pool.list_team_ids(&["B", "C"])
    );
}

#[test]
fn rank_that_no_tier_takes_is_eliminated() {
    assert_eq!(
        list_statuses(project_score(&build_pool_with_final(), 2, 4)),
        [Qualified, Eliminated]
    );
}

#[test]
fn bracket_game_is_unknown_while_a_pool_game_has_no_score() {
    let pool = build_pool_with_final();

    let projection = project_pool(&pool.tournament, pool.pool_id, &[]);

    assert_eq!(list_statuses(projection), [AwaitingPoolGames; 2]);
}

#[test]
fn bracket_game_is_unknown_when_a_coin_flip_would_decide() {
    assert_eq!(
        list_statuses(project_score(&build_pool_with_final(), 3, 3)),
        [AwaitingRuling; 2]
    );
}

#[test]
fn bracket_game_is_unknown_while_it_depends_on_another_pool() {
    let mut pool = PoolFixture::new(&["A v B"]);
    pool.add_two_team_pool("C v D");
    pool.add_two_team_pool("E v F");
    pool.add_winners_tier(2);

    assert_eq!(
        list_statuses(project_score(&pool, 2, 4)),
        [AwaitingOtherPools, Eliminated]
    );
}

#[test]
fn unconfirmed_results_count_as_confirmed() {
    let mut pool = PoolFixture::new(&["A v B"]);
    pool.add_game("A 1-0 C").status = GameStatus::FinalUnconfirmed;

    assert!(project_score(&pool, 1, 0).unwrap().ranking.is_complete);
}

#[test]
fn score_for_a_finished_game_is_refused() {
    let result = project_score(&PoolFixture::new(&["A 1-0 B"]), 0, 1);

    assert!(matches!(
        result,
        Err(DomainError::Rules(RulesError::GameNotRemaining { .. }))
    ));
}

#[test]
fn more_than_99_runs_are_refused() {
    let result = project_score(&PoolFixture::new(&["A v B"]), 100, 0);

    assert!(matches!(
        result,
        Err(DomainError::Input(InputError::OutOfRange { .. }))
    ));
}
