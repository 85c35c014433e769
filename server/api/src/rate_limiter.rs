//! Rate limits per instance. A limit by IP address is sized for a whole venue behind one address.

use std::collections::HashMap;
use std::fmt::Display;
use std::num::NonZeroU32;

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

use crate::errors::{ApiResult, RequestError};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum RateLimit {
    CodeByEmail,
    CodeByIp,
    SessionByIp,
    DirectorRequest,
    EventCreation,
    DryRun,
    Search,
    WhatIf,
    Follow,
    SlipByIp,
    SlipByToken,
}

/// Each limit with its burst size and its sustained requests per hour.
const QUOTAS: [(RateLimit, u32, u32); 11] = [
    (RateLimit::CodeByEmail, 5, 10),
    (RateLimit::CodeByIp, 100, 200),
    (RateLimit::SessionByIp, 200, 600),
    (RateLimit::DirectorRequest, 5_000, 72_000),
    (RateLimit::EventCreation, 100, 100),
    (RateLimit::DryRun, 60, 1_200),
    (RateLimit::Search, 5_000, 180_000),
    (RateLimit::WhatIf, 1_000, 36_000),
    (RateLimit::Follow, 5_000, 36_000),
    (RateLimit::SlipByIp, 2_000, 72_000),
    (RateLimit::SlipByToken, 300, 7_200),
];

pub struct RateLimiter {
    limiters: HashMap<RateLimit, DefaultKeyedRateLimiter<String>>,
}

impl RateLimiter {
    pub fn new(multiplier: NonZeroU32) -> Self {
        let scale = |count: u32| {
            multiplier.saturating_mul(NonZeroU32::new(count).expect("QUOTAS has no zero count"))
        };
        let limiters = QUOTAS.map(|(limit, burst_size, hourly_count)| {
            let quota = Quota::per_hour(scale(hourly_count)).allow_burst(scale(burst_size));
            (limit, governor::RateLimiter::keyed(quota))
        });
        Self {
            limiters: limiters.into(),
        }
    }

    /// Counts one request by `key` against `limit`.
    pub fn check(&self, limit: RateLimit, key: impl Display) -> ApiResult<()> {
        let limiter = &self.limiters[&limit];
        limiter.check_key(&key.to_string()).map_err(|refusal| {
            let retry_after_seconds = refusal.wait_time_from(limiter.clock().now()).as_secs() + 1;
            RequestError::RateLimited {
                retry_after_seconds,
            }
            .into()
        })
    }

    /// Frees the memory of keys whose quota is full again.
    pub fn remove_idle_keys(&self) {
        for limiter in self.limiters.values() {
            limiter.retain_recent();
            limiter.shrink_to_fit();
        }
    }
}
