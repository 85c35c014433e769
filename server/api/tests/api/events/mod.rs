mod lifecycle;

use crate::harness::*;

/// Returns a request with only the required values.
pub fn build_create_request() -> Value {
    json!({
        "name": "Lakeside Summer Slam",
        "startDate": "2027-06-12",
        "endDate": "2027-06-13",
        "dayStart": "08:00",
        "dayEnd": "20:00",
        "venue": {
            "name": "Lakeside Sports Park",
            "address": "400 Park Road",
            "city": "Madison, WI",
            "timeZone": "America/Chicago",
            "fields": [{"name": "Field 1"}, {"name": "Field 2"}],
        },
    })
}

/// Returns the path of the event that a response describes.
pub fn get_event_path(event: &Value) -> String {
    format!("/events/{}", event["id"].as_str().unwrap())
}
