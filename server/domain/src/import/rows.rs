//! Validation of each entry.

use std::collections::{HashMap, HashSet};

use super::destinations::{Destination, DestinationResolver};
use super::layout::Entry;
use super::types::{ImportRow, ImportRowError, RowChoice};
use crate::errors::DomainResult;
use crate::model::Tournament;
use crate::text::{MAX_NAME_LENGTH, build_comparison_key, build_word_key};

/// The empty string stands for a name without letters or digits.
const PLACEHOLDER_NAMES: &[&str] = &[
    "",
    "bye",
    "n a",
    "open",
    "open slot",
    "open spot",
    "tba",
    "tbd",
    "total",
];
const INACTIVE_PREFIXES: &[&str] = &[
    "cancel", "declin", "drop", "inactive", "refund", "reject", "withdr",
];
const WAITING_LIST_WORDS: &[&str] = &["waitlist", "waitinglist"];

pub(super) fn build_rows(
    tournament: &Tournament,
    entries: Vec<Entry>,
    choices: &[RowChoice],
    resolver: &mut DestinationResolver,
) -> DomainResult<Vec<ImportRow>> {
    let inclusion_by_line: HashMap<_, _> = choices
        .iter()
        .map(|choice| (choice.line_number, choice.is_included))
        .collect();
    let teams = tournament.teams.iter();
    let existing_keys: HashSet<_> = teams
        .map(|team| (team.division_id, build_comparison_key(&team.name)))
        .collect();
    let mut imported_keys = HashSet::new();
    let mut rows = Vec::new();
    for entry in entries {
        let destination = resolver.resolve_destination(&entry)?;
        let key = (destination.division_id, build_comparison_key(&entry.name));
        let mut errors = list_cell_errors(&entry, &destination);
        if existing_keys.contains(&key) {
            errors.push(ImportRowError::DuplicateTeam);
        } else if imported_keys.contains(&key) {
            errors.push(ImportRowError::DuplicateRow);
        }
        let is_includable =
            destination.is_resolved && errors.iter().all(|error| error.is_overridable());
        match inclusion_by_line.get(&entry.line_number) {
            Some(true) => errors.retain(|error| !error.is_overridable()),
            Some(false) if errors.is_empty() => errors.push(ImportRowError::Excluded),
            _ => {}
        }
        if errors.is_empty() {
            imported_keys.insert(key);
            if let Some(index) = destination.unknown_index {
                resolver.unknown_divisions[index].team_count += 1;
            }
        }
        errors.extend(find_division_error(&destination));
        rows.push(ImportRow {
            line_number: entry.line_number,
            name: entry.name,
            club: entry.club,
            city: entry.city,
            division_id: destination.is_resolved.then_some(destination.division_id),
            division_name: destination.division_name,
            errors,
            is_includable,
        });
    }
    Ok(rows)
}

fn list_cell_errors(entry: &Entry, destination: &Destination) -> Vec<ImportRowError> {
    let mut errors = Vec::new();
    if entry.name.is_empty() {
        errors.push(ImportRowError::BlankName);
    } else if entry.is_title {
        errors.push(ImportRowError::Title);
    } else if PLACEHOLDER_NAMES.contains(&build_word_key(&entry.name).as_str()) {
        errors.push(ImportRowError::Placeholder);
    }
    let texts = [
        &entry.name,
        &entry.club,
        &entry.city,
        &destination.division_name,
    ];
    if texts
        .iter()
        .any(|text| text.chars().count() > MAX_NAME_LENGTH)
    {
        errors.push(ImportRowError::TextTooLong);
    }
    if entry.has_extra_cells {
        errors.push(ImportRowError::ExtraCells);
    }
    errors.extend(find_status_error(&entry.status));
    errors
}

fn find_status_error(status: &str) -> Option<ImportRowError> {
    let status = build_word_key(status).replace(' ', "");
    if status == "waiting" || WAITING_LIST_WORDS.iter().any(|word| status.contains(word)) {
        return Some(ImportRowError::WaitingList);
    }
    let is_inactive = INACTIVE_PREFIXES
        .iter()
        .any(|prefix| status.starts_with(prefix));
    is_inactive.then_some(ImportRowError::Inactive)
}

fn find_division_error(destination: &Destination) -> Option<ImportRowError> {
    if destination.division_name.is_empty() {
        return Some(ImportRowError::MissingDivision);
    }
    (!destination.is_resolved).then_some(ImportRowError::UnknownDivision)
}
