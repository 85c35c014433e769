use homestand_domain::model::Division;

use super::build_two_pool_draft;
use crate::fixtures::*;
use crate::harness::*;

#[tokio::test]
async fn new_division_needs_only_a_name_and_a_sport() {
    let app = TestApp::start().await;
    let tournament = build_tournament(1);
    let director = app.store_tournament(&tournament).await;

    let path = format!("/events/{}/divisions", tournament.event.id);
    let division = director
        .post(path, json!({"name": "U10", "sport": "softball"}))
        .await
        .expect_success();

    assert_eq!(division["age"], 10);
}

#[tokio::test]
async fn new_division_stores_its_tiebreaker_set() {
    let app = TestApp::start().await;
    let tournament = build_tournament(1);
    let director = app.store_tournament(&tournament).await;
    let set_id = "little_league_baseball_2002";

    let body = json!({"name": "Majors", "sport": "baseball", "gameMinutes": 120, "tiebreakerSetId": set_id});
    director
        .post(format!("/events/{}/divisions", tournament.event.id), body)
        .await
        .expect_success();

    let stored = app.load_tournament(tournament.event.id).await;
    let set = stored.divisions[0].rules.tiebreaker_set.as_ref();
    assert_eq!(set.unwrap().id, set_id);
}

#[tokio::test]
async fn update_changes_only_the_given_settings() {
    let app = TestApp::start().await;
    let mut tournament = build_two_pool_draft();
    tournament.divisions[0].age = Some(11);
    tournament.divisions[0].pool_game_count = Some(2);
    let director = app.store_tournament(&tournament).await;
    let division = tournament.divisions[0].clone();

    director
        .patch(
            format!("/divisions/{}", division.id),
            json!({"poolGameCount": null}),
        )
        .await
        .expect_success();

    let expected = Division {
        pool_game_count: None,
        ..division
    };
    assert_eq!(
        app.load_tournament(tournament.event.id).await.divisions,
        [expected]
    );
}

#[tokio::test]
async fn update_of_a_changed_division_is_stale() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;

    let body = json!({"gameMinutes": 60, "previous": {"gameMinutes": 75}});
    let response = director
        .patch(format!("/divisions/{}", tournament.divisions[0].id), body)
        .await;

    response.expect_problem(409, "stale_write");
}

#[tokio::test]
async fn deleting_a_division_deletes_its_stored_pools_and_teams() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;

    director
        .delete(format!("/divisions/{}", tournament.divisions[0].id))
        .await
        .expect_success();

    assert_eq!(
        app.load_tournament(tournament.event.id).await,
        build_tournament(2)
    );
}
