//! Announcements, and the notifications that a change causes.
