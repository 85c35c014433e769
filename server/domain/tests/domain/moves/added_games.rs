use homestand_domain::errors::{DomainError, InputError, SchedulingError};
use homestand_domain::moves::{NewGame, StandingsInclusion, add_game, find_new_game_time_slots};
use uuid::Uuid;

use super::*;
use crate::fixtures::{add_division, add_team, find_team};

const GAME_ID: GameId = GameId(Uuid::from_u128(1));

fn build_new_game(tournament: &Tournament, home_name: &str, away_name: &str) -> NewGame {
    NewGame {
        home_team_id: find_team(tournament, home_name).id,
        away_team_id: find_team(tournament, away_name).id,
        time_slot: None,
        counts_in_standings: None,
    }
}

#[test]
fn added_game_is_not_marked_as_moved() {
    let (mut tournament, _) = build_schedule();
    let time_slot = Some(build_time_slot(&tournament, 1, "12:00"));
    let new_game = NewGame {
        time_slot,
        ..build_new_game(&tournament, "A2", "A4")
    };
    add_game(&mut tournament, GAME_ID, &new_game).unwrap();
    let game = tournament.get_game(GAME_ID).unwrap();
    assert_eq!((game.time_slot, game.previous_time_slot), (time_slot, None));
}

#[test]
fn added_game_cannot_overlap_another() {
    let (mut tournament, [.., blocking_game_id]) = build_schedule();
    let time_slot = Some(build_time_slot(&tournament, 0, "12:00"));
    let new_game = NewGame {
        time_slot,
        ..build_new_game(&tournament, "A2", "A4")
    };
    let expected = SchedulingError::FieldConflict {
        game_id: GAME_ID,
        blocking_game_id,
    };
    assert_eq!(
        add_game(&mut tournament, GAME_ID, &new_game),
        Err(expected.into())
    );
}

#[test]
fn added_game_can_count_for_one_team_only() {
    let (mut tournament, _) = build_schedule();
    let expected = StandingsInclusion {
        home: false,
        away: true,
    };
    let new_game = NewGame {
        counts_in_standings: Some(expected),
        ..build_new_game(&tournament, "A1", "A4")
    };
    add_game(&mut tournament, GAME_ID, &new_game).unwrap();
    assert_eq!(
        StandingsInclusion::from(tournament.get_game(GAME_ID).unwrap()),
        expected
    );
}

#[test]
fn opponent_must_be_another_team_of_the_division() {
    let (mut tournament, _) = build_schedule();
    let division_id = add_division(&mut tournament, "10U");
    add_team(&mut tournament, division_id, None, "Hawks");
    for away_name in ["A1", "Hawks"] {
        let new_game = build_new_game(&tournament, "A1", away_name);
        let actual = add_game(&mut tournament, GAME_ID, &new_game);
        assert!(matches!(
            actual,
            Err(DomainError::Input(InputError::InvalidValue { .. }))
        ));
    }
}

#[test]
fn every_suggested_time_slot_accepts_the_new_game() {
    let (tournament, _) = build_schedule();
    let new_game = build_new_game(&tournament, "A2", "A4");
    let now = parse_venue_time("2027-06-12 07:00");
    let time_slots = find_new_game_time_slots(
        &tournament,
        new_game.home_team_id,
        new_game.away_team_id,
        now,
    )
    .unwrap();

    assert!(!time_slots.is_empty());
    for time_slot in time_slots.into_iter().map(Some) {
        assert_eq!(
            add_game(
                &mut tournament.clone(),
                GAME_ID,
                &NewGame {
                    time_slot,
                    ..new_game
                }
            ),
            Ok(())
        );
    }
}
