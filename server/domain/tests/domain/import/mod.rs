mod columns;
mod divisions;
mod exports;
mod formats;
mod properties;
mod rosters;
mod rows;

use homestand_domain::errors::DomainResult;
use homestand_domain::import::{
    ImportPreview, ImportRequest, ImportRowError, import_teams, preview_import,
};
use homestand_domain::model::Tournament;
use uuid::Uuid;

use crate::fixtures::{add_division, build_tournament};

fn build_tournament_with_divisions(names: &[&str]) -> Tournament {
    let mut tournament = build_tournament(1);
    for name in names {
        add_division(&mut tournament, name);
    }
    tournament
}

fn build_request(text: &str) -> ImportRequest {
    ImportRequest {
        text: text.into(),
        ..ImportRequest::default()
    }
}

fn build_import_id(tournament: &Tournament) -> Uuid {
    Uuid::from_u128(tournament.teams.len() as u128)
}

fn preview_request(
    tournament: &Tournament,
    request: &ImportRequest,
) -> DomainResult<ImportPreview> {
    preview_import(tournament, request, build_import_id(tournament))
}

fn import_request(
    tournament: &mut Tournament,
    request: &ImportRequest,
) -> DomainResult<ImportPreview> {
    import_teams(tournament, request, build_import_id(tournament))
}

/// Previews `text` in an event that has the divisions "10U" and "12U".
fn preview_text(text: &str) -> ImportPreview {
    preview_request(
        &build_tournament_with_divisions(&["10U", "12U"]),
        &build_request(text),
    )
    .unwrap()
}

/// Imports `text` into an event that has "10U" and "12U", and returns its teams.
fn import_text(text: &str) -> Vec<[String; 4]> {
    let mut tournament = build_tournament_with_divisions(&["10U", "12U"]);
    import_request(&mut tournament, &build_request(text)).unwrap();
    list_teams(&tournament)
}

/// Returns each team's name, club, city and division name.
fn list_teams(tournament: &Tournament) -> Vec<[String; 4]> {
    let teams = tournament.teams.iter().cloned();
    teams
        .map(|team| {
            let division = tournament.get_division(team.division_id).unwrap();
            [team.name, team.club, team.city, division.name.clone()]
        })
        .collect()
}

fn list_errors(preview: &ImportPreview) -> Vec<(usize, ImportRowError)> {
    let rows = preview.rows.iter();
    rows.flat_map(|row| row.errors.iter().map(|error| (row.line_number, *error)))
        .collect()
}
