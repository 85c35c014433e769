use homestand_domain::model::{EventId, EventState};

use super::build_one_day_event;
use crate::harness::*;

async fn run_dry_run(director: &ApiClient, event_id: EventId) -> Value {
    let response = director
        .post(format!("/events/{event_id}/dry-run"), json!({}))
        .await;
    response.expect_success()
}

async fn apply_plan(director: &ApiClient, event_id: EventId, dry_run: &Value) -> TestResponse {
    let body = json!({"planHash": dry_run["planHash"]});
    director
        .post(format!("/events/{event_id}/apply"), body)
        .await
}

async fn start_with_pool_of_four(state: EventState) -> (TestApp, ApiClient, EventId) {
    let app = TestApp::start().await;
    let mut tournament = build_one_day_event(2, 1);
    tournament.event.state = state;
    let director = app.store_tournament(&tournament).await;
    (app, director, tournament.event.id)
}

fn list_games_without_update_time(view: &Value) -> Vec<Value> {
    let mut games = view["games"].as_array().unwrap().clone();
    for game in &mut games {
        game["updatedAt"].take();
    }
    games
}

#[tokio::test]
async fn acceptance_check_2_dry_run_reports_unscheduled_games_and_writes_nothing() {
    let app = TestApp::start().await;
    let tournament = build_one_day_event(5, 20);
    let event_id = tournament.event.id;
    let director = app.store_tournament(&tournament).await;

    let dry_run = run_dry_run(&director, event_id).await;

    let conflicts = dry_run["conflicts"].as_array().unwrap().iter();
    assert_eq!(dry_run["games"].as_array().unwrap().len(), 120);
    assert_eq!(
        conflicts
            .filter(|conflict| conflict["kind"] == "unscheduled_game")
            .count(),
        80
    );
    assert_eq!(app.load_tournament(event_id).await, tournament);
}

#[tokio::test]
async fn apply_on_another_instance_stores_the_games_of_the_dry_run() {
    let (app, director, event_id) = start_with_pool_of_four(EventState::Draft).await;
    let dry_run = run_dry_run(&director, event_id).await;
    let second_app = app.start_second_instance().await;
    let director = second_app.anonymous.with_session_of(&director);

    apply_plan(&director, event_id, &dry_run)
        .await
        .expect_success();

    let schedule = director
        .get(format!("/events/{event_id}/schedule"))
        .await
        .expect_success();
    assert_eq!(
        list_games_without_update_time(&schedule),
        list_games_without_update_time(&dry_run)
    );
}

#[tokio::test]
async fn apply_refuses_a_plan_computed_before_a_field_was_added() {
    let (app, director, event_id) = start_with_pool_of_four(EventState::Draft).await;
    let dry_run = run_dry_run(&director, event_id).await;
    director
        .post(
            format!("/events/{event_id}/fields"),
            json!({"name": "North"}),
        )
        .await
        .expect_success();

    apply_plan(&director, event_id, &dry_run)
        .await
        .expect_problem(409, "stale_plan");

    assert_eq!(app.load_tournament(event_id).await.games, []);
}

#[tokio::test]
async fn a_replayed_apply_succeeds_and_adds_no_games() {
    let (app, director, event_id) = start_with_pool_of_four(EventState::Draft).await;
    let dry_run = run_dry_run(&director, event_id).await;
    let director = director.with_header("Idempotency-Key", "apply-1");
    apply_plan(&director, event_id, &dry_run)
        .await
        .expect_success();

    apply_plan(&director, event_id, &dry_run)
        .await
        .expect_success();

    assert_eq!(app.load_tournament(event_id).await.games.len(), 6);
}

#[tokio::test]
async fn a_dry_run_after_apply_changes_no_games() {
    let (_app, director, event_id) = start_with_pool_of_four(EventState::Published).await;
    let dry_run = run_dry_run(&director, event_id).await;
    apply_plan(&director, event_id, &dry_run)
        .await
        .expect_success();

    assert_eq!(
        run_dry_run(&director, event_id).await["changedGameIds"],
        json!([])
    );
}

#[tokio::test]
async fn a_complete_event_refuses_a_dry_run() {
    let (_app, director, event_id) = start_with_pool_of_four(EventState::Complete).await;

    let response = director
        .post(format!("/events/{event_id}/dry-run"), json!({}))
        .await;

    response.expect_problem(409, "invalid_event_state");
}

#[tokio::test]
async fn a_draft_discards_its_games() {
    let (app, director, event_id) = start_with_pool_of_four(EventState::Draft).await;
    let dry_run = run_dry_run(&director, event_id).await;
    apply_plan(&director, event_id, &dry_run)
        .await
        .expect_success();

    director
        .delete(format!("/events/{event_id}/games"))
        .await
        .expect_success();

    assert_eq!(app.load_tournament(event_id).await.games, []);
}

#[tokio::test]
async fn a_published_event_refuses_to_discard_its_games() {
    let (_app, director, event_id) = start_with_pool_of_four(EventState::Published).await;

    let response = director.delete(format!("/events/{event_id}/games")).await;

    response.expect_problem(409, "invalid_event_state");
}

#[tokio::test]
async fn every_game_fits_after_a_remedy_is_applied() {
    let app = TestApp::start().await;
    let tournament = build_one_day_event(1, 2);
    let event_id = tournament.event.id;
    let director = app.store_tournament(&tournament).await;
    let search = director
        .post(format!("/events/{event_id}/remedy-search"), json!({}))
        .await;
    let remedy = search.expect_success()["remedies"][0].take();

    director
        .post(format!("/events/{event_id}/remedies"), remedy)
        .await
        .expect_success();

    assert_eq!(
        run_dry_run(&director, event_id).await["summary"]["unscheduledGameCount"],
        0
    );
}
