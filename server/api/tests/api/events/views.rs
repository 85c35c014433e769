use std::io::read_to_string;

use homestand_domain::model::EventState;

use crate::fixtures::*;
use crate::harness::*;

#[tokio::test]
async fn an_event_code_in_any_case_returns_the_event_view() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    let view = app
        .anonymous
        .get("/event-codes/k7m4qx")
        .await
        .expect_success();

    assert_eq!(view, app.anonymous.get(&event.path).await.body);
}

#[tokio::test]
async fn the_schedule_is_ordered_by_start_then_field_with_unscheduled_games_last() {
    let app = TestApp::start().await;
    let mut tournament = build_sample_tournament(EventState::Published);
    add_pool_game(&mut tournament, "Hawks", "Foxes");
    add_pool_game(&mut tournament, "Owls", "Bears");
    let expected_ids: Vec<_> = tournament.games.iter().rev().map(|game| game.id).collect();
    set_time_slot(&mut tournament, expected_ids[0], 0, "2027-06-12 08:00");
    set_time_slot(&mut tournament, expected_ids[1], 1, "2027-06-12 08:00");
    set_time_slot(&mut tournament, expected_ids[2], 0, "2027-06-12 09:45");
    tournament.games[0].time_slot = None;
    app.store_tournament(&tournament).await;

    let schedule = app
        .anonymous
        .get(format!("/events/{}/schedule", tournament.event.id))
        .await;

    let games = schedule.body["games"].as_array().unwrap();
    let actual_ids: Value = games.iter().map(|game| game["id"].clone()).collect();
    assert_eq!(actual_ids, json!(expected_ids));
}

#[tokio::test]
async fn an_etag_matches_until_the_event_changes() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let headers = app.anonymous.get(&event.path).await.headers;
    let client = app
        .anonymous
        .with_header("If-None-Match", headers["etag"].to_str().unwrap());
    assert_eq!(
        client.get(&event.path).await.status,
        StatusCode::NOT_MODIFIED
    );

    event
        .add_field(&event.owner, "Annex")
        .await
        .expect_success();

    assert_eq!(client.get(&event.path).await.status, StatusCode::OK);
}

#[tokio::test]
async fn brotli_is_preferred() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let client = app
        .anonymous
        .with_header("Accept-Encoding", "gzip, deflate, br");

    let response = client.get(&event.path).await;

    assert_eq!(response.headers["content-encoding"], "br");
    let text = read_to_string(brotli::Decompressor::new(&*response.bytes, 4096)).unwrap();
    assert_eq!(text, app.anonymous.get(&event.path).await.text);
}

#[tokio::test]
async fn gzip_is_used_when_the_client_excludes_brotli() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let client = app
        .anonymous
        .with_header("Accept-Encoding", "br;q=0, gzip;q=0.5");

    let response = client.get(&event.path).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
    let text = read_to_string(flate2::read::GzDecoder::new(&*response.bytes)).unwrap();
    assert_eq!(text, app.anonymous.get(&event.path).await.text);
}

#[tokio::test]
async fn a_response_to_the_owner_must_not_be_stored() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    for path in [&event.path, "/me/events"] {
        assert_eq!(
            event.owner.get(path).await.headers["cache-control"],
            "no-store"
        );
    }
}

#[tokio::test]
async fn a_draft_that_its_owner_has_cached_stays_private() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    for path in [&event.path, "/event-codes/K7M4QX"] {
        event.owner.get(path).await.expect_success();

        app.anonymous
            .get(path)
            .await
            .expect_problem(404, "not_found");
    }
}

#[tokio::test]
async fn a_reused_event_id_does_not_expose_the_cached_view_of_the_deleted_draft() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    event.owner.get(&event.path).await.expect_success();
    event.owner.delete(&event.path).await.expect_success();
    let mut request = build_event_request();
    request["id"] = json!(event.tournament.event.id);

    event.owner.post("/events", request).await.expect_success();

    assert_eq!(event.owner.get(&event.path).await.body["teams"], json!([]));
}
