use homestand_domain::errors::{
    DomainError, InputError, ResourceKind, SchedulingError, SetupError,
};
use homestand_domain::model::Sport;
use homestand_domain::rules::select_preset;
use homestand_domain::setup::{
    DivisionSettings, create_division, delete_division, update_division,
};

use super::*;
use crate::fixtures::build_tournament;

fn build_settings(name: &str) -> DivisionSettings {
    DivisionSettings::new(name.into(), Sport::Softball)
}

#[test]
fn new_division_takes_its_age_from_its_name() {
    let mut tournament = build_tournament(1);
    create_division(&mut tournament, NEW_ID.into(), &build_settings("U10 Gold")).unwrap();
    assert_eq!(tournament.divisions[0].age, Some(10));
}

#[test]
fn new_division_takes_its_game_length_from_the_preset() {
    let mut tournament = build_tournament(1);
    select_preset(&mut tournament, None, Some("usssa_baseball")).unwrap();
    let settings = DivisionSettings::new("8U".into(), Sport::Baseball);
    create_division(&mut tournament, NEW_ID.into(), &settings).unwrap();
    assert_eq!(tournament.divisions[0].game_minutes, 75);
}

#[test]
fn division_name_is_unique_regardless_of_case() {
    let mut tournament = build_pooled_tournament(&[], None);
    let expected = InputError::DuplicateName {
        field: "name".into(),
        name: "12u".into(),
    };
    assert_eq!(
        create_division(&mut tournament, NEW_ID.into(), &build_settings("12u")),
        Err(expected.into())
    );
}

#[test]
fn game_length_of_zero_is_refused() {
    let settings = DivisionSettings {
        game_minutes: Some(0),
        ..build_settings("10U")
    };
    let actual = create_division(&mut build_tournament(1), NEW_ID.into(), &settings);
    assert!(
        matches!(actual, Err(DomainError::Input(InputError::OutOfRange { field, .. })) if field == "gameMinutes")
    );
}

#[test]
fn unknown_allowed_field_is_refused() {
    let settings = DivisionSettings {
        field_ids: vec![NEW_ID.into()],
        ..build_settings("10U")
    };
    let expected = InputError::NotFound {
        resource: ResourceKind::Field,
        id: NEW_ID,
    };
    assert_eq!(
        create_division(&mut build_tournament(1), NEW_ID.into(), &settings),
        Err(expected.into())
    );
}

#[test]
fn game_length_that_overlaps_scheduled_games_is_refused() {
    let mut tournament = build_published_pool(None);
    let division_id = tournament.divisions[0].id;
    let settings = DivisionSettings {
        game_minutes: Some(121),
        ..build_settings("12U")
    };
    let actual = update_division(&mut tournament, division_id, &settings);
    assert!(matches!(
        actual,
        Err(DomainError::Scheduling(
            SchedulingError::FieldConflict { .. }
        ))
    ));
}

#[test]
fn deleting_a_division_deletes_its_pools_and_teams() {
    let mut tournament = build_pooled_tournament(&[2, 2], None);
    let division_id = tournament.divisions[0].id;
    delete_division(&mut tournament, division_id).unwrap();
    assert_eq!(tournament, build_tournament(2));
}

#[test]
fn deleting_a_division_with_games_names_them() {
    let mut tournament = build_published_pool(None);
    let division_id = tournament.divisions[0].id;
    let game_ids = tournament.games.iter().map(|game| game.id).collect();
    let expected = SetupError::InUse {
        resource: ResourceKind::Division,
        game_ids,
    };
    assert_eq!(
        delete_division(&mut tournament, division_id),
        Err(expected.into())
    );
}

#[test]
fn change_of_sport_removes_the_preset_of_the_other_sport() {
    let mut tournament = build_tournament(1);
    create_division(&mut tournament, NEW_ID.into(), &build_settings("12U")).unwrap();
    select_preset(
        &mut tournament,
        Some(NEW_ID.into()),
        Some("usssa_fastpitch"),
    )
    .unwrap();
    let settings = DivisionSettings::new("12U".into(), Sport::Baseball);

    update_division(&mut tournament, NEW_ID.into(), &settings).unwrap();

    assert_eq!(tournament.divisions[0].rules, Default::default());
}
