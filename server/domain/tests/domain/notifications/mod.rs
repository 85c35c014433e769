mod announcements;
mod game_changes;
