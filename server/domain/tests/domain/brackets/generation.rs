use homestand_domain::brackets::{generate_missing_games, index_source_games};
use homestand_domain::model::*;

use super::fixtures::*;

fn list_source_ids(tournament: &Tournament, label: &str) -> Vec<GameId> {
    index_source_games(tournament)[&find_game(tournament, label).id].clone()
}

#[test]
fn top_seeds_get_the_byes() {
    let tournament = build_seeded_bracket(6, SINGLE_ELIMINATION);

    let expected = [
        "W1-1: S4 v S5",
        "W1-2: S3 v S6",
        "W2-1: S1 v Winner of W1-1",
        "W2-2: S2 v Winner of W1-2",
        "W3-1: Winner of W2-1 v Winner of W2-2",
    ];
    assert_eq!(describe_bracket(&tournament), expected);
}

#[test]
fn third_place_game_takes_the_semifinal_losers() {
    let tournament = build_seeded_bracket(4, WITH_THIRD_PLACE);

    assert_eq!(
        describe_game(&tournament, "L1-1"),
        "Loser of W1-1 v Loser of W1-2"
    );
}

#[test]
fn three_teams_need_no_third_place_game() {
    let tournament = build_seeded_bracket(3, WITH_THIRD_PLACE);

    assert_eq!(tournament.games.len(), 2);
}

#[test]
fn losers_bracket_has_no_game_against_a_bye() {
    let mut tournament = build_seeded_bracket(3, DOUBLE_ELIMINATION);

    play_game(&mut tournament, "W1-1", "S2");

    let expected = [
        "W1-1: S2 v S3",
        "W2-1: S1 v S2",
        "L1-1: Loser of W2-1 v S3",
        "W3-1: Winner of W2-1 v Winner of L1-1",
        "W4-1: Loser of W3-1 v Winner of W3-1",
    ];
    assert_eq!(describe_bracket(&tournament), expected);
}

#[test]
fn losers_do_not_drop_into_an_immediate_rematch() {
    let mut tournament = build_seeded_bracket(8, DOUBLE_ELIMINATION);
    let results = [
        ("W1-1", "S1"),
        ("W1-2", "S4"),
        ("W1-3", "S2"),
        ("W1-4", "S3"),
        ("W2-1", "S1"),
        ("W2-2", "S2"),
        ("L1-1", "S5"),
        ("L1-2", "S6"),
    ];

    for (label, winner) in results {
        play_game(&mut tournament, label, winner);
    }

    assert_eq!(describe_game(&tournament, "L2-1"), "S3 v S5");
    assert_eq!(describe_game(&tournament, "L2-2"), "S4 v S6");
}

#[test]
fn tier_with_games_is_not_generated_again() {
    let tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);

    assert_eq!(generate_missing_games(&tournament), Ok(Vec::new()));
}

#[test]
fn opening_game_depends_on_every_game_of_its_two_pools() {
    let tournament = build_pooled_bracket(&[3, 3, 3, 4], seed_by_pool_ranks(&[1]));

    let source_ids = list_source_ids(&tournament, "W1-1");

    assert_eq!(
        describe_game(&tournament, "W1-1"),
        "1st Pool A v 1st Pool D"
    );
    assert_eq!(source_ids.len(), 3 + 6);
}

#[test]
fn opening_game_of_a_tier_with_a_wild_card_depends_on_every_pool() {
    let mut tournament = build_pooled_division(&[3, 3, 3]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2])).size = Some(4);
    generate_games(&mut tournament);

    let source_ids = list_source_ids(&tournament, "W1-2");

    assert_eq!(
        describe_game(&tournament, "W1-2"),
        "1st Pool B v 1st Pool C"
    );
    assert_eq!(source_ids.len(), 9);
}

#[test]
fn final_depends_on_the_semifinals_that_are_not_cancelled() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    find_game_mut(&mut tournament, "W1-1").status = GameStatus::Cancelled;

    let source_ids = list_source_ids(&tournament, "W2-1");

    assert_eq!(source_ids, [find_game(&tournament, "W1-2").id]);
}
