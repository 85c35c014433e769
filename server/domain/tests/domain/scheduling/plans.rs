use std::cell::Cell;

use homestand_domain::errors::SchedulingError;
use jiff::civil::{date, time};

use super::fixtures::*;

#[test]
fn time_slots_last_the_game_and_fifteen_minutes() {
    let scheduled = schedule_games(&build_one_day_event(1, &[3]));

    assert_eq!(
        format_starts(&scheduled.games),
        ["Sat 08:00", "Sat 09:45", "Sat 11:30"]
    );
}

#[test]
fn a_game_fits_only_if_it_ends_by_day_end() {
    for (day_end, expected_count) in [(time(13, 0, 0, 0), 0), (time(12, 59, 0, 0), 1)] {
        let mut tournament = build_one_day_event(1, &[3]);
        tournament.event.day_end = day_end;

        assert_eq!(
            run_dry_run(&tournament).summary.unscheduled_game_count,
            expected_count
        );
    }
}

#[test]
fn an_event_without_fields_stores_every_game_unscheduled() {
    let scheduled = schedule_games(&build_one_day_event(0, &[4]));

    assert_eq!(
        scheduled
            .games
            .iter()
            .filter(|game| game.time_slot.is_none())
            .count(),
        6
    );
}

#[test]
fn a_day_shorter_than_a_game_schedules_nothing() {
    let mut tournament = build_one_day_event(2, &[4]);
    tournament.event.day_end = time(9, 0, 0, 0);

    assert_eq!(run_dry_run(&tournament).summary.unscheduled_game_count, 6);
}

#[test]
fn a_final_starts_after_its_semifinals_although_a_field_is_free() {
    let mut tournament = build_bracket_of_four();
    tournament.event.end_date = tournament.event.start_date;

    let scheduled = schedule_games(&tournament);

    let semifinals = ["W1-1", "W1-2"].map(|label| find_game(&scheduled, label));
    assert_eq!(format_starts(semifinals), ["Sat 08:00", "Sat 08:00"]);
    assert_eq!(
        format_starts([find_game(&scheduled, "W2-1")]),
        ["Sat 09:45"]
    );
}

#[test]
fn a_bracket_game_is_unscheduled_while_one_of_its_pool_games_is() {
    let mut tournament = build_weekend_event(2, &[3]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2]));
    tournament.event.constraints.pool_dates = vec![tournament.event.start_date];
    add_unavailability(&mut tournament, "12U A1", build_period("08:00", "22:00"));

    assert_eq!(
        find_game(&schedule_games(&tournament), "W1-1").time_slot,
        None
    );
}

#[test]
fn each_day_starts_at_day_start_across_a_daylight_saving_change() {
    let mut tournament = build_weekend_event(1, &[2]);
    tournament.event.start_date = date(2027, 3, 13);
    tournament.event.end_date = date(2027, 3, 14);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2]));

    let scheduled = schedule_games(&tournament);

    let starts: Vec<_> = scheduled
        .games
        .iter()
        .map(|game| game.time_slot.unwrap().start.to_string())
        .collect();
    assert_eq!(starts, ["2027-03-13T14:00:00Z", "2027-03-14T13:00:00Z"]);
}

#[test]
fn apply_refuses_a_plan_whose_input_has_changed() {
    let changes: [fn(&mut Tournament); 6] = [
        |tournament| tournament.event.day_end = time(20, 0, 0, 0),
        |tournament| tournament.event.max_hours_per_day = 8.0,
        |tournament| tournament.event.venue.fields.truncate(1),
        |tournament| tournament.divisions[0].game_minutes = 75,
        |tournament| tournament.teams[0].pool_id = None,
        |tournament| close_first_field(tournament, build_period("08:00", "09:00")),
    ];
    let tournament = build_one_day_event(2, &[3]);
    let plan = compute_plan(&tournament, BEFORE_EVENT);
    for change in changes {
        let mut changed = tournament.clone();
        change(&mut changed);

        assert_eq!(
            apply_plan(&mut changed, &plan, BEFORE_EVENT),
            Err(SchedulingError::StalePlan.into())
        );
    }
}

#[test]
fn renaming_a_team_does_not_make_a_plan_stale() {
    let mut tournament = build_one_day_event(2, &[3]);
    let plan = compute_plan(&tournament, BEFORE_EVENT);
    tournament.teams[0].name = "Hawks".into();

    assert_eq!(apply_plan(&mut tournament, &plan, BEFORE_EVENT), Ok(()));
}

#[test]
fn the_search_stops_at_the_first_check_after_cancellation() {
    let input = PlanInput::new(&build_one_day_event(3, &[3; 8]), BEFORE_EVENT).unwrap();
    let check_count = Cell::new(0);
    let is_cancelled = || {
        check_count.update(|count| count + 1);
        check_count.get() >= 10
    };

    assert_eq!(input.compute_plan(&is_cancelled), None);
    assert_eq!(check_count.get(), 10);
}
