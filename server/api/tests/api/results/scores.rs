use homestand_domain::model::EventState;

use super::game_day::*;
use crate::harness::*;

#[tokio::test]
async fn score_with_defensive_outs_reaches_the_public_schedule() {
    let day = GameDay::start_with_pool().await;
    let body =
        json!({"homeRuns": 5, "awayRuns": 3, "homeDefensiveOuts": 18, "awayDefensiveOuts": 15});
    day.put_score(0, body).await.expect_success();
    let fields = [
        "status",
        "homeRuns",
        "awayRuns",
        "homeDefensiveOuts",
        "awayDefensiveOuts",
        "scoreBy",
    ];
    assert_eq!(
        day.get_public_values(0, &fields).await,
        json!(["final", 5, 3, 18, 15, "director"])
    );
}

#[tokio::test]
async fn first_score_puts_the_event_in_progress() {
    let day = GameDay::start_with_pool().await;
    day.put_score(0, build_runs(5, 3)).await.expect_success();
    let stored = day.app.load_tournament(day.tournament.event.id).await;
    assert_eq!(stored.event.state, EventState::InProgress);
}

#[tokio::test]
async fn runs_above_99_are_refused_with_the_field_name() {
    let day = GameDay::start_with_pool().await;
    let problem = day
        .put_score(0, build_runs(100, 3))
        .await
        .expect_problem(422, "out_of_range");
    assert_eq!(problem["field"], "homeRuns");
}

#[tokio::test]
async fn runs_that_are_not_integers_are_refused() {
    let day = GameDay::start_with_pool().await;
    for home_runs in [json!(1.5), json!("5"), json!(null), json!(u64::MAX)] {
        let response = day
            .put_score(0, json!({"homeRuns": home_runs, "awayRuns": 3}))
            .await;
        let problem = response.expect_problem(422, "invalid_value");
        assert!(problem["reason"].as_str().unwrap().contains("homeRuns"));
    }
}

#[tokio::test]
async fn start_makes_the_game_live() {
    let day = GameDay::start_with_pool().await;
    day.post_action(0, "start", json!({}))
        .await
        .expect_success();
    assert_eq!(day.get_public_result(0).await, json!(["live", null, null]));
}

#[tokio::test]
async fn forfeit_is_shown_with_the_forfeit_score() {
    let day = GameDay::start_with_pool().await;
    day.post_action(0, "forfeit", json!({"forfeitedBy": "away"}))
        .await
        .expect_success();
    let actual = day
        .get_public_values(0, &["forfeitedBy", "homeRuns", "awayRuns"])
        .await;
    assert_eq!(actual, json!(["away", 7, 0]));
}

#[tokio::test]
async fn reset_removes_the_score_from_the_public_schedule() {
    let day = GameDay::start_with_pool().await;
    day.put_score(0, build_runs(5, 3)).await.expect_success();
    day.post_action(0, "reset", json!({}))
        .await
        .expect_success();
    assert_eq!(
        day.get_public_result(0).await,
        json!(["scheduled", null, null])
    );
}

#[tokio::test]
async fn queued_score_does_not_replace_a_score_confirmed_since() {
    let day = GameDay::start_with_pool().await;
    day.put_score(0, build_runs(5, 3)).await.expect_success();
    let body = json!({"homeRuns": 6, "awayRuns": 3, "previous": {"confirmedRuns": null}});
    day.put_score(0, body)
        .await
        .expect_problem(409, "stale_write");
}

#[tokio::test]
async fn queued_score_replaces_a_running_score_posted_since() {
    let day = GameDay::start_with_pool().await;
    day.put_score(0, json!({"homeRuns": 1, "awayRuns": 0, "isFinal": false}))
        .await
        .expect_success();
    let body = json!({"homeRuns": 6, "awayRuns": 3, "previous": {"confirmedRuns": null}});
    day.put_score(0, body).await.expect_success();
    assert_eq!(day.get_public_result(0).await, json!(["final", 6, 3]));
}
