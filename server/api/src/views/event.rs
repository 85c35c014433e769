use homestand_domain::model::{
    BracketFormat, Division, DivisionId, Event, EventId, EventState, Field, FieldId, Pool, Sport,
    Team, Tier, TierId, TierSeeding, Tournament,
};
use homestand_domain::rules;
use jiff::Timestamp;
use jiff::civil::Date;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::config::Settings;
use crate::event_store::Snapshot;

/// An event with the names that every other view refers to by id.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventView {
    #[serde(flatten)]
    pub settings: EventSettingsView,
    pub id: EventId,
    pub code: String,
    pub state: EventState,
    pub share_url: String,
    pub created_at: Timestamp,
    pub revision: u64,
    pub notification_revision: u64,
    #[schema(required)]
    pub preset_id: Option<String>,
    /// The number of rule values that the director has changed, in the event and its divisions.
    pub custom_rule_count: usize,
    pub game_count: usize,
    pub divisions: Vec<DivisionView>,
    pub pools: Vec<Pool>,
    pub teams: Vec<Team>,
    pub tiers: Vec<TierView>,
}

/// The values of Event Setup.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventSettingsView {
    pub name: String,
    pub start_date: Date,
    pub end_date: Date,
    #[schema(example = "08:00")]
    pub day_start: String,
    #[schema(example = "20:00")]
    pub day_end: String,
    pub max_hours_per_day: f64,
    #[schema(required)]
    pub entry_fee: Option<Decimal>,
    #[schema(required)]
    pub gate_fee: Option<Decimal>,
    pub venue: VenueView,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VenueView {
    pub name: String,
    pub address: String,
    pub city: String,
    #[schema(example = "America/Chicago")]
    pub time_zone: String,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub parking_notes: String,
    pub fields: Vec<Field>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DivisionView {
    pub id: DivisionId,
    pub event_id: EventId,
    pub name: String,
    pub sport: Sport,
    #[schema(required)]
    pub age: Option<u8>,
    pub game_minutes: u16,
    /// Empty allows every field.
    pub field_ids: Vec<FieldId>,
    /// Null is a full round robin.
    #[schema(required)]
    pub pool_game_count: Option<u8>,
    /// True if a tiebreaker needs each team's defensive outs with every score.
    pub requires_defensive_outs: bool,
    /// The runs credited to the winner of a forfeit.
    pub forfeit_runs: u8,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TierView {
    pub id: TierId,
    pub division_id: DivisionId,
    pub name: String,
    /// Index among the tiers of the division.
    pub order: usize,
    #[schema(required)]
    pub size: Option<u8>,
    /// Empty unless the tier is seeded from pool ranks.
    #[schema(inline)]
    pub placings_from: Vec<TierPoolRankView>,
    pub seeding: TierSeeding,
    pub format: BracketFormat,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TierPoolRankView {
    pub pool_rank: u8,
}

impl EventView {
    pub fn new(snapshot: &Snapshot, settings: &Settings) -> Self {
        let tournament = &snapshot.tournament;
        let event = &tournament.event;
        let build_division = |division| DivisionView::new(tournament, division);
        let build_tier = |tier| TierView::new(tournament, tier);
        Self {
            settings: EventSettingsView::new(event),
            id: event.id,
            code: event.code.clone(),
            state: event.state,
            share_url: settings.build_url(&format!("/e/{}", event.code)),
            created_at: snapshot.created_at,
            revision: snapshot.head.revision,
            notification_revision: snapshot.head.notification_revision,
            preset_id: event.rules.get_preset_id().map(str::to_owned),
            custom_rule_count: count_custom_rules(tournament),
            game_count: tournament.games.len(),
            divisions: tournament.divisions.iter().map(build_division).collect(),
            pools: tournament.pools.clone(),
            teams: tournament.teams.clone(),
            tiers: tournament.tiers.iter().map(build_tier).collect(),
        }
    }
}

fn count_custom_rules(tournament: &Tournament) -> usize {
    let divisions = tournament.divisions.iter();
    let division_count: usize = divisions
        .map(|division| division.rules.count_custom_values())
        .sum();
    tournament.event.rules.count_custom_values() + division_count
}

impl EventSettingsView {
    pub fn new(event: &Event) -> Self {
        let venue = &event.venue;
        Self {
            name: event.name.clone(),
            start_date: event.start_date,
            end_date: event.end_date,
            day_start: event.day_start.strftime("%H:%M").to_string(),
            day_end: event.day_end.strftime("%H:%M").to_string(),
            max_hours_per_day: event.max_hours_per_day,
            entry_fee: event.entry_fee,
            gate_fee: event.gate_fee,
            venue: VenueView {
                name: venue.name.clone(),
                address: venue.address.clone(),
                city: venue.city.clone(),
                time_zone: venue.get_time_zone_name().to_owned(),
                lat: venue.coordinates.map(|point| point.latitude),
                lng: venue.coordinates.map(|point| point.longitude),
                parking_notes: venue.parking_notes.clone(),
                fields: venue.fields.clone(),
            },
        }
    }
}

impl DivisionView {
    pub fn new(tournament: &Tournament, division: &Division) -> Self {
        Self {
            id: division.id,
            event_id: tournament.event.id,
            name: division.name.clone(),
            sport: division.sport,
            age: division.age,
            game_minutes: division.game_minutes,
            field_ids: division.field_ids.clone(),
            pool_game_count: division.pool_game_count,
            requires_defensive_outs: rules::requires_defensive_outs(tournament, division.id),
            forfeit_runs: rules::get_forfeit_runs(tournament, division.id),
        }
    }
}

impl TierView {
    pub fn new(tournament: &Tournament, tier: &Tier) -> Self {
        let siblings = tournament.iter_division_tiers(tier.division_id);
        let placings_from = match &tier.seeding {
            TierSeeding::PoolRanks { pool_ranks, .. } => pool_ranks
                .iter()
                .map(|&pool_rank| TierPoolRankView { pool_rank })
                .collect(),
            _ => Vec::new(),
        };
        Self {
            id: tier.id,
            division_id: tier.division_id,
            name: tier.name.clone(),
            order: siblings.take_while(|other| other.id != tier.id).count(),
            size: tier.size,
            placings_from,
            seeding: tier.seeding.clone(),
            format: tier.format,
        }
    }
}
