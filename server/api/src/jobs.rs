//! Background jobs. Every instance runs them, so each is idempotent.

use std::sync::Arc;

use anyhow::Result;
use homestand_domain::model::EventId;
use homestand_domain::{events, notifications};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::entities::{idempotency_record, session, sign_in_code};
use crate::prelude::*;
use crate::storage::{event_lists, to_database_time};

const EVERY_FIVE_SECONDS: &str = "*/5 * * * * *";
const EVERY_TEN_MINUTES: &str = "0 */10 * * * *";

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    scheduler
        .add(build_job(EVERY_FIVE_SECONDS, state, apply_due_changes)?)
        .await?;
    scheduler
        .add(build_job(EVERY_TEN_MINUTES, state, delete_expired_data)?)
        .await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Starts the events and sends the announcements that are due.
pub async fn apply_due_changes(state: AppState) -> ApiResult<()> {
    let (database, now) = (&state.database, state.clock.now());
    let mut event_ids = event_lists::list_events_due_to_start(database, now).await?;
    event_ids.extend(event_lists::list_events_with_due_announcements(database, now).await?);
    for event_id in event_ids {
        if let Err(error) = update_due_event(&state, event_id).await {
            tracing::error!(%error, %event_id, "applying due changes failed");
        }
    }
    Ok(())
}

/// Deletes expired sign-in codes, sessions and idempotency records, and frees idle memory.
pub async fn delete_expired_data(state: AppState) -> ApiResult<()> {
    state.rate_limiter.remove_idle_keys();
    let now = to_database_time(state.clock.now());
    sign_in_code::Entity::delete_many()
        .filter(sign_in_code::Column::ExpiresAt.lte(now))
        .exec(&state.database)
        .await?;
    session::Entity::delete_many()
        .filter(session::Column::ExpiresAt.lte(now))
        .exec(&state.database)
        .await?;
    idempotency_record::Entity::delete_many()
        .filter(idempotency_record::Column::ExpiresAt.lte(now))
        .exec(&state.database)
        .await?;
    // Last, so that no event leaves the cache while the database is unreachable.
    state.event_store.heads.remove_idle_events();
    Ok(())
}

async fn update_due_event(state: &AppState, event_id: EventId) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = EventTransaction::begin(state, event_id).await?;
    transaction.apply(|tournament| {
        events::start_event_if_due(tournament, now);
        notifications::send_due_announcements(tournament, now);
        Ok(())
    })?;
    transaction.commit().await?;
    Ok(())
}

/// Builds a job that is skipped while its previous run is still in progress.
fn build_job<Task>(schedule: &str, state: &AppState, run: fn(AppState) -> Task) -> Result<Job>
where
    Task: Future<Output = ApiResult<()>> + Send + 'static,
{
    let state = Arc::new(Mutex::new(state.clone()));
    Ok(Job::new_async(schedule, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Ok(state) = state.try_lock()
                && let Err(error) = run(state.clone()).await
            {
                tracing::error!(%error, "a scheduled job failed");
            }
        })
    })?)
}
