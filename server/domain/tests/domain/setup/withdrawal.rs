use homestand_domain::errors::{DomainResult, SetupError};
use homestand_domain::model::{Game, GameStatus};
use homestand_domain::setup::{create_team, replace_team, withdraw_team};
use itertools::Itertools;

use super::*;
use crate::fixtures::{find_team, set_final_score};

/// Returns a published pool, its team "A4" and that team's games.
fn build_scenario(pool_game_count: Option<u8>) -> (Tournament, TeamId, Vec<GameId>) {
    let tournament = build_published_pool(pool_game_count);
    let team_id = find_team(&tournament, "A4").id;
    let game_ids = list_team_game_ids(&tournament, team_id);
    (tournament, team_id, game_ids)
}

fn replace_with_hawks(tournament: &mut Tournament, team_id: TeamId) -> DomainResult<()> {
    replace_team(tournament, team_id, NEW_ID.into(), &build_details("Hawks"))
}

#[test]
fn withdrawal_before_play_cancels_three_games_and_changes_nothing_else() {
    let (mut tournament, team_id, game_ids) = build_scenario(None);
    let mut expected = tournament.clone();
    expected.get_team_mut(team_id).unwrap().is_withdrawn = true;
    for game_id in &game_ids {
        expected.get_game_mut(*game_id).unwrap().status = GameStatus::Cancelled;
    }

    withdraw_team(&mut tournament, team_id).unwrap();

    assert_eq!(game_ids.len(), 3);
    assert_eq!(tournament, expected);
}

#[test]
fn withdrawal_after_play_keeps_the_result() {
    let (mut tournament, team_id, game_ids) = build_scenario(None);
    set_final_score(&mut tournament, game_ids[0], 5, 3);
    let expected = tournament.get_game(game_ids[0]).unwrap().clone();
    withdraw_team(&mut tournament, team_id).unwrap();
    assert_eq!(tournament.get_game(game_ids[0]), Ok(&expected));
}

#[test]
fn withdrawal_after_play_forfeits_the_remaining_games() {
    let (mut tournament, team_id, game_ids) = build_scenario(None);
    set_final_score(&mut tournament, game_ids[0], 5, 3);
    withdraw_team(&mut tournament, team_id).unwrap();
    for game_id in &game_ids[1..] {
        let game = tournament.get_game(*game_id).unwrap();
        assert_eq!(game.score.unwrap().forfeited_by, game.find_side(team_id));
    }
}

#[test]
fn withdrawal_leaves_a_live_game_in_progress() {
    let (mut tournament, team_id, game_ids) = build_scenario(None);
    tournament.get_game_mut(game_ids[0]).unwrap().status = GameStatus::Live;
    withdraw_team(&mut tournament, team_id).unwrap();
    assert_eq!(
        tournament.get_game(game_ids[0]).unwrap().status,
        GameStatus::Live
    );
}

#[test]
fn opponents_of_a_withdrawn_team_play_each_other_to_reach_their_game_count() {
    let (mut tournament, team_id, game_ids) = build_scenario(Some(2));
    let games = game_ids.iter().map(|id| tournament.get_game(*id).unwrap());
    let expected = games
        .flat_map(Game::iter_team_ids)
        .filter(|id| *id != team_id)
        .sorted()
        .collect_vec();

    withdraw_team(&mut tournament, team_id).unwrap();

    let new_games = generate_missing_games(&tournament).unwrap();
    assert_eq!(
        new_games
            .iter()
            .flat_map(Game::iter_team_ids)
            .sorted()
            .collect_vec(),
        expected
    );
}

#[test]
fn withdrawn_team_can_enter_again() {
    let (mut tournament, team_id, _) = build_scenario(None);
    withdraw_team(&mut tournament, team_id).unwrap();
    let assignment = find_team(&tournament, "A4").into();
    assert_eq!(
        create_team(
            &mut tournament,
            NEW_ID.into(),
            assignment,
            &build_details("A4")
        ),
        Ok(())
    );
}

#[test]
fn replacement_keeps_all_six_games_in_their_time_slots() {
    let (mut tournament, team_id, _) = build_scenario(None);
    let list_schedule = |games: &[Game]| {
        games
            .iter()
            .map(|game| (game.id, game.time_slot, game.status))
            .collect_vec()
    };
    let expected = list_schedule(&tournament.games);
    replace_with_hawks(&mut tournament, team_id).unwrap();
    assert_eq!(list_schedule(&tournament.games), expected);
}

#[test]
fn replacement_takes_over_the_pool_and_games() {
    let (mut tournament, team_id, game_ids) = build_scenario(None);
    replace_with_hawks(&mut tournament, team_id).unwrap();
    let pool_teams = tournament.iter_pool_teams(tournament.pools[0].id);
    assert_eq!(
        pool_teams.map(|team| &team.name).collect_vec(),
        ["A1", "A2", "A3", "Hawks"]
    );
    assert_eq!(list_team_game_ids(&tournament, NEW_ID.into()), game_ids);
}

#[test]
fn team_that_has_played_cannot_be_replaced() {
    let (mut tournament, team_id, game_ids) = build_scenario(None);
    set_final_score(&mut tournament, game_ids[0], 5, 3);
    let actual = replace_with_hawks(&mut tournament, team_id);
    assert_eq!(actual, Err(SetupError::TeamHasPlayed { team_id }.into()));
}

#[test]
fn withdrawn_team_cannot_be_replaced() {
    let (mut tournament, team_id, _) = build_scenario(None);
    withdraw_team(&mut tournament, team_id).unwrap();
    let actual = replace_with_hawks(&mut tournament, team_id);
    assert_eq!(actual, Err(SetupError::TeamWithdrawn { team_id }.into()));
}
