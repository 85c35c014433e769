use homestand_domain::errors::{InputError, ResourceKind, SetupError};
use homestand_domain::setup::{create_pool, delete_pool, rename_pool};

use super::*;
use crate::fixtures::{add_division, add_pool_game, find_team};

#[test]
fn pool_name_is_unique_within_its_division() {
    let mut tournament = build_pooled_tournament(&[2, 2], None);
    let pool_id = tournament.pools[1].id;
    let expected = InputError::DuplicateName {
        field: "name".into(),
        name: "pool a".into(),
    };
    assert_eq!(
        rename_pool(&mut tournament, pool_id, "pool a"),
        Err(expected.into())
    );
}

#[test]
fn two_divisions_can_each_have_a_pool_a() {
    let mut tournament = build_pooled_tournament(&[2], None);
    let division_id = add_division(&mut tournament, "10U");
    assert_eq!(
        create_pool(&mut tournament, NEW_ID.into(), division_id, "Pool A"),
        Ok(())
    );
}

#[test]
fn deleting_a_pool_keeps_its_teams() {
    let mut tournament = build_pooled_tournament(&[2], None);
    let pool_id = tournament.pools[0].id;
    delete_pool(&mut tournament, pool_id).unwrap();
    assert_eq!(find_team(&tournament, "A1").pool_id, None);
}

#[test]
fn deleting_a_pool_with_a_cross_pool_game_names_it() {
    let mut tournament = build_pooled_tournament(&[1, 1], None);
    let game_ids = vec![add_pool_game(&mut tournament, "A1", "B1")];
    let pool_id = tournament.pools[0].id;
    let expected = SetupError::InUse {
        resource: ResourceKind::Pool,
        game_ids,
    };
    assert_eq!(delete_pool(&mut tournament, pool_id), Err(expected.into()));
}
