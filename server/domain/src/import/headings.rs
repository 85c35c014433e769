//! Recognition of column headings.

use crate::text::build_word_key;

/// The headings of one kind of column.
pub(super) struct Vocabulary {
    /// Complete headings without spaces, best first.
    names: &'static [&'static str],
    /// Phrases that identify the column inside a longer heading, such as a form's question.
    phrases: &'static [&'static str],
}

pub(super) const TEAM_NAME: Vocabulary = Vocabulary {
    names: &[
        "teamname",
        "team",
        "teamnames",
        "teams",
        "squad",
        "teamclub",
        "clubteam",
    ],
    phrases: &[
        "team name",
        "teams name",
        "name of team",
        "name of the team",
        "name of your team",
    ],
};
/// Can also be a person's name, so it applies only to a table of teams without a better column.
pub(super) const GENERIC_NAME: Vocabulary = Vocabulary {
    names: &["name"],
    phrases: &[],
};
pub(super) const CLUB: Vocabulary = Vocabulary {
    names: &[
        "club",
        "clubname",
        "homeclub",
        "organization",
        "organisation",
        "org",
        "association",
    ],
    phrases: &["club", "organization", "organisation", "association"],
};
pub(super) const TEAM_CITY: Vocabulary = Vocabulary {
    names: &["teamcity"],
    phrases: &["team city"],
};
pub(super) const CITY: Vocabulary = Vocabulary {
    names: &[
        "teamcity",
        "city",
        "citystate",
        "town",
        "hometown",
        "location",
    ],
    phrases: &["city", "town", "hometown"],
};
pub(super) const DIVISION: Vocabulary = Vocabulary {
    names: &[
        "division",
        "divisionname",
        "agedivision",
        "div",
        "agegroup",
        "agelevel",
        "agebracket",
        "age",
        "category",
        "class",
        "teamclass",
        "classification",
        "level",
        "skilllevel",
    ],
    phrases: &[
        "division",
        "age group",
        "age level",
        "age bracket",
        "team age",
        "level of play",
    ],
};
pub(super) const STATUS: Vocabulary = Vocabulary {
    names: &["status", "teamstatus", "registrationstatus", "entrystatus"],
    phrases: &[],
};
/// Columns that are never imported, but identify a header.
const UNUSED: Vocabulary = Vocabulary {
    names: &[
        "address",
        "birthdate",
        "coach",
        "dateofbirth",
        "dob",
        "email",
        "emailaddress",
        "firstname",
        "lastname",
        "notes",
        "phone",
        "player",
        "playername",
        "state",
        "timestamp",
        "zip",
    ],
    phrases: &[],
};

/// Words by which a heading that contains a phrase describes something else: "Club Contact".
const UNRELATED_WORDS: &[&str] = &[
    "abbreviation",
    "address",
    "athlete",
    "billing",
    "birth",
    "child",
    "childs",
    "coach",
    "coachs",
    "code",
    "contact",
    "director",
    "email",
    "fee",
    "guardian",
    "id",
    "logo",
    "manager",
    "number",
    "parent",
    "phone",
    "player",
    "players",
    "president",
    "previous",
    "rep",
    "short",
    "street",
    "website",
    "zip",
];
/// Phrases that occur only in a table with one row per person.
const ROSTER_PHRASES: &[&str] = &[
    "athlete",
    "birth",
    "birthdate",
    "birthday",
    "child",
    "childs",
    "dob",
    "graduation year",
    "guardian",
    "parent",
    "parents",
    "jersey number",
    "participant",
    "player first",
    "player name",
    "players name",
];

/// A heading as lowercase words, without punctuation or a hint in parentheses.
pub(super) struct Heading(String);

impl Heading {
    pub fn parse(cell: &str) -> Self {
        let (heading, _hint) = cell.split_once('(').unwrap_or((cell, ""));
        Self(format!(
            " {} ",
            build_word_key(&heading.replace('#', " number "))
        ))
    }

    /// Returns `None` for no match. A lower rank is a better match.
    pub fn find_rank(&self, vocabulary: &Vocabulary) -> Option<usize> {
        let has_phrase =
            self.contains_any(vocabulary.phrases) && !self.contains_any(UNRELATED_WORDS);
        self.find_name_rank(vocabulary)
            .or(has_phrase.then_some(vocabulary.names.len()))
    }

    /// Ignores phrases, which also occur in values: "Kansas City".
    pub fn is_known_name(&self) -> bool {
        let vocabularies = [
            TEAM_NAME,
            GENERIC_NAME,
            CLUB,
            CITY,
            DIVISION,
            STATUS,
            UNUSED,
        ];
        vocabularies
            .iter()
            .any(|vocabulary| self.find_name_rank(vocabulary).is_some())
    }

    pub fn describes_player(&self) -> bool {
        self.contains_any(ROSTER_PHRASES) || self.0.trim() == "player"
    }

    pub fn is_bare_age(&self) -> bool {
        self.0.trim() == "age"
    }

    fn find_name_rank(&self, vocabulary: &Vocabulary) -> Option<usize> {
        let name = self.0.replace(' ', "");
        vocabulary.names.iter().position(|other| *other == name)
    }

    fn contains_any(&self, phrases: &[&str]) -> bool {
        phrases
            .iter()
            .any(|phrase| self.0.contains(&format!(" {phrase} ")))
    }
}
