use homestand_domain::brackets::{
    EntrantGroup, SeedingIssue, advance_teams, generate_missing_games, iter_slots, list_entrants,
    list_seeding_issues, list_tier_games,
};
use homestand_domain::errors::BracketError;
use homestand_domain::model::*;
use itertools::Itertools;

use super::fixtures::*;
use crate::fixtures::*;

fn list_issues(tournament: &Tournament) -> Vec<SeedingIssue> {
    list_seeding_issues(tournament, tournament.divisions[0].id)
}

#[test]
fn seeds_restart_in_each_tier() {
    let mut tournament = build_pooled_bracket(&[4, 4], seed_by_pool_ranks(&[1, 2]));
    let silver_id = add_tier(&mut tournament, "Silver", seed_by_pool_ranks(&[3, 4])).id;

    generate_games(&mut tournament);

    let slots = list_tier_games(&tournament, silver_id)
        .into_iter()
        .flat_map(iter_slots);
    assert_eq!(
        slots.filter_map(|(_, slot)| slot.seed).collect_vec(),
        [1, 4, 2, 3]
    );
}

#[test]
fn pool_winners_are_seeded_by_record_then_runs_allowed() {
    let by_record = TierSeeding::PoolRanks {
        pool_ranks: vec![1],
        is_ordered_by_record: true,
    };
    for seeding in [by_record, seed_by_overall_ranks(1, 3)] {
        let mut tournament = build_pooled_bracket(&[4, 4, 4], seeding);
        for opponent in 2..=4 {
            set_pool_result(&mut tournament, &format!("A1 v A{opponent}"), 9, 2);
            set_pool_result(&mut tournament, &format!("B1 v B{opponent}"), 9, 1);
            set_pool_result(&mut tournament, &format!("C1 v C{opponent}"), 9, 3);
        }
        set_pool_result(&mut tournament, "B1 v B4", 0, 1);

        play_pool_games(&mut tournament, "");

        assert_eq!(
            describe_bracket(&tournament),
            ["W1-1: C1 v B1", "W2-1: A1 v Winner of W1-1"]
        );
    }
}

#[test]
fn small_pools_have_no_slot_for_a_rank_that_they_lack() {
    let tournament = build_pooled_bracket(&[4, 4, 3, 3], seed_by_pool_ranks(&[3, 4]));

    let lines = describe_bracket(&tournament);

    assert_eq!(lines.len(), 5);
    assert!(!lines.concat().contains("4th Pool C"));
}

#[test]
fn size_that_cuts_a_pool_rank_admits_its_best_record() {
    let mut tournament = build_pooled_division(&[3, 3]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2])).size = Some(3);
    generate_games(&mut tournament);
    set_pool_result(&mut tournament, "A1 v A2", 20, 0);

    play_pool_games(&mut tournament, "");

    assert_eq!(describe_game(&tournament, "W1-1"), "B1 v B2");
}

#[test]
fn next_tier_takes_the_rest_of_a_cut_pool_rank() {
    let mut tournament = build_pooled_division(&[2, 2, 2]);
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2])).size = Some(4);
    add_tier(&mut tournament, "Silver", seed_by_pool_ranks(&[2]));

    generate_games(&mut tournament);

    assert_eq!(
        describe_bracket(&tournament)[3],
        "W1-1: 2nd-best 2nd place v 3rd-best 2nd place"
    );
    assert_eq!(list_issues(&tournament), []);
}

#[test]
fn overall_slots_are_labelled_with_their_rank() {
    let tournament = build_pooled_bracket(&[6, 6], seed_by_overall_ranks(11, 20));

    assert_eq!(
        describe_bracket(&tournament),
        ["W1-1: 11th overall v 12th overall"]
    );
}

#[test]
fn pool_rank_in_two_tiers_is_named() {
    let mut tournament = build_pooled_division(&[3, 3]);
    let gold_id = add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2])).id;
    let silver_id = add_tier(&mut tournament, "Silver", seed_by_pool_ranks(&[2, 3])).id;

    let expected = SeedingIssue::Overlap {
        entrants: EntrantGroup::PoolRank {
            pool_rank: 2,
            team_count: 2,
        },
        tier_ids: vec![gold_id, silver_id],
    };
    assert_eq!(list_issues(&tournament), [expected]);
}

#[test]
fn pool_rank_in_no_tier_is_named() {
    let tournament = build_pooled_bracket(&[4, 3], seed_by_pool_ranks(&[1, 2, 3]));

    let entrants = EntrantGroup::PoolRank {
        pool_rank: 4,
        team_count: 1,
    };
    assert_eq!(
        list_issues(&tournament),
        [SeedingIssue::Unclaimed { entrants }]
    );
}

#[test]
fn overall_ranks_in_no_tier_are_named_as_a_range() {
    let tournament = build_pooled_bracket(&[4, 4], seed_by_overall_ranks(1, 5));

    let entrants = EntrantGroup::OverallRanks {
        first_rank: 6,
        last_rank: 8,
    };
    assert_eq!(
        list_issues(&tournament),
        [SeedingIssue::Unclaimed { entrants }]
    );
}

#[test]
fn overlapping_tiers_are_not_generated() {
    let mut tournament = build_pooled_bracket(&[4, 4], seed_by_overall_ranks(1, 4));
    add_tier(&mut tournament, "Silver", seed_by_overall_ranks(4, 8));

    let expected = BracketError::TiersOverlap {
        division_id: tournament.divisions[0].id,
        tier_ids: tournament.tiers.iter().map(|tier| tier.id).collect(),
    };
    assert_eq!(generate_missing_games(&tournament), Err(expected.into()));
}

#[test]
fn tiers_with_different_kinds_of_seeding_are_not_generated() {
    let mut tournament = build_pooled_bracket(&[4, 4], seed_by_pool_ranks(&[1, 2]));
    add_tier(&mut tournament, "Silver", seed_by_overall_ranks(5, 8));

    let expected = BracketError::MixedTierSeeding {
        division_id: tournament.divisions[0].id,
    };
    assert_eq!(generate_missing_games(&tournament), Err(expected.into()));
}

#[test]
fn tier_of_one_team_is_not_generated() {
    let mut tournament = build_pooled_division(&[4]);
    let Tier {
        id: tier_id,
        division_id,
        ..
    } = *add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1]));

    let expected = BracketError::TierTooSmall {
        division_id,
        tier_id,
        team_count: 1,
    };
    assert_eq!(generate_missing_games(&tournament), Err(expected.into()));
}

#[test]
fn tier_of_65_teams_is_not_generated() {
    let mut tournament = build_pooled_division(&[5; 13]);
    let Tier {
        id: tier_id,
        division_id,
        ..
    } = *add_tier(&mut tournament, "Gold", seed_by_overall_ranks(1, 65));

    let expected = BracketError::TierTooLarge {
        division_id,
        tier_id,
        team_count: 65,
        maximum: 64,
    };
    assert_eq!(generate_missing_games(&tournament), Err(expected.into()));
}

#[test]
fn late_team_makes_a_generated_tier_outdated() {
    let mut tournament = build_pooled_bracket(&[4, 3], seed_by_pool_ranks(&[3, 4]));
    let Pool {
        id, division_id, ..
    } = tournament.pools[1];

    add_team(&mut tournament, division_id, Some(id), "B4");
    advance_teams(&mut tournament, None).unwrap();

    assert!(list_entrants(&tournament, division_id)[0].is_outdated);
}
