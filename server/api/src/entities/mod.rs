//! SeaORM entities, one per table. They never serialize into a response.

pub mod announcement;
pub mod director;
pub mod division;
pub mod event;
pub mod field;
pub mod follow;
pub mod game;
pub mod idempotency_record;
pub mod notification;
pub mod placing;
pub mod pool;
pub mod ruling;
pub mod search_term;
pub mod session;
pub mod sign_in_code;
pub mod slip;
pub mod team;
pub mod tier;
