use homestand_domain::model::{Announcement, AnnouncementId, EventState};
use uuid::Uuid;

use crate::fixtures::*;
use crate::harness::*;

#[tokio::test]
async fn a_score_posted_to_one_instance_reaches_the_sockets_and_views_of_the_other() {
    let first = TestApp::start().await;
    let second = first.start_second_instance().await;
    let event = first.store_sample_event(EventState::InProgress).await;
    let schedule_path = format!("{}/schedule", event.path);
    second.anonymous.get(&schedule_path).await.expect_success();
    let mut socket = second.connect_socket(event.tournament.event.id).await;
    socket.receive_message().await;

    let score_path = format!("/games/{}/score", event.tournament.games[0].id);
    event
        .owner
        .put(score_path, json!({"homeRuns": 5, "awayRuns": 3}))
        .await
        .expect_success();

    assert_eq!(socket.receive_message().await["revision"], 2);
    assert_eq!(
        second.anonymous.get(&schedule_path).await.body["games"][0]["homeRuns"],
        5
    );
}

#[tokio::test]
async fn a_director_reads_their_own_write_from_the_other_instance_at_once() {
    let first = TestApp::start().await;
    let second = first.start_second_instance().await;
    let event = first.store_sample_event(EventState::Published).await;
    let owner_on_second = second.anonymous.with_session_of(&event.owner);
    owner_on_second.get(&event.path).await.expect_success();

    event
        .add_field(&event.owner, "Annex")
        .await
        .expect_success();

    assert_eq!(owner_on_second.get(&event.path).await.body["revision"], 2);
}

#[tokio::test]
async fn concurrent_moves_to_one_time_slot_never_double_book() {
    let first = TestApp::start().await;
    let second = first.start_second_instance().await;
    let event = first.store_sample_event(EventState::Published).await;
    let owner_on_second = second.anonymous.with_session_of(&event.owner);
    let paths = [0, 1].map(|index| format!("/games/{}", event.tournament.games[index].id));
    let field_id = event.tournament.event.venue.fields[2].id;

    for hour in [10, 12, 14, 16, 18] {
        let start = parse_venue_time(&format!("2027-06-12 {hour}:00"));
        let request = json!({"fieldId": field_id, "start": start});

        let (left, right) = tokio::join!(
            event.owner.patch(&paths[0], request.clone()),
            owner_on_second.patch(&paths[1], request),
        );

        let mut statuses = [left.status, right.status];
        statuses.sort();
        assert_eq!(statuses, [StatusCode::OK, StatusCode::CONFLICT]);
    }
}

#[tokio::test]
async fn jobs_that_run_on_both_instances_take_effect_once() {
    let first = TestApp::start().await;
    let second = first.start_second_instance().await;
    let due_time = parse_venue_time("2027-06-12 07:00");
    let mut tournament = build_sample_tournament(EventState::Published);
    tournament.announcements.push(Announcement {
        id: AnnouncementId(Uuid::new_v4()),
        text: "Gates are open.".into(),
        send_at: due_time,
        sent_at: None,
    });
    let owner = first.store_tournament(&tournament).await;
    first.clock.set(due_time);
    second.clock.set(due_time);

    tokio::join!(first.run_jobs(), second.run_jobs());

    let view = owner
        .get(format!("/events/{}", tournament.event.id))
        .await
        .expect_success();
    assert_eq!(view["revision"], 2);
}
