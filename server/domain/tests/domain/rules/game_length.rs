use homestand_domain::model::Sport;
use homestand_domain::rules::*;

use super::rules_fixture::*;
use crate::fixtures::*;

const USSSA: Option<&str> = Some("usssa_baseball");

#[test]
fn new_division_takes_the_time_limit_for_its_age() {
    let (tournament, _) = build_event(USSSA, None);

    assert_eq!(
        get_default_game_minutes(&tournament, Sport::Baseball, Some(8)),
        75
    );
    assert_eq!(
        get_default_game_minutes(&tournament, Sport::Baseball, Some(14)),
        105
    );
}

#[test]
fn untimed_games_reserve_two_hours() {
    let (tournament, _) = build_event(Some("alliance_fastpitch"), None);

    assert_eq!(
        get_default_game_minutes(&tournament, Sport::Softball, None),
        120
    );
}

#[test]
fn view_lists_game_lengths_by_age_range_with_their_labels() {
    let (tournament, _) = build_event(Some("two_d_sports_youth_2025"), None);

    let lengths = build_rules_sheets(&tournament)
        .new_division_game_lengths
        .into_iter();
    let actual: Vec<_> = lengths
        .filter(|length| length.sport == Sport::Baseball)
        .map(|length| {
            (
                length.min_age,
                length.game_length.minutes,
                length.game_length.source,
            )
        })
        .collect();
    let expected = [
        (None, 90, ValueSource::Default),
        (Some(0), 90, ValueSource::Default),
        (Some(9), 90, ValueSource::Rule),
        (Some(13), 100, ValueSource::Rule),
        (Some(15), 90, ValueSource::Default),
    ];
    assert_eq!(actual, expected);
}

#[test]
fn derived_game_length_follows_a_new_preset() {
    let (mut tournament, _) = build_event(None, Some(12));

    select_preset(&mut tournament, None, USSSA).unwrap();

    assert_eq!(tournament.divisions[0].game_minutes, 100);
}

#[test]
fn game_length_entered_by_the_director_is_kept() {
    let (mut tournament, _) = build_event(None, Some(12));
    tournament.divisions[0].game_minutes = 80;

    select_preset(&mut tournament, None, USSSA).unwrap();

    assert_eq!(tournament.divisions[0].game_minutes, 80);
}

#[test]
fn game_length_is_kept_once_the_division_has_games() {
    let (mut tournament, division_id) = build_event(None, Some(12));
    add_pool(&mut tournament, division_id, "Pool A", &["A", "B"]);
    add_pool_game(&mut tournament, "A", "B");

    select_preset(&mut tournament, None, USSSA).unwrap();

    assert_eq!(tournament.divisions[0].game_minutes, 90);
}
