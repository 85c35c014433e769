//! Recognition of a headerless roster that has no more columns than a team list.
//!
//! A roster differs from a team list in two ways: many of its rows share a team, and people's
//! names are rarely plural.

use std::hash::Hash;

use itertools::Itertools;

use super::table::Record;
use super::types::ColumnMapping;

/// Fewer than any team's players, and more than most clubs enter in one division.
const MIN_ROWS_PER_TEAM: usize = 5;
/// Endings of singular names such as "Dallas", "Davis", "Carlos", "Ross" and "Columbus".
const SINGULAR_ENDINGS: [&str; 5] = ["as", "is", "os", "ss", "us"];

/// The cells of a row, named as a team list would use them.
struct Cells<'a> {
    name: &'a str,
    club: &'a str,
    city: &'a str,
    division: &'a str,
}

/// True if `mapping` probably takes a team's name, club or city from a column of players' names.
pub(super) fn resembles_roster(records: &[&Record], mapping: &ColumnMapping) -> bool {
    let rows = records
        .iter()
        .map(|record| Cells {
            name: record.get_cell(mapping.name),
            club: record.get_cell(mapping.club),
            city: record.get_cell(mapping.city),
            division: record.get_cell(mapping.division),
        })
        .filter(|row| !row.name.is_empty() && !row.club.is_empty())
        .collect_vec();
    !rows.is_empty()
        && (starts_with_split_name(&rows)
            || starts_with_full_name(&rows)
            || starts_with_team(&rows))
}

/// Matches "Emma, Quill, Hawks".
fn starts_with_split_name(rows: &[Cells]) -> bool {
    let is_person = |row: &Cells| is_word(row.name) && is_word(row.club) && !has_plural(row.name);
    is_typical(rows, is_person)
        && is_mostly_distinct(rows.iter().map(|row| (row.club, row.city, row.division)))
        && (is_repeated_like_team(rows.iter().map(|row| (row.city, row.division)))
            || is_typical(rows, |row| has_plural(row.city)))
}

/// Matches "Emma Quill, Hawks".
fn starts_with_full_name(rows: &[Cells]) -> bool {
    let is_person = |row: &Cells| {
        let words = row.name.split(' ').collect_vec();
        words.len() == 2 && words.into_iter().all(is_word) && !has_plural(row.name)
    };
    let first_names = rows
        .iter()
        .map(|row| (row.name.split(' ').next(), row.club, row.division));
    is_typical(rows, is_person)
        && is_mostly_distinct(first_names)
        && is_repeated_like_team(rows.iter().map(|row| (row.club, row.division)))
}

/// Matches "Hawks, Emma, Quill".
fn starts_with_team(rows: &[Cells]) -> bool {
    is_repeated_like_team(rows.iter().map(|row| (row.name, row.division)))
        && is_mostly_distinct(rows.iter().map(|row| (row.name, row.club, row.division)))
}

/// True if `predicate` holds for at least two thirds of `rows`.
fn is_typical(rows: &[Cells], predicate: impl Fn(&Cells) -> bool) -> bool {
    rows.iter().filter(|row| predicate(row)).count() * 3 >= rows.len() * 2
}

fn is_mostly_distinct(keys: impl ExactSizeIterator<Item: Clone + Eq + Hash>) -> bool {
    keys.len() < keys.unique().count() * 2
}

fn is_repeated_like_team(keys: impl ExactSizeIterator<Item: Clone + Eq + Hash>) -> bool {
    keys.len() >= keys.unique().count() * MIN_ROWS_PER_TEAM
}

/// True for one word of a person's name, such as "Emma", "O'Neil" or "Quill,".
fn is_word(text: &str) -> bool {
    let is_name_character =
        |character: char| character.is_alphabetic() || "-'’.,".contains(character);
    text.len() > 1 && text.chars().all(is_name_character)
}

/// A word of two letters is a state, such as "KS".
fn has_plural(text: &str) -> bool {
    text.to_lowercase().split(' ').any(|word| {
        word.len() > 2
            && word.ends_with('s')
            && !SINGULAR_ENDINGS.iter().any(|ending| word.ends_with(ending))
    })
}
