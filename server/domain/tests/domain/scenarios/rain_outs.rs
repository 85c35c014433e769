use crate::brackets::fixtures::*;

#[test]
fn teams_that_are_tied_when_pool_play_stops_are_suggested_for_placings() {
    let mut tournament = build_pooled_bracket(&[4], seed_by_pool_ranks(&[1, 2]));

    set_pool_result(&mut tournament, "A1 v A3", 5, 2);
    set_pool_result(&mut tournament, "A2 v A4", 5, 2);

    assert_eq!(describe_proposal(&tournament), ["1 A1?", "2 A2?"]);
}

#[test]
fn no_placing_is_suggested_without_any_result() {
    let tournament = build_pooled_bracket(&[4], seed_by_pool_ranks(&[1, 2]));

    assert_eq!(describe_proposal(&tournament), Vec::<String>::new());
}
