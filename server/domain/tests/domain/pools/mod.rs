mod game_properties;
mod games;

use homestand_domain::model::Tournament;

use crate::fixtures::{add_division, add_pool, build_tournament};

/// Builds one division whose teams are named by pool letter and number: "A1", "A2", "B1".
pub fn build_pooled_tournament(pool_sizes: &[usize], pool_game_count: Option<u8>) -> Tournament {
    let mut tournament = build_tournament(2);
    let division_id = add_division(&mut tournament, "12U");
    tournament.divisions[0].pool_game_count = pool_game_count;
    for (letter, size) in ('A'..).zip(pool_sizes) {
        let names: Vec<_> = (1..=*size)
            .map(|number| format!("{letter}{number}"))
            .collect();
        add_pool(
            &mut tournament,
            division_id,
            &format!("Pool {letter}"),
            &names,
        );
    }
    tournament
}
