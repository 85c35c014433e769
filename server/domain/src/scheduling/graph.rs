//! The relations between games. A game is identified by its index in `Tournament::games`.

use std::collections::HashMap;

use itertools::Itertools;
use serde::Serialize;

use super::calendar::{GameTime, convert_to_seconds};
use crate::brackets;
use crate::errors::DomainResult;
use crate::model::{Game, GameId, GameStatus, TeamId, Tournament};

#[derive(Serialize)]
pub struct GameNode {
    /// False for a cancelled, forfeited or unneeded game, which has no time and no relations.
    pub is_active: bool,
    /// True if the game is still to be played and has no time slot.
    pub is_pending: bool,
    pub is_pool_game: bool,
    pub game_seconds: i64,
    /// The time of the stored time slot.
    pub time: Option<GameTime>,
    /// The games that must end before this one starts.
    pub sources: Vec<usize>,
    /// The games that have this one as a source.
    pub dependents: Vec<usize>,
    /// The other games of this game's teams.
    pub team_games: Vec<usize>,
    /// The games of the teams that are linked to this game's teams.
    pub linked_games: Vec<usize>,
}

pub struct GameGraph {
    pub nodes: Vec<GameNode>,
    pub index_by_id: HashMap<GameId, usize>,
    active_games_by_team: HashMap<TeamId, Vec<usize>>,
}

impl GameGraph {
    pub fn new(tournament: &Tournament) -> DomainResult<Self> {
        let games = &tournament.games;
        let nodes: Vec<GameNode> = games
            .iter()
            .map(|game| build_node(tournament, game))
            .try_collect()?;
        let active_games = nodes.iter().positions(|node| node.is_active).collect_vec();
        let active_games_by_team = active_games
            .iter()
            .flat_map(|&index| {
                games[index]
                    .iter_team_ids()
                    .map(move |team_id| (team_id, index))
            })
            .into_group_map();
        let linked_teams_by_team = tournament
            .event
            .constraints
            .team_links
            .iter()
            .flat_map(|link| link.team_ids.iter().copied().permutations(2))
            .map(|pair| (pair[0], pair[1]))
            .into_group_map();
        let mut graph = Self {
            nodes,
            index_by_id: games.iter().map(|game| game.id).zip(0..).collect(),
            active_games_by_team,
        };
        let source_ids_by_game = brackets::index_source_games(tournament);
        for index in active_games {
            graph.add_source_edges(index, &source_ids_by_game[&games[index].id]);
            graph.add_team_edges(&games[index], index, &linked_teams_by_team);
        }
        Ok(graph)
    }

    pub fn iter_team_games(&self, team_id: TeamId) -> impl Iterator<Item = usize> {
        self.active_games_by_team
            .get(&team_id)
            .into_iter()
            .flatten()
            .copied()
    }

    fn add_source_edges(&mut self, index: usize, source_ids: &[GameId]) {
        let sources = source_ids
            .iter()
            .filter_map(|game_id| self.index_by_id.get(game_id).copied())
            .filter(|&source| self.nodes[source].is_active)
            .sorted()
            .dedup()
            .collect_vec();
        for &source in &sources {
            self.nodes[source].dependents.push(index);
        }
        self.nodes[index].sources = sources;
    }

    fn add_team_edges(
        &mut self,
        game: &Game,
        index: usize,
        linked_teams_by_team: &HashMap<TeamId, Vec<TeamId>>,
    ) {
        let team_games = game
            .iter_team_ids()
            .flat_map(|team_id| self.iter_team_games(team_id))
            .filter(|&other| other != index)
            .unique()
            .collect_vec();
        self.nodes[index].linked_games = game
            .iter_team_ids()
            .filter_map(|team_id| linked_teams_by_team.get(&team_id))
            .flatten()
            .flat_map(|team_id| self.iter_team_games(*team_id))
            .filter(|other| *other != index && !team_games.contains(other))
            .unique()
            .collect();
        self.nodes[index].team_games = team_games;
    }
}

fn build_node(tournament: &Tournament, game: &Game) -> DomainResult<GameNode> {
    let game_seconds = convert_to_seconds(tournament.get_division(game.division_id)?.game_minutes);
    let is_forfeit = game.score.is_some_and(|score| score.forfeited_by.is_some());
    let is_active = game.status != GameStatus::Cancelled
        && !is_forfeit
        && brackets::is_game_needed(tournament, game);
    let time_slot = game.time_slot.filter(|_| is_active);
    Ok(GameNode {
        is_active,
        is_pending: is_active && time_slot.is_none() && game.status == GameStatus::Scheduled,
        is_pool_game: game.is_pool_game(),
        game_seconds,
        time: time_slot.map(|slot| GameTime::new(&tournament.event, slot.start, game_seconds)),
        sources: Vec::new(),
        dependents: Vec::new(),
        team_games: Vec::new(),
        linked_games: Vec::new(),
    })
}
