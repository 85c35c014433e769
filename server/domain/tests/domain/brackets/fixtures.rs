//! Builders for divisions with brackets. Team "B2" finishes second in Pool B; "S3" is seed 3.

use homestand_domain::brackets::{self, advance_teams, format_slot_label, get_bracket_position};
use homestand_domain::model::*;
use homestand_domain::placings::propose_placings;
use itertools::Itertools;

use crate::fixtures::*;

pub const SINGLE_ELIMINATION: BracketFormat = BracketFormat::SingleElimination {
    has_third_place_game: false,
};
pub const WITH_THIRD_PLACE: BracketFormat = BracketFormat::SingleElimination {
    has_third_place_game: true,
};
pub const DOUBLE_ELIMINATION: BracketFormat = BracketFormat::DoubleElimination;
pub const FORMATS: [BracketFormat; 3] = [SINGLE_ELIMINATION, WITH_THIRD_PLACE, DOUBLE_ELIMINATION];

/// Returns an event in progress with one division, its pools and their unplayed round robins.
pub fn build_pooled_division(pool_sizes: &[usize]) -> Tournament {
    let mut tournament = build_tournament(3);
    tournament.event.state = EventState::InProgress;
    let division_id = add_division(&mut tournament, "12U");
    for (letter, size) in ('A'..).zip(pool_sizes) {
        let names = (1..=*size)
            .map(|rank| format!("{letter}{rank}"))
            .collect_vec();
        add_pool(
            &mut tournament,
            division_id,
            &format!("Pool {letter}"),
            &names,
        );
        for (index, home) in names.iter().enumerate() {
            for away in &names[index + 1..] {
                add_pool_game(&mut tournament, home, away);
            }
        }
    }
    tournament
}

/// Returns a pooled division with the games of one tier, "Gold".
pub fn build_pooled_bracket(pool_sizes: &[usize], seeding: TierSeeding) -> Tournament {
    let mut tournament = build_pooled_division(pool_sizes);
    add_tier(&mut tournament, "Gold", seeding);
    generate_games(&mut tournament);
    tournament
}

/// Returns a division without pools, with the games of one tier, "Gold".
pub fn build_seeded_bracket(team_count: usize, format: BracketFormat) -> Tournament {
    let mut tournament = build_pooled_division(&[]);
    let division_id = tournament.divisions[0].id;
    let team_ids = (1..=team_count)
        .map(|seed| add_team(&mut tournament, division_id, None, &format!("S{seed}")))
        .collect();
    add_tier(&mut tournament, "Gold", TierSeeding::SeedOrder { team_ids }).format = format;
    generate_games(&mut tournament);
    tournament
}

pub fn seed_by_pool_ranks(pool_ranks: &[u8]) -> TierSeeding {
    TierSeeding::PoolRanks {
        pool_ranks: pool_ranks.to_vec(),
        is_ordered_by_record: false,
    }
}

pub fn seed_by_overall_ranks(first_rank: u16, last_rank: u16) -> TierSeeding {
    TierSeeding::OverallRanks {
        first_rank,
        last_rank,
    }
}

pub fn build_tier(tournament: &Tournament, name: &str, seeding: TierSeeding) -> Tier {
    let division_id = tournament.divisions[0].id;
    Tier {
        id: TierId::derive(division_id.0, name),
        division_id,
        name: name.into(),
        size: None,
        seeding,
        format: SINGLE_ELIMINATION,
    }
}

pub fn add_tier<'a>(
    tournament: &'a mut Tournament,
    name: &str,
    seeding: TierSeeding,
) -> &'a mut Tier {
    let tier = build_tier(tournament, name, seeding);
    brackets::add_tier(tournament, tier).unwrap();
    tournament.tiers.last_mut().unwrap()
}

pub fn generate_games(tournament: &mut Tournament) {
    let games = brackets::generate_missing_games(tournament).unwrap();
    tournament.games.extend(games);
}

/// Confirms every open pool game whose teams' names start with `prefix`. The lower number wins,
/// and later pools allow more runs, so equal finishers rank in pool order.
pub fn play_pool_games(tournament: &mut Tournament, prefix: &str) {
    for game in tournament.games.clone() {
        let home_name = describe_side(tournament, &game.home);
        if game.is_pool_game() && !game.is_complete() && home_name.starts_with(prefix) {
            let pool_index = home_name.as_bytes()[0] - b'A';
            set_final_score(tournament, game.id, pool_index + 1, pool_index);
        }
    }
    advance_teams(tournament, None).unwrap();
}

