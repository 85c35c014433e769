use homestand_domain::model::{EventState, GameStatus, Tournament};

use super::build_two_pool_draft;
use crate::fixtures::*;
use crate::harness::*;

fn build_published_event() -> Tournament {
    let mut tournament = build_two_pool_draft();
    tournament.event.state = EventState::Published;
    let game_id = add_pool_game(&mut tournament, "Hawks", "Owls");
    set_time_slot(&mut tournament, game_id, 0, "2027-06-12 08:00");
    tournament
}

fn build_hawks_path(tournament: &Tournament) -> String {
    format!("/teams/{}", find_team(tournament, "Hawks").id)
}

#[tokio::test]
async fn duplicate_team_name_is_refused_with_its_field() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;

    let body = json!({"divisionId": tournament.divisions[0].id, "name": "hawks"});
    let response = director
        .post(format!("/events/{}/teams", tournament.event.id), body)
        .await;

    assert_eq!(
        response.expect_problem(409, "duplicate_name")["field"],
        "name"
    );
}

#[tokio::test]
async fn team_moves_to_another_pool() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;
    let pool_id = tournament.pools[1].id;

    director
        .patch(build_hawks_path(&tournament), json!({"poolId": pool_id}))
        .await
        .expect_success();

    let stored = app.load_tournament(tournament.event.id).await;
    assert_eq!(find_team(&stored, "Hawks").pool_id, Some(pool_id));
}

#[tokio::test]
async fn team_with_games_is_renamed() {
    let app = TestApp::start().await;
    let tournament = build_published_event();
    let director = app.store_tournament(&tournament).await;

    let response = director
        .patch(
            build_hawks_path(&tournament),
            json!({"name": "River Hawks"}),
        )
        .await;

    assert_eq!(response.expect_success()["name"], "River Hawks");
}

#[tokio::test]
async fn deleting_a_team_with_games_names_them() {
    let app = TestApp::start().await;
    let tournament = build_published_event();
    let director = app.store_tournament(&tournament).await;

    let problem = director
        .delete(build_hawks_path(&tournament))
        .await
        .expect_problem(409, "in_use");

    assert_eq!(problem["gameIds"], json!([tournament.games[0].id]));
}

#[tokio::test]
async fn withdrawal_cancels_the_stored_game() {
    let app = TestApp::start().await;
    let tournament = build_published_event();
    let director = app.store_tournament(&tournament).await;

    director
        .post(build_hawks_path(&tournament) + "/withdraw", json!({}))
        .await
        .expect_success();

    assert_eq!(
        app.load_tournament(tournament.event.id).await.games[0].status,
        GameStatus::Cancelled
    );
}

#[tokio::test]
async fn replacement_appears_on_the_public_schedule() {
    let app = TestApp::start().await;
    let tournament = build_published_event();
    let director = app.store_tournament(&tournament).await;

    let replacement = director
        .post(
            build_hawks_path(&tournament) + "/replace",
            json!({"name": "Cranes"}),
        )
        .await
        .expect_success();

    let schedule = app
        .anonymous
        .get(format!("/events/{}/schedule", tournament.event.id))
        .await
        .expect_success();
    assert_eq!(schedule["games"][0]["homeTeamId"], replacement["id"]);
}
