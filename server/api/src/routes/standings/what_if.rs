use homestand_domain::model::{PoolId, TeamId, Tournament};
use homestand_domain::standings::{
    self, HypotheticalScore, Projection, QualificationStatus, Ranking,
};

use crate::prelude::*;
use crate::views::GameView;

#[derive(Deserialize, ToSchema)]
pub(super) struct WhatIfRequest {
    scores: Vec<HypotheticalScore>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct WhatIfView {
    ranking: Ranking,
    /// One per row of `ranking`; empty when the division has no bracket games.
    bracket_entries: Vec<ProjectedEntryView>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProjectedEntryView {
    team_id: TeamId,
    status: QualificationStatus,
    #[schema(required)]
    first_game: Option<GameView>,
}

impl WhatIfView {
    fn new(tournament: &Tournament, projection: Projection) -> Self {
        let entries = projection
            .bracket_entries
            .into_iter()
            .map(|entry| ProjectedEntryView {
                team_id: entry.team_id,
                status: entry.status,
                first_game: entry
                    .first_game
                    .map(|game| GameView::new(tournament, &game)),
            });
        Self {
            ranking: projection.ranking,
            bracket_entries: entries.collect(),
        }
    }
}

/// Compute a pool's order and first bracket games from hypothetical scores. Stores nothing.
#[utoipa::path(
    post,
    path = "/pools/{id}/what-if",
    tag = "standings",
    params(("id" = PoolId, Path)),
    request_body = WhatIfRequest,
    responses((status = OK, body = WhatIfView))
)]
pub(super) async fn project_pool(
    reader: EventReader,
    client_ip: ClientIp,
    Path(pool_id): Path<PoolId>,
    Json(request): Json<WhatIfRequest>,
) -> ApiResult<Json<WhatIfView>> {
    reader
        .state
        .rate_limiter
        .check(RateLimit::WhatIf, client_ip)?;
    let snapshot = reader.read(pool_id).await?;
    let view = tokio::task::spawn_blocking(move || {
        let tournament = &snapshot.tournament;
        standings::project_pool(tournament, pool_id, &request.scores)
            .map(|projection| WhatIfView::new(tournament, projection))
    })
    .await??;
    Ok(Json(view))
}
