use std::sync::Arc;
use std::time::Duration;

use homestand_domain::model::EventState;

use crate::harness::*;

const OUTAGE_DURATION: Duration = Duration::from_millis(1_200);

/// Returns an instance that has served the event once and reaches MySQL through the proxy.
async fn start_behind_proxy() -> (TestApp, SampleEvent, DatabaseProxy) {
    let database = Arc::new(TestDatabase::acquire().await);
    let proxy = DatabaseProxy::start(&database.url).await;
    let app = TestApp::start_on(database, |options| options.database_url = proxy.url.clone()).await;
    let event = app.store_sample_event(EventState::Published).await;
    app.anonymous
        .get("/event-codes/K7M4QX")
        .await
        .expect_success();
    (app, event, proxy)
}

#[tokio::test]
async fn public_views_are_served_after_several_failed_polls() {
    let (app, event, proxy) = start_behind_proxy().await;

    proxy.begin_outage();
    tokio::time::sleep(OUTAGE_DURATION).await;

    for path in [
        "/event-codes/K7M4QX",
        &event.path,
        &format!("{}/schedule", event.path),
    ] {
        app.anonymous.get(path).await.expect_success();
        event.owner.get(path).await.expect_success();
    }
}

#[tokio::test]
async fn a_write_is_unavailable_and_not_unauthenticated() {
    let (_app, event, proxy) = start_behind_proxy().await;

    proxy.begin_outage();

    event
        .add_field(&event.owner, "Annex")
        .await
        .expect_problem(503, "service_unavailable");
}

#[tokio::test]
async fn the_instance_is_healthy_but_not_ready() {
    let (app, _, proxy) = start_behind_proxy().await;
    let probe = ApiClient::new(app.origin.clone());
    assert_eq!(probe.get("/readyz").await.status, 200);

    proxy.begin_outage();

    assert_eq!(probe.get("/healthz").await.status, 200);
    assert_eq!(probe.get("/readyz").await.status, 503);
}

#[tokio::test]
async fn the_same_session_writes_again_after_the_outage() {
    let (_app, event, proxy) = start_behind_proxy().await;
    proxy.begin_outage();
    assert_eq!(event.add_field(&event.owner, "Annex").await.status, 503);

    proxy.end_outage();

    event
        .add_field(&event.owner, "Annex")
        .await
        .expect_success();
}

#[tokio::test]
async fn a_socket_outlasts_the_outage_and_receives_what_it_missed() {
    let (app, event, proxy) = start_behind_proxy().await;
    let unaffected_instance = app.start_second_instance().await;
    let owner = unaffected_instance.anonymous.with_session_of(&event.owner);
    let mut socket = app.connect_socket(event.tournament.event.id).await;
    socket.receive_message().await;
    proxy.begin_outage();
    event.add_field(&owner, "Annex").await.expect_success();
    tokio::time::sleep(OUTAGE_DURATION).await;

    proxy.end_outage();

    assert_eq!(socket.receive_message().await["revision"], 2);
}

#[tokio::test]
async fn a_slip_is_unavailable_and_not_invalid() {
    let (app, event, proxy) = start_behind_proxy().await;
    let list = event
        .owner
        .get(format!("{}/slips", event.path))
        .await
        .expect_success();
    let slip_path = format!("/slips/{}", list["slips"][0]["token"].as_str().unwrap());

    proxy.begin_outage();

    app.anonymous
        .get(slip_path)
        .await
        .expect_problem(503, "service_unavailable");
}
