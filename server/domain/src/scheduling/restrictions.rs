//! The constraints and preferences on a game that do not depend on the times of other games.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use jiff::civil::Date;

use super::calendar::{GameTime, Interval, list_daily_hours};
use super::{Conflict, Period};
use crate::errors::DomainResult;
use crate::model::{Division, DivisionId, Event, FieldId, Game, TeamId, Tournament};

pub struct Restrictions<'a> {
    event: &'a Event,
    daily_hours: Vec<Interval>,
    closures_by_field: HashMap<FieldId, Vec<Interval>>,
    unavailabilities_by_team: HashMap<TeamId, Vec<Interval>>,
    /// The divisions that have both pool games and bracket games.
    two_stage_division_ids: HashSet<DivisionId>,
}

impl<'a> Restrictions<'a> {
    pub fn new(tournament: &'a Tournament) -> DomainResult<Self> {
        let event = &tournament.event;
        let resolve_period = |period: Period| {
            Interval::from_venue_times(event, period.date, period.start, period.end)
        };
        let mut closures_by_field: HashMap<_, Vec<_>> = HashMap::new();
        for closure in &event.constraints.field_closures {
            let intervals = closures_by_field.entry(closure.field_id).or_default();
            intervals.push(resolve_period(closure.period)?);
        }
        let mut unavailabilities_by_team: HashMap<_, Vec<_>> = HashMap::new();
        for unavailability in &event.constraints.team_unavailabilities {
            let intervals = unavailabilities_by_team
                .entry(unavailability.team_id)
                .or_default();
            intervals.push(resolve_period(unavailability.period)?);
        }
        let two_stage_division_ids = tournament
            .games
            .iter()
            .unique_by(|game| (game.division_id, game.is_pool_game()))
            .map(|game| game.division_id)
            .duplicates()
            .collect();
        Ok(Self {
            event,
            daily_hours: list_daily_hours(event)?,
            closures_by_field,
            unavailabilities_by_team,
            two_stage_division_ids,
        })
    }

    /// Returns the constraints that `game` violates at `time` on any field.
    pub fn list_time_conflicts(&self, game: &Game, time: GameTime) -> Vec<Conflict> {
        let game_id = game.id;
        let mut conflicts = Vec::new();
        if !self
            .daily_hours
            .iter()
            .any(|hours| hours.contains(time.interval))
        {
            conflicts.push(Conflict::OutsideEventHours { game_id });
        }
        let stage_dates = self.get_stage_dates(game);
        if !stage_dates.is_empty() && !stage_dates.contains(&time.date) {
            conflicts.push(Conflict::DateNotAllowed { game_id });
        }
        for team_id in game.iter_team_ids() {
            let mut intervals = self
                .unavailabilities_by_team
                .get(&team_id)
                .into_iter()
                .flatten();
            if intervals.any(|interval| interval.overlaps(time.interval)) {
                conflicts.push(Conflict::TeamUnavailable { game_id, team_id });
            }
        }
        conflicts
    }

    /// Checks the preference for brackets on the last day and pools before it. It applies to a
    /// division that has both stages, unless the director chose the dates of the game's stage.
    pub fn find_date_preference_conflict(&self, game: &Game, date: Date) -> Option<Conflict> {
        let has_preference = self.event.start_date < self.event.end_date
            && self.get_stage_dates(game).is_empty()
            && self.two_stage_division_ids.contains(&game.division_id);
        if !has_preference {
            return None;
        }
        let game_id = game.id;
        match (game.is_pool_game(), date < self.event.end_date) {
            (true, false) => Some(Conflict::PoolGameOnLastDay { game_id }),
            (false, true) => Some(Conflict::BracketGameBeforeLastDay { game_id }),
            _ => None,
        }
    }

    pub fn iter_closures(&self, field_id: FieldId) -> impl Iterator<Item = Interval> {
        self.closures_by_field
            .get(&field_id)
            .into_iter()
            .flatten()
            .copied()
    }

    fn get_stage_dates(&self, game: &Game) -> &[Date] {
        if game.is_pool_game() {
            &self.event.constraints.pool_dates
        } else {
            &self.event.constraints.bracket_dates
        }
    }
}

pub fn is_field_allowed(division: &Division, field_id: FieldId) -> bool {
    division.field_ids.is_empty() || division.field_ids.contains(&field_id)
}
