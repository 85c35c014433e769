use super::build_two_pool_draft;
use crate::fixtures::*;
use crate::harness::*;

#[tokio::test]
async fn new_pool_takes_the_client_id() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;
    let (id, division_id) = (uuid::Uuid::new_v4(), tournament.divisions[0].id);

    let response = director
        .post(
            format!("/divisions/{division_id}/pools"),
            json!({"id": id, "name": " Pool C"}),
        )
        .await;

    assert_eq!(
        response.expect_success(),
        json!({"id": id, "divisionId": division_id, "name": "Pool C"})
    );
}

#[tokio::test]
async fn pool_is_renamed() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;

    director
        .patch(
            format!("/pools/{}", tournament.pools[0].id),
            json!({"name": "North"}),
        )
        .await
        .expect_success();

    assert_eq!(
        app.load_tournament(tournament.event.id).await.pools[0].name,
        "North"
    );
}

#[tokio::test]
async fn deleting_a_pool_keeps_its_stored_teams() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;

    director
        .delete(format!("/pools/{}", tournament.pools[0].id))
        .await
        .expect_success();

    let stored = app.load_tournament(tournament.event.id).await;
    assert_eq!(find_team(&stored, "Hawks").pool_id, None);
}

#[tokio::test]
async fn automatic_pools_move_teams_out_of_a_deleted_pool() {
    let app = TestApp::start().await;
    let tournament = build_two_pool_draft();
    let director = app.store_tournament(&tournament).await;

    let path = format!("/divisions/{}/automatic-pools", tournament.divisions[0].id);
    director
        .post(path, json!({"poolCount": 1}))
        .await
        .expect_success();

    let stored = app.load_tournament(tournament.event.id).await;
    assert_eq!(stored.pools, tournament.pools[..1]);
    assert_eq!(stored.iter_pool_teams(stored.pools[0].id).count(), 4);
}
