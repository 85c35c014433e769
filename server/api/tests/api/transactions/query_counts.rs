use std::collections::BTreeMap;
use std::sync::atomic::Ordering;

use crate::harness::*;

async fn count_queries_by_operation(team_count: usize) -> BTreeMap<String, usize> {
    let (app, scenario) = (TestApp::start().await, Scenario::new(team_count));
    let mut query_counts = BTreeMap::new();
    for operation in list_operations(&scenario) {
        let (owner, slip_token) = operation.prepare_event(&app, &scenario).await;
        app.query_count.store(0, Ordering::Relaxed);
        operation.send_request(&owner, &slip_token).await;
        query_counts.insert(operation.id, app.query_count.load(Ordering::Relaxed));
    }
    query_counts
}

#[tokio::test]
async fn no_query_count_depends_on_the_size_of_the_event() {
    let (small_event_counts, large_event_counts) = tokio::join!(
        count_queries_by_operation(DIVISION_TEAM_COUNT),
        count_queries_by_operation(2 * DIVISION_TEAM_COUNT),
    );

    assert_eq!(large_event_counts, small_event_counts);
}
