use homestand_domain::errors::{DomainError, InputError};
use itertools::Itertools;
use jiff::civil::date;

use super::fixtures::*;

fn validate_stored_constraints(mut tournament: Tournament) -> InputError {
    let constraints = tournament.event.constraints.clone();
    match set_constraints(&mut tournament, constraints) {
        Err(DomainError::Input(error)) => error,
        result => panic!("expected an InputError, got {result:?}"),
    }
}

#[test]
fn a_division_plays_only_on_its_fields() {
    let mut tournament = build_one_day_event(3, &[4]);
    let field_id = tournament.event.venue.fields[2].id;
    tournament.divisions[0].field_ids = vec![field_id];

    let scheduled = schedule_games(&tournament);

    assert!(
        scheduled
            .games
            .iter()
            .all(|game| game.time_slot.unwrap().field_id == field_id)
    );
}

#[test]
fn games_may_end_as_a_closure_starts_and_start_as_it_ends() {
    let mut tournament = build_one_day_event(1, &[2, 2]);
    close_first_field(&mut tournament, build_period("09:30", "13:15"));

    assert_eq!(
        format_starts(&schedule_games(&tournament).games),
        ["Sat 08:00", "Sat 13:15"]
    );
}

#[test]
fn a_team_does_not_play_while_it_is_unavailable() {
    let mut tournament = build_one_day_event(1, &[2]);
    add_unavailability(&mut tournament, "12U A1", build_period("08:00", "12:00"));

    assert_eq!(
        format_starts(&schedule_games(&tournament).games),
        ["Sat 13:15"]
    );
}

#[test]
fn linked_teams_never_start_together() {
    let mut tournament = build_one_day_event(4, &[3, 3]);
    link_teams(&mut tournament, ["12U A1", "12U B1"]);

    let scheduled = schedule_games(&tournament);

    let games = iter_team_games(&scheduled, "12U A1").chain(iter_team_games(&scheduled, "12U B1"));
    assert_eq!(format_starts(games).iter().unique().count(), 4);
}

#[test]
fn pool_games_that_do_not_fit_the_pool_dates_are_unscheduled() {
    let mut tournament = build_weekend_event(1, &[3, 3, 3]);
    tournament.event.constraints.pool_dates = vec![tournament.event.start_date];

    assert_eq!(run_dry_run(&tournament).summary.unscheduled_game_count, 1);
}

#[test]
fn bracket_dates_replace_the_preference_for_the_last_day() {
    let mut tournament = build_weekend_event(2, &[2, 2]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1]));
    tournament.event.constraints.bracket_dates = vec![tournament.event.start_date];

    let scheduled = schedule_games(&tournament);

    assert_eq!(
        format_starts([find_game(&scheduled, "W1-1")]),
        ["Sat 09:45"]
    );
    assert_eq!(build_report(&scheduled).unwrap().conflicts, []);
}

#[test]
fn a_period_that_ends_before_it_starts_is_refused() {
    let mut tournament = build_one_day_event(1, &[2]);
    close_first_field(&mut tournament, build_period("12:00", "09:00"));

    let error = validate_stored_constraints(tournament);

    assert!(matches!(error, InputError::InvalidValue { field, .. } if field == "fieldClosures"));
}

#[test]
fn a_date_outside_the_event_is_refused() {
    let mut tournament = build_one_day_event(1, &[2]);
    tournament.event.constraints.pool_dates = vec![date(2027, 6, 20)];

    let error = validate_stored_constraints(tournament);

    assert!(matches!(error, InputError::InvalidValue { field, .. } if field == "poolDates"));
}

#[test]
fn a_link_of_a_team_to_itself_is_refused() {
    let mut tournament = build_one_day_event(1, &[2]);
    link_teams(&mut tournament, ["12U A1", "12U A1"]);

    let error = validate_stored_constraints(tournament);

    assert!(matches!(error, InputError::OutOfRange { field, .. } if field == "teamLinks"));
}

#[test]
fn pruning_drops_constraints_on_deleted_teams_fields_and_dates() {
    let mut tournament = build_weekend_event(2, &[3]);
    close_first_field(&mut tournament, build_period("08:00", "09:00"));
    add_unavailability(&mut tournament, "12U A1", build_period("08:00", "09:00"));
    link_teams(&mut tournament, ["12U A1", "12U A2"]);
    tournament.event.constraints.bracket_dates = vec![tournament.event.end_date];
    tournament.teams.remove(0);
    tournament.event.venue.fields.remove(0);
    tournament.event.end_date = tournament.event.start_date;

    prune_constraints(&mut tournament);

    assert_eq!(
        tournament.event.constraints,
        SchedulingConstraints::default()
    );
}
