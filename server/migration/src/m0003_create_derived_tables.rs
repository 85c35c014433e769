use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

use crate::tables::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = vec![define_notifications(), define_search_terms()];
        create_tables(manager, tables).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        drop_tables(manager, &["search_terms", "notifications"]).await
    }
}

fn define_notifications() -> TableCreateStatement {
    define_event_table("notifications")
        .col(pk_uuid("id"))
        .col(big_unsigned("revision"))
        .col(unsigned("position"))
        .col(utc_time("created_at"))
        .col(json("content"))
        .index(&mut define_index(&["event_id", "revision", "position"]))
        .take()
}

fn define_search_terms() -> TableCreateStatement {
    define_event_table("search_terms")
        .col(string_len("term", 40))
        .col(integer("start_week"))
        .col(string_len_null("team_name", 100))
        .primary_key(&mut define_index(&["event_id", "term"]))
        .index(&mut define_index(&["term"]))
        .index(&mut define_index(&["start_week", "term"]))
        .take()
}
