use homestand_domain::model::*;
use homestand_domain::placings::{DuplicateOptions, duplicate_tournament};
use jiff::civil::date;
use uuid::Uuid;

use crate::brackets::fixtures::*;

fn build_options() -> DuplicateOptions {
    DuplicateOptions {
        id: EventId::derive(Uuid::nil(), "copy"),
        code: "B4N7RX".into(),
        name: None,
        start_date: None,
        today: date(2027, 7, 1),
    }
}

#[test]
fn default_dates_are_the_same_weekend_of_the_next_year() {
    let copy = duplicate_tournament(&build_pooled_division(&[]), build_options()).unwrap();

    assert_eq!(
        (copy.event.start_date, copy.event.end_date),
        (date(2028, 6, 10), date(2028, 6, 11))
    );
}

#[test]
fn default_dates_are_never_in_the_past() {
    let options = DuplicateOptions {
        today: date(2029, 7, 1),
        ..build_options()
    };

    let copy = duplicate_tournament(&build_pooled_division(&[]), options).unwrap();

    assert_eq!(copy.event.start_date, date(2030, 6, 8));
}

#[test]
fn bracket_dates_move_with_the_event() {
    let mut original = build_pooled_division(&[]);
    original.event.constraints.bracket_dates = vec![original.event.end_date];
    let options = DuplicateOptions {
        start_date: Some(date(2027, 9, 4)),
        ..build_options()
    };

    let copy = duplicate_tournament(&original, options).unwrap();

    assert_eq!(copy.event.constraints.bracket_dates, [date(2027, 9, 5)]);
}

#[test]
fn copy_refers_to_no_id_of_the_original() {
    let mut original = build_pooled_division(&[2]);
    let team_ids = original.teams.iter().map(|team| team.id).collect();
    add_tier(&mut original, "Gold", TierSeeding::SeedOrder { team_ids });
    original.divisions[0].field_ids = vec![original.event.venue.fields[0].id];

    let copy = format!(
        "{:?}",
        duplicate_tournament(&original, build_options()).unwrap()
    );

    let original_ids = [
        original.event.id.0,
        original.event.venue.fields[0].id.0,
        original.divisions[0].id.0,
        original.pools[0].id.0,
        original.teams[0].id.0,
        original.tiers[0].id.0,
    ];
    assert_eq!(
        original_ids
            .iter()
            .find(|id| copy.contains(&id.to_string())),
        None
    );
}

#[test]
fn copy_generates_the_same_bracket_with_withdrawn_teams_restored() {
    let mut original = build_seeded_bracket(5, DOUBLE_ELIMINATION);
    mark_withdrawn(&mut original, "S5");

    let mut copy = duplicate_tournament(&original, build_options()).unwrap();
    generate_games(&mut copy);

    assert_eq!(describe_bracket(&copy), describe_bracket(&original));
}
