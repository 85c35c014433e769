//! Rows of the lists that grow while an event is played.

use anyhow::Result;
use homestand_domain::model::{Announcement, Placing};
use homestand_domain::standings::Ruling;
use serde_json::json;
use uuid::Uuid;

use crate::entities::{announcement, placing, ruling};
use crate::storage::lists::{ListItem, RowKey};
use crate::storage::values::*;

impl ListItem for Ruling {
    type Entity = ruling::Entity;
    type Row = ruling::Model;

    fn get_id(&self) -> Option<Uuid> {
        None
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        ruling::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            content: json!(self),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        from_json(row.content)
    }
}

impl ListItem for Placing {
    type Entity = placing::Entity;
    type Row = placing::Model;

    fn get_id(&self) -> Option<Uuid> {
        None
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        placing::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            division_id: self.division_id.0,
            tier_id: self.tier_id.map(Into::into),
            rank: self.rank,
            team_id: self.team_id.0,
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            division_id: row.division_id.into(),
            tier_id: row.tier_id.map(Into::into),
            rank: row.rank,
            team_id: row.team_id.into(),
        })
    }
}

impl ListItem for Announcement {
    type Entity = announcement::Entity;
    type Row = announcement::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        announcement::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            text: self.text.clone(),
            send_at: to_database_time(self.send_at),
            sent_at: self.sent_at.map(to_database_time),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            text: row.text,
            send_at: from_database_time(row.send_at),
            sent_at: row.sent_at.map(from_database_time),
        })
    }
}
