use homestand_domain::errors::{DomainResult, SchedulingError};

use super::fixtures::*;

/// Returns A1 v A2 on the first field at 08:00, and an unscheduled game between the named teams.
fn build_two_games(home_name: &str, away_name: &str) -> (Tournament, GameId, GameId) {
    let mut tournament = build_one_day_event(2, &[4]);
    let first_id = add_pool_game(&mut tournament, "12U A1", "12U A2");
    let second_id = add_pool_game(&mut tournament, home_name, away_name);
    set_time_slot(&mut tournament, first_id, 0, "2027-06-12 08:00");
    (tournament, first_id, second_id)
}

/// Returns semifinals at 08:00 and a final at 09:45, with the ids of W1-1 and the final.
fn build_scheduled_bracket() -> (Tournament, GameId, GameId) {
    let mut tournament = build_bracket_of_four();
    let [first_id, second_id, final_id] =
        ["W1-1", "W1-2", "W2-1"].map(|label| find_game(&tournament, label).id);
    set_time_slot(&mut tournament, first_id, 0, "2027-06-12 08:00");
    set_time_slot(&mut tournament, second_id, 1, "2027-06-12 08:00");
    set_time_slot(&mut tournament, final_id, 0, "2027-06-12 09:45");
    (tournament, first_id, final_id)
}

fn validate_move(
    tournament: &Tournament,
    game_id: GameId,
    field_index: usize,
    time: &str,
) -> DomainResult<Vec<Conflict>> {
    let mut moved = tournament.clone();
    set_time_slot(
        &mut moved,
        game_id,
        field_index,
        &format!("2027-06-12 {time}"),
    );
    validate_games(&moved, &[game_id])
}

#[test]
fn an_overlap_of_one_minute_on_a_field_is_refused() {
    let (tournament, blocking_game_id, game_id) = build_two_games("12U A3", "12U A4");

    let expected = SchedulingError::FieldConflict {
        game_id,
        blocking_game_id,
    };
    assert_eq!(
        validate_move(&tournament, game_id, 0, "09:29"),
        Err(expected.into())
    );
}

#[test]
fn a_start_within_the_turnover_is_a_warning() {
    let (tournament, other_game_id, game_id) = build_two_games("12U A3", "12U A4");

    let expected = Conflict::ShortTurnover {
        game_id,
        other_game_id,
    };
    assert_eq!(
        validate_move(&tournament, game_id, 0, "09:30"),
        Ok(vec![expected])
    );
}

#[test]
fn an_overlap_for_a_team_is_refused() {
    let (tournament, blocking_game_id, game_id) = build_two_games("12U A3", "12U A1");

    let expected = SchedulingError::TeamConflict {
        game_id,
        blocking_game_id,
        team_id: tournament.teams[0].id,
    };
    assert_eq!(
        validate_move(&tournament, game_id, 1, "09:00"),
        Err(expected.into())
    );
}

#[test]
fn a_finished_or_cancelled_game_blocks_nothing() {
    for status in [
        GameStatus::FinalUnconfirmed,
        GameStatus::Final,
        GameStatus::Cancelled,
    ] {
        let (mut tournament, _, game_id) = build_two_games("12U A3", "12U A1");
        tournament.games[0].status = status;

        assert_eq!(validate_move(&tournament, game_id, 0, "09:00"), Ok(vec![]));
    }
}

#[test]
fn a_final_beside_its_semifinal_is_refused_although_its_teams_are_unknown() {
    let (tournament, blocking_game_id, game_id) = build_scheduled_bracket();

    let expected = SchedulingError::BeforeSourceGame {
        game_id,
        blocking_game_id,
    };
    assert_eq!(
        validate_move(&tournament, game_id, 2, "08:00"),
        Err(expected.into())
    );
}

#[test]
fn a_semifinal_after_its_final_is_refused() {
    let (tournament, game_id, blocking_game_id) = build_scheduled_bracket();

    let expected = SchedulingError::AfterDependentGame {
        game_id,
        blocking_game_id,
    };
    assert_eq!(
        validate_move(&tournament, game_id, 2, "15:00"),
        Err(expected.into())
    );
}

#[test]
fn postponing_the_source_of_a_scheduled_game_is_a_warning() {
    let (mut tournament, other_game_id, game_id) = build_scheduled_bracket();
    tournament.get_game_mut(other_game_id).unwrap().time_slot = None;

    let expected = Conflict::UnscheduledSource {
        game_id,
        other_game_id,
    };
    assert_eq!(
        validate_games(&tournament, &[other_game_id]),
        Ok(vec![expected])
    );
}

#[test]
fn a_game_that_ends_after_day_end_is_a_warning() {
    let (tournament, _, game_id) = build_two_games("12U A3", "12U A4");

    assert_eq!(
        validate_move(&tournament, game_id, 0, "21:00"),
        Ok(vec![Conflict::OutsideEventHours { game_id }])
    );
}

#[test]
fn the_constraints_of_the_director_are_warnings() {
    let (mut tournament, other_game_id, game_id) = build_two_games("12U A3", "12U A4");
    set_time_slot(&mut tournament, other_game_id, 1, "2027-06-12 08:00");
    tournament.divisions[0].field_ids = vec![tournament.event.venue.fields[1].id];
    close_first_field(&mut tournament, build_period("08:00", "09:00"));
    add_unavailability(&mut tournament, "12U A3", build_period("08:00", "09:00"));
    link_teams(&mut tournament, ["12U A1", "12U A4"]);

    let expected = vec![
        Conflict::TeamUnavailable {
            game_id,
            team_id: tournament.teams[2].id,
        },
        Conflict::FieldNotAllowed { game_id },
        Conflict::FieldClosed { game_id },
        Conflict::LinkedTeamsOverlap {
            game_id,
            other_game_id,
        },
    ];
    assert_eq!(
        validate_move(&tournament, game_id, 0, "08:00"),
        Ok(expected)
    );
}

#[test]
fn free_time_slots_of_a_semifinal_end_before_the_final() {
    let (tournament, game_id, _) = build_scheduled_bracket();

    let expected = TimeSlot {
        field_id: tournament.event.venue.fields[2].id,
        start: parse_venue_time("2027-06-12 08:00"),
    };
    assert_eq!(
        find_free_time_slots(&tournament, game_id, BEFORE_EVENT),
        Ok(vec![expected])
    );
}
