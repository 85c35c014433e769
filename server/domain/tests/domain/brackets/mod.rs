mod advancement;
mod correction;
pub mod fixtures;
mod generation;
mod poolmates;
mod properties;
mod seeding;
mod slot_assignment;
mod tiers;
