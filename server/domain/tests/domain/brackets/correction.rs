use homestand_domain::brackets::CorrectionPolicy::{KeepAsPlayed, Replay};
use homestand_domain::brackets::advance_teams;
use homestand_domain::model::*;

use super::fixtures::*;

/// S2 has beaten S3 6-4, and leads S1 3-0 in the live final.
fn build_live_final() -> Tournament {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S2");
    let game = find_game_mut(&mut tournament, "W2-1");
    game.status = GameStatus::Live;
    game.score = Some(Score::new(0, 3, ScoreAuthor::Slip));
    tournament
}

fn build_seeded_pool(team_count: u8) -> Tournament {
    let pool_ranks: Vec<u8> = (1..=team_count).collect();
    let mut tournament =
        build_pooled_bracket(&[team_count.into()], seed_by_pool_ranks(&pool_ranks));
    play_pool_games(&mut tournament, "");
    tournament
}

#[test]
fn correction_that_keeps_the_winner_changes_no_other_game() {
    let mut tournament = build_live_final();
    set_bracket_result(&mut tournament, "W1-1", 7, 4);
    let expected = tournament.clone();

    advance_teams(&mut tournament, None).unwrap();

    assert_eq!(tournament, expected);
}

#[test]
fn keep_as_played_keeps_the_teams_and_score_through_later_writes() {
    let mut tournament = build_live_final();
    set_bracket_result(&mut tournament, "W1-1", 4, 6);

    advance_teams(&mut tournament, Some(KeepAsPlayed)).unwrap();
    advance_teams(&mut tournament, None).unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "S1 v S2");
    assert_eq!(find_game(&tournament, "W2-1").score.unwrap().away_runs, 3);
}

#[test]
fn replay_resets_every_later_round() {
    let mut tournament = build_seeded_bracket(8, SINGLE_ELIMINATION);
    play_bracket(&mut tournament, || true);
    set_bracket_result(&mut tournament, "W1-1", 4, 6);

    advance_teams(&mut tournament, Some(Replay)).unwrap();

    assert_eq!(describe_game(&tournament, "W3-1"), "Winner of W2-1 v S2");
    assert_eq!(find_game(&tournament, "W3-1").score, None);
}

#[test]
fn pool_correction_changes_only_the_games_of_the_swapped_seeds() {
    let mut tournament = build_seeded_pool(8);
    play_game(&mut tournament, "W1-1", "A1");
    set_pool_result(&mut tournament, "A5 v A6", 0, 1);

    advance_teams(&mut tournament, None).unwrap();

    let expected = [
        "W1-1: A1 v A8",
        "W1-2: A4 v A6",
        "W1-3: A2 v A7",
        "W1-4: A3 v A5",
        "W2-1: A1 v Winner of W1-2",
    ];
    assert_eq!(describe_bracket(&tournament)[..5], expected);
}

#[test]
fn team_kept_in_a_started_game_gets_no_second_seed() {
    let mut tournament = build_seeded_pool(4);
    play_game(&mut tournament, "W1-1", "A1");
    set_pool_result(&mut tournament, "A1 v A2", 0, 1);

    advance_teams(&mut tournament, Some(KeepAsPlayed)).unwrap();

    assert_eq!(
        describe_bracket(&tournament)[..2],
        ["W1-1: A1 v A4", "W1-2: A2 v A3"]
    );
}

#[test]
fn team_kept_in_the_winners_bracket_does_not_also_drop_to_the_losers_bracket() {
    let mut tournament = build_seeded_bracket(3, DOUBLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S2");
    find_game_mut(&mut tournament, "W2-1").status = GameStatus::Live;
    set_bracket_result(&mut tournament, "W1-1", 4, 6);

    advance_teams(&mut tournament, Some(KeepAsPlayed)).unwrap();

    assert_eq!(describe_game(&tournament, "L1-1"), "Loser of W2-1 v S3");
}

#[test]
fn correction_that_creates_a_pending_coin_flip_leaves_a_started_game_unchanged() {
    let mut tournament = build_seeded_pool(2);
    find_game_mut(&mut tournament, "W1-1").status = GameStatus::Live;
    set_pool_result(&mut tournament, "A1 v A2", 3, 3);

    advance_teams(&mut tournament, None).unwrap();

    assert_eq!(describe_game(&tournament, "W1-1"), "A1 v A2");
}

#[test]
fn forfeit_of_a_withdrawn_team_is_recomputed_without_a_policy() {
    let mut tournament = build_seeded_pool(4);
    mark_withdrawn(&mut tournament, "A4");
    advance_teams(&mut tournament, None).unwrap();
    set_pool_result(&mut tournament, "A1 v A2", 0, 1);

    advance_teams(&mut tournament, None).unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "A2 v Winner of W1-2");
}
