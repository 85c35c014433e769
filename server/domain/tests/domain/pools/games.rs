use homestand_domain::errors::InputError;
use homestand_domain::limits::Limit;
use homestand_domain::model::{Game, GameStatus};
use homestand_domain::pools::generate_missing_games;
use itertools::Itertools;

use super::build_pooled_tournament;
use crate::fixtures::add_team;

fn generate_games(pool_sizes: &[usize], pool_game_count: Option<u8>) -> Vec<Game> {
    generate_missing_games(&build_pooled_tournament(pool_sizes, pool_game_count)).unwrap()
}

#[test]
fn round_robin_of_48_teams_in_pools_of_4_has_72_games() {
    assert_eq!(generate_games(&[4; 12], None).len(), 72);
}

#[test]
fn two_games_each_for_48_teams_is_48_games() {
    assert_eq!(generate_games(&[4; 12], Some(2)).len(), 48);
}

#[test]
fn games_are_in_round_order() {
    for round in generate_games(&[4, 4], None).chunks(4) {
        assert!(round.iter().flat_map(Game::iter_team_ids).all_unique());
    }
}

#[test]
fn pools_of_three_play_their_third_game_across_pools() {
    let games = generate_games(&[3, 3, 3, 3], Some(3));
    let cross_pool_games = games.iter().filter(|game| game.get_pool_id().is_none());
    assert_eq!((games.len(), cross_pool_games.count()), (18, 6));
}

#[test]
fn single_team_has_no_games() {
    assert_eq!(generate_games(&[1], Some(3)), []);
}

#[test]
fn team_without_a_pool_has_no_games() {
    let mut tournament = build_pooled_tournament(&[2], Some(1));
    let division_id = tournament.divisions[0].id;
    add_team(&mut tournament, division_id, None, "Hawks");
    assert_eq!(generate_missing_games(&tournament).unwrap().len(), 1);
}

#[test]
fn cancelled_game_is_not_generated_again() {
    let mut tournament = build_pooled_tournament(&[4], Some(2));
    tournament.games = generate_missing_games(&tournament).unwrap();
    tournament.games[0].status = GameStatus::Cancelled;
    assert_eq!(generate_missing_games(&tournament), Ok(Vec::new()));
}

#[test]
fn late_team_in_a_round_robin_adds_only_its_own_games() {
    let mut tournament = build_pooled_tournament(&[3, 3], None);
    tournament.games = generate_missing_games(&tournament).unwrap();
    let pool = tournament.pools[0].clone();
    let team_id = add_team(&mut tournament, pool.division_id, Some(pool.id), "Hawks");

    let games = generate_missing_games(&tournament).unwrap();

    assert_eq!(games.len(), 3);
    assert!(games.iter().all(|game| game.find_side(team_id).is_some()));
}

#[test]
fn games_past_the_limit_are_refused() {
    let expected = InputError::LimitExceeded {
        limit: Limit::GameCount,
        maximum: 5_000,
        actual: 6_000,
    };
    let tournament = build_pooled_tournament(&[16; 50], None);
    assert_eq!(generate_missing_games(&tournament), Err(expected.into()));
}

#[test]
fn cancelled_game_is_replaced_after_a_team_changes_pools() {
    let mut tournament = build_pooled_tournament(&[2, 2], Some(1));
    tournament.games = generate_missing_games(&tournament).unwrap();
    tournament.games[0].status = GameStatus::Cancelled;
    tournament.teams[0].pool_id = Some(tournament.pools[1].id);
    assert_eq!(generate_missing_games(&tournament).unwrap().len(), 1);
}
