use homestand_domain::model::*;

use super::fixtures::*;
use crate::fixtures::find_team;
use crate::harness::*;

async fn get_public_game(app: &TestApp, tournament: &Tournament, label: &str) -> Value {
    let path = format!("/events/{}/brackets", tournament.event.id);
    let view = app.anonymous.get(path).await.expect_success();
    let games = view["divisions"][0]["tiers"][0]["games"]
        .as_array()
        .unwrap();
    games
        .iter()
        .find(|game| game["label"] == label)
        .unwrap()
        .clone()
}

#[tokio::test]
async fn acceptance_check_3_slot_without_a_result_names_its_source_game() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(8, SINGLE_ELIMINATION);
    app.store_tournament(&tournament).await;

    let game = get_public_game(&app, &tournament, "W2-2").await;

    assert_eq!(game["homeSource"], "Winner of W1-3");
    assert_eq!(game["homeTeamId"], Value::Null);
}

#[tokio::test]
async fn cancelling_the_last_open_pool_game_fills_the_bracket() {
    let app = TestApp::start().await;
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));
    set_pool_result(&mut tournament, "A1 v A2", 5, 4);
    set_pool_result(&mut tournament, "A1 v A3", 9, 0);
    let director = app.store_tournament(&tournament).await;

    let path = format!("/games/{}/cancel", tournament.games[2].id);
    director.post(path, json!({})).await.expect_success();

    let game = get_public_game(&app, &tournament, "W1-1").await;
    assert_eq!(game["awayTeamId"], json!(find_team(&tournament, "A2").id));
}

#[tokio::test]
async fn assigned_team_is_public_and_locked() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let team_id = find_team(&tournament, "S3").id;

    let path = format!("/games/{}/bracket-slot", find_game(&tournament, "W2-1").id);
    director
        .put(path, json!({"side": "away", "teamId": team_id}))
        .await
        .expect_success();

    let game = get_public_game(&app, &tournament, "W2-1").await;
    assert_eq!(game["awayTeamId"], json!(team_id));
    assert_eq!(game["awaySlot"]["isLocked"], true);
}

#[tokio::test]
async fn assignment_is_refused_if_its_side_has_another_source() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;

    let path = format!("/games/{}/bracket-slot", find_game(&tournament, "W2-1").id);
    let body = json!({
        "side": "away",
        "teamId": find_team(&tournament, "S3").id,
        "previous": {"awaySource": "Seed 1"},
    });
    let response = director.put(path, body).await;

    response.expect_problem(409, "stale_write");
}

#[tokio::test]
async fn null_team_returns_a_slot_to_its_source() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let path = format!("/games/{}/bracket-slot", find_game(&tournament, "W2-1").id);
    let body = json!({"side": "away", "teamId": find_team(&tournament, "S3").id});
    director.put(&path, body).await.expect_success();

    let game = director
        .put(&path, json!({"side": "away", "teamId": null}))
        .await
        .expect_success();

    assert_eq!(game["awayTeamId"], Value::Null);
}

#[tokio::test]
async fn pool_game_has_no_slot_to_assign() {
    let app = TestApp::start().await;
    let tournament = build_pooled_division(&[3]);
    let director = app.store_tournament(&tournament).await;
    let body = json!({"side": "away", "teamId": find_team(&tournament, "A3").id});

    let response = director
        .put(
            format!("/games/{}/bracket-slot", tournament.games[0].id),
            body,
        )
        .await;

    response.expect_problem(409, "not_bracket_game");
}

#[tokio::test]
async fn new_tiebreakers_keep_a_started_game_as_played() {
    let app = TestApp::start().await;
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));
    // Runs allowed order the teams A2, A1, A3, and run differential orders them A1, A2, A3.
    set_pool_result(&mut tournament, "A1 v A2", 5, 2);
    set_pool_result(&mut tournament, "A2 v A3", 4, 1);
    set_pool_result(&mut tournament, "A1 v A3", 5, 6);
    play_pool_games(&mut tournament, "");
    find_game_mut(&mut tournament, "W1-1").status = GameStatus::Live;
    let director = app.store_tournament(&tournament).await;

    let procedure = json!({
        "primaryOrder": {"kind": "wins"},
        "steps": [{"criterion": "run_diff"}, {"criterion": "coin_flip"}],
        "separation": "whole_group",
        "afterSeparation": "restart",
    });
    let path = format!("/events/{}/tiebreakers", tournament.event.id);
    director
        .put(path, json!({"procedure": procedure}))
        .await
        .expect_success();

    let game = get_public_game(&app, &tournament, "W1-1").await;
    assert_eq!(game["homeTeamId"], json!(find_team(&tournament, "A2").id));
    assert_eq!(game["homeSlot"]["isLocked"], true);
}

#[tokio::test]
async fn higher_seed_from_the_lower_row_is_stored_as_the_home_team() {
    let app = TestApp::start().await;
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S4");
    let director = app.store_tournament(&tournament).await;

    let path = format!("/games/{}/score", find_game(&tournament, "W1-2").id);
    director
        .put(path, json!({"homeRuns": 6, "awayRuns": 4}))
        .await
        .expect_success();

    let game = get_public_game(&app.start_second_instance().await, &tournament, "W2-1").await;
    assert_eq!(game["homeTeamId"], json!(find_team(&tournament, "S2").id));
    assert_eq!(game["homeSource"], "Winner of W1-2");
    assert_eq!(game["homeSlot"]["isSwapped"], true);
}
