use anyhow::Result;
use homestand_domain::model::{Coordinates, Event, Field, Venue};
use jiff::tz::TimeZone;
use serde_json::json;

use crate::entities::event;
use crate::event_store::{EventHead, Snapshot};
use crate::storage::values::*;

pub fn to_event_row(snapshot: &Snapshot) -> event::Model {
    let (head, event) = (snapshot.head, &snapshot.tournament.event);
    let venue = &event.venue;
    event::Model {
        id: event.id.0,
        owner_id: head.owner_id,
        generation: head.generation,
        revision: head.revision,
        notification_revision: head.notification_revision,
        created_at: to_database_time(snapshot.created_at),
        name: event.name.clone(),
        code: event.code.clone(),
        state: to_variant_name(event.state),
        start_date: to_database_date(event.start_date),
        end_date: to_database_date(event.end_date),
        day_start: to_database_time_of_day(event.day_start),
        day_end: to_database_time_of_day(event.day_end),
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
        rules: json!(event.rules),
        scheduling_constraints: json!(event.constraints),
    }
}

pub fn from_event_row(row: event::Model, fields: Vec<Field>) -> Result<(EventHead, Event)> {
    let coordinates = row.latitude.zip(row.longitude);
    let event = Event {
        id: row.id.into(),
        name: row.name,
        code: row.code,
        state: from_variant_name(row.state)?,
        start_date: from_database_date(row.start_date),
        end_date: from_database_date(row.end_date),
        day_start: from_database_time_of_day(row.day_start),
        day_end: from_database_time_of_day(row.day_end),
        max_hours_per_day: row.max_hours_per_day,
        entry_fee: row.entry_fee,
        gate_fee: row.gate_fee,
        venue: Venue {
            name: row.venue_name,
            address: row.address,
            city: row.city,
            time_zone: TimeZone::get(&row.time_zone)?,
            coordinates: coordinates.map(|(latitude, longitude)| Coordinates {
                latitude,
                longitude,
            }),
            parking_notes: row.parking_notes,
            fields,
        },
        rules: from_json(row.rules)?,
        constraints: from_json(row.scheduling_constraints)?,
    };
    let head = EventHead {
        event_id: event.id,
        owner_id: row.owner_id,
        generation: row.generation,
        state: event.state,
        revision: row.revision,
        notification_revision: row.notification_revision,
    };
    Ok((head, event))
}
