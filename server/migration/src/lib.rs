//! Database migrations.
//!
//! MySQL commits each DDL statement, so a failed migration stays partly applied. Every step must
//! therefore be safe to run again.

mod m0001_create_directors;
mod m0002_create_events;
mod m0003_create_derived_tables;
mod m0004_create_slips;
mod m0005_create_follows;
mod tables;

use sea_orm_migration::MigrationTrait;
pub use sea_orm_migration::MigratorTrait;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m0001_create_directors::Migration),
            Box::new(m0002_create_events::Migration),
            Box::new(m0003_create_derived_tables::Migration),
            Box::new(m0004_create_slips::Migration),
            Box::new(m0005_create_follows::Migration),
        ]
    }
}
