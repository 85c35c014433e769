//! A stored event on its first morning, for the tests of results and slips.

use homestand_domain::brackets::{advance_teams, generate_missing_games};
use homestand_domain::model::*;

use crate::fixtures::*;
use crate::harness::*;

pub struct GameDay {
    pub app: TestApp,
    pub director: ApiClient,
    /// The tournament as it was first stored.
    pub tournament: Tournament,
}

impl GameDay {
    /// Game 0 is Hawks v Owls on Field 1, and game 1 is Foxes v Bears on Field 2.
    pub async fn start_with_pool() -> Self {
        Self::start_with_pool_in_state(EventState::Published).await
    }

    pub async fn start_with_pool_in_state(state: EventState) -> Self {
        let mut tournament = build_tournament(2);
        tournament.event.state = state;
        let division_id = add_division(&mut tournament, "12U");
        add_pool(
            &mut tournament,
            division_id,
            "Pool A",
            &["Hawks", "Owls", "Foxes", "Bears"],
        );
        for (field_index, home, away) in [(0, "Hawks", "Owls"), (1, "Foxes", "Bears")] {
            let game_id = add_pool_game(&mut tournament, home, away);
            set_time_slot(&mut tournament, game_id, field_index, "2027-06-12 08:00");
        }
        Self::start(tournament).await
    }

    /// Game 0 is Owls v Foxes, and game 1 is Hawks v its winner.
    pub async fn start_with_bracket() -> Self {
        let mut tournament = build_tournament(1);
        tournament.event.state = EventState::Published;
        let division_id = add_division(&mut tournament, "12U");
        let team_ids = ["Hawks", "Owls", "Foxes"]
            .map(|name| add_team(&mut tournament, division_id, None, name))
            .to_vec();
        tournament.tiers.push(Tier {
            id: TierId::derive(division_id.0, "Gold"),
            division_id,
            name: "Gold".into(),
            size: None,
            seeding: TierSeeding::SeedOrder { team_ids },
            format: BracketFormat::SingleElimination {
                has_third_place_game: false,
            },
        });
        tournament.games = generate_missing_games(&tournament).unwrap();
        advance_teams(&mut tournament, None).unwrap();
        Self::start(tournament).await
    }

    async fn start(tournament: Tournament) -> Self {
        let app = TestApp::start().await;
        app.clock.set(parse_venue_time("2027-06-12 09:30"));
        let director = app.store_tournament(&tournament).await;
        Self {
            app,
            director,
            tournament,
        }
    }

    pub fn build_event_path(&self, resource: &str) -> String {
        format!("/events/{}/{resource}", self.tournament.event.id)
    }

    pub fn build_game_path(&self, game_index: usize, action: &str) -> String {
        format!("/games/{}/{action}", self.tournament.games[game_index].id)
    }

    pub async fn put_score(&self, game_index: usize, body: Value) -> TestResponse {
        self.director
            .put(self.build_game_path(game_index, "score"), body)
            .await
    }

    pub async fn post_action(&self, game_index: usize, action: &str, body: Value) -> TestResponse {
        self.director
            .post(self.build_game_path(game_index, action), body)
            .await
    }

    /// Returns the values of `fields` of a game in the public schedule.
    pub async fn get_public_values(&self, game_index: usize, fields: &[&str]) -> Value {
        let schedule = self
            .app
            .anonymous
            .get(self.build_event_path("schedule"))
            .await
            .expect_success();
        let game_id = json!(self.tournament.games[game_index].id);
        let mut games = schedule["games"].as_array().unwrap().iter();
        let game = games.find(|game| game["id"] == game_id).unwrap();
        fields.iter().map(|field| game[field].clone()).collect()
    }

    /// Returns `[status, homeRuns, awayRuns]` of a game in the public schedule.
    pub async fn get_public_result(&self, game_index: usize) -> Value {
        self.get_public_values(game_index, &["status", "homeRuns", "awayRuns"])
            .await
    }
}

pub fn build_runs(home_runs: i32, away_runs: i32) -> Value {
    json!({"homeRuns": home_runs, "awayRuns": away_runs})
}
