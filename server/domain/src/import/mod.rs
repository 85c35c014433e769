//! Import of teams from pasted spreadsheet text.
