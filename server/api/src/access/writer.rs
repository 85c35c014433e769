use std::sync::Arc;

use axum::extract::FromRequestParts;
use axum::http::HeaderName;
use axum::http::request::Parts;
use homestand_domain::errors::{DomainError, DomainResult, InputError};
use homestand_domain::events::{AllowedStates, generate_event_code};
use homestand_domain::model::{EventId, Tournament};
use sea_orm::IsolationLevel;
use tokio::task::spawn_blocking;
use uuid::{Uuid, Version};

use super::EventTransaction;
use crate::auth::Director;
use crate::errors::{ApiError, ApiResult, RequestError};
use crate::event_store::{EventHead, Snapshot};
use crate::rate_limiter::RateLimit;
use crate::routes::API_PREFIX;
use crate::state::AppState;
use crate::storage::{EventLocator, begin_transaction, heads, idempotency, tournaments};

pub const IDEMPOTENCY_KEY: HeaderName = HeaderName::from_static("idempotency-key");

/// Reads and changes the events of the signed-in director.
pub struct EventWriter {
    pub state: AppState,
    pub director: Director,
    /// A hash of the director, the method, the path and the `Idempotency-Key` header.
    idempotency_record_id: Option<Uuid>,
}

impl FromRequestParts<AppState> for EventWriter {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let director = Director::from_request_parts(parts, state).await?;
        let idempotency_record_id = parts.headers.get(IDEMPOTENCY_KEY).map(|key| {
            // Middleware sees the path with the prefix, and a nested handler without it.
            let path = parts.uri.path().trim_start_matches(API_PREFIX);
            let request_line = format!("{} {path} ", parts.method);
            Uuid::new_v5(
                &director.id,
                &[request_line.as_bytes(), key.as_bytes()].concat(),
            )
        });
        Ok(Self {
            state: state.clone(),
            director,
            idempotency_record_id,
        })
    }
}

impl EventWriter {
    /// Returns the id for the resource that this request creates. A replay gets the same id.
    pub fn resolve_id<Id: From<Uuid> + Into<Uuid>>(&self, client_id: Option<Id>) -> ApiResult<Id> {
        let Some(id) = client_id.map(Into::into) else {
            return Ok(self
                .idempotency_record_id
                .unwrap_or_else(Uuid::new_v4)
                .into());
        };
        // A client could otherwise occupy an id that the server will derive for another event.
        if id.get_version() == Some(Version::Sha1) {
            let field = "id".to_owned();
            let reason = "version 5 UUIDs are reserved for the server".to_owned();
            return Err(DomainError::from(InputError::InvalidValue { field, reason }).into());
        }
        Ok(id.into())
    }

    /// Returns the latest revision without taking the lock.
    pub async fn read(&self, locator: impl EventLocator) -> ApiResult<Arc<Snapshot>> {
        let store = &self.state.event_store;
        let event_id = self.find_event_id(locator).await?;
        let head = store.fetch_head(event_id).await?;
        let head = head.ok_or(RequestError::NotFound)?;
        self.authorize(head)?;
        store.get_snapshot(head).await
    }

    /// Runs `compute` on the latest revision, on a blocking thread so that it delays no read.
    pub async fn compute_view<View: Send + 'static>(
        &self,
        locator: impl EventLocator,
        compute: impl FnOnce(&Snapshot) -> DomainResult<View> + Send + 'static,
    ) -> ApiResult<View> {
        let snapshot = self.read(locator).await?;
        Ok(spawn_blocking(move || compute(&snapshot)).await??)
    }

    /// Applies `change` to an event that is not complete, and returns the new revision. A replay
    /// skips `change` and returns the latest revision.
    pub async fn write(
        &self,
        locator: impl EventLocator,
        change: impl FnOnce(&mut Tournament) -> DomainResult<()>,
    ) -> ApiResult<Arc<Snapshot>> {
        let mut transaction = self.begin(locator, AllowedStates::Open).await?;
        transaction.apply(change)?;
        transaction.commit().await
    }

    /// Locks the event, authorizes the director, detects a replay and checks the event state.
    pub async fn begin(
        &self,
        locator: impl EventLocator,
        allowed_states: AllowedStates,
    ) -> ApiResult<EventTransaction> {
        let event_id = self.find_event_id(locator).await?;
        let mut transaction = EventTransaction::begin(&self.state, event_id).await?;
        let head = transaction.snapshot().head;
        self.authorize(head)?;
        if let Some(record_id) = self.idempotency_record_id {
            transaction.insert_idempotency_record(record_id).await?;
        }
        if !transaction.is_replay() {
            allowed_states.check(head.state)?;
        }
        Ok(transaction)
    }

    /// Stores the tournament that `build` returns for an unused event code.
    pub async fn create(
        &self,
        event_id: EventId,
        build: impl FnOnce(String) -> DomainResult<Tournament>,
    ) -> ApiResult<Arc<Snapshot>> {
        let (state, owner_id) = (&self.state, self.director.id);
        state
            .rate_limiter
            .check(RateLimit::EventCreation, owner_id)?;
        let now = state.clock.now();
        let code = self.generate_unused_code().await?;

        let transaction = begin_transaction(&state.database, IsolationLevel::ReadCommitted).await?;
        if let Some(record_id) = self.idempotency_record_id
            && !idempotency::try_insert_record(&transaction, record_id, now).await?
        {
            transaction.rollback().await?;
            return self.read(event_id).await;
        }
        let snapshot = Snapshot::new(build(code)?, owner_id, now);
        tournaments::insert_snapshot(&transaction, &snapshot).await?;
        transaction.commit().await?;
        Ok(state.event_store.publish_snapshot(snapshot).await)
    }

    pub async fn delete_draft(&self, event_id: EventId) -> ApiResult<()> {
        let transaction = self.begin(event_id, AllowedStates::Draft).await?;
        transaction.delete_event().await
    }

    /// True if this request's `Idempotency-Key` belongs to a committed write.
    pub async fn is_committed(&self) -> ApiResult<bool> {
        match self.idempotency_record_id {
            Some(record_id) => idempotency::has_record(&self.state.database, record_id).await,
            None => Ok(false),
        }
    }

    async fn find_event_id(&self, locator: impl EventLocator) -> ApiResult<EventId> {
        let event_id = locator.find_event_id(&self.state.database).await?;
        Ok(event_id.ok_or(RequestError::NotFound)?)
    }

    fn authorize(&self, head: EventHead) -> Result<(), RequestError> {
        if head.owner_id == self.director.id {
            Ok(())
        } else if head.is_public() {
            Err(RequestError::Forbidden)
        } else {
            Err(RequestError::NotFound)
        }
    }

    async fn generate_unused_code(&self) -> ApiResult<String> {
        loop {
            let code = generate_event_code(&mut rand::rng());
            let existing = heads::find_head_by_code(&self.state.database, &code).await?;
            if existing.is_none() {
                return Ok(code);
            }
        }
    }
}
