use homestand_domain::model::Sport;
use homestand_domain::setup::{DivisionKey, infer_event_sport, infer_sport};
use itertools::Itertools;

use crate::fixtures::build_tournament;

/// Each group is one division.
const SPELLINGS: &[&[&str]] = &[
    &[
        "10U",
        "U10",
        "10 & Under",
        "10u",
        "10-U",
        "U-10",
        "10 and under",
        "under-10",
        "10's",
        "10",
        "U10 Division",
        "Division 10U",
    ],
    &["8U", "08U", "8 under"],
    &[
        "11U (AA)",
        "11U-AA",
        "11UAA",
        "11AA",
        "11 & Under AA",
        "AA 11U",
    ],
    &["11U (AAA)"],
    &["11U-A", "11A", "11 and Under Class a"],
    &["9U-A/AA"],
    &["8U-OPEN KP", "8u Open Kid Pitch"],
    &["8U-OPEN CP", "8U Coach Pitch (Open)"],
    &["7UCP", "7U-CP"],
    &["13U D2", "13 D2"],
    &["13U D3"],
    &["14U OPEN", "14 Open"],
    &["14U OPEN (2)"],
    &["14U (Major)", "14 Majors"],
    &["17/18U", "17U/18U", "U17/U18 Division", "17/18's"],
    &["18U", "18-Under"],
    &["U14 Girl’s Slo-Pitch", "14U Girls Slowpitch"],
    &["U14 Girls Fastpitch"],
    &["VARSITY", "Varsity"],
    &["JUNIOR VARSITY", "JV"],
    &["Upperclass"],
    &["Underclass"],
];

#[test]
fn spellings_of_one_division_have_one_key() {
    for spellings in SPELLINGS {
        assert!(
            spellings
                .iter()
                .copied()
                .map(DivisionKey::parse)
                .all_equal(),
            "{spellings:?}"
        );
    }
}

#[test]
fn different_divisions_have_different_keys() {
    assert!(
        SPELLINGS
            .iter()
            .map(|spellings| DivisionKey::parse(spellings[0]))
            .all_unique()
    );
}

#[test]
fn age_is_the_upper_limit_in_the_name() {
    for (name, expected) in [
        ("12U", Some(12)),
        ("9/10 Baseball", Some(10)),
        ("6U Flight 8", Some(6)),
        ("Majors", None),
        ("Class of 2031", None),
    ] {
        assert_eq!(DivisionKey::parse(name).get_age(), expected, "{name}");
    }
}

#[test]
fn name_with_both_sports_implies_none() {
    assert_eq!(infer_sport("Baseball and Softball Classic"), None);
}

#[test]
fn event_without_divisions_takes_its_sport_from_its_name() {
    let mut tournament = build_tournament(1);
    tournament.event.name = "Lakeside Fastpitch Classic".into();
    assert_eq!(infer_event_sport(&tournament), Some(Sport::Softball));
}
