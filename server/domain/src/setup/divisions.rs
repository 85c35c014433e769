//! Creation, editing and deletion of divisions.

use std::ops::RangeInclusive;

use itertools::Itertools;

use super::checks::{check_unreferenced, parse_unique_name};
use super::division_name::{AGE_RANGE, DivisionKey};
use crate::errors::{DomainResult, InputError, ResourceKind};
use crate::limits::{Limit, check_range};
use crate::model::{Division, DivisionId, FieldId, GameStatus, Sport, Tournament};
use crate::{rules, scheduling};

const GAME_MINUTES_RANGE: RangeInclusive<u16> = 15..=300;
const POOL_GAME_COUNT_RANGE: RangeInclusive<u8> = 1..=15;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct DivisionSettings {
    pub name: String,
    pub sport: Sport,
    /// Defaults to the age in `name`.
    pub age: Option<u8>,
    /// Defaults to the preset's game length for the sport and age.
    pub game_minutes: Option<u16>,
    /// Fields that the division may use. Empty allows every field.
    pub field_ids: Vec<FieldId>,
    /// Pool games per team. Defaults to a full round robin.
    pub pool_game_count: Option<u8>,
}

impl DivisionSettings {
    pub fn new(name: String, sport: Sport) -> Self {
        Self {
            name,
            sport,
            age: None,
            game_minutes: None,
            field_ids: Vec::new(),
            pool_game_count: None,
        }
    }
}

pub fn create_division(
    tournament: &mut Tournament,
    id: DivisionId,
    settings: &DivisionSettings,
) -> DomainResult<()> {
    if tournament.get_division(id).is_ok() {
        return Err(InputError::DuplicateId { id: id.0 }.into());
    }
    Limit::DivisionCount.check(tournament.divisions.len() + 1)?;
    let division = build_division(tournament, id, settings)?;
    tournament.divisions.push(division);
    Ok(())
}

/// Replaces every setting. A game length that makes scheduled games overlap is refused.
pub fn update_division(
    tournament: &mut Tournament,
    id: DivisionId,
    settings: &DivisionSettings,
) -> DomainResult<()> {
    let mut updated = build_division(tournament, id, settings)?;
    let division = tournament.get_division_mut(id)?;
    let has_longer_games = updated.game_minutes > division.game_minutes;
    updated.rules = std::mem::take(&mut division.rules);
    let other_sport_preset = updated
        .rules
        .preset
        .take_if(|preset| preset.sport != settings.sport);
    if other_sport_preset.is_some() {
        updated.rules.tiebreaker_set = None;
    }
    *division = updated;
    if has_longer_games {
        let game_ids = tournament
            .iter_division_games(id)
            .filter(|game| game.status == GameStatus::Scheduled)
            .map(|game| game.id)
            .collect_vec();
        scheduling::validate_games(tournament, &game_ids)?;
    }
    Ok(())
}

/// Deletes a division that has no games, with its pools, teams and tiers.
pub fn delete_division(tournament: &mut Tournament, id: DivisionId) -> DomainResult<()> {
    tournament.get_division(id)?;
    check_unreferenced(tournament, ResourceKind::Division, |game| {
        game.division_id == id
    })?;
    tournament.divisions.retain(|division| division.id != id);
    tournament.pools.retain(|pool| pool.division_id != id);
    tournament.teams.retain(|team| team.division_id != id);
    tournament.tiers.retain(|tier| tier.division_id != id);
    tournament.rulings.retain(|ruling| ruling.division_id != id);
    tournament
        .placings
        .retain(|placing| placing.division_id != id);
    Ok(())
}

fn build_division(
    tournament: &Tournament,
    id: DivisionId,
    settings: &DivisionSettings,
) -> DomainResult<Division> {
    let other_divisions = tournament.divisions.iter().filter(|other| other.id != id);
    let name = parse_unique_name(
        "name",
        &settings.name,
        other_divisions.map(|other| &other.name),
    )?;
    let age = match settings.age {
        Some(age) => Some(check_range("age", age, AGE_RANGE)?),
        None => DivisionKey::parse(&name).get_age(),
    };
    let game_minutes = match settings.game_minutes {
        Some(minutes) => check_range("gameMinutes", minutes, GAME_MINUTES_RANGE)?,
        None => rules::get_default_game_minutes(tournament, settings.sport, age),
    };
    if let Some(count) = settings.pool_game_count {
        check_range("poolGameCount", count, POOL_GAME_COUNT_RANGE)?;
    }
    let field_ids = settings.field_ids.iter().copied().unique().collect_vec();
    for field_id in &field_ids {
        tournament.get_field(*field_id)?;
    }
    Ok(Division {
        id,
        name,
        sport: settings.sport,
        age,
        game_minutes,
        field_ids,
        pool_game_count: settings.pool_game_count,
        rules: Default::default(),
    })
}
