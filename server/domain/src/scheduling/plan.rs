//! The dry run and Apply.

use std::collections::HashSet;
use std::io::BufWriter;

use digest_io::IoWrapper;
use itertools::Itertools;
use jiff::Timestamp;
use sha2::{Digest, Sha256};

use super::fields::assign_fields;
use super::problem::SchedulingProblem;
use super::{search, validate_games};
use crate::errors::{DomainResult, SchedulingError};
use crate::events::AllowedStates;
use crate::limits::Limit;
use crate::model::{GameId, TimeSlot, Tournament};
use crate::{brackets, pools};

/// A tournament with all of its games generated, and the scheduling problem that they pose.
pub struct PlanInput {
    tournament: Tournament,
    problem: SchedulingProblem,
    hash: String,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Plan {
    /// Identifies the scheduler's input. Equal hashes give equal plans.
    pub hash: String,
    /// Every new or unscheduled game, with `None` if it does not fit.
    pub time_slots: Vec<(GameId, Option<TimeSlot>)>,
}

impl PlanInput {
    /// Generates the missing games. Scheduled games keep their time slots.
    pub fn new(tournament: &Tournament, now: Timestamp) -> DomainResult<Self> {
        let mut tournament = tournament.clone();
        let pool_games = pools::generate_missing_games(&tournament)?;
        tournament.games.extend(pool_games);
        let bracket_games = brackets::generate_missing_games(&tournament)?;
        tournament.games.extend(bracket_games);
        Limit::GameCount.check(tournament.games.len())?;
        brackets::advance_teams(&mut tournament, None)?;
        let problem = SchedulingProblem::new(&tournament, now)?;
        Ok(Self {
            hash: compute_hash(&tournament, &problem),
            tournament,
            problem,
        })
    }

    pub fn get_hash(&self) -> &str {
        &self.hash
    }

    pub fn check_hash(&self, plan_hash: &str) -> DomainResult<()> {
        if self.hash == plan_hash {
            return Ok(());
        }
        Err(SchedulingError::StalePlan.into())
    }

    /// Searches for the best plan. Returns `None` soon after `is_cancelled` returns true.
    pub fn compute_plan(&self, is_cancelled: &dyn Fn() -> bool) -> Option<Plan> {
        let assignments = search::find_best_assignments(&self.problem, is_cancelled)?;
        let stored_time_slots = self.tournament.games.iter().map(|game| game.time_slot);
        let time_slots = assign_fields(&self.problem, &assignments, stored_time_slots.collect());
        Some(Plan {
            hash: self.hash.clone(),
            time_slots: (self.problem.pending_games.iter())
                .map(|&game| (self.tournament.games[game].id, time_slots[game]))
                .collect(),
        })
    }

    /// Runs only the start of the search. If it returns true, `compute_plan` schedules every game.
    pub(super) fn schedules_every_game(&self, is_cancelled: &dyn Fn() -> bool) -> bool {
        search::schedules_every_game(&self.problem, is_cancelled)
    }

    /// Returns the tournament as Apply stores it.
    pub fn build_tournament(&self, plan: &Plan) -> DomainResult<Tournament> {
        self.check_hash(&plan.hash)?;
        let mut tournament = self.tournament.clone();
        for (&game, &(_, time_slot)) in self.problem.pending_games.iter().zip(&plan.time_slots) {
            tournament.games[game].time_slot = time_slot;
        }
        let game_ids = plan.time_slots.iter().map(|(game_id, _)| *game_id);
        validate_games(&tournament, &game_ids.collect_vec())?;
        Ok(tournament)
    }
}

impl Plan {
    pub fn iter_unscheduled_game_ids(&self) -> impl Iterator<Item = GameId> {
        let unscheduled = self
            .time_slots
            .iter()
            .filter(|(_, time_slot)| time_slot.is_none());
        unscheduled.map(|(game_id, _)| *game_id)
    }

    /// Returns the games that Apply adds to `tournament` or gives a time slot.
    pub fn list_changed_game_ids(&self, tournament: &Tournament) -> Vec<GameId> {
        let stored_ids: HashSet<_> = tournament.games.iter().map(|game| game.id).collect();
        (self.time_slots.iter())
            .filter(|(game_id, time_slot)| time_slot.is_some() || !stored_ids.contains(game_id))
            .map(|(game_id, _)| *game_id)
            .collect()
    }
}

/// Stores the games of `plan`, unless the scheduler's input has changed since the dry run.
pub fn apply_plan(tournament: &mut Tournament, plan: &Plan, now: Timestamp) -> DomainResult<()> {
    *tournament = PlanInput::new(tournament, now)?.build_tournament(plan)?;
    Ok(())
}

/// Deletes every game of a draft, with the rulings and placings that depend on them.
pub fn discard_games(tournament: &mut Tournament) -> DomainResult<()> {
    AllowedStates::Draft.check(tournament.event.state)?;
    tournament.games.clear();
    tournament.rulings.clear();
    tournament.placings.clear();
    Ok(())
}

fn compute_hash(tournament: &Tournament, problem: &SchedulingProblem) -> String {
    let teams = tournament
        .teams
        .iter()
        .map(|team| (team.id, team.pool_id))
        .collect_vec();
    let games = (tournament.games.iter())
        .map(|game| {
            let sides = [&game.home, &game.away]
                .map(|side| (side.team_id, &side.bracket_slot, side.counts_in_standings));
            (game.id, game.time_slot, sides)
        })
        .collect_vec();
    let event = &tournament.event;
    let input = (
        event.id,
        event.day_start,
        event.day_end,
        teams,
        games,
        problem,
    );
    let mut hasher = IoWrapper(Sha256::new());
    serde_json::to_writer(BufWriter::new(&mut hasher), &input)
        .expect("the scheduler input has no map with non-string keys");
    format!("{:02x}", hasher.0.finalize().iter().format(""))
}
