mod announcements;
mod calendar;
mod feed;

use homestand_domain::model::{EventState, Tournament};

use crate::fixtures::*;
use crate::harness::*;

/// A published event in which the Hawks play the Owls on Field 1, and the Foxes have no game.
struct Scenario {
    app: TestApp,
    director: ApiClient,
    tournament: Tournament,
}

impl Scenario {
    async fn start() -> Self {
        let mut tournament = build_tournament(3);
        tournament.event.state = EventState::Published;
        let division_id = add_division(&mut tournament, "12U");
        add_pool(
            &mut tournament,
            division_id,
            "Pool A",
            &["Hawks", "Owls", "Foxes"],
        );
        let game_id = add_pool_game(&mut tournament, "Hawks", "Owls");
        set_time_slot(&mut tournament, game_id, 0, "2027-06-12 08:00");
        let app = TestApp::start().await;
        let director = app.store_tournament(&tournament).await;
        Self {
            app,
            director,
            tournament,
        }
    }

    fn build_event_path(&self, suffix: &str) -> String {
        format!("/events/{}{suffix}", self.tournament.event.id)
    }

    fn build_game_path(&self, suffix: &str) -> String {
        format!("/games/{}{suffix}", self.tournament.games[0].id)
    }

    fn build_team_path(&self, team_name: &str, suffix: &str) -> String {
        format!(
            "/teams/{}{suffix}",
            find_team(&self.tournament, team_name).id
        )
    }

    async fn move_game(&self, field_index: usize) {
        let request = json!({"fieldId": self.tournament.event.venue.fields[field_index].id});
        self.director
            .patch(self.build_game_path(""), request)
            .await
            .expect_success();
    }
}
