use homestand_domain::model::GameStatus;
use homestand_domain::results::{ResultChange, change_result};

use super::fixtures::*;
use crate::fixtures::{add_pool_game, set_time_slot};

#[test]
fn reset_removes_the_score() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_final_score(5, 3)).unwrap();
    change_result(&mut tournament, game_id, ResultChange::Reset, None).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::Scheduled, None)
    );
}

#[test]
fn reset_keeps_a_free_time_slot() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_final_score(5, 3)).unwrap();
    change_result(&mut tournament, game_id, ResultChange::Reset, None).unwrap();
    assert!(tournament.get_game(game_id).unwrap().time_slot.is_some());
}

#[test]
fn reset_postpones_a_game_whose_time_slot_was_reused() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_final_score(5, 3)).unwrap();
    let other_game_id = add_pool_game(&mut tournament, "C", "D");
    set_time_slot(&mut tournament, other_game_id, 0, "2027-06-12 08:00");
    change_result(&mut tournament, game_id, ResultChange::Reset, None).unwrap();
    assert_eq!(tournament.get_game(game_id).unwrap().time_slot, None);
}

#[test]
fn reset_does_not_restore_a_cancelled_game() {
    let (mut tournament, game_id) = build_pool_event();
    tournament.games[0].status = GameStatus::Cancelled;
    change_result(&mut tournament, game_id, ResultChange::Reset, None).unwrap();
    assert_eq!(tournament.games[0].status, GameStatus::Cancelled);
}
