//! HTTP handlers, one module per feature.

pub mod auth;
pub mod brackets;
pub mod events;
pub mod health;
pub mod import;
pub mod moves;
pub mod notifications;
pub mod placings;
pub mod results;
pub mod rules;
pub mod scheduling;
pub mod setup;
pub mod slips;
pub mod standings;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub const API_PREFIX: &str = "/api/v1";

/// Registers each handler together with its OpenAPI operation.
pub type ApiRouter = OpenApiRouter<AppState>;

/// Returns the routes under [`API_PREFIX`].
pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .merge(auth::build_router())
        .merge(brackets::build_router())
        .merge(events::build_router())
        .merge(import::build_router())
        .merge(moves::build_router())
        .merge(notifications::build_router())
        .merge(placings::build_router())
        .merge(results::build_router())
        .merge(rules::build_router())
        .merge(scheduling::build_router())
        .merge(setup::build_router())
        .merge(slips::build_router())
        .merge(standings::build_router())
}
