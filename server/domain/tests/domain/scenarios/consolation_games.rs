use homestand_domain::errors::{DomainResult, SchedulingError};
use homestand_domain::model::*;
use homestand_domain::moves::{NewGame, StandingsInclusion, add_game};
use uuid::Uuid;

use crate::brackets::fixtures::*;
use crate::fixtures::*;

const GAME_ID: GameId = GameId(Uuid::from_u128(1));

/// Pool play is over, and A1 meets A2 in the final on Sunday at 10:00.
fn build_sunday_final() -> Tournament {
    let mut tournament = build_pooled_bracket(&[4], seed_by_pool_ranks(&[1, 2]));
    play_pool_games(&mut tournament, "");
    let final_id = find_game(&tournament, "W1-1").id;
    set_time_slot(&mut tournament, final_id, 0, "2027-06-13 10:00");
    tournament
}

fn add_game_during_final(
    tournament: &mut Tournament,
    counts_in_standings: bool,
) -> DomainResult<()> {
    let new_game = NewGame {
        home_team_id: find_team(tournament, "A3").id,
        away_team_id: find_team(tournament, "A4").id,
        time_slot: Some(TimeSlot {
            field_id: tournament.event.venue.fields[1].id,
            start: parse_venue_time("2027-06-13 10:00"),
        }),
        counts_in_standings: Some(StandingsInclusion {
            home: counts_in_standings,
            away: counts_in_standings,
        }),
    };
    add_game(tournament, GAME_ID, &new_game)
}

#[test]
fn game_that_counts_for_neither_team_can_overlap_bracket_play() {
    let mut tournament = build_sunday_final();

    assert_eq!(add_game_during_final(&mut tournament, false), Ok(()));
}

#[test]
fn game_that_counts_in_the_standings_must_precede_bracket_play() {
    let mut tournament = build_sunday_final();
    let expected = SchedulingError::AfterDependentGame {
        game_id: GAME_ID,
        blocking_game_id: find_game(&tournament, "W1-1").id,
    };

    assert_eq!(
        add_game_during_final(&mut tournament, true),
        Err(expected.into())
    );
}
