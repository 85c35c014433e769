use homestand_domain::brackets::{advance_teams, is_game_needed};
use homestand_domain::model::*;

use super::fixtures::*;
use crate::fixtures::*;

fn withdraw_before_play(tournament: &mut Tournament, name: &str) {
    mark_withdrawn(tournament, name);
    let team_id = find_team(tournament, name).id;
    for game in &mut tournament.games {
        if game.find_side(team_id).is_some() {
            game.status = GameStatus::Cancelled;
        }
    }
}

#[test]
fn complete_pool_fills_only_its_own_slots() {
    let mut tournament = build_pooled_bracket(&[3, 3], seed_by_pool_ranks(&[1, 2]));

    play_pool_games(&mut tournament, "A");

    assert_eq!(describe_game(&tournament, "W1-1"), "A1 v 2nd Pool B");
}

#[test]
fn overall_slots_wait_for_every_pool() {
    let mut tournament = build_pooled_bracket(&[3, 3], seed_by_overall_ranks(1, 2));

    play_pool_games(&mut tournament, "A");

    assert_eq!(
        describe_game(&tournament, "W1-1"),
        "1st overall v 2nd overall"
    );
}

#[test]
fn slots_wait_for_a_pending_coin_flip() {
    let mut tournament = build_pooled_bracket(&[2], seed_by_pool_ranks(&[1, 2]));
    set_pool_result(&mut tournament, "A1 v A2", 3, 3);

    advance_teams(&mut tournament, None).unwrap();

    assert_eq!(
        describe_game(&tournament, "W1-1"),
        "1st Pool A v 2nd Pool A"
    );
}

#[test]
fn unconfirmed_result_advances_no_team() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    set_bracket_result(&mut tournament, "W1-1", 6, 4);
    find_game_mut(&mut tournament, "W1-1").status = GameStatus::FinalUnconfirmed;

    advance_teams(&mut tournament, None).unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "S1 v Winner of W1-1");
}

#[test]
fn withdrawal_after_seeding_keeps_the_seeds_and_forfeits() {
    let mut tournament = build_pooled_bracket(&[4], seed_by_pool_ranks(&[1, 2, 3, 4]));
    play_pool_games(&mut tournament, "");

    mark_withdrawn(&mut tournament, "A2");
    advance_teams(&mut tournament, None).unwrap();

    let expected = [
        "W1-1: A1 v A4",
        "W1-2: A2 v A3",
        "W2-1: Winner of W1-1 v A3",
    ];
    assert_eq!(describe_bracket(&tournament), expected);
    assert_eq!(
        find_game(&tournament, "W1-2").score.unwrap().forfeited_by,
        Some(Side::Home)
    );
}

#[test]
fn withdrawal_before_play_leaves_no_opponent_waiting() {
    let by_record = TierSeeding::PoolRanks {
        pool_ranks: vec![1, 2, 3, 4],
        is_ordered_by_record: true,
    };
    for seeding in [
        seed_by_pool_ranks(&[1, 2, 3, 4]),
        by_record,
        seed_by_overall_ranks(1, 8),
    ] {
        let mut tournament = build_pooled_bracket(&[4, 4], seeding.clone());
        withdraw_before_play(&mut tournament, "B4");

        play_pool_games(&mut tournament, "");

        assert_eq!(
            describe_game(&tournament, "W2-1"),
            "A1 v Winner of W1-2",
            "{seeding:?}"
        );
    }
}

#[test]
fn second_final_is_not_needed_when_the_unbeaten_team_wins() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S1");

    play_game(&mut tournament, "W2-1", "S1");

    let second_final = find_game(&tournament, "W3-1");
    assert!(!is_game_needed(&tournament, second_final));
    assert_eq!(second_final.iter_team_ids().count(), 0);
}

#[test]
fn second_final_is_filled_when_the_unbeaten_team_loses() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S1");

    play_game(&mut tournament, "W2-1", "S2");

    assert!(is_game_needed(&tournament, find_game(&tournament, "W3-1")));
    assert_eq!(describe_game(&tournament, "W3-1"), "S1 v S2");
}
