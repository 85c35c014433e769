use std::collections::HashMap;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{PoisonError, RwLock, RwLockReadGuard, RwLockWriteGuard};

use homestand_domain::model::EventId;
use tokio::sync::broadcast;

use super::EventHead;

struct TrackedEvent {
    head: EventHead,
    /// Has a capacity of one, so a slow subscriber skips to the latest head and uses no memory.
    sender: broadcast::Sender<EventHead>,
    was_read: AtomicBool,
}

type TrackedEvents = HashMap<EventId, TrackedEvent>;

/// The latest known head of each event that this instance is serving.
#[derive(Default)]
pub struct HeadTracker {
    events: RwLock<TrackedEvents>,
}

impl HeadTracker {
    pub fn get(&self, event_id: EventId) -> Option<EventHead> {
        let events = self.lock_shared();
        let event = events.get(&event_id)?;
        event.was_read.store(true, Ordering::Relaxed);
        Some(event.head)
    }

    /// Returns the current head and a receiver of later ones, which closes if the event is deleted.
    pub fn subscribe(
        &self,
        event_id: EventId,
    ) -> Option<(EventHead, broadcast::Receiver<EventHead>)> {
        let events = self.lock_shared();
        let event = events.get(&event_id)?;
        Some((event.head, event.sender.subscribe()))
    }

    pub fn list_event_ids(&self) -> Vec<EventId> {
        self.lock_shared().keys().copied().collect()
    }

    /// Tracks and broadcasts `head` unless a later one is known. Returns the head that it replaces.
    pub(super) fn update(&self, head: EventHead) -> Option<EventHead> {
        let mut events = self.lock_exclusive();
        let tracked = events.get_mut(&head.event_id);
        let Some(event) = tracked.filter(|event| event.head.generation == head.generation) else {
            let event = TrackedEvent {
                head,
                sender: broadcast::Sender::new(1),
                was_read: AtomicBool::new(true),
            };
            return events.insert(head.event_id, event).map(|event| event.head);
        };
        if event.head.revision >= head.revision {
            return None;
        }
        // `send` fails only when there is no subscriber.
        let _ = event.sender.send(head);
        Some(std::mem::replace(&mut event.head, head))
    }

    pub fn remove(&self, event_id: EventId) {
        self.lock_exclusive().remove(&event_id);
    }

    /// Stops tracking the events that have no subscriber and were not read since the last call.
    pub fn remove_idle_events(&self) {
        self.lock_exclusive().retain(|_, event| {
            std::mem::take(event.was_read.get_mut()) || event.sender.receiver_count() > 0
        });
    }

    fn lock_shared(&self) -> RwLockReadGuard<'_, TrackedEvents> {
        self.events.read().unwrap_or_else(PoisonError::into_inner)
    }

    fn lock_exclusive(&self) -> RwLockWriteGuard<'_, TrackedEvents> {
        self.events.write().unwrap_or_else(PoisonError::into_inner)
    }
}
