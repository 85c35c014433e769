use std::convert::Infallible;
use std::sync::Arc;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::response::Response;
use homestand_domain::model::EventId;
use serde::Serialize;

use crate::auth::sessions;
use crate::errors::{ApiError, ApiResult, RequestError};
use crate::event_store::{EventHead, Snapshot, ViewKind};
use crate::http::Negotiation;
use crate::state::AppState;
use crate::storage::EventLocator;

/// Reads events for any client. For anyone but its owner, a draft is the same as an unknown id.
pub struct EventReader {
    pub state: AppState,
    session_token: Option<String>,
    negotiation: Negotiation,
}

impl FromRequestParts<AppState> for EventReader {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        Ok(Self {
            state: state.clone(),
            session_token: sessions::read_bearer_token(&parts.headers).map(str::to_owned),
            negotiation: Negotiation::from_headers(&parts.headers),
        })
    }
}

impl EventReader {
    pub async fn read(&self, locator: impl EventLocator) -> ApiResult<Arc<Snapshot>> {
        let event_id = locator.find_event_id(&self.state.database).await?;
        let head = self.authorize(event_id).await?;
        self.state.event_store.get_snapshot(head).await
    }

    /// Responds with a view that is built once per revision, so it must depend on nothing but the
    /// snapshot.
    pub async fn respond_with_view<View: Serialize>(
        &self,
        event_id: impl Into<Option<EventId>>,
        kind: ViewKind,
        build_view: impl FnOnce(&Snapshot) -> View + Send + 'static,
    ) -> ApiResult<Response> {
        let head = self.authorize(event_id.into()).await?;
        let (cache, store) = (&self.state.view_cache, &self.state.event_store);
        let view = cache.get_or_build(store, head, kind, build_view).await?;
        Ok(view.build_response(&self.negotiation))
    }

    /// Returns the head of the event if the client may read it.
    ///
    /// An anonymous read of a tracked public event needs no query. A director's read does query,
    /// because their previous write may have gone to another instance.
    pub async fn authorize(&self, event_id: Option<EventId>) -> ApiResult<EventHead> {
        let tracked_head = event_id.and_then(|id| self.state.event_store.heads.get(id));
        let public_head = tracked_head.filter(EventHead::is_public);
        if let (Some(head), None) = (public_head, &self.session_token) {
            return Ok(head);
        }
        match (
            Box::pin(self.fetch_readable_head(event_id)).await,
            public_head,
        ) {
            (Err(ApiError::Database(_)), Some(head)) => Ok(head),
            (result, _) => result,
        }
    }

    async fn fetch_readable_head(&self, event_id: Option<EventId>) -> ApiResult<EventHead> {
        let head = match event_id {
            Some(event_id) => self.state.event_store.fetch_head(event_id).await?,
            None => None,
        };
        if let Some(head) = head.filter(EventHead::is_public) {
            return Ok(head);
        }
        // An expired session is 401 for drafts and unknown ids alike, so that the owner is asked
        // to sign in and is not told that their draft is gone.
        let token = self.session_token.as_deref();
        let session_id = token.and_then(|token| sessions::decode_session_id(&self.state, token));
        let session_id = session_id.ok_or(RequestError::NotFound)?;
        let director = sessions::find_director(&self.state, session_id).await?;
        head.filter(|head| head.owner_id == director.id)
            .ok_or(RequestError::NotFound.into())
    }
}
