//! Replaces one value of each valid request, which reaches rules that random requests rarely do.

use uuid::Uuid;

use crate::harness::*;

fn list_boundary_values(value: &Value) -> Vec<Value> {
    let text = value.as_str().unwrap_or_default();
    let values = match value {
        Value::Number(_) => json!([-1, 0, 255, 65_535, u64::MAX, 1e308]),
        Value::Array(items) => json!([[], vec![items.first(); 300]]),
        _ if text.parse::<Uuid>().is_ok() => json!([Uuid::nil()]),
        _ if text.parse::<jiff::Timestamp>().is_ok() => {
            json!(["-009999-01-02T01:59:59Z", "9999-12-30T22:00:00Z"])
        }
        _ if text.parse::<jiff::civil::Date>().is_ok() => json!(["-009999-01-01", "9999-12-31"]),
        _ if text.parse::<jiff::civil::Time>().is_ok() => json!(["00:00", "23:59:59"]),
        Value::String(_) => json!(["", "\0", "ﷺ".repeat(100), "🥎".repeat(20_000)]),
        _ => json!([null]),
    };
    serde_json::from_value(values).unwrap()
}

/// Returns the JSON pointer of `value` and of every value within it.
fn list_pointers(value: &Value, pointer: String) -> Vec<String> {
    let keys: Vec<String> = match value {
        Value::Object(members) => members.keys().cloned().collect(),
        Value::Array(items) if !items.is_empty() => vec!["0".to_owned()],
        _ => Vec::new(),
    };
    let list_descendants = |key| {
        let child = value.pointer(&format!("/{key}")).unwrap();
        list_pointers(child, format!("{pointer}/{key}"))
    };
    let mut pointers: Vec<_> = keys.iter().flat_map(list_descendants).collect();
    pointers.push(pointer);
    pointers
}

#[tokio::test]
async fn no_boundary_value_causes_a_server_error() {
    let (app, scenario) = (TestApp::start().await, Scenario::new(DIVISION_TEAM_COUNT));
    let mut failures = Vec::new();

    for mut operation in list_operations(&scenario) {
        let Some(valid_body) = operation.body.take() else {
            continue;
        };
        let (owner, slip_token) = operation.prepare_event(&app, &scenario).await;
        for pointer in list_pointers(&valid_body, String::new()) {
            for value in list_boundary_values(valid_body.pointer(&pointer).unwrap()) {
                let description = format!("{} {pointer} = {:.40}", operation.id, value.to_string());
                let body = operation.body.insert(valid_body.clone());
                *body.pointer_mut(&pointer).unwrap() = value;
                let response = operation.send_request(&owner, &slip_token).await;
                if response.status.is_server_error() {
                    failures.push(description);
                }
            }
        }
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}
