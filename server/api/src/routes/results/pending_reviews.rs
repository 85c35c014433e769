use homestand_domain::model::{EventId, Tournament};
use homestand_domain::results::{self, PendingReview, ReviewSubject};
use homestand_domain::standings::RulingCase;

use crate::prelude::*;
use crate::views::GameView;

#[derive(Serialize, ToSchema)]
pub struct PendingReviewsView {
    revision: u64,
    reviews: Vec<PendingReviewView>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PendingReviewView {
    #[serde(flatten)]
    subject: ReviewSubjectView,
    /// The earliest bracket game that lacks a team until this review is done.
    #[schema(required)]
    blocked_game: Option<GameView>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
enum ReviewSubjectView {
    Score { game: Box<GameView> },
    Ruling { ruling: RulingCase },
}

impl PendingReviewView {
    fn new(tournament: &Tournament, review: PendingReview<'_>) -> Self {
        let build_game_view = |game| GameView::new(tournament, game);
        Self {
            subject: match review.subject {
                ReviewSubject::Score(game) => ReviewSubjectView::Score {
                    game: Box::new(build_game_view(game)),
                },
                ReviewSubject::Ruling(ruling) => ReviewSubjectView::Ruling { ruling },
            },
            blocked_game: review.blocked_game.map(build_game_view),
        }
    }
}

/// List unconfirmed scores and pending rulings, with those that block a bracket game first.
#[utoipa::path(get, path = "/events/{id}/pending-reviews", tag = "results",
    security(("session" = [])), params(("id" = EventId, Path)),
    responses((status = OK, body = PendingReviewsView)))]
pub async fn list_pending_reviews(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<PendingReviewsView>> {
    let snapshot = writer.read(event_id).await?;
    let tournament = &snapshot.tournament;
    Ok(Json(PendingReviewsView {
        revision: snapshot.head.revision,
        reviews: (results::list_pending_reviews(tournament).into_iter())
            .map(|review| PendingReviewView::new(tournament, review))
            .collect(),
    }))
}
