//! Lists with one row per child, and the team lists that resemble them. The names are made up.

use homestand_domain::errors::SetupError;
use homestand_domain::import::{ColumnAmbiguity, ColumnMapping};
use itertools::Itertools;
use proptest::prelude::*;
use proptest::sample::{select, subsequence};

use super::*;
use crate::fixtures::build_proptest_config;

const PLAYERS: &[(&str, &str)] = &[
    ("Emma", "Quill"),
    ("Noor", "Vance"),
    ("Emma", "Williams"),
    ("Sofía", "De La Cruz"),
    ("Mei", "Tanaka"),
    ("Ava", "O'Neil"),
    ("Zoe", "Quill"),
    ("Alexis", "Reed-Park"),
    ("Imani", "Jones"),
    ("Miles", "Okafor"),
    ("Lucas", "Berg"),
    ("Priya", "Rao"),
];
const TEAM_NAMES: &[&str] = &[
    "Hawks",
    "Owls",
    "Foxes",
    "Thunder",
    "Storm",
    "River Cats",
    "Texas Glory Navy",
    "Lady Bandits",
    "CBC #2",
];
const CLUBS: &[&str] = &["", "North", "South", "Westside", "North Club", "Bombers"];
const CITIES: &[&str] = &["", "Austin", "Dallas", "Round Rock"];

fn format_roster(format_row: impl Fn(&str, &str) -> String) -> String {
    PLAYERS
        .iter()
        .map(|(first_name, last_name)| format_row(first_name, last_name))
        .join("\n")
}

#[track_caller]
fn assert_possible_roster(text: &str) {
    let preview = preview_text(text);
    assert_eq!(
        (preview.ambiguity, preview.column_mapping.name, preview.rows),
        (Some(ColumnAmbiguity::PossibleRoster), None, vec![])
    );
}

#[track_caller]
fn assert_every_row_imports(text: &str) {
    assert_eq!(import_text(text).len(), text.lines().count());
}

#[test]
fn first_and_last_names_before_a_repeated_team_are_a_roster() {
    assert_possible_roster(&format_roster(|first, last| {
        format!("{first}\t{last}\tThunder\t12U")
    }));
}

#[test]
fn first_and_last_names_before_a_plural_team_are_a_roster_of_any_length() {
    assert_possible_roster("Emma,Quill,Hawks,12U\nNoor,Vance,Owls,10U");
}

#[test]
fn first_and_last_names_without_a_team_are_a_roster() {
    assert_possible_roster(&format_roster(|first, last| format!("{first},{last},12U")));
}

#[test]
fn last_names_before_first_names_are_a_roster() {
    assert_possible_roster(&format_roster(|first, last| {
        format!("{last},{first},Thunder,12U")
    }));
}

#[test]
fn full_names_before_a_repeated_team_are_a_roster() {
    assert_possible_roster(&format_roster(|first, last| {
        format!("{first} {last},Thunder,12U")
    }));
}

#[test]
fn names_after_a_repeated_team_are_a_roster() {
    assert_possible_roster(&format_roster(|first, last| {
        format!("Thunder,{first},{last},12U")
    }));
}

#[test]
fn import_of_a_roster_is_refused_without_a_mapping() {
    let mut tournament = build_tournament_with_divisions(&["12U"]);
    let expected = SetupError::AmbiguousColumns {
        ambiguity: ColumnAmbiguity::PossibleRoster,
    };
    assert_eq!(
        import_request(&mut tournament, &build_request("Emma,Quill,Hawks,12U")),
        Err(expected.into())
    );
}

#[test]
fn chosen_mapping_imports_only_the_teams_of_a_roster() {
    let mut tournament = build_tournament_with_divisions(&["10U", "12U"]);
    let text = format_roster(|first, last| format!("{first},{last},Hawks,12U"));
    let mut request = build_request(&text);
    request.column_mapping = Some(ColumnMapping {
        name: Some(2),
        division: Some(3),
        ..ColumnMapping::default()
    });
    import_request(&mut tournament, &request).unwrap();
    assert_eq!(list_teams(&tournament), [["Hawks", "", "", "12U"]]);
}

#[test]
fn one_word_teams_and_clubs_of_one_city_are_imported() {
    assert_every_row_imports(
        "Hawks,North,Austin,12U\nOwls,South,Austin,12U\nThunder,East,Austin,12U\n\
        Storm,West,Austin,12U\nFoxes,Central,Austin,12U\nHeat,Lakeside,Austin,12U",
    );
}

#[test]
fn singular_teams_of_one_club_are_imported() {
    assert_every_row_imports(
        "Thunder,Westside,Austin,12U\nStorm,Westside,Austin,12U\nHeat,Westside,Austin,12U\n\
        Force,Westside,Austin,12U\nBlaze,Westside,Austin,12U",
    );
}

#[test]
fn teams_named_after_their_club_are_imported() {
    assert_every_row_imports(
        "Glory Navy,Glory,Austin,12U\nGlory Gold,Glory,Austin,12U\nGlory Red,Glory,Austin,12U\n\
        Glory Lee,Glory,Austin,12U\nGlory Kim,Glory,Austin,12U",
    );
}

#[test]
fn cities_that_end_in_s_are_not_team_names() {
    assert_every_row_imports("Thunder,North,Dallas,12U\nStorm,South,Memphis,12U");
}

#[test]
fn states_that_end_in_s_are_not_team_names() {
    assert_every_row_imports("Thunder\tWestside\tWichita, KS\t12U");
}

#[test]
fn repeated_team_row_is_a_duplicate() {
    let preview = preview_text(&"Hawks,North Club,Austin,12U\n".repeat(6));
    assert_eq!((preview.ambiguity, preview.team_count), (None, 1));
}

/// Generates the rows of 1 to 4 teams of 9 to 12 players, in any order.
fn generate_roster_rows() -> impl Strategy<Value = Vec<String>> {
    (subsequence(TEAM_NAMES, 1..=4), subsequence(PLAYERS, 9..=12))
        .prop_map(|(teams, players)| {
            teams
                .into_iter()
                .cartesian_product(players)
                .map(|(team, (first, last))| format!("{first},{last},{team},12U"))
                .collect_vec()
        })
        .prop_shuffle()
}

proptest! {
    #![proptest_config(build_proptest_config(200))]

    #[test]
    fn roster_of_whole_teams_is_recognized(rows in generate_roster_rows()) {
        assert_possible_roster(&rows.join("\n"));
    }

    #[test]
    fn headerless_team_list_imports_unchanged(
        names in subsequence(TEAM_NAMES, 1..=TEAM_NAMES.len()),
        origins in prop::collection::vec((select(CLUBS), select(CITIES)), TEAM_NAMES.len()),
    ) {
        let expected = names
            .into_iter()
            .zip(origins)
            .map(|(name, (club, city))| [name, club, city, "12U"])
            .collect_vec();
        let text = expected.iter().map(|cells| cells.join("\t")).join("\n");
        prop_assert_eq!(import_text(&text), expected);
    }
}
