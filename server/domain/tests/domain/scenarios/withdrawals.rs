use homestand_domain::brackets::advance_teams;
use homestand_domain::errors::DomainResult;
use homestand_domain::events::start_event_if_played;
use homestand_domain::model::*;
use homestand_domain::placings::{DuplicateOptions, duplicate_tournament};
use homestand_domain::setup::{self, TeamDetails};
use homestand_domain::standings::compute_division_standings;
use itertools::Itertools;
use uuid::Uuid;

use crate::brackets::fixtures::*;
use crate::fixtures::find_team;

const NEW_ID: Uuid = Uuid::from_u128(1);

fn withdraw_team(tournament: &mut Tournament, name: &str) {
    let team_id = find_team(tournament, name).id;
    setup::withdraw_team(tournament, team_id).unwrap();
    advance_teams(tournament, None).unwrap();
}

fn replace_team(tournament: &mut Tournament, name: &str, new_name: &str) -> DomainResult<()> {
    let team_id = find_team(tournament, name).id;
    let details = TeamDetails {
        name: new_name.into(),
        ..TeamDetails::default()
    };
    setup::replace_team(tournament, team_id, NEW_ID.into(), &details)?;
    advance_teams(tournament, None)
}

#[test]
fn top_seed_keeps_the_forfeit_win_over_a_withdrawn_poolmate() {
    let mut tournament = build_pooled_bracket(&[4, 4], seed_by_overall_ranks(1, 8));

    withdraw_team(&mut tournament, "A4");
    play_pool_games(&mut tournament, "");

    assert_eq!(describe_game(&tournament, "W1-1"), "A1 v A4");
}

#[test]
fn replaced_team_never_fills_the_seed_of_a_withdrawn_team() {
    let mut tournament = build_pooled_bracket(&[4], seed_by_overall_ranks(1, 4));
    replace_team(&mut tournament, "A3", "A5").unwrap();

    withdraw_team(&mut tournament, "A4");
    play_pool_games(&mut tournament, "");

    assert_eq!(describe_game(&tournament, "W1-1"), "A1 v A4");
}

#[test]
fn withdrawal_from_a_bracket_does_not_start_the_event() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    tournament.event.state = EventState::Published;

    withdraw_team(&mut tournament, "S4");
    start_event_if_played(&mut tournament);

    assert_eq!(tournament.event.state, EventState::Published);
}

#[test]
fn team_whose_opponent_withdrew_can_be_replaced() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);
    withdraw_team(&mut tournament, "S4");

    replace_team(&mut tournament, "S1", "Hawks").unwrap();

    assert_eq!(describe_game(&tournament, "W2-1"), "Hawks v Winner of W1-2");
}

#[test]
fn team_that_withdraws_with_only_a_win_over_a_withdrawn_team_leaves_the_standings() {
    let mut tournament = build_pooled_division(&[4]);
    set_pool_result(&mut tournament, "A1 v A3", 5, 2);
    withdraw_team(&mut tournament, "A3");

    withdraw_team(&mut tournament, "A4");

    let standings = compute_division_standings(&tournament, tournament.divisions[0].id);
    let names = (standings.pools[0].ranking.rows.iter())
        .map(|row| &tournament.get_team(row.team_id).unwrap().name);
    assert_eq!(names.sorted().collect_vec(), ["A1", "A2", "A3"]);
}

#[test]
fn team_that_withdrew_without_playing_has_no_placing() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);

    withdraw_team(&mut tournament, "S4");
    play_bracket(&mut tournament, || true);

    assert_eq!(describe_proposal(&tournament), ["1 S1", "2 S2", "3 S3"]);
}

#[test]
fn placings_have_no_gap_when_both_teams_of_a_semifinal_withdrew() {
    let mut tournament = build_seeded_bracket(4, SINGLE_ELIMINATION);

    withdraw_team(&mut tournament, "S2");
    withdraw_team(&mut tournament, "S3");
    play_bracket(&mut tournament, || true);

    assert_eq!(describe_proposal(&tournament), ["1 S1", "2 S4"]);
}

#[test]
fn team_that_withdrew_after_playing_keeps_its_placing() {
    let mut tournament = build_pooled_bracket(&[3], seed_by_pool_ranks(&[1, 2]));
    play_pool_games(&mut tournament, "");

    withdraw_team(&mut tournament, "A1");

    assert_eq!(describe_proposal(&tournament), ["1 A2", "2 A1"]);
}

#[test]
fn team_that_withdrew_and_entered_again_is_duplicated_once() {
    let mut tournament = build_pooled_division(&[3]);
    withdraw_team(&mut tournament, "A3");
    let team = &find_team(&tournament, "A3").clone();
    setup::create_team(&mut tournament, NEW_ID.into(), team.into(), &team.into()).unwrap();
    let options = DuplicateOptions {
        id: NEW_ID.into(),
        code: "B4N7RX".into(),
        name: None,
        start_date: None,
        today: tournament.event.end_date,
    };

    let copy = duplicate_tournament(&tournament, options).unwrap();

    let names = copy.teams.iter().map(|team| &team.name).collect_vec();
    assert_eq!(names, ["A1", "A2", "A3"]);
}
