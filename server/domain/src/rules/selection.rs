use serde::{Deserialize, Serialize};

use super::{Preset, RuleKey, RuleValue, TiebreakerProcedure, TiebreakerSet};

/// What the director chose for the event or for one division.
///
/// `preset` and `tiebreaker_set` are copies, so a catalogue update never changes a stored event.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct RuleSelection {
    pub preset: Option<Preset>,
    pub custom_values: Vec<RuleValue>,
    pub tiebreaker_set: Option<TiebreakerSet>,
    pub custom_procedure: Option<TiebreakerProcedure>,
}

pub type EventRules = RuleSelection;
pub type DivisionRules = RuleSelection;

impl RuleSelection {
    pub fn get_preset_id(&self) -> Option<&str> {
        self.preset.as_ref().map(|preset| preset.id.as_str())
    }

    /// Counts the values labelled `yours`; edited tiebreakers count as one.
    pub fn count_custom_values(&self) -> usize {
        self.custom_values.len() + usize::from(self.custom_procedure.is_some())
    }

    pub fn find_custom_value(&self, key: RuleKey) -> Option<&RuleValue> {
        self.custom_values
            .iter()
            .find(|value| value.get_key() == key)
    }
}
