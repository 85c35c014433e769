use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "games")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub event_id: Uuid,
    pub position: u32,
    pub division_id: Uuid,
    pub pool_id: Option<Uuid>,
    pub tier_id: Option<Uuid>,
    pub bracket_position: Option<Json>,
    pub home_team_id: Option<Uuid>,
    pub home_bracket_slot: Option<Json>,
    pub home_counts_in_standings: bool,
    pub away_team_id: Option<Uuid>,
    pub away_bracket_slot: Option<Json>,
    pub away_counts_in_standings: bool,
    pub field_id: Option<Uuid>,
    pub start: Option<TimeDateTime>,
    pub previous_field_id: Option<Uuid>,
    pub previous_start: Option<TimeDateTime>,
    pub status: String,
    pub home_runs: Option<u8>,
    pub away_runs: Option<u8>,
    pub home_defensive_outs: Option<u8>,
    pub away_defensive_outs: Option<u8>,
    pub forfeited_by: Option<String>,
    pub score_author: Option<String>,
    pub slip_sequences: Json,
    pub updated_at: TimeDateTime,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
