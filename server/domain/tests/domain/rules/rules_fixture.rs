use homestand_domain::model::{DivisionId, Tournament};
use homestand_domain::rules::*;

use crate::fixtures::*;

/// Returns an event with `preset_id` and one baseball division of `age`.
pub fn build_event(preset_id: Option<&str>, age: Option<u8>) -> (Tournament, DivisionId) {
    let mut tournament = build_tournament(1);
    let division_id = add_division(&mut tournament, "Division");
    tournament.divisions[0].age = age;
    select_preset(&mut tournament, None, preset_id).unwrap();
    (tournament, division_id)
}

pub fn build_division_sheet(tournament: &Tournament) -> RulesSheet {
    build_rules_sheets(tournament).divisions.remove(0)
}

pub fn find_entry(sheet: RulesSheet, key: RuleKey) -> RuleEntry {
    sheet
        .entries
        .into_iter()
        .find(|entry| entry.key == key)
        .unwrap()
}

pub fn resolve_value(tournament: &Tournament, key: RuleKey) -> (RuleValue, ValueSource) {
    let [entry] = find_entry(build_division_sheet(tournament), key)
        .values
        .try_into()
        .unwrap();
    (entry.value, entry.source)
}

/// Edits the event's rules in their stored form, as if an earlier catalogue had supplied them.
pub fn edit_stored_rules(tournament: &mut Tournament, old_json: &str, new_json: &str) {
    let stored = serde_json::to_string(&tournament.event.rules).unwrap();
    tournament.event.rules = serde_json::from_str(&stored.replace(old_json, new_json)).unwrap();
}
