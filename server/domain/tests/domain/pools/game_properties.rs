use homestand_domain::model::{Game, Participant};
use homestand_domain::pools::generate_missing_games;
use itertools::Itertools;
use proptest::prelude::*;

use super::build_pooled_tournament;
use crate::fixtures::{add_team, build_proptest_config};

fn generate_pool_sizes() -> impl Strategy<Value = Vec<usize>> {
    prop::collection::vec(1..=7_usize, 1..=5)
        .prop_filter("team_count is 1", |sizes| sizes.iter().sum::<usize>() > 1)
}

fn iter_participants(games: &[Game]) -> impl Iterator<Item = &Participant> {
    games.iter().flat_map(|game| [&game.home, &game.away])
}

fn get_max_meeting_count(games: &[Game]) -> usize {
    let pairs = games
        .iter()
        .map(|game| game.iter_team_ids().sorted().collect_vec());
    pairs.counts().into_values().max().unwrap_or(0)
}

proptest! {
    #![proptest_config(build_proptest_config(500))]

    #[test]
    fn every_team_has_its_game_count(sizes in generate_pool_sizes(), game_count in 1..=8_u8) {
        let tournament = build_pooled_tournament(&sizes, Some(game_count));
        let games = generate_missing_games(&tournament).unwrap();
        let counts = iter_participants(&games)
            .filter(|participant| participant.counts_in_standings)
            .counts_by(|participant| participant.team_id.unwrap());
        for team in &tournament.teams {
            prop_assert_eq!(counts[&team.id], usize::from(game_count));
        }
    }

    #[test]
    fn only_an_odd_total_has_an_extra_game(sizes in generate_pool_sizes(), game_count in 1..=8_u8) {
        let tournament = build_pooled_tournament(&sizes, Some(game_count));
        let games = generate_missing_games(&tournament).unwrap();
        let required_count = tournament.teams.len() * usize::from(game_count);
        prop_assert_eq!(games.len(), required_count.div_ceil(2));
    }

    #[test]
    fn no_pairing_repeats_avoidably(sizes in generate_pool_sizes(), game_count in 1..=8_u8) {
        let tournament = build_pooled_tournament(&sizes, Some(game_count));
        let games = generate_missing_games(&tournament).unwrap();
        let lower_bound = usize::from(game_count).div_ceil(tournament.teams.len() - 1);
        prop_assert_eq!(get_max_meeting_count(&games), lower_bound);
    }

    #[test]
    fn pools_with_enough_opponents_have_no_cross_pool_game(
        surpluses in prop::collection::vec(1..=6_usize, 1..=4),
        game_count in prop::sample::select(vec![2_u8, 4, 6]),
    ) {
        let sizes = surpluses.iter().map(|surplus| surplus + usize::from(game_count)).collect_vec();
        let tournament = build_pooled_tournament(&sizes, Some(game_count));
        let games = generate_missing_games(&tournament).unwrap();
        prop_assert!(games.iter().all(|game| game.get_pool_id().is_some()));
    }

    #[test]
    fn round_robin_pairs_all_poolmates_once(sizes in generate_pool_sizes()) {
        let tournament = build_pooled_tournament(&sizes, None);
        let games = generate_missing_games(&tournament).unwrap();
        let actual = games.iter().map(|game| game.iter_team_ids().sorted().collect_vec());
        let expected = tournament.pools.iter().flat_map(|pool| {
            tournament.iter_pool_teams(pool.id).map(|team| team.id).sorted().combinations(2)
        });
        prop_assert_eq!(actual.sorted().collect_vec(), expected.sorted().collect_vec());
    }

    #[test]
    fn home_and_away_counts_differ_by_at_most_one(
        sizes in generate_pool_sizes(),
        game_count in prop::option::of(1..=8_u8),
    ) {
        let tournament = build_pooled_tournament(&sizes, game_count);
        let games = generate_missing_games(&tournament).unwrap();
        for team in &tournament.teams {
            let home_count = games.iter().filter(|game| game.home.team_id == Some(team.id)).count();
            let away_count = games.iter().filter(|game| game.away.team_id == Some(team.id)).count();
            prop_assert!(home_count.abs_diff(away_count) <= 1);
        }
    }

    #[test]
    fn game_ids_are_unique(sizes in generate_pool_sizes(), game_count in 1..=8_u8) {
        let tournament = build_pooled_tournament(&sizes, Some(game_count));
        let games = generate_missing_games(&tournament).unwrap();
        prop_assert!(games.iter().map(|game| game.id).all_unique());
    }

    #[test]
    fn equal_input_gives_equal_games(
        sizes in generate_pool_sizes(),
        game_count in prop::option::of(1..=8_u8),
    ) {
        let tournament = build_pooled_tournament(&sizes, game_count);
        prop_assert_eq!(generate_missing_games(&tournament), generate_missing_games(&tournament));
    }

    #[test]
    fn second_generation_adds_nothing(
        sizes in generate_pool_sizes(),
        game_count in prop::option::of(1..=8_u8),
    ) {
        let mut tournament = build_pooled_tournament(&sizes, game_count);
        tournament.games = generate_missing_games(&tournament).unwrap();
        prop_assert_eq!(generate_missing_games(&tournament), Ok(Vec::new()));
    }

    #[test]
    fn every_team_has_its_game_count_after_late_entries(
        sizes in generate_pool_sizes(),
        game_count in 1..=5_u8,
        late_team_count in 1..=3,
    ) {
        let mut tournament = build_pooled_tournament(&sizes, Some(game_count));
        tournament.games = generate_missing_games(&tournament).unwrap();
        let pool = tournament.pools[0].clone();
        for number in 0..late_team_count {
            add_team(&mut tournament, pool.division_id, Some(pool.id), &format!("Late {number}"));
        }
        let new_games = generate_missing_games(&tournament).unwrap();
        tournament.games.extend(new_games);
        let counts = iter_participants(&tournament.games)
            .filter(|participant| participant.counts_in_standings)
            .counts_by(|participant| participant.team_id.unwrap());
        for team in &tournament.teams {
            prop_assert_eq!(counts[&team.id], usize::from(game_count));
        }
    }
}
