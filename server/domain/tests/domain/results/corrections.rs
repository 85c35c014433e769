use homestand_domain::brackets::CorrectionPolicy;
use homestand_domain::errors::BracketError;
use homestand_domain::model::*;
use homestand_domain::results::*;
use itertools::Itertools;

use super::fixtures::*;
use crate::brackets::fixtures::*;
use crate::fixtures::*;

/// Returns an event where S2 beat S3 6-4 and meets S1, with the ids of those two games.
fn build_played_semifinal() -> (Tournament, GameId, GameId) {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let semifinal_id = find_game_id(&tournament, "S2", "S3");
    save_score(&mut tournament, semifinal_id, build_final_score(6, 4)).unwrap();
    let final_id = find_game_id(&tournament, "S2", "S1");
    (tournament, semifinal_id, final_id)
}

/// As `build_played_semifinal`, with S2 leading S1 2-0.
fn build_live_final() -> (Tournament, GameId, GameId) {
    let (mut tournament, semifinal_id, final_id) = build_played_semifinal();
    save_score(&mut tournament, final_id, build_running_score(0, 2)).unwrap();
    (tournament, semifinal_id, final_id)
}

/// As `build_live_final`, after the semifinal is corrected to a win for S3.
fn reverse_semifinal(policy: CorrectionPolicy) -> (Tournament, GameId) {
    let (mut tournament, semifinal_id, final_id) = build_live_final();
    let change = build_score_change(4, 6);
    change_result(&mut tournament, semifinal_id, change, Some(policy)).unwrap();
    (tournament, final_id)
}

/// Returns a tier of 8 from a pool where each team beat all later ones. A1 v A8 is final.
fn build_seeded_tier_of_eight() -> (Tournament, GameId) {
    let mut tournament = build_pooled_bracket(&[8], seed_by_pool_ranks(&[1, 2, 3, 4, 5, 6, 7, 8]));
    play_pool_games(&mut tournament, "A");
    let played_id = find_game(&tournament, "W1-1").id;
    save_score(&mut tournament, played_id, build_final_score(9, 1)).unwrap();
    (tournament, played_id)
}

#[test]
fn corrected_winner_replaces_the_team_in_the_next_game() {
    let (mut tournament, semifinal_id, final_id) = build_played_semifinal();
    save_score(&mut tournament, semifinal_id, build_final_score(4, 6)).unwrap();
    assert_eq!(find_game_id(&tournament, "S3", "S1"), final_id);
}

#[test]
fn reset_empties_the_dependent_slot() {
    let (mut tournament, semifinal_id, final_id) = build_played_semifinal();
    change_result(&mut tournament, semifinal_id, ResultChange::Reset, None).unwrap();
    assert_eq!(tournament.get_game(final_id).unwrap().away.team_id, None);
}

#[test]
fn correction_with_the_same_winner_leaves_a_live_game_unchanged() {
    let (mut tournament, semifinal_id, final_id) = build_live_final();
    let expected = tournament.get_game(final_id).unwrap().clone();
    save_score(&mut tournament, semifinal_id, build_final_score(7, 4)).unwrap();
    assert_eq!(tournament.get_game(final_id), Ok(&expected));
}

#[test]
fn correction_that_changes_a_live_game_is_refused_without_a_policy() {
    let (mut tournament, semifinal_id, final_id) = build_live_final();
    let actual = save_score(&mut tournament, semifinal_id, build_final_score(4, 6));
    let expected = BracketError::StartedGamesAffected {
        game_ids: vec![final_id],
    };
    assert_eq!(actual, Err(expected.into()));
}

#[test]
fn keep_as_played_leaves_the_teams_and_score_of_a_live_game() {
    let (tournament, final_id) = reverse_semifinal(CorrectionPolicy::KeepAsPlayed);
    assert_eq!(find_game_id(&tournament, "S2", "S1"), final_id);
    assert_eq!(
        get_result(&tournament, final_id),
        (GameStatus::Live, Some((0, 2)))
    );
}

#[test]
fn replay_credits_no_runs_to_the_new_team() {
    let (tournament, final_id) = reverse_semifinal(CorrectionPolicy::Replay);
    assert_eq!(find_game_id(&tournament, "S3", "S1"), final_id);
    assert_eq!(
        get_result(&tournament, final_id),
        (GameStatus::Scheduled, None)
    );
}

#[test]
fn preview_of_a_first_result_lists_no_game() {
    let tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    let game_id = find_game_id(&tournament, "S2", "S3");
    let preview = preview_correction(&tournament, game_id, build_score_change(6, 4)).unwrap();
    assert_eq!(preview.affected_games, []);
}

#[test]
fn preview_shows_both_matchups_of_a_started_game() {
    let (tournament, semifinal_id, final_id) = build_live_final();
    let build_matchup = |away_name| Matchup {
        home_team_id: Some(find_team(&tournament, "S1").id),
        away_team_id: Some(find_team(&tournament, away_name).id),
    };
    let expected = CorrectionPreview {
        affected_games: vec![AffectedGame {
            game_id: final_id,
            has_started: true,
            before: build_matchup("S2"),
            after: build_matchup("S3"),
        }],
    };
    let actual = preview_correction(&tournament, semifinal_id, build_score_change(4, 6));
    assert_eq!(actual, Ok(expected));
}

#[test]
fn preview_lists_two_games_when_a_pool_correction_swaps_two_seeds() {
    let (tournament, _) = build_seeded_tier_of_eight();
    let game_id = find_game_id(&tournament, "A5", "A6");
    let preview = preview_correction(&tournament, game_id, build_score_change(0, 1)).unwrap();
    let started_flags = preview.affected_games.iter().map(|game| game.has_started);
    assert_eq!(started_flags.collect_vec(), [false, false]);
}

#[test]
fn reseeding_keeps_the_result_of_an_unaffected_game() {
    let (mut tournament, played_id) = build_seeded_tier_of_eight();
    let game_id = find_game_id(&tournament, "A5", "A6");
    save_score(&mut tournament, game_id, build_final_score(0, 1)).unwrap();
    assert_eq!(
        get_result(&tournament, played_id),
        (GameStatus::Final, Some((9, 1)))
    );
}
