use homestand_domain::errors::{DomainError, EventError, InputError};
use homestand_domain::events::{add_field, delete_field, rename_field};
use homestand_domain::limits::Limit;
use homestand_domain::model::{FieldId, Tournament};
use uuid::Uuid;

use crate::fixtures::*;

fn build_division_on_two_fields() -> (Tournament, [FieldId; 2]) {
    let mut tournament = build_tournament(3);
    let field_ids = [0, 1].map(|index| tournament.event.venue.fields[index].id);
    let division_id = add_division(&mut tournament, "12U");
    add_pool(&mut tournament, division_id, "Pool A", &["Hawks", "Owls"]);
    tournament.divisions[0].field_ids = field_ids.to_vec();
    (tournament, field_ids)
}

#[test]
fn names_that_differ_only_in_case_or_spacing_are_duplicates() {
    let result = add_field(&mut build_tournament(1), FieldId(Uuid::nil()), " FIELD  1");

    assert!(matches!(
        result,
        Err(DomainError::Input(InputError::DuplicateName { .. }))
    ));
}

#[test]
fn a_field_can_be_renamed_to_another_case_of_its_own_name() {
    let (mut tournament, [field_id, _]) = build_division_on_two_fields();

    rename_field(&mut tournament, field_id, "FIELD 1").unwrap();

    assert_eq!(tournament.get_field(field_id).unwrap().name, "FIELD 1");
}

#[test]
fn field_101_is_refused() {
    let result = add_field(&mut build_tournament(100), FieldId(Uuid::nil()), "Annex");

    let expected = InputError::LimitExceeded {
        limit: Limit::FieldCount,
        maximum: 100,
        actual: 101,
    };
    assert_eq!(result, Err(expected.into()));
}

#[test]
fn a_deleted_field_leaves_the_allowed_fields_of_divisions() {
    let (mut tournament, [deleted_id, kept_id]) = build_division_on_two_fields();

    delete_field(&mut tournament, deleted_id).unwrap();

    assert_eq!(tournament.divisions[0].field_ids, [kept_id]);
}

#[test]
fn the_last_allowed_field_of_a_division_cannot_be_deleted() {
    let (mut tournament, [first_id, last_id]) = build_division_on_two_fields();
    let division_id = tournament.divisions[0].id;
    delete_field(&mut tournament, first_id).unwrap();

    let result = delete_field(&mut tournament, last_id);

    assert_eq!(
        result,
        Err(EventError::LastAllowedField { division_id }.into())
    );
}

#[test]
fn no_game_refers_to_a_deleted_field_as_its_previous_one() {
    let (mut tournament, [field_id, _]) = build_division_on_two_fields();
    let game_id = add_pool_game(&mut tournament, "Hawks", "Owls");
    set_time_slot(&mut tournament, game_id, 0, "2027-06-12 08:00");
    tournament.games[0].previous_time_slot = tournament.games[0].time_slot.take();

    delete_field(&mut tournament, field_id).unwrap();

    assert_eq!(tournament.games[0].previous_time_slot, None);
}
