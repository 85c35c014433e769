use futures_util::future::join_all;
use homestand_api::access::EventTransaction;
use homestand_api::errors::ApiResult;
use homestand_domain::brackets;
use homestand_domain::model::*;
use jiff::SignedDuration;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use uuid::Uuid;

use crate::fixtures::*;
use crate::harness::*;

/// Returns a tournament in which every list has a row and every optional column a value.
fn build_complete_sample() -> Tournament {
    let mut tournament = build_sample_tournament(EventState::InProgress);
    let (division_id, team_id) = (tournament.divisions[0].id, tournament.teams[0].id);
    let (tier_id, time) = (
        TierId(Uuid::new_v4()),
        parse_venue_time("2027-06-12 09:30:15.25"),
    );
    let event = &mut tournament.event;
    event.name = "🥎".repeat(100);
    event.entry_fee = "425.50".parse().ok();
    event.gate_fee = "5".parse().ok();
    event.venue.coordinates = Some(Coordinates {
        latitude: 43.073051,
        longitude: -89.40123,
    });
    let division = &mut tournament.divisions[0];
    (division.age, division.pool_game_count) = (Some(12), Some(2));
    division.field_ids = vec![event.venue.fields[0].id];

    let previous_time_slot = tournament.games[1].time_slot;
    let game = &mut tournament.games[0];
    game.previous_time_slot = previous_time_slot;
    game.away.counts_in_standings = false;
    game.status = GameStatus::FinalUnconfirmed;
    game.slip_sequences = vec![SlipSequence {
        client_id: "phone".into(),
        sequence: 3,
    }];
    game.score = Some(Score {
        home_defensive_outs: Some(18),
        away_defensive_outs: Some(15),
        forfeited_by: Some(Side::Away),
        ..Score::new(7, 0, ScoreAuthor::Slip)
    });

    tournament.tiers.push(Tier {
        id: tier_id,
        division_id,
        name: "Gold".into(),
        size: Some(4),
        seeding: TierSeeding::OverallRanks {
            first_rank: 1,
            last_rank: 4,
        },
        format: BracketFormat::DoubleElimination,
    });
    tournament
        .games
        .extend(brackets::generate_missing_games(&tournament).unwrap());
    tournament.teams[3].is_withdrawn = true;
    let ruling = json!({
        "divisionId": division_id, "criterion": "coin_flip", "teamIds": [team_id], "method": "recorded",
    });
    tournament
        .rulings
        .push(serde_json::from_value(ruling).unwrap());
    tournament.placings.push(Placing {
        division_id,
        tier_id: Some(tier_id),
        rank: 1,
        team_id,
    });
    tournament.announcements.push(Announcement {
        id: AnnouncementId(Uuid::new_v4()),
        text: "Gates open at 7".into(),
        send_at: time,
        sent_at: Some(time),
    });
    tournament
}

async fn start_with_draft() -> (TestApp, EventId) {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    (app, event.tournament.event.id)
}

/// Returns the tournament as the instance has cached it after the commit.
async fn commit_change(
    app: &TestApp,
    event_id: EventId,
    change: impl FnOnce(&mut Tournament),
) -> ApiResult<Tournament> {
    let mut transaction = EventTransaction::begin(&app.state, event_id).await?;
    transaction.apply(|tournament| {
        change(tournament);
        Ok(())
    })?;
    Ok(transaction.commit().await?.tournament.clone())
}

fn add_games_up_to(tournament: &mut Tournament, game_count: usize) {
    while tournament.games.len() < game_count {
        add_pool_game(tournament, "Hawks", "Owls");
    }
}

#[tokio::test]
async fn a_stored_tournament_loads_unchanged() {
    let app = TestApp::start().await;
    let tournament = build_complete_sample();

    app.store_tournament(&tournament).await;

    assert_eq!(app.load_tournament(tournament.event.id).await, tournament);
}

#[tokio::test]
async fn inserts_deletes_and_reordering_in_one_commit_are_stored_as_cached() {
    let app = TestApp::start().await;
    let event_id = app
        .store_sample_event(EventState::Published)
        .await
        .tournament
        .event
        .id;

    let cached = commit_change(&app, event_id, |tournament| {
        add_team(tournament, tournament.divisions[0].id, None, "Lynx");
        tournament.teams.reverse();
        tournament.games.remove(0);
    })
    .await;

    assert_eq!(app.load_tournament(event_id).await, cached.unwrap());
}

