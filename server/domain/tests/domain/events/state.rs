use homestand_domain::events::{start_event_if_due, start_event_if_played};
use homestand_domain::model::EventState::{self, *};

use crate::fixtures::*;

const TRANSITIONS: [(EventState, EventState); 4] = [
    (Draft, Draft),
    (Published, InProgress),
    (InProgress, InProgress),
    (Complete, Complete),
];

#[test]
fn the_start_date_starts_only_a_published_event() {
    for (state, expected_state) in TRANSITIONS {
        let mut tournament = build_tournament(1);
        tournament.event.state = state;

        start_event_if_due(&mut tournament, parse_venue_time("2027-06-12 00:00"));

        assert_eq!(tournament.event.state, expected_state);
    }
}

#[test]
fn the_first_score_starts_only_a_published_event() {
    for (state, expected_state) in TRANSITIONS {
        let mut tournament = build_tournament(1);
        tournament.event.state = state;
        let division_id = add_division(&mut tournament, "12U");
        add_pool(&mut tournament, division_id, "Pool A", &["Hawks", "Owls"]);
        let game_id = add_pool_game(&mut tournament, "Hawks", "Owls");
        set_final_score(&mut tournament, game_id, 5, 3);

        start_event_if_played(&mut tournament);

        assert_eq!(tournament.event.state, expected_state);
    }
}
