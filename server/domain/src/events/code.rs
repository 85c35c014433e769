use rand::{Rng, RngExt};

const CODE_LENGTH: usize = 6;
/// Has no vowels, so that a code spells no word, and none of the look-alikes 0, 1 and L.
const CODE_ALPHABET: &[u8] = b"23456789BCDFGHJKMNPQRSTVWXYZ";

pub fn generate_event_code(random_source: &mut impl Rng) -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[random_source.random_range(0..CODE_ALPHABET.len())]))
        .collect()
}

/// Returns the stored form of a code typed in any case, with or without separators.
pub fn parse_event_code(text: &str) -> Option<String> {
    let code: String = text
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect();
    (code.is_ascii() && code.len() == CODE_LENGTH).then(|| code.to_ascii_uppercase())
}
