//! Matching of pasted division names to the event's divisions.

use itertools::Itertools;

use crate::model::{Division, DivisionId, Tournament};
use crate::setup::DivisionKey;
use crate::text::build_comparison_key;

/// The number of values that decide whether a column holds divisions.
const DIVISION_SAMPLE_SIZE: usize = 20;

struct IndexedDivision<'a> {
    division: &'a Division,
    comparison_key: String,
    key: DivisionKey,
}

pub(super) struct DivisionMatcher<'a>(Vec<IndexedDivision<'a>>);

impl<'a> DivisionMatcher<'a> {
    pub fn new(tournament: &'a Tournament) -> Self {
        let index_division = |division: &'a Division| IndexedDivision {
            division,
            comparison_key: build_comparison_key(&division.name),
            key: DivisionKey::parse(&division.name),
        };
        Self(tournament.divisions.iter().map(index_division).collect())
    }

    /// Returns the division that has this name or, failing that, the only one with its meaning.
    pub fn find_division(&self, name: &str) -> Option<&'a Division> {
        let comparison_key = build_comparison_key(name);
        if let Some(entry) = self
            .0
            .iter()
            .find(|entry| entry.comparison_key == comparison_key)
        {
            return Some(entry.division);
        }
        let key = DivisionKey::parse(name);
        let matches = self.0.iter().filter(|entry| {
            key != DivisionKey::default()
                && key.ages == entry.key.ages
                && key.qualifiers == entry.key.qualifiers
                && key.sport.is_none_or(|sport| sport == entry.division.sport)
        });
        matches.map(|entry| entry.division).exactly_one().ok()
    }

    pub fn list_similar_division_ids(&self, name: &str) -> Vec<DivisionId> {
        let age = DivisionKey::parse(name).get_age();
        let has_same_age = |entry: &&IndexedDivision| {
            age.is_some() && age == entry.division.age.or(entry.key.get_age())
        };
        self.0
            .iter()
            .filter(has_same_age)
            .map(|entry| entry.division.id)
            .collect()
    }

    /// True for a division of the event, and for an age with an optional level.
    pub fn is_division(&self, text: &str) -> bool {
        DivisionKey::parse(text).is_age_and_level() || self.find_division(text).is_some()
    }

    pub fn is_division_column(&self, values: &[&str]) -> bool {
        let values = &values[..values.len().min(DIVISION_SAMPLE_SIZE)];
        let division_count = values
            .iter()
            .filter(|value| self.is_division(value))
            .count();
        division_count > 0 && division_count * 2 >= values.len()
    }
}

/// Returns "10U" for any spelling of a plain age, and otherwise `text`.
pub(super) fn format_division_name(text: &str) -> String {
    let key = DivisionKey::parse(text);
    match key.ages.iter().exactly_one() {
        Ok(age) if key.qualifiers.is_empty() && key.sport.is_none() => format!("{age}U"),
        _ => text.to_owned(),
    }
}
