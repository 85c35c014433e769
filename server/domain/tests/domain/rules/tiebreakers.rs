use homestand_domain::errors::{DomainError, DomainResult, InputError};
use homestand_domain::rules::Criterion::*;
use homestand_domain::rules::*;

use super::rules_fixture::*;

fn list_criteria(procedure: &TiebreakerProcedure) -> Vec<Criterion> {
    procedure.steps.iter().map(|step| step.criterion).collect()
}

fn parse_criteria(criteria: &[Criterion]) -> DomainResult<TiebreakerProcedure> {
    parse_procedure(TiebreakerProcedure {
        primary_order: PrimaryOrder::WinPercentage,
        steps: criteria.iter().copied().map(TiebreakerStep::new).collect(),
        separation: Separation::WholeGroup,
        after_separation: AfterSeparation::Restart,
    })
}

fn is_invalid_value(result: DomainResult<TiebreakerProcedure>) -> bool {
    matches!(
        result,
        Err(DomainError::Input(InputError::InvalidValue { .. }))
    )
}

#[test]
fn default_tiebreakers_apply_without_a_preset() {
    let (tournament, _) = build_event(None, None);

    let rules = build_division_sheet(&tournament).tiebreakers;
    assert_eq!(
        list_criteria(&rules.procedure),
        [HeadToHead, RunsAllowed, RunsScored, CoinFlip]
    );
    assert_eq!(rules.sources.steps, ValueSource::Default);
}

#[test]
fn reordering_labels_only_the_steps_as_yours() {
    let (mut tournament, division_id) = build_event(Some("usssa_baseball"), None);
    let mut procedure = build_division_sheet(&tournament).tiebreakers.procedure;
    procedure.steps.swap(2, 3);

    set_tiebreaker_procedure(&mut tournament, Some(division_id), Some(procedure)).unwrap();

    let sources = build_division_sheet(&tournament).tiebreakers.sources;
    assert_eq!(
        (sources.steps, sources.after_separation),
        (ValueSource::Yours, ValueSource::Rule)
    );
}

#[test]
fn reset_restores_the_selected_set() {
    let (mut tournament, division_id) = build_event(Some("usssa_baseball"), None);
    let expected = build_division_sheet(&tournament);
    set_tiebreaker_procedure(&mut tournament, Some(division_id), parse_criteria(&[]).ok()).unwrap();

    set_tiebreaker_procedure(&mut tournament, Some(division_id), None).unwrap();

    assert_eq!(build_division_sheet(&tournament), expected);
}

#[test]
fn default_tiebreakers_need_no_defensive_outs() {
    let (tournament, division_id) = build_event(None, None);

    assert!(!requires_defensive_outs(&tournament, division_id));
}

#[test]
fn per_inning_set_needs_defensive_outs() {
    let (mut tournament, division_id) = build_event(None, None);

    select_tiebreaker_set(&mut tournament, division_id, "little_league_baseball_2002").unwrap();

    assert!(requires_defensive_outs(&tournament, division_id));
}

#[test]
fn event_keeps_its_stored_set_when_the_catalogue_differs() {
    let (mut tournament, _) = build_event(Some("usssa_baseball"), None);

    edit_stored_rules(&mut tournament, r#""runCap":8"#, r#""runCap":6"#);

    let procedure = build_division_sheet(&tournament).tiebreakers.procedure;
    assert_eq!(procedure.steps[4].run_cap, Some(6));
}

#[test]
fn coin_flip_is_appended_to_steps_without_a_final_one() {
    assert_eq!(
        list_criteria(&parse_criteria(&[RunsScored]).unwrap()),
        [RunsScored, CoinFlip]
    );
}

#[test]
fn step_after_a_coin_flip_is_refused() {
    assert!(is_invalid_value(parse_criteria(&[CoinFlip, RunsScored])));
}

#[test]
fn capped_differential_without_a_cap_is_refused() {
    assert!(is_invalid_value(parse_criteria(&[RunDiffCapped])));
}

#[test]
fn more_than_twelve_steps_are_refused() {
    assert!(is_invalid_value(parse_criteria(&[HeadToHead; 12])));
}
