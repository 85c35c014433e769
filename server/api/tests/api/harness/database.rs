//! Test databases. Migrating takes far longer than a test, so databases are emptied and reused.

use std::fs;
use std::hash::{DefaultHasher, Hash, Hasher};

use homestand_api::config::{Url, read_variable};
use homestand_dev::prepare_database;
use itertools::Itertools;
use sqlx::{AssertSqlSafe, Connection, MySqlConnection};

const DEFAULT_SERVER_URL: &str = "mysql://root@127.0.0.1:3306";
const MIGRATION_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../migration/src");

/// An empty, migrated database that no other test uses, in this process or any other.
pub struct TestDatabase {
    pub url: Url,
    /// Holds a MySQL named lock, which is released when the connection is dropped.
    _lock_connection: MySqlConnection,
}

impl TestDatabase {
    pub async fn acquire() -> Self {
        let server_url = read_variable("TEST_DATABASE_URL").unwrap();
        let mut url: Url = server_url.unwrap_or(DEFAULT_SERVER_URL.parse().unwrap());
        url.set_path("");
        let mut connection = MySqlConnection::connect(url.as_str())
            .await
            .expect("cannot connect to the MySQL server at TEST_DATABASE_URL");

        let name = lock_unused_name(&mut connection).await;
        url.set_path(&name);
        let marker_table = format!("schema_{:016x}", hash_migrations());
        let tables = list_tables(&mut connection, &name).await;
        if tables.contains(&marker_table) {
            let deletes = tables
                .iter()
                .filter(|table| *table != "seaql_migrations")
                .map(|table| format!("DELETE FROM {name}.`{table}`;"))
                .join("");
            execute_sql(&mut connection, format!("BEGIN; {deletes} COMMIT")).await;
        } else {
            execute_sql(&mut connection, format!("DROP DATABASE IF EXISTS {name}")).await;
            prepare_database(&url).await.unwrap().close().await.unwrap();
            let create_marker = format!("CREATE TABLE {name}.{marker_table} (id INT PRIMARY KEY)");
            execute_sql(&mut connection, create_marker).await;
        }
        Self {
            url,
            _lock_connection: connection,
        }
    }
}

async fn lock_unused_name(connection: &mut MySqlConnection) -> String {
    let mut index = 0;
    loop {
        let name = format!("homestand_test_{index}");
        let query = sqlx::query_scalar("SELECT GET_LOCK(?, 0)").bind(&name);
        let is_locked: bool = query.fetch_one(&mut *connection).await.unwrap();
        if is_locked {
            return name;
        }
        index += 1;
    }
}

async fn list_tables(connection: &mut MySqlConnection, database_name: &str) -> Vec<String> {
    let sql =
        "SELECT CAST(table_name AS CHAR) FROM information_schema.tables WHERE table_schema = ?";
    let query = sqlx::query_scalar(sql).bind(database_name);
    query.fetch_all(connection).await.unwrap()
}

async fn execute_sql(connection: &mut MySqlConnection, sql: String) {
    let query = sqlx::raw_sql(AssertSqlSafe(sql));
    query.execute(connection).await.unwrap();
}

fn hash_migrations() -> u64 {
    let mut hasher = DefaultHasher::new();
    let entries = fs::read_dir(MIGRATION_DIRECTORY).unwrap();
    for path in entries.map(|entry| entry.unwrap().path()).sorted() {
        fs::read(path).unwrap().hash(&mut hasher);
    }
    hasher.finish()
}
