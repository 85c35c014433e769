use homestand_domain::brackets::{CorrectionPolicy, advance_teams, assign_slot, release_slot};
use homestand_domain::errors::{BracketError, DomainResult};
use homestand_domain::model::*;

use super::fixtures::*;
use crate::fixtures::*;

fn assign_team(
    tournament: &mut Tournament,
    label: &str,
    side: Side,
    name: &str,
) -> DomainResult<()> {
    let (game_id, team_id) = (
        find_game(tournament, label).id,
        find_team(tournament, name).id,
    );
    assign_slot(tournament, game_id, side, team_id, None)
}

#[test]
fn assigned_team_stays_when_its_pool_completes_and_appears_once() {
    let mut tournament = build_pooled_bracket(&[3, 3], seed_by_pool_ranks(&[1, 2]));
    assign_team(&mut tournament, "W1-1", Side::Home, "A2").unwrap();

    play_pool_games(&mut tournament, "");

    assert_eq!(
        describe_bracket(&tournament)[..2],
        ["W1-1: A2 v B2", "W1-2: B1 v A1"]
    );
}

#[test]
fn director_can_advance_a_team_past_a_cancelled_game() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    find_game_mut(&mut tournament, "W1-1").status = GameStatus::Cancelled;

    assign_team(&mut tournament, "W2-1", Side::Away, "S2").unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "S1 v S2");
}

#[test]
fn assigned_team_never_plays_itself() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    assign_team(&mut tournament, "W2-1", Side::Home, "S2").unwrap();

    play_game(&mut tournament, "W1-2", "S2");

    assert_eq!(describe_game(&tournament, "W2-1"), "S2 v Winner of W1-2");
}

#[test]
fn assignment_that_replaces_a_withdrawn_team_removes_its_forfeit() {
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));
    mark_withdrawn(&mut tournament, "A2");
    play_pool_games(&mut tournament, "");

    assign_team(&mut tournament, "W1-1", Side::Away, "A3").unwrap();

    assert_eq!(find_game(&tournament, "W1-1").status, GameStatus::Scheduled);
}

#[test]
fn played_game_is_not_assignable() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S1");

    let result = assign_team(&mut tournament, "W1-1", Side::Away, "S3");

    let game_id = find_game(&tournament, "W1-1").id;
    assert_eq!(
        result,
        Err(BracketError::SlotNotAssignable { game_id }.into())
    );
}

#[test]
fn team_that_has_played_as_another_seed_is_not_assignable() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S1");

    let result = assign_team(&mut tournament, "W1-2", Side::Away, "S4");

    let expected = BracketError::TeamAlreadyAssigned {
        team_id: find_team(&tournament, "S4").id,
        game_id: find_game(&tournament, "W1-1").id,
    };
    assert_eq!(result, Err(expected.into()));
}

#[test]
fn team_of_another_division_is_not_assignable() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let division_id = add_division(&mut tournament, "14U");
    let team_id = add_team(&mut tournament, division_id, None, "Owls");

    let result = assign_team(&mut tournament, "W1-1", Side::Away, "Owls");

    assert_eq!(result, Err(BracketError::IneligibleTeam { team_id }.into()));
}

#[test]
fn game_kept_as_played_can_be_replayed_later() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    play_bracket(&mut tournament, || true);
    set_bracket_result(&mut tournament, "W1-1", 4, 6);
    advance_teams(&mut tournament, Some(CorrectionPolicy::KeepAsPlayed)).unwrap();
    let game_id = find_game(&tournament, "W2-1").id;

    release_slot(
        &mut tournament,
        game_id,
        Side::Away,
        Some(CorrectionPolicy::Replay),
    )
    .unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "S1 v S3");
}
