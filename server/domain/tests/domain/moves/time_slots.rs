use homestand_domain::errors::{DomainError, InputError, SchedulingError, SetupError};
use itertools::Itertools;
use jiff::Timestamp;
use proptest::prelude::*;

use super::*;
use crate::fixtures::{build_proptest_config, find_team, set_final_score};

#[test]
fn move_after_publish_records_the_previous_time_slot() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let expected = tournament.games[0].time_slot;
    apply_moves(&mut tournament, &[(game_id, 1, "10:00")]).unwrap();
    assert_eq!(tournament.games[0].previous_time_slot, expected);
}

#[test]
fn move_in_a_draft_records_no_previous_time_slot() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    tournament.event.state = EventState::Draft;
    apply_moves(&mut tournament, &[(game_id, 1, "10:00")]).unwrap();
    assert_eq!(tournament.games[0].previous_time_slot, None);
}

#[test]
fn move_to_the_current_time_slot_changes_nothing() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let expected = tournament.clone();
    apply_moves(&mut tournament, &[(game_id, 0, "08:00:30")]).unwrap();
    assert_eq!(tournament, expected);
}

#[test]
fn move_without_a_start_keeps_the_start() {
    let (mut tournament, [.., game_id]) = build_schedule();
    let expected = build_time_slot(&tournament, 1, "12:00");
    move_games(
        &mut tournament,
        &[GameMove {
            game_id,
            field_id: Some(expected.field_id),
            start: None,
        }],
    )
    .unwrap();
    assert_eq!(tournament.games[2].time_slot, Some(expected));
}

#[test]
fn field_overlap_names_the_blocking_game() {
    let (mut tournament, [game_id, blocking_game_id, _]) = build_schedule();
    let expected = SchedulingError::FieldConflict {
        game_id,
        blocking_game_id,
    };
    assert_eq!(
        apply_moves(&mut tournament, &[(game_id, 1, "09:29")]),
        Err(expected.into())
    );
}

#[test]
fn team_overlap_names_the_blocking_game() {
    let (mut tournament, [game_id, _, blocking_game_id]) = build_schedule();
    let team_id = find_team(&tournament, "A1").id;
    let expected = SchedulingError::TeamConflict {
        game_id,
        blocking_game_id,
        team_id,
    };
    assert_eq!(
        apply_moves(&mut tournament, &[(game_id, 1, "12:00")]),
        Err(expected.into())
    );
}

#[test]
fn two_games_swap_time_slots() {
    let (mut tournament, [first_id, second_id, _]) = build_schedule();
    let expected = [tournament.games[1].time_slot, tournament.games[0].time_slot];
    apply_moves(
        &mut tournament,
        &[(first_id, 1, "08:00"), (second_id, 0, "08:00")],
    )
    .unwrap();
    assert_eq!(
        [tournament.games[0].time_slot, tournament.games[1].time_slot],
        expected
    );
}

#[test]
fn time_outside_the_daily_hours_is_a_warning() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let expected = vec![Conflict::OutsideEventHours { game_id }];
    assert_eq!(
        apply_moves(&mut tournament, &[(game_id, 0, "07:10")]),
        Ok(expected)
    );
}

#[test]
fn move_does_not_repeat_the_warning_about_an_unchanged_day() {
    let (mut tournament, [.., game_id]) = build_schedule();
    tournament.event.max_hours_per_day = 4.0;
    assert_eq!(
        apply_moves(&mut tournament, &[(game_id, 1, "12:00")]),
        Ok(vec![])
    );
}

#[test]
fn move_that_lengthens_an_excessive_day_is_a_warning() {
    let (mut tournament, [.., game_id]) = build_schedule();
    tournament.event.max_hours_per_day = 4.0;
    let conflicts = apply_moves(&mut tournament, &[(game_id, 1, "13:00")]).unwrap();
    assert!(matches!(
        conflicts[0],
        Conflict::ExcessiveHours { hours: 6.5, .. }
    ));
}

#[test]
fn three_moves_are_refused() {
    let (mut tournament, game_ids) = build_schedule();
    let actual = apply_moves(
        &mut tournament,
        &game_ids.map(|game_id| (game_id, 0, "15:00")),
    );
    assert!(matches!(
        actual,
        Err(DomainError::Input(InputError::OutOfRange { .. }))
    ));
}

#[test]
fn two_moves_of_one_game_are_refused() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    let actual = apply_moves(
        &mut tournament,
        &[(game_id, 0, "15:00"), (game_id, 1, "15:00")],
    );
    assert!(matches!(
        actual,
        Err(DomainError::Input(InputError::InvalidValue { .. }))
    ));
}

#[test]
fn start_far_from_the_event_is_refused() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    for start in [
        Timestamp::MIN,
        parse_venue_time("2028-06-12 08:00"),
        Timestamp::MAX,
    ] {
        let actual = move_games(
            &mut tournament,
            &[GameMove {
                game_id,
                field_id: None,
                start: Some(start),
            }],
        );
        assert_eq!(
            actual,
            Err(SetupError::StartOutOfRange {
                start,
                max_days: 180
            }
            .into())
        );
    }
}

#[test]
fn game_with_a_final_score_cannot_be_moved() {
    let (mut tournament, [game_id, ..]) = build_schedule();
    set_final_score(&mut tournament, game_id, 4, 2);
    let expected = SetupError::GameHasFinalScore { game_id };
    assert_eq!(
        apply_moves(&mut tournament, &[(game_id, 0, "15:00")]),
        Err(expected.into())
    );
}

proptest! {
    #![proptest_config(build_proptest_config(200))]

    #[test]
    fn accepted_moves_never_double_book(moves in prop::collection::vec((0..3_usize, 0..2_usize, 8..13), 1..20)) {
        let (mut tournament, game_ids) = build_schedule();
        for (game_index, field_index, hour) in moves {
            let mut candidate = tournament.clone();
            let game_move = (game_ids[game_index], field_index, &*format!("{hour:02}:00"));
            if apply_moves(&mut candidate, &[game_move]).is_ok() {
                tournament = candidate;
            }
        }
        for [first, second] in tournament.games.iter().array_combinations() {
            let (first_slot, second_slot) = (first.time_slot.unwrap(), second.time_slot.unwrap());
            if first_slot.start.duration_since(second_slot.start).as_mins().abs() < 90 {
                prop_assert_ne!(first_slot.field_id, second_slot.field_id);
                prop_assert!(first.iter_team_ids().chain(second.iter_team_ids()).all_unique());
            }
        }
    }
}
