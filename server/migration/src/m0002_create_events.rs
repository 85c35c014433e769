use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

use crate::tables::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let tables = vec![
            define_events(),
            define_fields(),
            define_divisions(),
            define_pools(),
            define_teams(),
            define_tiers(),
            define_games(),
            define_rulings(),
            define_placings(),
            define_announcements(),
        ];
        create_tables(manager, tables).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        drop_tables(
            manager,
            &[
                "announcements",
                "placings",
                "rulings",
                "games",
                "tiers",
                "teams",
                "pools",
                "divisions",
                "fields",
                "events",
            ],
        )
        .await
    }
}

fn define_events() -> TableCreateStatement {
    define_table("events")
        .col(pk_uuid("id"))
        .col(uuid("owner_id"))
        .col(unsigned("generation"))
        .col(big_unsigned("revision"))
        .col(big_unsigned("notification_revision"))
        .col(utc_time("created_at"))
        .col(string_len("name", 100))
        .col(char_len_uniq("code", 6))
        .col(string_len("state", 20))
        .col(date("start_date"))
        .col(date("end_date"))
        .col(time("day_start"))
        .col(time("day_end"))
        .col(double("max_hours_per_day"))
        .col(decimal_len_null("entry_fee", 10, 2))
        .col(decimal_len_null("gate_fee", 10, 2))
        .col(string_len("venue_name", 100))
        .col(string_len("address", 200))
        .col(string_len("city", 100))
        .col(string_len("time_zone", 64))
        .col(double_null("latitude"))
        .col(double_null("longitude"))
        .col(text("parking_notes"))
        .col(json("rules"))
        .col(json("scheduling_constraints"))
        .index(&mut define_index(&["state", "start_date"]))
        .foreign_key(&mut define_cascade("owner_id", "directors"))
        .take()
}

/// Starts the table of one of an event's ordered lists.
fn define_list_table(name: &'static str) -> TableCreateStatement {
    define_event_table(name)
        .col(pk_uuid("id"))
        .col(unsigned("position"))
        .take()
}

fn define_fields() -> TableCreateStatement {
    define_list_table("fields")
        .col(string_len("name", 100))
        .take()
}

fn define_divisions() -> TableCreateStatement {
    define_list_table("divisions")
        .col(string_len("name", 100))
        .col(string_len("sport", 20))
        .col(tiny_unsigned_null("age"))
        .col(small_unsigned("game_minutes"))
        .col(json("field_ids"))
        .col(tiny_unsigned_null("pool_game_count"))
        .col(json("rules"))
        .take()
}

fn define_pools() -> TableCreateStatement {
    define_list_table("pools")
        .col(uuid("division_id"))
        .col(string_len("name", 100))
        .take()
}

fn define_teams() -> TableCreateStatement {
    define_list_table("teams")
        .col(uuid("division_id"))
        .col(uuid_null("pool_id"))
        .col(string_len("name", 100))
        .col(string_len("club", 100))
        .col(string_len("city", 100))
        .col(boolean("is_withdrawn"))
        .take()
}

fn define_tiers() -> TableCreateStatement {
    define_list_table("tiers")
        .col(uuid("division_id"))
        .col(string_len("name", 100))
        .col(tiny_unsigned_null("size"))
        .col(json("seeding"))
        .col(json("format"))
        .take()
}

fn define_games() -> TableCreateStatement {
    define_list_table("games")
        .col(uuid("division_id"))
        .col(uuid_null("pool_id"))
        .col(uuid_null("tier_id"))
        .col(json_null("bracket_position"))
        .col(uuid_null("home_team_id"))
        .col(json_null("home_bracket_slot"))
        .col(boolean("home_counts_in_standings"))
        .col(uuid_null("away_team_id"))
        .col(json_null("away_bracket_slot"))
        .col(boolean("away_counts_in_standings"))
        .col(uuid_null("field_id"))
        .col(utc_time_null("start"))
        .col(uuid_null("previous_field_id"))
        .col(utc_time_null("previous_start"))
        .col(string_len("status", 20))
        .col(tiny_unsigned_null("home_runs"))
        .col(tiny_unsigned_null("away_runs"))
        .col(tiny_unsigned_null("home_defensive_outs"))
        .col(tiny_unsigned_null("away_defensive_outs"))
        .col(string_len_null("forfeited_by", 20))
        .col(string_len_null("score_author", 20))
        .col(json("slip_sequences"))
        .col(utc_time("updated_at"))
        .take()
}

fn define_rulings() -> TableCreateStatement {
    define_list_table("rulings").col(json("content")).take()
}

fn define_placings() -> TableCreateStatement {
    define_list_table("placings")
        .col(uuid("division_id"))
        .col(uuid_null("tier_id"))
        .col(small_unsigned("rank"))
        .col(uuid("team_id"))
        .take()
}

fn define_announcements() -> TableCreateStatement {
    define_list_table("announcements")
        .col(text("text"))
        .col(utc_time("send_at"))
        .col(utc_time_null("sent_at"))
        .index(&mut define_index(&["sent_at", "send_at"]))
        .take()
}
