use homestand_domain::errors::DomainResult;
use homestand_domain::model::{EventId, FieldId, Game, GameStage, Participant, Tournament};
use homestand_domain::results::list_slip_games;
use homestand_domain::rules::requires_defensive_outs;
use jiff::Timestamp;
use jiff::civil::Date;

use crate::prelude::*;
use crate::views::GameView;

/// Everything that the slip page shows, so that it needs one small request.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlipView {
    revision: u64,
    event_id: EventId,
    event_name: String,
    event_code: String,
    field_id: FieldId,
    field_name: String,
    time_zone: String,
    /// The current date at the venue.
    today: Date,
    /// The field's games of today and its earlier games that are still open, by start time.
    games: Vec<SlipGameView>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SlipGameView {
    #[serde(flatten)]
    game: GameView,
    #[schema(required)]
    home_team_name: Option<String>,
    #[schema(required)]
    away_team_name: Option<String>,
    division_name: String,
    /// The name of the pool or tier. Null for a cross-pool game.
    #[schema(required)]
    stage_name: Option<String>,
    requires_defensive_outs: bool,
}

impl SlipView {
    pub fn new(snapshot: &Snapshot, field_id: FieldId, now: Timestamp) -> DomainResult<Self> {
        let tournament = &snapshot.tournament;
        let event = &tournament.event;
        Ok(Self {
            revision: snapshot.head.revision,
            event_id: event.id,
            event_name: event.name.clone(),
            event_code: event.code.clone(),
            field_id,
            field_name: tournament.get_field(field_id)?.name.clone(),
            time_zone: event.venue.get_time_zone_name().to_owned(),
            today: event.venue.get_local_date(now),
            games: (list_slip_games(tournament, field_id, now).into_iter())
                .map(|game| SlipGameView::new(tournament, game))
                .collect::<DomainResult<_>>()?,
        })
    }
}

impl SlipGameView {
    fn new(tournament: &Tournament, game: &Game) -> DomainResult<Self> {
        let stage_name = match game.stage {
            GameStage::Pool { pool_id: None } => None,
            GameStage::Pool { pool_id: Some(id) } => Some(&tournament.get_pool(id)?.name),
            GameStage::Bracket { tier_id, .. } => Some(&tournament.get_tier(tier_id)?.name),
        };
        Ok(Self {
            game: GameView::new(tournament, game),
            home_team_name: find_team_name(tournament, &game.home),
            away_team_name: find_team_name(tournament, &game.away),
            division_name: tournament.get_division(game.division_id)?.name.clone(),
            stage_name: stage_name.cloned(),
            requires_defensive_outs: requires_defensive_outs(tournament, game.division_id),
        })
    }
}

fn find_team_name(tournament: &Tournament, participant: &Participant) -> Option<String> {
    let team = tournament.get_team(participant.team_id?).ok()?;
    Some(team.name.clone())
}
