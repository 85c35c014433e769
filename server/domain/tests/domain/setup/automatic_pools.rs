use homestand_domain::errors::{DomainError, DomainResult, InputError, SetupError};
use homestand_domain::limits::Limit;
use homestand_domain::setup::{assign_balanced_pools, rename_pool};
use itertools::Itertools;
use proptest::prelude::*;

use super::*;
use crate::fixtures::build_proptest_config;

fn assign_pools(tournament: &mut Tournament, pool_count: Option<u16>) -> DomainResult<()> {
    assign_balanced_pools(tournament, tournament.divisions[0].id, pool_count)
}

fn list_pool_sizes(tournament: &Tournament) -> Vec<usize> {
    let pools = tournament.pools.iter();
    pools
        .map(|pool| tournament.iter_pool_teams(pool.id).count())
        .collect()
}

fn get_spread(counts: impl IntoIterator<Item = usize>) -> usize {
    let (minimum, maximum) = counts.into_iter().minmax().into_option().unwrap();
    maximum - minimum
}

#[test]
fn fourteen_teams_in_four_pools_play_18_games() {
    let mut tournament = build_pooled_tournament(&[14], None);
    assign_pools(&mut tournament, Some(4)).unwrap();
    assert_eq!(list_pool_sizes(&tournament), [4, 4, 3, 3]);
    assert_eq!(generate_missing_games(&tournament).unwrap().len(), 18);
}

#[test]
fn default_pools_have_about_four_teams() {
    for (team_count, expected) in [
        (2, vec![2]),
        (5, vec![5]),
        (6, vec![3, 3]),
        (9, vec![3, 3, 3]),
        (12, vec![4, 4, 4]),
    ] {
        let mut tournament = build_pooled_tournament(&[team_count], None);
        assign_pools(&mut tournament, None).unwrap();
        assert_eq!(list_pool_sizes(&tournament), expected);
    }
}

#[test]
fn surplus_pools_are_deleted() {
    let mut tournament = build_pooled_tournament(&[2, 2, 2], None);
    assign_pools(&mut tournament, Some(2)).unwrap();
    assert_eq!(list_pool_sizes(&tournament), [3, 3]);
}

#[test]
fn renamed_pool_keeps_its_name() {
    let mut tournament = build_pooled_tournament(&[8], None);
    let pool_id = tournament.pools[0].id;
    rename_pool(&mut tournament, pool_id, "North").unwrap();
    assign_pools(&mut tournament, Some(2)).unwrap();
    assert_eq!(
        tournament.pools.iter().map(|pool| &pool.name).collect_vec(),
        ["North", "Pool A"]
    );
}

#[test]
fn pool_names_continue_after_z() {
    let mut tournament = build_pooled_tournament(&[108], None);
    assign_pools(&mut tournament, None).unwrap();
    assert_eq!(tournament.pools.last().unwrap().name, "Pool AA");
}

#[test]
fn pools_past_the_size_limit_are_refused() {
    let expected = InputError::LimitExceeded {
        limit: Limit::PoolSize,
        maximum: 16,
        actual: 17,
    };
    assert_eq!(
        assign_pools(&mut build_pooled_tournament(&[33], None), Some(2)),
        Err(expected.into())
    );
}

#[test]
fn pool_count_of_zero_is_refused() {
    let actual = assign_pools(&mut build_pooled_tournament(&[4], None), Some(0));
    assert!(matches!(
        actual,
        Err(DomainError::Input(InputError::OutOfRange { .. }))
    ));
}

#[test]
fn division_with_games_is_not_reassigned() {
    let actual = assign_pools(&mut build_published_pool(None), Some(2));
    assert!(matches!(
        actual,
        Err(DomainError::Setup(SetupError::PoolAssignmentInUse { .. }))
    ));
}

proptest! {
    #![proptest_config(build_proptest_config(200))]

    #[test]
    fn pool_sizes_differ_by_at_most_one(team_count in 12..=32_usize, pool_count in 2..=6_u16) {
        let mut tournament = build_pooled_tournament(&[team_count], None);
        assign_pools(&mut tournament, Some(pool_count)).unwrap();
        prop_assert!(get_spread(list_pool_sizes(&tournament)) <= 1);
    }

    #[test]
    fn each_club_is_spread_evenly(clubs in prop::collection::vec("[a-eA-E]", 12..=32), pool_count in 2..=6_u16) {
        let mut tournament = build_pooled_tournament(&[clubs.len()], None);
        for (team, club) in tournament.teams.iter_mut().zip(&clubs) {
            team.club = club.clone();
        }
        assign_pools(&mut tournament, Some(pool_count)).unwrap();
        for club in &clubs {
            let counts = tournament.pools.iter().map(|pool| {
                tournament.iter_pool_teams(pool.id).filter(|team| team.club.eq_ignore_ascii_case(club)).count()
            });
            prop_assert!(get_spread(counts) <= 1);
        }
    }
}
