use homestand_domain::brackets::{
    CorrectionPolicy, advance_teams, assign_slot, get_upper_side, is_game_needed,
};
use homestand_domain::model::*;
use homestand_domain::results::{ResultChange, ScoreInput, preview_correction};
use homestand_domain::rules::{HomeTeamMethod, RuleValue, set_rule_value};
use itertools::Itertools;
use proptest::prelude::*;
use proptest::sample::{Index, select};

use super::fixtures::*;
use crate::fixtures::*;

/// Returns a bracket whose final, W2-1, is drawn with S4 above S2.
fn build_upset_bracket() -> Tournament {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S4");
    play_game(&mut tournament, "W1-2", "S2");
    tournament
}

fn set_home_team_method(tournament: &mut Tournament, method: HomeTeamMethod) {
    set_rule_value(tournament, None, RuleValue::BracketHomeTeam(method)).unwrap();
    advance_teams(tournament, None).unwrap();
}

#[test]
fn higher_seed_is_at_home_by_default() {
    assert_eq!(describe_game(&build_upset_bracket(), "W2-1"), "S2 v S4");
}

#[test]
fn rule_selects_the_home_team() {
    for (method, expected) in [
        (HomeTeamMethod::HigherSeed, "S2 v S4"),
        (HomeTeamMethod::HigherSeedChooses, "S2 v S4"),
        (HomeTeamMethod::CoinFlip, "S4 v S2"),
        (HomeTeamMethod::AsScheduled, "S4 v S2"),
    ] {
        let mut tournament = build_upset_bracket();

        set_home_team_method(&mut tournament, method);

        assert_eq!(describe_game(&tournament, "W2-1"), expected, "{method:?}");
    }
}

#[test]
fn started_game_keeps_its_sides_when_the_rule_changes() {
    let mut tournament = build_upset_bracket();
    find_game_mut(&mut tournament, "W2-1").status = GameStatus::Live;

    set_home_team_method(&mut tournament, HomeTeamMethod::CoinFlip);

    assert_eq!(describe_game(&tournament, "W2-1"), "S2 v S4");
}

#[test]
fn assigned_team_stays_on_the_chosen_side() {
    let mut tournament = build_upset_bracket();
    let game_id = find_game(&tournament, "W2-1").id;
    let team_id = find_team(&tournament, "S1").id;

    assign_slot(&mut tournament, game_id, Side::Away, team_id, None).unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "S2 v S1");
}

#[test]
fn second_final_is_not_needed_when_the_unbeaten_team_wins_as_the_away_team() {
    let mut tournament = build_seeded_bracket(2, DOUBLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S2");

    play_game(&mut tournament, "W2-1", "S2");

    assert!(!is_game_needed(&tournament, find_game(&tournament, "W3-1")));
}

#[test]
fn change_of_sides_is_not_a_correction() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S4");
    let score = ScoreInput {
        home_runs: 1,
        ..ScoreInput::default()
    };

    let game_id = find_game(&tournament, "W1-2").id;
    let preview = preview_correction(&tournament, game_id, ResultChange::Score { score });

    assert_eq!(preview.unwrap().affected_games, []);
}

#[test]
fn slot_stored_without_is_swapped_is_on_its_drawn_side() {
    let stored = r#"{"source": {"kind": "overall_rank", "rank": 1}, "seed": 1, "isLocked": false}"#;

    let slot: BracketSlot = serde_json::from_str(stored).unwrap();

    assert!(!slot.is_swapped);
}

/// Generates a bracket's states before and after each advancement, over random results and
/// corrections.
fn generate_advancements(
    policy: CorrectionPolicy,
) -> impl Strategy<Value = Vec<(Tournament, Tournament)>> {
    let results = prop::collection::vec((any::<Index>(), any::<bool>(), 0..9_u8), 1..40);
    (2..=12_usize, select(&FORMATS), results).prop_map(move |(team_count, format, results)| {
        let mut tournament = build_seeded_bracket(team_count, format);
        let mut advancements = Vec::new();
        for (index, is_correction, runs) in results {
            let games = tournament.games.iter();
            let game_ids = games
                .filter(|game| game.has_both_teams() && (is_correction || !game.is_complete()))
                .map(|game| game.id)
                .collect_vec();
            if !game_ids.is_empty() {
                set_final_score(&mut tournament, *index.get(&game_ids), 2 * runs, 9);
                let before = tournament.clone();
                advance_teams(&mut tournament, Some(policy)).unwrap();
                advancements.push((before, tournament.clone()));
            }
        }
        advancements
    })
}

fn list_drawn_sources(tournament: &Tournament) -> Vec<&SlotSource> {
    let participants = tournament.games.iter().flat_map(|game| {
        let upper_side = get_upper_side(game);
        [upper_side, upper_side.get_opponent()].map(|side| game.get_participant(side))
    });
    participants
        .map(|participant| &participant.bracket_slot.as_ref().unwrap().source)
        .collect()
}

proptest! {
    #![proptest_config(build_proptest_config(100))]

    #[test]
    fn home_team_is_always_the_higher_seed(
        advancements in generate_advancements(CorrectionPolicy::Replay),
    ) {
        for (_, tournament) in advancements {
            for game in &tournament.games {
                // The fixture lists the teams in seed order.
                let find_seed_index = |id| tournament.teams.iter().position(|team| team.id == id);
                prop_assert!(game.iter_team_ids().is_sorted_by_key(find_seed_index));
            }
        }
    }

    #[test]
    fn every_row_stays_beside_its_source(
        advancements in generate_advancements(CorrectionPolicy::Replay),
    ) {
        for (before, after) in advancements {
            prop_assert_eq!(list_drawn_sources(&after), list_drawn_sources(&before));
        }
    }

    #[test]
    fn runs_stay_with_the_team_that_scored_them(
        advancements in generate_advancements(CorrectionPolicy::KeepAsPlayed),
    ) {
        let get_result = |game: &Game| (game.home.team_id, game.away.team_id, game.score);
        for (before, after) in advancements {
            for game in before.games.iter().filter(|game| game.has_started()) {
                prop_assert_eq!(get_result(after.get_game(game.id).unwrap()), get_result(game));
            }
        }
    }
}
