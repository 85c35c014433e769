use super::Scenario;
use crate::harness::*;

const SEND_TIME: &str = "2027-06-02T12:00:00Z";

async fn post_announcement(scenario: &Scenario, request: Value) -> Value {
    scenario
        .director
        .post(scenario.build_event_path("/announcements"), request)
        .await
        .expect_success()
}

async fn list_public_texts(scenario: &Scenario) -> Vec<Value> {
    let view = scenario
        .app
        .anonymous
        .get(scenario.build_event_path("/announcements"))
        .await
        .expect_success();
    view["announcements"]
        .as_array()
        .unwrap()
        .iter()
        .map(|announcement| announcement["text"].clone())
        .collect()
}

#[tokio::test]
async fn announcements_are_public_latest_first() {
    let scenario = Scenario::start().await;
    post_announcement(&scenario, json!({"text": "First"})).await;
    post_announcement(&scenario, json!({"text": "Second"})).await;

    assert_eq!(list_public_texts(&scenario).await, ["Second", "First"]);
}

#[tokio::test]
async fn scheduled_announcement_is_hidden_until_it_is_due() {
    let scenario = Scenario::start().await;
    post_announcement(&scenario, json!({"text": "Lunch", "sendAt": SEND_TIME})).await;
    scenario.app.run_jobs().await;

    assert!(list_public_texts(&scenario).await.is_empty());
}

#[tokio::test]
async fn job_sends_a_due_announcement() {
    let scenario = Scenario::start().await;
    post_announcement(&scenario, json!({"text": "Lunch", "sendAt": SEND_TIME})).await;
    scenario.app.clock.set(SEND_TIME.parse().unwrap());
    scenario.app.run_jobs().await;

    assert_eq!(list_public_texts(&scenario).await, ["Lunch"]);
}

#[tokio::test]
async fn deleted_announcement_is_not_listed() {
    let scenario = Scenario::start().await;
    let announcement = post_announcement(&scenario, json!({"text": "Typo"})).await;
    scenario
        .director
        .delete(format!(
            "/announcements/{}",
            announcement["id"].as_str().unwrap()
        ))
        .await
        .expect_success();

    assert!(list_public_texts(&scenario).await.is_empty());
}
