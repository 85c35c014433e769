use homestand_domain::rules::{PrimaryOrder, RuleResolver, get_catalogue};
use homestand_domain::standings::*;
use itertools::Itertools;
use proptest::collection::vec;
use proptest::option;
use proptest::prelude::*;
use rand::SeedableRng;
use rand::seq::SliceRandom;
use rand_pcg::Pcg64;

use super::pool_fixture::*;
use crate::fixtures::build_proptest_config;

const TEAM_NAMES: [&str; 6] = ["A", "B", "C", "D", "E", "F"];

/// Runs and optional defensive outs; `None` for a pair that does not meet.
type Meeting = Option<([u8; 2], Option<[u8; 2]>)>;

/// Low scores make deep ties frequent.
fn generate_meetings() -> impl Strategy<Value = Vec<Meeting>> {
    let score = ([0..2u8, 0..2u8], option::of([0..22u8, 0..22u8]));
    vec(option::weighted(0.7, score), 1..=15)
}

fn build_pool(meetings: &[Meeting], set_id: &str) -> PoolFixture {
    let mut pool = PoolFixture::new(&[]);
    pool.select_set(set_id);
    for (names, meeting) in TEAM_NAMES.into_iter().array_combinations().zip(meetings) {
        let Some((runs, outs)) = *meeting else {
            continue;
        };
        let game = pool.add_named_game(names, Some(runs));
        if let Some(outs) = outs {
            set_defensive_outs(game, outs);
        }
    }
    pool
}

fn iter_pools(meetings: &[Meeting]) -> impl Iterator<Item = PoolFixture> {
    get_catalogue()
        .tiebreaker_sets
        .iter()
        .map(|set| build_pool(meetings, &set.id))
}

fn are_tied(order: PrimaryOrder, left: TeamRecord, right: TeamRecord) -> bool {
    let count_points = |record: TeamRecord, win_points: u8, tie_points: u8| {
        record.wins * u32::from(win_points) + record.ties * u32::from(tie_points)
    };
    match order {
        PrimaryOrder::WinPercentage => {
            count_points(left, 2, 1) * right.count_games()
                == count_points(right, 2, 1) * left.count_games()
        }
        PrimaryOrder::Wins => left.wins == right.wins,
        PrimaryOrder::Points {
            win_points,
            tie_points,
        } => {
            count_points(left, win_points, tie_points)
                == count_points(right, win_points, tie_points)
        }
    }
}

fn assert_tied_rows_have_traces(pool: &PoolFixture) {
    let resolver = RuleResolver::for_division(&pool.tournament, pool.division_id);
    let order = resolver.resolve_tiebreakers().procedure.primary_order;
    let Ranking {
        rows, comparisons, ..
    } = pool.compute_ranking();
    for row in &rows {
        let tied_count = rows
            .iter()
            .filter(|other| are_tied(order, row.record, other.record))
            .count();
        assert_eq!(row.tiebreaker.is_some(), tied_count > 1);
        let Some(trace) = &row.tiebreaker else {
            continue;
        };
        let steps = trace
            .comparison_indexes
            .iter()
            .map(|index| &comparisons[*index])
            .collect_vec();
        assert_eq!(steps[0].teams.len(), tied_count);
        let last_step = steps[steps.len() - 1];
        assert_eq!(last_step.step.criterion, trace.criterion);
        assert!(
            last_step
                .teams
                .iter()
                .any(|team| (team.team_id, team.rank) == (row.team_id, row.rank))
        );
    }
}

/// Skips every step that can be skipped, so that each procedure runs to its end.
fn decide_pending_rulings(pool: &mut PoolFixture) {
    while let Some(case) = list_pending_rulings(&pool.tournament).pop() {
        let ruling = Ruling {
            division_id: case.division_id,
            criterion: case.criterion,
            team_ids: case.team_ids,
            method: if case.can_skip {
                RulingMethod::Skipped
            } else {
                RulingMethod::Recorded
            },
        };
        record_ruling(&mut pool.tournament, ruling, 0).unwrap();
    }
}

proptest! {
    #![proptest_config(build_proptest_config(64))]

    #[test]
    fn input_order_never_changes_a_ranking(meetings in generate_meetings(), seed: u64) {
        let mut random = Pcg64::seed_from_u64(seed);
        for mut pool in iter_pools(&meetings) {
            let expected = pool.compute_ranking();
            pool.tournament.teams.shuffle(&mut random);
            pool.tournament.games.shuffle(&mut random);
            prop_assert_eq!(pool.compute_ranking(), expected);
        }
    }

    #[test]
    fn team_names_never_change_a_rank(meetings in generate_meetings()) {
        let list_ranks = |pool: &PoolFixture| {
            let rows = pool.compute_ranking().rows.into_iter();
            rows.map(|row| (row.team_id, row.rank)).sorted().collect_vec()
        };
        for mut pool in iter_pools(&meetings) {
            let expected = list_ranks(&pool);
            for (team, name) in pool.tournament.teams.iter_mut().rev().zip(TEAM_NAMES) {
                team.name = name.to_owned();
            }
            prop_assert_eq!(list_ranks(&pool), expected);
        }
    }

    #[test]
    fn exactly_the_tied_rows_have_a_trace(meetings in generate_meetings()) {
        for pool in iter_pools(&meetings) {
            assert_tied_rows_have_traces(&pool);
        }
    }

    #[test]
    fn every_set_ends_in_a_total_order_after_its_rulings(meetings in generate_meetings()) {
        for mut pool in iter_pools(&meetings) {
            decide_pending_rulings(&mut pool);
            let expected = (1..).take(pool.tournament.teams.len()).collect_vec();
            prop_assert_eq!(pool.list_ranks(), expected);
        }
    }
}
