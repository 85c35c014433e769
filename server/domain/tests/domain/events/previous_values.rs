use homestand_domain::errors::{DomainResult, EventError};
use homestand_domain::events::PreviousValues;
use serde_json::{Value, json};

fn check_values(previous: Value) -> DomainResult<()> {
    let current = json!({
        "name": "Red Hawks",
        "fee": 5.0,
        "start": "2027-06-12T13:00:00Z",
        "poolId": null,
        "ranks": [1, 2],
        "venue": {"name": "Lakeside", "city": "Madison"},
    });
    serde_json::from_value::<PreviousValues>(previous)
        .unwrap()
        .check(&current)
}

#[test]
fn another_notation_of_the_same_value_is_not_stale() {
    for previous in [
        json!({}),
        json!({"name": " Red  Hawks "}),
        json!({"fee": 5}),
        json!({"start": "2027-06-12T08:00:00.000-05:00"}),
        json!({"poolId": null, "ranks": [1, 2]}),
        json!({"venue": {"city": "Madison"}}),
    ] {
        assert_eq!(check_values(previous.clone()), Ok(()), "{previous}");
    }
}

#[test]
fn a_different_value_is_stale_and_named() {
    for (field, value) in [
        ("name", json!("red hawks")),
        ("fee", json!(null)),
        ("start", json!("2027-06-12T13:01:00Z")),
        ("poolId", json!("a")),
        ("ranks", json!([1])),
        ("venue", json!({"city": "Verona"})),
    ] {
        let expected = EventError::StaleWrite {
            fields: vec![field.to_owned()],
        };

        assert_eq!(check_values(json!({field: value})), Err(expected.into()));
    }
}
