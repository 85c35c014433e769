use jiff::civil::time;

use super::fixtures::*;

#[test]
fn hours_on_site_run_from_the_first_start_to_the_last_end_at_the_venue() {
    let mut tournament = build_one_day_event(1, &[3]);
    let game_id = add_pool_game(&mut tournament, "12U A1", "12U A2");
    let last_game_id = add_pool_game(&mut tournament, "12U A1", "12U A3");
    set_time_slot(&mut tournament, game_id, 0, "2027-06-12 08:00");
    // 20:15 in Chicago is on the next date in UTC.
    set_time_slot(&mut tournament, last_game_id, 0, "2027-06-12 20:15");

    let expected = Conflict::ExcessiveHours {
        team_id: Some(tournament.teams[0].id),
        game_id,
        date: tournament.event.start_date,
        hours: 13.75,
    };
    assert_eq!(build_report(&tournament).unwrap().conflicts, [expected]);
}

#[test]
fn an_unfilled_bracket_slot_uses_its_longest_path() {
    let mut tournament = build_weekend_event(3, &[2, 2, 2]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1]));
    let mut scheduled = schedule_games(&tournament);
    let final_id = find_game(&scheduled, "W2-1").id;
    set_time_slot(&mut scheduled, final_id, 0, "2027-06-13 18:30");

    let expected = Conflict::ExcessiveHours {
        team_id: None,
        game_id: find_game(&scheduled, "W1-1").id,
        date: tournament.event.end_date,
        hours: 12.0,
    };
    assert_eq!(build_report(&scheduled).unwrap().conflicts, [expected]);
}

#[test]
fn a_team_day_includes_the_bracket_games_that_the_team_can_reach() {
    let mut tournament = build_one_day_event(2, &[2, 2]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1]));

    let day = run_dry_run(&tournament).team_days.remove(0);

    assert_eq!((day.hours, day.has_possible_games), (3.25, true));
}

#[test]
fn a_tier_from_one_pool_of_four_has_two_poolmate_games() {
    let mut tournament = build_weekend_event(2, &[4]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2, 3, 4]));

    let conflicts = run_dry_run(&tournament).conflicts;

    assert!(
        matches!(
            conflicts[..],
            [Conflict::PoolmateGame { .. }, Conflict::PoolmateGame { .. }]
        ),
        "{conflicts:?}"
    );
}

#[test]
fn each_team_that_plays_three_in_a_row_is_reported() {
    let mut tournament = build_one_day_event(2, &[4]);
    tournament.event.day_end = time(13, 0, 0, 0);

    let expected = tournament
        .teams
        .iter()
        .map(|team| Conflict::ConsecutiveGames {
            team_id: team.id,
            date: tournament.event.start_date,
            game_count: 3,
        });
    itertools::assert_equal(run_dry_run(&tournament).conflicts, expected);
}

#[test]
fn a_team_without_a_pool_is_reported() {
    let mut tournament = build_one_day_event(1, &[3]);
    tournament.teams[0].pool_id = None;

    assert_eq!(
        run_dry_run(&tournament).conflicts,
        [Conflict::TeamWithoutPool {
            team_id: tournament.teams[0].id
        }]
    );
}

#[test]
fn the_summary_has_the_average_and_the_longest_day() {
    let summary = run_dry_run(&build_one_day_event(1, &[3])).summary;

    assert_eq!(summary.average_day_hours, (3.25 + 3.25 + 5.0) / 3.0);
    assert_eq!(summary.longest_day_hours, 5.0);
}
