//! Recomputes the team in every bracket slot from confirmed results.

use std::collections::HashMap;

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::poolmates::{PoolIndex, separate_poolmates};
use super::queries::{
    get_bracket_position, get_confirmed_winning_side, has_seeds_across_pools, is_played, iter_slots,
};
use super::seeds::SeedResolver;
use crate::errors::{BracketError, DomainResult};
use crate::model::{
    BracketSection, DivisionId, EventState, Game, GameId, GameStatus, Participant, Side,
    SlotSource, TeamId, Tournament,
};
use crate::results::record_forfeit;

/// What happens to a started game whose teams a change would replace.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CorrectionPolicy {
    /// The game keeps its teams and its score.
    KeepAsPlayed,
    /// The game gets the correct teams and loses its score.
    Replay,
}

/// Fills, changes and empties bracket slots to match the results, and forfeits the games of
/// withdrawn teams. A second call changes nothing.
///
/// Without a `policy`, a change to a started game is refused, and `tournament` is left as after
/// a replay.
pub fn advance_teams(
    tournament: &mut Tournament,
    policy: Option<CorrectionPolicy>,
) -> DomainResult<()> {
    if tournament.event.state == EventState::Complete {
        return Ok(());
    }
    let division_ids = (tournament.tiers.iter().map(|tier| tier.division_id))
        .unique()
        .collect_vec();
    let mut replayed_game_ids = Vec::new();
    for division_id in division_ids {
        let mut advancement = Advancement::new(
            tournament,
            division_id,
            policy.unwrap_or(CorrectionPolicy::Replay),
        );
        advancement.fill_seeds(division_id);
        advancement.separate_seeded_poolmates();
        advancement.advance_results()?;
        replayed_game_ids.extend(advancement.replayed_game_ids);
    }
    if policy.is_none() && !replayed_game_ids.is_empty() {
        return Err(BracketError::StartedGamesAffected {
            game_ids: replayed_game_ids,
        }
        .into());
    }
    Ok(())
}

#[derive(Clone, Copy)]
struct SlotAddress {
    game_index: usize,
    side: Side,
}

/// A slot and the team that its source yields.
type ResolvedSlot = (SlotAddress, Option<TeamId>);

/// One pass over the bracket games of a division.
struct Advancement<'a> {
    tournament: &'a mut Tournament,
    policy: CorrectionPolicy,
    /// Indexes into `tournament.games`, each after those of its sources.
    game_indexes: Vec<usize>,
    /// Slots by source game. The key of the seeds is `None`.
    slots_by_source: HashMap<Option<GameId>, Vec<SlotAddress>>,
    replayed_game_ids: Vec<GameId>,
}

impl<'a> Advancement<'a> {
    fn new(
        tournament: &'a mut Tournament,
        division_id: DivisionId,
        policy: CorrectionPolicy,
    ) -> Self {
        let games = &tournament.games;
        let game_indexes = (games.iter())
            .positions(|game| game.division_id == division_id && !game.is_pool_game())
            .sorted_by_key(|index| get_bracket_position(&games[*index]))
            .collect_vec();
        let slots_by_source = (game_indexes.iter())
            .flat_map(|&game_index| {
                iter_slots(&games[game_index]).map(move |(side, slot)| {
                    (slot.source.get_game_id(), SlotAddress { game_index, side })
                })
            })
            .into_group_map();
        Self {
            tournament,
            policy,
            game_indexes,
            slots_by_source,
            replayed_game_ids: Vec::new(),
        }
    }

    fn fill_seeds(&mut self, division_id: DivisionId) {
        let resolver = SeedResolver::new(self.tournament, division_id);
        let slots = self.resolve_slots(None, |_, source| resolver.find_team(source));
        self.fill_slots(&slots);
    }

    /// Separates poolmates in tiers where the pool of a seed is unknown until the seed is filled.
    fn separate_seeded_poolmates(&mut self) {
        let games_by_tier = (self.game_indexes.iter())
            .map(|index| &self.tournament.games[*index])
            .into_group_map_by(|game| game.get_tier_id());
        let tier_ids = (games_by_tier.into_iter())
            .filter_map(|(tier_id, games)| has_seeds_across_pools(games).then_some(tier_id))
            .collect_vec();
        for tier_id in tier_ids {
            let pool_index = PoolIndex::new(self.tournament);
            let games =
                (self.tournament.games.iter_mut()).filter(|game| game.get_tier_id() == tier_id);
            separate_poolmates(games.collect(), &pool_index);
        }
    }

    fn advance_results(&mut self) -> DomainResult<()> {
        let withdrawn_team_ids = (self.tournament.teams.iter())
            .filter_map(|team| team.is_withdrawn.then_some(team.id))
            .collect_vec();
        for game_index in self.game_indexes.clone() {
            let game = &mut self.tournament.games[game_index];
            remove_self_pairing(game);
            if let Some(side) = find_forfeiting_side(game, &withdrawn_team_ids) {
                let game_id = game.id;
                record_forfeit(self.tournament, game_id, side)?;
            }
            let game = &self.tournament.games[game_index];
            let slots = self.resolve_slots(Some(game.id), |next_game, source| {
                find_advancing_team(game, next_game, source)
            });
            self.fill_slots(&slots);
        }
        Ok(())
    }

