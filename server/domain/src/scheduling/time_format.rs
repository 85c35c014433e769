//! Serializes a time of day as "HH:MM", for `#[serde(with)]`.

use jiff::civil::Time;
use serde::de::Error;
use serde::{Deserialize, Deserializer, Serializer};

const FORMAT: &str = "%H:%M";

pub fn serialize<S: Serializer>(time: &Time, serializer: S) -> Result<S::Ok, S::Error> {
    serializer.collect_str(&time.strftime(FORMAT))
}

pub fn deserialize<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Time, D::Error> {
    Time::strptime(FORMAT, String::deserialize(deserializer)?).map_err(D::Error::custom)
}
