use homestand_domain::errors::{DomainResult, ResultError};
use homestand_domain::model::*;
use homestand_domain::results::*;
use proptest::prelude::*;

use super::fixtures::*;
use crate::fixtures::*;

fn build_submission(game_id: GameId, score: Option<ScoreInput>) -> SlipSubmission {
    SlipSubmission {
        game_id,
        score,
        matchup: None,
        sequence: None,
    }
}

fn build_sequenced_final(
    game_id: GameId,
    home_runs: i32,
    client_id: &str,
    sequence: u64,
) -> SlipSubmission {
    SlipSubmission {
        sequence: Some(SlipSequence {
            client_id: client_id.into(),
            sequence,
        }),
        ..build_submission(game_id, Some(build_final_score(home_runs, 0)))
    }
}

/// Submits with the slip of Field 1 on the first morning.
fn apply_submission(tournament: &mut Tournament, submission: SlipSubmission) -> DomainResult<()> {
    let field_id = tournament.event.venue.fields[0].id;
    apply_slip_submission(
        tournament,
        field_id,
        &submission,
        parse_venue_time("2027-06-12 09:30"),
    )
}

fn submit_score(
    tournament: &mut Tournament,
    game_id: GameId,
    score: ScoreInput,
) -> DomainResult<()> {
    apply_submission(tournament, build_submission(game_id, Some(score)))
}

fn list_game_ids(tournament: &Tournament, now: &str) -> Vec<GameId> {
    let field_id = tournament.event.venue.fields[0].id;
    let games = list_slip_games(tournament, field_id, parse_venue_time(now));
    games.iter().map(|game| game.id).collect()
}

#[test]
fn slip_lists_the_games_of_its_field_and_day_by_start_time() {
    let (mut tournament, second_id) = build_pool_event();
    let [first_id, other_field_id, tomorrow_id] = [("C", "D"), ("A", "C"), ("B", "D")]
        .map(|(home, away)| add_pool_game(&mut tournament, home, away));
    set_time_slot(&mut tournament, first_id, 0, "2027-06-12 06:00");
    set_time_slot(&mut tournament, other_field_id, 1, "2027-06-12 10:00");
    set_time_slot(&mut tournament, tomorrow_id, 0, "2027-06-13 08:00");
    assert_eq!(
        list_game_ids(&tournament, "2027-06-12 05:00"),
        [first_id, second_id]
    );
}

#[test]
fn confirmed_game_leaves_the_slip_at_midnight_in_the_venue_zone() {
    let (mut tournament, game_id) = build_pool_event();
    set_final_score(&mut tournament, game_id, 5, 3);
    assert_eq!(list_game_ids(&tournament, "2027-06-12 23:59"), [game_id]);
    assert_eq!(list_game_ids(&tournament, "2027-06-13 00:00"), []);
}

#[test]
fn open_game_of_an_earlier_day_stays_on_the_slip() {
    let (tournament, game_id) = build_pool_event();
    assert_eq!(list_game_ids(&tournament, "2027-06-13 08:00"), [game_id]);
}

#[test]
fn slip_is_active_only_while_the_event_is_public_and_open() {
    let (mut tournament, _) = build_pool_event();
    let field_id = tournament.event.venue.fields[0].id;
    let states = [
        EventState::Draft,
        EventState::Published,
        EventState::InProgress,
        EventState::Complete,
    ];
    let actual = states.map(|state| {
        tournament.event.state = state;
        is_slip_active(&tournament, field_id)
    });
    assert_eq!(actual, [false, true, true, false]);
}

#[test]
fn later_final_overwrites_an_unconfirmed_one() {
    let (mut tournament, game_id) = build_pool_event();
    submit_score(&mut tournament, game_id, build_final_score(5, 3)).unwrap();
    submit_score(&mut tournament, game_id, build_final_score(3, 5)).unwrap();
    assert_eq!(
        get_result(&tournament, game_id),
        (GameStatus::FinalUnconfirmed, Some((3, 5)))
    );
}

#[test]
fn confirmed_game_refuses_a_slip_score() {
    let (mut tournament, game_id) = build_pool_event();
    set_final_score(&mut tournament, game_id, 5, 3);
    let actual = submit_score(&mut tournament, game_id, build_final_score(3, 5));
    assert_eq!(actual, Err(ResultError::ScoreConfirmed { game_id }.into()));
}

