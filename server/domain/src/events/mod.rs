//! Event settings, fields and state transitions.
