//! The column mapping of a table that has no header.

use itertools::Itertools;

use super::divisions::DivisionMatcher;
use super::roster::resembles_roster;
use super::table::{Record, sample_column};
use super::types::{ColumnAmbiguity, ColumnMapping};

/// Team, club, city and division.
pub(super) const DEFAULT_COLUMN_COUNT: usize = 4;
pub(super) const DEFAULT_CITY_INDEX: usize = 2;

/// Finds the division column by its values, and maps the others as team, club and city.
///
/// Only the division is mapped if the table may hold children's names: it has a further column,
/// one of dates, phone numbers or emails, or the values of a roster.
pub(super) fn map_columns_by_position(
    rows: &[&Record],
    divisions: &DivisionMatcher,
) -> (ColumnMapping, Option<ColumnAmbiguity>) {
    let width = count_columns(rows);
    let is_blank_or_numbering = |index: &usize| {
        let values = sample_column(rows, *index);
        if values.is_empty() {
            width - index != DEFAULT_COLUMN_COUNT
        } else {
            is_row_numbering(&values)
        }
    };
    let mut indexes = (0..width).skip_while(is_blank_or_numbering).collect_vec();
    let division = indexes
        .iter()
        .rfind(|index| {
            indexes.len() > 1 && divisions.is_division_column(&sample_column(rows, **index))
        })
        .or(indexes
            .last()
            .filter(|_| indexes.len() == DEFAULT_COLUMN_COUNT))
        .copied();
    indexes.retain(|index| Some(*index) != division);

    let division_mapping = ColumnMapping {
        division,
        ..ColumnMapping::default()
    };
    let has_only_names = indexes
        .iter()
        .all(|index| is_name_column(&sample_column(rows, *index)));
    let is_city = |index: &usize| is_city_column(&sample_column(rows, *index));
    let has_early_city = indexes.iter().rev().skip(1).any(is_city);
    if indexes.len() >= DEFAULT_COLUMN_COUNT || !has_only_names || has_early_city {
        return (division_mapping, Some(ColumnAmbiguity::MissingHeader));
    }
    let (club, city) = match indexes[..] {
        [_, city] if is_city(&city) => (None, Some(city)),
        _ => (indexes.get(1).copied(), indexes.get(2).copied()),
    };
    let mapping = ColumnMapping {
        name: indexes.first().copied(),
        club,
        city,
        ..division_mapping
    };
    if resembles_roster(rows, &mapping) {
        return (division_mapping, Some(ColumnAmbiguity::PossibleRoster));
    }
    (mapping, None)
}

/// Counts the leading rows of one cell, if they precede several rows that all have more.
pub(super) fn count_title_rows(rows: &[&Record]) -> usize {
    let title_count = rows.iter().take_while(|row| row.get_width() == 1).count();
    let table_rows = &rows[title_count..];
    let is_table = table_rows.len() > 1 && table_rows.iter().all(|row| row.get_width() > 1);
    if is_table { title_count } else { 0 }
}

/// Ignores the cells that a minority of rows has after the default columns.
pub(super) fn count_columns(rows: &[&Record]) -> usize {
    let widths = rows.iter().map(|row| row.get_width());
    let count_wider_rows = |minimum| widths.clone().filter(|width| *width > minimum).count();
    let max_width = widths.clone().max().unwrap_or(0);
    if count_wider_rows(DEFAULT_COLUMN_COUNT) * 2 < count_wider_rows(1) {
        return max_width.min(DEFAULT_COLUMN_COUNT);
    }
    max_width
}

/// True for a two-letter state or province code. "AA" is a level.
pub(super) fn is_state_code(text: &str) -> bool {
    text.len() == 2 && text != "AA" && text.bytes().all(|byte| byte.is_ascii_alphabetic())
}

/// True if at least a quarter of the values have the form "Austin, TX".
fn is_city_column(values: &[&str]) -> bool {
    let states = values.iter().filter_map(|value| value.rsplit_once(", "));
    let city_count = states.filter(|(_, state)| is_state_code(state)).count();
    city_count > 0 && city_count * 4 >= values.len()
}

fn is_row_numbering(values: &[&str]) -> bool {
    let mut numbered_values = values.iter().zip(1_usize..);
    numbered_values.all(|(value, number)| value.trim_end_matches('.').parse() == Ok(number))
}

fn is_name_column(values: &[&str]) -> bool {
    let is_name = |value: &str| value.chars().any(char::is_alphabetic) && !value.contains('@');
    values.iter().filter(|value| is_name(value)).count() * 2 >= values.len()
}
