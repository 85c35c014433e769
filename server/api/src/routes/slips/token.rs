//! The slip token, `selector.secret`.

use hmac::{Hmac, KeyInit, Mac};
use sha2::{Digest, Sha256};

use crate::config::SecretKey;

/// 32 characters without the look-alikes l, 1, o and 0, because umpires may type a token.
const ALPHABET: &[u8; 32] = b"abcdefghijkmnpqrstuvwxyz23456789";
const SELECTOR_LENGTH: usize = 10;
const SECRET_LENGTH: usize = 16;

/// Implements neither `Debug` nor `Display`, so that it cannot be logged by accident.
pub struct SlipToken {
    pub selector: String,
    pub secret: String,
}

impl SlipToken {
    pub fn generate(key: &SecretKey) -> Self {
        Self::derive(key, &encode_bytes(&rand::random::<[u8; SELECTOR_LENGTH]>()))
    }

    /// Recomputes the token of `selector`, which lets the owner reprint a slip.
    pub fn derive(key: &SecretKey, selector: &str) -> Self {
        let signature = Hmac::<Sha256>::new_from_slice(&key.derive_key("slip"))
            .expect("HMAC accepts a key of any length")
            .chain_update(selector)
            .finalize()
            .into_bytes();
        Self {
            selector: selector.to_owned(),
            secret: encode_bytes(&signature[..SECRET_LENGTH]),
        }
    }

    /// Returns `None` unless the secret in `text` belongs to its selector. Ignores letter case.
    pub fn parse(key: &SecretKey, text: &str) -> Option<Self> {
        let text = text.trim().to_ascii_lowercase();
        let (selector, secret) = text.split_once('.')?;
        let token = Self::derive(key, selector);
        // Comparing digests keeps the comparison time independent of the matching prefix.
        (Sha256::digest(secret) == Sha256::digest(&token.secret)).then_some(token)
    }

    pub fn format_text(&self) -> String {
        format!("{}.{}", self.selector, self.secret)
    }
}

/// Encodes the low five bits of each byte as one character.
fn encode_bytes(bytes: &[u8]) -> String {
    (bytes.iter())
        .map(|byte| char::from(ALPHABET[usize::from(*byte) % ALPHABET.len()]))
        .collect()
}
