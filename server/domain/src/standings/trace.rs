//! The explanation of a tie. A ranking stores each comparison once, and its rows refer to them.

use serde::Serialize;
use utoipa::ToSchema;

use super::{RulingMethod, TeamRecord};
use crate::model::{GameId, Side, TeamId};
use crate::rules::{Criterion, TiebreakerStep};

/// Why a team that was tied on the primary order has its rank.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TiebreakerTrace {
    /// The criterion that decided the rank, or that will once it has a ruling.
    pub criterion: Criterion,
    /// Indexes into the ranking's `comparisons`, in the order tried; the last has `criterion`.
    pub comparison_indexes: Vec<usize>,
}

/// One step applied to one tied group.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comparison {
    pub step: TiebreakerStep,
    /// The index of `step` in the procedure.
    pub step_index: usize,
    /// The best rank that the group competes for.
    pub first_rank: u16,
    pub outcome: ComparisonOutcome,
    /// Best first.
    pub teams: Vec<ComparedTeam>,
    /// For head-to-head, the games among the teams.
    pub games: Vec<ComparedGame>,
    /// Present when a per-inning criterion used games that have no defensive outs.
    #[schema(required)]
    pub assumed_innings: Option<AssumedInnings>,
    /// Present when a stored ruling produced the outcome.
    #[schema(required)]
    pub ruling_method: Option<RulingMethod>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ComparisonOutcome {
    Separated,
    Equal,
    /// Head-to-head is limited to two teams.
    TooManyTeams,
    /// Head-to-head lacks a game between two of the teams.
    NotAllMet,
    /// Head-to-head requires a team that defeated all of the others.
    NoTeamDefeatedAll,
    /// A team has no game or no inning within the step's scope.
    MissingGames,
    SkippedByDirector,
    RulingRequired,
    /// The step needs a ruling, which is requested once the games are complete.
    RulingDeferred,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ComparedTeam {
    pub team_id: TeamId,
    /// The team's rank after this step; teams that remain tied share it.
    pub rank: u16,
    /// The compared value, for display only: the engine compares exact ratios.
    #[schema(required)]
    pub value: Option<f64>,
    /// The team's record in the games within the step's scope.
    pub record: TeamRecord,
    /// For a runs ratio, the divisor of `value` in outs.
    #[schema(required)]
    pub out_count: Option<u32>,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ComparedGame {
    pub game_id: GameId,
    pub home_team_id: TeamId,
    pub away_team_id: TeamId,
    pub home_runs: u8,
    pub away_runs: u8,
    #[schema(required)]
    pub forfeited_by: Option<Side>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssumedInnings {
    pub game_count: usize,
    pub innings_per_game: u8,
}
