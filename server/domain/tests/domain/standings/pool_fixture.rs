//! A pool, in a one-division tournament, built from results written as "A 5-2 B".

use homestand_domain::brackets::generate_missing_games;
use homestand_domain::model::*;
use homestand_domain::rules::*;
use homestand_domain::standings::*;
use itertools::Itertools;

use crate::fixtures::*;

/// Three teams that no criterion based on scores can separate.
pub const UNBREAKABLE_TIE: [&str; 3] = ["A 1-0 B", "B 1-0 C", "C 1-0 A"];

pub struct PoolFixture {
    pub tournament: Tournament,
    pub division_id: DivisionId,
    pub pool_id: PoolId,
}

impl PoolFixture {
    pub fn new(games: &[&str]) -> Self {
        let mut tournament = build_tournament(2);
        let division_id = add_division(&mut tournament, "12U");
        let pool_id = add_pool(&mut tournament, division_id, "Pool A", &[""; 0]);
        let mut fixture = Self {
            tournament,
            division_id,
            pool_id,
        };
        for game in games {
            fixture.add_game(game);
        }
        fixture
    }

    /// Adds "A 5-2 B" as a confirmed result, or "A v B" as a game that has not started.
    pub fn add_game(&mut self, text: &str) -> &mut Game {
        let (home_name, score, away_name) = text.split(' ').collect_tuple().unwrap();
        let runs = score
            .split_once('-')
            .map(|(home, away)| [home, away].map(|runs| runs.parse().unwrap()));
        self.add_named_game([home_name, away_name], runs)
    }

    /// Creates each team that does not exist yet.
    pub fn add_named_game(&mut self, names: [&str; 2], runs: Option<[u8; 2]>) -> &mut Game {
        for name in names {
            if self.tournament.teams.iter().all(|team| team.name != name) {
                add_team(
                    &mut self.tournament,
                    self.division_id,
                    Some(self.pool_id),
                    name,
                );
            }
        }
        let game_id = add_pool_game(&mut self.tournament, names[0], names[1]);
        if let Some([home_runs, away_runs]) = runs {
            set_final_score(&mut self.tournament, game_id, home_runs, away_runs);
        }
        self.tournament.get_game_mut(game_id).unwrap()
    }

    /// Adds a pool in which the first team plays the second with the given score.
    pub fn add_two_team_pool(&mut self, game: &str) {
        let (home_name, _, away_name) = game.split(' ').collect_tuple().unwrap();
        add_pool(
            &mut self.tournament,
            self.division_id,
            game,
            &[home_name, away_name],
        );
        self.add_game(game);
    }

    /// Adds a single-elimination tier of `size` pool winners, with its games.
    pub fn add_winners_tier(&mut self, size: u8) {
        self.add_tier(
            size,
            TierSeeding::PoolRanks {
                pool_ranks: vec![1],
                is_ordered_by_record: false,
            },
        );
    }

    pub fn add_tier(&mut self, size: u8, seeding: TierSeeding) {
        self.tournament.tiers.push(Tier {
            id: TierId::derive(self.division_id.0, "Gold"),
            division_id: self.division_id,
            name: "Gold".into(),
            size: Some(size),
            seeding,
            format: BracketFormat::SingleElimination {
                has_third_place_game: false,
            },
        });
        let games = generate_missing_games(&self.tournament).unwrap();
        self.tournament.games.extend(games);
    }

    pub fn edit_procedure(&mut self, edit: impl FnOnce(&mut TiebreakerProcedure)) {
        let mut procedure = RuleResolver::for_event(&self.tournament)
            .resolve_tiebreakers()
            .procedure;
        edit(&mut procedure);
        set_tiebreaker_procedure(&mut self.tournament, None, Some(procedure)).unwrap();
    }

    pub fn set_steps(&mut self, steps: &[TiebreakerStep]) {
        self.edit_procedure(|procedure| procedure.steps = steps.to_vec());
    }

    pub fn set_criteria(&mut self, criteria: &[Criterion]) {
        self.set_steps(
            &criteria
                .iter()
                .copied()
                .map(TiebreakerStep::new)
                .collect_vec(),
        );
    }

    pub fn select_set(&mut self, set_id: &str) {
        select_tiebreaker_set(&mut self.tournament, self.division_id, set_id).unwrap();
    }

    pub fn compute_ranking(&self) -> Ranking {
        compute_division_standings(&self.tournament, self.division_id)
            .pools
            .remove(0)
            .ranking
    }

    pub fn list_ranked_names(&self) -> Vec<&str> {
        list_team_names(&self.tournament, &self.compute_ranking())
    }

    pub fn list_ranks(&self) -> Vec<u16> {
        self.compute_ranking()
            .rows
            .iter()
            .map(|row| row.rank)
            .collect()
    }

    pub fn list_deciding_criteria(&self) -> Vec<Option<Criterion>> {
        let rows = self.compute_ranking().rows.into_iter();
        rows.map(|row| row.tiebreaker.map(|trace| trace.criterion))
            .collect()
    }

    pub fn get_first_comparison(&self) -> Comparison {
        self.compute_ranking().comparisons.remove(0)
    }

    pub fn list_first_values(&self) -> Vec<f64> {
        self.get_first_comparison()
            .teams
            .iter()
            .filter_map(|team| team.value)
            .collect()
    }

    pub fn list_team_ids(&self, names: &[&str]) -> Vec<TeamId> {
        names
            .iter()
            .map(|name| find_team(&self.tournament, name).id)
            .collect()
    }
}

pub fn list_team_names<'a>(tournament: &'a Tournament, ranking: &Ranking) -> Vec<&'a str> {
    let rows = ranking.rows.iter();
    rows.map(|row| tournament.get_team(row.team_id).unwrap().name.as_str())
        .collect()
}

pub fn set_defensive_outs(game: &mut Game, [home_outs, away_outs]: [u8; 2]) {
    let score = game.score.as_mut().unwrap();
    score.home_defensive_outs = Some(home_outs);
    score.away_defensive_outs = Some(away_outs);
}
