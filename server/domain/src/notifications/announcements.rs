use jiff::Timestamp;

use crate::errors::{DomainResult, InputError};
use crate::limits::Limit;
use crate::model::{Announcement, AnnouncementId, Tournament};
use crate::text::{parse_paragraphs, require_text};

pub const MAX_ANNOUNCEMENT_LENGTH: usize = 500;

/// Adds an announcement, and sends it at once unless `send_at` is after `now`.
pub fn create_announcement(
    tournament: &mut Tournament,
    id: AnnouncementId,
    text: &str,
    send_at: Option<Timestamp>,
    now: Timestamp,
) -> DomainResult<()> {
    if tournament.get_announcement(id).is_ok() {
        return Err(InputError::DuplicateId { id: id.0 }.into());
    }
    Limit::AnnouncementCount.check(tournament.announcements.len() + 1)?;
    let text = require_text(
        "text",
        parse_paragraphs("text", text, MAX_ANNOUNCEMENT_LENGTH)?,
    )?;
    let send_at = send_at.unwrap_or(now).max(now);
    let announcement = Announcement {
        id,
        text,
        send_at,
        sent_at: (send_at == now).then_some(now),
    };
    tournament.announcements.push(announcement);
    Ok(())
}

pub fn delete_announcement(tournament: &mut Tournament, id: AnnouncementId) -> DomainResult<()> {
    tournament.get_announcement(id)?;
    tournament
        .announcements
        .retain(|announcement| announcement.id != id);
    Ok(())
}

/// Marks every unsent announcement whose `send_at` has passed as sent at `now`.
pub fn send_due_announcements(tournament: &mut Tournament, now: Timestamp) {
    for announcement in &mut tournament.announcements {
        if announcement.send_at <= now {
            announcement.sent_at.get_or_insert(now);
        }
    }
}
