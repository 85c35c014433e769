//! Rows of the lists that a director sets up.

use anyhow::Result;
use homestand_domain::model::{Division, Field, Pool, Team, Tier};
use serde_json::json;
use uuid::Uuid;

use crate::entities::{division, field, pool, team, tier};
use crate::storage::lists::{ListItem, RowKey};
use crate::storage::values::*;

impl ListItem for Field {
    type Entity = field::Entity;
    type Row = field::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        field::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            name: self.name.clone(),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            name: row.name,
        })
    }
}

impl ListItem for Division {
    type Entity = division::Entity;
    type Row = division::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        division::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            name: self.name.clone(),
            sport: to_variant_name(self.sport),
            age: self.age,
            game_minutes: self.game_minutes,
            field_ids: json!(self.field_ids),
            pool_game_count: self.pool_game_count,
            rules: json!(self.rules),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            name: row.name,
            sport: from_variant_name(row.sport)?,
            age: row.age,
            game_minutes: row.game_minutes,
            field_ids: from_json(row.field_ids)?,
            pool_game_count: row.pool_game_count,
            rules: from_json(row.rules)?,
        })
    }
}

impl ListItem for Pool {
    type Entity = pool::Entity;
    type Row = pool::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        pool::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            division_id: self.division_id.0,
            name: self.name.clone(),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            division_id: row.division_id.into(),
            name: row.name,
        })
    }
}

impl ListItem for Team {
    type Entity = team::Entity;
    type Row = team::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        team::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            division_id: self.division_id.0,
            pool_id: self.pool_id.map(Into::into),
            name: self.name.clone(),
            club: self.club.clone(),
            city: self.city.clone(),
            is_withdrawn: self.is_withdrawn,
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            division_id: row.division_id.into(),
            pool_id: row.pool_id.map(Into::into),
            name: row.name,
            club: row.club,
            city: row.city,
            is_withdrawn: row.is_withdrawn,
        })
    }
}

impl ListItem for Tier {
    type Entity = tier::Entity;
    type Row = tier::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        tier::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            division_id: self.division_id.0,
            name: self.name.clone(),
            size: self.size,
            seeding: json!(self.seeding),
            format: json!(self.format),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            division_id: row.division_id.into(),
            name: row.name,
            size: row.size,
            seeding: from_json(row.seeding)?,
            format: from_json(row.format)?,
        })
    }
}
