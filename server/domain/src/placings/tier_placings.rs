//! The placings of one tier.

use std::collections::HashSet;

use itertools::Itertools;

use super::ProposedPlacing;
use crate::brackets::{
    get_bracket_position, get_confirmed_winning_side, has_team_played, is_game_needed, iter_slots,
    list_tier_games,
};
use crate::model::{EventState, Game, Participant, Side, SlotSource, TeamId, TierId, Tournament};

/// Returns the recorded champions of a complete event, and otherwise the winner of the last final.
pub fn list_champions(tournament: &Tournament, tier_id: TierId) -> Vec<TeamId> {
    if tournament.event.state == EventState::Complete {
        return tournament
            .placings
            .iter()
            .filter(|placing| placing.tier_id == Some(tier_id) && placing.rank == 1)
            .map(|placing| placing.team_id)
            .collect();
    }
    let finishes = list_finishes(tournament, tier_id);
    finishes
        .first()
        .and_then(|(_, team_id)| *team_id)
        .into_iter()
        .collect()
}

/// `seeded` supplies the teams that are suggested for undecided placings.
pub(super) fn propose_tier_placings(
    tournament: &Tournament,
    seeded: &Tournament,
    tier_id: TierId,
) -> Vec<ProposedPlacing> {
    let mut finishes = list_finishes(tournament, tier_id);

    // A team that the director assigned again after its elimination keeps its best finish.
    let mut decided_team_ids = HashSet::new();
    for (_, team_id) in &mut finishes {
        *team_id = team_id.filter(|id| decided_team_ids.insert(*id));
    }
    let mut suggestions = list_teams_by_losses_and_seed(&list_tier_games(seeded, tier_id))
        .into_iter()
        .filter(|team_id| !decided_team_ids.contains(team_id));
    let placings = finishes
        .into_iter()
        .filter_map(|(rank, team_id)| {
            Some(ProposedPlacing {
                rank,
                team_id: team_id.or_else(|| suggestions.next())?,
                is_decided: team_id.is_some(),
            })
        })
        .collect();
    remove_absent_teams(tournament, placings)
}

/// Removes the teams that withdrew without playing, and moves the teams below them up.
fn remove_absent_teams(
    tournament: &Tournament,
    placings: Vec<ProposedPlacing>,
) -> Vec<ProposedPlacing> {
    let is_absent = |placing: &ProposedPlacing| {
        tournament.is_team_withdrawn(placing.team_id)
            && !has_team_played(tournament, placing.team_id)
    };
    let (removed, mut retained): (Vec<_>, Vec<_>) = placings.into_iter().partition(is_absent);
    for placing in &mut retained {
        let better_count = removed
            .iter()
            .filter(|other| other.rank < placing.rank)
            .count();
        placing.rank -= better_count as u16;
    }
    retained
}

/// Returns every rank that a tier awards, best first, with its team if the game is decided.
fn list_finishes(tournament: &Tournament, tier_id: TierId) -> Vec<(u16, Option<TeamId>)> {
    let mut games = list_tier_games(tournament, tier_id);
    games.retain(|game| is_game_needed(tournament, game));
    let rounds = games.iter().rev().chunk_by(|game| {
        get_bracket_position(game).map(|position| (position.section, position.round))
    });
    let mut finishes = Vec::new();
    for (_, round_games) in &rounds {
        let rank = finishes.len() as u16 + 1;
        for game in round_games.collect_vec().into_iter().rev() {
            let winning_side = get_confirmed_winning_side(game);
            let get_team = |side: Option<Side>| game.get_participant(side?).team_id;
            let game_id = game.id;
            let winner_slot = find_slot(&games, &SlotSource::WinnerOf { game_id });
            let loser_slot = find_slot(&games, &SlotSource::LoserOf { game_id });
            match (winner_slot, loser_slot) {
                // A final or a third-place game.
                (None, _) => finishes.extend([
                    (rank, get_team(winning_side)),
                    (rank + 1, get_team(winning_side.map(Side::get_opponent))),
                ]),
                // The team that went on can differ from the winner: it was assigned or kept.
                (Some(next), None) => {
                    let advanced_side = next
                        .team_id
                        .and_then(|id| game.find_side(id))
                        .or(winning_side);
                    finishes.push((rank, get_team(advanced_side.map(Side::get_opponent))));
                }
                (Some(_), Some(_)) => {}
            }
        }
    }
    finishes
}

fn find_slot<'a>(games: &[&'a Game], source: &SlotSource) -> Option<&'a Participant> {
    games.iter().find_map(|game| {
        let (side, _) = iter_slots(game).find(|(_, slot)| slot.source == *source)?;
        Some(game.get_participant(side))
    })
}

/// Orders the teams of a tier by fewest losses, then by seed.
fn list_teams_by_losses_and_seed(games: &[&Game]) -> Vec<TeamId> {
    let loss_counts = games
        .iter()
        .filter_map(|game| {
            game.get_participant(get_confirmed_winning_side(game)?.get_opponent())
                .team_id
        })
        .counts();
    games
        .iter()
        .flat_map(|game| {
            iter_slots(game)
                .filter_map(|(side, slot)| Some((game.get_participant(side).team_id?, slot.seed)))
        })
        .sorted_by_key(|(team_id, seed)| (loss_counts.get(team_id), seed.unwrap_or(u8::MAX)))
        .map(|(team_id, _)| team_id)
        .unique()
        .collect()
}
