//! Tries every operation of the OpenAPI document as each kind of client that is not the owner.

use std::sync::LazyLock;

use homestand_domain::model::EventState;

use crate::harness::*;

static SCENARIO: LazyLock<Scenario> = LazyLock::new(|| Scenario::new(DIVISION_TEAM_COUNT));

#[derive(Clone, Copy, Debug, PartialEq)]
enum Caller {
    Anonymous,
    OtherDirector,
    /// Presents a valid slip token, in the path and as a bearer token.
    SlipHolder,
}

impl Caller {
    const ALL: [Self; 3] = [Self::Anonymous, Self::OtherDirector, Self::SlipHolder];

    /// Returns the caller's client and the slip token that the caller knows.
    async fn build_client<'a>(self, app: &TestApp, slip_token: &'a str) -> (ApiClient, &'a str) {
        match self {
            Self::Anonymous => (app.anonymous.clone(), "unknown.token"),
            Self::OtherDirector => (app.sign_in("other@example.com").await, "unknown.token"),
            Self::SlipHolder => (app.anonymous.with_token(slip_token), slip_token),
        }
    }

    /// Returns the code of the expected refusal, or `None` if the caller has access.
    fn get_expected_refusal(self, access: Access, state: EventState) -> Option<&'static str> {
        let is_draft = state == EventState::Draft;
        match access {
            Access::Director | Access::Owner if self != Self::OtherDirector => {
                Some("unauthenticated")
            }
            Access::Owner | Access::Spectator if is_draft => Some("not_found"),
            Access::Owner => Some("forbidden"),
            Access::Slip if is_draft || self != Self::SlipHolder => Some("invalid_slip"),
            Access::Anyone | Access::Director | Access::Spectator | Access::Slip => None,
        }
    }
}

/// Returns an app with the scenario's event in `state`, and a slip token of that event.
async fn start_with_event(state: EventState) -> (TestApp, String) {
    let mut tournament = SCENARIO.planned.clone();
    tournament.event.state = state;
    let app = TestApp::start().await;
    app.clock.set(SCENARIO.now);
    let slip_token = SCENARIO
        .fetch_slip_token(&app.store_tournament(&tournament).await)
        .await;
    (app, slip_token)
}

async fn check_access_rules(state: EventState) {
    let (app, slip_token) = start_with_event(state).await;
    for operation in list_operations(&SCENARIO) {
        for caller in Caller::ALL {
            let (client, slip_token) = caller.build_client(&app, &slip_token).await;

            let response = operation.send_request(&client, slip_token).await;

            let is_as_expected = match caller.get_expected_refusal(operation.access, state) {
                Some(expected_code) => response.body["code"] == expected_code,
                None => has_access(&response),
            };
            assert!(
                is_as_expected,
                "{} as {caller:?}: {}",
                operation.id, response.text
            );
        }
    }
}

#[tokio::test]
async fn every_operation_on_a_draft_follows_its_access_rule() {
    check_access_rules(EventState::Draft).await;
}

#[tokio::test]
async fn every_operation_on_a_published_event_follows_its_access_rule() {
    check_access_rules(EventState::Published).await;
}

#[tokio::test]
async fn no_response_distinguishes_a_draft_from_an_unknown_event() {
    let (app_with_draft, slip_token) = start_with_event(EventState::Draft).await;
    let empty_app = TestApp::start().await;
    let operations = list_operations(&SCENARIO).into_iter();
    // The responses of `Access::Director` have random ids, and describe only the caller's data.
    for operation in operations.filter(|operation| operation.access != Access::Director) {
        for caller in Caller::ALL {
            let mut results = Vec::new();
            for app in [&app_with_draft, &empty_app] {
                let (client, slip_token) = caller.build_client(app, &slip_token).await;
                let response = operation.send_request(&client, slip_token).await;
                results.push((response.status, response.text));
            }

            assert_eq!(results[0], results[1], "{} as {caller:?}", operation.id);
        }
    }
}

#[tokio::test]
async fn no_request_of_another_director_changes_the_event() {
    let (app, slip_token) = start_with_event(EventState::Published).await;
    let before = app.load_tournament(SCENARIO.planned.event.id).await;

    for operation in list_operations(&SCENARIO) {
        let (client, slip_token) = Caller::OtherDirector.build_client(&app, &slip_token).await;
        operation.send_request(&client, slip_token).await;
    }

    assert_eq!(app.load_tournament(before.event.id).await, before);
}

#[tokio::test]
async fn every_request_of_the_catalogue_succeeds_for_the_owner() {
    let app = TestApp::start().await;
    let mut failures = Vec::new();

    for operation in list_operations(&SCENARIO) {
        let (owner, slip_token) = operation.prepare_event(&app, &SCENARIO).await;
        let response = operation.send_request(&owner, &slip_token).await;
        if !has_access(&response) {
            failures.push(format!("{}: {}", operation.id, response.text));
        }
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[test]
fn the_document_declares_security_exactly_where_a_session_is_needed() {
    for operation in list_operations(&SCENARIO) {
        let needs_session = matches!(operation.access, Access::Director | Access::Owner);

        assert_eq!(
            operation.declares_security, needs_session,
            "{}",
            operation.id
        );
    }
}
