use std::sync::Arc;

use anyhow::Context;
use argon2::{Argon2, PasswordHash, PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

use crate::errors::ApiResult;

/// Each Argon2 computation allocates 19 MiB.
const MAX_CONCURRENT_HASH_COUNT: usize = 2;

/// Runs Argon2 off the async threads, with bounded memory.
pub struct SecretHasher {
    permits: Arc<Semaphore>,
}

impl Default for SecretHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASH_COUNT)),
        }
    }
}

impl SecretHasher {
    pub async fn hash_secret(&self, secret: &str) -> ApiResult<String> {
        let secret = secret.to_owned();
        self.run_blocking(move || {
            Ok(Argon2::default()
                .hash_password(secret.as_bytes())?
                .to_string())
        })
        .await
    }

    pub async fn verify_secret(&self, secret: &str, hash: &str) -> ApiResult<bool> {
        let (secret, hash) = (secret.to_owned(), hash.to_owned());
        self.run_blocking(move || {
            let hash = PasswordHash::new(&hash)?;
            Ok(Argon2::default()
                .verify_password(secret.as_bytes(), &hash)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        compute: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.permits.clone().acquire_owned().await;
        let permit = permit.context("the hash semaphore is closed")?;
        // The task owns the permit, because it keeps running if the request is cancelled.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            compute()
        });
        Ok(task.await??)
    }
}
