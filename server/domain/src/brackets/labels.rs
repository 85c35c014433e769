//! The public names of unfilled bracket slots.

use crate::model::{BracketSlot, SlotSource, Tournament};

/// Returns a label such as "Winner of W1-3", "2nd Pool B" or "5th overall".
pub fn format_slot_label(tournament: &Tournament, slot: &BracketSlot) -> String {
    match slot.source {
        SlotSource::PoolRank { pool_id, rank } => {
            let pool_name = tournament.get_pool(pool_id).map_or("", |pool| &pool.name);
            format!("{} {pool_name}", format_ordinal(rank.into()))
        }
        SlotSource::RankAcrossPools { pool_rank, rank: 1 } => {
            format!("Best {} place", format_ordinal(pool_rank.into()))
        }
        SlotSource::RankAcrossPools { pool_rank, rank } => format!(
            "{}-best {} place",
            format_ordinal(rank),
            format_ordinal(pool_rank.into())
        ),
        SlotSource::OverallRank { rank } => format!("{} overall", format_ordinal(rank)),
        SlotSource::Team { .. } => format!("Seed {}", slot.seed.unwrap_or_default()),
        SlotSource::WinnerOf { .. } => format!("Winner of {}", format_source_game_label(slot)),
        SlotSource::LoserOf { .. } => format!("Loser of {}", format_source_game_label(slot)),
    }
}

fn format_source_game_label(slot: &BracketSlot) -> String {
    slot.source_position
        .map_or(String::new(), |position| position.format_label())
}

fn format_ordinal(number: u16) -> String {
    let suffix = match (number % 100, number % 10) {
        (11..=13, _) => "th",
        (_, 1) => "st",
        (_, 2) => "nd",
        (_, 3) => "rd",
        _ => "th",
    };
    format!("{number}{suffix}")
}
