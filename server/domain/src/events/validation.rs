use jiff::civil::{Date, Time};
use jiff::tz::TimeZone;
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;

use crate::errors::{DomainResult, EventError, build_blank_value_error, build_invalid_value_error};
use crate::limits::{Limit, check_range};
use crate::model::{Coordinates, Tournament};

const MAX_FEE: f64 = 1_000_000.0;

pub fn check_size_limits(tournament: &Tournament) -> DomainResult<()> {
    Limit::FieldCount.check(tournament.event.venue.fields.len())?;
    Limit::DivisionCount.check(tournament.divisions.len())?;
    Limit::PoolCount.check(tournament.pools.len())?;
    Limit::TeamCount.check(tournament.teams.len())?;
    Limit::TierCount.check(tournament.tiers.len())?;
    Limit::GameCount.check(tournament.games.len())?;
    Limit::AnnouncementCount.check(tournament.announcements.len())
}

pub fn check_dates(start_date: Date, end_date: Date) -> DomainResult<()> {
    for (field, date) in [("startDate", start_date), ("endDate", end_date)] {
        check_range(field, date.year(), 1970..=2200)?;
    }
    let Ok(day_difference) = usize::try_from((end_date - start_date).get_days()) else {
        let field = "endDate".to_owned();
        return Err(EventError::EndBeforeStart { field }.into());
    };
    Limit::DayCount.check(day_difference + 1)
}

pub(super) fn check_daily_hours(day_start: Time, day_end: Time) -> DomainResult<()> {
    for (field, time) in [("dayStart", day_start), ("dayEnd", day_end)] {
        if time.second() != 0 || time.subsec_nanosecond() != 0 {
            return Err(build_invalid_value_error(field, "expected whole minutes"));
        }
    }
    if day_end <= day_start {
        let field = "dayEnd".to_owned();
        return Err(EventError::EndBeforeStart { field }.into());
    }
    Ok(())
}

pub(super) fn parse_fee(field: &str, fee: Option<Decimal>) -> DomainResult<Option<Decimal>> {
    let Some(fee) = fee else { return Ok(None) };
    check_range(field, fee.to_f64().unwrap_or(f64::MAX), 0.0..=MAX_FEE)?;
    Ok(Some(fee.round_dp(2)))
}

pub(super) fn parse_time_zone(name: &str) -> DomainResult<TimeZone> {
    TimeZone::get(name.trim())
        .ok()
        .filter(|time_zone| time_zone.iana_name().is_some())
        .ok_or_else(|| {
            build_invalid_value_error("venue.timeZone", "expected an IANA time zone name")
        })
}

pub(super) fn parse_coordinates(
    latitude: Option<f64>,
    longitude: Option<f64>,
) -> DomainResult<Option<Coordinates>> {
    match (latitude, longitude) {
        (None, None) => Ok(None),
        (Some(latitude), Some(longitude)) => Ok(Some(Coordinates {
            latitude: check_range("venue.lat", latitude, -90.0..=90.0)?,
            longitude: check_range("venue.lng", longitude, -180.0..=180.0)?,
        })),
        (None, Some(_)) => Err(build_blank_value_error("venue.lat")),
        (Some(_), None) => Err(build_blank_value_error("venue.lng")),
    }
}
