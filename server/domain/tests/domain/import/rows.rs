use homestand_domain::import::ImportRowError::*;
use homestand_domain::import::RowChoice;

use super::*;

fn import_with_choice(text: &str, line_number: usize, is_included: bool) -> Vec<String> {
    let mut tournament = build_tournament_with_divisions(&["12U"]);
    let mut request = build_request(text);
    request.row_choices = vec![RowChoice {
        line_number,
        is_included,
    }];
    import_request(&mut tournament, &request).unwrap();
    tournament.teams.into_iter().map(|team| team.name).collect()
}

#[test]
fn blank_name_is_flagged() {
    assert_eq!(
        list_errors(&preview_text("Hawks,,,12U\n ,North Club,Austin,12U")),
        [(2, BlankName)]
    );
}

#[test]
fn blank_name_in_the_only_row_is_flagged() {
    assert_eq!(
        list_errors(&preview_text(",North Club,Austin,12U")),
        [(1, BlankName)]
    );
}

#[test]
fn row_with_only_a_division_has_a_blank_name() {
    assert_eq!(
        list_errors(&preview_text("Division,Team\n12U,Hawks\n12U,")),
        [(3, BlankName)]
    );
}

#[test]
fn unknown_division_is_flagged() {
    assert_eq!(
        list_errors(&preview_text("Hawks,,,14U")),
        [(1, UnknownDivision)]
    );
}

#[test]
fn blank_division_is_flagged() {
    assert_eq!(
        list_errors(&preview_text("Hawks,,,12U\nOwls,,Waco,")),
        [(2, MissingDivision)]
    );
}

#[test]
fn duplicate_ignores_case_accents_and_division_spelling() {
    assert_eq!(
        list_errors(&preview_text("Águilas,,,12U\nAGUILAS,,,U12")),
        [(2, DuplicateRow)]
    );
}

#[test]
fn one_name_can_occur_in_two_divisions() {
    assert_eq!(preview_text("Hawks,,,10U\nHawks,,,12U").team_count, 2);
}

#[test]
fn registration_status_is_flagged() {
    let preview = preview_text(
        "Team,Division,Status\nHawks,12U,Wait-listed\nOwls,12U,Cancelled\nFoxes,12U,Awaiting payment",
    );
    assert_eq!(list_errors(&preview), [(2, WaitingList), (3, Inactive)]);
}

#[test]
fn inactive_row_does_not_hide_a_later_active_one() {
    assert_eq!(
        preview_text("Team,Division,Status\nHawks,12U,Inactive\nHawks,12U,Active").team_count,
        1
    );
}

#[test]
fn placeholder_is_flagged() {
    assert_eq!(
        list_errors(&preview_text("Open,,,12U\nTBD,,,12U")),
        [(1, Placeholder), (2, Placeholder)]
    );
}

#[test]
fn long_name_is_flagged() {
    assert_eq!(
        list_errors(&preview_text(&format!("{},,,12U", "x".repeat(101)))),
        [(1, TextTooLong)]
    );
}

#[test]
fn row_with_more_cells_than_the_header_is_flagged() {
    assert_eq!(
        list_errors(&preview_text("Division,Team,Club\n12U,Hawks, Navy,North")),
        [(2, ExtraCells)]
    );
}

#[test]
fn second_import_flags_existing_teams() {
    let mut tournament = build_tournament_with_divisions(&["12U"]);
    let request = build_request("Hawks,,,12U");
    import_request(&mut tournament, &request).unwrap();
    assert_eq!(
        list_errors(&import_request(&mut tournament, &request).unwrap()),
        [(1, DuplicateTeam)]
    );
}

#[test]
fn director_can_include_a_team_on_the_waiting_list() {
    assert_eq!(
        import_with_choice("Team,Status\nHawks,Waiting List", 2, true),
        ["Hawks"]
    );
}

#[test]
fn director_cannot_include_a_duplicate() {
    assert_eq!(import_with_choice("Hawks\nHawks", 2, true), ["Hawks"]);
}

#[test]
fn director_can_exclude_a_valid_row() {
    assert_eq!(import_with_choice("Hawks\nOwls", 1, false), ["Owls"]);
}

#[test]
fn one_headerless_row_with_extra_cells_is_flagged() {
    assert_eq!(
        list_errors(&preview_text(
            "Hawks,,,12U\nOwls,,,12U,paid late\nFoxes,,,10U"
        )),
        [(2, ExtraCells)]
    );
}

#[test]
fn oversized_cell_is_truncated_in_the_preview() {
    let preview = preview_text(&format!("{},,,12U", "x".repeat(100_000)));
    assert_eq!(preview.rows[0].name.len(), 101);
}

#[test]
fn short_team_names_are_not_section_headings() {
    assert_eq!(preview_text("A4\nT10\n8u Royals\nTeam 12").rows.len(), 4);
}

#[test]
fn title_is_flagged_where_rows_need_no_division() {
    let tournament = build_tournament_with_divisions(&["12U"]);
    let request = build_request("Summer Slam\nHawks,North Club\nOwls,South Club");
    let preview = preview_request(&tournament, &request).unwrap();
    assert_eq!(list_errors(&preview), [(1, Title)]);
}

#[test]
fn director_can_include_a_team_that_was_flagged_as_a_title() {
    assert_eq!(
        import_with_choice("Foxes\nHawks,North Club\nOwls,South Club", 1, true),
        ["Foxes", "Hawks", "Owls"]
    );
}

#[test]
fn first_team_is_no_title_if_a_later_team_also_has_only_a_name() {
    assert_eq!(
        preview_text("12U\nFoxes\nHawks,North Club\nOwls").team_count,
        3
    );
}
