use homestand_domain::errors::{DomainError, InputError, RulesError};
use homestand_domain::rules::ValueSource::{Default, Rule, Yours};
use homestand_domain::rules::*;

use super::rules_fixture::*;

const USSSA: Option<&str> = Some("usssa_baseball");
const LITTLE_LEAGUE: Option<&str> = Some("little_league_baseball");

#[test]
fn every_value_is_a_default_without_a_preset() {
    let (tournament, _) = build_event(None, Some(12));

    let entries = build_division_sheet(&tournament).entries.into_iter();
    let sources: Vec<_> = entries
        .flat_map(|entry| entry.values)
        .map(|value| value.source)
        .collect();
    assert_eq!(sources, [Default; 7]);
}

#[test]
fn division_takes_the_value_for_its_age() {
    for (age, innings) in [(12, 6), (13, 7)] {
        let (tournament, _) = build_event(USSSA, Some(age));

        assert_eq!(
            resolve_value(&tournament, RuleKey::Innings),
            (RuleValue::Innings(innings), Rule)
        );
    }
}

#[test]
fn age_specific_rule_is_not_claimed_for_a_division_without_an_age() {
    let (tournament, _) = build_event(USSSA, None);

    assert_eq!(
        resolve_value(&tournament, RuleKey::Innings),
        (RuleValue::Innings(6), Default)
    );
}

#[test]
fn event_sheet_lists_every_age_range() {
    let (tournament, _) = build_event(USSSA, None);

    let values = find_entry(build_rules_sheets(&tournament).event, RuleKey::Innings).values;
    let ranges: Vec<_> = values
        .iter()
        .map(|value| (value.min_age, value.max_age))
        .collect();
    assert_eq!(ranges, [(None, Some(12)), (Some(13), None)]);
}

#[test]
fn edited_value_is_yours_and_reports_the_rule_that_it_replaces() {
    let (mut tournament, division_id) = build_event(USSSA, Some(12));
    let original_values = find_entry(build_division_sheet(&tournament), RuleKey::Innings).values;

    set_rule_value(&mut tournament, Some(division_id), RuleValue::Innings(5)).unwrap();

    let entry = find_entry(build_division_sheet(&tournament), RuleKey::Innings);
    assert_eq!(
        entry.values,
        [PresetValue::for_all_ages(RuleValue::Innings(5), Yours)]
    );
    assert_eq!(entry.original_values, Some(original_values));
}

#[test]
fn reset_restores_value_and_label() {
    let (mut tournament, division_id) = build_event(USSSA, Some(12));
    let expected = build_division_sheet(&tournament);
    set_rule_value(&mut tournament, Some(division_id), RuleValue::Innings(5)).unwrap();

    reset_rule_value(&mut tournament, Some(division_id), RuleKey::Innings).unwrap();

    assert_eq!(build_division_sheet(&tournament), expected);
}

#[test]
fn division_inherits_a_value_edited_for_the_event() {
    let (mut tournament, division_id) = build_event(USSSA, Some(12));

    set_rule_value(&mut tournament, None, RuleValue::ForfeitRuns(9)).unwrap();

    assert_eq!(get_forfeit_runs(&tournament, division_id), 9);
}

#[test]
fn changing_the_preset_keeps_edited_values() {
    let (mut tournament, _) = build_event(USSSA, Some(12));
    set_rule_value(&mut tournament, None, RuleValue::Innings(5)).unwrap();

    select_preset(&mut tournament, None, LITTLE_LEAGUE).unwrap();

    assert_eq!(
        resolve_value(&tournament, RuleKey::Innings),
        (RuleValue::Innings(5), Yours)
    );
}

#[test]
fn division_preset_overrides_the_event() {
    let (mut tournament, division_id) = build_event(USSSA, Some(12));
    set_rule_value(&mut tournament, None, RuleValue::ForfeitRuns(9)).unwrap();

    select_preset(&mut tournament, Some(division_id), LITTLE_LEAGUE).unwrap();

    assert_eq!(get_forfeit_runs(&tournament, division_id), 6);
}

#[test]
fn event_preset_does_not_apply_to_the_other_sport() {
    let (tournament, _) = build_event(Some("usssa_fastpitch"), Some(12));

    let sheet = build_division_sheet(&tournament);
    assert_eq!((sheet.preset, sheet.tiebreakers.set), (None, None));
}

#[test]
fn value_edited_for_the_event_applies_to_both_sports() {
    let (mut tournament, division_id) = build_event(Some("usssa_fastpitch"), Some(12));

    set_rule_value(&mut tournament, None, RuleValue::ForfeitRuns(9)).unwrap();

    assert_eq!(get_forfeit_runs(&tournament, division_id), 9);
}

#[test]
fn division_preset_of_the_other_sport_is_refused() {
    let (mut tournament, division_id) = build_event(None, None);

    let error = select_preset(&mut tournament, Some(division_id), Some("usssa_fastpitch"));

    assert!(matches!(
        error,
        Err(DomainError::Rules(RulesError::PresetSportMismatch { .. }))
    ));
}

#[test]
fn event_keeps_its_stored_values_when_the_catalogue_differs() {
    let (mut tournament, _) = build_event(USSSA, Some(12));

    edit_stored_rules(
        &mut tournament,
        r#""innings","value":6"#,
        r#""innings","value":5"#,
    );

    assert_eq!(
        resolve_value(&tournament, RuleKey::Innings),
        (RuleValue::Innings(5), Rule)
    );
}

#[test]
fn value_outside_its_range_is_refused() {
    for value in [
        RuleValue::Innings(0),
        RuleValue::ForfeitRuns(0),
        RuleValue::TimeLimitMinutes(Some(5)),
    ] {
        assert!(matches!(
            parse_rule_value(value),
            Err(DomainError::Input(InputError::OutOfRange { .. }))
        ));
    }
}

#[test]
fn run_rule_with_two_leads_for_one_inning_is_refused() {
    let thresholds = [10, 8].map(|run_lead| RunRuleThreshold {
        run_lead,
        after_inning: 4,
    });

    let result = parse_rule_value(RuleValue::RunRule(thresholds.to_vec()));

    assert!(matches!(
        result,
        Err(DomainError::Input(InputError::InvalidValue { .. }))
    ));
}
