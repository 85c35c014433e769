use std::time::Duration;

use sea_orm::{
    ConnectOptions, Database, DatabaseConnection, DatabaseTransaction, IsolationLevel,
    TransactionTrait,
};
use url::Url;

use crate::errors::ApiResult;

const MAX_CONNECTION_COUNT: u32 = 20;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn connect_database(database_url: &Url) -> anyhow::Result<DatabaseConnection> {
    // SeaORM's own error for another scheme would quote the URL with its password.
    let scheme = database_url.scheme();
    anyhow::ensure!(scheme == "mysql", "the scheme is {scheme}; expected mysql");
    let mut options = ConnectOptions::new(database_url.as_str());
    options
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .sqlx_logging(false);
    Ok(Database::connect(options).await?)
}

/// Begins a transaction on its own task. A request that is cancelled during `BEGIN` would
/// otherwise return a connection with an open transaction to the pool.
pub async fn begin_transaction(
    database: &DatabaseConnection,
    isolation_level: IsolationLevel,
) -> ApiResult<DatabaseTransaction> {
    let database = database.clone();
    let begin = async move {
        database
            .begin_with_config(Some(isolation_level), None)
            .await
    };
    Ok(tokio::spawn(begin).await??)
}
