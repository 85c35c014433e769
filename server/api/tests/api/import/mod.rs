use homestand_domain::model::EventId;

use crate::fixtures::*;
use crate::harness::*;

/// Stores a draft whose division "12U" has no teams.
async fn start_with_empty_division() -> (TestApp, ApiClient, EventId) {
    let app = TestApp::start().await;
    let mut tournament = build_tournament(1);
    add_division(&mut tournament, "12U");
    let director = app.store_tournament(&tournament).await;
    (app, director, tournament.event.id)
}

async fn list_team_names(app: &TestApp, event_id: EventId) -> Vec<String> {
    let teams = app.load_tournament(event_id).await.teams;
    teams.into_iter().map(|team| team.name).collect()
}

#[tokio::test]
async fn acceptance_check_9_blank_team_name_is_flagged_and_skipped() {
    let (app, director, event_id) = start_with_empty_division().await;
    let body = json!({"text": "Hawks,North Club,Austin,12U\n,South Club,Waco,12U\nOwls,,,12U"});

    let preview = director
        .post(format!("/events/{event_id}/import-preview"), body.clone())
        .await
        .expect_success();
    director
        .post(format!("/events/{event_id}/import"), body)
        .await
        .expect_success();

    assert_eq!(preview["rows"][1]["errors"], json!(["blank_name"]));
    assert_eq!(list_team_names(&app, event_id).await, ["Hawks", "Owls"]);
}

#[tokio::test]
async fn headerless_roster_is_refused_and_stores_no_name() {
    let (app, director, event_id) = start_with_empty_division().await;
    let body = json!({"text": "Emma\tQuill\tHawks\t12U\nNoor\tVance\tHawks\t12U"});

    let response = director
        .post(format!("/events/{event_id}/import"), body)
        .await;

    let problem = response.expect_problem(409, "ambiguous_columns");
    assert_eq!(problem["ambiguity"], "possible_roster");
    assert!(list_team_names(&app, event_id).await.is_empty());
}

#[tokio::test]
async fn preview_saves_nothing() {
    let (app, director, event_id) = start_with_empty_division().await;
    let expected = app.load_tournament(event_id).await;

    let body = json!({"text": "Hawks\nOwls", "createsPools": true});
    director
        .post(format!("/events/{event_id}/import-preview"), body)
        .await
        .expect_success();

    assert_eq!(app.load_tournament(event_id).await, expected);
}

#[tokio::test]
async fn preview_is_not_cacheable() {
    let (_app, director, event_id) = start_with_empty_division().await;
    let response = director
        .post(
            format!("/events/{event_id}/import-preview"),
            json!({"text": "Hawks"}),
        )
        .await;
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn import_stores_a_new_division_with_its_pools() {
    let (app, director, event_id) = start_with_empty_division().await;
    let body = json!({
        "text": "Hawks,u14\nOwls,14 & Under",
        "divisionChoices": [{"name": "14U", "target": {"kind": "new", "sport": "softball"}}],
        "createsPools": true,
    });

    director
        .post(format!("/events/{event_id}/import"), body)
        .await
        .expect_success();

    let stored = app.load_tournament(event_id).await;
    let pool = &stored.pools[0];
    assert_eq!(stored.get_division(pool.division_id).unwrap().name, "14U");
    assert_eq!(stored.iter_pool_teams(pool.id).count(), 2);
}

#[tokio::test]
async fn concurrent_imports_add_each_team_once() {
    let (app, director, event_id) = start_with_empty_division().await;
    let send_import = || {
        director.post(
            format!("/events/{event_id}/import"),
            json!({"text": "Hawks\nOwls"}),
        )
    };

    let (first, second) = tokio::join!(send_import(), send_import());

    first.expect_success();
    second.expect_success();
    assert_eq!(list_team_names(&app, event_id).await, ["Hawks", "Owls"]);
}

#[tokio::test]
async fn text_past_the_limit_is_refused_with_its_size() {
    let (_app, director, event_id) = start_with_empty_division().await;

    let body = json!({"text": "\t".repeat(1_048_577)});
    let response = director
        .post(format!("/events/{event_id}/import-preview"), body)
        .await;

    assert_eq!(
        response.expect_problem(422, "limit_exceeded")["actual"],
        1_048_577
    );
}
