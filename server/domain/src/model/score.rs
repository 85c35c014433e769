use std::cmp::Ordering;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Side;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Score {
    pub home_runs: u8,
    pub away_runs: u8,
    pub home_defensive_outs: Option<u8>,
    pub away_defensive_outs: Option<u8>,
    pub forfeited_by: Option<Side>,
    pub author: ScoreAuthor,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ScoreAuthor {
    Director,
    Slip,
}

impl Score {
    pub fn new(home_runs: u8, away_runs: u8, author: ScoreAuthor) -> Self {
        Self {
            home_runs,
            away_runs,
            home_defensive_outs: None,
            away_defensive_outs: None,
            forfeited_by: None,
            author,
        }
    }

    pub fn get_runs(&self, side: Side) -> u8 {
        match side {
            Side::Home => self.home_runs,
            Side::Away => self.away_runs,
        }
    }

    pub fn get_defensive_outs(&self, side: Side) -> Option<u8> {
        match side {
            Side::Home => self.home_defensive_outs,
            Side::Away => self.away_defensive_outs,
        }
    }

    /// Returns `None` for a tie.
    pub fn get_winning_side(&self) -> Option<Side> {
        match self.home_runs.cmp(&self.away_runs) {
            Ordering::Greater => Some(Side::Home),
            Ordering::Less => Some(Side::Away),
            Ordering::Equal => None,
        }
    }
}
