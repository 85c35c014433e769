//! Changes to divisions, pools and teams.
