use std::collections::HashMap;
use std::sync::Arc;

use homestand_domain::brackets::CorrectionPolicy;
use homestand_domain::errors::DomainResult;
use homestand_domain::model::{EventId, Game, GameId, Tournament};
use homestand_domain::{brackets, events, notifications, scheduling};
use jiff::Timestamp;
use sea_orm::{DatabaseTransaction, IsolationLevel};
use uuid::Uuid;

use crate::errors::{ApiResult, RequestError};
use crate::event_store::Snapshot;
use crate::state::AppState;
use crate::storage::{begin_transaction, heads, idempotency, tournaments};

/// The one way to change an event. It holds the lock on the event row, so writes to an event are
/// serial across instances. Dropping it rolls back.
pub struct EventTransaction {
    state: AppState,
    transaction: DatabaseTransaction,
    before: Arc<Snapshot>,
    changed: Option<Tournament>,
    is_replay: bool,
}

impl EventTransaction {
    /// Locks the event without any access check. Directors use [`super::EventWriter::begin`].
    pub async fn begin(state: &AppState, event_id: EventId) -> ApiResult<Self> {
        let transaction = begin_transaction(&state.database, IsolationLevel::ReadCommitted).await?;
        let head = heads::lock_head(&transaction, event_id)
            .await?
            .ok_or(RequestError::NotFound)?;
        let store = &state.event_store;
        Ok(Self {
            before: store.get_locked_snapshot(&transaction, head).await?,
            state: state.clone(),
            transaction,
            changed: None,
            is_replay: false,
        })
    }

    /// The connection for SQL on tables outside the tournament.
    pub fn connection(&self) -> &DatabaseTransaction {
        &self.transaction
    }

    /// The tournament with the changes applied so far.
    pub fn tournament(&self) -> &Tournament {
        self.changed.as_ref().unwrap_or(&self.before.tournament)
    }

    /// The stored revision.
    pub fn snapshot(&self) -> &Snapshot {
        &self.before
    }

    /// True if a request with the same `Idempotency-Key` has already been committed.
    pub fn is_replay(&self) -> bool {
        self.is_replay
    }

    /// Runs `change` on a copy of the tournament. A replay skips it and returns `None`. A refusal
    /// discards every change applied so far.
    pub fn apply<T>(
        &mut self,
        change: impl FnOnce(&mut Tournament) -> DomainResult<T>,
    ) -> ApiResult<Option<T>> {
        if self.is_replay {
            return Ok(None);
        }
        let changed = self.changed.take();
        let mut tournament = changed.unwrap_or_else(|| self.before.tournament.clone());
        let output = change(&mut tournament)?;
        self.changed = Some(tournament);
        Ok(Some(output))
    }

    /// Stores the changes with their consequences and notifications, and broadcasts the new
    /// revision. If nothing has changed, the revision stays.
    pub async fn commit(self) -> ApiResult<Arc<Snapshot>> {
        let before = &self.before.tournament;
        let Some(mut tournament) = self.changed.filter(|changed| changed != before) else {
            self.transaction.commit().await?;
            return Ok(self.before);
        };
        let now = self.state.clock.now();
        apply_consequences(&mut tournament)?;
        set_update_times(before, &mut tournament, now);
        let notifications = notifications::derive_notifications(before, &tournament);

        let mut head = self.before.head;
        head.state = tournament.event.state;
        head.revision += 1;
        if !notifications.is_empty() {
            head.notification_revision = head.revision;
        }
        let after = Snapshot {
            head,
            created_at: self.before.created_at,
            tournament,
        };
        tournaments::update_snapshot(&self.transaction, before, &after).await?;
        tournaments::insert_notifications(&self.transaction, head, &notifications, now).await?;
        self.transaction.commit().await?;
        Ok(self.state.event_store.publish_snapshot(after).await)
    }

    /// Deletes the event and commits.
    pub(super) async fn delete_event(self) -> ApiResult<()> {
        if self.is_replay {
            return Ok(());
        }
        let event_id = self.before.head.event_id;
        tournaments::delete_event(&self.transaction, event_id).await?;
        self.transaction.commit().await?;
        self.state.event_store.heads.remove(event_id);
        Ok(())
    }

    /// Stores the idempotency record with this transaction, or detects a replay.
    pub(super) async fn insert_idempotency_record(&mut self, record_id: Uuid) -> ApiResult<()> {
        let now = self.state.clock.now();
        self.is_replay = !idempotency::try_insert_record(&self.transaction, record_id, now).await?;
        Ok(())
    }
}

/// Restores the invariants that any change can affect.
fn apply_consequences(tournament: &mut Tournament) -> DomainResult<()> {
    events::check_size_limits(tournament)?;
    scheduling::prune_constraints(tournament);
    brackets::advance_teams(tournament, Some(CorrectionPolicy::KeepAsPlayed))?;
    events::start_event_if_played(tournament);
    Ok(())
}

fn set_update_times(before: &Tournament, after: &mut Tournament, now: Timestamp) {
    let stored_games: HashMap<GameId, &Game> =
        before.games.iter().map(|game| (game.id, game)).collect();
    for game in &mut after.games {
        if stored_games
            .get(&game.id)
            .is_none_or(|stored| *stored != game)
        {
            game.updated_at = now;
        }
    }
}
