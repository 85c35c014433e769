//! Conversions between domain values and column values.

use anyhow::Result;
use jiff::Timestamp;
use jiff::civil::{Date, Time};
use sea_orm::prelude::{Json, TimeDate, TimeDateTime, TimeTime};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::json;
use time::{Duration, OffsetDateTime};

const EPOCH_DATE: Date = Date::constant(1970, 1, 1);
const DATABASE_EPOCH: TimeDateTime = OffsetDateTime::UNIX_EPOCH.date().midnight();

/// Returns the value for a `DATETIME(6)` column in UTC.
pub fn to_database_time(timestamp: Timestamp) -> TimeDateTime {
    DATABASE_EPOCH.saturating_add(Duration::microseconds(timestamp.as_microsecond()))
}

pub fn from_database_time(time: TimeDateTime) -> Timestamp {
    // Only the last day of the year 9999 is in the range of the column and not of `Timestamp`.
    Timestamp::from_nanosecond((time - DATABASE_EPOCH).whole_nanoseconds())
        .unwrap_or(Timestamp::MAX)
}

pub fn to_database_date(date: Date) -> TimeDate {
    let elapsed = Duration::seconds(date.duration_since(EPOCH_DATE).as_secs());
    DATABASE_EPOCH.date().saturating_add(elapsed)
}

pub fn from_database_date(date: TimeDate) -> Date {
    let elapsed = (date - DATABASE_EPOCH.date()).whole_seconds();
    EPOCH_DATE.saturating_add(jiff::SignedDuration::from_secs(elapsed))
}

/// Returns the number of whole weeks from the Unix epoch to `date`.
pub fn to_week_number(date: Date) -> i32 {
    (date - EPOCH_DATE).get_days() / 7
}

pub(super) fn to_database_time_of_day(time: Time) -> TimeTime {
    TimeTime::MIDNIGHT + Duration::seconds(time.duration_since(Time::midnight()).as_secs())
}

pub(super) fn from_database_time_of_day(time: TimeTime) -> Time {
    let elapsed = (time - TimeTime::MIDNIGHT).whole_seconds();
    Time::midnight().wrapping_add(jiff::SignedDuration::from_secs(elapsed))
}

/// Returns the serialized name of a unit enum variant, such as "in_progress".
pub fn to_variant_name(variant: impl Serialize) -> String {
    json!(variant).as_str().unwrap_or_default().to_owned()
}

pub fn from_variant_name<T: DeserializeOwned>(name: String) -> Result<T> {
    from_json(Json::String(name))
}

pub fn from_json<T: DeserializeOwned>(value: Json) -> Result<T> {
    Ok(serde_json::from_value(value)?)
}
