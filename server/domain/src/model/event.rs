use jiff::Timestamp;
use jiff::civil::{Date, Time};
use jiff::tz::TimeZone;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{EventId, FieldId};
use crate::rules::EventRules;
use crate::scheduling::SchedulingConstraints;

pub const DEFAULT_MAX_HOURS_PER_DAY: f64 = 10.0;

#[derive(Clone, Debug, PartialEq)]
pub struct Event {
    pub id: EventId,
    pub name: String,
    /// Six uppercase characters that identify the event in search and in links.
    pub code: String,
    pub state: EventState,
    pub start_date: Date,
    pub end_date: Date,
    pub day_start: Time,
    pub day_end: Time,
    pub max_hours_per_day: f64,
    pub entry_fee: Option<Decimal>,
    pub gate_fee: Option<Decimal>,
    pub venue: Venue,
    pub rules: EventRules,
    pub constraints: SchedulingConstraints,
}

/// States in the only order in which an event can pass through them.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "snake_case")]
pub enum EventState {
    Draft,
    Published,
    InProgress,
    Complete,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Venue {
    pub name: String,
    pub address: String,
    pub city: String,
    pub time_zone: TimeZone,
    pub coordinates: Option<Coordinates>,
    pub parking_notes: String,
    pub fields: Vec<Field>,
}

impl Venue {
    /// Returns the calendar date of `timestamp` at the venue.
    pub fn get_local_date(&self, timestamp: Timestamp) -> Date {
        self.time_zone.to_datetime(timestamp).date()
    }

    /// Returns the IANA name, such as "America/Chicago".
    pub fn get_time_zone_name(&self) -> &str {
        self.time_zone.iana_name().unwrap_or("UTC")
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Coordinates {
    pub latitude: f64,
    pub longitude: f64,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct Field {
    pub id: FieldId,
    pub name: String,
}
