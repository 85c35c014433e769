//! Table and column definitions that behave the same on MySQL and MariaDB.

use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::{custom, custom_null, uuid};

/// `TIMESTAMP` ends in 2038, and `DATETIME` without a precision rounds differently on each server.
const UTC_TIME_TYPE: &str = "DATETIME(6)";

/// Starts a table. The collation is binary because the server normalizes text before comparing it.
pub fn define_table(name: &'static str) -> TableCreateStatement {
    Table::create()
        .table(name)
        .if_not_exists()
        .character_set("utf8mb4")
        .collate("utf8mb4_bin")
        .take()
}

/// Starts a table with an `event_id` column, whose rows are deleted with their event.
pub fn define_event_table(name: &'static str) -> TableCreateStatement {
    define_table(name)
        .col(uuid("event_id"))
        .foreign_key(&mut define_cascade("event_id", "events"))
        .take()
}

/// Defines a foreign key from `column` to the `id` of `parent_table`, with cascading deletes.
pub fn define_cascade(
    column: &'static str,
    parent_table: &'static str,
) -> ForeignKeyCreateStatement {
    ForeignKey::create()
        .from_col(column)
        .to(parent_table, "id")
        .on_delete(ForeignKeyAction::Cascade)
        .take()
}

pub fn define_index(columns: &[&'static str]) -> IndexCreateStatement {
    let mut index = Index::create();
    for column in columns {
        index.col(*column);
    }
    index
}

pub fn utc_time(name: &'static str) -> ColumnDef {
    custom(name, UTC_TIME_TYPE)
}

pub fn utc_time_null(name: &'static str) -> ColumnDef {
    custom_null(name, UTC_TIME_TYPE)
}

pub async fn create_tables(
    manager: &SchemaManager<'_>,
    tables: Vec<TableCreateStatement>,
) -> Result<(), DbErr> {
    for table in tables {
        manager.create_table(table).await?;
    }
    Ok(())
}

pub async fn drop_tables(manager: &SchemaManager<'_>, names: &[&'static str]) -> Result<(), DbErr> {
    for name in names {
        let statement = Table::drop().table(*name).if_exists().take();
        manager.drop_table(statement).await?;
    }
    Ok(())
}
