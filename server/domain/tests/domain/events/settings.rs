use homestand_domain::errors::{DomainResult, EventError, InputError};
use homestand_domain::events::{EventSettings, update_event};
use homestand_domain::limits::Limit;
use homestand_domain::model::{GameStatus, Tournament};
use jiff::civil::{date, time};

use crate::fixtures::*;

fn build_event_with_game(start: &str) -> Tournament {
    let mut tournament = build_tournament(1);
    let division_id = add_division(&mut tournament, "12U");
    add_pool(&mut tournament, division_id, "Pool A", &["Hawks", "Owls"]);
    let game_id = add_pool_game(&mut tournament, "Hawks", "Owls");
    set_time_slot(&mut tournament, game_id, 0, start);
    tournament
}

fn edit_event(
    tournament: &mut Tournament,
    edit: impl FnOnce(&mut EventSettings),
) -> DomainResult<()> {
    let mut settings = EventSettings::from(&tournament.event);
    edit(&mut settings);
    update_event(tournament, &settings)
}

#[test]
fn unchanged_settings_change_nothing() {
    let mut tournament = build_event_with_game("2027-06-12 08:00");
    let expected = tournament.clone();

    edit_event(&mut tournament, |_| {}).unwrap();

    assert_eq!(tournament, expected);
}

#[test]
fn games_keep_their_wall_clock_time_in_a_new_time_zone() {
    let mut tournament = build_event_with_game("2027-06-12 08:00");

    edit_event(&mut tournament, |settings| {
        settings.time_zone = "America/New_York".into()
    })
    .unwrap();

    let start = tournament.games[0].time_slot.unwrap().start;
    assert_eq!(start, "2027-06-12T08:00-04:00".parse().unwrap());
}

#[test]
fn dates_or_hours_that_exclude_a_game_are_refused() {
    let edits: [fn(&mut EventSettings); 3] = [
        |settings| settings.start_date = date(2027, 6, 13),
        |settings| settings.day_start = time(8, 1, 0, 0),
        |settings| settings.day_end = time(9, 29, 0, 0),
    ];
    for edit in edits {
        let mut tournament = build_event_with_game("2027-06-12 08:00");
        let game_ids = vec![tournament.games[0].id];

        let result = edit_event(&mut tournament, edit);

        assert_eq!(
            result,
            Err(EventError::GamesOutsideEventTimes { game_ids }.into())
        );
    }
}

#[test]
fn the_day_may_end_exactly_when_the_last_game_does() {
    let mut tournament = build_event_with_game("2027-06-12 08:00");

    let result = edit_event(&mut tournament, |settings| {
        settings.day_end = time(9, 30, 0, 0)
    });

    assert_eq!(result, Ok(()));
}

#[test]
fn a_game_already_moved_past_the_daily_hours_does_not_block_an_edit() {
    let mut tournament = build_event_with_game("2027-06-12 21:30");

    let result = edit_event(&mut tournament, |settings| {
        settings.day_end = time(20, 0, 0, 0)
    });

    assert_eq!(result, Ok(()));
}

#[test]
fn a_cancelled_game_does_not_block_an_edit() {
    let mut tournament = build_event_with_game("2027-06-13 08:00");
    tournament.games[0].status = GameStatus::Cancelled;

    let result = edit_event(&mut tournament, |settings| {
        settings.end_date = date(2027, 6, 12)
    });

    assert_eq!(result, Ok(()));
}

#[test]
fn an_event_lasts_at_most_fourteen_days() {
    let mut tournament = build_tournament(1);
    edit_event(&mut tournament, |settings| {
        settings.end_date = date(2027, 6, 25)
    })
    .unwrap();

    let result = edit_event(&mut tournament, |settings| {
        settings.end_date = date(2027, 6, 26)
    });

    let expected = InputError::LimitExceeded {
        limit: Limit::DayCount,
        maximum: 14,
        actual: 15,
    };
    assert_eq!(result, Err(expected.into()));
}

#[test]
fn a_latitude_needs_a_longitude() {
    let result = edit_event(&mut build_tournament(1), |settings| {
        settings.latitude = Some(43.07)
    });

    let field = "venue.lng".to_owned();
    assert_eq!(result, Err(InputError::BlankValue { field }.into()));
}
