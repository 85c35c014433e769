//! Stand-ins and database setup for development and tests. The production binary has none of it.

use std::collections::HashMap;

use anyhow::{Context, Result};
use async_trait::async_trait;
use homestand_api::config::Url;
use homestand_api::mailer::{Address, Mailer};
use homestand_api::storage::connect_database;
use homestand_migration::{Migrator, MigratorTrait};
use sea_orm::{ConnectionTrait, DatabaseConnection};
use tokio::sync::Mutex;

/// Keeps the latest sign-in code of each address in place of sending it.
#[derive(Default)]
pub struct InMemoryMailer {
    codes: Mutex<HashMap<Address, String>>,
}

impl InMemoryMailer {
    pub async fn find_code(&self, recipient: &Address) -> Option<String> {
        self.codes.lock().await.get(recipient).cloned()
    }
}

#[async_trait]
impl Mailer for InMemoryMailer {
    async fn send_sign_in_code(&self, recipient: &Address, code: &str) -> Result<()> {
        let mut codes = self.codes.lock().await;
        codes.insert(recipient.clone(), code.to_owned());
        Ok(())
    }
}

/// Creates the database of `database_url` unless it exists, migrates it and connects to it.
pub async fn prepare_database(database_url: &Url) -> Result<DatabaseConnection> {
    let name = database_url
        .path()
        .trim_start_matches('/')
        .replace('`', "``");
    let server = connect_database(&database_url.join("/")?).await?;
    server
        .execute_unprepared(&format!("CREATE DATABASE IF NOT EXISTS `{name}`"))
        .await?;
    server.close().await?;

    let database = connect_database(database_url).await?;
    Migrator::up(&database, None)
        .await
        .context("migration failed")?;
    Ok(database)
}
