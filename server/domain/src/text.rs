//! Normalization and validation of text that users type.

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

use crate::errors::{DomainResult, InputError, build_blank_value_error};

pub const MAX_NAME_LENGTH: usize = 100;

/// Returns `text` on one line in Unicode NFC, with each run of whitespace reduced to one space.
pub fn normalize_line(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .map(|word| word.trim_matches(['\u{200b}', '\u{feff}']))
        .filter(|word| !word.is_empty())
        .join(" ")
        .nfc()
        .collect()
}

/// Returns a key that is equal for texts that differ only in case, accents or spacing.
pub fn build_comparison_key(text: &str) -> String {
    deunicode::deunicode(text)
        .to_lowercase()
        .split_whitespace()
        .join(" ")
}

/// Returns the comparison key of `text` as words of ASCII letters and digits.
pub fn build_word_key(text: &str) -> String {
    build_comparison_key(text)
        .replace('\'', "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .join(" ")
}

/// Normalizes a required single-line name.
pub fn parse_name(field: &str, text: &str) -> DomainResult<String> {
    require_text(field, parse_line(field, text, MAX_NAME_LENGTH)?)
}

/// Normalizes a single line that may be blank.
pub fn parse_line(field: &str, text: &str, max_length: usize) -> DomainResult<String> {
    check_length(field, normalize_line(text), max_length)
}

/// Normalizes each line of a text that may be blank, and keeps its line breaks.
pub fn parse_paragraphs(field: &str, text: &str, max_length: usize) -> DomainResult<String> {
    let normalized = text.lines().map(normalize_line).join("\n");
    check_length(field, normalized.trim().to_owned(), max_length)
}

/// Returns `text` unless it is empty.
pub fn require_text(field: &str, text: String) -> DomainResult<String> {
    if text.is_empty() {
        return Err(build_blank_value_error(field));
    }
    Ok(text)
}

fn check_length(field: &str, text: String, maximum: usize) -> DomainResult<String> {
    let actual = text.chars().count();
    if actual > maximum {
        return Err(InputError::TextTooLong {
            field: field.to_owned(),
            maximum,
            actual,
        }
        .into());
    }
    Ok(text)
}
