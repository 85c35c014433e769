//! Changes to divisions, pools and teams.

mod automatic_pools;
mod checks;
mod division_name;
mod divisions;
mod pools;
mod teams;
mod withdrawal;

pub use automatic_pools::{assign_balanced_pools, get_default_pool_count};
pub use checks::{check_unreferenced, parse_unique_name};
pub use division_name::{DivisionKey, infer_event_sport, infer_sport};
pub use divisions::{DivisionSettings, create_division, delete_division, update_division};
pub use pools::{create_pool, delete_pool, rename_pool};
pub use teams::{TeamAssignment, TeamDetails, assign_team, create_team, delete_team, update_team};
pub use withdrawal::{replace_team, withdraw_team};
