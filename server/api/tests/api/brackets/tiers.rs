use homestand_domain::model::Tournament;

use super::fixtures::*;
use crate::harness::*;

/// Stores a tier of pool ranks 1 and 2, and previews another of pool rank 2.
async fn preview_overlapping_tier(app: &TestApp) -> (Tournament, Value) {
    let tournament = build_pooled_bracket(&[2, 2], seed_by_pool_ranks(&[1, 2]));
    let director = app.store_tournament(&tournament).await;
    let path = format!("/divisions/{}/tier-preview", tournament.divisions[0].id);
    let body = json!({"name": "", "placingsFrom": [{"poolRank": 2}]});
    (tournament, director.post(path, body).await.expect_success())
}

#[tokio::test]
async fn tier_with_only_the_minimum_fields_is_single_elimination() {
    let app = TestApp::start().await;
    let tournament = build_pooled_division(&[3, 3]);
    let director = app.store_tournament(&tournament).await;
    let body = json!({"name": "Gold", "placingsFrom": [{"poolRank": 1}, {"poolRank": 2}]});

    let path = format!("/divisions/{}/tiers", tournament.divisions[0].id);
    let tier = director.post(path, body.clone()).await.expect_success();

    assert_eq!(tier["placingsFrom"], body["placingsFrom"]);
    assert_eq!(tier["format"], json!(SINGLE_ELIMINATION));
}

#[tokio::test]
async fn preview_shows_the_games() {
    let (_, preview) = preview_overlapping_tier(&TestApp::start().await).await;

    assert_eq!(preview["tiers"][1]["games"][0]["awaySource"], "2nd Pool B");
}

#[tokio::test]
async fn preview_reports_an_overlap() {
    let (_, preview) = preview_overlapping_tier(&TestApp::start().await).await;

    assert_eq!(preview["issues"][0]["kind"], "overlap");
}

#[tokio::test]
async fn preview_stores_nothing() {
    let app = TestApp::start().await;

    let (tournament, _) = preview_overlapping_tier(&app).await;

    let stored = app.load_tournament(tournament.event.id).await;
    assert_eq!(stored.tiers, tournament.tiers);
}

#[tokio::test]
async fn change_of_format_is_refused_while_the_tier_has_games() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let path = format!("/tiers/{}", tournament.tiers[0].id);

    let response = director
        .patch(path, json!({"format": DOUBLE_ELIMINATION}))
        .await;

    response.expect_problem(409, "in_use");
}

#[tokio::test]
async fn change_of_format_can_discard_the_games() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let path = format!("/tiers/{}", tournament.tiers[0].id);
    let body = json!({"format": DOUBLE_ELIMINATION, "discardsGames": true});

    let tier = director.patch(path, body).await.expect_success();

    assert_eq!(tier["format"], json!(DOUBLE_ELIMINATION));
    assert_eq!(app.load_tournament(tournament.event.id).await.games, []);
}

#[tokio::test]
async fn edit_of_a_changed_name_is_stale() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let body = json!({"name": "Platinum", "previous": {"name": "Silver"}});

    let response = director
        .patch(format!("/tiers/{}", tournament.tiers[0].id), body)
        .await;

    response.expect_problem(409, "stale_write");
}

#[tokio::test]
async fn new_order_is_stored() {
    let app = TestApp::start().await;
    let mut tournament = build_pooled_bracket(&[2, 2], seed_by_pool_ranks(&[2]));
    let tier_id = add_tier(&mut tournament, "Platinum", seed_by_pool_ranks(&[1])).id;
    let director = app.store_tournament(&tournament).await;

    director
        .patch(format!("/tiers/{tier_id}"), json!({"order": 0}))
        .await
        .expect_success();

    assert_eq!(
        app.load_tournament(tournament.event.id).await.tiers[0].id,
        tier_id
    );
}

#[tokio::test]
async fn tier_can_be_deleted_after_its_games() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let path = format!("/tiers/{}", tournament.tiers[0].id);

    director
        .delete(format!("{path}/games"))
        .await
        .expect_success();
    director.delete(path).await.expect_success();

    assert_eq!(app.load_tournament(tournament.event.id).await.tiers, []);
}

#[tokio::test]
async fn tier_without_pools_or_ranks_seeds_every_team() {
    let app = TestApp::start().await;
    let tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let director = app.store_tournament(&tournament).await;
    let body = json!({"name": "Open", "placingsFrom": []});

    let path = format!("/divisions/{}/tiers", tournament.divisions[0].id);
    let tier = director.post(path, body).await.expect_success();

    assert_eq!(tier["seeding"], json!(tournament.tiers[0].seeding));
}
