use homestand_domain::model::EventState;

use crate::brackets::fixtures::*;
use crate::harness::*;

#[tokio::test]
async fn acceptance_check_11_close_is_blocked_and_names_the_missing_placing() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let event_id = tournament.event.id;

    let response = director
        .post(format!("/events/{event_id}/close"), json!({}))
        .await;

    let expected = json!({
        "divisionId": tournament.divisions[0].id,
        "divisionName": "12U",
        "tierId": tournament.tiers[0].id,
        "tierName": "Gold",
        "place": 1,
    });
    assert_eq!(
        response.expect_problem(409, "missing_placing")["placings"][0],
        expected
    );
    assert_eq!(
        app.load_tournament(event_id).await.event.state,
        EventState::InProgress
    );
}

#[tokio::test]
async fn close_without_a_body_publishes_the_decided_placings() {
    let app = TestApp::start().await;
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S2");
    let director = app.store_tournament(&tournament).await;
    let event_id = tournament.event.id;

    let event = director
        .send(Method::POST, &format!("/events/{event_id}/close"), None)
        .await
        .expect_success();

    let view = app
        .anonymous
        .get(format!("/events/{event_id}/placings"))
        .await
        .expect_success();
    assert_eq!(event["state"], "complete");
    assert_eq!(view["placings"][0]["teamId"], json!(tournament.teams[1].id));
}

#[tokio::test]
async fn shared_first_place_gives_a_bracket_two_champions() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let (event_id, tier) = (tournament.event.id, &tournament.tiers[0]);
    let team_ids = [tournament.teams[0].id, tournament.teams[1].id];
    let placings = team_ids.map(|team_id| {
        json!({"divisionId": tier.division_id, "tierId": tier.id, "place": 1, "teamId": team_id})
    });

    director
        .post(
            format!("/events/{event_id}/close"),
            json!({"placings": placings}),
        )
        .await
        .expect_success();

    let view = app
        .anonymous
        .get(format!("/events/{event_id}/brackets"))
        .await
        .expect_success();
    assert_eq!(
        view["divisions"][0]["tiers"][0]["championTeamIds"],
        json!(team_ids)
    );
}

#[tokio::test]
async fn proposal_lists_suggestions_and_the_games_that_close_would_cancel() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;

    let path = format!("/events/{}/placing-proposal", tournament.event.id);
    let proposal = director.get(path).await.expect_success();

    let expected = json!({"place": 1, "teamId": tournament.teams[0].id, "isDecided": false});
    assert_eq!(proposal["groups"][0]["placings"][0], expected);
    assert_eq!(
        proposal["unfinishedGameIds"],
        json!([tournament.games[0].id])
    );
}
