mod code;
mod fields;
mod previous_values;
mod settings;
mod state;
