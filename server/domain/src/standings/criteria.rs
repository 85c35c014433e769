//! The value that a criterion assigns to one team's results.

use itertools::Itertools;
use num_rational::Rational64;

use super::TeamRecord;
use super::innings::measure_per_inning;
use super::results::{GameResult, divide_exactly};
use crate::rules::{Aggregation, Criterion, TiebreakerStep};

#[derive(Clone, Copy)]
pub(super) struct Measurement {
    pub value: Rational64,
    /// The divisor of a runs ratio, in outs.
    pub out_count: Option<u32>,
}

/// Returns `None` for a criterion that needs a ruling, and when `results` yield no value.
pub(super) fn measure_results(
    step: &TiebreakerStep,
    results: &[GameResult],
    regulation_innings: u8,
) -> Option<Measurement> {
    use Criterion::*;
    let record = TeamRecord::from_results(results);
    let value = match step.criterion {
        HeadToHead | WinPercentage => record.compute_win_percentage()?,
        MostWins => i64::from(record.wins).into(),
        FewestLosses => i64::from(record.losses).into(),
        FewestForfeits => i64::from(record.forfeit_count).into(),
        RunsAllowed => aggregate_runs(step, results, |result| result.get_runs_against().into())?,
        RunsScored => aggregate_runs(step, results, |result| result.get_runs_for().into())?,
        RunDiff | RunDiffCapped => aggregate_runs(step, results, |result| {
            i64::from(result.get_runs_for()) - i64::from(result.get_runs_against())
        })?,
        RunsAllowedRatio | RunsScoredRatio | TeamQualityBalance => {
            return measure_per_inning(step, results, regulation_innings);
        }
        _ => return None,
    };
    Some(Measurement {
        value,
        out_count: None,
    })
}

/// Returns the factor, 1 or -1, that makes a better value of `criterion` sort first.
pub(super) fn get_sort_factor(criterion: Criterion) -> i64 {
    use Criterion::*;
    match criterion {
        FewestLosses | FewestForfeits | RunsAllowed | RunsAllowedRatio => 1,
        _ => -1,
    }
}

fn aggregate_runs(
    step: &TiebreakerStep,
    results: &[GameResult],
    get_runs: fn(&GameResult) -> i64,
) -> Option<Rational64> {
    let run_cap = step.run_cap.map_or(i64::MAX, i64::from);
    let dropped_game_count = usize::from(step.dropped_game_count.unwrap_or(0));
    let game_count = results.len().saturating_sub(dropped_game_count);
    let total: i64 = results
        .iter()
        .map(|result| get_runs(result).clamp(-run_cap, run_cap))
        .sorted_by_key(|runs| runs * get_sort_factor(step.criterion))
        .take(game_count)
        .sum();
    match step.aggregation.unwrap_or_default() {
        Aggregation::Total => (game_count > 0).then(|| total.into()),
        Aggregation::PerGameAverage => divide_exactly(total, game_count as i64),
    }
}
