//! Puts teams into bracket slots, respecting locks and started games.

use std::collections::HashMap;

use itertools::Itertools;

use super::advancement::CorrectionPolicy;
use super::queries::{is_played, iter_slots};
use crate::model::{Game, GameId, GameStatus, Participant, Side, SlotSource, TeamId, Tournament};

#[derive(Clone, Copy)]
pub(super) struct SlotAddress {
    game_index: usize,
    side: Side,
}

/// A slot and the team that its source yields.
type ResolvedSlot = (SlotAddress, Option<TeamId>);

pub(super) struct SlotWriter<'a> {
    pub tournament: &'a mut Tournament,
    /// The played games that lost their scores.
    pub replayed_game_ids: Vec<GameId>,
    /// Set whenever a started game loses its score.
    pub has_reset_game: bool,
    policy: CorrectionPolicy,
    /// Slots by source game. The key of the seeds is `None`.
    slots_by_source: HashMap<Option<GameId>, Vec<SlotAddress>>,
}

impl<'a> SlotWriter<'a> {
    /// `game_indexes` selects the bracket games of one division from `tournament.games`.
    pub fn new(
        tournament: &'a mut Tournament,
        game_indexes: &[usize],
        policy: CorrectionPolicy,
    ) -> Self {
        let slots_by_source = game_indexes
            .iter()
            .flat_map(|&game_index| {
                iter_slots(&tournament.games[game_index]).map(move |(side, slot)| {
                    (slot.source.get_game_id(), SlotAddress { game_index, side })
                })
            })
            .into_group_map();
        Self {
            tournament,
            replayed_game_ids: Vec::new(),
            has_reset_game: false,
            policy,
            slots_by_source,
        }
    }

    /// Pairs each slot that `source_game_id` feeds with the team that `find_team` returns for it.
    pub fn resolve_slots(
        &self,
        source_game_id: Option<GameId>,
        find_team: impl Fn(&Game, &SlotSource) -> Option<TeamId>,
    ) -> Vec<ResolvedSlot> {
        self.list_slots(source_game_id)
            .into_iter()
            .map(|address| {
                let slot = self.get_participant(address).bracket_slot.as_ref();
                (
                    address,
                    slot.and_then(|slot| find_team(self.get_game(address), &slot.source)),
                )
            })
            .collect()
    }

    /// Updates `slots`, which draw distinct teams from one game or from the division's seeds.
    pub fn fill_slots(&mut self, slots: &[ResolvedSlot]) {
        for &(address, team_id) in slots {
            if self.get_participant(address).team_id == team_id {
                self.set_locked(address, false);
            }
        }
        // Each lock changes the substitutes of the other slots, so they are listed again.
        while self.policy == CorrectionPolicy::KeepAsPlayed
            && let Some((address, _)) = self
                .list_changes(slots)
                .into_iter()
                .find(|(address, _)| is_played(self.tournament, self.get_game(*address)))
        {
            self.set_locked(address, true);
        }
        for (address, team_id) in self.list_changes(slots) {
            self.replace_team(address, team_id);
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
        let has_started = self.get_game(address).has_started();
        self.get_participant(address)
            .bracket_slot
            .as_ref()
            .is_some_and(|slot| {
                slot.is_locked || (slot.seed.is_some() && has_started && team_id.is_none())
            })
    }

    fn replace_team(&mut self, address: SlotAddress, team_id: Option<TeamId>) {
        let game = self.get_game(address);
        let (game_id, has_started) = (game.id, game.has_started());
        if is_played(self.tournament, game) {
            self.replayed_game_ids.push(game_id);
        }
        // A lock on a later slot ends with the result or the team that it depended on.
        let previous_team_id = self.get_participant(address).team_id;
        for next in self.list_slots(Some(game_id)) {
            if has_started || self.get_participant(next).team_id == previous_team_id {
                self.set_locked(next, false);
            }
        }
        let game = &mut self.tournament.games[address.game_index];
        game.get_participant_mut(address.side).team_id = team_id;
        game.score = None;
        if has_started {
            game.status = GameStatus::Scheduled;
            self.has_reset_game = true;
        }
    }

    fn list_slots(&self, source_game_id: Option<GameId>) -> Vec<SlotAddress> {
        self.slots_by_source
            .get(&source_game_id)
            .cloned()
            .unwrap_or_default()
    }

    fn get_game(&self, address: SlotAddress) -> &Game {
        &self.tournament.games[address.game_index]
    }

    fn get_participant(&self, address: SlotAddress) -> &Participant {
        self.get_game(address).get_participant(address.side)
    }

    fn set_locked(&mut self, address: SlotAddress, is_locked: bool) {
        let game = &mut self.tournament.games[address.game_index];
        if let Some(slot) = &mut game.get_participant_mut(address.side).bracket_slot {
            slot.is_locked = is_locked;
        }
    }
}
