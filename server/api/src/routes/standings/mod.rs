//! Standings, rulings on ties, and projections from hypothetical scores.

mod rulings;
mod what_if;

use homestand_domain::model::{DivisionId, EventId};
use homestand_domain::rules::{RuleResolver, TiebreakerRules};
use homestand_domain::standings::{CrossPoolRanking, PoolStandings, compute_division_standings};

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_standings))
        .routes(routes!(rulings::list_rulings, rulings::record_ruling))
        .routes(routes!(what_if::project_pool))
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StandingsView {
    revision: u64,
    pools: Vec<PoolStandings>,
    /// The comparisons between pools from which a bracket is seeded.
    cross_pool_rankings: Vec<CrossPoolRanking>,
    divisions: Vec<DivisionTiebreakers>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DivisionTiebreakers {
    division_id: DivisionId,
    tiebreakers: TiebreakerRules,
}

impl StandingsView {
    fn new(snapshot: &Snapshot) -> Self {
        let tournament = &snapshot.tournament;
        let mut view = Self {
            revision: snapshot.head.revision,
            ..Self::default()
        };
        for division in &tournament.divisions {
            let standings = compute_division_standings(tournament, division.id);
            view.pools.extend(standings.pools);
            view.cross_pool_rankings
                .extend(standings.cross_pool_rankings);
            view.divisions.push(DivisionTiebreakers {
                division_id: division.id,
                tiebreakers: RuleResolver::for_division(tournament, division.id)
                    .resolve_tiebreakers(),
            });
        }
        view
    }
}

/// Get the standings of every pool, with the comparisons that broke each tie.
#[utoipa::path(
    get,
    path = "/events/{id}/standings",
    tag = "standings",
    params(("id" = EventId, Path)),
    responses((status = OK, body = StandingsView))
)]
async fn get_standings(reader: EventReader, Path(event_id): Path<EventId>) -> ApiResult<Response> {
    reader
        .respond_with_view(event_id, ViewKind::Standings, StandingsView::new)
        .await
}
