//! The data that drives the tiebreaker engine in [`crate::standings`].

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TiebreakerProcedure {
    pub primary_order: PrimaryOrder,
    /// The last step, and no other, has a final criterion.
    pub steps: Vec<TiebreakerStep>,
    pub separation: Separation,
    pub after_separation: AfterSeparation,
}

/// How teams are ordered before any tiebreaker.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum PrimaryOrder {
    /// A tied game counts as half a win.
    WinPercentage,
    Wins,
    #[serde(rename_all = "camelCase")]
    Points {
        win_points: u8,
        tie_points: u8,
    },
}

/// Which teams a step separates from a tied group.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Separation {
    WholeGroup,
    BestTeam,
}

/// The step at which teams that are still tied resume after a separation.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AfterSeparation {
    Restart,
    Continue,
    /// Two teams restart; three or more continue.
    RestartWithTwoTeams,
}

/// A criterion with its options. An absent option has its type's default value.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TiebreakerStep {
    pub criterion: Criterion,
    /// The largest absolute value that one game contributes.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub run_cap: Option<u8>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub aggregation: Option<Aggregation>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub game_scope: Option<GameScope>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub multi_team_rule: Option<MultiTeamRule>,
    /// How many of each team's worst games are excluded.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub dropped_game_count: Option<u8>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub inning_basis: Option<InningBasis>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Criterion {
    HeadToHead,
    MostWins,
    FewestLosses,
    WinPercentage,
    FewestForfeits,
    RunsAllowed,
    RunsScored,
    RunDiff,
    RunDiffCapped,
    RunsAllowedRatio,
    RunsScoredRatio,
    TeamQualityBalance,
    SanctioningPoints,
    RegistrationDate,
    RunsScoredByInning,
    EarnedRunAverage,
    EarnedRunQualityBalance,
    BattingAverage,
    FieldingPercentage,
    CommitteeDecision,
    CoinFlip,
}

/// The input that a criterion reads, which also determines the options that it accepts.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CriterionKind {
    HeadToHead,
    Record,
    Runs,
    PerInning,
    /// Data that the app does not hold; the director rules or skips the step.
    ExternalData,
    /// A ruling that always yields a total order.
    Final,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Aggregation {
    #[default]
    Total,
    PerGameAverage,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GameScope {
    #[default]
    AllPoolGames,
    AmongTiedTeams,
    LastPoolGame,
}

/// How head-to-head treats three or more tied teams.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MultiTeamRule {
    #[default]
    Skip,
    /// Separates only a team that met every other tied team equally often and won every time.
    DefeatedAllTiedTeams,
    /// Compares win percentages within the group, if every pair met.
    TiedGroupRecord,
}

/// How a per-inning criterion counts the innings of one game.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InningBasis {
    /// Each out is a third of an inning.
    #[default]
    Outs,
    /// A partial inning counts as a whole one.
    WholeInnings,
    /// The regulation length plus any extra innings.
    Regulation,
}

impl TiebreakerStep {
    pub const fn new(criterion: Criterion) -> Self {
        Self {
            criterion,
            run_cap: None,
            aggregation: None,
            game_scope: None,
            multi_team_rule: None,
            dropped_game_count: None,
            inning_basis: None,
        }
    }
}

impl Criterion {
    pub fn get_kind(self) -> CriterionKind {
        use Criterion::*;
        match self {
            HeadToHead => CriterionKind::HeadToHead,
            MostWins | FewestLosses | WinPercentage | FewestForfeits => CriterionKind::Record,
            RunsAllowed | RunsScored | RunDiff | RunDiffCapped => CriterionKind::Runs,
            RunsAllowedRatio | RunsScoredRatio | TeamQualityBalance => CriterionKind::PerInning,
            SanctioningPoints
            | RegistrationDate
            | RunsScoredByInning
            | EarnedRunAverage
            | EarnedRunQualityBalance
            | BattingAverage
            | FieldingPercentage => CriterionKind::ExternalData,
            CommitteeDecision | CoinFlip => CriterionKind::Final,
        }
    }

    pub fn is_final(self) -> bool {
        self.get_kind() == CriterionKind::Final
    }
}
