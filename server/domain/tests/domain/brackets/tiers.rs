use homestand_domain::brackets::{self, delete_tier, discard_tier_games, update_tier};
use homestand_domain::errors::*;
use homestand_domain::model::*;

use super::fixtures::*;

fn build_in_use_error(tournament: &Tournament) -> DomainError {
    let game_ids = vec![find_game(tournament, "W1-1").id];
    SetupError::InUse {
        resource: ResourceKind::Tier,
        game_ids,
    }
    .into()
}

#[test]
fn pool_ranks_are_sorted_and_deduplicated() {
    let mut tournament = build_pooled_division(&[4]);

    let tier = add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[2, 1, 2]));

    assert_eq!(tier.seeding, seed_by_pool_ranks(&[1, 2]));
}

#[test]
fn name_of_another_tier_in_the_division_is_refused() {
    let mut tournament = build_pooled_bracket(&[4], seed_by_pool_ranks(&[1, 2]));
    let tier = build_tier(&tournament, " gold ", seed_by_pool_ranks(&[3, 4]));

    let result = brackets::add_tier(&mut tournament, tier);

    let expected = InputError::DuplicateName {
        field: "name".into(),
        name: "gold".into(),
    };
    assert_eq!(result, Err(expected.into()));
}

#[test]
fn ranks_and_sizes_out_of_range_are_refused() {
    let cases = [
        (None, seed_by_pool_ranks(&[])),
        (None, seed_by_pool_ranks(&[0])),
        (None, seed_by_pool_ranks(&[17])),
        (None, seed_by_overall_ranks(0, 4)),
        (None, seed_by_overall_ranks(5, 5)),
        (None, seed_by_overall_ranks(u16::MAX, u16::MAX)),
        (Some(1), seed_by_pool_ranks(&[1])),
        (Some(65), seed_by_pool_ranks(&[1])),
    ];
    for (size, seeding) in cases {
        let mut tournament = build_pooled_division(&[4]);
        let tier = Tier {
            size,
            ..build_tier(&tournament, "Gold", seeding)
        };

        let result = brackets::add_tier(&mut tournament, tier.clone());

        assert!(matches!(result, Err(DomainError::Input(_))), "{tier:?}");
    }
}

#[test]
fn tier_with_games_can_be_renamed() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let tier = Tier {
        name: "Championship".into(),
        ..tournament.tiers[0].clone()
    };

    update_tier(&mut tournament, tier).unwrap();

    assert_eq!(tournament.tiers[0].name, "Championship");
}

#[test]
fn tier_with_games_cannot_change_its_format() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let tier = Tier {
        format: DOUBLE_ELIMINATION,
        ..tournament.tiers[0].clone()
    };

    assert_eq!(
        update_tier(&mut tournament, tier),
        Err(build_in_use_error(&tournament))
    );
}

#[test]
fn tier_with_games_cannot_be_deleted() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let tier_id = tournament.tiers[0].id;

    assert_eq!(
        delete_tier(&mut tournament, tier_id),
        Err(build_in_use_error(&tournament))
    );
}

#[test]
fn discarding_the_games_of_a_tier_keeps_the_pool_games() {
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));
    let tier_id = tournament.tiers[0].id;

    discard_tier_games(&mut tournament, tier_id).unwrap();

    assert_eq!(tournament.games, build_pooled_division(&[3]).games);
}

#[test]
fn games_of_a_started_tier_cannot_be_discarded() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let tier_id = tournament.tiers[0].id;
    play_game(&mut tournament, "W1-1", "S2");

    let result = discard_tier_games(&mut tournament, tier_id);

    let game_ids = vec![find_game(&tournament, "W1-1").id];
    assert_eq!(
        result,
        Err(BracketError::TierStarted { tier_id, game_ids }.into())
    );
}
