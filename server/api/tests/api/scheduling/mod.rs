mod constraints;
mod plans;

use homestand_domain::model::Tournament;

use crate::fixtures::*;

/// Returns a one-day draft with eight time slots per field and `pool_count` pools of four.
fn build_one_day_event(field_count: usize, pool_count: usize) -> Tournament {
    let mut tournament = build_tournament(field_count);
    tournament.event.end_date = tournament.event.start_date;
    let division_id = add_division(&mut tournament, "12U");
    for pool in 1..=pool_count {
        let team_names = [1, 2, 3, 4].map(|team| format!("Team {pool}-{team}"));
        add_pool(
            &mut tournament,
            division_id,
            &format!("Pool {pool}"),
            &team_names,
        );
    }
    tournament
}
