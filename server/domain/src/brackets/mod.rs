//! Tiers, their games, and the advancement of teams through them.

mod advancement;
mod claims;
mod dependencies;
mod entrants;
mod generation;
mod home_team;
mod labels;
mod matching;
mod poolmates;
mod queries;
mod seeds;
mod slot_assignment;
mod slot_writer;
mod structure;
mod tier_validation;
mod tiers;

pub use advancement::{CorrectionPolicy, advance_teams};
pub use claims::{EntrantGroup, SeedingIssue, list_seeding_issues};
pub use dependencies::{Dependency, index_source_games, list_game_dependencies};
pub use entrants::{TierEntrants, list_entrants};
pub use generation::generate_missing_games;
pub use labels::format_slot_label;
pub use poolmates::find_poolmate_games;
pub use queries::{
    get_bracket_position, get_confirmed_winning_side, get_drawn_team_ids, get_upper_side,
    has_team_played, is_game_needed, is_played, iter_slots, list_tier_games,
};
pub use slot_assignment::{assign_slot, is_assignable, release_slot};
pub use tiers::{
    add_tier, build_default_seeding, delete_tier, discard_tier_games, move_tier, preview_tier,
    replace_seeded_team, update_tier,
};
