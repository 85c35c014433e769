use std::collections::HashMap;

use super::{
    Announcement, AnnouncementId, Division, DivisionId, Event, Field, FieldId, Game, GameId,
    Placing, Pool, PoolId, Team, TeamId, Tier, TierId,
};
use crate::errors::{DomainResult, InputError, ResourceKind};
use crate::standings::Ruling;

/// An event with everything that belongs to it. Storage preserves the order of every list.
#[derive(Clone, Debug, PartialEq)]
pub struct Tournament {
    pub event: Event,
    pub divisions: Vec<Division>,
    pub pools: Vec<Pool>,
    pub teams: Vec<Team>,
    pub tiers: Vec<Tier>,
    pub games: Vec<Game>,
    pub rulings: Vec<Ruling>,
    pub placings: Vec<Placing>,
    pub announcements: Vec<Announcement>,
}

/// Defines linear look-ups by id that return `InputError::NotFound` for an unknown id.
macro_rules! define_getters {
    ($get:ident, $get_mut:ident, $id_type:ty, $resource:ident, $($list:ident).+) => {
        pub fn $get(&self, id: $id_type) -> DomainResult<&$resource> {
            let item = self.$($list).+.iter().find(|item| item.id == id);
            item.ok_or_else(|| InputError::NotFound { resource: ResourceKind::$resource, id: id.0 }.into())
        }

        pub fn $get_mut(&mut self, id: $id_type) -> DomainResult<&mut $resource> {
            let item = self.$($list).+.iter_mut().find(|item| item.id == id);
            item.ok_or_else(|| InputError::NotFound { resource: ResourceKind::$resource, id: id.0 }.into())
        }
    };
}

impl Tournament {
    pub fn new(event: Event) -> Self {
        Self {
            event,
            divisions: Vec::new(),
            pools: Vec::new(),
            teams: Vec::new(),
            tiers: Vec::new(),
            games: Vec::new(),
            rulings: Vec::new(),
            placings: Vec::new(),
            announcements: Vec::new(),
        }
    }

    define_getters!(get_field, get_field_mut, FieldId, Field, event.venue.fields);
    define_getters!(
        get_division,
        get_division_mut,
        DivisionId,
        Division,
        divisions
    );
    define_getters!(get_pool, get_pool_mut, PoolId, Pool, pools);
    define_getters!(get_team, get_team_mut, TeamId, Team, teams);
    define_getters!(get_tier, get_tier_mut, TierId, Tier, tiers);
    define_getters!(get_game, get_game_mut, GameId, Game, games);
    define_getters!(
        get_announcement,
        get_announcement_mut,
        AnnouncementId,
        Announcement,
        announcements
    );

    pub fn iter_division_pools(&self, division_id: DivisionId) -> impl Iterator<Item = &Pool> {
        self.pools
            .iter()
            .filter(move |pool| pool.division_id == division_id)
    }

    pub fn iter_division_teams(&self, division_id: DivisionId) -> impl Iterator<Item = &Team> {
        self.teams
            .iter()
            .filter(move |team| team.division_id == division_id)
    }

    pub fn iter_division_tiers(&self, division_id: DivisionId) -> impl Iterator<Item = &Tier> {
        self.tiers
            .iter()
            .filter(move |tier| tier.division_id == division_id)
    }

    pub fn iter_division_games(&self, division_id: DivisionId) -> impl Iterator<Item = &Game> {
        self.games
            .iter()
            .filter(move |game| game.division_id == division_id)
    }

    pub fn is_team_withdrawn(&self, team_id: TeamId) -> bool {
        self.get_team(team_id).is_ok_and(|team| team.is_withdrawn)
    }

    /// Returns the pool of every team that has one.
    pub fn index_team_pools(&self) -> HashMap<TeamId, PoolId> {
        self.teams
            .iter()
            .filter_map(|team| Some((team.id, team.pool_id?)))
            .collect()
    }

    pub fn iter_pool_teams(&self, pool_id: PoolId) -> impl Iterator<Item = &Team> {
        self.teams
            .iter()
            .filter(move |team| team.pool_id == Some(pool_id))
    }
}
