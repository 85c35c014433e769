//! The events that this instance serves, cached per revision. MySQL holds all durable state.

mod head_tracker;
mod view_cache;

use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use homestand_domain::events::parse_event_code;
use homestand_domain::model::{EventId, EventState, Tournament};
use jiff::Timestamp;
use sea_orm::{DatabaseConnection, DatabaseTransaction, IsolationLevel};
use uuid::Uuid;

pub use self::head_tracker::HeadTracker;
pub use self::view_cache::{ViewCache, ViewKind};
use crate::errors::{ApiError, ApiResult, RequestError};
use crate::storage::{begin_transaction, heads, tournaments};

/// About 100 MB of games and teams.
const MAX_CACHED_ROW_COUNT: u64 = 300_000;
const MAX_CACHED_CODE_COUNT: u64 = 50_000;
const SNAPSHOT_IDLE_TIMEOUT: Duration = Duration::from_secs(30 * 60);

/// Identifies one revision of an event, and holds what authorization needs.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct EventHead {
    pub event_id: EventId,
    pub owner_id: Uuid,
    /// Random. Distinguishes the event from a deleted one whose id a client has reused.
    pub generation: u32,
    pub state: EventState,
    /// Incremented by every write that changes the event.
    pub revision: u64,
    /// The latest revision that produced a notification, or 0.
    pub notification_revision: u64,
}

/// An immutable copy of an event at one revision.
#[derive(Debug, PartialEq)]
pub struct Snapshot {
    pub head: EventHead,
    pub created_at: Timestamp,
    pub tournament: Tournament,
}

impl Snapshot {
    /// Returns the first revision of a new event.
    pub fn new(tournament: Tournament, owner_id: Uuid, created_at: Timestamp) -> Self {
        let head = EventHead {
            event_id: tournament.event.id,
            owner_id,
            generation: rand::random(),
            state: tournament.event.state,
            revision: 1,
            notification_revision: 0,
        };
        Self {
            head,
            created_at,
            tournament,
        }
    }
}

impl EventHead {
    pub fn is_public(&self) -> bool {
        self.state != EventState::Draft
    }
}

pub struct EventStore {
    database: DatabaseConnection,
    pub heads: HeadTracker,
    snapshots: moka::future::Cache<EventHead, Arc<Snapshot>>,
    heads_by_code: moka::sync::Cache<String, EventHead>,
}

impl EventStore {
    pub fn new(database: DatabaseConnection) -> Self {
        let snapshots = moka::future::Cache::builder()
            .max_capacity(MAX_CACHED_ROW_COUNT)
            .weigher(|_, snapshot: &Arc<Snapshot>| {
                let Tournament { games, teams, .. } = &snapshot.tournament;
                u32::try_from(50 + games.len() + teams.len()).unwrap_or(u32::MAX)
            })
            // The default policy favours keys with past hits, and a new revision has none.
            .eviction_policy(moka::policy::EvictionPolicy::lru())
            .time_to_idle(SNAPSHOT_IDLE_TIMEOUT)
            .build();
        Self {
            database,
            heads: HeadTracker::default(),
            snapshots,
            heads_by_code: moka::sync::Cache::new(MAX_CACHED_CODE_COUNT),
        }
    }

    /// Reads the head from the database and tracks it.
    pub async fn fetch_head(&self, event_id: EventId) -> ApiResult<Option<EventHead>> {
        Ok(self.refresh_heads(&[event_id]).await?.pop())
    }

    /// Reads the heads of all tracked events, to learn of writes on other instances.
    pub async fn poll_heads(&self) -> ApiResult<()> {
        self.refresh_heads(&self.heads.list_event_ids()).await?;
        Ok(())
    }

    /// Returns the id of the event, draft or public, that has `code`.
    pub async fn find_event_id(&self, code: &str) -> ApiResult<Option<EventId>> {
        let Some(code) = parse_event_code(code) else {
            return Ok(None);
        };
        if let Some(cached) = self.heads_by_code.get(&code)
            && let Some(tracked) = self.heads.get(cached.event_id)
            && tracked.generation == cached.generation
        {
            return Ok(Some(cached.event_id));
        }
        let head = heads::find_head_by_code(&self.database, &code).await?;
        if let Some(head) = head {
            self.heads_by_code.insert(code, head);
        }
        Ok(head.map(|head| head.event_id))
    }

    /// Returns the latest revision, without any access check.
    pub async fn get_current_snapshot(&self, event_id: EventId) -> ApiResult<Arc<Snapshot>> {
        let head = self.fetch_head(event_id).await?;
        self.get_snapshot(head.ok_or(RequestError::NotFound)?).await
    }

    /// Returns the revision of `head` or a later one. Concurrent misses share one load.
    pub async fn get_snapshot(&self, head: EventHead) -> ApiResult<Arc<Snapshot>> {
        let load = Box::pin(async {
            let transaction =
                begin_transaction(&self.database, IsolationLevel::RepeatableRead).await?;
            let snapshot = tournaments::load_snapshot(&transaction, head.event_id).await?;
            transaction.commit().await?;
            if snapshot.head.generation != head.generation {
                return Err(ApiError::from(RequestError::NotFound));
            }
            Ok(Arc::new(snapshot))
        });
        Ok(self.snapshots.try_get_with(head, load).await?)
    }

    /// Returns exactly the revision of `head`, whose row `transaction` has locked.
    pub(crate) async fn get_locked_snapshot(
        &self,
        transaction: &DatabaseTransaction,
        head: EventHead,
    ) -> ApiResult<Arc<Snapshot>> {
        if let Some(snapshot) = self.snapshots.get(&head).await {
            return Ok(snapshot);
        }
        let snapshot = tournaments::load_snapshot(transaction, head.event_id).await?;
        Ok(Arc::new(snapshot))
    }

    /// Caches a revision that this instance has committed, and broadcasts it.
    pub(crate) async fn publish_snapshot(&self, snapshot: Snapshot) -> Arc<Snapshot> {
        let snapshot = Arc::new(snapshot);
        self.snapshots.insert(snapshot.head, snapshot.clone()).await;
        self.track_head(snapshot.head).await;
        snapshot
    }

    async fn refresh_heads(&self, event_ids: &[EventId]) -> ApiResult<Vec<EventHead>> {
        let heads = heads::find_heads(&self.database, event_ids).await?;
        let mut deleted_ids: HashSet<&EventId> = event_ids.iter().collect();
        for head in &heads {
            deleted_ids.remove(&head.event_id);
            self.track_head(*head).await;
        }
        for event_id in deleted_ids {
            self.heads.remove(*event_id);
        }
        Ok(heads)
    }

    async fn track_head(&self, head: EventHead) {
        if let Some(replaced_head) = self.heads.update(head) {
            self.snapshots.invalidate(&replaced_head).await;
        }
    }
}
