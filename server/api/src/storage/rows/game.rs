use anyhow::Result;
use homestand_domain::model::{Game, GameStage, Participant, Score, TimeSlot};
use sea_orm::prelude::TimeDateTime;
use serde_json::json;
use uuid::Uuid;

use crate::entities::game;
use crate::storage::lists::{ListItem, RowKey};
use crate::storage::values::*;

impl ListItem for Game {
    type Entity = game::Entity;
    type Row = game::Model;

    fn get_id(&self) -> Option<Uuid> {
        Some(self.id.0)
    }

    fn to_row(&self, key: RowKey) -> Self::Row {
        let (score, previous_slot) = (self.score, self.previous_time_slot);
        game::Model {
            id: key.id,
            event_id: key.event_id,
            position: key.position,
            division_id: self.division_id.0,
            pool_id: self.get_pool_id().map(Into::into),
            tier_id: self.get_tier_id().map(Into::into),
            bracket_position: match self.stage {
                GameStage::Pool { .. } => None,
                GameStage::Bracket { position, .. } => Some(json!(position)),
            },
            home_team_id: self.home.team_id.map(Into::into),
            home_bracket_slot: self.home.bracket_slot.as_ref().map(|slot| json!(slot)),
            home_counts_in_standings: self.home.counts_in_standings,
            away_team_id: self.away.team_id.map(Into::into),
            away_bracket_slot: self.away.bracket_slot.as_ref().map(|slot| json!(slot)),
            away_counts_in_standings: self.away.counts_in_standings,
            field_id: self.time_slot.map(|slot| slot.field_id.0),
            start: self.time_slot.map(|slot| to_database_time(slot.start)),
            previous_field_id: previous_slot.map(|slot| slot.field_id.0),
            previous_start: previous_slot.map(|slot| to_database_time(slot.start)),
            status: to_variant_name(self.status),
            home_runs: score.map(|score| score.home_runs),
            away_runs: score.map(|score| score.away_runs),
            home_defensive_outs: score.and_then(|score| score.home_defensive_outs),
            away_defensive_outs: score.and_then(|score| score.away_defensive_outs),
            forfeited_by: score.and_then(|score| score.forfeited_by.map(to_variant_name)),
            score_author: score.map(|score| to_variant_name(score.author)),
            slip_sequences: json!(self.slip_sequences),
            updated_at: to_database_time(self.updated_at),
        }
    }

    fn from_row(row: Self::Row) -> Result<Self> {
        Ok(Self {
            id: row.id.into(),
            division_id: row.division_id.into(),
            score: read_score(&row)?,
            stage: match row.tier_id.zip(row.bracket_position) {
                Some((tier_id, position)) => GameStage::Bracket {
                    tier_id: tier_id.into(),
                    position: from_json(position)?,
                },
                None => GameStage::Pool {
                    pool_id: row.pool_id.map(Into::into),
                },
            },
            home: Participant {
                team_id: row.home_team_id.map(Into::into),
                bracket_slot: row.home_bracket_slot.map(from_json).transpose()?,
                counts_in_standings: row.home_counts_in_standings,
            },
            away: Participant {
                team_id: row.away_team_id.map(Into::into),
                bracket_slot: row.away_bracket_slot.map(from_json).transpose()?,
                counts_in_standings: row.away_counts_in_standings,
            },
            time_slot: read_time_slot(row.field_id, row.start),
            previous_time_slot: read_time_slot(row.previous_field_id, row.previous_start),
            status: from_variant_name(row.status)?,
            slip_sequences: from_json(row.slip_sequences)?,
            updated_at: from_database_time(row.updated_at),
        })
    }
}

fn read_time_slot(field_id: Option<Uuid>, start: Option<TimeDateTime>) -> Option<TimeSlot> {
    Some(TimeSlot {
        field_id: field_id?.into(),
        start: from_database_time(start?),
    })
}

fn read_score(row: &game::Model) -> Result<Option<Score>> {
    let (Some(home_runs), Some(away_runs), Some(author)) =
        (row.home_runs, row.away_runs, row.score_author.clone())
    else {
        return Ok(None);
    };
    let forfeited_by = row.forfeited_by.clone().map(from_variant_name);
    Ok(Some(Score {
        home_runs,
        away_runs,
        home_defensive_outs: row.home_defensive_outs,
        away_defensive_outs: row.away_defensive_outs,
        forfeited_by: forfeited_by.transpose()?,
        author: from_variant_name(author)?,
    }))
}
