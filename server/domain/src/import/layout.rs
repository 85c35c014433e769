//! The structure of a pasted table: header, section headings, columns and team entries.

use std::iter::zip;

use itertools::Itertools;

use super::divisions::DivisionMatcher;
use super::header::Header;
use super::positions::{
    DEFAULT_CITY_INDEX, DEFAULT_COLUMN_COUNT, count_columns, count_title_rows, is_state_code,
    map_columns_by_position,
};
use super::table::Record;
use super::types::{ColumnAmbiguity, ColumnMapping};
use crate::setup::DivisionKey;

pub(super) struct Layout {
    pub column_labels: Vec<String>,
    pub mapping: ColumnMapping,
    pub ambiguity: Option<ColumnAmbiguity>,
    pub header_line_number: Option<usize>,
    pub is_roster: bool,
    /// Empty while `ambiguity` is present.
    pub entries: Vec<Entry>,
}

/// The mapped cells of one row.
pub(super) struct Entry {
    pub line_number: usize,
    pub name: String,
    pub club: String,
    pub city: String,
    pub division: String,
    pub level: String,
    pub status: String,
    /// The nearest earlier line that consists of a division name, or an empty string.
    pub section_heading: String,
    pub has_extra_cells: bool,
    pub is_title: bool,
}

pub(super) fn read_layout(
    mut records: Vec<Record>,
    chosen_mapping: Option<ColumnMapping>,
    divisions: &DivisionMatcher,
) -> Layout {
    let header = Header::find(&records, divisions);
    join_cities_and_states(&mut records, header.as_ref());
    let header_record = header.as_ref().map(|header| &records[header.record_index]);
    let (mut rows, _) = select_rows(&records, header_record, |text| divisions.is_division(text));
    if header.is_none() {
        rows.drain(..count_title_rows(&rows));
    }
    let (mapping, ambiguity) = match (chosen_mapping, &header) {
        (Some(mapping), _) => (
            mapping,
            mapping
                .name
                .is_none()
                .then_some(ColumnAmbiguity::MissingNameColumn),
        ),
        (None, Some(header)) => header.map_columns(&rows, divisions),
        (None, None) => map_columns_by_position(&rows, divisions),
    };
    Layout {
        column_labels: list_column_labels(header_record, &rows),
        mapping,
        ambiguity,
        header_line_number: header_record.map(|record| record.line_number),
        is_roster: header.as_ref().is_some_and(Header::is_roster),
        entries: match ambiguity {
            Some(_) => Vec::new(),
            None => read_entries(&records, header_record, &mapping, divisions),
        },
    }
}

fn read_entries(
    records: &[Record],
    header: Option<&Record>,
    mapping: &ColumnMapping,
    divisions: &DivisionMatcher,
) -> Vec<Entry> {
    let (rows, section_headings) = select_rows(records, header, |text| match mapping.division {
        None => divisions.is_division(text),
        // A value alone in the division column is a row with a blank team name.
        Some(0) => false,
        Some(_) => DivisionKey::parse(text).is_age_and_level(),
    });
    let (max_width, title_count) = match header {
        Some(header) => (header.cells.len(), 0),
        None => (count_columns(&rows), count_title_rows(&rows)),
    };
    zip(rows, section_headings)
        .enumerate()
        .map(|(row_index, (row, section_heading))| Entry {
            line_number: row.line_number,
            name: row.get_cell(mapping.name).to_owned(),
            club: row.get_cell(mapping.club).to_owned(),
            city: row.get_cell(mapping.city).to_owned(),
            division: row.get_cell(mapping.division).to_owned(),
            level: row.get_cell(mapping.level).to_owned(),
            status: row.get_cell(mapping.status).to_owned(),
            section_heading: section_heading.to_owned(),
            has_extra_cells: row.get_width() > max_width,
            is_title: row_index < title_count,
        })
        .collect()
}

/// Returns the records that describe teams, and the section heading of each.
fn select_rows<'a>(
    records: &'a [Record],
    header: Option<&Record>,
    is_section_heading: impl Fn(&str) -> bool,
) -> (Vec<&'a Record>, Vec<&'a str>) {
    let mut section_heading = "";
    let mut rows = Vec::new();
    for record in records {
        let is_header_or_title = header.is_some_and(|header| {
            record.line_number < header.line_number || record.iter_values().eq(header.iter_values())
        });
        if record.get_width() == 1 && is_section_heading(&record.cells[0]) {
            section_heading = record.cells[0].trim_end_matches(':');
        } else if !is_header_or_title {
            rows.push((record, section_heading));
        }
    }
    rows.into_iter().unzip()
}

/// Repairs each row in which an unquoted "Austin, TX" was split into two cells.
fn join_cities_and_states(records: &mut [Record], header: Option<&Header>) {
    let Some(city_index) = header.map_or(Some(DEFAULT_CITY_INDEX), Header::find_city_index) else {
        return;
    };
    let column_count = header.map_or(DEFAULT_COLUMN_COUNT, |header| {
        records[header.record_index].cells.len()
    });
    for record in records {
        let is_state = is_state_code(record.get_cell(Some(city_index + 1)));
        if is_state && record.get_width() == column_count + 1 {
            let state = record.cells.remove(city_index + 1);
            record.cells[city_index] += &format!(", {state}");
        }
    }
}

fn list_column_labels(header: Option<&Record>, rows: &[&Record]) -> Vec<String> {
    let records = header.into_iter().chain(rows.iter().copied()).collect_vec();
    let width = records
        .iter()
        .map(|record| record.get_width())
        .max()
        .unwrap_or(0);
    let get_label = |index| {
        let mut cells = records.iter().map(|record| record.get_cell(Some(index)));
        cells
            .find(|cell| !cell.is_empty())
            .unwrap_or_default()
            .to_owned()
    };
    (0..width).map(get_label).collect()
}
