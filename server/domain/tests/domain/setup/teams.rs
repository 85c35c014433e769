use homestand_domain::errors::{DomainError, InputError, ResourceKind, SetupError};
use homestand_domain::limits::Limit;
use homestand_domain::setup::{TeamAssignment, assign_team, create_team, delete_team, update_team};

use super::*;
use crate::fixtures::{add_division, add_team, find_team};

fn get_assignment(tournament: &Tournament, team_name: &str) -> TeamAssignment {
    find_team(tournament, team_name).into()
}

#[test]
fn team_name_is_unique_within_its_division() {
    let mut tournament = build_pooled_tournament(&[2], None);
    let assignment = get_assignment(&tournament, "A1");
    let expected = InputError::DuplicateName {
        field: "name".into(),
        name: "a2".into(),
    };
    assert_eq!(
        create_team(
            &mut tournament,
            NEW_ID.into(),
            assignment,
            &build_details(" a2 ")
        ),
        Err(expected.into())
    );
}

#[test]
fn team_can_change_the_case_of_its_own_name() {
    let mut tournament = build_pooled_tournament(&[2], None);
    let team_id = find_team(&tournament, "A1").id;
    update_team(&mut tournament, team_id, &build_details("a1")).unwrap();
    assert_eq!(find_team(&tournament, "a1").id, team_id);
}

#[test]
fn full_pool_refuses_another_team() {
    let mut tournament = build_pooled_tournament(&[16], None);
    let assignment = get_assignment(&tournament, "A1");
    let expected = InputError::LimitExceeded {
        limit: Limit::PoolSize,
        maximum: 16,
        actual: 17,
    };
    assert_eq!(
        create_team(
            &mut tournament,
            NEW_ID.into(),
            assignment,
            &build_details("Hawks")
        ),
        Err(expected.into())
    );
}

#[test]
fn pool_of_another_division_is_refused() {
    let mut tournament = build_pooled_tournament(&[2], None);
    let division_id = add_division(&mut tournament, "10U");
    let assignment = TeamAssignment {
        division_id,
        ..get_assignment(&tournament, "A1")
    };
    let actual = create_team(
        &mut tournament,
        NEW_ID.into(),
        assignment,
        &build_details("Hawks"),
    );
    assert!(
        matches!(actual, Err(DomainError::Input(InputError::InvalidValue { field, .. })) if field == "poolId")
    );
}

#[test]
fn team_moves_to_another_pool() {
    let mut tournament = build_pooled_tournament(&[2, 2], None);
    let (team_id, expected) = (
        find_team(&tournament, "A1").id,
        get_assignment(&tournament, "B1"),
    );
    assign_team(&mut tournament, team_id, expected).unwrap();
    assert_eq!(get_assignment(&tournament, "A1"), expected);
}

#[test]
fn team_cannot_move_to_a_division_that_has_its_name() {
    let mut tournament = build_pooled_tournament(&[2], None);
    let assignment = get_assignment(&tournament, "A1");
    let division_id = add_division(&mut tournament, "10U");
    let team_id = add_team(&mut tournament, division_id, None, "A1");
    let expected = InputError::DuplicateName {
        field: "name".into(),
        name: "A1".into(),
    };
    assert_eq!(
        assign_team(&mut tournament, team_id, assignment),
        Err(expected.into())
    );
}

#[test]
fn team_with_games_cannot_leave_its_pool() {
    let mut tournament = build_published_pool(None);
    let team_id = find_team(&tournament, "A1").id;
    let assignment = TeamAssignment {
        pool_id: None,
        ..get_assignment(&tournament, "A1")
    };
    let expected = SetupError::PoolAssignmentInUse {
        game_ids: list_team_game_ids(&tournament, team_id),
    };
    assert_eq!(
        assign_team(&mut tournament, team_id, assignment),
        Err(expected.into())
    );
}

#[test]
fn deleting_a_team_with_games_names_them() {
    let mut tournament = build_published_pool(None);
    let team_id = find_team(&tournament, "A1").id;
    let expected = SetupError::InUse {
        resource: ResourceKind::Team,
        game_ids: list_team_game_ids(&tournament, team_id),
    };
    assert_eq!(delete_team(&mut tournament, team_id), Err(expected.into()));
}
