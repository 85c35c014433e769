//! Import of teams from a pasted registration spreadsheet.
//!
//! Exports contain children's data, so only mapped columns reach the tournament, and no error
//! contains a cell.

mod destinations;
mod divisions;
mod header;
mod headings;
mod layout;
mod positions;
mod roster;
mod rows;
mod table;
mod teams;
mod types;

pub use teams::{import_teams, preview_import};
pub use types::*;
