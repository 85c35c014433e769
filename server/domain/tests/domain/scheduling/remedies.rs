use jiff::civil::{date, time};

use super::fixtures::*;

fn list_remedies(tournament: &Tournament) -> Vec<Remedy> {
    let plan = compute_plan(tournament, BEFORE_EVENT);
    find_remedies(tournament, &plan, BEFORE_EVENT, &|| false).unwrap()
}

/// Returns six games and five time slots.
fn build_overfull_event() -> Tournament {
    let mut tournament = build_one_day_event(1, &[4]);
    tournament.event.day_end = time(17, 30, 0, 0);
    tournament
}

#[test]
fn each_kind_of_remedy_is_the_smallest_that_suffices() {
    let tournament = build_overfull_event();

    let expected = [
        Remedy::AddFields {
            field_count: 1,
            division_ids: Vec::new(),
        },
        Remedy::SetDayEnd {
            day_end: time(18, 15, 0, 0),
        },
        Remedy::SetDayStart {
            day_start: time(7, 15, 0, 0),
        },
        Remedy::SetPoolGameCount {
            pool_game_count: 2,
            division_ids: vec![tournament.divisions[0].id],
        },
        Remedy::SetEndDate {
            end_date: date(2027, 6, 13),
        },
    ];
    assert_eq!(list_remedies(&tournament), expected);
}

#[test]
fn every_game_fits_after_any_one_remedy() {
    let tournament = build_overfull_event();
    for remedy in list_remedies(&tournament) {
        let mut changed = tournament.clone();
        apply_remedy(&mut changed, &remedy).unwrap();

        assert_eq!(
            run_dry_run(&changed).summary.unscheduled_game_count,
            0,
            "{remedy:?}"
        );
    }
}

#[test]
fn an_added_field_is_allowed_for_the_division_that_needs_it() {
    let mut tournament = build_overfull_event();
    tournament.divisions[0].field_ids = vec![tournament.event.venue.fields[0].id];

    let expected = Remedy::AddFields {
        field_count: 1,
        division_ids: vec![tournament.divisions[0].id],
    };
    assert_eq!(list_remedies(&tournament)[0], expected);
}

#[test]
fn no_remedy_is_offered_when_none_fits_every_game() {
    let mut tournament = build_one_day_event(1, &[2]);
    tournament.event.constraints.pool_dates = vec![tournament.event.start_date];
    add_unavailability(&mut tournament, "12U A1", build_period("00:00", "23:59"));

    assert_eq!(list_remedies(&tournament), []);
}

#[test]
fn no_remedy_is_offered_when_every_game_fits() {
    assert_eq!(list_remedies(&build_one_day_event(1, &[2])), []);
}
