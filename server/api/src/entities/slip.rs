use sea_orm::entity::prelude::*;

/// The current slip of a field.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "slips")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub field_id: Uuid,
    pub event_id: Uuid,
    pub selector: String,
    /// The Argon2 hash of the token's secret.
    pub token_hash: String,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
