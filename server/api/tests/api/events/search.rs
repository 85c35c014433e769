use homestand_domain::model::{EventId, EventState, Tournament};
use jiff::civil::{Date, date};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use crate::fixtures::*;
use crate::harness::*;

async fn search_events(client: &ApiClient, query: &str) -> Value {
    let query: String = byte_serialize(query.as_bytes()).collect();
    client
        .get(format!("/events?q={query}"))
        .await
        .expect_success()
}

async fn count_results(client: &ApiClient, query: &str) -> usize {
    search_events(client, query).await["events"]
        .as_array()
        .unwrap()
        .len()
}

async fn start_with_searchable_event() -> TestApp {
    let mut tournament = build_sample_tournament(EventState::Published);
    tournament.teams[0].name = "Peñasco Red Hawks".into();
    tournament.teams[0].club = "O’Brien Athletics".into();
    tournament.teams[0].city = "St. Louis".into();
    tournament.teams[1].name = "100% <b>Heat</b> 🔥".into();
    let app = TestApp::start().await;
    app.store_tournament(&tournament).await;
    app
}

fn build_numbered_event(number: u128, date: Date) -> Tournament {
    let mut tournament = build_tournament(0);
    let event = &mut tournament.event;
    event.id = EventId(Uuid::from_u128(number));
    event.code = format!("{number:06}");
    event.state = EventState::Published;
    (event.start_date, event.end_date) = (date, date);
    tournament
}

#[tokio::test]
async fn acceptance_check_1_searching_for_the_code_of_a_draft_finds_nothing() {
    let app = TestApp::start().await;
    let director = app.sign_in(OWNER_EMAIL).await;
    let event = director
        .post("/events", build_event_request())
        .await
        .expect_success();
    let code = event["code"].as_str().unwrap();

    assert_eq!(count_results(&app.anonymous, code).await, 0);

    director
        .post(get_event_path(&event) + "/publish", json!({}))
        .await
        .expect_success();
    assert_eq!(count_results(&app.anonymous, code).await, 1);
}

#[tokio::test]
async fn no_query_finds_a_draft() {
    let app = TestApp::start().await;
    app.store_sample_event(EventState::Draft).await;
    for query in ["", "lakeside", "hawks", "madison"] {
        assert_eq!(count_results(&app.anonymous, query).await, 0, "{query}");
    }
}

#[tokio::test]
async fn search_matches_names_as_people_type_them() {
    let app = start_with_searchable_event().await;
    for query in [
        "",
        "summer slam",
        "Madison, WI",
        " k7m-4qx ",
        "PENASCO",
        "red haw",
        "obrien",
        "O'Brien",
        "st louis",
        "St. Louis Hawks",
        "100%",
        "<b>Heat",
        "🔥",
    ] {
        assert_eq!(count_results(&app.anonymous, query).await, 1, "{query}");
    }
}

#[tokio::test]
async fn wildcards_and_unrelated_words_match_nothing() {
    let app = start_with_searchable_event().await;
    for query in [
        "%",
        "_",
        "\\",
        "h_wks",
        "h%x",
        "' OR 1=1 --",
        "tigers",
        "red tigers",
    ] {
        assert_eq!(count_results(&app.anonymous, query).await, 0, "{query}");
    }
}

#[tokio::test]
async fn a_result_names_the_matching_teams() {
    let app = start_with_searchable_event().await;

    let results = search_events(&app.anonymous, "hawks").await;

    assert_eq!(
        results["events"][0]["matchingTeamNames"],
        json!(["Peñasco Red Hawks"])
    );
}

#[tokio::test]
async fn search_follows_a_rename() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    event
        .owner
        .patch(&event.path, json!({"name": "Fall Classic"}))
        .await
        .expect_success();

    assert_eq!(count_results(&app.anonymous, "classic").await, 1);
    assert_eq!(count_results(&app.anonymous, "slam").await, 0);
}

#[tokio::test]
async fn old_events_do_not_displace_the_coming_weekend() {
    let app = TestApp::start().await;
    for number in 0..25 {
        app.store_tournament(&build_numbered_event(number, date(2026, 6, 6)))
            .await;
    }
    let upcoming = build_numbered_event(25, date(2027, 6, 5));
    app.store_tournament(&upcoming).await;

    let results = search_events(&app.anonymous, "lakeside").await;

    assert_eq!(results["events"][0]["id"], json!(upcoming.event.id));
    assert_eq!(results["hasMore"], true);
}
