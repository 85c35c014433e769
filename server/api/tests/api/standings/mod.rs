use homestand_domain::model::{EventState, Tournament};

use crate::fixtures::*;
use crate::harness::*;

type GameResult = (&'static str, u8, &'static str, u8);

const UNBREAKABLE_TIE: [GameResult; 3] = [("A", 1, "B", 0), ("B", 1, "C", 0), ("C", 1, "A", 0)];

fn build_played_pool(team_names: &[&str], results: &[GameResult]) -> Tournament {
    let mut tournament = build_tournament(1);
    tournament.event.state = EventState::InProgress;
    let division_id = add_division(&mut tournament, "12U");
    add_pool(&mut tournament, division_id, "Pool A", team_names);
    for &(home_name, home_runs, away_name, away_runs) in results {
        let game_id = add_pool_game(&mut tournament, home_name, away_name);
        set_final_score(&mut tournament, game_id, home_runs, away_runs);
    }
    tournament
}

/// Formats each row as "<rank> <team name> <criterion>".
fn format_rows(tournament: &Tournament, ranking: &Value) -> Vec<String> {
    let rows = ranking["rows"].as_array().unwrap().iter();
    rows.map(|row| {
        let team_id = serde_json::from_value(row["teamId"].clone()).unwrap();
        let name = &tournament.get_team(team_id).unwrap().name;
        let criterion = row["tiebreaker"]["criterion"].as_str().unwrap_or("-");
        format!("{} {name} {criterion}", row["rank"])
    })
    .collect()
}

async fn get_public_rows(client: &ApiClient, tournament: &Tournament) -> Vec<String> {
    let path = format!("/events/{}/standings", tournament.event.id);
    format_rows(
        tournament,
        &client.get(path).await.expect_success()["pools"][0],
    )
}

async fn post_coin_flip(
    director: &ApiClient,
    tournament: &Tournament,
    method: &str,
) -> TestResponse {
    let body = json!({
        "divisionId": tournament.divisions[0].id,
        "criterion": "coin_flip",
        "teamIds": (["C", "A", "B"].map(|name| find_team(tournament, name).id)),
        "method": method,
    });
    director
        .post(format!("/events/{}/rulings", tournament.event.id), body)
        .await
}

async fn post_what_if(app: &TestApp, tournament: &Tournament) -> Value {
    let scores = json!([{"gameId": tournament.games[2].id, "homeRuns": 6, "awayRuns": 5}]);
    let path = format!("/pools/{}/what-if", tournament.pools[0].id);
    app.anonymous
        .post(path, json!({"scores": scores}))
        .await
        .expect_success()
}

fn build_pool_with_remaining_game() -> Tournament {
    let mut tournament = build_played_pool(&["A", "B", "C"], &[("A", 5, "B", 2), ("B", 4, "C", 1)]);
    add_pool_game(&mut tournament, "C", "A");
    tournament
}

#[tokio::test]
async fn acceptance_check_8_higher_of_two_tied_teams_cites_head_to_head() {
    let results = [
        ("B", 9, "A", 8),
        ("A", 1, "C", 0),
        ("A", 1, "D", 0),
        ("B", 9, "C", 8),
        ("D", 9, "B", 0),
        ("C", 0, "D", 0),
    ];
    let tournament = build_played_pool(&["A", "B", "C", "D"], &results);
    let app = TestApp::start().await;
    app.store_tournament(&tournament).await;

    let rows = get_public_rows(&app.anonymous, &tournament).await;

    assert_eq!(
        rows,
        ["1 B head_to_head", "2 A head_to_head", "3 D -", "4 C -"]
    );
}

#[tokio::test]
async fn unbreakable_tie_is_listed_for_the_director() {
    let tournament = build_played_pool(&["A", "B", "C"], &UNBREAKABLE_TIE);
    let app = TestApp::start().await;
    let director = app.store_tournament(&tournament).await;

    let body = director
        .get(format!("/events/{}/rulings", tournament.event.id))
        .await
        .expect_success();

    assert_eq!(body["cases"][0]["criterion"], "coin_flip");
    assert_eq!(body["cases"][0]["method"], Value::Null);
}

#[tokio::test]
async fn recorded_coin_flip_orders_the_public_standings() {
    let tournament = build_played_pool(&["A", "B", "C"], &UNBREAKABLE_TIE);
    let app = TestApp::start().await;
    let director = app.store_tournament(&tournament).await;

    post_coin_flip(&director, &tournament, "recorded")
        .await
        .expect_success();

    assert_eq!(
        get_public_rows(&app.anonymous, &tournament).await,
        ["1 C coin_flip", "2 A coin_flip", "3 B coin_flip"]
    );
}

#[tokio::test]
async fn recorded_coin_flip_survives_a_server_restart() {
    let tournament = build_played_pool(&["A", "B", "C"], &UNBREAKABLE_TIE);
    let app = TestApp::start().await;
    let director = app.store_tournament(&tournament).await;
    let mut server = ServerProcess::start(&app.database, "info").await;
    let client = server.anonymous.with_session_of(&director);
    post_coin_flip(&client, &tournament, "recorded")
        .await
        .expect_success();

    server.child.kill().await.unwrap();
    let restarted = ServerProcess::start(&app.database, "info").await;

    assert_eq!(
        get_public_rows(&restarted.anonymous, &tournament).await,
        ["1 C coin_flip", "2 A coin_flip", "3 B coin_flip"]
    );
}

#[tokio::test]
async fn drawn_order_is_stored_in_the_database() {
    let tournament = build_played_pool(&["A", "B", "C"], &UNBREAKABLE_TIE);
    let app = TestApp::start().await;
    let director = app.store_tournament(&tournament).await;

    let body = post_coin_flip(&director, &tournament, "random_draw")
        .await
        .expect_success();

    let stored = app.load_tournament(tournament.event.id).await;
    assert_eq!(
        json!(stored.rulings[0].team_ids),
        body["cases"][0]["teamIds"]
    );
}

#[tokio::test]
async fn what_if_returns_the_order_and_tiebreaker() {
    let tournament = build_pool_with_remaining_game();
    let app = TestApp::start().await;
    app.store_tournament(&tournament).await;

    let body = post_what_if(&app, &tournament).await;

    assert_eq!(
        format_rows(&tournament, &body["ranking"]),
        ["1 B runs_allowed", "2 A runs_allowed", "3 C runs_allowed"]
    );
}

#[tokio::test]
async fn what_if_stores_nothing() {
    let tournament = build_pool_with_remaining_game();
    let app = TestApp::start().await;
    app.store_tournament(&tournament).await;
    let expected = app.load_tournament(tournament.event.id).await;

    post_what_if(&app, &tournament).await;

    assert_eq!(app.load_tournament(tournament.event.id).await, expected);
}
