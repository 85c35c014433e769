//! Per-inning criteria. A side whose defensive outs were not entered counts as having played the
//! division's regulation innings, and the trace reports how many games that affects.

use itertools::Itertools;
use num_rational::Rational64;

use super::criteria::Measurement;
use super::results::{GameResult, divide_exactly};
use super::{AssumedInnings, TeamRecord};
use crate::model::{Score, Side};
use crate::rules::{Criterion, InningBasis, TiebreakerStep};

const OUTS_PER_INNING: u32 = 3;

pub(super) fn measure_per_inning(
    step: &TiebreakerStep,
    results: &[GameResult],
    regulation_innings: u8,
) -> Option<Measurement> {
    let basis = step.inning_basis.unwrap_or_default();
    let sum_outs = |get_fielding_side: fn(&GameResult) -> Side| -> u32 {
        let outs = results.iter().map(|result| {
            count_outs(
                &result.score,
                get_fielding_side(result),
                basis,
                regulation_innings,
            )
        });
        outs.sum()
    };
    let defensive_outs = sum_outs(|result| result.side);
    let offensive_outs = sum_outs(|result| result.side.get_opponent());
    let record = TeamRecord::from_results(results);
    let allowed_ratio = compute_runs_per_inning(record.runs_against, defensive_outs);
    let scored_ratio = compute_runs_per_inning(record.runs_for, offensive_outs);
    let (value, out_count) = match step.criterion {
        Criterion::RunsAllowedRatio => (allowed_ratio?, Some(defensive_outs)),
        Criterion::RunsScoredRatio => (scored_ratio?, Some(offensive_outs)),
        _ => (scored_ratio? - allowed_ratio?, None),
    };
    Some(Measurement { value, out_count })
}

pub(super) fn find_assumed_innings<'a>(
    results: impl Iterator<Item = &'a GameResult>,
    regulation_innings: u8,
) -> Option<AssumedInnings> {
    let game_count = results
        .filter(|result| {
            result.score.home_defensive_outs.is_none() || result.score.away_defensive_outs.is_none()
        })
        .unique_by(|result| result.game_id)
        .count();
    (game_count > 0).then_some(AssumedInnings {
        game_count,
        innings_per_game: regulation_innings,
    })
}

fn count_outs(
    score: &Score,
    fielding_side: Side,
    basis: InningBasis,
    regulation_innings: u8,
) -> u32 {
    let regulation_outs = u32::from(regulation_innings) * OUTS_PER_INNING;
    let get_outs = |side| {
        score
            .get_defensive_outs(side)
            .map_or(regulation_outs, u32::from)
    };
    match basis {
        InningBasis::Outs => get_outs(fielding_side),
        InningBasis::WholeInnings => get_outs(fielding_side).next_multiple_of(OUTS_PER_INNING),
        InningBasis::Regulation => regulation_outs
            .max(get_outs(Side::Home))
            .max(get_outs(Side::Away))
            .next_multiple_of(OUTS_PER_INNING),
    }
}

fn compute_runs_per_inning(runs: u32, outs: u32) -> Option<Rational64> {
    divide_exactly(i64::from(runs * OUTS_PER_INNING), i64::from(outs))
}
