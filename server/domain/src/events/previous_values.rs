use std::collections::BTreeMap;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;

use crate::errors::{DomainResult, EventError};
use crate::text::normalize_line;

/// The values that an edit replaces, named as in the view of the resource. The edit is refused as
/// `stale_write` if any of them has changed. Omitted values are not compared.
#[derive(Clone, Debug, Default, PartialEq, Deserialize, ToSchema)]
pub struct PreviousValues(BTreeMap<String, Value>);

impl PreviousValues {
    pub fn check(&self, current_view: &impl Serialize) -> DomainResult<()> {
        let current = json!(current_view);
        let fields: Vec<String> = self
            .0
            .iter()
            .filter(|(name, previous)| !is_equivalent(previous, &current[name]))
            .map(|(name, _)| name.clone())
            .collect();
        if !fields.is_empty() {
            return Err(EventError::StaleWrite { fields }.into());
        }
        Ok(())
    }
}

/// Ignores differences of notation, because a queued edit repeats what the previous queued edit
/// sent, and not the normalized form in which that was stored.
fn is_equivalent(previous: &Value, current: &Value) -> bool {
    match (previous, current) {
        (Value::Number(left), Value::Number(right)) => left.as_f64() == right.as_f64(),
        (Value::String(left), Value::String(right)) => {
            match (left.parse::<Timestamp>(), right.parse::<Timestamp>()) {
                (Ok(left_time), Ok(right_time)) => left_time == right_time,
                _ => normalize_line(left) == normalize_line(right),
            }
        }
        (Value::Array(left), Value::Array(right)) => {
            left.len() == right.len()
                && std::iter::zip(left, right).all(|(left, right)| is_equivalent(left, right))
        }
        (Value::Object(members), Value::Object(_)) => members
            .iter()
            .all(|(name, value)| is_equivalent(value, &current[name])),
        _ => previous == current,
    }
}
