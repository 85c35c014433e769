//! The age, level and sport that a division's name states.

use std::collections::BTreeSet;
use std::ops::RangeInclusive;
use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use crate::model::{Sport, Tournament};
use crate::text::build_comparison_key;

pub(super) const AGE_RANGE: RangeInclusive<u8> = 4..=23;

/// Words that distinguish no two divisions.
const IGNORED_WORDS: &[&str] = &[
    "0", "age", "ages", "and", "class", "div", "division", "group", "old", "olds", "s", "u",
    "under", "year", "years", "yo", "younger", "yr", "yrs",
];
/// Words after which a number is an ordinal, as in "D4" or "Flight 5".
const ORDINAL_PREFIXES: &[&str] = &[
    "a", "b", "c", "d", "div", "division", "flight", "grade", "level",
];
const LEVEL_WORDS: &[&str] = &[
    "a",
    "aa",
    "aaa",
    "b",
    "boys",
    "bronze",
    "c",
    "cp",
    "d",
    "fastpitch",
    "girls",
    "gold",
    "kp",
    "major",
    "minor",
    "mp",
    "national",
    "open",
    "rec",
    "silver",
    "slowpitch",
    "teams",
];
const SYNONYMS: &[(&str, &str)] = &[
    ("coach pitch", "cp"),
    ("fast pitch", "fastpitch"),
    ("high school", "hs"),
    ("junior varsity", "jv"),
    ("kid pitch", "kp"),
    ("machine pitch", "mp"),
    ("majors", "major"),
    ("minors", "minor"),
    ("slo pitch", "slowpitch"),
    ("slow pitch", "slowpitch"),
];

static WORD_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[0-9]+|[a-z]+\+?").expect("WORD_PATTERN is valid"));

/// Equal for all spellings of one division: "10U", "U10" and "10 & Under".
#[derive(Clone, Debug, Default, PartialEq, Eq, Hash)]
pub struct DivisionKey {
    pub ages: BTreeSet<u8>,
    /// Every other significant word, such as "aa" or "open".
    pub qualifiers: BTreeSet<String>,
    /// Present if the name contains "softball" or "baseball".
    pub sport: Option<Sport>,
}

impl DivisionKey {
    pub fn parse(name: &str) -> Self {
        let words = split_words(name);
        let mut key = Self::default();
        for (index, word) in words.iter().enumerate() {
            if let Some(age) = parse_age(&words, index) {
                key.ages.insert(age);
            } else if let Some(sport) = parse_sport(word) {
                key.sport = Some(sport);
            } else if !IGNORED_WORDS.contains(&word.as_str()) {
                // The "u" of "12UAA" belongs to the age.
                let level = word.strip_prefix('u').filter(|rest| is_level_word(rest));
                key.qualifiers.insert(level.unwrap_or(word).to_owned());
            }
        }
        key
    }

    /// Returns the upper age limit: 18 for "17/18U".
    pub fn get_age(&self) -> Option<u8> {
        self.ages.last().copied()
    }

    /// True for "8U Open", and false for a team name such as "8U Royals".
    pub fn is_age_and_level(&self) -> bool {
        let is_level = |word: &String| is_level_word(word) || word.parse::<u8>().is_ok();
        (1..=2).contains(&self.ages.len()) && self.qualifiers.iter().all(is_level)
    }
}

/// Returns the sport that the name of a division or an event implies, unless it implies both.
pub fn infer_sport(name: &str) -> Option<Sport> {
    let words = split_words(name);
    let sports = words.iter().filter_map(|word| match word.as_str() {
        "fastpitch" | "slowpitch" => Some(Sport::Softball),
        word => parse_sport(word),
    });
    sports.unique().exactly_one().ok()
}

/// Returns the sport of the event's divisions, preset or name, if it has only one.
pub fn infer_event_sport(tournament: &Tournament) -> Option<Sport> {
    if tournament.divisions.is_empty() {
        let preset_sport = tournament
            .event
            .rules
            .preset
            .as_ref()
            .map(|preset| preset.sport);
        return preset_sport.or_else(|| infer_sport(&tournament.event.name));
    }
    let sports = tournament.divisions.iter().map(|division| division.sport);
    sports.unique().exactly_one().ok()
}

fn split_words(name: &str) -> Vec<String> {
    let text = build_comparison_key(name).replace('\'', "");
    let mut words = WORD_PATTERN.find_iter(&text).map(|word| word.as_str());
    let mut phrase = words.join(" ");
    for (from, to) in SYNONYMS {
        if phrase.contains(from) {
            phrase = phrase.replace(from, to);
        }
    }
    phrase.split_whitespace().map(str::to_owned).collect()
}

fn parse_age(words: &[String], index: usize) -> Option<u8> {
    let age = words[index].parse().ok()?;
    let next_word = words.get(index + 1);
    let is_ordinal = index > 0
        && ORDINAL_PREFIXES.contains(&words[index - 1].as_str())
        && !next_word.is_some_and(|word| word.starts_with('u') || word == "and");
    (AGE_RANGE.contains(&age) && !is_ordinal).then_some(age)
}

fn parse_sport(word: &str) -> Option<Sport> {
    match word {
        "softball" => Some(Sport::Softball),
        "baseball" => Some(Sport::Baseball),
        _ => None,
    }
}

fn is_level_word(word: &str) -> bool {
    LEVEL_WORDS.contains(&word)
}
