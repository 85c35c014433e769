use jiff::Timestamp;

use crate::storage::{from_database_time, to_database_time};

pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Has the precision of the database, so that a cached time equals the stored one.
    fn now(&self) -> Timestamp {
        from_database_time(to_database_time(Timestamp::now()))
    }
}
