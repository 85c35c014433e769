use homestand_domain::model::EventState;

use crate::harness::*;

#[tokio::test]
async fn an_invalid_value_is_refused_with_its_field() {
    let app = TestApp::start().await;
    let director = app.sign_in(OWNER_EMAIL).await;
    for (field, value, expected_code) in [
        ("name", json!("  "), "blank_value"),
        ("name", json!("x".repeat(101)), "text_too_long"),
        ("startDate", json!("2027-02-30"), "invalid_value"),
        ("startDate", json!("0027-06-12"), "out_of_range"),
        ("endDate", json!("2027-06-11"), "end_before_start"),
        ("dayEnd", json!("08:00"), "end_before_start"),
        ("venue.timeZone", json!("Central"), "invalid_value"),
        ("venue.fields.1.name", json!(""), "blank_value"),
        ("venue.fields.1.name", json!(2), "invalid_value"),
    ] {
        let mut request = build_event_request();
        *request
            .pointer_mut(&format!("/{}", field.replace('.', "/")))
            .unwrap() = value;

        let problem = director
            .post("/events", request)
            .await
            .expect_problem(422, expected_code);

        assert_eq!(problem["field"], field);
    }
}

#[tokio::test]
async fn an_edit_changes_only_the_values_that_it_names() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let mut expected = event.tournament;
    expected.event.venue.parking_notes = "North lot\nCash only".into();

    let request = json!({"venue": {"parkingNotes": "North lot \r\nCash only\r\n"}});
    event
        .owner
        .patch(&event.path, request)
        .await
        .expect_success();

    assert_eq!(app.load_tournament(expected.event.id).await, expected);
}

#[tokio::test]
async fn null_clears_a_fee() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let fees = json!({"entryFee": 425, "gateFee": 7.35});
    event.owner.patch(&event.path, fees).await.expect_success();

    let view = event
        .owner
        .patch(&event.path, json!({"entryFee": null}))
        .await
        .expect_success();

    assert_eq!(
        json!([view["entryFee"], view["gateFee"]]),
        json!([null, 7.35])
    );
}

#[tokio::test]
async fn an_edit_of_a_value_that_has_since_changed_is_stale() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let previous = json!({"name": event.tournament.event.name, "dayStart": "08:00"});
    let first_edit = json!({"name": "Fall Classic", "previous": previous});
    event
        .owner
        .patch(&event.path, first_edit)
        .await
        .expect_success();

    let second_edit = json!({"name": "Spring Open", "previous": previous});
    let response = event.owner.patch(&event.path, second_edit).await;

    assert_eq!(
        response.expect_problem(409, "stale_write")["fields"],
        json!(["name"])
    );
}
