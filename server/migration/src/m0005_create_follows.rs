use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

use crate::tables::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        create_tables(manager, vec![define_follows()]).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        drop_tables(manager, &["follows"]).await
    }
}

fn define_follows() -> TableCreateStatement {
    define_event_table("follows")
        .col(uuid("device_id"))
        .col(uuid("team_id"))
        .col(big_unsigned("revision"))
        .primary_key(&mut define_index(&["device_id", "team_id"]))
        .take()
}
