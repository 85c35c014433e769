//! The terms under which search finds an event. A query matches a term that it is a prefix of.

use std::collections::BTreeMap;

use itertools::Itertools;

use crate::model::{EventState, Tournament};
use crate::text::build_word_key;

const MAX_TERM_LENGTH: usize = 40;

/// Maps each term to the name of the team that it comes from, if any.
pub type SearchTerms = BTreeMap<String, Option<String>>;

/// Returns one term per word of the event, its venue and its teams: the text from that word on.
/// A draft has none.
pub fn list_search_terms(tournament: &Tournament) -> SearchTerms {
    let event = &tournament.event;
    if event.state == EventState::Draft {
        return SearchTerms::new();
    }
    let event_text = format!("{} {} {}", event.name, event.venue.name, event.venue.city);
    let team_texts = tournament.teams.iter().map(|team| {
        let text = format!("{} {} {}", team.name, team.club, team.city);
        (text, Some(&team.name))
    });

    let mut terms = SearchTerms::new();
    for (text, team_name) in team_texts.chain([(event_text, None)]) {
        let words = split_words(&text);
        for index in 0..words.len() {
            let term = join_words(&words[index..]);
            terms.entry(term).or_insert_with(|| team_name.cloned());
        }
    }
    terms
}

/// Returns `query` in the form of a term: lowercase ASCII letters and digits, and single spaces.
pub fn normalize_search_query(query: &str) -> String {
    join_words(&split_words(query))
}

/// Periods separate no words, so "L.A." is one.
fn split_words(text: &str) -> Vec<String> {
    let key = build_word_key(&text.replace('.', ""));
    key.split_whitespace().map_into().collect()
}

fn join_words(words: &[String]) -> String {
    let mut term = words.join(" ");
    term.truncate(MAX_TERM_LENGTH);
    term.trim_end().to_owned()
}
