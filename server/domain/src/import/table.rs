//! Parsing of delimited text into records.

use std::sync::LazyLock;

use csv::{ReaderBuilder, StringRecord};
use itertools::Itertools;
use regex::Regex;

use crate::errors::{DomainResult, SetupError};
use crate::limits::Limit;
use crate::text::{MAX_NAME_LENGTH, normalize_line};

/// In ascending priority: cells often contain commas, and rarely tabs.
const DELIMITERS: [u8; 4] = *b"|,;\t";
/// The number of leading records from which the layout is inferred.
pub(super) const SAMPLE_SIZE: usize = 200;

/// Matches the spaces in `a, "b, c"`, after which `csv` would read the quote as text.
static SPACE_BEFORE_QUOTE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r#"(?m)(^|[,;\t]) +("[^"])"#).expect("SPACE_BEFORE_QUOTE_PATTERN is valid")
});

/// Matches a list item's number or bullet, and the fence around a Markdown code block.
static MARKUP_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?m)^ *(([0-9]{1,3}[.)]|[-*•]) +|```[a-z]* *$)").expect("MARKUP_PATTERN is valid")
});

/// A row that has at least one value. Cells are normalized to one line.
pub(super) struct Record {
    pub line_number: usize,
    pub cells: Vec<String>,
}

impl Record {
    /// Returns an empty string for an unmapped or absent column.
    pub fn get_cell(&self, column_index: Option<usize>) -> &str {
        let cell = column_index.and_then(|index| self.cells.get(index));
        cell.map_or("", String::as_str)
    }

    pub fn iter_values(&self) -> impl Iterator<Item = &str> {
        self.cells
            .iter()
            .map(String::as_str)
            .filter(|cell| !cell.is_empty())
    }

    /// Returns the cell count without trailing blank cells.
    pub fn get_width(&self) -> usize {
        let last_index = self.cells.iter().rposition(|cell| !cell.is_empty());
        last_index.map_or(0, |index| index + 1)
    }
}

pub(super) fn parse_records(text: &str) -> DomainResult<Vec<Record>> {
    Limit::ImportBytes.check(text.len())?;
    let text = text
        .trim_start_matches('\u{feff}')
        .replace("\r\n", "\n")
        .replace('\r', "\n")
        + "\n";
    let text = MARKUP_PATTERN.replace_all(&text, "");
    let text = SPACE_BEFORE_QUOTE_PATTERN.replace_all(&text, "$1$2");
    let delimiter = detect_delimiter(&text);
    Limit::ImportRowCount.check(count_rows(&text, delimiter))?;

    let mut reader = build_reader(&text, delimiter);
    let mut fields = StringRecord::new();
    let mut records = Vec::new();
    let mut start = reader.position().clone();
    // A flexible reader over a string has no error case.
    while reader.read_record(&mut fields).unwrap_or(false) {
        let end = reader.position().clone();
        let source = &text.as_bytes()[start.byte() as usize..end.byte() as usize];
        let blank_line_count = source.iter().take_while(|byte| **byte == b'\n').count();
        let line_number = start.line() as usize + blank_line_count;
        let quote_count = source.iter().filter(|byte| **byte == b'"').count();
        if quote_count % 2 == 1 && fields.as_slice().contains('\n') {
            return Err(SetupError::UnclosedQuote { line_number }.into());
        }
        Limit::ImportColumnCount.check(fields.len())?;
        let cells = fields.iter().map(normalize_cell).collect_vec();
        if cells.iter().any(|cell| !cell.is_empty()) {
            records.push(Record { line_number, cells });
        }
        start = end;
    }
    Ok(records)
}

/// Returns the non-blank cells of one column in the first `SAMPLE_SIZE` records.
pub(super) fn sample_column<'a>(records: &[&'a Record], column_index: usize) -> Vec<&'a str> {
    let cells = records
        .iter()
        .take(SAMPLE_SIZE)
        .map(|record| record.get_cell(Some(column_index)));
    cells.filter(|cell| !cell.is_empty()).collect()
}

/// Truncates a cell to one character past the longest valid name, which bounds all later work.
fn normalize_cell(field: &str) -> String {
    match normalize_line(field).as_str() {
        // `SPACE_BEFORE_QUOTE_PATTERN` does not match before an empty quoted cell.
        "\"\"" => String::new(),
        cell => cell.chars().take(MAX_NAME_LENGTH + 1).collect(),
    }
}

fn count_rows(text: &str, delimiter: u8) -> usize {
    let is_value = |byte: u8| byte != delimiter && !byte.is_ascii_whitespace();
    text.lines()
        .filter(|line| line.bytes().any(is_value))
        .count()
}

/// Returns the delimiter that splits the most records.
fn detect_delimiter(text: &str) -> u8 {
    let count_split_records = |delimiter: &u8| {
        let records = build_reader(text, *delimiter).into_records().flatten();
        let is_split =
            |record: &StringRecord| record.iter().skip(1).any(|cell| !cell.trim().is_empty());
        let sample = records.take(SAMPLE_SIZE).collect_vec();
        let delimited_count = sample.iter().filter(|record| record.len() > 1).count();
        (sample.into_iter().filter(is_split).count(), delimited_count)
    };
    DELIMITERS
        .into_iter()
        .max_by_key(count_split_records)
        .unwrap_or(b'\t')
}

fn build_reader(text: &str, delimiter: u8) -> csv::Reader<&[u8]> {
    ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes())
}
