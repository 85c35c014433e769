//! Size limits and numeric range checks.

use std::ops::RangeInclusive;

use serde::Serialize;
use utoipa::ToSchema;

use crate::errors::{DomainResult, InputError};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Limit {
    DayCount,
    FieldCount,
    DivisionCount,
    PoolCount,
    TierCount,
    TeamCount,
    GameCount,
    PoolSize,
    TierSize,
    ImportBytes,
    ImportRowCount,
    ImportColumnCount,
    ConstraintCount,
    AnnouncementCount,
    FollowCount,
}

impl Limit {
    pub const fn get_maximum(self) -> usize {
        match self {
            Self::DayCount => 14,
            Self::FieldCount => 100,
            Self::DivisionCount => 40,
            Self::PoolCount | Self::TierCount | Self::AnnouncementCount => 500,
            Self::TeamCount | Self::ConstraintCount => 1_000,
            Self::GameCount => 5_000,
            Self::PoolSize => 16,
            Self::TierSize => 64,
            Self::ImportBytes => 1024 * 1024,
            Self::ImportRowCount => 20_000,
            Self::ImportColumnCount => 500,
            Self::FollowCount => 200,
        }
    }

    pub fn check(self, actual: usize) -> DomainResult<()> {
        let maximum = self.get_maximum();
        if actual > maximum {
            return Err(InputError::LimitExceeded {
                limit: self,
                maximum,
                actual,
            }
            .into());
        }
        Ok(())
    }
}

/// Returns `value` if `range` contains it.
pub fn check_range<T>(field: &str, value: T, range: RangeInclusive<T>) -> DomainResult<T>
where
    T: Copy + PartialOrd + Into<f64>,
{
    if range.contains(&value) {
        return Ok(value);
    }
    Err(InputError::OutOfRange {
        field: field.to_owned(),
        minimum: (*range.start()).into(),
        maximum: (*range.end()).into(),
        actual: value.into(),
    }
    .into())
}
