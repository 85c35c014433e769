use std::fs;

use homestand_domain::model::Sport;
use homestand_domain::rules::*;
use itertools::Itertools;
use serde::Serialize;
use serde_json::Value;

fn iter_preset_values() -> impl Iterator<Item = (&'static str, &'static PresetValue)> {
    let presets = get_catalogue().presets.iter();
    presets.flat_map(|preset| {
        preset
            .values
            .iter()
            .map(|value| (preset.id.as_str(), value))
    })
}

/// Lists the path of every key, such as "/values/0/citation/url".
fn list_key_paths(value: &Value, prefix: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(object) => object
            .iter()
            .map(|(key, child)| (key.clone(), child))
            .collect(),
        Value::Array(array) => (0..)
            .map(|index: usize| index.to_string())
            .zip(array)
            .collect(),
        _ => return vec![prefix.to_owned()],
    };
    let paths = children
        .into_iter()
        .flat_map(|(key, child)| list_key_paths(child, &format!("{prefix}/{key}")));
    paths.sorted().collect()
}

fn assert_file_matches(directory: &str, id: &str, parsed: &impl Serialize) {
    let path = format!(
        "{}/catalogue/{directory}/{id}.json",
        env!("CARGO_MANIFEST_DIR")
    );
    let stored: Value = serde_json::from_str(&fs::read_to_string(&path).expect(&path)).unwrap();
    let parsed = serde_json::to_value(parsed).unwrap();
    assert_eq!(list_key_paths(&stored, id), list_key_paths(&parsed, id));
}

#[test]
fn every_file_is_named_after_its_id_and_has_no_unknown_key() {
    for preset in &get_catalogue().presets {
        assert_file_matches("presets", &preset.id, preset);
    }
    for set in &get_catalogue().tiebreaker_sets {
        assert_file_matches("tiebreaker_sets", &set.id, set);
    }
}

#[test]
fn has_at_least_21_presets_across_both_sports() {
    let counts = get_catalogue()
        .presets
        .iter()
        .counts_by(|preset| preset.sport);

    assert!(
        counts[&Sport::Baseball] >= 11 && counts[&Sport::Softball] >= 10,
        "{counts:?}"
    );
}

#[test]
fn has_at_least_19_sets_with_distinct_sources_and_procedures() {
    let sets = get_catalogue().tiebreaker_sets.iter();
    let distinct_count = sets
        .unique_by(|set| serde_json::to_string(&set.procedure).unwrap())
        .unique_by(|set| &set.citation.url)
        .count();

    assert!(distinct_count >= 19, "distinct_count is {distinct_count}");
}

#[test]
fn every_rule_value_has_a_body_wide_citation() {
    for (preset_id, value) in
        iter_preset_values().filter(|(_, value)| value.source == ValueSource::Rule)
    {
        let scope = value.citation.as_ref().map(|citation| citation.scope);
        assert_eq!(
            scope,
            Some(CitationScope::BodyWide),
            "{preset_id}: {value:?}"
        );
    }
}

#[test]
fn only_a_set_with_a_body_wide_citation_has_rule_labels() {
    let sets = get_catalogue().tiebreaker_sets.iter();
    for TiebreakerSet { id, sources, .. } in
        sets.filter(|set| set.citation.scope != CitationScope::BodyWide)
    {
        let labels = [
            sources.primary_order,
            sources.steps,
            sources.separation,
            sources.after_separation,
        ];
        assert_eq!(labels, [ValueSource::Default; 4], "{id}");
    }
}

#[test]
fn every_citation_links_a_web_page() {
    let value_citations = iter_preset_values().filter_map(|(_, value)| value.citation.as_ref());
    let set_citations = get_catalogue()
        .tiebreaker_sets
        .iter()
        .map(|set| &set.citation);
    for Citation { url, .. } in value_citations.chain(set_citations) {
        assert!(
            url.starts_with("https://") || url.starts_with("http://"),
            "{url}"
        );
    }
}

#[test]
fn every_value_passes_input_validation_unchanged() {
    for (preset_id, PresetValue { value, .. }) in iter_preset_values() {
        assert_eq!(
            parse_rule_value(value.clone()).as_ref(),
            Ok(value),
            "{preset_id}"
        );
    }
}

#[test]
fn every_procedure_passes_input_validation_unchanged() {
    for TiebreakerSet { id, procedure, .. } in &get_catalogue().tiebreaker_sets {
        assert_eq!(
            parse_procedure(procedure.clone()).as_ref(),
            Ok(procedure),
            "{id}"
        );
    }
}

#[test]
fn no_preset_has_two_values_for_one_key_and_age() {
    for (preset, age) in get_catalogue().presets.iter().cartesian_product(0..=25) {
        let values = preset
            .values
            .iter()
            .filter(|value| value.applies_to_age(Some(age)));
        assert!(
            values.map(|entry| entry.value.get_key()).all_unique(),
            "{} at age {age}",
            preset.id
        );
    }
}

#[test]
fn every_linked_set_exists_for_the_same_sport() {
    for preset in &get_catalogue().presets {
        if let Some(set_id) = &preset.tiebreaker_set_id {
            assert_eq!(
                get_catalogue().get_tiebreaker_set(set_id).unwrap().sport,
                preset.sport
            );
        }
    }
}
