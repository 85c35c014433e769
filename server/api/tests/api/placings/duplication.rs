use homestand_domain::model::Tournament;
use homestand_domain::placings::close_event;

use crate::brackets::fixtures::*;
use crate::harness::*;

fn build_complete_event() -> Tournament {
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));
    play_pool_games(&mut tournament, "");
    play_bracket(&mut tournament, || true);
    close_event(&mut tournament, &[]).unwrap();
    tournament
}

fn list_names(resources: &Value) -> Vec<&Value> {
    resources
        .as_array()
        .unwrap()
        .iter()
        .map(|resource| &resource["name"])
        .collect()
}

#[tokio::test]
async fn acceptance_check_10_duplicate_is_a_draft_with_the_same_teams_and_no_games() {
    let app = TestApp::start().await;
    let original = build_complete_event();
    let director = app.store_tournament(&original).await;

    let path = format!("/events/{}/duplicate", original.event.id);
    let copy = director
        .send(Method::POST, &path, None)
        .await
        .expect_success();

    assert_eq!(copy["state"], "draft");
    assert_ne!(copy["code"], original.event.code);
    assert_eq!(list_names(&copy["divisions"]), ["12U"]);
    assert_eq!(list_names(&copy["teams"]), ["A1", "A2", "A3"]);
    assert_eq!(copy["gameCount"], 0);
}

#[tokio::test]
async fn duplicate_takes_a_name_and_a_start_date() {
    let app = TestApp::start().await;
    let original = build_complete_event();
    let director = app.store_tournament(&original).await;
    let body = json!({"name": " Fall Slam ", "startDate": "2027-09-04"});

    let copy = director
        .post(format!("/events/{}/duplicate", original.event.id), body)
        .await
        .expect_success();

    assert_eq!(
        [&copy["name"], &copy["endDate"]],
        ["Fall Slam", "2027-09-05"]
    );
}

#[tokio::test]
async fn start_date_at_the_end_of_the_calendar_is_refused() {
    let app = TestApp::start().await;
    let original = build_complete_event();
    let director = app.store_tournament(&original).await;

    let path = format!("/events/{}/duplicate", original.event.id);
    let response = director
        .post(path, json!({"startDate": "9999-12-31"}))
        .await;

    response.expect_problem(422, "out_of_range");
}
