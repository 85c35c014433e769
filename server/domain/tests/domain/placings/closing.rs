use homestand_domain::errors::*;
use homestand_domain::model::*;
use homestand_domain::placings::close_event;
use itertools::{Itertools, iproduct};

use crate::brackets::fixtures::*;
use crate::fixtures::*;

fn build_unplayed_final() -> Tournament {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S3");
    tournament
}

fn build_placing(tournament: &Tournament, rank: u16, name: &str) -> Placing {
    Placing {
        division_id: tournament.divisions[0].id,
        tier_id: tournament.tiers.first().map(|tier| tier.id),
        rank,
        team_id: find_team(tournament, name).id,
    }
}

fn list_missing_ranks(result: DomainResult<()>) -> Vec<u16> {
    let Err(DomainError::Bracket(BracketError::MissingPlacing { placings })) = result else {
        panic!("expected missing_placing, got {result:?}");
    };
    placings.iter().map(|placing| placing.rank).collect()
}

#[test]
fn every_finished_bracket_closes_with_one_champion_and_each_team_placed_once() {
    for (team_count, format) in iproduct!(2..=64, FORMATS) {
        let mut tournament = build_seeded_bracket(team_count, format);
        play_bracket(&mut tournament, || team_count % 2 == 0);

        close_event(&mut tournament, &[]).unwrap();

        let placed_ids = tournament
            .placings
            .iter()
            .map(|placing| placing.team_id)
            .sorted();
        assert!(placed_ids.eq(tournament.teams.iter().map(|team| team.id).sorted()));
        assert_eq!(
            tournament
                .placings
                .iter()
                .filter(|placing| placing.rank == 1)
                .count(),
            1
        );
    }
}

#[test]
fn refusal_names_the_division_tier_and_place() {
    let mut tournament = build_unplayed_final();
    let champion = build_placing(&tournament, 1, "S1");

    let result = close_event(&mut tournament, &[champion]);

    let placings = vec![MissingPlacing {
        division_id: tournament.divisions[0].id,
        division_name: "12U".into(),
        tier_id: Some(tournament.tiers[0].id),
        tier_name: Some("Gold".into()),
        rank: 2,
    }];
    assert_eq!(
        result,
        Err(BracketError::MissingPlacing { placings }.into())
    );
}

#[test]
fn cancelled_final_leaves_first_and_second_missing() {
    let mut tournament = build_unplayed_final();
    find_game_mut(&mut tournament, "W2-1").status = GameStatus::Cancelled;

    assert_eq!(
        list_missing_ranks(close_event(&mut tournament, &[])),
        [1, 2]
    );
}

#[test]
fn required_second_final_blocks_closing() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S1");
    play_game(&mut tournament, "W2-1", "S2");

    assert_eq!(
        list_missing_ranks(close_event(&mut tournament, &[])),
        [1, 2]
    );
}

#[test]
fn unneeded_second_final_is_not_cancelled() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    play_bracket(&mut tournament, || true);

    close_event(&mut tournament, &[]).unwrap();

    assert_eq!(find_game(&tournament, "W3-1").status, GameStatus::Scheduled);
}

#[test]
fn incomplete_pool_blocks_closing_a_division_without_tiers() {
    let mut tournament = build_pooled_division(&[3]);

    assert_eq!(
        list_missing_ranks(close_event(&mut tournament, &[])),
        [1, 2, 3]
    );
}

#[test]
fn tier_without_known_teams_needs_a_first_place() {
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));

    assert_eq!(list_missing_ranks(close_event(&mut tournament, &[])), [1]);
}

#[test]
fn co_champions_complete_the_event() {
    let mut tournament = build_unplayed_final();
    let champions = ["S1", "S3"].map(|name| build_placing(&tournament, 1, name));

    close_event(&mut tournament, &champions).unwrap();

    assert_eq!(tournament.event.state, EventState::Complete);
    assert_eq!(
        tournament
            .placings
            .iter()
            .map(|placing| placing.rank)
            .collect_vec(),
        [1, 1, 3]
    );
}

#[test]
fn unplayed_game_is_cancelled_without_a_score() {
    let mut tournament = build_unplayed_final();
    let champions = ["S1", "S3"].map(|name| build_placing(&tournament, 1, name));

    close_event(&mut tournament, &champions).unwrap();

    let game = find_game(&tournament, "W2-1");
    assert_eq!((game.status, game.score), (GameStatus::Cancelled, None));
}

#[test]
fn unconfirmed_score_blocks_closing() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    set_bracket_result(&mut tournament, "W1-1", 6, 4);
    find_game_mut(&mut tournament, "W1-1").status = GameStatus::FinalUnconfirmed;

    let result = close_event(&mut tournament, &[]);

    let game_ids = vec![tournament.games[0].id];
    assert_eq!(
        result,
        Err(BracketError::UnconfirmedScores { game_ids }.into())
    );
}

#[test]
fn draft_cannot_be_closed() {
    let mut tournament = build_tournament(1);

    let expected = EventError::InvalidEventState {
        state: EventState::Draft,
    };
    assert_eq!(close_event(&mut tournament, &[]), Err(expected.into()));
}

#[test]
fn invalid_manual_placings_are_refused() {
    let mut tournament = build_unplayed_final();
    let champion = build_placing(&tournament, 1, "S1");
    let runner_up = build_placing(&tournament, 2, "S3");
    let invalid_placings = [
        champion.clone(),
        Placing {
            rank: 0,
            ..runner_up
        },
        Placing {
            rank: 4,
            ..runner_up
        },
        Placing {
            tier_id: None,
            ..runner_up
        },
    ];
    for placing in invalid_placings {
        let result = close_event(&mut tournament, &[champion.clone(), placing.clone()]);

        assert!(matches!(result, Err(DomainError::Input(_))), "{placing:?}");
    }
}
