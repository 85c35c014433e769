use homestand_domain::errors::ResultError;
use homestand_domain::model::*;
use homestand_domain::results::confirm_score;

use super::fixtures::*;
use crate::brackets::fixtures::*;

#[test]
fn confirmation_keeps_the_slip_as_author() {
    let (mut tournament, game_id) = build_pool_event();
    set_unconfirmed_score(&mut tournament, game_id, 5, 3);
    confirm_score(&mut tournament, game_id, build_run_totals(5, 3)).unwrap();
    assert_eq!(tournament.games[0].status, GameStatus::Final);
    assert_eq!(
        tournament.games[0].score,
        Some(Score::new(5, 3, ScoreAuthor::Slip))
    );
}

#[test]
fn confirmation_of_a_changed_score_is_refused_with_both_scores() {
    let (mut tournament, game_id) = build_pool_event();
    set_unconfirmed_score(&mut tournament, game_id, 3, 5);
    let actual = confirm_score(&mut tournament, game_id, build_run_totals(5, 3));
    let expected = ResultError::StaleScore {
        game_id,
        expected: build_run_totals(5, 3),
        actual: Some(build_run_totals(3, 5)),
    };
    assert_eq!(actual, Err(expected.into()));
}

#[test]
fn confirmation_of_more_than_99_runs_is_out_of_range() {
    let (mut tournament, game_id) = build_pool_event();
    let error = confirm_score(&mut tournament, game_id, build_run_totals(100, 0)).unwrap_err();
    assert_eq!(error.to_string(), "homeRuns is 100; the range is 0 to 99");
}

#[test]
fn running_score_cannot_be_confirmed() {
    let (mut tournament, game_id) = build_pool_event();
    save_score(&mut tournament, game_id, build_running_score(5, 3)).unwrap();
    let actual = confirm_score(&mut tournament, game_id, build_run_totals(5, 3));
    let expected = ResultError::StaleScore {
        game_id,
        expected: build_run_totals(5, 3),
        actual: None,
    };
    assert_eq!(actual, Err(expected.into()));
}

#[test]
fn confirmation_advances_the_winner() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let game_id = find_game(&tournament, "W1-1").id;
    set_unconfirmed_score(&mut tournament, game_id, 6, 4);
    confirm_score(&mut tournament, game_id, build_run_totals(6, 4)).unwrap();
    assert_eq!(describe_game(&tournament, "W2-1"), "S1 v S2");
}
