use homestand_domain::model::{EventState, GameStatus};

use crate::fixtures::*;
use crate::harness::*;

#[tokio::test]
async fn a_new_event_is_a_draft_with_a_share_url() {
    let app = TestApp::start().await;
    let director = app.sign_in(OWNER_EMAIL).await;

    let event = director
        .post("/events", build_event_request())
        .await
        .expect_success();

    assert_eq!(event["state"], "draft");
    assert_eq!(
        event["shareUrl"],
        format!("{PUBLIC_URL}/e/{}", event["code"].as_str().unwrap())
    );
}

#[tokio::test]
async fn publishing_makes_a_draft_public_at_once_on_every_instance() {
    let app = TestApp::start().await;
    let second = app.start_second_instance().await;
    let event = app.store_sample_event(EventState::Draft).await;
    second
        .anonymous
        .get(&event.path)
        .await
        .expect_problem(404, "not_found");

    event
        .owner
        .post(format!("{}/publish", event.path), json!({}))
        .await
        .expect_success();

    assert_eq!(
        second.anonymous.get(&event.path).await.body["state"],
        "published"
    );
}

#[tokio::test]
async fn publishing_never_moves_the_state_backward() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::InProgress).await;

    let response = event
        .owner
        .post(format!("{}/publish", event.path), json!({}))
        .await;

    response.expect_problem(409, "invalid_event_state");
}

#[tokio::test]
async fn the_job_starts_an_event_at_midnight_at_the_venue() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    for (time, expected_state) in [
        ("2027-06-11 23:59", "published"),
        ("2027-06-12 00:00", "in_progress"),
    ] {
        app.clock.set(parse_venue_time(time));

        app.run_jobs().await;

        assert_eq!(
            app.anonymous.get(&event.path).await.body["state"],
            expected_state
        );
    }
}

#[tokio::test]
async fn the_job_does_not_start_a_draft() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    app.clock.set(parse_venue_time("2027-06-12 09:00"));

    app.run_jobs().await;

    assert_eq!(event.owner.get(&event.path).await.body["state"], "draft");
}

#[tokio::test]
async fn a_draft_can_be_deleted() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;

    event.owner.delete(&event.path).await.expect_success();

    event
        .owner
        .get(&event.path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn a_published_event_cannot_be_deleted() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    event
        .owner
        .delete(&event.path)
        .await
        .expect_problem(409, "invalid_event_state");
}

#[tokio::test]
async fn a_complete_event_cannot_be_edited() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Complete).await;

    let response = event
        .owner
        .patch(&event.path, json!({"name": "Fall Classic"}))
        .await;

    response.expect_problem(409, "invalid_event_state");
}

#[tokio::test]
async fn the_list_of_owned_events_has_summary_counts() {
    let app = TestApp::start().await;
    let mut tournament = build_sample_tournament(EventState::InProgress);
    tournament.games[0].status = GameStatus::FinalUnconfirmed;
    let owner = app.store_tournament(&tournament).await;

    let list = owner.get("/me/events").await.expect_success();

    let names = [
        "divisionCount",
        "teamCount",
        "gameCount",
        "unconfirmedScoreCount",
    ];
    assert_eq!(
        names.map(|name| list["events"][0][name].clone()),
        [1, 4, 2, 1]
    );
}

#[tokio::test]
async fn the_list_of_owned_events_omits_those_of_other_directors() {
    let app = TestApp::start().await;
    app.store_sample_event(EventState::Published).await;
    let other_director = app.sign_in("other@example.com").await;

    assert_eq!(
        other_director.get("/me/events").await.body,
        json!({"events": []})
    );
}
