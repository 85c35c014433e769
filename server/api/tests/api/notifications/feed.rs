use super::Scenario;
use crate::harness::*;

const DEVICE_ID: &str = "6f1c2a54-8d0e-4b7a-9c3f-2e5d7a9b1c40";

fn build_follow_path(scenario: &Scenario, team_name: &str) -> String {
    scenario.build_team_path(team_name, &format!("/follows/{DEVICE_ID}"))
}

async fn follow_team(scenario: &Scenario, team_name: &str) {
    scenario
        .app
        .anonymous
        .put(build_follow_path(scenario, team_name), json!({}))
        .await
        .expect_success();
}

async fn start_with_follows(team_names: &[&str]) -> Scenario {
    let scenario = Scenario::start().await;
    for team_name in team_names {
        follow_team(&scenario, team_name).await;
    }
    scenario
}

async fn fetch_feed(scenario: &Scenario, after: u64) -> Value {
    let path = scenario.build_event_path(&format!(
        "/notifications?deviceId={DEVICE_ID}&after={after}"
    ));
    scenario.app.anonymous.get(path).await.expect_success()
}

async fn count_notifications(scenario: &Scenario, after: u64) -> usize {
    fetch_feed(scenario, after).await["notifications"]
        .as_array()
        .unwrap()
        .len()
}

#[tokio::test]
async fn acceptance_check_4_move_alerts_a_follower() {
    let scenario = start_with_follows(&["Hawks"]).await;
    scenario.move_game(1).await;

    let notification = &fetch_feed(&scenario, 0).await["notifications"][0];
    assert_eq!(notification["isAlert"], true);
    assert_eq!(notification["change"]["timeSlot"]["fieldName"], "Field 2");
}

#[tokio::test]
async fn acceptance_check_5_score_alerts_nobody() {
    let scenario = start_with_follows(&["Hawks"]).await;
    let score = json!({"homeRuns": 5, "awayRuns": 3});
    scenario
        .director
        .put(scenario.build_game_path("/score"), score)
        .await
        .expect_success();

    assert_eq!(count_notifications(&scenario, 0).await, 0);
}

#[tokio::test]
async fn follower_of_both_teams_gets_one_notification() {
    let scenario = start_with_follows(&["Hawks", "Owls"]).await;
    scenario.move_game(1).await;

    assert_eq!(count_notifications(&scenario, 0).await, 1);
}

#[tokio::test]
async fn follower_of_neither_team_gets_no_notification() {
    let scenario = start_with_follows(&["Foxes"]).await;
    scenario.move_game(1).await;

    assert_eq!(count_notifications(&scenario, 0).await, 0);
}

#[tokio::test]
async fn move_before_the_follow_is_not_delivered() {
    let scenario = Scenario::start().await;
    scenario.move_game(1).await;
    follow_team(&scenario, "Hawks").await;

    assert_eq!(count_notifications(&scenario, 0).await, 0);
}

#[tokio::test]
async fn repeated_follow_keeps_undelivered_notifications() {
    let scenario = start_with_follows(&["Hawks"]).await;
    scenario.move_game(1).await;
    follow_team(&scenario, "Hawks").await;

    assert_eq!(count_notifications(&scenario, 0).await, 1);
}

#[tokio::test]
async fn cursor_skips_delivered_notifications() {
    let scenario = start_with_follows(&["Hawks"]).await;
    scenario.move_game(1).await;
    let cursor = fetch_feed(&scenario, 0).await["revision"].as_u64().unwrap();
    scenario.move_game(2).await;

    assert_eq!(count_notifications(&scenario, cursor).await, 1);
}

#[tokio::test]
async fn unfollowed_team_is_not_delivered() {
    let scenario = start_with_follows(&["Hawks"]).await;
    scenario
        .app
        .anonymous
        .delete(build_follow_path(&scenario, "Hawks"))
        .await
        .expect_success();
    scenario.move_game(1).await;

    assert_eq!(count_notifications(&scenario, 0).await, 0);
}

#[tokio::test]
async fn replacement_team_does_not_inherit_followers() {
    let scenario = start_with_follows(&["Hawks"]).await;
    let replace_path = scenario.build_team_path("Hawks", "/replace");
    scenario
        .director
        .post(replace_path, json!({"name": "Bears"}))
        .await
        .expect_success();
    scenario.move_game(1).await;

    assert_eq!(count_notifications(&scenario, 0).await, 0);
}
