use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Citation, TiebreakerProcedure, ValueSource};
use crate::model::Sport;

/// One body's published tiebreakers.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TiebreakerSet {
    pub id: String,
    pub body: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub edition: Option<String>,
    pub sport: Sport,
    pub procedure: TiebreakerProcedure,
    pub sources: TiebreakerSources,
    pub citation: Citation,
    /// A qualification that users see under the steps.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub note: Option<String>,
}

/// The label of each part of a [`TiebreakerProcedure`].
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TiebreakerSources {
    pub primary_order: ValueSource,
    pub steps: ValueSource,
    pub separation: ValueSource,
    pub after_separation: ValueSource,
    /// Parts of steps that the source leaves unstated. They are `default` even if `steps` is `rule`.
    pub unstated_step_options: Vec<UnstatedStepOption>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnstatedStepOption {
    pub step_index: usize,
    pub option: StepOption,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StepOption {
    /// The source does not list the step at all.
    Criterion,
    RunCap,
    Aggregation,
    GameScope,
    MultiTeamRule,
}

impl TiebreakerSources {
    /// Labels as `yours` each part in which `edited` differs from `original`.
    pub(super) fn mark_edits(
        &mut self,
        original: &TiebreakerProcedure,
        edited: &TiebreakerProcedure,
    ) {
        if edited.primary_order != original.primary_order {
            self.primary_order = ValueSource::Yours;
        }
        if edited.steps != original.steps {
            self.steps = ValueSource::Yours;
            self.unstated_step_options.clear();
        }
        if edited.separation != original.separation {
            self.separation = ValueSource::Yours;
        }
        if edited.after_separation != original.after_separation {
            self.after_separation = ValueSource::Yours;
        }
    }
}
