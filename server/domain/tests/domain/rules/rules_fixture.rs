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
