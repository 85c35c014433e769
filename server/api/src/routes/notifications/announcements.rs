use homestand_domain::model::{Announcement, AnnouncementId, EventId};
use homestand_domain::notifications;
use itertools::Itertools;
use jiff::Timestamp;

use crate::prelude::*;

#[derive(Serialize, ToSchema)]
pub struct AnnouncementsView {
    revision: u64,
    /// Latest first.
    announcements: Vec<Announcement>,
}

impl AnnouncementsView {
    fn new(snapshot: &Snapshot, is_listed: fn(&Announcement) -> bool) -> Self {
        let announcements = snapshot.tournament.announcements.iter();
        Self {
            revision: snapshot.head.revision,
            announcements: announcements
                .filter(|announcement| is_listed(announcement))
                .sorted_by_key(|announcement| announcement.sent_at.unwrap_or(announcement.send_at))
                .rev()
                .cloned()
                .collect(),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateAnnouncementRequest {
    id: Option<AnnouncementId>,
    /// At most 500 characters.
    text: String,
    /// Absent or past sends the announcement at once.
    send_at: Option<Timestamp>,
}

/// List the announcements that have been sent.
#[utoipa::path(get, path = "/events/{id}/announcements", tag = "notifications",
    params(("id" = EventId, Path)), responses((status = OK, body = AnnouncementsView)))]
pub async fn list_announcements(
    reader: EventReader,
    Path(event_id): Path<EventId>,
) -> ApiResult<Response> {
    let build_view = |snapshot: &Snapshot| {
        AnnouncementsView::new(snapshot, |announcement| announcement.sent_at.is_some())
    };
    reader
        .respond_with_view(event_id, ViewKind::Announcements, build_view)
        .await
}

/// List the announcements that are not due yet.
#[utoipa::path(get, path = "/events/{id}/scheduled-announcements", tag = "notifications",
    security(("session" = [])), params(("id" = EventId, Path)),
    responses((status = OK, body = AnnouncementsView)))]
pub async fn list_scheduled_announcements(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<AnnouncementsView>> {
    let snapshot = writer.read(event_id).await?;
    let view = AnnouncementsView::new(&snapshot, |announcement| announcement.sent_at.is_none());
    Ok(Json(view))
}

/// Send an announcement now or at a set time.
#[utoipa::path(post, path = "/events/{id}/announcements", tag = "notifications",
    security(("session" = [])), params(("id" = EventId, Path)),
    request_body = CreateAnnouncementRequest, responses((status = CREATED, body = Announcement)))]
pub async fn create_announcement(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<CreateAnnouncementRequest>,
) -> ApiResult<Created<Announcement>> {
    let id = writer.resolve_id(request.id)?;
    let now = writer.state.clock.now();
    let snapshot = writer
        .write(event_id, |tournament| {
            notifications::create_announcement(tournament, id, &request.text, request.send_at, now)
        })
        .await?;
    Ok(Created(snapshot.tournament.get_announcement(id)?.clone()))
}

/// Delete a sent or scheduled announcement.
#[utoipa::path(delete, path = "/announcements/{id}", tag = "notifications",
    security(("session" = [])), params(("id" = AnnouncementId, Path)),
    responses((status = NO_CONTENT)))]
pub async fn delete_announcement(
    writer: EventWriter,
    Path(id): Path<AnnouncementId>,
) -> ApiResult<NoContent> {
    writer
        .write(id, |tournament| {
            notifications::delete_announcement(tournament, id)
        })
        .await?;
    Ok(NoContent)
}
