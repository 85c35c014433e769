//! Every way to write one table gives the same teams.

use homestand_domain::errors::{InputError, SetupError};
use homestand_domain::limits::Limit;
use itertools::Itertools;

use super::*;

#[track_caller]
fn assert_clean_result(text: &str) {
    let expected = [
        ["Hawks", "North Club", "Austin, TX", "12U"],
        ["Águilas", "", "Waco", "10U"],
    ];
    assert_eq!(import_text(text), expected);
}

fn get_refusal(text: &str) -> homestand_domain::errors::DomainError {
    preview_request(
        &build_tournament_with_divisions(&["12U"]),
        &build_request(text),
    )
    .unwrap_err()
}

#[test]
fn tabs_separate_cells() {
    assert_clean_result("Hawks\tNorth Club\tAustin, TX\t12U\nÁguilas\t\tWaco\t10U");
}

#[test]
fn commas_separate_cells() {
    assert_clean_result("Hawks,North Club,\"Austin, TX\",12U\nÁguilas,,Waco,10U");
}

#[test]
fn semicolons_separate_cells() {
    assert_clean_result("Hawks;North Club;Austin, TX;12U\nÁguilas;;Waco;10U");
}

#[test]
fn quote_after_a_space_starts_a_quoted_cell() {
    assert_clean_result("Hawks, North Club, \"Austin, TX\", 12U\nÁguilas, \"\", Waco, 10U");
}

#[test]
fn unquoted_state_stays_with_its_city() {
    assert_clean_result("Hawks, North Club, Austin, TX, 12U\nÁguilas, , Waco, 10U");
}

#[test]
fn header_maps_columns_in_any_order() {
    assert_clean_result(
        "DIVISION\tcity\tCoach\tTeam Name:\tClub\n12U\tAustin, TX\tLee\tHawks\tNorth Club\n10U\tWaco\tKim\tÁguilas",
    );
}

#[test]
fn title_above_the_header_is_ignored() {
    assert_clean_result(
        "Teams\nExported June 1, 2027\n\nTeam;Club;City;Division\nHawks;North Club;Austin, TX;12U\nÁguilas;;Waco;10U",
    );
}

#[test]
fn title_without_a_header_is_not_imported() {
    assert_clean_result("Teams\nHawks;North Club;Austin, TX;12U\nÁguilas;;Waco;10U");
}

#[test]
fn repeated_header_is_ignored() {
    assert_clean_result(
        "Team;Club;City;Division\nHawks;North Club;Austin, TX;12U\nTeam;Club;City;Division\nÁguilas;;Waco;10U",
    );
}

#[test]
fn blank_rows_and_margin_columns_are_ignored() {
    assert_clean_result(";;;;;\n;Hawks;North Club;Austin, TX;12U;\n\n ;Águilas;;Waco;10U;\n;;;;;");
}

#[test]
fn row_numbers_are_ignored() {
    assert_clean_result("1;Hawks;North Club;Austin, TX;12U\n2;Águilas;;Waco;10U");
}

#[test]
fn carriage_returns_end_lines() {
    assert_clean_result("Hawks;North Club;Austin, TX;12U\rÁguilas;;Waco;10U\r");
}

#[test]
fn decomposed_accents_are_composed() {
    assert_clean_result("Hawks;North\u{a0}Club;Austin, TX;12U\nA\u{301}guilas;;Waco;10U");
}

#[test]
fn section_headings_name_the_division() {
    assert_clean_result("12U:\nHawks;North Club;Austin, TX\n\n10 & Under\nÁguilas;;Waco");
}

#[test]
fn byte_order_mark_spaces_and_letter_case_flag_no_row() {
    let text = "\u{feff}Team,Club,City,Division\r\n Hawks ,North Club,Austin, 12u \r\n\r\n";
    assert_eq!(
        import_text(text),
        [["Hawks", "North Club", "Austin", "12U"]]
    );
    assert_eq!(list_errors(&preview_text(text)), []);
}

#[test]
fn punctuation_in_team_names_is_kept() {
    let names = [
        "4:13 Baseball",
        "Generals/East Coast Sox",
        "CBC #2",
        "West Coast A's 14U",
        "8u Royals White",
        "<b>100%</b> ⚾",
    ];
    let text = names.iter().map(|name| format!("{name},,,12U")).join("\n");
    assert_eq!(
        import_text(&text)
            .into_iter()
            .map(|[name, ..]| name)
            .collect_vec(),
        names
    );
}

#[test]
fn line_numbers_count_blank_lines_and_quoted_line_breaks() {
    let preview =
        preview_text("Team,Division,Notes\r\n\r\nHawks,12U,\"two\r\nlines\"\r\n\r\nOwls,12U,");
    assert_eq!(
        preview.rows.iter().map(|row| row.line_number).collect_vec(),
        [3, 6]
    );
}

#[test]
fn unclosed_quote_is_refused_with_its_line() {
    let expected = SetupError::UnclosedQuote { line_number: 2 };
    assert_eq!(
        get_refusal("Hawks,,,12U\n\"Owls,,,12U\nFoxes,,,12U"),
        expected.into()
    );
}

#[test]
fn blank_text_has_no_rows() {
    let preview = preview_text(" \n\t\n");
    assert_eq!((preview.rows, preview.ambiguity), (vec![], None));
}

#[test]
fn text_past_a_limit_is_refused() {
    let team_list = (0..1_001)
        .map(|number| format!("Hawks {number}"))
        .join("\n");
    for (text, limit, actual) in [
        ("x".repeat(1_048_577), Limit::ImportBytes, 1_048_577),
        ("x\n".repeat(20_001), Limit::ImportRowCount, 20_001),
        ("x,".repeat(500), Limit::ImportColumnCount, 501),
        (team_list, Limit::TeamCount, 1_001),
    ] {
        let maximum = limit.get_maximum();
        assert_eq!(
            get_refusal(&text),
            InputError::LimitExceeded {
                limit,
                maximum,
                actual
            }
            .into()
        );
    }
}

#[test]
fn list_markers_are_ignored() {
    assert_clean_result("1. Hawks;North Club;Austin, TX;12U\n• Águilas;;Waco;10U");
}

#[test]
fn vertical_bars_separate_cells() {
    assert_clean_result(
        "| Team | Club | City | Division |\n|-|-|-|-|\n| Hawks | North Club | Austin, TX | 12U |\n| Águilas | | Waco | 10U |",
    );
}

#[test]
fn markdown_code_fence_is_not_a_row() {
    let preview = preview_text("```csv\nHawks,12U\n```");
    assert_eq!((preview.rows.len(), preview.team_count), (1, 1));
}

#[test]
fn title_above_numbered_rows_does_not_shift_the_columns() {
    assert_clean_result("Summer Slam\n1;Hawks;North Club;Austin, TX;12U\n2;Águilas;;Waco;10U");
}
