use std::ops::Deref;
use std::sync::Arc;

use sea_orm::DatabaseConnection;
use tokio_util::sync::CancellationToken;

use crate::auth::SecretHasher;
use crate::clock::Clock;
use crate::config::Settings;
use crate::event_store::{EventStore, ViewCache};
use crate::mailer::Mailer;
use crate::rate_limiter::RateLimiter;
use crate::routes::slips::SlipHashCache;

/// A shared handle to the [`Services`] of one server instance.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub database: DatabaseConnection,
    pub mailer: Arc<dyn Mailer>,
    pub clock: Arc<dyn Clock>,
    pub settings: Settings,
    pub event_store: EventStore,
    pub view_cache: ViewCache,
    pub hasher: SecretHasher,
    pub slip_hash_cache: SlipHashCache,
    pub rate_limiter: RateLimiter,
    /// Cancelled when the instance begins to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(
        database: DatabaseConnection,
        mailer: Arc<dyn Mailer>,
        clock: Arc<dyn Clock>,
        settings: Settings,
    ) -> Self {
        Self(Arc::new(Services {
            event_store: EventStore::new(database.clone()),
            view_cache: ViewCache::default(),
            hasher: SecretHasher::default(),
            slip_hash_cache: SlipHashCache::default(),
            rate_limiter: RateLimiter::new(settings.rate_limit_multiplier),
            shutdown: CancellationToken::new(),
            database,
            mailer,
            clock,
            settings,
        }))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