#[tokio::test]
async fn a_list_keeps_its_order_through_random_deletes_and_inserts() {
    let (app, event_id) = start_with_draft().await;
    let mut random_source = StdRng::seed_from_u64(0);

    for _ in 0..20 {
        let cached = commit_change(&app, event_id, |tournament| {
            tournament
                .games
                .retain(|_| random_source.random_ratio(3, 4));
            add_pool_game(tournament, "Hawks", "Owls");
            let template = tournament.games.pop().unwrap();
            while tournament.games.len() < 12 {
                let id = GameId(Uuid::from_u128(random_source.random()));
                let index = random_source.random_range(0..=tournament.games.len());
                tournament.games.insert(
                    index,
                    Game {
                        id,
                        ..template.clone()
                    },
                );
            }
        })
        .await;

        assert_eq!(app.load_tournament(event_id).await, cached.unwrap());
    }
}

#[tokio::test]
async fn the_maximum_number_of_games_is_stored_in_one_commit() {
    let (app, event_id) = start_with_draft().await;

    commit_change(&app, event_id, |tournament| {
        add_games_up_to(tournament, 5_000)
    })
    .await
    .unwrap();

    assert_eq!(app.load_tournament(event_id).await.games.len(), 5_000);
}

#[tokio::test]
async fn a_commit_past_a_size_limit_is_refused() {
    let (app, event_id) = start_with_draft().await;

    let result = commit_change(&app, event_id, |tournament| {
        add_games_up_to(tournament, 5_001)
    })
    .await;

    assert_eq!(
        result.unwrap_err().to_string(),
        "GameCount is 5001; the maximum is 5000"
    );
}

#[tokio::test]
async fn only_changed_games_get_a_new_update_time() {
    let app = TestApp::start().await;
    let before = app
        .store_sample_event(EventState::Published)
        .await
        .tournament;
    app.clock.advance(SignedDuration::from_mins(1));

    let change = |tournament: &mut Tournament| tournament.games[0].status = GameStatus::Live;
    let after = commit_change(&app, before.event.id, change).await.unwrap();

    assert_eq!(after.games[0].updated_at, app.state.clock.now());
    assert_eq!(after.games[1], before.games[1]);
}

#[tokio::test]
async fn a_write_that_changes_nothing_keeps_the_revision() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;

    let response = event
        .owner
        .patch(&event.path, json!({"name": event.tournament.event.name}))
        .await;

    assert_eq!(response.expect_success()["revision"], 1);
}

#[tokio::test]
async fn concurrent_writes_on_two_instances_are_all_stored() {
    let app = TestApp::start().await;
    let second = app.start_second_instance().await;
    let event = app.store_sample_event(EventState::Published).await;
    let clients = [
        event.owner.clone(),
        second.anonymous.with_session_of(&event.owner),
    ];

    let writes = clients.iter().cycle().zip(["A", "B", "C", "D", "E", "F"]);
    join_all(writes.map(|(client, name)| event.add_field(client, name))).await;

    let stored = app.load_tournament(event.tournament.event.id).await;
    assert_eq!(stored.event.venue.fields.len(), 3 + 6);
}

#[tokio::test]
async fn a_client_id_of_another_event_is_refused_and_overwrites_nothing() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Published).await;
    let field = event
        .add_field(&event.owner, "Annex")
        .await
        .expect_success();
    let before = app.load_tournament(event.tournament.event.id).await;
    let other_director = app.sign_in("other@example.com").await;
    let mut request = build_event_request();
    request["venue"]["fields"][0]["id"] = field["id"].clone();

    other_director
        .post("/events", request)
        .await
        .expect_problem(409, "duplicate_id");

    assert_eq!(app.load_tournament(before.event.id).await, before);
    assert_eq!(
        other_director.get("/me/events").await.body["events"],
        json!([])
    );
}

#[tokio::test]
async fn a_client_id_that_the_server_could_derive_is_refused() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Draft).await;
    let request = json!({"id": FieldId::derive(Uuid::nil(), "Annex"), "name": "Annex"});

    let response = event
        .owner
        .post(format!("{}/fields", event.path), request)
        .await;

    assert_eq!(response.expect_problem(422, "invalid_value")["field"], "id");
}
