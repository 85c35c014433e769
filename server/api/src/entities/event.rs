use sea_orm::entity::prelude::*;

/// An event with its one venue.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "events")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub owner_id: Uuid,
    pub generation: u32,
    pub revision: u64,
    pub notification_revision: u64,
    pub created_at: TimeDateTime,
    pub name: String,
    pub code: String,
    pub state: String,
    pub start_date: TimeDate,
    pub end_date: TimeDate,
    pub day_start: TimeTime,
    pub day_end: TimeTime,
    pub max_hours_per_day: f64,
    pub entry_fee: Option<Decimal>,
    pub gate_fee: Option<Decimal>,
    pub venue_name: String,
    pub address: String,
    pub city: String,
    pub time_zone: String,
    pub latitude: Option<f64>,
    pub longitude: Option<f64>,
    pub parking_notes: String,
    pub rules: Json,
    pub scheduling_constraints: Json,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
