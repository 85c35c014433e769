//! Creation of an event and edits to its settings.

use std::collections::HashMap;

use jiff::civil::{Date, Time};
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp};
use rust_decimal::Decimal;

use super::fields::push_field;
use super::validation::{
    check_daily_hours, check_dates, parse_coordinates, parse_fee, parse_time_zone,
};
use crate::errors::{DomainResult, EventError, build_invalid_value_error};
use crate::limits::{Limit, check_range};
use crate::model::{
    DivisionId, Event, EventId, EventState, Field, GameId, GameStatus, Tournament, Venue,
};
use crate::text::{parse_line, parse_name, parse_paragraphs, require_text};

const MAX_ADDRESS_LENGTH: usize = 200;
const MAX_PARKING_NOTES_LENGTH: usize = 1_000;

/// The values of Event Setup as the director typed them.
#[derive(Clone, Debug, PartialEq)]
pub struct EventSettings {
    pub name: String,
    pub start_date: Date,
    pub end_date: Date,
    pub day_start: Time,
    pub day_end: Time,
    pub max_hours_per_day: f64,
    pub entry_fee: Option<Decimal>,
    pub gate_fee: Option<Decimal>,
    pub venue_name: String,
    pub address: String,
    pub city: String,
    pub time_zone: String,
    pub latitude: Option<f64>,
    pub longitude: Option<f64>,
    pub parking_notes: String,
}

impl From<&Event> for EventSettings {
    fn from(event: &Event) -> Self {
        let venue = &event.venue;
        Self {
            name: event.name.clone(),
            start_date: event.start_date,
            end_date: event.end_date,
            day_start: event.day_start,
            day_end: event.day_end,
            max_hours_per_day: event.max_hours_per_day,
            entry_fee: event.entry_fee,
            gate_fee: event.gate_fee,
            venue_name: venue.name.clone(),
            address: venue.address.clone(),
            city: venue.city.clone(),
            time_zone: venue.get_time_zone_name().to_owned(),
            latitude: venue.coordinates.map(|point| point.latitude),
            longitude: venue.coordinates.map(|point| point.longitude),
            parking_notes: venue.parking_notes.clone(),
        }
    }
}

/// Creates a draft.
pub fn create_event(
    id: EventId,
    code: String,
    settings: &EventSettings,
    fields: &[Field],
) -> DomainResult<Tournament> {
    let mut event = build_draft(id, code, settings)?;
    Limit::FieldCount.check(fields.len())?;
    for (index, field) in fields.iter().enumerate() {
        let name_path = format!("venue.fields.{index}.name");
        push_field(&mut event.venue.fields, field.id, &name_path, &field.name)?;
    }
    Ok(Tournament::new(event))
}

/// Replaces the settings. Games keep their wall-clock times when the time zone changes, and the
/// edit is refused if it would leave a game outside the dates or daily hours.
pub fn update_event(tournament: &mut Tournament, settings: &EventSettings) -> DomainResult<()> {
    let current = &tournament.event;
    let mut updated = Event {
        state: current.state,
        rules: current.rules.clone(),
        constraints: current.constraints.clone(),
        ..build_draft(current.id, current.code.clone(), settings)?
    };
    updated.venue.fields = current.venue.fields.clone();

    let game_ids = find_excluded_games(tournament, &updated);
    if !game_ids.is_empty() {
        return Err(EventError::GamesOutsideEventTimes { game_ids }.into());
    }
    let (old_zone, new_zone) = (&current.venue.time_zone, &updated.venue.time_zone);
    if old_zone != new_zone {
        for game in &mut tournament.games {
            for slot in game
                .time_slot
                .iter_mut()
                .chain(&mut game.previous_time_slot)
            {
                slot.start = reinterpret_time(slot.start, old_zone, new_zone)?;
            }
        }
    }
    tournament.event = updated;
    Ok(())
}

fn build_draft(id: EventId, code: String, settings: &EventSettings) -> DomainResult<Event> {
    check_dates(settings.start_date, settings.end_date)?;
    check_daily_hours(settings.day_start, settings.day_end)?;
    Ok(Event {
        id,
        name: parse_name("name", &settings.name)?,
        code,
        state: EventState::Draft,
        start_date: settings.start_date,
        end_date: settings.end_date,
        day_start: settings.day_start,
        day_end: settings.day_end,
        max_hours_per_day: check_range("maxHoursPerDay", settings.max_hours_per_day, 1.0..=24.0)?,
        entry_fee: parse_fee("entryFee", settings.entry_fee)?,
        gate_fee: parse_fee("gateFee", settings.gate_fee)?,
        venue: build_venue(settings)?,
        rules: Default::default(),
        constraints: Default::default(),
    })
}

fn build_venue(settings: &EventSettings) -> DomainResult<Venue> {
    let address = parse_line("venue.address", &settings.address, MAX_ADDRESS_LENGTH)?;
    Ok(Venue {
        name: parse_name("venue.name", &settings.venue_name)?,
        address: require_text("venue.address", address)?,
        city: parse_name("venue.city", &settings.city)?,
        time_zone: parse_time_zone(&settings.time_zone)?,
        coordinates: parse_coordinates(settings.latitude, settings.longitude)?,
        parking_notes: parse_paragraphs(
            "venue.parkingNotes",
            &settings.parking_notes,
            MAX_PARKING_NOTES_LENGTH,
        )?,
        fields: Vec::new(),
    })
}

/// Returns the games that are within the current dates or daily hours and outside those of
/// `updated`. A game that the director already moved outside them does not block the edit, and the
/// daily hours do not apply to a live or final game.
fn find_excluded_games(tournament: &Tournament, updated: &Event) -> Vec<GameId> {
    let current = &tournament.event;
    let game_minutes: HashMap<DivisionId, u16> = tournament
        .divisions
        .iter()
        .map(|division| (division.id, division.game_minutes))
        .collect();

    let mut game_ids = Vec::new();
    for game in &tournament.games {
        let Some(slot) = game.time_slot else { continue };
        let start = current.venue.time_zone.to_datetime(slot.start);
        let duration = SignedDuration::from_mins(game_minutes[&game.division_id].into());
        let has_date = |event: &Event| (event.start_date..=event.end_date).contains(&start.date());
        let has_hours = |event: &Event| {
            event.day_start <= start.time()
                && start.time().duration_until(event.day_end) >= duration
        };
        let loses_date = has_date(current) && !has_date(updated);
        let loses_hours =
            has_hours(current) && !has_hours(updated) && game.status == GameStatus::Scheduled;
        if game.status != GameStatus::Cancelled && (loses_date || loses_hours) {
            game_ids.push(game.id);
        }
    }
    game_ids
}

/// Returns the instant whose wall-clock time in `new_zone` is that of `time` in `old_zone`.
fn reinterpret_time(
    time: Timestamp,
    old_zone: &TimeZone,
    new_zone: &TimeZone,
) -> DomainResult<Timestamp> {
    new_zone
        .to_timestamp(old_zone.to_datetime(time))
        .map_err(|error| build_invalid_value_error("venue.timeZone", error.to_string()))
}
