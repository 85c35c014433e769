use homestand_domain::brackets::{CorrectionPolicy, advance_teams};
use homestand_domain::model::*;

use crate::brackets::fixtures::*;

#[test]
fn teams_eliminated_in_one_round_share_a_placing() {
    let mut tournament = build_seeded_bracket(6, SINGLE_ELIMINATION);

    play_bracket(&mut tournament, || true);

    assert_eq!(
        describe_proposal(&tournament),
        ["1 S1", "2 S2", "3 S4", "3 S3", "5 S5", "5 S6"]
    );
}

#[test]
fn third_place_game_played_before_the_final_decides_third_and_fourth() {
    let mut tournament = build_seeded_bracket(4, WITH_THIRD_PLACE);
    play_game(&mut tournament, "W1-1", "S1");
    play_game(&mut tournament, "W1-2", "S2");

    play_game(&mut tournament, "L1-1", "S4");
    play_game(&mut tournament, "W2-1", "S1");

    assert_eq!(
        describe_proposal(&tournament),
        ["1 S1", "2 S2", "3 S4", "4 S3"]
    );
}

#[test]
fn double_elimination_ranks_teams_by_the_round_of_their_second_loss() {
    let mut tournament = build_seeded_bracket(4, DOUBLE_ELIMINATION);

    play_bracket(&mut tournament, || true);

    assert_eq!(
        describe_proposal(&tournament),
        ["1 S1", "2 S2", "3 S3", "4 S4"]
    );
}

#[test]
fn second_final_decides_the_champion() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S1");
    play_game(&mut tournament, "W2-1", "S2");

    play_game(&mut tournament, "W3-1", "S2");

    assert_eq!(describe_proposal(&tournament), ["1 S2", "2 S1"]);
}

#[test]
fn cancelled_final_suggests_the_better_seed_first() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S3");

    find_game_mut(&mut tournament, "W2-1").status = GameStatus::Cancelled;

    assert_eq!(describe_proposal(&tournament), ["1 S1?", "2 S3?", "3 S2"]);
}

#[test]
fn unfinished_pool_play_suggests_seeds_from_the_current_standings() {
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));

    set_pool_result(&mut tournament, "A1 v A3", 0, 5);

    assert_eq!(describe_proposal(&tournament), ["1 A3?", "2 A2?"]);
}

#[test]
fn team_kept_as_played_is_placed_once() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    play_bracket(&mut tournament, || true);
    set_bracket_result(&mut tournament, "W1-1", 4, 6);

    advance_teams(&mut tournament, Some(CorrectionPolicy::KeepAsPlayed)).unwrap();

    assert_eq!(describe_proposal(&tournament), ["1 S1", "2 S2", "3 S3"]);
}

#[test]
fn division_without_tiers_is_placed_by_pool_rank_then_record() {
    let mut tournament = build_pooled_division(&[2, 2]);

    play_pool_games(&mut tournament, "");

    assert_eq!(
        describe_proposal(&tournament),
        ["1 A1", "2 B1", "3 A2", "4 B2"]
    );
}

#[test]
fn pending_coin_flip_suggests_a_shared_placing() {
    let mut tournament = build_pooled_division(&[2]);

    set_pool_result(&mut tournament, "A1 v A2", 3, 3);

    assert_eq!(describe_proposal(&tournament), ["1 A1?", "1 A2?"]);
}
