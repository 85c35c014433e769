use homestand_domain::brackets::{find_poolmate_games, iter_slots};
use itertools::Itertools;

use super::fixtures::*;

#[test]
fn poolmates_are_separated_and_top_seeds_keep_their_byes() {
    let tournament = build_pooled_bracket(&[3, 3, 3], seed_by_pool_ranks(&[1, 2]));

    let expected = [
        "W1-1: 2nd Pool A v 2nd Pool C",
        "W1-2: 1st Pool C v 2nd Pool B",
        "W2-1: 1st Pool A v Winner of W1-1",
        "W2-2: 1st Pool B v Winner of W1-2",
    ];
    assert_eq!(describe_bracket(&tournament)[..4], expected);
}

#[test]
fn single_pool_of_four_reports_two_unavoidable_games() {
    let tournament = build_pooled_bracket(&[4], seed_by_pool_ranks(&[1, 2, 3, 4]));

    assert_eq!(find_poolmate_games(&tournament).len(), 2);
}

#[test]
fn single_pool_seeded_overall_reports_its_first_round() {
    let tournament = build_pooled_bracket(&[4], seed_by_overall_ranks(1, 4));

    assert_eq!(find_poolmate_games(&tournament).len(), 2);
}

#[test]
fn poolmates_who_both_have_byes_are_separated() {
    let tournament = build_pooled_bracket(&[3, 3, 3], seed_by_pool_ranks(&[1, 2, 3]));

    assert_eq!(
        describe_game(&tournament, "W2-4"),
        "1st Pool C v 2nd Pool B"
    );
}

#[test]
fn wild_card_does_not_open_against_the_winner_of_its_pool() {
    let mut tournament = build_pooled_division(&[3, 3, 3]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2])).size = Some(4);
    generate_games(&mut tournament);

    play_pool_games(&mut tournament, "");

    assert_eq!(
        describe_bracket(&tournament)[..2],
        ["W1-1: A1 v C1", "W1-2: B1 v A2"]
    );
}

#[test]
fn overall_seeds_keep_their_numbers_when_they_are_separated() {
    let mut tournament = build_pooled_bracket(&[3, 3, 3], seed_by_overall_ranks(1, 6));

    play_pool_games(&mut tournament, "");

    let seeds = iter_slots(find_game(&tournament, "W1-2"))
        .map(|(_, slot)| slot.seed)
        .collect_vec();
    assert_eq!(describe_game(&tournament, "W1-2"), "C1 v B2");
    assert_eq!(seeds, [Some(3), Some(5)]);
}
