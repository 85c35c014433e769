use homestand_domain::brackets::{self, SeedingIssue, TierEntrants};
use homestand_domain::model::{BracketSlot, DivisionId, EventId, Game, TeamId, TierId, Tournament};
use homestand_domain::placings;

use crate::prelude::*;
use crate::views::GameView;

#[derive(Serialize, ToSchema)]
pub struct BracketsView {
    revision: u64,
    divisions: Vec<DivisionBracketsView>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DivisionBracketsView {
    division_id: DivisionId,
    tiers: Vec<TierBracketView>,
    issues: Vec<SeedingIssue>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TierBracketView {
    tier_id: TierId,
    team_count: usize,
    /// Empty until a dry run is applied. Each game follows its sources.
    games: Vec<BracketGameView>,
    champion_team_ids: Vec<TeamId>,
    /// True once a game has been played, after which the games cannot be discarded.
    has_started: bool,
    /// True when the teams or pools have changed since the games were generated.
    is_outdated: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BracketGameView {
    #[serde(flatten)]
    game: GameView,
    home_slot: BracketSlot,
    away_slot: BracketSlot,
    /// True while the director can choose the game's teams.
    is_assignable: bool,
}

impl DivisionBracketsView {
    pub fn new(tournament: &Tournament, division_id: DivisionId) -> Self {
        let build_tier = |entrants| TierBracketView::new(tournament, entrants);
        Self {
            division_id,
            tiers: brackets::list_entrants(tournament, division_id)
                .into_iter()
                .map(build_tier)
                .collect(),
            issues: brackets::list_seeding_issues(tournament, division_id),
        }
    }
}

impl TierBracketView {
    fn new(tournament: &Tournament, entrants: TierEntrants) -> Self {
        let tier_id = entrants.tier.id;
        let games = brackets::list_tier_games(tournament, tier_id);
        Self {
            tier_id,
            team_count: entrants.sources.len(),
            games: games
                .iter()
                .filter_map(|game| BracketGameView::new(tournament, game))
                .collect(),
            champion_team_ids: placings::list_champions(tournament, tier_id),
            has_started: games
                .iter()
                .any(|game| brackets::is_played(tournament, game)),
            is_outdated: entrants.is_outdated,
        }
    }
}

impl BracketGameView {
    fn new(tournament: &Tournament, game: &Game) -> Option<Self> {
        Some(Self {
            game: GameView::new(tournament, game),
            home_slot: game.home.bracket_slot.clone()?,
            away_slot: game.away.bracket_slot.clone()?,
            is_assignable: brackets::is_assignable(tournament, game),
        })
    }
}

/// Get the brackets of every division.
#[utoipa::path(
    get, path = "/events/{id}/brackets", tag = "brackets",
    params(("id" = EventId, Path)), responses((status = OK, body = BracketsView))
)]
pub async fn get_brackets(
    reader: EventReader,
    Path(event_id): Path<EventId>,
) -> ApiResult<Response> {
    reader
        .respond_with_view(event_id, ViewKind::Brackets, build_brackets_view)
        .await
}

fn build_brackets_view(snapshot: &Snapshot) -> BracketsView {
    let tournament = &snapshot.tournament;
    BracketsView {
        revision: snapshot.head.revision,
        divisions: tournament
            .divisions
            .iter()
            .map(|division| DivisionBracketsView::new(tournament, division.id))
            .collect(),
    }
}
