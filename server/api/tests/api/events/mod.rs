mod cached_reads;
mod fields;
mod lifecycle;
mod search;
mod settings;
mod socket;
mod views;
