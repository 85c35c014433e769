//! Validation of the numbers in a score form.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::errors::{DomainResult, build_blank_value_error};
use crate::limits::check_range;
use crate::model::{Score, ScoreAuthor};

pub const MAX_RUNS: u8 = 99;
pub const MAX_DEFENSIVE_OUTS: u8 = 99;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RunTotals {
    #[schema(maximum = 99)]
    pub home_runs: u8,
    #[schema(maximum = 99)]
    pub away_runs: u8,
}

impl From<Score> for RunTotals {
    fn from(score: Score) -> Self {
        Self {
            home_runs: score.home_runs,
            away_runs: score.away_runs,
        }
    }
}

/// A score as a director or an umpire submits it.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScoreInput {
    #[schema(minimum = 0, maximum = 99)]
    pub home_runs: i32,
    #[schema(minimum = 0, maximum = 99)]
    pub away_runs: i32,
    /// Outs that the home team recorded in the field: 18 for six innings.
    #[schema(minimum = 0, maximum = 99)]
    pub home_defensive_outs: Option<i32>,
    #[schema(minimum = 0, maximum = 99)]
    pub away_defensive_outs: Option<i32>,
    /// False for the running score of a live game. Defaults to true.
    pub is_final: Option<bool>,
}

impl ScoreInput {
    pub fn is_final(&self) -> bool {
        self.is_final.unwrap_or(true)
    }

    /// Checks each range, and that defensive outs are given for both teams or neither.
    pub fn parse_score(&self, author: ScoreAuthor) -> DomainResult<Score> {
        let mut score = Score::new(
            parse_count("homeRuns", self.home_runs, MAX_RUNS)?,
            parse_count("awayRuns", self.away_runs, MAX_RUNS)?,
            author,
        );
        if self.home_defensive_outs.is_some() || self.away_defensive_outs.is_some() {
            score.home_defensive_outs =
                Some(parse_outs("homeDefensiveOuts", self.home_defensive_outs)?);
            score.away_defensive_outs =
                Some(parse_outs("awayDefensiveOuts", self.away_defensive_outs)?);
        }
        Ok(score)
    }
}

fn parse_outs(field: &str, value: Option<i32>) -> DomainResult<u8> {
    let value = value.ok_or_else(|| build_blank_value_error(field))?;
    parse_count(field, value, MAX_DEFENSIVE_OUTS)
}

fn parse_count(field: &str, value: i32, maximum: u8) -> DomainResult<u8> {
    Ok(check_range(field, value, 0..=maximum.into())? as u8)
}
