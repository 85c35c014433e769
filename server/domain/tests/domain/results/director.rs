use homestand_domain::errors::*;
use homestand_domain::model::*;
use homestand_domain::results::*;

use super::fixtures::*;
use crate::brackets::fixtures::*;

#[test]
fn final_score_of_the_director_needs_no_confirmation() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_final_score(99, 0)).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::Final, Some((99, 0)))
    );
}

#[test]
fn running_score_makes_the_game_live() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_running_score(2, 1)).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::Live, Some((2, 1)))
    );
}

#[test]
fn start_makes_the_game_live_without_a_score() {
    let (mut tournament, game_id) = build_pool_event();
    start_game(&mut tournament, game_id).unwrap();
    assert_eq!(get_result(&tournament, game_id), (GameStatus::Live, None));
}

#[test]
fn start_leaves_a_final_unchanged() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_final_score(5, 3)).unwrap();
    start_game(&mut tournament, game_id).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::Final, Some((5, 3)))
    );
}

#[test]
fn draft_and_complete_events_refuse_scores() {
    for state in [EventState::Draft, EventState::Complete] {
        let (mut tournament, game_id) = build_pool_event();
        tournament.event.state = state;
        let actual = save_score(&mut tournament, game_id, build_final_score(5, 3));
        assert_eq!(actual, Err(EventError::InvalidEventState { state }.into()));
    }
}

#[test]
fn runs_outside_0_to_99_are_refused_with_the_field_name() {
    for away_runs in [-1, 100, 256, i32::MAX] {
        let (mut tournament, game_id) = build_pool_event();
        let actual = save_score(&mut tournament, game_id, build_final_score(0, away_runs));
        let expected = InputError::OutOfRange {
            field: "awayRuns".into(),
            minimum: 0.0,
            maximum: 99.0,
            actual: away_runs.into(),
        };
        assert_eq!(actual, Err(expected.into()));
    }
}

#[test]
fn defensive_outs_are_stored_per_team() {
    let (mut tournament, game_id) = build_pool_event();
    let input = ScoreInput {
        home_defensive_outs: Some(18),
        away_defensive_outs: Some(15),
        ..build_final_score(5, 3)
    };
    save_score(&mut tournament, game_id, input).unwrap();
    let score = tournament.games[0].score.unwrap();
    assert_eq!(
        Side::BOTH.map(|side| score.get_defensive_outs(side)),
        [Some(18), Some(15)]
    );
}

#[test]
fn defensive_outs_for_one_team_only_are_refused() {
    let (mut tournament, game_id) = build_pool_event();
    let input = ScoreInput {
        home_defensive_outs: Some(18),
        ..build_final_score(5, 3)
    };
    let expected = InputError::BlankValue {
        field: "awayDefensiveOuts".into(),
    };
    assert_eq!(
        save_score(&mut tournament, game_id, input),
        Err(expected.into())
    );
}

#[test]
fn pool_game_may_end_tied() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_final_score(0, 0)).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::Final, Some((0, 0)))
    );
}

#[test]
fn live_bracket_game_may_be_tied() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let game_id = find_game_id(&tournament, "S1", "S2");
    let actual = save_score(&mut tournament, game_id, build_running_score(4, 4));
    assert_eq!(actual, Ok(()));
}

#[test]
fn bracket_game_cannot_end_tied() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let game_id = find_game_id(&tournament, "S1", "S2");
    let actual = save_score(&mut tournament, game_id, build_final_score(4, 4));
    assert_eq!(actual, Err(ResultError::TiedBracketGame.into()));
}

#[test]
fn game_with_an_unfilled_slot_refuses_a_score() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let game_id = tournament.games.last().unwrap().id;
    let actual = save_score(&mut tournament, game_id, build_final_score(5, 3));
    assert_eq!(actual, Err(ResultError::UndecidedTeams { game_id }.into()));
}

#[test]
fn cancelled_game_refuses_a_score() {
    let (mut tournament, game_id) = build_pool_event();
    tournament.games[0].status = GameStatus::Cancelled;
    let actual = save_score(&mut tournament, game_id, build_final_score(5, 3));
    assert_eq!(actual, Err(ResultError::CancelledGame { game_id }.into()));
}

#[test]
fn unneeded_second_final_refuses_a_score() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    let game_ids: Vec<GameId> = tournament.games.iter().map(|game| game.id).collect();
    for game_id in &game_ids[..2] {
        save_score(&mut tournament, *game_id, build_final_score(5, 3)).unwrap();
    }
    let game_id = game_ids[2];
    let actual = save_score(&mut tournament, game_id, build_final_score(5, 3));
    assert_eq!(actual, Err(ResultError::UnneededGame { game_id }.into()));
}

#[test]
fn forfeit_gives_the_opponent_the_forfeit_score() {
    let (mut tournament, game_id) = build_pool_event();
    let change = ResultChange::Forfeit {
        forfeited_by: Side::Home,
    };
    change_result(&mut tournament, game_id, change, None).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::Final, Some((0, 7)))
    );
    assert_eq!(
        tournament.games[0].score.unwrap().forfeited_by,
        Some(Side::Home)
    );
}

#[test]
fn played_score_replaces_a_forfeit() {
    let (mut tournament, game_id) = build_pool_event();
    record_forfeit(&mut tournament, game_id, Side::Away).unwrap();
    save_score(&mut tournament, game_id, build_final_score(7, 0)).unwrap();
    assert_eq!(tournament.games[0].score.unwrap().forfeited_by, None);
}
