//! Validation and normalization of the values and tiebreakers that a director enters.

use itertools::Itertools;

use super::{
    Criterion, CriterionKind, PrimaryOrder, RuleValue, RunRuleThreshold, TiebreakerProcedure,
    TiebreakerStep,
};
use crate::errors::{DomainResult, build_invalid_value_error};
use crate::limits::check_range;
use crate::results::MAX_RUNS;
use crate::text::{parse_line, require_text};

const MAX_INNINGS: u8 = 9;
const MAX_STEP_COUNT: usize = 12;
const MAX_TEXT_LENGTH: usize = 200;

pub fn parse_rule_value(value: RuleValue) -> DomainResult<RuleValue> {
    use RuleValue::*;
    const FIELD: &str = "value";
    Ok(match value {
        Innings(innings) => Innings(check_range(FIELD, innings, 1..=MAX_INNINGS)?),
        TimeLimitMinutes(Some(minutes)) => {
            TimeLimitMinutes(Some(check_range(FIELD, minutes, 30..=240)?))
        }
        RunRule(thresholds) => RunRule(parse_run_rule(thresholds)?),
        ExtraInnings(text) => ExtraInnings(require_text(
            FIELD,
            parse_line(FIELD, &text, MAX_TEXT_LENGTH)?,
        )?),
        ForfeitRuns(runs) => ForfeitRuns(check_range(FIELD, runs, 1..=MAX_RUNS)?),
        PitchingDistanceFeet(feet) => PitchingDistanceFeet(check_range(FIELD, feet, 10.0..=100.0)?),
        BaseDistanceFeet(feet) => BaseDistanceFeet(check_range(FIELD, feet, 10.0..=100.0)?),
        TimeLimitMinutes(None) | PoolHomeTeam(_) | BracketHomeTeam(_) => value,
    })
}

/// Appends a coin flip to a procedure without a final step, so that every tie can be resolved.
pub fn parse_procedure(procedure: TiebreakerProcedure) -> DomainResult<TiebreakerProcedure> {
    if let PrimaryOrder::Points {
        win_points,
        tie_points,
    } = procedure.primary_order
    {
        check_range("primaryOrder.winPoints", win_points, 1..=10)?;
        check_range("primaryOrder.tiePoints", tie_points, 0..=win_points)?;
    }
    let mut steps: Vec<_> = procedure.steps.into_iter().map(parse_step).try_collect()?;
    match steps.iter().position(|step| step.criterion.is_final()) {
        None => steps.push(TiebreakerStep::new(Criterion::CoinFlip)),
        Some(index) if index + 1 < steps.len() => {
            let reason = format!("steps after the final step at index {index} are unreachable");
            return Err(build_invalid_value_error("steps", reason));
        }
        Some(_) => {}
    }
    if steps.len() > MAX_STEP_COUNT {
        let reason = format!("length is {}; the maximum is {MAX_STEP_COUNT}", steps.len());
        return Err(build_invalid_value_error("steps", reason));
    }
    Ok(TiebreakerProcedure { steps, ..procedure })
}

/// Removes options that the criterion ignores or that have their default value, so that
/// equivalent steps compare equal.
fn parse_step(step: TiebreakerStep) -> DomainResult<TiebreakerStep> {
    let mut parsed = TiebreakerStep::new(step.criterion);
    match step.criterion.get_kind() {
        CriterionKind::HeadToHead => parsed.multi_team_rule = omit_default(step.multi_team_rule),
        CriterionKind::Runs => {
            parsed.run_cap = parse_run_cap(&step)?;
            parsed.aggregation = omit_default(step.aggregation);
            parsed.game_scope = omit_default(step.game_scope);
            parsed.dropped_game_count = omit_default(step.dropped_game_count);
        }
        CriterionKind::PerInning => {
            parsed.game_scope = omit_default(step.game_scope);
            parsed.inning_basis = omit_default(step.inning_basis);
        }
        CriterionKind::Record | CriterionKind::ExternalData | CriterionKind::Final => {}
    }
    Ok(parsed)
}

fn parse_run_cap(step: &TiebreakerStep) -> DomainResult<Option<u8>> {
    const FIELD: &str = "steps.runCap";
    match (step.criterion, step.run_cap) {
        (Criterion::RunDiffCapped, None) | (Criterion::RunDiff, Some(_)) => {
            let reason = "run_diff_capped requires a cap and run_diff accepts none";
            Err(build_invalid_value_error(FIELD, reason))
        }
        (_, run_cap) => run_cap
            .map(|cap| check_range(FIELD, cap, 1..=MAX_RUNS))
            .transpose(),
    }
}

fn parse_run_rule(mut thresholds: Vec<RunRuleThreshold>) -> DomainResult<Vec<RunRuleThreshold>> {
    for threshold in &thresholds {
        check_range("value.runLead", threshold.run_lead, 1..=MAX_RUNS)?;
        check_range("value.afterInning", threshold.after_inning, 1..=MAX_INNINGS)?;
    }
    let innings = thresholds.iter().map(|threshold| threshold.after_inning);
    if let Some(inning) = innings.duplicates().next() {
        let reason = format!("inning {inning} has more than one threshold");
        return Err(build_invalid_value_error("value.afterInning", reason));
    }
    thresholds.sort_by_key(|threshold| threshold.after_inning);
    Ok(thresholds)
}

fn omit_default<T: Default + PartialEq>(option: Option<T>) -> Option<T> {
    option.filter(|value| *value != T::default())
}
