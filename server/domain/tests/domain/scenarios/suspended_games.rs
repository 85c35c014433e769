use homestand_domain::brackets::{advance_teams, discard_tier_games};
use homestand_domain::errors::BracketError;
use homestand_domain::model::*;
use homestand_domain::moves::postpone_game;
use homestand_domain::results::{ResultChange, change_result};
use homestand_domain::scheduling::PlanInput;

use crate::brackets::fixtures::*;
use crate::fixtures::parse_venue_time;

/// Postpones a game that is live at 0-3.
fn suspend_game(tournament: &mut Tournament, label: &str) -> GameId {
    let game = find_game_mut(tournament, label);
    game.status = GameStatus::Live;
    game.score = Some(Score::new(0, 3, ScoreAuthor::Slip));
    let game_id = game.id;
    postpone_game(tournament, game_id).unwrap();
    game_id
}

#[test]
fn correction_that_changes_a_team_of_a_suspended_game_is_refused() {
    let mut tournament = build_seeded_bracket(3, SINGLE_ELIMINATION);
    play_game(&mut tournament, "W1-1", "S2");
    let game_ids = vec![suspend_game(&mut tournament, "W2-1")];

    set_bracket_result(&mut tournament, "W1-1", 4, 6);

    assert_eq!(
        advance_teams(&mut tournament, None),
        Err(BracketError::StartedGamesAffected { game_ids }.into())
    );
}

#[test]
fn tier_with_a_suspended_game_cannot_discard_its_games() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let tier_id = tournament.tiers[0].id;
    let game_ids = vec![suspend_game(&mut tournament, "W1-1")];

    assert_eq!(
        discard_tier_games(&mut tournament, tier_id),
        Err(BracketError::TierStarted { tier_id, game_ids }.into())
    );
}

#[test]
fn reset_removes_the_score_of_a_suspended_game() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let game_id = suspend_game(&mut tournament, "W1-1");

    change_result(&mut tournament, game_id, ResultChange::Reset, None).unwrap();

    assert_eq!(find_game(&tournament, "W1-1").score, None);
}

#[test]
fn dry_run_schedules_a_suspended_game() {
    let mut tournament = build_seeded_bracket(2, SINGLE_ELIMINATION);
    let game_id = suspend_game(&mut tournament, "W1-1");

    let input = PlanInput::new(&tournament, parse_venue_time("2027-06-12 12:00")).unwrap();
    let plan = input.compute_plan(&|| false).unwrap();

    assert_eq!(plan.list_changed_game_ids(&tournament), [game_id]);
}
