use std::collections::HashSet;

use homestand_domain::errors::{DomainError, DomainResult, RulesError};
use homestand_domain::model::GameStatus;
use homestand_domain::rules::Criterion::{self, *};
use homestand_domain::standings::RulingMethod::{self, *};
use homestand_domain::standings::*;

use super::pool_fixture::*;
use crate::fixtures::set_final_score;

fn build_ruling(
    pool: &PoolFixture,
    criterion: Criterion,
    method: RulingMethod,
    names: &[&str],
) -> Ruling {
    Ruling {
        division_id: pool.division_id,
        criterion,
        team_ids: pool.list_team_ids(names),
        method,
    }
}

fn record_order(
    pool: &mut PoolFixture,
    criterion: Criterion,
    method: RulingMethod,
    names: &[&str],
) -> DomainResult<()> {
    let ruling = build_ruling(pool, criterion, method, names);
    record_ruling(&mut pool.tournament, ruling, 1)
}

fn expect_rules_error(result: DomainResult<()>) -> RulesError {
    match result {
        Err(DomainError::Rules(error)) => error,
        other => panic!("expected a RulesError, got {other:?}"),
    }
}

#[test]
fn unbreakable_tie_requests_a_coin_flip() {
    let pool = PoolFixture::new(&UNBREAKABLE_TIE);

    let expected = RulingCase {
        division_id: pool.division_id,
        pool_id: Some(pool.pool_id),
        pool_rank: None,
        first_rank: 1,
        criterion: CoinFlip,
        team_ids: pool.list_team_ids(&["A", "B", "C"]),
        can_skip: false,
        method: None,
    };
    assert_eq!(list_pending_rulings(&pool.tournament), [expected]);
}

#[test]
fn teams_share_a_rank_and_fill_no_bracket_slot_until_the_ruling() {
    let pool = PoolFixture::new(&UNBREAKABLE_TIE);

    assert_eq!(pool.list_ranks(), [1, 1, 1]);
    assert_eq!(pool.compute_ranking().find_team_at_rank(2), None);
}

#[test]
fn no_ruling_is_requested_before_the_pool_is_complete() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
    pool.tournament.games[0].status = GameStatus::FinalUnconfirmed;

    assert_eq!(list_pending_rulings(&pool.tournament), []);
}

#[test]
fn recorded_flip_orders_the_teams() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);

    record_order(&mut pool, CoinFlip, Recorded, &["C", "A", "B"]).unwrap();

    assert_eq!(pool.list_ranked_names(), ["C", "A", "B"]);
    assert_eq!(pool.list_deciding_criteria(), [Some(CoinFlip); 3]);
    assert_eq!(list_pending_rulings(&pool.tournament), []);
}

#[test]
fn recorded_order_can_be_corrected() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
    record_order(&mut pool, CoinFlip, Recorded, &["C", "A", "B"]).unwrap();

    record_order(&mut pool, CoinFlip, Recorded, &["B", "C", "A"]).unwrap();

    assert_eq!(pool.list_ranked_names(), ["B", "C", "A"]);
}

#[test]
fn ruling_is_invalidated_when_the_tied_group_changes() {
    let mut pool = PoolFixture::new(&["A 1-1 B", "B 1-1 C", "C 1-1 A"]);
    record_order(&mut pool, CoinFlip, Recorded, &["C", "B", "A"]).unwrap();

    let game_id = pool.tournament.games[0].id;
    set_final_score(&mut pool.tournament, game_id, 2, 2);

    let pending = list_pending_rulings(&pool.tournament);
    assert_eq!(pending[0].team_ids, pool.list_team_ids(&["A", "B"]));
}

#[test]
fn ruling_on_other_teams_than_the_tied_ones_is_refused() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
    for names in [&["A", "B"][..], &["A", "A", "B"], &[]] {
        let error = expect_rules_error(record_order(&mut pool, CoinFlip, Recorded, names));

        assert!(matches!(error, RulesError::StaleRuling { .. }));
    }
}

#[test]
fn random_draw_can_yield_every_order() {
    let orders: HashSet<String> = (0..60)
        .map(|random_seed| {
            let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
            let ruling = build_ruling(&pool, CoinFlip, RandomDraw, &["A", "B", "C"]);
            record_ruling(&mut pool.tournament, ruling, random_seed).unwrap();
            pool.list_ranked_names().concat()
        })
        .collect();

    assert_eq!(orders.len(), 6);
}

#[test]
fn random_draw_neither_replaces_nor_is_replaced() {
    for (first_method, second_method) in [
        (RandomDraw, RandomDraw),
        (RandomDraw, Recorded),
        (Recorded, RandomDraw),
    ] {
        let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
        record_order(&mut pool, CoinFlip, first_method, &["A", "B", "C"]).unwrap();

        let error = expect_rules_error(record_order(
            &mut pool,
            CoinFlip,
            second_method,
            &["A", "B", "C"],
        ));

        assert!(matches!(error, RulesError::RulingAlreadyRecorded { .. }));
    }
}

#[test]
fn coin_flip_cannot_be_skipped() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);

    let error = expect_rules_error(record_order(&mut pool, CoinFlip, Skipped, &["A", "B", "C"]));

    assert!(matches!(error, RulesError::RulingMethodNotAllowed { .. }));
}

#[test]
fn external_data_cannot_be_drawn_at_random() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
    pool.set_criteria(&[SanctioningPoints]);

    let error = expect_rules_error(record_order(
        &mut pool,
        SanctioningPoints,
        RandomDraw,
        &["A", "B", "C"],
    ));

    assert!(matches!(error, RulesError::RulingMethodNotAllowed { .. }));
}

#[test]
fn skipping_external_data_requests_the_next_step() {
    let mut pool = PoolFixture::new(&UNBREAKABLE_TIE);
    pool.select_set("usssa_baseball_2026");

    record_order(&mut pool, SanctioningPoints, Skipped, &["A", "B", "C"]).unwrap();

    assert_eq!(
        list_pending_rulings(&pool.tournament)[0].criterion,
        RegistrationDate
    );
}
