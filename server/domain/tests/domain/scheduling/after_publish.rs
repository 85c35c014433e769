use homestand_domain::errors::SchedulingError;
use homestand_domain::moves::postpone_game;

use super::fixtures::*;

/// Returns a published day whose one field has games at 08:00, 09:45 and 11:30.
fn build_published_event() -> Tournament {
    let mut tournament = schedule_games(&build_one_day_event(1, &[3]));
    tournament.event.state = EventState::Published;
    tournament
}

fn build_event_with_late_team() -> Tournament {
    let mut tournament = build_published_event();
    let Pool {
        id, division_id, ..
    } = tournament.pools[0];
    add_team(&mut tournament, division_id, Some(id), "Hawks");
    tournament
}

#[test]
fn scheduled_games_keep_their_time_slots_when_a_team_is_added() {
    let tournament = build_event_with_late_team();

    let scheduled = schedule_games(&tournament);

    assert_eq!(scheduled.games[..3], tournament.games);
    assert_eq!(format_starts(iter_team_games(&scheduled, "Hawks")).len(), 3);
}

#[test]
fn the_difference_lists_only_the_new_games() {
    let tournament = build_event_with_late_team();

    let changed_ids = compute_plan(&tournament, BEFORE_EVENT).list_changed_game_ids(&tournament);

    let scheduled = schedule_games(&tournament);
    itertools::assert_equal(
        changed_ids,
        iter_team_games(&scheduled, "Hawks").map(|game| game.id),
    );
}

#[test]
fn no_game_is_scheduled_in_the_past() {
    let scheduled = schedule_games_at(
        &build_event_with_late_team(),
        parse_venue_time("2027-06-12 17:00"),
    );

    assert_eq!(
        format_starts(iter_team_games(&scheduled, "Hawks")),
        ["Sat 18:30", "Sat 20:15"]
    );
}

#[test]
fn a_plan_is_stale_once_one_of_its_starts_has_passed() {
    let mut tournament = build_event_with_late_team();
    let plan = compute_plan(&tournament, parse_venue_time("2027-06-12 13:10"));

    let result = apply_plan(&mut tournament, &plan, parse_venue_time("2027-06-12 13:20"));

    assert_eq!(result, Err(SchedulingError::StalePlan.into()));
}

#[test]
fn a_postponed_game_receives_a_new_time_slot() {
    let mut tournament = build_published_event();
    tournament.games[0].time_slot = None;

    let scheduled = schedule_games_at(&tournament, parse_venue_time("2027-06-12 12:00"));

    assert_eq!(format_starts(&scheduled.games[..1]), ["Sat 13:15"]);
}

#[test]
fn a_cancelled_game_is_not_scheduled() {
    let mut tournament = build_published_event();
    tournament.games[0].time_slot = None;
    tournament.games[0].status = GameStatus::Cancelled;

    assert_eq!(schedule_games(&tournament), tournament);
}

#[test]
fn a_game_moved_between_two_time_slots_blocks_both() {
    let mut tournament = build_one_day_event(1, &[2, 2]);
    let game_id = add_pool_game(&mut tournament, "12U A1", "12U A2");
    set_time_slot(&mut tournament, game_id, 0, "2027-06-12 08:10");

    assert_eq!(
        format_starts(&schedule_games(&tournament).games),
        ["Sat 08:10", "Sat 11:30"]
    );
}

#[test]
fn a_postponed_game_gets_a_later_start() {
    let mut tournament = build_published_event();
    let game_id = tournament.games[0].id;
    let previous_start = tournament.games[0].time_slot.unwrap().start;
    postpone_game(&mut tournament, game_id).unwrap();

    let scheduled = schedule_games(&tournament);

    assert!(scheduled.games[0].time_slot.unwrap().start > previous_start);
}
