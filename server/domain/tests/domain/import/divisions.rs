use homestand_domain::import::{DivisionChoice, DivisionTarget};
use homestand_domain::model::Sport;
use itertools::Itertools;

use super::*;
use crate::fixtures::{add_pool, find_team};

const NEW_SOFTBALL: DivisionTarget = DivisionTarget::New {
    sport: Sport::Softball,
};

fn build_request_with_choices(text: &str, names: &[&str], target: DivisionTarget) -> ImportRequest {
    let choices = names.iter().map(|name| DivisionChoice {
        name: (*name).into(),
        target,
    });
    ImportRequest {
        division_choices: choices.collect(),
        ..build_request(text)
    }
}

fn list_unknown_divisions(preview: &ImportPreview) -> Vec<(&str, usize)> {
    let divisions = preview.unknown_divisions.iter();
    divisions
        .map(|division| (division.name.as_str(), division.team_count))
        .collect()
}

#[test]
fn spellings_of_an_unknown_division_are_grouped() {
    let preview = preview_text("Hawks,,,u14\nOwls,,,14 & Under\nFoxes,,,14U (AA)");
    assert_eq!(
        list_unknown_divisions(&preview),
        [("14U", 2), ("14U (AA)", 1)]
    );
}

#[test]
fn level_column_is_part_of_a_new_division_name() {
    let preview = preview_text("Team,Age Group,Division\nHawks,14U,AA\nOwls,14U,AAA");
    assert_eq!(
        list_unknown_divisions(&preview),
        [("14U AA", 1), ("14U AAA", 1)]
    );
}

#[test]
fn level_column_separates_new_divisions_that_have_no_age() {
    let preview = preview_text("Team,Division,Class\nHawks,Majors,AA\nOwls,Majors,AAA");
    assert_eq!(
        list_unknown_divisions(&preview),
        [("Majors AA", 1), ("Majors AAA", 1)]
    );
}

#[test]
fn level_column_is_ignored_where_the_event_has_only_the_age() {
    assert_eq!(
        import_text("Team,Age Group,Class\nHawks,12U,AA"),
        [["Hawks", "", "", "12U"]]
    );
}

#[test]
fn section_heading_of_another_age_does_not_override_the_division_cell() {
    let preview = preview_text("12U\nTeam,Division\nHawks,14U");
    assert_eq!(list_unknown_divisions(&preview), [("14U", 1)]);
}

#[test]
fn created_division_takes_its_rows_from_under_a_section_heading() {
    let mut tournament = build_tournament_with_divisions(&["10U"]);
    let text = "Owls,,,10U AA\n10U\nHawks,,,10U AA";
    let request = build_request_with_choices(text, &["10U AA"], NEW_SOFTBALL);
    import_request(&mut tournament, &request).unwrap();
    assert_eq!(list_teams(&tournament)[1], ["Hawks", "", "", "10U AA"]);
}

#[test]
fn age_that_two_sports_share_suggests_both_divisions() {
    let tournament = build_tournament_with_divisions(&["12U Baseball", "12U Softball"]);
    let preview = preview_request(&tournament, &build_request("Hawks,,,12U")).unwrap();
    let expected = tournament
        .divisions
        .iter()
        .map(|division| division.id)
        .collect_vec();
    assert_eq!(preview.unknown_divisions[0].similar_division_ids, expected);
}

#[test]
fn division_of_the_other_sport_does_not_match() {
    let preview = preview_text("Hawks,,,12U Baseball\nOwls,,,12U Softball");
    assert_eq!(list_unknown_divisions(&preview), [("12U Softball", 1)]);
}

#[test]
fn sport_comes_from_the_division_name_before_the_event() {
    let preview = preview_text("Hawks,,,16U Fastpitch\nOwls,,,14U");
    let sports = preview
        .unknown_divisions
        .iter()
        .map(|division| division.sport)
        .collect_vec();
    assert_eq!(sports, [Some(Sport::Softball), Some(Sport::Baseball)]);
}

#[test]
fn unknown_division_maps_to_an_existing_one() {
    let mut tournament = build_tournament_with_divisions(&["10U", "12U"]);
    let target = DivisionTarget::Existing {
        division_id: tournament.divisions[1].id,
    };
    import_request(
        &mut tournament,
        &build_request_with_choices("Hawks,,,Majors", &["Majors"], target),
    )
    .unwrap();
    assert_eq!(list_teams(&tournament), [["Hawks", "", "", "12U"]]);
}

#[test]
fn rows_without_a_division_map_to_an_existing_one() {
    let mut tournament = build_tournament_with_divisions(&["10U", "12U"]);
    let target = DivisionTarget::Existing {
        division_id: tournament.divisions[0].id,
    };
    import_request(
        &mut tournament,
        &build_request_with_choices("Hawks", &[""], target),
    )
    .unwrap();
    assert_eq!(list_teams(&tournament), [["Hawks", "", "", "10U"]]);
}

#[test]
fn created_division_takes_its_age_from_its_name() {
    let mut tournament = build_tournament_with_divisions(&[]);
    import_request(
        &mut tournament,
        &build_request_with_choices("Hawks,,,u14", &["14U"], NEW_SOFTBALL),
    )
    .unwrap();
    let division = &tournament.divisions[0];
    assert_eq!(
        (division.name.as_str(), division.age, division.sport),
        ("14U", Some(14), Sport::Softball)
    );
}

#[test]
fn division_without_a_valid_row_is_not_created() {
    let mut tournament = build_tournament_with_divisions(&[]);
    import_request(
        &mut tournament,
        &build_request_with_choices("TBD,,,14U", &["14U"], NEW_SOFTBALL),
    )
    .unwrap();
    assert_eq!(tournament.divisions, []);
}

#[test]
fn one_import_gives_48_teams_their_divisions_and_pools() {
    let names = ["10U", "12U", "14U", "16U"];
    let text = (0..48)
        .map(|number| format!("Hawks {number},,,{}", names[number % 4]))
        .join("\n");
    let request = ImportRequest {
        creates_pools: true,
        ..build_request_with_choices(&text, &names, NEW_SOFTBALL)
    };
    let mut tournament = build_tournament_with_divisions(&[]);

    let preview = import_request(&mut tournament, &request).unwrap();

    let pool_sizes = tournament
        .pools
        .iter()
        .map(|pool| tournament.iter_pool_teams(pool.id).count());
    assert_eq!(pool_sizes.collect_vec(), [4; 12]);
    assert_eq!(preview.automatic_pool_count, 12);
}

#[test]
fn existing_pools_are_not_rearranged() {
    let mut tournament = build_tournament_with_divisions(&["12U"]);
    let division_id = tournament.divisions[0].id;
    add_pool(&mut tournament, division_id, "Pool A", &["Owls", "Foxes"]);
    import_request(
        &mut tournament,
        &ImportRequest {
            creates_pools: true,
            ..build_request("Hawks")
        },
    )
    .unwrap();
    assert_eq!(find_team(&tournament, "Hawks").pool_id, None);
}

#[test]
fn ages_in_every_team_name_select_the_divisions() {
    assert_eq!(
        import_text("Hawks 12U\nU10 Owls"),
        [["Hawks 12U", "", "", "12U"], ["U10 Owls", "", "", "10U"]]
    );
}

#[test]
fn age_in_only_some_team_names_selects_no_division() {
    assert_eq!(
        list_unknown_divisions(&preview_text("Hawks 12U\nOwls")),
        [("", 2)]
    );
}
