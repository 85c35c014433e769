use super::Scenario;
use crate::harness::*;

/// Returns the raw values of the property `name` in the calendar of the Hawks.
async fn fetch_property_values(scenario: &Scenario, name: &str) -> Vec<String> {
    let response = scenario
        .app
        .anonymous
        .get(scenario.build_team_path("Hawks", "/calendar.ics"))
        .await;
    let unfolded_text = response.text.replace("\r\n ", "");
    let prefix = format!("{name}:");
    unfolded_text
        .lines()
        .filter_map(|line| line.strip_prefix(&prefix))
        .map(str::to_owned)
        .collect()
}

#[tokio::test]
async fn start_time_is_in_utc() {
    let scenario = Scenario::start().await;

    assert_eq!(
        fetch_property_values(&scenario, "DTSTART").await,
        ["20270612T130000Z"]
    );
}

#[tokio::test]
async fn moved_game_keeps_its_uid() {
    let scenario = Scenario::start().await;
    scenario.move_game(1).await;

    assert_eq!(
        fetch_property_values(&scenario, "UID").await,
        [scenario.tournament.games[0].id.to_string()]
    );
}

#[tokio::test]
async fn moved_game_names_its_new_field() {
    let scenario = Scenario::start().await;
    scenario.move_game(1).await;

    assert_eq!(
        fetch_property_values(&scenario, "SUMMARY").await,
        ["Owls vs Hawks (Field 2)"]
    );
}

#[tokio::test]
async fn postponed_game_is_cancelled() {
    let scenario = Scenario::start().await;
    scenario
        .director
        .post(scenario.build_game_path("/postpone"), json!({}))
        .await
        .expect_success();

    assert_eq!(
        fetch_property_values(&scenario, "STATUS").await,
        ["CANCELLED"]
    );
}

#[tokio::test]
async fn team_name_stays_text() {
    let scenario = Scenario::start().await;
    let request = json!({"name": "<b>A's; 100%,\r\nEND:VEVENT ⚾"});
    scenario
        .director
        .patch(scenario.build_team_path("Owls", ""), request)
        .await
        .expect_success();

    let expected = r"<b>A's\; 100%\, END:VEVENT ⚾ vs Hawks (Field 1)";
    assert_eq!(
        fetch_property_values(&scenario, "SUMMARY").await,
        [expected]
    );
}
