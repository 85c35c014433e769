//! Presets, tiebreaker sets and the copies of them that an event stores.

use serde::{Deserialize, Serialize};

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct EventRules {}

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct DivisionRules {}
