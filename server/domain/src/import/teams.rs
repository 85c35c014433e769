//! The import itself. A preview is an import into a copy, so the two cannot disagree.

use itertools::Itertools;
use uuid::Uuid;

use super::destinations::DestinationResolver;
use super::divisions::DivisionMatcher;
use super::layout::read_layout;
use super::rows::build_rows;
use super::table::parse_records;
use super::types::{DivisionTarget, ImportPreview, ImportRequest, ImportRow, UnknownDivision};
use crate::errors::{DomainResult, SetupError};
use crate::limits::Limit;
use crate::model::{DivisionId, Team, TeamId, Tournament};
use crate::setup::{
    DivisionSettings, assign_balanced_pools, create_division, get_default_pool_count,
};

pub fn preview_import(
    tournament: &Tournament,
    request: &ImportRequest,
    import_id: Uuid,
) -> DomainResult<ImportPreview> {
    run_import(&mut tournament.clone(), request, import_id)
}

/// Adds the rows that have no errors. New ids derive from `import_id`, which must be unique.
pub fn import_teams(
    tournament: &mut Tournament,
    request: &ImportRequest,
    import_id: Uuid,
) -> DomainResult<ImportPreview> {
    let preview = run_import(tournament, request, import_id)?;
    match preview.ambiguity {
        Some(ambiguity) => Err(SetupError::AmbiguousColumns { ambiguity }.into()),
        None => Ok(preview),
    }
}

fn run_import(
    tournament: &mut Tournament,
    request: &ImportRequest,
    import_id: Uuid,
) -> DomainResult<ImportPreview> {
    let divisions = DivisionMatcher::new(tournament);
    let layout = read_layout(
        parse_records(&request.text)?,
        request.column_mapping,
        &divisions,
    );
    let choices = &request.division_choices;
    let mut resolver =
        DestinationResolver::new(tournament, &divisions, &layout.entries, choices, import_id);
    let rows = build_rows(
        tournament,
        layout.entries,
        &request.row_choices,
        &mut resolver,
    )?;
    let mut unknown_divisions = resolver.unknown_divisions;
    unknown_divisions.retain(|division| division.team_count > 0);

    create_chosen_divisions(tournament, &unknown_divisions, import_id)?;
    let teams = rows
        .iter()
        .filter_map(|row| build_team(row, import_id))
        .collect_vec();
    let team_count = teams.len();
    Limit::TeamCount.check(tournament.teams.len() + team_count)?;
    let division_ids = teams
        .iter()
        .map(|team| team.division_id)
        .unique()
        .collect_vec();
    tournament.teams.extend(teams);

    let mut automatic_pool_count = 0;
    for division_id in division_ids {
        let pool_count = count_automatic_pools(tournament, division_id);
        automatic_pool_count += pool_count;
        if request.creates_pools && pool_count > 0 {
            assign_balanced_pools(tournament, division_id, None)?;
        }
    }
    Ok(ImportPreview {
        rows,
        team_count,
        column_labels: layout.column_labels,
        column_mapping: layout.mapping,
        ambiguity: layout.ambiguity,
        header_line_number: layout.header_line_number,
        is_roster: layout.is_roster,
        unknown_divisions,
        automatic_pool_count,
    })
}

fn create_chosen_divisions(
    tournament: &mut Tournament,
    divisions: &[UnknownDivision],
    import_id: Uuid,
) -> DomainResult<()> {
    for division in divisions {
        if let Some(DivisionTarget::New { sport }) = division.target {
            let id = DivisionId::derive(import_id, &division.name);
            create_division(
                tournament,
                id,
                &DivisionSettings::new(division.name.clone(), sport),
            )?;
        }
    }
    Ok(())
}

fn build_team(row: &ImportRow, import_id: Uuid) -> Option<Team> {
    Some(Team {
        division_id: row.division_id.filter(|_| row.errors.is_empty())?,
        // The line break keeps this key distinct from every division name.
        id: TeamId::derive(import_id, &format!("line\n{}", row.line_number)),
        pool_id: None,
        name: row.name.clone(),
        club: row.club.clone(),
        city: row.city.clone(),
        is_withdrawn: false,
    })
}

fn count_automatic_pools(tournament: &Tournament, division_id: DivisionId) -> usize {
    let teams = tournament.iter_division_teams(division_id);
    let team_count = teams.filter(|team| !team.is_withdrawn).count();
    let has_pools = tournament.iter_division_pools(division_id).next().is_some();
    let has_games = tournament.iter_division_games(division_id).next().is_some();
    if team_count < 2 || has_pools || has_games {
        return 0;
    }
    get_default_pool_count(team_count)
}
