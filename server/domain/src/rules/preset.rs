use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Citation, ValueSource};
use crate::model::Sport;

/// The game rules of one body and edition.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Preset {
    pub id: String,
    pub body: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub edition: Option<String>,
    pub sport: Sport,
    /// Absent when no published tiebreakers were found; the default set then applies.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub tiebreaker_set_id: Option<String>,
    pub values: Vec<PresetValue>,
}

/// A value with its label and the inclusive range of ages that it applies to.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PresetValue {
    #[serde(flatten)]
    pub value: RuleValue,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub min_age: Option<u8>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub max_age: Option<u8>,
    pub source: ValueSource,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub citation: Option<Citation>,
    /// A qualification that users see under the value.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub note: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "key", content = "value", rename_all = "snake_case")]
pub enum RuleValue {
    Innings(u8),
    /// `None` is an untimed game.
    TimeLimitMinutes(Option<u16>),
    /// An empty list is no run rule.
    RunRule(Vec<RunRuleThreshold>),
    ExtraInnings(String),
    ForfeitRuns(u8),
    PoolHomeTeam(HomeTeamMethod),
    BracketHomeTeam(HomeTeamMethod),
    PitchingDistanceFeet(f64),
    BaseDistanceFeet(f64),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RuleKey {
    Innings,
    TimeLimitMinutes,
    RunRule,
    ExtraInnings,
    ForfeitRuns,
    PoolHomeTeam,
    BracketHomeTeam,
    PitchingDistanceFeet,
    BaseDistanceFeet,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RunRuleThreshold {
    pub run_lead: u8,
    pub after_inning: u8,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum HomeTeamMethod {
    CoinFlip,
    AsScheduled,
    HigherSeed,
    HigherSeedChooses,
}

impl PresetValue {
    pub fn for_all_ages(value: RuleValue, source: ValueSource) -> Self {
        Self {
            value,
            min_age: None,
            max_age: None,
            source,
            citation: None,
            note: None,
        }
    }

    /// An unknown `age` matches only a value without an age range.
    pub fn applies_to_age(&self, age: Option<u8>) -> bool {
        let satisfies_minimum = |minimum| age.is_some_and(|age| age >= minimum);
        let satisfies_maximum = |maximum| age.is_some_and(|age| age <= maximum);
        self.min_age.is_none_or(satisfies_minimum) && self.max_age.is_none_or(satisfies_maximum)
    }
}

impl RuleValue {
    pub fn get_key(&self) -> RuleKey {
        match self {
            Self::Innings(_) => RuleKey::Innings,
            Self::TimeLimitMinutes(_) => RuleKey::TimeLimitMinutes,
            Self::RunRule(_) => RuleKey::RunRule,
            Self::ExtraInnings(_) => RuleKey::ExtraInnings,
            Self::ForfeitRuns(_) => RuleKey::ForfeitRuns,
            Self::PoolHomeTeam(_) => RuleKey::PoolHomeTeam,
            Self::BracketHomeTeam(_) => RuleKey::BracketHomeTeam,
            Self::PitchingDistanceFeet(_) => RuleKey::PitchingDistanceFeet,
            Self::BaseDistanceFeet(_) => RuleKey::BaseDistanceFeet,
        }
    }
}

impl RuleKey {
    /// Every key, in the order of the rules sheet.
    pub const ALL: [RuleKey; 9] = [
        Self::Innings,
        Self::TimeLimitMinutes,
        Self::RunRule,
        Self::ExtraInnings,
        Self::ForfeitRuns,
        Self::PoolHomeTeam,
        Self::BracketHomeTeam,
        Self::PitchingDistanceFeet,
        Self::BaseDistanceFeet,
    ];
}
