use homestand_domain::events::EventSettings;
use homestand_domain::model::{DEFAULT_MAX_HOURS_PER_DAY, EventId, FieldId};
use jiff::civil::{Date, Time};
use rust_decimal::Decimal;
use serde_with::rust::double_option;

use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateEventRequest {
    pub id: Option<EventId>,
    name: String,
    start_date: Date,
    end_date: Date,
    #[schema(value_type = String, example = "08:00")]
    day_start: Time,
    #[schema(value_type = String, example = "20:00")]
    day_end: Time,
    /// Defaults to 10.
    max_hours_per_day: Option<f64>,
    entry_fee: Option<Decimal>,
    gate_fee: Option<Decimal>,
    pub venue: CreateVenueRequest,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateVenueRequest {
    name: String,
    address: String,
    city: String,
    #[schema(example = "America/Chicago")]
    time_zone: String,
    lat: Option<f64>,
    lng: Option<f64>,
    parking_notes: Option<String>,
    pub fields: Vec<CreateFieldRequest>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateFieldRequest {
    pub id: Option<FieldId>,
    pub name: String,
}

/// An omitted value stays unchanged. Null clears a fee or the coordinates.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateEventRequest {
    name: Option<String>,
    start_date: Option<Date>,
    end_date: Option<Date>,
    #[schema(value_type = Option<String>, example = "08:00")]
    day_start: Option<Time>,
    #[schema(value_type = Option<String>, example = "20:00")]
    day_end: Option<Time>,
    max_hours_per_day: Option<f64>,
    #[serde(default, with = "double_option")]
    entry_fee: Option<Option<Decimal>>,
    #[serde(default, with = "double_option")]
    gate_fee: Option<Option<Decimal>>,
    #[serde(default)]
    venue: UpdateVenueRequest,
    #[serde(default)]
    pub previous: PreviousValues,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateVenueRequest {
    name: Option<String>,
    address: Option<String>,
    city: Option<String>,
    time_zone: Option<String>,
    #[serde(default, with = "double_option")]
    lat: Option<Option<f64>>,
    #[serde(default, with = "double_option")]
    lng: Option<Option<f64>>,
    parking_notes: Option<String>,
}

impl From<CreateEventRequest> for EventSettings {
    fn from(request: CreateEventRequest) -> Self {
        let venue = request.venue;
        Self {
            name: request.name,
            start_date: request.start_date,
            end_date: request.end_date,
            day_start: request.day_start,
            day_end: request.day_end,
            max_hours_per_day: request
                .max_hours_per_day
                .unwrap_or(DEFAULT_MAX_HOURS_PER_DAY),
            entry_fee: request.entry_fee,
            gate_fee: request.gate_fee,
            venue_name: venue.name,
            address: venue.address,
            city: venue.city,
            time_zone: venue.time_zone,
            latitude: venue.lat,
            longitude: venue.lng,
            parking_notes: venue.parking_notes.unwrap_or_default(),
        }
    }
}

impl UpdateEventRequest {
    pub fn merge_into(self, current: EventSettings) -> EventSettings {
        let venue = self.venue;
        EventSettings {
            name: self.name.unwrap_or(current.name),
            start_date: self.start_date.unwrap_or(current.start_date),
            end_date: self.end_date.unwrap_or(current.end_date),
            day_start: self.day_start.unwrap_or(current.day_start),
            day_end: self.day_end.unwrap_or(current.day_end),
            max_hours_per_day: self.max_hours_per_day.unwrap_or(current.max_hours_per_day),
            entry_fee: self.entry_fee.unwrap_or(current.entry_fee),
            gate_fee: self.gate_fee.unwrap_or(current.gate_fee),
            venue_name: venue.name.unwrap_or(current.venue_name),
            address: venue.address.unwrap_or(current.address),
            city: venue.city.unwrap_or(current.city),
            time_zone: venue.time_zone.unwrap_or(current.time_zone),
            latitude: venue.lat.unwrap_or(current.latitude),
            longitude: venue.lng.unwrap_or(current.longitude),
            parking_notes: venue.parking_notes.unwrap_or(current.parking_notes),
        }
    }
}
