//! The column mapping of a table that has no header.

use itertools::Itertools;

use super::divisions::DivisionMatcher;
use super::table::{Record, sample_column};
use super::types::{ColumnAmbiguity, ColumnMapping};

/// Team, club, city and division.
pub(super) const DEFAULT_COLUMN_COUNT: usize = 4;
pub(super) const DEFAULT_CITY_INDEX: usize = 2;

/// Finds the division column by its values, and maps the others as team, club and city.
///
/// Any further column, or one of dates, phone numbers or emails, can mean a roster whose first
/// column holds children's names. Then only the division is mapped.
pub(super) fn map_columns_by_position(
    rows: &[&Record],
    divisions: &DivisionMatcher,
) -> (ColumnMapping, Option<ColumnAmbiguity>) {
    let width = rows.iter().map(|row| row.get_width()).max().unwrap_or(0);
    let is_margin = |index: &usize| {
        let values = sample_column(rows, *index);
        if values.is_empty() {
            width - index != DEFAULT_COLUMN_COUNT
        } else {
            is_row_numbering(&values)
        }
    };
    let mut indexes = (0..width).skip_while(is_margin).collect_vec();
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

    let mut mapping = ColumnMapping {
        division,
        ..ColumnMapping::default()
    };
    let has_only_names = indexes
        .iter()
        .all(|index| is_name_column(&sample_column(rows, *index)));
    if indexes.len() >= DEFAULT_COLUMN_COUNT || !has_only_names {
        return (mapping, Some(ColumnAmbiguity::MissingHeader));
    }
    let mut indexes = indexes.into_iter();
    mapping.name = indexes.next();
    mapping.club = indexes.next();
    mapping.city = indexes.next();
    (mapping, None)
}

fn is_row_numbering(values: &[&str]) -> bool {
    let mut numbered_values = values.iter().zip(1_usize..);
    numbered_values.all(|(value, number)| value.trim_end_matches('.').parse() == Ok(number))
}

fn is_name_column(values: &[&str]) -> bool {
    let is_name = |value: &str| value.chars().any(char::is_alphabetic) && !value.contains('@');
    values.iter().filter(|value| is_name(value)).count() * 2 >= values.len()
}
