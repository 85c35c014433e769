//! The operations of the OpenAPI document, each with its entry in the operation catalogue.

use homestand_api::storage::tournaments;
use itertools::Itertools;
use reqwest::{Method, RequestBuilder, StatusCode};
use sea_orm::TransactionTrait;
use serde_json::{Value, json};
use uuid::Uuid;

use super::operation_catalogue::{build_body, build_query, describe_access, describe_phase};
use super::{Access, ApiClient, Phase, Scenario, TestApp, TestResponse};

const SLIP_TOKEN_PARAMETER: &str = "{token}";
const WEBSOCKET_HEADERS: [(&str, &str); 4] = [
    ("Connection", "Upgrade"),
    ("Upgrade", "websocket"),
    ("Sec-WebSocket-Version", "13"),
    ("Sec-WebSocket-Key", "AAAAAAAAAAAAAAAAAAAAAA=="),
];

pub struct Operation {
    pub id: String,
    pub access: Access,
    /// Whether the OpenAPI document says that the operation needs a session.
    pub declares_security: bool,
    /// The phase in which the request succeeds.
    pub phase: Phase,
    method: Method,
    /// Has every parameter but the slip token filled in.
    path: String,
    pub body: Option<Value>,
}

pub fn list_operations(scenario: &Scenario) -> Vec<Operation> {
    let document = json!(homestand_api::openapi::build_document());
    let mut operations = Vec::new();
    for (template, methods) in document["paths"].as_object().unwrap() {
        for (method, operation) in methods.as_object().unwrap() {
            let id = operation["operationId"].as_str().unwrap();
            operations.push(Operation {
                id: id.to_owned(),
                access: describe_access(id),
                declares_security: operation.get("security").is_some(),
                phase: describe_phase(id),
                method: method.to_uppercase().parse().unwrap(),
                path: fill_parameters(template, scenario) + &build_query(id, scenario),
                body: operation
                    .get("requestBody")
                    .map(|_| build_body(id, scenario)),
            });
        }
    }
    operations
}

impl Operation {
    /// Stores the event anew in the phase that the operation needs. Returns a client of its owner,
    /// and a slip token if the operation concerns slips.
    pub async fn prepare_event(&self, app: &TestApp, scenario: &Scenario) -> (ApiClient, String) {
        let transaction = app.state.database.begin().await.unwrap();
        tournaments::delete_event(&transaction, scenario.planned.event.id)
            .await
            .unwrap();
        transaction.commit().await.unwrap();

        app.clock.set(scenario.now);
        let owner = app
            .store_tournament(&scenario.build_tournament(self.phase))
            .await;
        if !self.path.contains("slip") {
            return (owner, String::new());
        }
        let slip_token = scenario.fetch_slip_token(&owner).await;
        (owner, slip_token)
    }

    pub async fn send_request(&self, client: &ApiClient, slip_token: &str) -> TestResponse {
        let response = self.build_request(client, slip_token).send().await;
        TestResponse::read(response.unwrap()).await.unwrap()
    }

    pub fn build_request(&self, client: &ApiClient, slip_token: &str) -> RequestBuilder {
        let path = self.path.replace(SLIP_TOKEN_PARAMETER, slip_token);
        let body = self.body.as_ref().map(Value::to_string);
        let mut client = client.clone();
        if path.ends_with("/socket") {
            for (name, value) in WEBSOCKET_HEADERS {
                client = client.with_header(name, value);
            }
        }
        client.build_request(self.method.clone(), &path, body)
    }
}

fn fill_parameters(template: &str, scenario: &Scenario) -> String {
    let tournament = &scenario.planned;
    let event = &tournament.event;
    let segments = template.split('/').tuple_windows().map(|pair| match pair {
        ("events", "{id}") => event.id.to_string(),
        ("fields", "{id}") => event.venue.fields.last().unwrap().id.to_string(),
        ("divisions", "{id}") => tournament.divisions[0].id.to_string(),
        ("pools", "{id}") => tournament.pools[0].id.to_string(),
        ("teams", "{id}") => tournament.teams[0].id.to_string(),
        ("tiers", "{id}") => tournament.tiers[0].id.to_string(),
        ("games", "{id}") if template.ends_with("/bracket-slot") => {
            let bracket_game = tournament.games.iter().find(|game| !game.is_pool_game());
            bracket_game.unwrap().id.to_string()
        }
        ("games", "{id}") => scenario.game.id.to_string(),
        ("announcements", "{id}") => tournament.announcements[0].id.to_string(),
        (_, "{code}") => event.code.clone(),
        (_, "{deviceId}") => Uuid::max().to_string(),
        (_, "{key}") => "time_limit_minutes".to_owned(),
        (_, segment) => segment.to_owned(),
    });
    format!("/{}", segments.format("/"))
}

/// The catalogue cannot know an emailed code, so that refusal counts as access.
pub fn has_access(response: &TestResponse) -> bool {
    response.status.is_success()
        || response.status == StatusCode::SWITCHING_PROTOCOLS
        || response.body["code"] == "invalid_sign_in_code"
}