    fn resolve_slots(
        &self,
        source_game_id: Option<GameId>,
        find_team: impl Fn(&Game, &SlotSource) -> Option<TeamId>,
    ) -> Vec<ResolvedSlot> {
        (self.list_slots(source_game_id).into_iter())
            .map(|address| {
                let game = &self.tournament.games[address.game_index];
                let slot = self.get_participant(address).bracket_slot.as_ref();
                (address, slot.and_then(|slot| find_team(game, &slot.source)))
            })
            .collect()
    }

    /// Updates `slots`, which draw distinct teams from one game or from the division's seeds.
    fn fill_slots(&mut self, slots: &[ResolvedSlot]) {
        for &(address, team_id) in slots {
            if self.get_participant(address).team_id == team_id {
                self.set_locked(address, false);
            }
        }
        // Locking a slot or resetting a game changes which slots are fixed, hence the repetition.
        loop {
            let changes = self.list_changes(slots);
            let kept_slot = changes.iter().find(|(address, _)| {
                self.policy == CorrectionPolicy::KeepAsPlayed
                    && is_played(self.tournament, &self.tournament.games[address.game_index])
            });
            match kept_slot {
                Some(&(address, _)) => self.set_locked(address, true),
                None if changes.is_empty() => return,
                None => (changes.into_iter())
                    .for_each(|(address, team_id)| self.replace_team(address, team_id)),
            }
        }
    }

    /// Returns the slots whose team changes. A team that is fixed in another slot is substituted
    /// by the team that it displaced there, so that no team appears twice.
    fn list_changes(&self, slots: &[ResolvedSlot]) -> Vec<ResolvedSlot> {
        let mut movable = slots.to_vec();
        while let Some(index) = movable.iter().position(|slot| self.is_fixed(slot)) {
            let (address, displaced_team_id) = movable.remove(index);
            let fixed_team_id = self.get_participant(address).team_id;
            for (_, team_id) in &mut movable {
                if team_id.is_some() && *team_id == fixed_team_id {
                    *team_id = displaced_team_id;
                }
            }
        }
        movable.retain(|(address, team_id)| self.get_participant(*address).team_id != *team_id);
        movable
    }

    /// True for a locked slot, and for a seed of a started game that a pending ruling or an added
    /// pool game has made undecided again.
    fn is_fixed(&self, &(address, team_id): &ResolvedSlot) -> bool {
        let has_started = self.tournament.games[address.game_index].has_started();
        (self.get_participant(address).bracket_slot.as_ref()).is_some_and(|slot| {
            slot.is_locked || (slot.seed.is_some() && has_started && team_id.is_none())
        })
    }

    fn replace_team(&mut self, address: SlotAddress, team_id: Option<TeamId>) {
        let game = &self.tournament.games[address.game_index];
        let game_id = game.id;
        if is_played(self.tournament, game) {
            self.replayed_game_ids.push(game_id);
        }
        // A team that leaves a game also gives up a slot that it was locked into from that game.
        for next in self.list_slots(Some(game_id)) {
            if self.get_participant(next).team_id == self.get_participant(address).team_id {
                self.set_locked(next, false);
            }
        }
        let game = &mut self.tournament.games[address.game_index];
        game.get_participant_mut(address.side).team_id = team_id;
        if game.has_started() {
            game.status = GameStatus::Scheduled;
        }
        game.score = None;
    }

    fn list_slots(&self, source_game_id: Option<GameId>) -> Vec<SlotAddress> {
        self.slots_by_source
            .get(&source_game_id)
            .cloned()
            .unwrap_or_default()
    }

    fn get_participant(&self, address: SlotAddress) -> &Participant {
        self.tournament.games[address.game_index].get_participant(address.side)
    }

    fn set_locked(&mut self, address: SlotAddress, is_locked: bool) {
        let game = &mut self.tournament.games[address.game_index];
        if let Some(slot) = &mut game.get_participant_mut(address.side).bracket_slot {
            slot.is_locked = is_locked;
        }
    }
}

fn find_advancing_team(game: &Game, next_game: &Game, source: &SlotSource) -> Option<TeamId> {
    let winning_side = get_confirmed_winning_side(game)?;
    let is_second_final =
        get_bracket_position(next_game)?.section == BracketSection::IfNecessaryFinal;
    match source {
        _ if is_second_final && winning_side == Side::Home => None,
        SlotSource::WinnerOf { .. } => game.get_participant(winning_side).team_id,
        _ => game.get_participant(winning_side.get_opponent()).team_id,
    }
}

/// Empties one side of a game that an assigned team has also reached through its results.
fn remove_self_pairing(game: &mut Game) {
    if game.home.team_id == game.away.team_id {
        let unlocked_side =
            iter_slots(game).find_map(|(side, slot)| (!slot.is_locked).then_some(side));
        game.get_participant_mut(unlocked_side.unwrap_or(Side::Away))
            .team_id = None;
    }
}

fn find_forfeiting_side(game: &Game, withdrawn_team_ids: &[TeamId]) -> Option<Side> {
    let is_open = matches!(game.status, GameStatus::Scheduled | GameStatus::Live);
    if !is_open || !game.has_both_teams() {
        return None;
    }
    // If both teams have withdrawn, the home team advances and forfeits its next game.
    [Side::Away, Side::Home].into_iter().find(|side| {
        (game.get_participant(*side).team_id).is_some_and(|id| withdrawn_team_ids.contains(&id))
    })
}
