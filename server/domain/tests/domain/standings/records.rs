use homestand_domain::model::{GameStatus, Side};
use homestand_domain::rules::PrimaryOrder;

use super::pool_fixture::*;
use crate::fixtures::add_team;

fn list_records(pool: &PoolFixture) -> Vec<String> {
    let rows = pool
        .compute_ranking()
        .rows
        .into_iter()
        .zip(pool.list_ranked_names());
    rows.map(|(row, name)| {
        format!(
            "{name} {}-{}-{}",
            row.record.wins, row.record.losses, row.record.ties
        )
    })
    .collect()
}

#[test]
fn unplayed_games_do_not_count() {
    let pool = PoolFixture::new(&["A 4-2 B", "A v C", "B v C"]);

    assert_eq!(list_records(&pool), ["A 1-0-0", "C 0-0-0", "B 0-1-0"]);
    assert_eq!(pool.list_deciding_criteria(), [None; 3]);
}

#[test]
fn scoreless_final_counts_as_a_tie() {
    assert_eq!(
        list_records(&PoolFixture::new(&["A 0-0 B"])),
        ["A 0-0-1", "B 0-0-1"]
    );
}

#[test]
fn runs_are_summed_over_home_and_away_games() {
    let record = PoolFixture::new(&["A 4-2 B", "C 1-9 A"])
        .compute_ranking()
        .rows[0]
        .record;

    assert_eq!((record.runs_for, record.runs_against), (13, 3));
}

#[test]
fn teams_share_first_rank_without_a_tiebreaker_before_play() {
    let pool = PoolFixture::new(&["B v A"]);

    assert_eq!(pool.list_ranks(), [1, 1]);
    assert_eq!(pool.list_deciding_criteria(), [None, None]);
}

#[test]
fn running_score_does_not_count() {
    let mut pool = PoolFixture::new(&[]);
    pool.add_game("A 4-2 B").status = GameStatus::Live;

    assert_eq!(list_records(&pool), ["A 0-0-0", "B 0-0-0"]);
}

#[test]
fn unconfirmed_final_counts_provisionally() {
    let mut pool = PoolFixture::new(&[]);
    pool.add_game("A 4-2 B").status = GameStatus::FinalUnconfirmed;

    let ranking = pool.compute_ranking();
    assert_eq!(ranking.rows[0].record.wins, 1);
    assert!(ranking.is_provisional);
    assert_eq!(ranking.find_team_at_rank(1), None);
}

#[test]
fn cancelled_game_does_not_keep_the_pool_open() {
    let mut pool = PoolFixture::new(&["A 4-2 B"]);
    pool.add_game("A v C").status = GameStatus::Cancelled;

    assert!(pool.compute_ranking().is_complete);
}

#[test]
fn pool_without_games_is_not_complete() {
    let mut pool = PoolFixture::new(&[]);
    for name in ["A", "B"] {
        add_team(
            &mut pool.tournament,
            pool.division_id,
            Some(pool.pool_id),
            name,
        );
    }

    assert!(!pool.compute_ranking().is_complete);
}

#[test]
fn pool_with_a_late_team_without_games_is_not_complete() {
    let mut pool = PoolFixture::new(&["A 4-2 B"]);
    add_team(
        &mut pool.tournament,
        pool.division_id,
        Some(pool.pool_id),
        "Late",
    );

    assert!(!pool.compute_ranking().is_complete);
}

#[test]
fn extra_game_counts_only_for_the_opponent() {
    let mut pool = PoolFixture::new(&[]);
    pool.add_game("A 1-5 B").home.counts_in_standings = false;

    assert_eq!(list_records(&pool), ["B 1-0-0", "A 0-0-0"]);
}

#[test]
fn team_that_withdrew_before_playing_has_no_row() {
    let mut pool = PoolFixture::new(&["A 4-2 B"]);
    pool.add_game("A v C").status = GameStatus::Cancelled;
    pool.tournament.teams[2].is_withdrawn = true;

    assert_eq!(pool.list_ranked_names(), ["A", "B"]);
}

#[test]
fn team_that_withdrew_after_playing_keeps_its_rank() {
    let mut pool = PoolFixture::new(&["A 4-2 B"]);
    pool.tournament.teams[0].is_withdrawn = true;

    assert_eq!(pool.list_ranked_names(), ["A", "B"]);
}

#[test]
fn forfeit_is_counted_for_the_forfeiting_team() {
    let mut pool = PoolFixture::new(&[]);
    pool.add_game("A 7-0 B")
        .score
        .as_mut()
        .unwrap()
        .forfeited_by = Some(Side::Away);

    let rows = pool.compute_ranking().rows;
    assert_eq!(
        [rows[0].record.forfeit_count, rows[1].record.forfeit_count],
        [0, 1]
    );
}

/// A is 1-2-0 and B is 0-0-2.
const UNEVEN_RECORDS: [&str; 5] = ["A 1-0 C", "C 1-0 A", "C 1-0 A", "B 1-1 C", "B 1-1 C"];

#[test]
fn win_percentage_counts_a_tie_as_half_a_win() {
    assert_eq!(
        PoolFixture::new(&UNEVEN_RECORDS).list_ranked_names(),
        ["C", "B", "A"]
    );
}

#[test]
fn ordering_by_wins_ignores_ties() {
    let mut pool = PoolFixture::new(&UNEVEN_RECORDS);
    pool.edit_procedure(|procedure| procedure.primary_order = PrimaryOrder::Wins);

    assert_eq!(pool.list_ranked_names(), ["C", "A", "B"]);
}

#[test]
fn ordering_by_points_uses_the_configured_weights() {
    let mut pool = PoolFixture::new(&UNEVEN_RECORDS);
    for (tie_points, expected) in [(1, ["C", "A", "B"]), (2, ["C", "B", "A"])] {
        let primary_order = PrimaryOrder::Points {
            win_points: 3,
            tie_points,
        };
        pool.edit_procedure(|procedure| procedure.primary_order = primary_order);

        assert_eq!(pool.list_ranked_names(), expected);
    }
}
