//! A realistic event of any size, at each phase of its weekend.

use homestand_domain::brackets::advance_teams;
use homestand_domain::model::*;
use homestand_domain::scheduling::PlanInput;
use jiff::civil::date;
use jiff::{SignedDuration, Timestamp};
use serde_json::json;
use uuid::Uuid;

use super::ApiClient;
use crate::fixtures::*;

/// Six pools of four, which feed two tiers of twelve: 58 games.
pub const DIVISION_TEAM_COUNT: usize = 24;
const DIVISION_FIELD_COUNT: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Phase {
    /// A draft without games.
    Setup,
    /// A draft with every game scheduled.
    Planned,
    /// Every pool but the first is complete, and the second is tied throughout.
    PoolPlay,
    /// As `PoolPlay`, with an unconfirmed score in [`Scenario::game`].
    Unconfirmed,
    /// Every game is confirmed.
    Finished,
}

pub struct Scenario {
    /// Every game is scheduled and unplayed. The last field has no game.
    pub planned: Tournament,
    /// A game of the first pool.
    pub game: Game,
    /// One hour before `game`.
    pub now: Timestamp,
}

impl Scenario {
    pub fn new(team_count: usize) -> Self {
        let division_count = team_count / DIVISION_TEAM_COUNT;
        let mut draft = build_tournament(division_count * DIVISION_FIELD_COUNT + 1);
        draft.event.end_date = date(2027, 6, 14);
        let unused_field = draft.event.venue.fields.pop().unwrap();
        for number in 1..=division_count {
            add_full_division(&mut draft, number);
        }

        let input = PlanInput::new(&draft, Timestamp::UNIX_EPOCH).unwrap();
        let plan = input.compute_plan(&|| false).unwrap();
        let mut planned = input.build_tournament(&plan).unwrap();
        planned.event.venue.fields.push(unused_field);
        planned.announcements.push(Announcement {
            id: AnnouncementId(Uuid::new_v4()),
            text: "Awards are at Field 1.".into(),
            send_at: parse_venue_time("2027-06-14 22:00"),
            sent_at: None,
        });
        let is_in_first_pool = |game: &&Game| game.get_pool_id() == Some(planned.pools[0].id);
        let game = planned.games.iter().find(is_in_first_pool).unwrap().clone();
        let now = game.time_slot.unwrap().start - SignedDuration::from_hours(1);
        Self { planned, game, now }
    }

    pub fn build_tournament(&self, phase: Phase) -> Tournament {
        let mut tournament = self.planned.clone();
        if phase == Phase::Setup {
            tournament.games.clear();
        }
        if matches!(phase, Phase::Setup | Phase::Planned) {
            return tournament;
        }
        tournament.event.state = EventState::InProgress;
        let [open_pool_id, tied_pool_id] = [0, 1].map(|index| Some(tournament.pools[index].id));
        play_games(&mut tournament, |game| {
            // The team with the lower id wins, so that no pool is tied by chance.
            let runs = if game.home.team_id < game.away.team_id {
                (7, 3)
            } else {
                (2, 5)
            };
            match game.get_pool_id() {
                _ if phase == Phase::Finished => Some(runs),
                pool_id if pool_id.is_none() || pool_id == open_pool_id => None,
                pool_id if pool_id == tied_pool_id => Some((1, 1)),
                _ => Some(runs),
            }
        });
        if phase == Phase::Unconfirmed {
            let game = tournament.get_game_mut(self.game.id).unwrap();
            game.status = GameStatus::FinalUnconfirmed;
            game.score = Some(Score::new(5, 3, ScoreAuthor::Slip));
        }
        tournament
    }

    /// Returns the token of the slip that can score `self.game`.
    pub async fn fetch_slip_token(&self, owner: &ApiClient) -> String {
        let path = format!("/events/{}/slips", self.planned.event.id);
        let list = owner.get(path).await.expect_success();
        let field_id = json!(self.game.time_slot.unwrap().field_id);
        let mut slips = list["slips"].as_array().unwrap().iter();
        let slip = slips.find(|slip| slip["fieldId"] == field_id).unwrap();
        slip["token"].as_str().unwrap().to_owned()
    }
}

fn add_full_division(tournament: &mut Tournament, number: usize) {
    let division_id = add_division(tournament, &format!("Division {number}"));
    for letter in 'A'..='F' {
        let names =
            ["Hawks", "Owls", "Foxes", "Bears"].map(|name| format!("{name} {letter}{number}"));
        add_pool(tournament, division_id, &format!("Pool {letter}"), &names);
    }
    for (name, pool_ranks) in [("Gold", vec![1, 2]), ("Silver", vec![3, 4])] {
        tournament.tiers.push(Tier {
            id: TierId::derive(division_id.0, name),
            division_id,
            name: name.into(),
            size: None,
            seeding: TierSeeding::PoolRanks {
                pool_ranks,
                is_ordered_by_record: false,
            },
            format: BracketFormat::SingleElimination {
                has_third_place_game: false,
            },
        });
    }
}

/// Confirms the runs that `choose_runs` returns for each playable game, round after round.
fn play_games(tournament: &mut Tournament, choose_runs: impl Fn(&Game) -> Option<(u8, u8)>) {
    loop {
        let results: Vec<_> = tournament
            .games
            .iter()
            .filter(|game| !game.has_started() && game.iter_team_ids().count() == 2)
            .filter_map(|game| Some((game.id, choose_runs(game)?)))
            .collect();
        if results.is_empty() {
            return;
        }
        for (game_id, (home_runs, away_runs)) in results {
            set_final_score(tournament, game_id, home_runs, away_runs);
        }
        advance_teams(tournament, None).unwrap();
    }
}
