//! The division that each entry is imported into.

use std::collections::HashMap;
use std::sync::LazyLock;

use regex::Regex;
use uuid::Uuid;

use super::divisions::{DivisionMatcher, DivisionName};
use super::layout::Entry;
use super::types::{DivisionChoice, DivisionTarget, UnknownDivision};
use crate::errors::DomainResult;
use crate::model::{Division, DivisionId, Sport, Tournament};
use crate::setup::{DivisionKey, infer_event_sport, infer_sport};

/// Matches the age in a team name such as "Hawks 12U".
static AGE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i-u)\b([0-9]{1,2}u|u[0-9]{1,2})\b").expect("AGE_PATTERN is valid")
});

/// Equal for all spellings of one unknown division. The string separates names without words.
type GroupKey = (DivisionKey, Option<String>);

pub(super) struct Destination {
    /// Derived from the import's id for a division that does not exist.
    pub division_id: DivisionId,
    pub division_name: String,
    /// False for an unknown division without a choice.
    pub is_resolved: bool,
    /// The index in `unknown_divisions`, unless the entry names an existing division.
    pub unknown_index: Option<usize>,
}

pub(super) struct DestinationResolver<'a> {
    tournament: &'a Tournament,
    divisions: &'a DivisionMatcher<'a>,
    /// Receives every team of a table that names no division.
    default_division: Option<&'a Division>,
    /// True if the table names no division, but every team name has an age.
    uses_name_ages: bool,
    event_sport: Option<Sport>,
    import_id: Uuid,
    targets: HashMap<GroupKey, DivisionTarget>,
    unknown_indexes: HashMap<GroupKey, usize>,
    pub unknown_divisions: Vec<UnknownDivision>,
}

impl<'a> DestinationResolver<'a> {
    pub fn new(
        tournament: &'a Tournament,
        divisions: &'a DivisionMatcher<'a>,
        entries: &[Entry],
        choices: &[DivisionChoice],
        import_id: Uuid,
    ) -> Self {
        let names_no_division = entries
            .iter()
            .all(|entry| entry.division.is_empty() && entry.section_heading.is_empty());
        let targets = choices.iter().map(|choice| {
            let name = DivisionName::parse(&choice.name);
            (build_group_key(&name), choice.target)
        });
        Self {
            tournament,
            divisions,
            default_division: match &tournament.divisions[..] {
                [division] if names_no_division => Some(division),
                _ => None,
            },
            uses_name_ages: names_no_division
                && entries
                    .iter()
                    .all(|entry| AGE_PATTERN.is_match(&entry.name)),
            event_sport: infer_event_sport(tournament),
            import_id,
            targets: targets.collect(),
            unknown_indexes: HashMap::new(),
            unknown_divisions: Vec::new(),
        }
    }

    pub fn resolve_destination(&mut self, entry: &Entry) -> DomainResult<Destination> {
        let name = self.select_division_name(entry).normalize();
        let existing_division = self
            .divisions
            .find_division(&name)
            .or(self.default_division)
            .or_else(|| self.find_fallback_division(&name, entry));
        if let Some(division) = existing_division {
            return Ok(Destination::from_division(division, None));
        }
        let unknown_index = self.register_unknown_division(name);
        let unknown = &self.unknown_divisions[unknown_index];
        if let Some(DivisionTarget::Existing { division_id }) = unknown.target {
            let division = self.tournament.get_division(division_id)?;
            return Ok(Destination::from_division(division, Some(unknown_index)));
        }
        Ok(Destination {
            division_id: DivisionId::derive(self.import_id, &unknown.name),
            division_name: unknown.name.clone(),
            is_resolved: unknown.target.is_some() && !unknown.name.is_empty(),
            unknown_index: Some(unknown_index),
        })
    }

    fn select_division_name(&self, entry: &Entry) -> DivisionName {
        if self.uses_name_ages
            && let Some(age) = AGE_PATTERN.find(&entry.name)
        {
            return DivisionName::parse(age.as_str());
        }
        if entry.division.is_empty() {
            return DivisionName::parse(&entry.section_heading);
        }
        let name = DivisionName::parse(&entry.division);
        if entry.level.is_empty() {
            return name;
        }
        let name_with_level = DivisionName::parse(&format!("{} {}", entry.division, entry.level));
        if name_with_level.key == name.key {
            name
        } else {
            name_with_level
        }
    }

    /// A row can state the team's own level, so a division of the same age in the division cell
    /// or the section heading also matches, unless the director has made a choice for `name`.
    fn find_fallback_division(&self, name: &DivisionName, entry: &Entry) -> Option<&'a Division> {
        if self.targets.contains_key(&build_group_key(name)) {
            return None;
        }
        [&entry.division, &entry.section_heading]
            .into_iter()
            .filter(|other_name| !other_name.is_empty() && **other_name != name.text)
            .map(|other_name| DivisionName::parse(other_name))
            .filter(|other_name| other_name.key.ages == name.key.ages)
            .find_map(|other_name| self.divisions.find_division(&other_name))
    }

    fn register_unknown_division(&mut self, name: DivisionName) -> usize {
        *self
            .unknown_indexes
            .entry(build_group_key(&name))
            .or_insert_with_key(|key| {
                self.unknown_divisions.push(UnknownDivision {
                    team_count: 0,
                    similar_division_ids: self.divisions.list_similar_division_ids(&name),
                    sport: infer_sport(&name.text).or(self.event_sport),
                    target: self.targets.get(key).copied(),
                    name: name.text,
                });
                self.unknown_divisions.len() - 1
            })
    }
}

impl Destination {
    fn from_division(division: &Division, unknown_index: Option<usize>) -> Self {
        Self {
            division_id: division.id,
            division_name: division.name.clone(),
            is_resolved: true,
            unknown_index,
        }
    }
}

fn build_group_key(name: &DivisionName) -> GroupKey {
    let fallback = (name.key == DivisionKey::default()).then(|| name.comparison_key.clone());
    (name.key.clone(), fallback)
}
