//! Applies the division's rule for the home team of a bracket game.

use std::collections::HashMap;

use super::queries::{get_drawn_team_ids, get_upper_side, iter_slots};
use crate::model::{DivisionId, Game, Side, TeamId, TierId, Tournament};
use crate::rules::is_higher_seed_home;

/// Puts the higher seed of each open game at home if the rules say so, and otherwise the upper
/// team. `game_indexes` selects the division's bracket games from `tournament.games`.
pub(super) fn select_home_teams(
    tournament: &mut Tournament,
    division_id: DivisionId,
    game_indexes: &[usize],
) {
    let uses_seeds = is_higher_seed_home(tournament, division_id);
    let seeds = index_seeds(game_indexes.iter().map(|index| &tournament.games[*index]));
    for &game_index in game_indexes {
        let game = &mut tournament.games[game_index];
        if !can_swap_sides(game) {
            continue;
        }
        // A team that the director assigned to a later round may have no seed in the tier.
        let [upper_seed, lower_seed] = get_drawn_team_ids(game).map(|team_id| {
            let key = game.get_tier_id().zip(team_id);
            key.and_then(|key| seeds.get(&key)).unwrap_or(&u8::MAX)
        });
        let is_lower_team_home = get_upper_side(game) == Side::Away;
        if is_lower_team_home != (uses_seeds && lower_seed < upper_seed) {
            swap_sides(game);
        }
    }
}

fn index_seeds<'a>(games: impl Iterator<Item = &'a Game>) -> HashMap<(TierId, TeamId), u8> {
    games
        .flat_map(|game| {
            iter_slots(game).filter_map(|(side, slot)| {
                let team_id = game.get_participant(side).team_id?;
                Some(((game.get_tier_id()?, team_id), slot.seed?))
            })
        })
        .collect()
}

/// A score belongs to its sides, and a locked team stays on the side that the director chose.
fn can_swap_sides(game: &Game) -> bool {
    game.has_both_teams()
        && !game.has_started()
        && iter_slots(game).all(|(_, slot)| !slot.is_locked)
}

/// Each slot moves with its team, so it keeps its source.
fn swap_sides(game: &mut Game) {
    std::mem::swap(&mut game.home, &mut game.away);
    for slot in game.iter_slots_mut() {
        slot.is_swapped = !slot.is_swapped;
    }
}
