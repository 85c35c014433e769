//! Postponed and cancelled games.

use homestand_domain::errors::SetupError;
use homestand_domain::model::{GameStatus, Score, ScoreAuthor};
use homestand_domain::moves::{cancel_game, postpone_game};
use homestand_domain::setup::withdraw_team;

use super::*;
use crate::fixtures::{find_team, set_final_score};

#[test]
fn postponed_game_has_only_a_previous_time_slot() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let expected = (None, tournament.games[0].time_slot);
    postpone_game(&mut tournament, game_id).unwrap();
    assert_eq!(
        (
            tournament.games[0].time_slot,
            tournament.games[0].previous_time_slot
        ),
        expected
    );
}

#[test]
fn rescheduled_game_keeps_the_time_slot_from_before_its_postponement() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let expected = tournament.games[0].time_slot;
    postpone_game(&mut tournament, game_id).unwrap();
    apply_moves(&mut tournament, &[(game_id, 0, "15:00")]).unwrap();
    assert_eq!(tournament.games[0].previous_time_slot, expected);
}

#[test]
fn postponed_live_game_keeps_its_running_score() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let score = Some(Score::new(2, 1, ScoreAuthor::Slip));
    tournament.games[0].status = GameStatus::Live;
    tournament.games[0].score = score;
    postpone_game(&mut tournament, game_id).unwrap();
    assert_eq!(
        (tournament.games[0].status, tournament.games[0].score),
        (GameStatus::Scheduled, score)
    );
}

#[test]
fn cancelled_game_frees_its_field() {
    let (mut tournament, [first_id, second_id, _]) = build_schedule();
    cancel_game(&mut tournament, second_id).unwrap();
    assert_eq!(
        apply_moves(&mut tournament, &[(first_id, 1, "08:00")]),
        Ok(vec![])
    );
}

#[test]
fn moving_a_cancelled_game_schedules_it_again() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    cancel_game(&mut tournament, game_id).unwrap();
    apply_moves(&mut tournament, &[(game_id, 0, "08:00")]).unwrap();
    assert_eq!(tournament.games[0].status, GameStatus::Scheduled);
}

#[test]
fn game_of_a_withdrawn_team_cannot_be_scheduled_again() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let team_id = find_team(&tournament, "A2").id;
    withdraw_team(&mut tournament, team_id).unwrap();
    let expected = SetupError::TeamWithdrawn { team_id };
    assert_eq!(
        apply_moves(&mut tournament, &[(game_id, 0, "08:00")]),
        Err(expected.into())
    );
}

#[test]
fn game_with_a_final_score_cannot_be_postponed() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    set_final_score(&mut tournament, game_id, 4, 2);
    let expected = SetupError::GameHasFinalScore { game_id };
    assert_eq!(
        postpone_game(&mut tournament, game_id),
        Err(expected.into())
    );
}

#[test]
fn game_with_a_final_score_cannot_be_cancelled() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    set_final_score(&mut tournament, game_id, 4, 2);
    let expected = SetupError::GameHasFinalScore { game_id };
    assert_eq!(cancel_game(&mut tournament, game_id), Err(expected.into()));
}
