//! The dates of an event and the start times of its divisions, in the venue's time zone.

use jiff::civil::{Date, Time};
use jiff::{Timestamp, ToSpan};
use serde::Serialize;

use crate::errors::{DomainResult, InputError};
use crate::model::{Event, EventState};

/// The time between the end of a game and the next start on its field.
pub const TURNOVER_MINUTES: u16 = 15;
pub const TURNOVER_SECONDS: i64 = TURNOVER_MINUTES as i64 * 60;

/// A half-open range of Unix seconds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize)]
pub struct Interval {
    pub start: i64,
    pub end: i64,
}

impl Interval {
    /// Converts wall-clock times at the venue.
    pub fn from_venue_times(
        event: &Event,
        date: Date,
        start: Time,
        end: Time,
    ) -> DomainResult<Self> {
        Ok(Self {
            start: resolve_venue_time(event, date, start)?.as_second(),
            end: resolve_venue_time(event, date, end)?.as_second(),
        })
    }

    pub fn overlaps(self, other: Self) -> bool {
        self.start < other.end && other.start < self.end
    }

    pub fn contains(self, other: Self) -> bool {
        self.start <= other.start && other.end <= self.end
    }

    /// Extends both ends by the turnover time.
    pub fn add_turnover(self) -> Self {
        Self {
            start: self.start - TURNOVER_SECONDS,
            end: self.end + TURNOVER_SECONDS,
        }
    }
}

/// When a game is played, excluding turnover.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize)]
pub struct GameTime {
    pub date: Date,
    pub interval: Interval,
}

impl GameTime {
    pub fn new(event: &Event, start: Timestamp, game_seconds: i64) -> Self {
        Self {
            date: event.venue.get_local_date(start),
            interval: Interval {
                start: start.as_second(),
                end: start.as_second() + game_seconds,
            },
        }
    }
}

pub fn iter_event_dates(event: &Event) -> impl Iterator<Item = Date> {
    let dates = event.start_date.series(1.day());
    dates.take_while(|date| *date <= event.end_date)
}

/// Returns `day_start` to `day_end` of each event date.
pub fn list_daily_hours(event: &Event) -> DomainResult<Vec<Interval>> {
    iter_event_dates(event)
        .map(|date| Interval::from_venue_times(event, date, event.day_start, event.day_end))
        .collect()
}

/// Returns, in order, the starts at which a game ends by `day_end`.
/// After Publish, starts before `now` are omitted.
pub fn list_starts(
    event: &Event,
    game_seconds: i64,
    now: Timestamp,
) -> DomainResult<Vec<Timestamp>> {
    let slot_seconds = (game_seconds + TURNOVER_SECONDS) as usize;
    Ok(list_daily_hours(event)?
        .into_iter()
        .flat_map(|hours| (hours.start..=hours.end - game_seconds).step_by(slot_seconds))
        .flat_map(Timestamp::from_second)
        .filter(|start| event.state == EventState::Draft || *start >= now)
        .collect())
}

pub fn convert_to_seconds(minutes: u16) -> i64 {
    i64::from(minutes) * 60
}

fn resolve_venue_time(event: &Event, date: Date, time: Time) -> DomainResult<Timestamp> {
    let timestamp = event.venue.time_zone.to_timestamp(date.to_datetime(time));
    Ok(timestamp.map_err(|error| InputError::InvalidValue {
        field: "date".to_owned(),
        reason: error.to_string(),
    })?)
}
