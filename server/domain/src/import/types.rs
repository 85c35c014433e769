//! The request and the preview of an import.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::model::{DivisionId, Sport};

/// Has no `Debug` implementation, so that `text` cannot reach a log.
#[derive(Clone, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(description = "A pasted table and the director's choices from its preview.")]
pub struct ImportRequest {
    /// Rows separated by tabs, commas, semicolons or vertical bars.
    pub text: String,
    /// Replaces the detected mapping.
    pub column_mapping: Option<ColumnMapping>,
    #[serde(default)]
    pub division_choices: Vec<DivisionChoice>,
    #[serde(default)]
    pub row_choices: Vec<RowChoice>,
    /// Creates balanced pools in each division that receives teams and has no pools or games.
    #[serde(default)]
    pub creates_pools: bool,
}

/// Zero-based column indexes.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct ColumnMapping {
    pub name: Option<usize>,
    pub club: Option<usize>,
    pub city: Option<usize>,
    pub division: Option<usize>,
    /// A level such as "AA", where it is not part of the division column.
    pub level: Option<usize>,
    /// A registration status such as "Waiting List".
    pub status: Option<usize>,
}

#[derive(Clone, Debug, Deserialize, ToSchema)]
pub struct DivisionChoice {
    /// The `name` of an unknown division in the preview.
    pub name: String,
    pub target: DivisionTarget,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum DivisionTarget {
    #[serde(rename_all = "camelCase")]
    Existing {
        division_id: DivisionId,
    },
    New {
        sport: Sport,
    },
}

/// Excludes a row, or includes one whose errors are all overridable.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RowChoice {
    pub line_number: usize,
    pub is_included: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    /// Empty while `ambiguity` is present.
    pub rows: Vec<ImportRow>,
    /// The number of rows without errors, which is the number of teams that an import adds.
    pub team_count: usize,
    /// Each column's heading or, without a header, its first value.
    pub column_labels: Vec<String>,
    pub column_mapping: ColumnMapping,
    /// Why the director must confirm or correct `columnMapping`.
    #[schema(required)]
    pub ambiguity: Option<ColumnAmbiguity>,
    /// Lines above the header are not imported.
    #[schema(required)]
    pub header_line_number: Option<usize>,
    /// True if the header describes players, so that each team occurs on many rows.
    pub is_roster: bool,
    pub unknown_divisions: Vec<UnknownDivision>,
    /// The number of pools that `createsPools` adds.
    pub automatic_pool_count: usize,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ColumnAmbiguity {
    /// There is no header, and the columns are not just team, club, city and division.
    MissingHeader,
    /// There is no header, and the rows appear to list players.
    PossibleRoster,
    MissingNameColumn,
    MultipleNameColumns,
    MultipleDivisionColumns,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRow {
    /// One-based line of `text` on which the row starts.
    pub line_number: usize,
    pub name: String,
    pub club: String,
    pub city: String,
    /// In a preview, a new division has a provisional id.
    #[schema(required)]
    pub division_id: Option<DivisionId>,
    pub division_name: String,
    /// The row is imported exactly if this is empty.
    pub errors: Vec<ImportRowError>,
    /// True if a `RowChoice` can include the row.
    pub is_includable: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportRowError {
    BlankName,
    TextTooLong,
    /// The row has more cells than the header, so its cells may be in the wrong columns.
    ExtraCells,
    /// The name stands for an unfilled entry, such as "Open".
    Placeholder,
    /// The row is a single cell above a table that has no header.
    Title,
    WaitingList,
    Inactive,
    MissingDivision,
    UnknownDivision,
    /// The division already has a team with this name.
    DuplicateTeam,
    /// An earlier row has the same name and division.
    DuplicateRow,
    Excluded,
}

impl ImportRowError {
    pub(super) fn is_overridable(self) -> bool {
        matches!(
            self,
            Self::ExtraCells | Self::Placeholder | Self::Title | Self::WaitingList | Self::Inactive
        )
    }
}

/// A division in the text that matches no division of the event, or several.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnknownDivision {
    /// Empty for the rows that name no division.
    pub name: String,
    pub team_count: usize,
    /// Divisions of the same age.
    pub similar_division_ids: Vec<DivisionId>,
    /// The sport that the name or the event implies.
    #[schema(required)]
    pub sport: Option<Sport>,
    /// The director's choice in the request.
    #[schema(required)]
    pub target: Option<DivisionTarget>,
}
