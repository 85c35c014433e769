//! State transitions. A state only moves forward.

use jiff::Timestamp;

use crate::brackets::is_played;
use crate::errors::{DomainResult, EventError};
use crate::model::{EventState, Tournament};

/// The event states in which an operation is allowed.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AllowedStates {
    Draft,
    /// Every state but complete.
    Open,
    /// Published or in progress.
    Active,
    /// Every state but draft.
    Public,
    Any,
}

impl AllowedStates {
    pub fn check(self, state: EventState) -> DomainResult<()> {
        let is_allowed = match self {
            Self::Draft => state == EventState::Draft,
            Self::Open => state != EventState::Complete,
            Self::Active => matches!(state, EventState::Published | EventState::InProgress),
            Self::Public => state != EventState::Draft,
            Self::Any => true,
        };
        if !is_allowed {
            return Err(EventError::InvalidEventState { state }.into());
        }
        Ok(())
    }
}

pub fn publish_event(tournament: &mut Tournament) -> DomainResult<()> {
    AllowedStates::Draft.check(tournament.event.state)?;
    tournament.event.state = EventState::Published;
    Ok(())
}

/// Starts a published event once its start date has begun at the venue.
pub fn start_event_if_due(tournament: &mut Tournament, now: Timestamp) {
    let event = &mut tournament.event;
    if event.state == EventState::Published && event.venue.get_local_date(now) >= event.start_date {
        event.state = EventState::InProgress;
    }
}

/// Starts a published event once one of its games has started. A withdrawal starts no game.
pub fn start_event_if_played(tournament: &mut Tournament) {
    let is_published = tournament.event.state == EventState::Published;
    if is_published
        && tournament
            .games
            .iter()
            .any(|game| is_played(tournament, game))
    {
        tournament.event.state = EventState::InProgress;
    }
}
