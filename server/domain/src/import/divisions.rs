//! Matching of pasted division names to the event's divisions.

use itertools::Itertools;

use crate::model::{Division, DivisionId, Tournament};
use crate::setup::DivisionKey;
use crate::text::build_comparison_key;

/// The number of values that decide whether a column holds divisions.
const DIVISION_SAMPLE_SIZE: usize = 20;

/// A division's name with the keys by which it is matched. Parsing dominates the cost of an
/// import, so each name is parsed once and passed on in this form.
pub(super) struct DivisionName {
    pub text: String,
    pub comparison_key: String,
    pub key: DivisionKey,
}

impl DivisionName {
    pub fn parse(text: &str) -> Self {
        Self {
            text: text.to_owned(),
            comparison_key: build_comparison_key(text),
            key: DivisionKey::parse(text),
        }
    }

    /// Returns "10U" for any spelling of a plain age, and any other name unchanged.
    pub fn normalize(self) -> Self {
        let is_plain_age = self.key.qualifiers.is_empty() && self.key.sport.is_none();
        match self.key.ages.iter().exactly_one() {
            Ok(age) if is_plain_age => Self::parse(&format!("{age}U")),
            _ => self,
        }
    }
}

struct IndexedDivision<'a> {
    division: &'a Division,
    name: DivisionName,
}

pub(super) struct DivisionMatcher<'a>(Vec<IndexedDivision<'a>>);

impl<'a> DivisionMatcher<'a> {
    pub fn new(tournament: &'a Tournament) -> Self {
        let index_division = |division: &'a Division| IndexedDivision {
            division,
            name: DivisionName::parse(&division.name),
        };
        Self(tournament.divisions.iter().map(index_division).collect())
    }

    /// Returns the division that has this name or, failing that, the only one with its meaning.
    pub fn find_division(&self, name: &DivisionName) -> Option<&'a Division> {
        let has_same_name =
            |entry: &&IndexedDivision| entry.name.comparison_key == name.comparison_key;
        let has_same_meaning = |entry: &&IndexedDivision| {
            name.key != DivisionKey::default()
                && name.key.ages == entry.name.key.ages
                && name.key.qualifiers == entry.name.key.qualifiers
                && name
                    .key
                    .sport
                    .is_none_or(|sport| sport == entry.division.sport)
        };
        self.0
            .iter()
            .find(has_same_name)
            .or_else(|| self.0.iter().filter(has_same_meaning).exactly_one().ok())
            .map(|entry| entry.division)
    }

    pub fn list_similar_division_ids(&self, name: &DivisionName) -> Vec<DivisionId> {
        let age = name.key.get_age();
        let has_same_age = |entry: &&IndexedDivision| {
            age.is_some() && age == entry.division.age.or(entry.name.key.get_age())
        };
        self.0
            .iter()
            .filter(has_same_age)
            .map(|entry| entry.division.id)
            .collect()
    }

    /// True for a division of the event, and for an age with an optional level.
    pub fn is_division(&self, text: &str) -> bool {
        let name = DivisionName::parse(text);
        name.key.is_age_and_level() || self.find_division(&name).is_some()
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