/// Stores a confirmed pool result without advancing teams.
pub fn set_pool_result(tournament: &mut Tournament, matchup: &str, home_runs: u8, away_runs: u8) {
    let game = tournament
        .games
        .iter()
        .find(|game| game.is_pool_game() && describe_matchup(tournament, game) == matchup);
    set_final_score(tournament, game.unwrap().id, home_runs, away_runs);
}

/// Returns the first game that has `label`.
pub fn find_game<'a>(tournament: &'a Tournament, label: &str) -> &'a Game {
    tournament
        .games
        .iter()
        .find(|game| {
            get_bracket_position(game).is_some_and(|position| position.format_label() == label)
        })
        .unwrap_or_else(|| panic!("no game has label {label:?}"))
}

pub fn find_game_mut<'a>(tournament: &'a mut Tournament, label: &str) -> &'a mut Game {
    let game_id = find_game(tournament, label).id;
    tournament.get_game_mut(game_id).unwrap()
}

/// Stores a confirmed bracket result without advancing teams.
pub fn set_bracket_result(tournament: &mut Tournament, label: &str, home_runs: u8, away_runs: u8) {
    let game_id = find_game(tournament, label).id;
    set_final_score(tournament, game_id, home_runs, away_runs);
}

/// Confirms a win for the team named `winner`, and advances teams.
pub fn play_game(tournament: &mut Tournament, label: &str, winner: &str) {
    let winning_side = find_game(tournament, label).find_side(find_team(tournament, winner).id);
    match winning_side.unwrap_or_else(|| panic!("{winner} is not in game {label}")) {
        Side::Home => set_bracket_result(tournament, label, 6, 4),
        Side::Away => set_bracket_result(tournament, label, 4, 6),
    }
    advance_teams(tournament, None).unwrap();
}

/// Plays bracket games until none is playable.
pub fn play_bracket(tournament: &mut Tournament, mut is_home_win: impl FnMut() -> bool) {
    loop {
        let playable_ids = tournament
            .games
            .iter()
            .filter(|game| !game.is_pool_game() && game.has_both_teams() && !game.is_complete())
            .map(|game| game.id)
            .collect_vec();
        if playable_ids.is_empty() {
            return;
        }
        for game_id in playable_ids {
            set_final_score(tournament, game_id, if is_home_win() { 2 } else { 0 }, 1);
        }
        advance_teams(tournament, None).unwrap();
    }
}

pub fn mark_withdrawn(tournament: &mut Tournament, name: &str) {
    let team_id = find_team(tournament, name).id;
    tournament.get_team_mut(team_id).unwrap().is_withdrawn = true;
}

/// Returns a text such as "S1 v Winner of W1-1".
pub fn describe_game(tournament: &Tournament, label: &str) -> String {
    describe_matchup(tournament, find_game(tournament, label))
}

/// Returns a line such as "W2-1: S1 v Winner of W1-1" for each bracket game.
pub fn describe_bracket(tournament: &Tournament) -> Vec<String> {
    tournament
        .games
        .iter()
        .filter_map(|game| {
            let label = get_bracket_position(game)?.format_label();
            Some(format!("{label}: {}", describe_matchup(tournament, game)))
        })
        .collect()
}

/// Returns "1 S1" for a decided placing and "1 S1?" for a suggestion.
pub fn describe_proposal(tournament: &Tournament) -> Vec<String> {
    let groups = propose_placings(tournament).unwrap();
    groups
        .iter()
        .flat_map(|group| &group.placings)
        .map(|placing| {
            let name = &tournament.get_team(placing.team_id).unwrap().name;
            let suffix = if placing.is_decided { "" } else { "?" };
            format!("{} {name}{suffix}", placing.rank)
        })
        .collect()
}

fn describe_matchup(tournament: &Tournament, game: &Game) -> String {
    [&game.home, &game.away]
        .map(|side| describe_side(tournament, side))
        .join(" v ")
}

fn describe_side(tournament: &Tournament, participant: &Participant) -> String {
    match participant.team_id {
        Some(team_id) => tournament.get_team(team_id).unwrap().name.clone(),
        None => format_slot_label(tournament, participant.bracket_slot.as_ref().unwrap()),
    }
}
