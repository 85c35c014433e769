//! The one check of time slots, for plans and for moves.

use std::collections::HashSet;

use itertools::Itertools;
use jiff::Timestamp;

use super::Conflict;
use super::calendar::{GameTime, list_starts};
use super::itinerary::build_itineraries;
use super::validator::Validator;
use crate::errors::DomainResult;
use crate::model::{GameId, TimeSlot, Tournament};

/// Checks the stored time slots of `game_ids`.
///
/// Refuses a field or team overlap with a scheduled or live game, and a game before its source.
/// Returns every other violated constraint or preference as a warning.
pub fn validate_games(tournament: &Tournament, game_ids: &[GameId]) -> DomainResult<Vec<Conflict>> {
    let validator = Validator::new(tournament)?;
    let games: Vec<usize> = game_ids
        .iter()
        .map(|id| validator.get_index(*id))
        .try_collect()?;
    let mut conflicts = Vec::new();
    for &game in &games {
        if let Some((field_id, time)) = validator.get_assignment(game) {
            validator.check_overlaps(game, field_id, time)?;
            validator.check_source_order(game, time)?;
            conflicts.extend(validator.list_game_conflicts(game, field_id, time)?);
        } else {
            conflicts.extend(validator.find_scheduled_dependent(game));
        }
    }
    let games: HashSet<usize> = games.into_iter().collect();
    for itinerary in build_itineraries(tournament, &validator.graph) {
        let dates = (itinerary
            .known_games
            .iter()
            .chain(&itinerary.possible_games))
        .filter(|game| games.contains(game))
        .filter_map(|&game| Some(validator.times[game]?.date))
        .collect_vec();
        for day in validator.list_days(&itinerary) {
            if dates.contains(&day.date) {
                conflicts.extend(validator.list_day_conflicts(&itinerary, &day));
            }
        }
    }
    Ok(conflicts)
}

/// Returns, by start and then field, the other time slots in which the game violates no constraint.
pub fn find_free_time_slots(
    tournament: &Tournament,
    game_id: GameId,
    now: Timestamp,
) -> DomainResult<Vec<TimeSlot>> {
    let validator = Validator::new(tournament)?;
    let game = validator.get_index(game_id)?;
    let game_seconds = validator.graph.nodes[game].game_seconds;
    let mut time_slots = Vec::new();
    for start in list_starts(&tournament.event, game_seconds, now)? {
        let time = GameTime::new(&tournament.event, start, game_seconds);
        if validator.check_source_order(game, time).is_err() {
            continue;
        }
        for field_id in tournament.event.venue.fields.iter().map(|field| field.id) {
            let time_slot = TimeSlot { field_id, start };
            if tournament.games[game].time_slot != Some(time_slot)
                && validator.check_overlaps(game, field_id, time).is_ok()
                && validator
                    .list_constraint_conflicts(game, field_id, time)?
                    .is_empty()
            {
                time_slots.push(time_slot);
            }
        }
    }
    Ok(time_slots)
}
