//! Follows, their notifications, announcements and calendar feeds.

mod announcements;
mod calendar;
mod feed;
mod follows;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            announcements::list_announcements,
            announcements::create_announcement
        ))
        .routes(routes!(announcements::list_scheduled_announcements))
        .routes(routes!(announcements::delete_announcement))
        .routes(routes!(calendar::get_team_calendar))
        .routes(routes!(feed::list_notifications))
        .routes(routes!(follows::create_follow, follows::delete_follow))
}
