use homestand_domain::errors::DomainResult;
use homestand_domain::model::*;
use homestand_domain::results::*;

use crate::fixtures::*;

/// Returns a published event with one pool of A, B, C and D, and the id of its one game, A v B.
pub fn build_pool_event() -> (Tournament, GameId) {
    let mut tournament = build_tournament(2);
    tournament.event.state = EventState::Published;
    let division_id = add_division(&mut tournament, "12U");
    add_pool(
        &mut tournament,
        division_id,
        "Pool A",
        &["A", "B", "C", "D"],
    );
    let game_id = add_pool_game(&mut tournament, "A", "B");
    set_time_slot(&mut tournament, game_id, 0, "2027-06-12 08:00");
    (tournament, game_id)
}

/// Returns the id of the first game between two named teams.
pub fn find_game_id(tournament: &Tournament, first_name: &str, second_name: &str) -> GameId {
    let team_ids = [first_name, second_name].map(|name| find_team(tournament, name).id);
    let game = tournament
        .games
        .iter()
        .find(|game| team_ids.iter().all(|id| game.find_side(*id).is_some()));
    game.unwrap_or_else(|| panic!("no game has teams {first_name:?} and {second_name:?}"))
        .id
}

pub fn build_final_score(home_runs: i32, away_runs: i32) -> ScoreInput {
    ScoreInput {
        home_runs,
        away_runs,
        ..ScoreInput::default()
    }
}

pub fn build_running_score(home_runs: i32, away_runs: i32) -> ScoreInput {
    ScoreInput {
        is_final: Some(false),
        ..build_final_score(home_runs, away_runs)
    }
}

pub fn build_score_change(home_runs: i32, away_runs: i32) -> ResultChange {
    ResultChange::Score {
        score: build_final_score(home_runs, away_runs),
    }
}

pub fn save_score(
    tournament: &mut Tournament,
    game_id: GameId,
    score: ScoreInput,
) -> DomainResult<()> {
    change_result(tournament, game_id, ResultChange::Score { score }, None)
}

/// Stores an umpire's final without applying any rule.
pub fn set_unconfirmed_score(
    tournament: &mut Tournament,
    game_id: GameId,
    home_runs: u8,
    away_runs: u8,
) {
    let game = tournament.get_game_mut(game_id).unwrap();
    game.status = GameStatus::FinalUnconfirmed;
    game.score = Some(Score::new(home_runs, away_runs, ScoreAuthor::Slip));
}

/// Returns the status with the home and away runs.
pub fn get_result(tournament: &Tournament, game_id: GameId) -> (GameStatus, Option<(u8, u8)>) {
    let game = tournament.get_game(game_id).unwrap();
    let runs = game.score.map(|score| (score.home_runs, score.away_runs));
    (game.status, runs)
}

pub fn build_run_totals(home_runs: u8, away_runs: u8) -> RunTotals {
    RunTotals {
        home_runs,
        away_runs,
    }
}
