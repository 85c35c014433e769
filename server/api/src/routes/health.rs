//! Probes for a process supervisor or load balancer.

use axum::Router;
use axum::routing::get;
use sea_orm::EntityTrait;
use uuid::Uuid;

use crate::entities::event;
use crate::prelude::*;

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/healthz", get(async || "ok"))
        .route("/readyz", get(check_readiness))
}

/// Succeeds if the database is reachable and migrated.
async fn check_readiness(State(state): State<AppState>) -> Result<&'static str, ApiError> {
    event::Entity::find_by_id(Uuid::nil())
        .one(&state.database)
        .await?;
    Ok("ok")
}
