use homestand_domain::model::EventState;

use crate::harness::*;

async fn load_field_names(app: &TestApp, event: &SampleEvent) -> Vec<String> {
    let fields = app
        .load_tournament(event.tournament.event.id)
        .await
        .event
        .venue
        .fields;
    fields.into_iter().map(|field| field.name).collect()
}

#[tokio::test]
async fn a_new_field_is_stored_last() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    event
        .add_field(&event.owner, " Annex ")
        .await
        .expect_success();

    assert_eq!(
        load_field_names(&app, &event).await,
        ["Field 1", "Field 2", "Field 3", "Annex"]
    );
}

#[tokio::test]
async fn a_renamed_field_keeps_its_position() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    event
        .owner
        .patch(event.get_field_path(1), json!({"name": "Stadium"}))
        .await
        .expect_success();

    assert_eq!(
        load_field_names(&app, &event).await,
        ["Field 1", "Stadium", "Field 3"]
    );
}

#[tokio::test]
async fn an_unused_field_can_be_deleted() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    event
        .owner
        .delete(event.get_field_path(2))
        .await
        .expect_success();

    assert_eq!(load_field_names(&app, &event).await, ["Field 1", "Field 2"]);
}

#[tokio::test]
async fn deleting_a_field_in_use_names_its_games() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    let problem = event
        .owner
        .delete(event.get_field_path(0))
        .await
        .expect_problem(409, "in_use");

    assert_eq!(problem["gameIds"], json!([event.tournament.games[0].id]));
}
