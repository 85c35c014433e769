//! Properties of the plans of random events. The checks here do not use the validator.

use homestand_domain::brackets::index_source_games;
use itertools::Itertools;
use jiff::ToSpan;
use jiff::civil::time;
use proptest::{prop_assert_eq, proptest};
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use rand_pcg::Pcg64Mcg;

use super::fixtures::*;
use crate::brackets::fixtures::{DOUBLE_ELIMINATION, SINGLE_ELIMINATION, WITH_THIRD_PLACE};

fn generate_event(seed: u64) -> Tournament {
    let random_source = &mut Pcg64Mcg::seed_from_u64(seed);
    let mut tournament = build_tournament(random_source.random_range(1..=4));
    tournament.event.end_date =
        tournament.event.start_date + random_source.random_range(0..3_i32).days();
    tournament.event.day_end = time(random_source.random_range(13..=22), 0, 0, 0);
    let field_ids = tournament
        .event
        .venue
        .fields
        .iter()
        .map(|field| field.id)
        .collect_vec();
    for index in 0..random_source.random_range(1..=3) {
        let pool_sizes = [
            random_source.random_range(2..=4),
            random_source.random_range(2..=3),
        ];
        add_pooled_division(&mut tournament, &format!("D{index}"), &pool_sizes);
        let division = &mut tournament.divisions[index];
        division.game_minutes = 15 * random_source.random_range(4..=7);
        division.field_ids = field_ids
            .iter()
            .copied()
            .filter(|_| random_source.random())
            .collect();
    }
    let formats = [SINGLE_ELIMINATION, WITH_THIRD_PLACE, DOUBLE_ELIMINATION];
    add_tier(&mut tournament, "Gold", seed_by_pool_ranks(&[1, 2])).format =
        *formats.choose(random_source).unwrap();
    add_random_constraints(&mut tournament, random_source);
    tournament
}

fn add_random_constraints(tournament: &mut Tournament, random_source: &mut Pcg64Mcg) {
    let mut generate_period = || {
        let hour = random_source.random_range(8..18);
        build_period(&format!("{hour:02}:10"), &format!("{}:40", hour + 3))
    };
    close_first_field(tournament, generate_period());
    add_unavailability(tournament, "D0 A1", generate_period());
    let last_team_name = tournament.teams.last().unwrap().name.clone();
    link_teams(tournament, ["D0 A2", &last_team_name]);
    let event = &mut tournament.event;
    event.constraints.max_consecutive_games = random_source.random_range(1..=3);
    if random_source.random_ratio(1, 3) {
        event.constraints.pool_dates = vec![event.start_date];
        event.constraints.bracket_dates = vec![event.end_date];
    }
}

fn find_period(tournament: &Tournament, game: &Game) -> Option<Period> {
    let start = tournament
        .event
        .venue
        .time_zone
        .to_datetime(game.time_slot?.start);
    let game_minutes = tournament
        .get_division(game.division_id)
        .unwrap()
        .game_minutes;
    Some(Period {
        date: start.date(),
        start: start.time(),
        end: start.time() + i32::from(game_minutes).minutes(),
    })
}

fn are_apart(first: Period, second: Period, gap_minutes: i32) -> bool {
    let gap = gap_minutes.minutes();
    first.date != second.date || first.end + gap <= second.start || second.end + gap <= first.start
}

fn assert_game_satisfies_constraints(tournament: &Tournament, game: &Game, period: Period) {
    let event = &tournament.event;
    let constraints = &event.constraints;
    let division = tournament.get_division(game.division_id).unwrap();
    let field_id = game.time_slot.unwrap().field_id;
    let stage_dates = if game.is_pool_game() {
        &constraints.pool_dates
    } else {
        &constraints.bracket_dates
    };

    assert!((event.start_date..=event.end_date).contains(&period.date));
    assert!(event.day_start <= period.start && period.end <= event.day_end);
    assert_eq!(
        event.day_start.duration_until(period.start).as_mins()
            % i64::from(division.game_minutes + 15),
        0
    );
    assert!(stage_dates.is_empty() || stage_dates.contains(&period.date));
    assert!(division.field_ids.is_empty() || division.field_ids.contains(&field_id));
    for closure in &constraints.field_closures {
        assert!(closure.field_id != field_id || are_apart(closure.period, period, 0));
    }
    for unavailability in &constraints.team_unavailabilities {
        assert!(
            game.find_side(unavailability.team_id).is_none()
                || are_apart(unavailability.period, period, 0)
        );
    }
    for &source_id in &index_source_games(tournament)[&game.id] {
        let source = find_period(tournament, tournament.get_game(source_id).unwrap()).unwrap();
        assert!((source.date, source.end) <= (period.date, period.start));
    }
}

fn assert_satisfies_constraints(tournament: &Tournament) {
    let games = tournament
        .games
        .iter()
        .filter_map(|game| Some((game, find_period(tournament, game)?)))
        .collect_vec();
    let linked_ids = &tournament.event.constraints.team_links[0].team_ids;
    let has_linked_team = |game: &Game| game.iter_team_ids().any(|id| linked_ids.contains(&id));
    for (index, &(game, period)) in games.iter().enumerate() {
        assert_game_satisfies_constraints(tournament, game, period);
        for &(other, other_period) in &games[..index] {
            if game.time_slot.unwrap().field_id == other.time_slot.unwrap().field_id {
                assert!(are_apart(period, other_period, 15));
            }
            let shares_team = game.iter_team_ids().any(|id| other.find_side(id).is_some());
            if shares_team || (has_linked_team(game) && has_linked_team(other)) {
                assert!(are_apart(period, other_period, 0));
            }
        }
    }
}

proptest! {
    #![proptest_config(build_proptest_config(12))]

    #[test]
    fn every_plan_satisfies_every_constraint(seed: u64) {
        assert_satisfies_constraints(&schedule_games(&generate_event(seed)));
    }

    #[test]
    fn a_plan_around_scheduled_games_satisfies_every_constraint(seed: u64) {
        let mut tournament = schedule_games(&generate_event(seed));
        add_pooled_division(&mut tournament, "Late", &[3]);

        assert_satisfies_constraints(&schedule_games(&tournament));
    }

    #[test]
    fn equal_input_gives_an_equal_plan(seed: u64) {
        let [first, second] = [(); 2].map(|()| compute_plan(&generate_event(seed), BEFORE_EVENT));

        prop_assert_eq!(first, second);
    }

    #[test]
    fn apply_stores_exactly_what_the_dry_run_showed(seed: u64) {
        let mut tournament = generate_event(seed);
        let plan = compute_plan(&tournament, BEFORE_EVENT);
        let shown = PlanInput::new(&tournament, BEFORE_EVENT).unwrap().build_tournament(&plan).unwrap();

        apply_plan(&mut tournament, &plan, BEFORE_EVENT + 5.minutes()).unwrap();

        prop_assert_eq!(tournament, shown);
    }
}
