use std::collections::HashMap;

use homestand_domain::brackets;
use homestand_domain::model::{
    BracketPosition, DivisionId, EventId, FieldId, Game, GameId, GameStage, GameStatus, PoolId,
    ScoreAuthor, Side, TeamId, TierId, Tournament,
};
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GameKind {
    Pool,
    Bracket,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameView {
    pub id: GameId,
    pub event_id: EventId,
    pub division_id: DivisionId,
    pub kind: GameKind,
    /// The label of a bracket game, such as "W1-3".
    #[schema(required)]
    pub label: Option<String>,
    /// Null in bracket games and cross-pool games.
    #[schema(required)]
    pub pool_id: Option<PoolId>,
    #[schema(required)]
    pub tier_id: Option<TierId>,
    #[schema(required)]
    pub bracket_position: Option<BracketPosition>,
    #[schema(required)]
    pub home_team_id: Option<TeamId>,
    #[schema(required)]
    pub away_team_id: Option<TeamId>,
    /// The source of a bracket slot, such as "Winner of W1-3" or "2nd Pool B".
    #[schema(required)]
    pub home_source: Option<String>,
    #[schema(required)]
    pub away_source: Option<String>,
    #[schema(required)]
    pub home_seed: Option<u8>,
    #[schema(required)]
    pub away_seed: Option<u8>,
    pub home_counts_in_standings: bool,
    pub away_counts_in_standings: bool,
    #[schema(required)]
    pub field_id: Option<FieldId>,
    /// Null while the game is unscheduled or postponed.
    #[schema(required)]
    pub start: Option<Timestamp>,
    /// The field before the latest move or postponement.
    #[schema(required)]
    pub previous_field_id: Option<FieldId>,
    #[schema(required)]
    pub previous_start: Option<Timestamp>,
    pub status: GameStatus,
    #[schema(required)]
    pub home_runs: Option<u8>,
    #[schema(required)]
    pub away_runs: Option<u8>,
    #[schema(required)]
    pub home_defensive_outs: Option<u8>,
    #[schema(required)]
    pub away_defensive_outs: Option<u8>,
    #[schema(required)]
    pub forfeited_by: Option<Side>,
    #[schema(required)]
    pub score_by: Option<ScoreAuthor>,
    /// False for an if-necessary final that the first final has made unnecessary.
    pub is_needed: bool,
    pub updated_at: Timestamp,
}

impl GameView {
    pub fn new(tournament: &Tournament, game: &Game) -> Self {
        let (kind, bracket_position) = match game.stage {
            GameStage::Pool { .. } => (GameKind::Pool, None),
            GameStage::Bracket { position, .. } => (GameKind::Bracket, Some(position)),
        };
        let home_slot = game.home.bracket_slot.as_ref();
        let away_slot = game.away.bracket_slot.as_ref();
        Self {
            id: game.id,
            event_id: tournament.event.id,
            division_id: game.division_id,
            kind,
            label: bracket_position.map(|position| position.format_label()),
            pool_id: game.get_pool_id(),
            tier_id: game.get_tier_id(),
            bracket_position,
            home_team_id: game.home.team_id,
            away_team_id: game.away.team_id,
            home_source: home_slot.map(|slot| brackets::format_slot_label(tournament, slot)),
            away_source: away_slot.map(|slot| brackets::format_slot_label(tournament, slot)),
            home_seed: home_slot.and_then(|slot| slot.seed),
            away_seed: away_slot.and_then(|slot| slot.seed),
            home_counts_in_standings: game.home.counts_in_standings,
            away_counts_in_standings: game.away.counts_in_standings,
            field_id: game.time_slot.map(|slot| slot.field_id),
            start: game.time_slot.map(|slot| slot.start),
            previous_field_id: game.previous_time_slot.map(|slot| slot.field_id),
            previous_start: game.previous_time_slot.map(|slot| slot.start),
            status: game.status,
            home_runs: game.score.map(|score| score.home_runs),
            away_runs: game.score.map(|score| score.away_runs),
            home_defensive_outs: game.score.and_then(|score| score.home_defensive_outs),
            away_defensive_outs: game.score.and_then(|score| score.away_defensive_outs),
            forfeited_by: game.score.and_then(|score| score.forfeited_by),
            score_by: game.score.map(|score| score.author),
            is_needed: brackets::is_game_needed(tournament, game),
            updated_at: game.updated_at,
        }
    }

    /// Returns every game, ordered by start and then by field, with unscheduled games last.
    pub fn build_schedule(tournament: &Tournament) -> Vec<Self> {
        let field_ids = tournament.event.venue.fields.iter().map(|field| field.id);
        let field_indexes: HashMap<FieldId, usize> = field_ids.zip(0..).collect();
        let mut games = Self::build_list(tournament, &tournament.games);
        games.sort_by_cached_key(|game| {
            let field_index = game.field_id.and_then(|id| field_indexes.get(&id));
            (game.start.is_none(), game.start, field_index)
        });
        games
    }

    /// Keeps the order of `games`.
    pub fn build_list<'a>(
        tournament: &Tournament,
        games: impl IntoIterator<Item = &'a Game>,
    ) -> Vec<Self> {
        let build_view = |game| Self::new(tournament, game);
        games.into_iter().map(build_view).collect()
    }
}
