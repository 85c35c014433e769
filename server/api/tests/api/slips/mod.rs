mod guards;
mod submissions;
mod tokens;

use crate::harness::*;
use crate::results::game_day::GameDay;

/// Returns the token of Field 1.
async fn get_token(day: &GameDay) -> String {
    let body = day
        .director
        .get(day.build_event_path("slips"))
        .await
        .expect_success();
    body["slips"][0]["token"].as_str().unwrap().to_owned()
}

/// Rotates the slip of Field 1 as `director`, and returns the new token.
async fn rotate_slip(day: &GameDay, director: &ApiClient) -> String {
    let field_id = day.tournament.event.venue.fields[0].id;
    let response = director
        .post(format!("/fields/{field_id}/slip-rotations"), json!({}))
        .await;
    response.expect_success()["token"]
        .as_str()
        .unwrap()
        .to_owned()
}

async fn open_slip(app: &TestApp, token: &str) -> TestResponse {
    app.anonymous.get(format!("/slips/{token}")).await
}

async fn submit_score(
    day: &GameDay,
    token: &str,
    game_index: usize,
    mut body: Value,
) -> TestResponse {
    body["gameId"] = json!(day.tournament.games[game_index].id);
    day.app
        .anonymous
        .post(format!("/slips/{token}/scores"), body)
        .await
}
