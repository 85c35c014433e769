//! The order in which the scheduler trades one cost for another.

use itertools::Itertools;
use jiff::civil::time;

use super::fixtures::*;
use super::instances::{Instance, load_generated_events, load_published_schedules};

fn assert_reaches_target(instance: &Instance) {
    let reports = instance.days.iter().map(run_dry_run).collect_vec();
    let idle_slot_count: i32 = reports
        .iter()
        .map(|report| report.summary.idle_slot_count)
        .sum();

    assert!(
        reports.iter().all(|report| report.conflicts.is_empty()),
        "{} has conflicts",
        instance.id
    );
    assert!(
        idle_slot_count <= instance.target_idle_slot_count,
        "{} has idle_slot_count {idle_slot_count}",
        instance.id
    );
}

#[test]
fn generated_events_reach_their_target_idle_slot_count() {
    load_generated_events()
        .iter()
        .for_each(assert_reaches_target);
}

#[test]
fn published_pairings_reach_their_optimal_idle_slot_count() {
    load_published_schedules()
        .iter()
        .for_each(assert_reaches_target);
}

#[test]
fn teams_play_three_in_a_row_rather_than_leave_a_game_unscheduled() {
    let mut tournament = build_one_day_event(2, &[4]);
    tournament.event.day_end = time(13, 0, 0, 0);

    assert_eq!(run_dry_run(&tournament).summary.unscheduled_game_count, 0);
}

#[test]
fn teams_play_three_in_a_row_rather_than_exceed_their_hours() {
    let mut tournament = build_one_day_event(2, &[4]);
    tournament.event.max_hours_per_day = 5.0;

    assert_eq!(run_dry_run(&tournament).summary.longest_day_hours, 5.0);
}

#[test]
fn teams_wait_rather_than_exceed_max_consecutive_games() {
    let mut tournament = build_one_day_event(1, &[3]);
    tournament.event.constraints.max_consecutive_games = 1;

    assert_eq!(
        format_starts(&schedule_games(&tournament).games),
        ["Sat 08:00", "Sat 11:30", "Sat 15:00"]
    );
}

#[test]
fn brackets_are_on_the_last_day_and_pools_before_it() {
    let mut tournament = build_weekend_event(2, &[3]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2]));

    let scheduled = schedule_games(&tournament);

    assert_eq!(
        format_starts(&scheduled.games),
        ["Sat 08:00", "Sat 09:45", "Sat 11:30", "Sun 08:00"]
    );
}

#[test]
fn only_the_pool_games_that_do_not_fit_earlier_are_on_the_last_day() {
    let mut tournament = build_weekend_event(1, &[3, 3, 3]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1]));

    let conflicts = run_dry_run(&tournament).conflicts;

    assert!(
        matches!(conflicts[..], [Conflict::PoolGameOnLastDay { .. }]),
        "{conflicts:?}"
    );
}

#[test]
fn the_event_finishes_as_early_as_the_least_waiting_allows() {
    let summary = run_dry_run(&build_one_day_event(2, &[3, 3, 3, 3])).summary;

    assert_eq!(
        summary.last_game_end,
        Some(parse_venue_time("2027-06-12 18:15"))
    );
}

#[test]
fn pools_of_three_stay_on_one_field_each() {
    let scheduled = schedule_games(&build_one_day_event(3, &[3, 3, 3]));

    let pool_fields = scheduled
        .games
        .iter()
        .map(|game| (game.get_pool_id(), game.time_slot.unwrap().field_id));
    assert_eq!(pool_fields.unique().count(), 3);
}

#[test]
fn a_pool_stays_on_one_field_although_the_fields_have_different_hours() {
    let mut tournament = build_one_day_event(2, &[3]);
    close_first_field(&mut tournament, build_period("08:00", "09:00"));

    let scheduled = schedule_games(&tournament);

    assert!(
        scheduled
            .games
            .iter()
            .map(|game| game.time_slot.unwrap().field_id)
            .all_equal()
    );
}
