use homestand_domain::model::TierSeeding;
use homestand_domain::standings::*;

use super::pool_fixture::*;

#[test]
fn pool_winners_are_ranked_by_record_before_runs_allowed() {
    let mut pool = PoolFixture::new(&["A 5-2 X", "A 5-2 X", "A 5-2 X"]);
    pool.add_two_team_pool("B 0-1 Y");
    pool.add_two_team_pool("C 5-3 Z");
    for game in ["B 5-1 Y", "B 5-1 Y", "C 5-3 Z", "C 5-3 Z"] {
        pool.add_game(game);
    }

    let team_ids = pool.list_team_ids(&["A", "B", "C"]);
    let ranking = rank_teams(&pool.tournament, pool.division_id, &team_ids);

    assert_eq!(list_team_names(&pool.tournament, &ranking), ["A", "C", "B"]);
}

#[test]
fn tie_for_the_last_seed_requests_a_ruling_across_pools() {
    let mut pool = PoolFixture::new(&["A 5-0 X"]);
    pool.add_two_team_pool("B 2-1 Y");
    pool.add_two_team_pool("C 2-1 Z");
    pool.add_winners_tier(2);

    let [case] = list_pending_rulings(&pool.tournament).try_into().unwrap();

    assert_eq!(
        (case.pool_id, case.pool_rank, case.first_rank),
        (None, Some(1), 2)
    );
    assert_eq!(case.team_ids, pool.list_team_ids(&["B", "C"]));
}

#[test]
fn tie_across_pools_that_affects_no_seed_requests_no_ruling() {
    let mut pool = PoolFixture::new(&["A 5-0 W"]);
    for game in ["B 4-0 X", "C 2-1 Y", "D 2-1 Z"] {
        pool.add_two_team_pool(game);
    }
    pool.add_winners_tier(2);

    assert_eq!(list_pending_rulings(&pool.tournament), []);
}

#[test]
fn poolmates_tied_in_the_pool_and_overall_need_one_ruling() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
    pool.add_tier(
        2,
        TierSeeding::OverallRanks {
            first_rank: 1,
            last_rank: 2,
        },
    );

    assert_eq!(list_pending_rulings(&pool.tournament).len(), 1);
}

#[test]
fn equal_finishers_are_not_compared_until_every_pool_is_complete() {
    let mut pool = PoolFixture::new(&["A 5-0 X"]);
    pool.add_two_team_pool("B 2-1 Y");
    pool.add_two_team_pool("C v Z");
    pool.add_winners_tier(2);

    let standings = compute_division_standings(&pool.tournament, pool.division_id);

    assert_eq!(standings.find_team_across_pools(1, 1), None);
}
