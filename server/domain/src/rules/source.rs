use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Who chose a value.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ValueSource {
    /// A cited source presents the value as the body's general rule.
    Rule,
    /// Common practice, or the value of one event or region.
    Default,
    /// The director entered the value.
    Yours,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Citation {
    /// Absent when the source is undated.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub edition: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub rule_number: Option<String>,
    pub url: String,
    /// True when someone other than the body published the page.
    pub is_restatement: bool,
    pub scope: CitationScope,
}

/// How widely the cited page says that the value applies.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CitationScope {
    BodyWide,
    Regional,
    LocalLeague,
    Event,
}
