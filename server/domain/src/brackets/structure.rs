//! Builds the games of one tier with plain seeding.
//!
//! The bracket is padded with byes to a power of two. A pairing with a bye creates no game: the
//! other entrant moves on, and the bye takes the loser's path.

use itertools::Itertools;

use crate::model::{
    BracketFormat, BracketPosition, BracketSection, BracketSlot, Game, GameId, GameStage,
    Participant, SlotSource, Tier,
};

/// `None` is a bye.
type Entrant = Option<BracketSlot>;

#[derive(Default)]
struct RoundOutcome {
    winners: Vec<Entrant>,
    losers: Vec<Entrant>,
}

struct BracketBuilder<'a> {
    tier: &'a Tier,
    games: Vec<Game>,
    winners_round_count: u8,
    losers_round_count: u8,
}

/// Returns the games for `sources`, which holds 2 to 64 seeds. Each game follows its sources.
pub(super) fn build_bracket(tier: &Tier, sources: &[SlotSource]) -> Vec<Game> {
    let mut builder = BracketBuilder {
        tier,
        games: Vec::new(),
        winners_round_count: 0,
        losers_round_count: 0,
    };
    let entrants = list_seed_order(sources.len())
        .into_iter()
        .map(|seed| {
            let source = sources.get(usize::from(seed) - 1)?;
            Some(BracketSlot {
                source: source.clone(),
                source_position: None,
                seed: Some(seed),
                is_locked: false,
                is_swapped: false,
            })
        })
        .collect();
    match tier.format {
        BracketFormat::SingleElimination {
            has_third_place_game,
        } => builder.add_single_elimination(entrants, has_third_place_game),
        BracketFormat::DoubleElimination => builder.add_double_elimination(entrants),
    }
    builder.games
}

/// Returns the seeds from the top of the bracket to the bottom: 1, 8, 4, 5, 2, 7, 3, 6.
fn list_seed_order(team_count: usize) -> Vec<u8> {
    let mut seeds = vec![1];
    let mut bracket_size: u8 = 1;
    while seeds.len() < team_count {
        bracket_size *= 2;
        seeds = seeds
            .into_iter()
            .flat_map(|seed| [seed, bracket_size + 1 - seed])
            .collect();
    }
    seeds
}

fn build_result_slot(source: SlotSource, source_position: BracketPosition) -> Entrant {
    Some(BracketSlot {
        source,
        source_position: Some(source_position),
        seed: None,
        is_locked: false,
        is_swapped: false,
    })
}

/// Reorders the losers of a winners' round, differently in each round, to delay rematches.
fn reorder_losers(losers: &mut [Entrant], round_index: usize) {
    if round_index % 4 < 2 {
        losers.reverse();
    }
    if matches!(round_index % 4, 1 | 2) {
        losers.rotate_left(losers.len() / 2);
    }
}

impl BracketBuilder<'_> {
    fn add_single_elimination(&mut self, entrants: Vec<Entrant>, has_third_place_game: bool) {
        let mut outcome = RoundOutcome {
            winners: entrants,
            losers: Vec::new(),
        };
        while outcome.winners.len() > 2 {
            outcome = self.add_round(BracketSection::Winners, outcome.winners);
        }
        if has_third_place_game {
            self.add_round(BracketSection::ThirdPlace, outcome.losers);
        }
        self.add_round(BracketSection::Final, outcome.winners);
    }

    fn add_double_elimination(&mut self, entrants: Vec<Entrant>) {
        let first_round = self.add_round(BracketSection::Winners, entrants);
        let (mut unbeaten, mut once_beaten) = (first_round.winners, first_round.losers);
        let mut round_index = 0;
        while unbeaten.len() > 1 {
            let mut outcome = self.add_round(BracketSection::Winners, unbeaten);
            reorder_losers(&mut outcome.losers, round_index);
            once_beaten = self.add_round(BracketSection::Losers, once_beaten).winners;
            let merged = outcome.losers.into_iter().interleave(once_beaten).collect();
            once_beaten = self.add_round(BracketSection::Losers, merged).winners;
            unbeaten = outcome.winners;
            round_index += 1;
        }
        let first_final = self.add_round(BracketSection::Final, [unbeaten, once_beaten].concat());
        let finalists = [first_final.losers, first_final.winners].concat();
        self.add_round(BracketSection::IfNecessaryFinal, finalists);
    }

    /// Pairs adjacent `entrants`. A round that consists only of byes takes no round number.
    fn add_round(&mut self, section: BracketSection, entrants: Vec<Entrant>) -> RoundOutcome {
        let mut position = BracketPosition {
            section,
            round: *self.get_round_count_mut(section) + 1,
            number: 0,
        };
        let mut outcome = RoundOutcome::default();
        for pair in entrants.into_iter().tuples() {
            let (winner, loser) = match pair {
                (Some(home), Some(away)) => {
                    position.number += 1;
                    *self.get_round_count_mut(section) = position.round;
                    let game_id = self.add_game(position, home, away);
                    (
                        build_result_slot(SlotSource::WinnerOf { game_id }, position),
                        build_result_slot(SlotSource::LoserOf { game_id }, position),
                    )
                }
                (home, away) => (home.or(away), None),
            };
            outcome.winners.push(winner);
            outcome.losers.push(loser);
        }
        outcome
    }

    fn add_game(
        &mut self,
        position: BracketPosition,
        home: BracketSlot,
        away: BracketSlot,
    ) -> GameId {
        let tier_id = self.tier.id;
        let id = GameId::derive(tier_id.0, &position.format_label());
        self.games.push(Game::new(
            id,
            self.tier.division_id,
            GameStage::Bracket { tier_id, position },
            Participant::from_bracket_slot(home),
            Participant::from_bracket_slot(away),
        ));
        id
    }

    fn get_round_count_mut(&mut self, section: BracketSection) -> &mut u8 {
        match section {
            BracketSection::Losers | BracketSection::ThirdPlace => &mut self.losers_round_count,
            _ => &mut self.winners_round_count,
        }
    }
}
