//! Changes to single games after Apply.
