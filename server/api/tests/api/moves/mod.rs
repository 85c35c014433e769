use homestand_domain::model::{EventState, Game, TimeSlot, Tournament};

use crate::fixtures::*;
use crate::harness::*;
use crate::setup::build_two_pool_draft;

/// Stores a published event with Hawks v Owls on field 0 and Foxes v Bears on field 1 at 08:00.
async fn start_with_two_games() -> (TestApp, ApiClient, Tournament) {
    let app = TestApp::start().await;
    let mut tournament = build_two_pool_draft();
    tournament.event.state = EventState::Published;
    for (field_index, (home, away)) in [("Hawks", "Owls"), ("Foxes", "Bears")]
        .into_iter()
        .enumerate()
    {
        let game_id = add_pool_game(&mut tournament, home, away);
        set_time_slot(&mut tournament, game_id, field_index, "2027-06-12 08:00");
    }
    let director = app.store_tournament(&tournament).await;
    (app, director, tournament)
}

fn build_move(game: &Game, time_slot: Option<TimeSlot>) -> Value {
    let TimeSlot { field_id, start } = time_slot.unwrap();
    json!({"gameId": game.id, "fieldId": field_id, "start": start})
}

#[tokio::test]
async fn moved_game_shows_its_previous_start() {
    let (_app, director, tournament) = start_with_two_games().await;

    let body = json!({"start": "2027-06-12T10:00:00-05:00"});
    let game = director
        .patch(format!("/games/{}", tournament.games[0].id), body)
        .await
        .expect_success();

    assert_eq!(
        [&game["previousStart"], &game["start"]],
        ["2027-06-12T13:00:00Z", "2027-06-12T15:00:00Z"]
    );
}

#[tokio::test]
async fn field_conflict_names_the_blocking_game() {
    let (_app, director, tournament) = start_with_two_games().await;

    let body = json!({"fieldId": tournament.event.venue.fields[1].id});
    let response = director
        .patch(format!("/games/{}", tournament.games[0].id), body)
        .await;

    assert_eq!(
        response.expect_problem(409, "field_conflict")["blockingGameId"],
        json!(tournament.games[1].id)
    );
}

#[tokio::test]
async fn swap_is_stored() {
    let (app, director, tournament) = start_with_two_games().await;
    let (first, second) = (&tournament.games[0], &tournament.games[1]);

    let body = json!({"moves": [build_move(first, second.time_slot), build_move(second, first.time_slot)]});
    director
        .post(format!("/events/{}/moves", tournament.event.id), body)
        .await
        .expect_success();

    let games = app.load_tournament(tournament.event.id).await.games;
    assert_eq!(
        [games[0].time_slot, games[1].time_slot],
        [second.time_slot, first.time_slot]
    );
}

#[tokio::test]
async fn move_of_a_game_that_moved_since_is_stale() {
    let (_app, director, tournament) = start_with_two_games().await;
    let mut game_move = build_move(&tournament.games[0], tournament.games[0].time_slot);
    game_move["previous"] = json!({"start": "2027-06-12T20:00:00Z"});

    let response = director
        .post(
            format!("/events/{}/moves", tournament.event.id),
            json!({"moves": [game_move]}),
        )
        .await;

    response.expect_problem(409, "stale_write");
}

#[tokio::test]
async fn preview_is_refused_for_a_complete_event() {
    let app = TestApp::start().await;
    let event = app.store_sample_event(EventState::Complete).await;
    let game = &event.tournament.games[0];

    let body = json!({"moves": [build_move(game, game.time_slot)]});
    let path = format!("{}/move-preview", event.path);
    let response = event.owner.post(path, body).await;

    response.expect_problem(409, "invalid_event_state");
}

#[tokio::test]
async fn preview_warns_without_moving_the_game() {
    let (app, director, tournament) = start_with_two_games().await;
    let game = &tournament.games[0];
    let start = parse_venue_time("2027-06-12 06:00");

    let body =
        json!({"moves": [build_move(game, game.time_slot.map(|slot| TimeSlot { start, ..slot }))]});
    let preview = director
        .post(
            format!("/events/{}/move-preview", tournament.event.id),
            body,
        )
        .await
        .expect_success();

    assert_eq!(preview["conflicts"][0]["kind"], "outside_event_hours");
    assert_eq!(
        app.load_tournament(tournament.event.id).await.games[0].time_slot,
        game.time_slot
    );
}

#[tokio::test]
async fn first_free_time_slot_follows_the_current_games() {
    let (_app, director, tournament) = start_with_two_games().await;
    let response = director
        .get(format!("/games/{}/free-time-slots", tournament.games[0].id))
        .await;
    assert_eq!(
        response.expect_success()["timeSlots"][0]["start"],
        "2027-06-12T14:45:00Z"
    );
}

#[tokio::test]
async fn postponed_game_has_no_start() {
    let (_app, director, tournament) = start_with_two_games().await;
    let response = director
        .post(
            format!("/games/{}/postpone", tournament.games[0].id),
            json!({}),
        )
        .await;
    assert_eq!(response.expect_success().get("start"), Some(&Value::Null));
}

#[tokio::test]
async fn cancelled_game_has_the_cancelled_status() {
    let (_app, director, tournament) = start_with_two_games().await;
    let response = director
        .post(
            format!("/games/{}/cancel", tournament.games[0].id),
            json!({}),
        )
        .await;
    assert_eq!(response.expect_success()["status"], "cancelled");
}

#[tokio::test]
async fn game_can_be_excluded_from_one_teams_standings() {
    let (_app, director, tournament) = start_with_two_games().await;

    let body = json!({"countsInStandings": {"home": false, "away": true}});
    let game = director
        .patch(format!("/games/{}", tournament.games[0].id), body)
        .await
        .expect_success();

    assert_eq!(
        [
            &game["homeCountsInStandings"],
            &game["awayCountsInStandings"]
        ],
        [false, true]
    );
}

#[tokio::test]
async fn game_is_added_in_a_suggested_time_slot() {
    let (_app, director, tournament) = start_with_two_games().await;
    let event_id = tournament.event.id;
    let (home_id, away_id) = (
        find_team(&tournament, "Hawks").id,
        find_team(&tournament, "Foxes").id,
    );
    let path =
        format!("/events/{event_id}/free-time-slots?homeTeamId={home_id}&awayTeamId={away_id}");
    let time_slot = &director.get(path).await.expect_success()["timeSlots"][0];

    let body = json!({"homeTeamId": home_id, "awayTeamId": away_id, "timeSlot": time_slot});
    let game = director
        .post(format!("/events/{event_id}/games"), body)
        .await
        .expect_success();

    assert_eq!(game["start"], "2027-06-12T14:45:00Z");
}
