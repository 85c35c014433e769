use super::build_one_day_event;
use crate::harness::*;

#[tokio::test]
async fn an_update_replaces_only_the_values_that_it_contains() {
    let app = TestApp::start().await;
    let mut tournament = build_one_day_event(2, 1);
    tournament.event.constraints.max_consecutive_games = 1;
    let director = app.store_tournament(&tournament).await;
    let path = format!("/events/{}/constraints", tournament.event.id);
    let closures = json!([{
        "fieldId": tournament.event.venue.fields[0].id,
        "period": {"date": "2027-06-12", "start": "08:00", "end": "12:00"},
    }]);

    director
        .patch(&path, json!({"fieldClosures": closures}))
        .await
        .expect_success();

    let view = director.get(&path).await.expect_success();
    assert_eq!(view["constraints"]["fieldClosures"], closures);
    assert_eq!(view["constraints"]["maxConsecutiveGames"], 1);
}

#[tokio::test]
async fn an_update_of_an_outdated_value_is_refused() {
    let app = TestApp::start().await;
    let tournament = build_one_day_event(2, 1);
    let director = app.store_tournament(&tournament).await;
    let body = json!({"maxConsecutiveGames": 3, "previous": {"maxConsecutiveGames": 1}});

    let response = director
        .patch(format!("/events/{}/constraints", tournament.event.id), body)
        .await;

    response.expect_problem(409, "stale_write");
}
