use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::AnnouncementId;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Announcement {
    pub id: AnnouncementId,
    pub text: String,
    /// When the announcement is due.
    pub send_at: Timestamp,
    /// `None` until the announcement is public.
    pub sent_at: Option<Timestamp>,
}
