//! Event settings, fields, codes, search terms and state transitions.

mod code;
mod fields;
mod previous_values;
mod search;
mod settings;
mod state;
mod validation;

pub use code::*;
pub use fields::*;
pub use previous_values::*;
pub use search::*;
pub use settings::*;
pub use state::*;
pub use validation::{check_dates, check_size_limits};
