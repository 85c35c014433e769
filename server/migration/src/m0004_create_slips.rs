use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

use crate::tables::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let slips = define_event_table("slips")
            .col(pk_uuid("field_id"))
            .col(string_len_uniq("selector", 32))
            .col(string_len("token_hash", 255))
            .foreign_key(&mut define_cascade("field_id", "fields"))
            .take();
        create_tables(manager, vec![slips]).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        drop_tables(manager, &["slips"]).await
    }
}
