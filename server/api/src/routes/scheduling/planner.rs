//! Runs searches on blocking threads, a few at a time, and remembers their plans.

use std::sync::Arc;
use std::thread;

use homestand_domain::scheduling::{Plan, PlanInput};
use moka::sync::Cache;
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;

use crate::prelude::*;

const MAX_CACHED_GAME_COUNT: u64 = 100_000;

#[derive(Clone)]
pub struct Planner {
    permits: Arc<Semaphore>,
    /// Saves Apply a second search. Another instance computes the same plan from the same hash.
    plans_by_hash: Cache<String, Arc<Plan>>,
}

impl Default for Planner {
    /// Leaves half of the cores to other requests.
    fn default() -> Self {
        let core_count = thread::available_parallelism().map_or(1, usize::from);
        Self {
            permits: Arc::new(Semaphore::new(core_count.div_ceil(2))),
            plans_by_hash: Cache::builder()
                .weigher(|_, plan: &Arc<Plan>| plan.time_slots.len() as u32 + 1)
                .max_capacity(MAX_CACHED_GAME_COUNT)
                .build(),
        }
    }
}

impl Planner {
    /// Runs `search`, whose argument returns true once the returned future is dropped, as it is
    /// when the client disconnects.
    pub async fn run_search<T: Send + 'static>(
        &self,
        search: impl FnOnce(&Self, &dyn Fn() -> bool) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.permits.clone().acquire_owned().await;
        let token = CancellationToken::new();
        let _cancel_on_drop = token.clone().drop_guard();
        let planner = self.clone();
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            search(&planner, &|| token.is_cancelled())
        })
        .await?
    }

    /// Blocks while it searches, so call it only within `run_search`.
    pub fn get_plan(
        &self,
        input: &PlanInput,
        is_cancelled: &dyn Fn() -> bool,
    ) -> ApiResult<Arc<Plan>> {
        if let Some(plan) = self.plans_by_hash.get(input.get_hash()) {
            return Ok(plan);
        }
        let plan = input
            .compute_plan(is_cancelled)
            .map(Arc::new)
            .ok_or(RequestError::ServiceUnavailable)?;
        self.plans_by_hash.insert(plan.hash.clone(), plan.clone());
        Ok(plan)
    }
}
