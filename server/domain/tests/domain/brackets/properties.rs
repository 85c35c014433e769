use std::collections::HashMap;

use homestand_domain::brackets::{
    CorrectionPolicy, advance_teams, find_poolmate_games, get_bracket_position,
    get_confirmed_winning_side, is_game_needed, iter_slots,
};
use homestand_domain::model::*;
use itertools::{Itertools, iproduct};
use proptest::prelude::*;
use rand::{RngExt, SeedableRng};
use rand_pcg::Pcg32;

use super::fixtures::*;
use crate::fixtures::*;

/// Plays a bracket of every size and format with seeded random results.
fn play_every_bracket() -> impl Iterator<Item = Tournament> {
    let mut rng = Pcg32::seed_from_u64(1);
    iproduct!(2..=64, FORMATS).map(move |(team_count, format)| {
        let mut tournament = build_seeded_bracket(team_count, format);
        play_bracket(&mut tournament, || rng.random());
        tournament
    })
}

/// Counts each team's losses. A third-place game is between teams that are already eliminated.
fn count_losses(tournament: &Tournament) -> HashMap<TeamId, usize> {
    tournament
        .games
        .iter()
        .filter(|game| get_bracket_position(game).unwrap().section != BracketSection::ThirdPlace)
        .filter_map(|game| {
            game.get_participant(get_confirmed_winning_side(game)?.get_opponent())
                .team_id
        })
        .counts()
}

#[test]
fn every_team_but_the_champion_is_eliminated_after_exactly_the_allowed_losses() {
    for tournament in play_every_bracket() {
        let loss_limit = if tournament.tiers[0].format == DOUBLE_ELIMINATION {
            2
        } else {
            1
        };
        let loss_counts = count_losses(&tournament);
        let last_game = tournament
            .games
            .iter()
            .rfind(|game| game.is_complete())
            .unwrap();
        let champion = last_game.get_participant(get_confirmed_winning_side(last_game).unwrap());

        for team in &tournament.teams {
            let loss_count = loss_counts.get(&team.id).copied().unwrap_or(0);
            if champion.team_id == Some(team.id) {
                assert!(loss_count < loss_limit);
            } else {
                assert_eq!(loss_count, loss_limit);
            }
        }
    }
}

#[test]
fn no_game_waits_on_a_bye() {
    for tournament in play_every_bracket() {
        let open_games = tournament
            .games
            .iter()
            .filter(|game| !game.is_complete() && is_game_needed(&tournament, game));

        assert_eq!(open_games.count(), 0);
    }
}

#[test]
fn labels_are_numbered_consecutively() {
    for (team_count, format) in iproduct!(2..=64, FORMATS) {
        let tournament = build_seeded_bracket(team_count, format);
        let positions = tournament
            .games
            .iter()
            .filter_map(get_bracket_position)
            .collect_vec();
        let labels = positions
            .iter()
            .map(BracketPosition::format_label)
            .collect_vec();

        assert!(labels.iter().all_unique());
        for position in positions {
            let previous = match (position.round, position.number) {
                (1, 1) => continue,
                (round, 1) => BracketPosition {
                    round: round - 1,
                    ..position
                },
                (_, number) => BracketPosition {
                    number: number - 1,
                    ..position
                },
            };
            assert!(labels.contains(&previous.format_label()));
        }
    }
}

/// A seed and its pool.
type Seed = (i32, PoolId);

fn list_first_round_pairs(tournament: &Tournament) -> Vec<(Seed, Seed)> {
    tournament
        .games
        .iter()
        .filter(|game| get_bracket_position(game).is_some_and(|position| position.round == 1))
        .flat_map(|game| {
            iter_slots(game).map(|(side, slot)| {
                let team = tournament.get_team(game.get_participant(side).team_id.unwrap());
                (slot.seed.unwrap().into(), team.unwrap().pool_id.unwrap())
            })
        })
        .tuples()
        .collect()
}

