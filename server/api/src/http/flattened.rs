use serde::de::Error;
use serde::{Deserialize, Deserializer};

/// Deserializes a `#[serde(flatten)]` struct with the name of an invalid field in the error,
/// which serde otherwise omits.
pub fn deserialize_flattened<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<T, D::Error> {
    serde_path_to_error::deserialize(deserializer).map_err(D::Error::custom)
}
