use homestand_domain::model::{DivisionId, EventState};

use crate::fixtures::*;
use crate::harness::*;

struct RulesFixture {
    app: TestApp,
    director: ApiClient,
    event_path: String,
    division_id: DivisionId,
}

impl RulesFixture {
    /// Starts a published event with a 12U baseball division and the USSSA preset.
    async fn start() -> Self {
        let mut tournament = build_tournament(1);
        tournament.event.state = EventState::Published;
        let division_id = add_division(&mut tournament, "12U");
        tournament.divisions[0].age = Some(12);
        let app = TestApp::start().await;
        let director = app.store_tournament(&tournament).await;
        let event_path = format!("/events/{}", tournament.event.id);
        let fixture = Self {
            app,
            director,
            event_path,
            division_id,
        };
        fixture
            .put_resource("preset", json!({"presetId": "usssa_baseball"}))
            .await
            .expect_success();
        fixture
    }

    async fn put_resource(&self, name: &str, body: Value) -> TestResponse {
        self.director
            .put(format!("{}/{name}", self.event_path), body)
            .await
    }

    async fn get_public_sheet(&self) -> Value {
        let response = self
            .app
            .anonymous
            .get(format!("{}/rules", self.event_path))
            .await;
        response.expect_success()["divisions"][0].clone()
    }
}

#[tokio::test]
async fn catalogue_is_public() {
    let app = TestApp::start().await;

    let body = app.anonymous.get("/presets").await.expect_success();

    assert!(body["presets"].as_array().unwrap().len() >= 21);
    assert!(body["tiebreakerSets"].as_array().unwrap().len() >= 19);
}

#[tokio::test]
async fn public_sheet_labels_and_cites_a_preset_value() {
    let sheet = RulesFixture::start().await.get_public_sheet().await;

    let innings = &sheet["entries"][0]["values"][0];
    assert_eq!(innings["value"], 6);
    assert_eq!(innings["source"], "rule");
    assert_eq!(innings["citation"]["ruleNumber"], "Rule 7.03.A");
}

#[tokio::test]
async fn edited_value_is_public_as_yours() {
    let fixture = RulesFixture::start().await;

    fixture
        .put_resource(
            "rule-values",
            json!({"key": "time_limit_minutes", "value": null}),
        )
        .await
        .expect_success();

    let expected = json!([{"key": "time_limit_minutes", "value": null, "source": "yours"}]);
    assert_eq!(
        fixture.get_public_sheet().await["entries"][1]["values"],
        expected
    );
}

#[tokio::test]
async fn deleting_a_division_value_restores_the_rule() {
    let fixture = RulesFixture::start().await;
    let RulesFixture {
        event_path,
        division_id,
        ..
    } = &fixture;
    let expected = fixture.get_public_sheet().await;
    let edit = json!({"divisionId": division_id, "key": "innings", "value": 5});
    fixture
        .put_resource("rule-values", edit)
        .await
        .expect_success();

    let path = format!("{event_path}/rule-values/innings?divisionId={division_id}");
    fixture.director.delete(path).await.expect_success();

    assert_eq!(fixture.get_public_sheet().await, expected);
}

#[tokio::test]
async fn edit_of_a_value_that_changed_since_is_stale() {
    let fixture = RulesFixture::start().await;
    let edit = json!({"key": "innings", "value": 5, "previous": {"customValue": null}});
    fixture
        .put_resource("rule-values", edit.clone())
        .await
        .expect_success();

    fixture
        .put_resource("rule-values", edit)
        .await
        .expect_problem(409, "stale_write");
}

#[tokio::test]
async fn reordered_steps_are_public_as_yours() {
    let fixture = RulesFixture::start().await;
    let mut procedure = fixture.get_public_sheet().await["tiebreakers"]["procedure"].clone();
    procedure["steps"].as_array_mut().unwrap().swap(2, 3);

    fixture
        .put_resource("tiebreakers", json!({"procedure": procedure}))
        .await
        .expect_success();

    let tiebreakers = &fixture.get_public_sheet().await["tiebreakers"];
    assert_eq!(tiebreakers["procedure"], procedure);
    assert_eq!(tiebreakers["sources"]["steps"], "yours");
}

#[tokio::test]
async fn selected_set_replaces_the_set_of_the_preset() {
    let fixture = RulesFixture::start().await;

    fixture
        .put_resource(
            "tiebreaker-set",
            json!({"tiebreakerSetId": "perfect_game_regular"}),
        )
        .await
        .expect_success();

    assert_eq!(
        fixture.get_public_sheet().await["tiebreakers"]["set"]["id"],
        "perfect_game_regular"
    );
}

#[tokio::test]
async fn unknown_preset_is_refused() {
    let fixture = RulesFixture::start().await;

    let response = fixture
        .put_resource("preset", json!({"presetId": "cricket"}))
        .await;

    assert_eq!(response.body["code"], "unknown_preset");
}
