use super::game_day::*;
use crate::fixtures::find_team;
use crate::harness::*;

const FINAL_FIELDS: [&str; 3] = ["awayTeamId", "status", "awayRuns"];

/// Owls beat Foxes 6-4 and lead Hawks 2-0 in the final.
async fn start_live_final() -> GameDay {
    let day = GameDay::start_with_bracket().await;
    day.put_score(0, build_runs(6, 4)).await.expect_success();
    day.put_score(1, json!({"homeRuns": 0, "awayRuns": 2, "isFinal": false}))
        .await
        .expect_success();
    day
}

#[tokio::test]
async fn correction_that_affects_a_live_game_names_it_and_stores_nothing() {
    let day = start_live_final().await;
    let problem = day
        .put_score(0, build_runs(4, 6))
        .await
        .expect_problem(409, "started_games_affected");
    assert_eq!(problem["gameIds"], json!([day.tournament.games[1].id]));
    assert_eq!(day.get_public_result(0).await, json!(["final", 6, 4]));
}

#[tokio::test]
async fn keep_as_played_leaves_the_live_game() {
    let day = start_live_final().await;
    let body = json!({"homeRuns": 4, "awayRuns": 6, "correctionPolicy": "keep_as_played"});
    day.put_score(0, body).await.expect_success();
    let expected = json!([find_team(&day.tournament, "Owls").id, "live", 2]);
    assert_eq!(day.get_public_values(1, &FINAL_FIELDS).await, expected);
}

#[tokio::test]
async fn game_kept_as_played_accepts_its_final_without_a_policy() {
    let day = start_live_final().await;
    let body = json!({"homeRuns": 4, "awayRuns": 6, "correctionPolicy": "keep_as_played"});
    day.put_score(0, body).await.expect_success();
    day.put_score(1, build_runs(1, 3)).await.expect_success();
    assert_eq!(day.get_public_result(1).await, json!(["final", 1, 3]));
}

#[tokio::test]
async fn replay_restarts_the_live_game_with_the_corrected_team() {
    let day = start_live_final().await;
    let body = json!({"homeRuns": 4, "awayRuns": 6, "correctionPolicy": "replay"});
    day.put_score(0, body).await.expect_success();
    let expected = json!([find_team(&day.tournament, "Foxes").id, "scheduled", null]);
    assert_eq!(day.get_public_values(1, &FINAL_FIELDS).await, expected);
}

#[tokio::test]
async fn preview_lists_the_affected_game_and_stores_nothing() {
    let day = start_live_final().await;
    let event_id = day.tournament.event.id;
    let expected = day.app.load_tournament(event_id).await;
    let change = json!({"kind": "score", "score": build_runs(4, 6)});
    let preview = day
        .post_action(0, "correction-preview", change)
        .await
        .expect_success();
    assert_eq!(
        preview["affectedGames"][0]["gameId"],
        json!(day.tournament.games[1].id)
    );
    assert_eq!(day.app.load_tournament(event_id).await, expected);
}
