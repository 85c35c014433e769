//! One identifier type per resource, so that the compiler rejects a `TeamId` used as a `GameId`.

use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

macro_rules! define_ids {
    ($($name:ident),+) => {$(
        #[derive(
            Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
        )]
        pub struct $name(pub Uuid);

        impl $name {
            /// Returns the same id for the same `namespace` and `key`, which lets rules create
            /// resources without a random source.
            pub fn derive(namespace: Uuid, key: &str) -> Self {
                Self(Uuid::new_v5(&namespace, key.as_bytes()))
            }
        }

        impl From<Uuid> for $name {
            fn from(uuid: Uuid) -> Self {
                Self(uuid)
            }
        }

        impl From<$name> for Uuid {
            fn from(id: $name) -> Self {
                id.0
            }
        }

        impl fmt::Display for $name {
            fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
                self.0.fmt(formatter)
            }
        }
    )+};
}

define_ids!(
    EventId,
    FieldId,
    DivisionId,
    PoolId,
    TeamId,
    TierId,
    GameId,
    AnnouncementId
);
