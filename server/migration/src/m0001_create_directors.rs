use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

use crate::tables::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = vec![
            define_directors(),
            define_sessions(),
            define_sign_in_codes(),
            define_idempotency_records(),
        ];
        create_tables(manager, tables).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        drop_tables(
            manager,
            &[
                "idempotency_records",
                "sign_in_codes",
                "sessions",
                "directors",
            ],
        )
        .await
    }
}

fn define_directors() -> TableCreateStatement {
    define_table("directors")
        .col(pk_uuid("id"))
        .col(string_len_uniq("email", 254))
        .col(utc_time("created_at"))
        .take()
}

fn define_sessions() -> TableCreateStatement {
    define_table("sessions")
        .col(pk_uuid("id"))
        .col(uuid("director_id"))
        .col(utc_time("expires_at"))
        .index(&mut define_index(&["expires_at"]))
        .foreign_key(&mut define_cascade("director_id", "directors"))
        .take()
}

fn define_sign_in_codes() -> TableCreateStatement {
    define_table("sign_in_codes")
        .col(string_len("email", 254).primary_key())
        .col(string_len("code_hash", 255))
        .col(tiny_unsigned("attempt_count"))
        .col(utc_time("expires_at"))
        .index(&mut define_index(&["expires_at"]))
        .take()
}

fn define_idempotency_records() -> TableCreateStatement {
    define_table("idempotency_records")
        .col(pk_uuid("id"))
        .col(utc_time("expires_at"))
        .index(&mut define_index(&["expires_at"]))
        .take()
}
