//! The benchmark instances, as tournaments. The scheduling benchmark shares this file.

use homestand_domain::model::{DivisionId, Tournament};
use homestand_domain::scheduling::TURNOVER_MINUTES;
use itertools::Itertools;
use jiff::ToSpan;
use jiff::civil::Time;
use serde::Deserialize;

use crate::fixtures::{add_division, add_pool, add_pool_game, add_team, build_tournament};

pub struct Instance {
    pub id: String,
    /// One tournament per day, so that each published game stays on its day.
    pub days: Vec<Tournament>,
    /// The best result of OR-Tools CP-SAT.
    pub target_idle_slot_count: i32,
}

#[derive(Deserialize)]
struct GeneratedEvent {
    id: String,
    field_count: usize,
    day_start: Time,
    day_end: Time,
    divisions: Vec<GeneratedDivision>,
    target_idle_slot_count: i32,
}

#[derive(Deserialize)]
struct GeneratedDivision {
    name: String,
    game_minutes: u16,
    pool_sizes: Vec<usize>,
    #[serde(default)]
    field_indexes: Vec<usize>,
}

#[derive(Deserialize)]
struct PublishedSchedule {
    id: String,
    slot_minutes: u16,
    field_count: usize,
    max_consecutive_games: u8,
    optimal_idle_slot_count: i32,
    days: Vec<PublishedDay>,
}

#[derive(Deserialize)]
struct PublishedDay {
    slot_count: i32,
    pairings: Vec<[String; 2]>,
}

/// Returns one-day round-robin events of 12 to 480 teams.
pub fn load_generated_events() -> Vec<Instance> {
    let events: Vec<GeneratedEvent> =
        serde_json::from_str(include_str!("data/generated_events.json")).unwrap();
    events.into_iter().map(build_generated_instance).collect()
}

/// Returns the pairings, days and fields of schedules that real tournaments published.
pub fn load_published_schedules() -> Vec<Instance> {
    let schedules: Vec<PublishedSchedule> =
        serde_json::from_str(include_str!("data/published_schedules.json")).unwrap();
    schedules
        .into_iter()
        .map(build_published_instance)
        .collect()
}

/// Adds a division with pools "Pool A" onwards and teams named like "12U A1".
pub fn add_pooled_division(
    tournament: &mut Tournament,
    name: &str,
    pool_sizes: &[usize],
) -> DivisionId {
    let division_id = add_division(tournament, name);
    for (pool_size, letter) in pool_sizes.iter().zip('A'..) {
        let team_names = (1..=*pool_size)
            .map(|number| format!("{name} {letter}{number}"))
            .collect_vec();
        add_pool(
            tournament,
            division_id,
            &format!("Pool {letter}"),
            &team_names,
        );
    }
    division_id
}

fn build_generated_instance(event: GeneratedEvent) -> Instance {
    let mut tournament = build_tournament(event.field_count);
    tournament.event.end_date = tournament.event.start_date;
    tournament.event.day_start = event.day_start;
    tournament.event.day_end = event.day_end;
    for generated in event.divisions {
        let fields = &tournament.event.venue.fields;
        let field_ids = generated
            .field_indexes
            .iter()
            .map(|&index| fields[index].id)
            .collect();
        let division_id =
            add_pooled_division(&mut tournament, &generated.name, &generated.pool_sizes);
        let division = tournament.get_division_mut(division_id).unwrap();
        division.game_minutes = generated.game_minutes;
        division.field_ids = field_ids;
    }
    Instance {
        id: event.id,
        days: vec![tournament],
        target_idle_slot_count: event.target_idle_slot_count,
    }
}

fn build_published_instance(schedule: PublishedSchedule) -> Instance {
    Instance {
        days: schedule
            .days
            .iter()
            .map(|day| build_published_day(&schedule, day))
            .collect(),
        id: schedule.id,
        target_idle_slot_count: schedule.optimal_idle_slot_count,
    }
}

fn build_published_day(schedule: &PublishedSchedule, day: &PublishedDay) -> Tournament {
    let mut tournament = build_tournament(schedule.field_count);
    let event = &mut tournament.event;
    event.end_date = event.start_date;
    event.day_end = event.day_start + (day.slot_count * i32::from(schedule.slot_minutes)).minutes();
    // The reference optimum has no limit on hours on site.
    event.max_hours_per_day = 24.0;
    event.constraints.max_consecutive_games = schedule.max_consecutive_games;

    let division_id = add_division(&mut tournament, "Open");
    tournament.divisions[0].game_minutes = schedule.slot_minutes - TURNOVER_MINUTES;
    // Teams without a pool generate no games, so only the published pairings are scheduled.
    for name in day.pairings.iter().flatten().unique() {
        add_team(&mut tournament, division_id, None, name);
    }
    for [home_name, away_name] in &day.pairings {
        add_pool_game(&mut tournament, home_name, away_name);
    }
    tournament
}
