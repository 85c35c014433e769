//! Builders for the tournaments that tests start from.

use homestand_domain::model::*;
use jiff::Timestamp;
use jiff::civil::{DateTime, date, time};
use jiff::tz::TimeZone;
use proptest::test_runner::{Config, RngSeed};
use uuid::Uuid;

const TIME_ZONE: &str = "America/Chicago";

/// Returns a property test configuration with a fixed seed.
pub fn build_proptest_config(case_count: u32) -> Config {
    Config {
        cases: case_count,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}

/// Returns a draft on 2027-06-12 and 13, 08:00 to 22:00 in Chicago, with "Field 1" onwards.
pub fn build_tournament(field_count: usize) -> Tournament {
    let fields = (1..=field_count)
        .map(|number| format!("Field {number}"))
        .map(|name| Field {
            id: FieldId::derive(Uuid::nil(), &name),
            name,
        })
        .collect();
    Tournament::new(Event {
        id: EventId::derive(Uuid::nil(), "event"),
        name: "Lakeside Summer Slam".into(),
        code: "K7M4QX".into(),
        state: EventState::Draft,
        start_date: date(2027, 6, 12),
        end_date: date(2027, 6, 13),
        day_start: time(8, 0, 0, 0),
        day_end: time(22, 0, 0, 0),
        max_hours_per_day: DEFAULT_MAX_HOURS_PER_DAY,
        entry_fee: None,
        gate_fee: None,
        venue: Venue {
            name: "Lakeside Sports Park".into(),
            address: "400 Park Road".into(),
            city: "Madison, WI".into(),
            time_zone: TimeZone::get(TIME_ZONE).unwrap(),
            coordinates: None,
            parking_notes: String::new(),
            fields,
        },
        rules: Default::default(),
        constraints: Default::default(),
    })
}

/// Adds a baseball division with 90-minute games.
pub fn add_division(tournament: &mut Tournament, name: &str) -> DivisionId {
    let id = DivisionId::derive(tournament.event.id.0, name);
    tournament.divisions.push(Division {
        id,
        name: name.into(),
        sport: Sport::Baseball,
        age: None,
        game_minutes: 90,
        field_ids: Vec::new(),
        pool_game_count: None,
        rules: Default::default(),
    });
    id
}

pub fn add_team(
    tournament: &mut Tournament,
    division_id: DivisionId,
    pool_id: Option<PoolId>,
    name: &str,
) -> TeamId {
    let id = TeamId::derive(division_id.0, name);
    tournament.teams.push(Team {
        id,
        division_id,
        pool_id,
        name: name.into(),
        club: String::new(),
        city: String::new(),
        is_withdrawn: false,
    });
    id
}

pub fn add_pool(
    tournament: &mut Tournament,
    division_id: DivisionId,
    name: &str,
    team_names: &[impl AsRef<str>],
) -> PoolId {
    let id = PoolId::derive(division_id.0, name);
    tournament.pools.push(Pool {
        id,
        division_id,
        name: name.into(),
    });
    for team_name in team_names {
        add_team(tournament, division_id, Some(id), team_name.as_ref());
    }
    id
}

pub fn find_team<'a>(tournament: &'a Tournament, name: &str) -> &'a Team {
    let team = tournament.teams.iter().find(|team| team.name == name);
    team.unwrap_or_else(|| panic!("no team has name {name:?}"))
}

/// Adds an unscheduled pool game between two named teams.
pub fn add_pool_game(tournament: &mut Tournament, home_name: &str, away_name: &str) -> GameId {
    let home = find_team(tournament, home_name);
    let away = find_team(tournament, away_name);
    let id = GameId::derive(tournament.event.id.0, &tournament.games.len().to_string());
    let pool_id = home.pool_id.filter(|_| home.pool_id == away.pool_id);
    let game = Game::new(
        id,
        home.division_id,
        GameStage::Pool { pool_id },
        Participant::from_team(home.id),
        Participant::from_team(away.id),
    );
    tournament.games.push(game);
    id
}

/// Stores a confirmed result without applying any rule.
pub fn set_final_score(tournament: &mut Tournament, game_id: GameId, home_runs: u8, away_runs: u8) {
    let game = tournament.get_game_mut(game_id).unwrap();
    game.status = GameStatus::Final;
    game.score = Some(Score::new(home_runs, away_runs, ScoreAuthor::Director));
}

/// Parses a wall-clock time at the venue, such as "2027-06-12 08:00".
pub fn parse_venue_time(text: &str) -> Timestamp {
    let date_time: DateTime = text.parse().unwrap();
    date_time.in_tz(TIME_ZONE).unwrap().timestamp()
}

/// Stores a time slot without applying any rule.
pub fn set_time_slot(
    tournament: &mut Tournament,
    game_id: GameId,
    field_index: usize,
    start: &str,
) {
    let field_id = tournament.event.venue.fields[field_index].id;
    tournament.get_game_mut(game_id).unwrap().time_slot = Some(TimeSlot {
        field_id,
        start: parse_venue_time(start),
    });
}
