use homestand_domain::import::{ColumnMapping, DivisionChoice, DivisionTarget};
use homestand_domain::model::Sport;
use itertools::Itertools;
use proptest::prelude::*;

use super::*;
use crate::fixtures::build_proptest_config;

/// Fragments that reach the parser's branches far more often than random characters do.
/// "?" is replaced by a random character.
const FRAGMENTS: &[&str] = &[
    ",",
    ",",
    ",",
    "\t",
    ";",
    "\n",
    "\n",
    "\r\n",
    "\r",
    "\"",
    "\"\"",
    " ",
    "\u{feff}",
    "\0",
    "é",
    "⚾",
    "Team",
    "Name",
    "Club",
    "City",
    "Division",
    "Class",
    "Status",
    "Birthdate",
    "Hawks",
    "Owls",
    "TX",
    "12U",
    "U10",
    "14U AA",
    "1",
    "99999999999999999999",
    "Open",
    "Waiting List",
    "u",
    "D",
    "?",
];

fn generate_text() -> impl Strategy<Value = String> {
    let fragments = prop::collection::vec(prop::sample::select(FRAGMENTS), 0..60);
    (fragments, any::<char>())
        .prop_map(|(fragments, character)| fragments.concat().replace('?', &character.to_string()))
}

fn generate_mapping() -> impl Strategy<Value = ColumnMapping> {
    let index = prop::option::of(prop_oneof![0..5_usize, Just(usize::MAX)]);
    prop::array::uniform6(index).prop_map(|[name, club, city, division, level, status]| {
        ColumnMapping {
            name,
            club,
            city,
            division,
            level,
            status,
        }
    })
}

/// Builds the request that creates every division that the preview of `text` lacks.
fn build_complete_request(tournament: &Tournament, text: &str) -> ImportRequest {
    let preview = preview_request(tournament, &build_request(text));
    let names = preview
        .into_iter()
        .flat_map(|preview| preview.unknown_divisions)
        .map(|division| division.name);
    let target = DivisionTarget::New {
        sport: Sport::Baseball,
    };
    ImportRequest {
        division_choices: names
            .filter(|name| !name.is_empty())
            .map(|name| DivisionChoice { name, target })
            .collect(),
        creates_pools: true,
        ..build_request(text)
    }
}

proptest! {
    #![proptest_config(build_proptest_config(500))]

    #[test]
    fn no_input_panics(text in generate_text(), column_mapping in prop::option::of(generate_mapping())) {
        let tournament = build_tournament_with_divisions(&["10U", "12U"]);
        let request = ImportRequest { column_mapping, ..build_request(&text) };
        if let Ok(preview) = preview_request(&tournament, &request) {
            prop_assert!(preview.rows.iter().map(|row| row.line_number).all_unique());
        }
    }

    #[test]
    fn preview_count_equals_the_saved_count(text in generate_text()) {
        let mut tournament = build_tournament_with_divisions(&["12U"]);
        let request = build_complete_request(&tournament, &text);
        let expected = preview_request(&tournament, &request).map_or(0, |preview| preview.team_count);
        let actual = import_request(&mut tournament, &request).map_or(0, |_| tournament.teams.len());
        prop_assert_eq!(actual, expected);
    }

    #[test]
    fn second_import_adds_nothing(text in generate_text()) {
        let mut tournament = build_tournament_with_divisions(&["12U"]);
        let request = build_complete_request(&tournament, &text);
        if import_request(&mut tournament, &request).is_ok() {
            prop_assert_eq!(preview_request(&tournament, &request).unwrap().team_count, 0);
        }
    }

    #[test]
    fn written_csv_reads_back(
        cells in prop::array::uniform3("[a-z]{2}[a-z,;\"'é ]{0,6}[0-9]"),
        delimiter in prop::sample::select(b",;\t".as_slice()),
    ) {
        let [name, club, city] = cells.map(|cell| cell.split_whitespace().join(" "));
        let expected = [name, club, city, "12U".to_owned()];
        let mut writer = csv::WriterBuilder::new().delimiter(delimiter).from_writer(Vec::new());
        writer.write_record(["Team", "Club", "City", "Division"]).unwrap();
        writer.write_record(&expected).unwrap();
        let text = String::from_utf8(writer.into_inner().unwrap()).unwrap();
        prop_assert_eq!(import_text(&text), [expected]);
    }
}
