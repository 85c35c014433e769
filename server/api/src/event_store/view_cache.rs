use std::sync::Arc;

use moka::future::Cache;
use moka::policy::EvictionPolicy;
use serde::Serialize;

use super::{EventHead, EventStore, Snapshot};
use crate::errors::{ApiError, ApiResult};
use crate::http::EncodedJson;

const MAX_CACHED_BYTES: u64 = 96 * 1024 * 1024;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum ViewKind {
    Announcements,
    Brackets,
    Event,
    Placings,
    Rules,
    Schedule,
    Standings,
}

/// Serialized and compressed views, keyed by revision and kind.
pub struct ViewCache {
    views: Cache<(EventHead, ViewKind), Arc<EncodedJson>>,
}

impl Default for ViewCache {
    fn default() -> Self {
        let views = Cache::builder()
            .max_capacity(MAX_CACHED_BYTES)
            .weigher(|_, view: &Arc<EncodedJson>| {
                u32::try_from(view.count_bytes()).unwrap_or(u32::MAX)
            })
            .eviction_policy(EvictionPolicy::lru())
            .build();
        Self { views }
    }
}

impl ViewCache {
    pub async fn get(&self, head: EventHead, kind: ViewKind) -> Option<Arc<EncodedJson>> {
        self.views.get(&(head, kind)).await
    }

    /// Concurrent misses share one call of `build_view`.
    pub async fn get_or_build<View: Serialize>(
        &self,
        event_store: &EventStore,
        head: EventHead,
        kind: ViewKind,
        build_view: impl FnOnce(&Snapshot) -> View + Send + 'static,
    ) -> ApiResult<Arc<EncodedJson>> {
        if let Some(view) = self.get(head, kind).await {
            return Ok(view);
        }
        let build = async {
            let snapshot = event_store.get_snapshot(head).await?;
            let encode = move || EncodedJson::new(&build_view(&snapshot));
            Ok::<_, ApiError>(Arc::new(tokio::task::spawn_blocking(encode).await??))
        };
        // Boxed, so that a hit does not copy the large future of a miss.
        Ok(Box::pin(self.views.try_get_with((head, kind), build)).await?)
    }
}