/// Returns the count of poolmate games and the total seed displacement.
fn measure_pairs(pairs: &[(Seed, Seed)], seed_sum: i32) -> (usize, i32) {
    let poolmate_count = pairs.iter().filter(|(home, away)| home.1 == away.1).count();
    let displacement = pairs
        .iter()
        .map(|(home, away)| (home.0 + away.0 - seed_sum).abs())
        .sum();
    (poolmate_count, displacement)
}

fn list_all_pairings(seeds: &[Seed]) -> Vec<Vec<(Seed, Seed)>> {
    let Some((first, others)) = seeds.split_first() else {
        return vec![Vec::new()];
    };
    let mut pairings = Vec::new();
    for index in 0..others.len() {
        let mut remaining = others.to_vec();
        let opponent = remaining.remove(index);
        for mut pairing in list_all_pairings(&remaining) {
            pairing.push((*first, opponent));
            pairings.push(pairing);
        }
    }
    pairings
}

proptest! {
    #![proptest_config(build_proptest_config(200))]

    #[test]
    fn no_other_pairing_has_fewer_poolmate_games_or_less_displacement(
        pool_sizes in prop::collection::vec(2..=6_usize, 1..=5),
        size in 2..=13_u8,
        is_overall: bool,
    ) {
        let seeding = if is_overall { seed_by_overall_ranks(1, 30) } else { seed_by_pool_ranks(&[1, 2, 3, 4, 5, 6]) };
        let mut tournament = build_pooled_division(&pool_sizes);
        add_tier(&mut tournament, "Gold", seeding).size = Some(size);
        generate_games(&mut tournament);
        play_pool_games(&mut tournament, "");
        prop_assume!(homestand_domain::standings::list_pending_rulings(&tournament).is_empty());
        let team_count = tournament.teams.len().min(size.into());
        let seed_sum = team_count.next_power_of_two() as i32 + 1;

        let pairs = list_first_round_pairs(&tournament);

        let seeds = pairs.iter().flat_map(|(home, away)| [*home, *away]).collect_vec();
        let expected = list_all_pairings(&seeds).iter().map(|pairs| measure_pairs(pairs, seed_sum)).min().unwrap();
        prop_assert!(seeds.iter().all(|(seed, _)| seed_sum - seed <= team_count as i32), "a bye moved");
        prop_assert_eq!(measure_pairs(&pairs, seed_sum), expected);
        prop_assert_eq!(find_poolmate_games(&tournament).len(), expected.0);
    }

    #[test]
    fn corrections_never_give_a_team_two_seeds_or_two_open_games(
        corrections in prop::collection::vec((any::<prop::sample::Index>(), 0..9_u8, any::<bool>()), 1..40),
    ) {
        let mut tournament = build_pooled_division(&[3, 3]);
        add_tier(&mut tournament, "Gold", seed_by_overall_ranks(1, 6)).format = DOUBLE_ELIMINATION;
        generate_games(&mut tournament);
        play_pool_games(&mut tournament, "");

        for (index, runs, is_replay) in corrections {
            let games = tournament.games.iter().filter(|game| game.has_both_teams()).collect_vec();
            let game_id = index.get(&games).id;
            set_final_score(&mut tournament, game_id, 2 * runs, 9);
            let policy = if is_replay { CorrectionPolicy::Replay } else { CorrectionPolicy::KeepAsPlayed };

            advance_teams(&mut tournament, Some(policy)).unwrap();

            let mut seeded_team_ids = tournament.games.iter().flat_map(|game| {
                iter_slots(game).filter_map(|(side, slot)| slot.seed.and(game.get_participant(side).team_id))
            });
            let open_games = tournament.games.iter().filter(|game| !game.is_complete());
            prop_assert!(seeded_team_ids.all_unique());
            prop_assert!(open_games.flat_map(Game::iter_team_ids).all_unique());
            let mut repeated = tournament.clone();
            prop_assert_eq!(advance_teams(&mut repeated, None), Ok(()));
            prop_assert!(repeated == tournament, "advance_teams is not idempotent");
        }
    }
}
