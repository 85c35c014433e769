use homestand_domain::import::ColumnAmbiguity;

use super::*;

#[test]
fn division_column_is_found_by_its_values() {
    assert_eq!(
        import_text("12U,Hawks\n10U,Owls"),
        [["Hawks", "", "", "12U"], ["Owls", "", "", "10U"]]
    );
}

#[test]
fn first_row_with_heading_words_in_its_values_is_not_a_header() {
    assert_eq!(
        import_text("Team 1,Club,City,12U"),
        [["Team 1", "Club", "City", "12U"]]
    );
}

#[test]
fn generic_name_heading_is_the_team_name() {
    assert_eq!(
        import_text("Name,Age Group\nHawks,12.0"),
        [["Hawks", "", "", "12U"]]
    );
}

#[test]
fn team_heading_takes_precedence_over_a_generic_name() {
    assert_eq!(
        import_text("Name,Team,Division\nEmma Quill,Hawks,12U"),
        [["Hawks", "", "", "12U"]]
    );
}

#[test]
fn generic_name_in_a_roster_is_not_mapped() {
    let preview = preview_text("Name,Birthdate,Division\nEmma Quill,2015-03-04,12U");
    assert_eq!(preview.ambiguity, Some(ColumnAmbiguity::MissingNameColumn));
}

#[test]
fn wide_headerless_table_has_no_rows_until_columns_are_chosen() {
    let preview = preview_text("Emma\tQuill\tHawks\t12U\tCatcher\t7\t2015-03-04");
    assert_eq!(
        (preview.ambiguity, preview.rows),
        (Some(ColumnAmbiguity::MissingHeader), vec![])
    );
}

#[test]
fn headerless_column_of_dates_is_ambiguous() {
    let preview = preview_text("Emma Quill,2015-03-04,Hawks,12U");
    assert_eq!(preview.ambiguity, Some(ColumnAmbiguity::MissingHeader));
}

#[test]
fn different_columns_with_one_name_heading_are_ambiguous() {
    let preview = preview_text("Team Name,Team Name:,Division\nHawks,Owls,12U");
    assert_eq!(
        preview.ambiguity,
        Some(ColumnAmbiguity::MultipleNameColumns)
    );
}

#[test]
fn different_columns_with_one_division_heading_are_ambiguous() {
    let preview = preview_text("Team,Division,Division\nHawks,10U,12U");
    assert_eq!(
        preview.ambiguity,
        Some(ColumnAmbiguity::MultipleDivisionColumns)
    );
}

#[test]
fn blank_column_with_a_repeated_heading_is_ignored() {
    assert_eq!(
        import_text("Team Name,Team Name,Division\n,Hawks,12U"),
        [["Hawks", "", "", "12U"]]
    );
}

#[test]
fn columns_are_labelled_by_heading() {
    assert_eq!(
        preview_text("Team,Coach\nHawks,Lee").column_labels,
        ["Team", "Coach"]
    );
}

#[test]
fn headerless_columns_are_labelled_by_their_first_value() {
    assert_eq!(
        preview_text("Hawks,,12U\nOwls,North,10U").column_labels,
        ["Hawks", "North", "12U"]
    );
}

#[test]
fn generic_name_beside_an_age_is_not_mapped() {
    let preview = preview_text("Name,Age\nEmma Quill,12");
    assert_eq!(preview.ambiguity, Some(ColumnAmbiguity::MissingNameColumn));
}

#[test]
fn team_named_like_a_heading_is_not_a_header() {
    assert_eq!(
        preview_text("Hawks,12U\nSquad,12U\nTeam Name Pending,10U").team_count,
        3
    );
}

#[test]
fn heading_ignores_its_hint_but_not_a_number_sign() {
    let text = "Team #,Team (as it should appear),Division (10U/12U)\n7,Hawks,12U";
    assert_eq!(import_text(text), [["Hawks", "", "", "12U"]]);
}

#[test]
fn headerless_city_is_recognized_by_its_state() {
    assert_eq!(
        import_text("Hawks\tAustin, TX\t12U"),
        [["Hawks", "", "Austin, TX", "12U"]]
    );
}

#[test]
fn headerless_city_before_the_other_columns_is_ambiguous() {
    let preview =
        preview_text("Austin, TX\tHawks\t12U\nWaco\tOwls\t12U\nHutto\tFoxes\t10U\nKyle\tBats\t10U");
    assert_eq!(preview.ambiguity, Some(ColumnAmbiguity::MissingHeader));
}

#[test]
fn header_can_have_a_column_named_like_a_division() {
    let tournament = build_tournament_with_divisions(&["Open"]);
    let request = build_request("Team,Division,Open\nHawks,Open,yes");
    let preview = preview_request(&tournament, &request).unwrap();
    assert_eq!(preview.header_line_number, Some(1));
}
