//! Detection of the header, and the column mapping that it states.

use std::cmp::Reverse;
use std::iter::zip;

use itertools::Itertools;

use super::divisions::DivisionMatcher;
use super::headings::{self, Heading, Vocabulary};
use super::table::{Record, sample_column};
use super::types::{ColumnAmbiguity, ColumnMapping};
use crate::setup::DivisionKey;

/// The number of leading records that can be the header. Earlier ones are titles and notes.
const MAX_HEADER_INDEX: usize = 20;

pub(super) struct Header {
    pub record_index: usize,
    headings: Vec<Heading>,
}

impl Header {
    /// Returns the first of the leading records with the most known headings.
    pub fn find(records: &[Record], divisions: &DivisionMatcher) -> Option<Self> {
        let is_single_value = |record: &Record| record.iter_values().count() == 1;
        let is_single_column = records
            .iter()
            .filter(|record| is_single_value(record))
            .count()
            * 2
            > records.len();
        records
            .iter()
            .take(MAX_HEADER_INDEX)
            .enumerate()
            .filter(|(_, record)| is_single_column || !is_single_value(record))
            .filter_map(|(record_index, record)| Self::parse(record_index, record, divisions))
            .min_by_key(|header| Reverse(header.count_known_headings()))
    }

    /// Returns `None` for a record that has too few known headings, or a division as a value.
    fn parse(record_index: usize, record: &Record, divisions: &DivisionMatcher) -> Option<Self> {
        let headings = record
            .cells
            .iter()
            .map(|cell| Heading::parse(cell))
            .collect();
        let header = Self {
            record_index,
            headings,
        };
        let has_team_heading = header.has_column(&headings::TEAM_NAME);
        let has_several_headings = header.count_known_headings() >= 2;
        let has_headings =
            has_team_heading || has_several_headings || header.has_column(&headings::GENERIC_NAME);
        // A clear header can have a column that is named like a division, such as "Open".
        let is_division = |cell: &str| {
            if has_team_heading && has_several_headings {
                DivisionKey::parse(cell).is_age_and_level()
            } else {
                divisions.is_division(cell)
            }
        };
        let is_division_value =
            |(cell, heading): (&String, &Heading)| !heading.is_known_name() && is_division(cell);
        let is_header =
            has_headings && !zip(&record.cells, &header.headings).any(is_division_value);
        is_header.then_some(header)
    }

    pub fn is_roster(&self) -> bool {
        self.headings.iter().any(Heading::describes_player)
    }

    pub fn find_city_index(&self) -> Option<usize> {
        get_first_index(&self.list_columns(&headings::CITY, &[]))
    }

    pub fn map_columns(
        &self,
        rows: &[&Record],
        divisions: &DivisionMatcher,
    ) -> (ColumnMapping, Option<ColumnAmbiguity>) {
        // In a roster, "Name", "City" and "Age" are a child's.
        let is_roster = self.is_roster();
        let mut name_columns = self.list_columns(&headings::TEAM_NAME, rows);
        let has_age = self.headings.iter().any(Heading::is_bare_age);
        let may_list_children = is_roster || (has_age && !self.has_column(&headings::CLUB));
        if name_columns.is_empty() && !may_list_children {
            name_columns = self.list_columns(&headings::GENERIC_NAME, rows);
        }
        let city_vocabulary = if is_roster {
            headings::TEAM_CITY
        } else {
            headings::CITY
        };
        let (division_columns, level_columns) =
            self.list_division_and_level_columns(rows, divisions);

        let mapping = ColumnMapping {
            name: get_first_index(&name_columns),
            club: get_first_index(&self.list_columns(&headings::CLUB, rows)),
            city: get_first_index(&self.list_columns(&city_vocabulary, rows)),
            division: get_first_index(&division_columns),
            level: get_first_index(&level_columns),
            status: get_first_index(&self.list_columns(&headings::STATUS, rows)),
        };
        let ambiguity = if name_columns.is_empty() {
            Some(ColumnAmbiguity::MissingNameColumn)
        } else if has_tied_columns(&name_columns) {
            Some(ColumnAmbiguity::MultipleNameColumns)
        } else {
            has_tied_columns(&division_columns).then_some(ColumnAmbiguity::MultipleDivisionColumns)
        };
        (mapping, ambiguity)
    }

    /// Divisions and levels have the same headings, so their values tell them apart. If no column
    /// has recognizable divisions, the one with the best heading holds them.
    fn list_division_and_level_columns(
        &self,
        rows: &[&Record],
        divisions: &DivisionMatcher,
    ) -> (Vec<RankedColumn>, Vec<RankedColumn>) {
        let mut columns = self.list_columns(&headings::DIVISION, rows);
        if self.is_roster() {
            columns.retain(|column| !self.headings[column.index].is_bare_age());
        }
        let has_divisions = |column: &RankedColumn| {
            divisions.is_division_column(&sample_column(rows, column.index))
        };
        if columns.iter().any(has_divisions) {
            return columns.into_iter().partition(has_divisions);
        }
        let best_rank = columns.first().map(|column| column.rank);
        columns
            .into_iter()
            .partition(|column| Some(column.rank) == best_rank)
    }

    /// Returns the matching columns, best first, without those that repeat another's values.
    fn list_columns(&self, vocabulary: &Vocabulary, rows: &[&Record]) -> Vec<RankedColumn> {
        let rank_column = |(index, heading): (usize, &Heading)| {
            Some(RankedColumn {
                rank: heading.find_rank(vocabulary)?,
                is_blank: sample_column(rows, index).is_empty(),
                index,
            })
        };
        let columns = self.headings.iter().enumerate().filter_map(rank_column);
        columns
            .sorted()
            .unique_by(|column| sample_column(rows, column.index))
            .collect()
    }

    fn has_column(&self, vocabulary: &Vocabulary) -> bool {
        self.headings
            .iter()
            .any(|heading| heading.find_rank(vocabulary).is_some())
    }

    fn count_known_headings(&self) -> usize {
        self.headings
            .iter()
            .filter(|heading| heading.is_known_name())
            .count()
    }
}

/// Sorts best first.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct RankedColumn {
    is_blank: bool,
    rank: usize,
    index: usize,
}

fn get_first_index(columns: &[RankedColumn]) -> Option<usize> {
    columns.first().map(|column| column.index)
}

fn has_tied_columns(columns: &[RankedColumn]) -> bool {
    matches!(columns, [first, second, ..] if first.rank == second.rank && !second.is_blank)
}
