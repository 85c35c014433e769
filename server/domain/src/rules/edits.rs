//! A director's changes to rules. A `division_id` of `None` changes the event's selection.

use std::collections::HashSet;

use super::{
    RuleKey, RuleResolver, RuleSelection, RuleValue, TiebreakerProcedure, get_catalogue,
    parse_procedure, parse_rule_value,
};
use crate::errors::{DomainResult, RulesError};
use crate::model::{DivisionId, Tournament};

pub fn get_rule_selection(
    tournament: &Tournament,
    division_id: Option<DivisionId>,
) -> DomainResult<&RuleSelection> {
    Ok(match division_id {
        Some(division_id) => &tournament.get_division(division_id)?.rules,
        None => &tournament.event.rules,
    })
}

/// Copies a preset and its tiebreaker set from the catalogue; `None` removes both.
/// The director's own values and tiebreakers are kept.
pub fn select_preset(
    tournament: &mut Tournament,
    division_id: Option<DivisionId>,
    preset_id: Option<&str>,
) -> DomainResult<()> {
    let catalogue = get_catalogue();
    let preset = preset_id.map(|id| catalogue.get_preset(id)).transpose()?;
    if let (Some(preset), Some(division_id)) = (preset, division_id)
        && tournament.get_division(division_id)?.sport != preset.sport
    {
        let preset_id = preset.id.clone();
        return Err(RulesError::PresetSportMismatch {
            preset_id,
            division_id,
        }
        .into());
    }
    let set_id = preset.and_then(|preset| preset.tiebreaker_set_id.as_deref());
    let set = set_id
        .map(|id| catalogue.get_tiebreaker_set(id))
        .transpose()?;
    edit_selection(tournament, division_id, |selection| {
        selection.preset = preset.cloned();
        selection.tiebreaker_set = set.cloned();
    })
}

/// Copies a tiebreaker set from the catalogue, replacing the director's own tiebreakers.
pub fn select_tiebreaker_set(
    tournament: &mut Tournament,
    division_id: impl Into<Option<DivisionId>>,
    set_id: &str,
) -> DomainResult<()> {
    let set = get_catalogue().get_tiebreaker_set(set_id)?;
    edit_selection(tournament, division_id.into(), |selection| {
        selection.tiebreaker_set = Some(set.clone());
        selection.custom_procedure = None;
    })
}

/// Stores the director's own tiebreakers; `None` restores the selected set.
pub fn set_tiebreaker_procedure(
    tournament: &mut Tournament,
    division_id: Option<DivisionId>,
    procedure: Option<TiebreakerProcedure>,
) -> DomainResult<()> {
    let procedure = procedure.map(parse_procedure).transpose()?;
    edit_selection(tournament, division_id, |selection| {
        selection.custom_procedure = procedure;
    })
}

pub fn set_rule_value(
    tournament: &mut Tournament,
    division_id: Option<DivisionId>,
    value: RuleValue,
) -> DomainResult<()> {
    let value = parse_rule_value(value)?;
    edit_selection(tournament, division_id, |selection| {
        remove_custom_value(selection, value.get_key());
        selection.custom_values.push(value);
    })
}

pub fn reset_rule_value(
    tournament: &mut Tournament,
    division_id: Option<DivisionId>,
    key: RuleKey,
) -> DomainResult<()> {
    edit_selection(tournament, division_id, |selection| {
        remove_custom_value(selection, key);
    })
}

fn remove_custom_value(selection: &mut RuleSelection, key: RuleKey) {
    selection
        .custom_values
        .retain(|value| value.get_key() != key);
}

/// Applies `edit`, then updates the game length of each division that took it from the rules and
/// has no games yet.
fn edit_selection(
    tournament: &mut Tournament,
    division_id: Option<DivisionId>,
    edit: impl FnOnce(&mut RuleSelection),
) -> DomainResult<()> {
    let ids_with_games: HashSet<_> = tournament
        .games
        .iter()
        .map(|game| game.division_id)
        .collect();
    let dependent_ids: Vec<DivisionId> = tournament
        .divisions
        .iter()
        .filter(|division| !ids_with_games.contains(&division.id))
        .filter(|division| division.game_minutes == resolve_game_minutes(tournament, division.id))
        .map(|division| division.id)
        .collect();

    edit(match division_id {
        Some(division_id) => &mut tournament.get_division_mut(division_id)?.rules,
        None => &mut tournament.event.rules,
    });

    for dependent_id in dependent_ids {
        let game_minutes = resolve_game_minutes(tournament, dependent_id);
        tournament.get_division_mut(dependent_id)?.game_minutes = game_minutes;
    }
    Ok(())
}

fn resolve_game_minutes(tournament: &Tournament, division_id: DivisionId) -> u16 {
    let resolver = RuleResolver::for_division(tournament, division_id);
    resolver.resolve_game_length().minutes
}