#[test]
fn game_of_another_field_or_a_later_day_refuses_a_slip_score() {
    for (field_index, start) in [(1, "2027-06-12 08:00"), (0, "2027-06-13 08:00")] {
        let (mut tournament, game_id) = build_pool_event();
        set_time_slot(&mut tournament, game_id, field_index, start);
        let actual = submit_score(&mut tournament, game_id, build_final_score(5, 3));
        assert_eq!(actual, Err(ResultError::GameNotOnSlip { game_id }.into()));
    }
}

#[test]
fn running_score_after_a_final_is_refused() {
    let (mut tournament, game_id) = build_pool_event();
    submit_score(&mut tournament, game_id, build_final_score(5, 3)).unwrap();
    let actual = submit_score(&mut tournament, game_id, build_running_score(2, 1));
    assert_eq!(
        actual,
        Err(ResultError::GameAlreadyFinal { game_id }.into())
    );
}

#[test]
fn score_for_a_replaced_team_is_refused() {
    let (mut tournament, game_id) = build_pool_event();
    let submission = SlipSubmission {
        matchup: Some(Matchup::from(&tournament.games[0])),
        ..build_submission(game_id, Some(build_final_score(5, 3)))
    };
    tournament.games[0].home.team_id = Some(find_team(&tournament, "C").id);
    let actual = apply_submission(&mut tournament, submission);
    assert_eq!(actual, Err(ResultError::StaleTeams { game_id }.into()));
}

#[test]
fn runs_stay_with_their_teams_if_the_sides_have_swapped() {
    let (mut tournament, game_id) = build_pool_event();
    let submission = SlipSubmission {
        matchup: Some(Matchup::from(&tournament.games[0])),
        ..build_submission(game_id, Some(build_final_score(5, 3)))
    };
    let game = &mut tournament.games[0];
    std::mem::swap(&mut game.home, &mut game.away);
    apply_submission(&mut tournament, submission).unwrap();
    assert_eq!(get_result(&tournament, game_id).1, Some((3, 5)));
}

#[test]
fn retry_does_not_overwrite_the_correction_of_another_client() {
    let (mut tournament, game_id) = build_pool_event();
    let original = build_sequenced_final(game_id, 5, "first", 9);
    apply_submission(&mut tournament, original.clone()).unwrap();
    apply_submission(
        &mut tournament,
        build_sequenced_final(game_id, 6, "second", 1),
    )
    .unwrap();
    apply_submission(&mut tournament, original).unwrap();
    assert_eq!(get_result(&tournament, game_id).1, Some((6, 0)));
}

#[test]
fn retry_of_an_accepted_submission_succeeds_after_confirmation() {
    let (mut tournament, game_id) = build_pool_event();
    let submission = build_sequenced_final(game_id, 5, "first", 1);
    apply_submission(&mut tournament, submission.clone()).unwrap();
    tournament.games[0].status = GameStatus::Final;
    assert_eq!(apply_submission(&mut tournament, submission), Ok(()));
    assert_eq!(tournament.games[0].status, GameStatus::Final);
}

#[test]
fn stored_sequences_are_bounded() {
    let (mut tournament, game_id) = build_pool_event();
    for index in 0..100 {
        let submission = build_sequenced_final(game_id, 5, &index.to_string(), 1);
        apply_submission(&mut tournament, submission).unwrap();
    }
    assert_eq!(tournament.games[0].slip_sequences.len(), 16);
}

proptest! {
    #![proptest_config(build_proptest_config(128))]

    #[test]
    fn highest_sequence_wins_in_any_delivery_order(sequences in prop::collection::vec(1..20u8, 1..30)) {
        let (mut tournament, game_id) = build_pool_event();
        for sequence in &sequences {
            let submission = build_sequenced_final(game_id, (*sequence).into(), "first", (*sequence).into());
            apply_submission(&mut tournament, submission).unwrap();
        }
        let expected = sequences.iter().max().map(|sequence| (*sequence, 0));
        prop_assert_eq!(get_result(&tournament, game_id).1, expected);
    }

    #[test]
    fn slip_never_moves_a_status_backward(kinds in prop::collection::vec(0..3usize, 1..12)) {
        let (mut tournament, game_id) = build_pool_event();
        let scores = [None, Some(build_running_score(1, 0)), Some(build_final_score(2, 0))];
        let statuses = [GameStatus::Scheduled, GameStatus::Live, GameStatus::FinalUnconfirmed];
        let mut previous_index = 0;
        for kind in kinds {
            let _ = apply_submission(&mut tournament, build_submission(game_id, scores[kind]));
            let status = tournament.games[0].status;
            let index = statuses.iter().position(|item| *item == status).unwrap();
            prop_assert!(index >= previous_index);
            previous_index = index;
        }
    }
}
