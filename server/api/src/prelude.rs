//! What every module of handlers imports.

pub use axum::extract::State;
pub use axum::response::{NoContent, Response};
pub use homestand_domain::events::{AllowedStates, PreviousValues};
pub use serde::{Deserialize, Serialize};
pub use utoipa::{IntoParams, ToSchema};
pub use utoipa_axum::routes;

pub use crate::access::{EventReader, EventTransaction, EventWriter};
pub use crate::auth::Director;
pub use crate::errors::{ApiError, ApiResult, RequestError};
pub use crate::event_store::{Snapshot, ViewKind};
pub use crate::http::{ClientIp, Created, Json, Path, Query};
pub use crate::rate_limiter::RateLimit;
pub use crate::routes::ApiRouter;
pub use crate::state::AppState;
