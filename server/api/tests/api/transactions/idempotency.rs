use futures_util::future::join_all;
use homestand_domain::model::EventState;
use itertools::Itertools;

use crate::harness::*;

fn add_key(client: &ApiClient) -> ApiClient {
    client.with_header("Idempotency-Key", "key-1")
}

#[tokio::test]
async fn concurrent_requests_with_one_key_create_one_resource() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let client = add_key(&event.owner);

    let responses = join_all((0..4).map(|_| event.add_field(&client, "Annex"))).await;

    assert!(
        responses
            .into_iter()
            .map(TestResponse::expect_success)
            .all_equal()
    );
    assert_eq!(event.owner.get(&event.path).await.body["revision"], 2);
}

#[tokio::test]
async fn a_replayed_event_creation_returns_the_same_event() {
    let app = TestApp::start().await;
    let client = add_key(&app.sign_in(OWNER_EMAIL).await);
    let created = client
        .post("/events", build_event_request())
        .await
        .expect_success();

    let replayed = client
        .post("/events", build_event_request())
        .await
        .expect_success();

    assert_eq!(replayed, created);
}

#[tokio::test]
async fn a_replayed_edit_does_not_overwrite_a_later_edit() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let client = add_key(&event.owner);
    client
        .patch(&event.path, json!({"name": "First"}))
        .await
        .expect_success();
    event
        .owner
        .patch(&event.path, json!({"name": "Second"}))
        .await
        .expect_success();

    let replayed = client
        .patch(&event.path, json!({"name": "First"}))
        .await
        .expect_success();

    assert_eq!(replayed["name"], "Second");
}

#[tokio::test]
async fn a_replayed_deletion_succeeds() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let client = add_key(&event.owner);
    for path in [&event.get_field_path(2), &event.path] {
        client.delete(path).await.expect_success();

        client.delete(path).await.expect_success();
    }
}

#[tokio::test]
async fn a_replayed_creation_does_not_restore_a_deleted_event() {
    let app = TestApp::start().await;
    let director = app.sign_in(OWNER_EMAIL).await;
    let event = add_key(&director)
        .post("/events", build_event_request())
        .await
        .expect_success();
    director
        .delete(get_event_path(&event))
        .await
        .expect_success();

    add_key(&director)
        .post("/events", build_event_request())
        .await
        .expect_success();

    assert_eq!(director.get("/me/events").await.body["events"], json!([]));
}

#[tokio::test]
async fn a_refusal_does_not_consume_the_key() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let client = add_key(&event.owner);
    event
        .add_field(&client, "field 1")
        .await
        .expect_problem(409, "duplicate_name");

    let field = event.add_field(&client, "Annex").await.expect_success();

    assert_eq!(field["name"], "Annex");
}

#[tokio::test]
async fn a_key_is_scoped_to_its_director() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    event
        .add_field(&add_key(&event.owner), "Annex")
        .await
        .expect_success();
    let other_director = add_key(&app.sign_in("other@example.com").await);

    event
        .add_field(&other_director, "Annex")
        .await
        .expect_problem(404, "not_found");
}

#[test]
fn the_document_declares_the_empty_response_of_a_replay() {
    let document = json!(homestand_api::openapi::build_document());

    let responses = &document["paths"]["/divisions/{id}/pools"]["post"]["responses"];

    assert!(responses.get("204").is_some(), "{responses}");
}
