mod divisions;
mod pools;
mod teams;

use homestand_domain::model::Tournament;

use crate::fixtures::*;

/// Builds a draft with "Hawks" and "Owls" in Pool A, and "Foxes" and "Bears" in Pool B.
pub fn build_two_pool_draft() -> Tournament {
    let mut tournament = build_tournament(2);
    let division_id = add_division(&mut tournament, "12U");
    add_pool(&mut tournament, division_id, "Pool A", &["Hawks", "Owls"]);
    add_pool(&mut tournament, division_id, "Pool B", &["Foxes", "Bears"]);
    tournament
}
