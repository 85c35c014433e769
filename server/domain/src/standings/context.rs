use std::collections::{HashMap, HashSet};

use super::Ruling;
use super::results::{GameResult, TeamGames, index_team_games};
use crate::model::{DivisionId, TeamId, Tournament};
use crate::rules::{GameScope, RuleResolver, TiebreakerProcedure};

/// Everything that ranking reads about one division, indexed once.
pub(super) struct RankingContext<'a> {
    pub procedure: TiebreakerProcedure,
    pub regulation_innings: u8,
    pub rulings: Vec<&'a Ruling>,
    pub games_by_team: HashMap<TeamId, TeamGames>,
}

impl<'a> RankingContext<'a> {
    pub fn new(tournament: &'a Tournament, division_id: DivisionId) -> Self {
        let resolver = RuleResolver::for_division(tournament, division_id);
        let rulings = tournament.rulings.iter();
        Self {
            procedure: resolver.resolve_tiebreakers().procedure,
            regulation_innings: resolver.resolve_innings(),
            rulings: rulings
                .filter(|ruling| ruling.division_id == division_id)
                .collect(),
            games_by_team: index_team_games(tournament, division_id),
        }
    }

    pub fn get_results(&self, team_id: TeamId) -> &[GameResult] {
        self.games_by_team
            .get(&team_id)
            .map_or(&[], |games| &games.results)
    }

    pub fn select_results(
        &self,
        team_id: TeamId,
        scope: GameScope,
        tied_team_ids: &HashSet<TeamId>,
    ) -> Vec<GameResult> {
        let results = self.get_results(team_id);
        match scope {
            GameScope::AllPoolGames => results.to_vec(),
            GameScope::LastPoolGame => results.last().copied().into_iter().collect(),
            GameScope::AmongTiedTeams => results
                .iter()
                .filter(|result| result.counts_for_opponent)
                .filter(|result| tied_team_ids.contains(&result.opponent_id))
                .copied()
                .collect(),
        }
    }
}
