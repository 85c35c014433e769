//! Imports arbitrary text, with the detected column mapping and with a chosen one.

#![no_main]

use std::collections::HashSet;

use homestand_domain::events::{EventSettings, create_event};
use homestand_domain::import::{
    ColumnMapping, DivisionChoice, DivisionTarget, ImportPreview, ImportRequest, UnknownDivision,
    import_teams, preview_import,
};
use homestand_domain::model::{DEFAULT_MAX_HOURS_PER_DAY, DivisionId, Sport, Tournament};
use homestand_domain::setup::{DivisionSettings, create_division};
use homestand_domain::text::{MAX_NAME_LENGTH, build_comparison_key, parse_line, parse_name};
use libfuzzer_sys::fuzz_target;
use uuid::Uuid;

const CHOSEN_MAPPING: ColumnMapping = ColumnMapping {
    name: Some(0),
    club: Some(1),
    city: Some(2),
    division: Some(3),
    level: Some(4),
    status: Some(5),
};

fuzz_target!(|text: &str| {
    for column_mapping in [None, Some(CHOSEN_MAPPING)] {
        check_import(ImportRequest {
            text: text.to_owned(),
            column_mapping,
            creates_pools: true,
            ..ImportRequest::default()
        });
    }
});

/// Previews `request`, creates its unknown divisions, imports it, and previews it again.
fn check_import(mut request: ImportRequest) {
    let mut tournament = build_tournament();
    let Ok(preview) = preview_import(&tournament, &request, Uuid::from_u128(1)) else {
        return;
    };
    request.division_choices = choose_new_divisions(preview.unknown_divisions);
    let Ok(outcome) = import_teams(&mut tournament, &request, Uuid::from_u128(2)) else {
        return;
    };
    assert_eq!(outcome.team_count, tournament.teams.len());
    assert_valid_teams(&tournament);

    let repeated = preview_import(&tournament, &request, Uuid::from_u128(3)).unwrap();
    // A new division can reveal that a line is a section heading or a column holds divisions.
    if get_layout(&repeated) == get_layout(&outcome) {
        assert_eq!(repeated.team_count, 0);
    }
}

fn get_layout(preview: &ImportPreview) -> (Option<usize>, ColumnMapping, usize) {
    (
        preview.header_line_number,
        preview.column_mapping,
        preview.rows.len(),
    )
}

/// Each imported team must pass the checks of a typed one.
fn assert_valid_teams(tournament: &Tournament) {
    let mut keys = HashSet::new();
    for team in &tournament.teams {
        assert_eq!(parse_name("name", &team.name).as_ref(), Ok(&team.name));
        for text in [&team.club, &team.city] {
            assert_eq!(parse_line("text", text, MAX_NAME_LENGTH).as_ref(), Ok(text));
        }
        assert!(tournament.get_division(team.division_id).is_ok());
        assert!(keys.insert((team.division_id, build_comparison_key(&team.name))));
    }
}

fn choose_new_divisions(divisions: Vec<UnknownDivision>) -> Vec<DivisionChoice> {
    divisions
        .into_iter()
        .filter(|division| !division.name.is_empty())
        .map(|division| DivisionChoice {
            target: DivisionTarget::New {
                sport: division.sport.unwrap_or(Sport::Baseball),
            },
            name: division.name,
        })
        .collect()
}

fn build_tournament() -> Tournament {
    let settings = EventSettings {
        name: "Lakeside Summer Slam".into(),
        start_date: "2027-06-12".parse().unwrap(),
        end_date: "2027-06-13".parse().unwrap(),
        day_start: "08:00".parse().unwrap(),
        day_end: "22:00".parse().unwrap(),
        max_hours_per_day: DEFAULT_MAX_HOURS_PER_DAY,
        entry_fee: None,
        gate_fee: None,
        venue_name: "Lakeside Sports Park".into(),
        address: "400 Park Road".into(),
        city: "Madison, WI".into(),
        time_zone: "America/Chicago".into(),
        latitude: None,
        longitude: None,
        parking_notes: String::new(),
    };
    let mut tournament = create_event(Uuid::nil().into(), "K7M4QX".into(), &settings, &[]).unwrap();
    for name in ["10U", "12U AA", "Majors"] {
        let settings = DivisionSettings::new(name.into(), Sport::Baseball);
        let id = DivisionId::derive(Uuid::nil(), name);
        create_division(&mut tournament, id, &settings).unwrap();
    }
    tournament
}
