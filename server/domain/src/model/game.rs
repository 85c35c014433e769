use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    BracketPosition, BracketSlot, DivisionId, FieldId, GameId, PoolId, Score, TeamId, TierId,
};

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Game {
    pub id: GameId,
    pub division_id: DivisionId,
    pub stage: GameStage,
    pub home: Participant,
    pub away: Participant,
    /// `None` while the game is unscheduled or postponed.
    pub time_slot: Option<TimeSlot>,
    /// The time slot that the public saw before the latest move or postponement.
    pub previous_time_slot: Option<TimeSlot>,
    pub status: GameStatus,
    pub score: Option<Score>,
    /// The latest accepted submission of each slip client, oldest first.
    pub slip_sequences: Vec<SlipSequence>,
    /// Set by the storage layer whenever any other field changes.
    pub updated_at: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum GameStage {
    /// `pool_id` is `None` for a cross-pool game.
    Pool { pool_id: Option<PoolId> },
    Bracket {
        tier_id: TierId,
        position: BracketPosition,
    },
}

/// One side of a game.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Participant {
    /// `None` while a bracket slot is unfilled.
    pub team_id: Option<TeamId>,
    /// Present exactly in bracket games.
    pub bracket_slot: Option<BracketSlot>,
    /// False in bracket games and in an extra pool game that does not count for this team.
    pub counts_in_standings: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeSlot {
    pub field_id: FieldId,
    pub start: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GameStatus {
    Scheduled,
    Live,
    FinalUnconfirmed,
    Final,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Side {
    Home,
    Away,
}

/// The position of a submission among all that one slip client has made.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SlipSequence {
    pub client_id: String,
    pub sequence: u64,
}

impl Game {
    /// Creates an unscheduled game without a score.
    pub fn new(
        id: GameId,
        division_id: DivisionId,
        stage: GameStage,
        home: Participant,
        away: Participant,
    ) -> Self {
        Self {
            id,
            division_id,
            stage,
            home,
            away,
            time_slot: None,
            previous_time_slot: None,
            status: GameStatus::Scheduled,
            score: None,
            slip_sequences: Vec::new(),
            updated_at: Timestamp::UNIX_EPOCH,
        }
    }

    pub fn get_participant(&self, side: Side) -> &Participant {
        match side {
            Side::Home => &self.home,
            Side::Away => &self.away,
        }
    }

    pub fn get_participant_mut(&mut self, side: Side) -> &mut Participant {
        match side {
            Side::Home => &mut self.home,
            Side::Away => &mut self.away,
        }
    }

    pub fn iter_team_ids(&self) -> impl Iterator<Item = TeamId> + use<> {
        self.home.team_id.into_iter().chain(self.away.team_id)
    }

    /// Yields both slots of a bracket game, and nothing for a pool game.
    pub fn iter_slots_mut(&mut self) -> impl Iterator<Item = &mut BracketSlot> {
        [&mut self.home.bracket_slot, &mut self.away.bracket_slot]
            .into_iter()
            .flatten()
    }

    pub fn find_side(&self, team_id: TeamId) -> Option<Side> {
        Side::BOTH
            .into_iter()
            .find(|side| self.get_participant(*side).team_id == Some(team_id))
    }

    pub fn get_pool_id(&self) -> Option<PoolId> {
        match self.stage {
            GameStage::Pool { pool_id } => pool_id,
            GameStage::Bracket { .. } => None,
        }
    }

    pub fn get_tier_id(&self) -> Option<TierId> {
        match self.stage {
            GameStage::Pool { .. } => None,
            GameStage::Bracket { tier_id, .. } => Some(tier_id),
        }
    }

    pub fn is_pool_game(&self) -> bool {
        matches!(self.stage, GameStage::Pool { .. })
    }

    pub fn has_both_teams(&self) -> bool {
        self.home.team_id.is_some() && self.away.team_id.is_some()
    }

    /// Includes a suspended game, which is `scheduled` and has a running score.
    pub fn has_started(&self) -> bool {
        match self.status {
            GameStatus::Live | GameStatus::FinalUnconfirmed | GameStatus::Final => true,
            GameStatus::Scheduled => self.score.is_some(),
            GameStatus::Cancelled => false,
        }
    }

    /// True for confirmed and unconfirmed finals.
    pub fn has_final_score(&self) -> bool {
        matches!(
            self.status,
            GameStatus::FinalUnconfirmed | GameStatus::Final
        )
    }

    /// True when the game is confirmed or cancelled.
    pub fn is_complete(&self) -> bool {
        matches!(self.status, GameStatus::Final | GameStatus::Cancelled)
    }
}

impl Participant {
    pub fn from_team(team_id: TeamId) -> Self {
        Self {
            team_id: Some(team_id),
            bracket_slot: None,
            counts_in_standings: true,
        }
    }

    pub fn from_bracket_slot(bracket_slot: BracketSlot) -> Self {
        Self {
            team_id: None,
            bracket_slot: Some(bracket_slot),
            counts_in_standings: false,
        }
    }
}

impl Side {
    pub const BOTH: [Side; 2] = [Side::Home, Side::Away];

    pub fn get_opponent(self) -> Side {
        match self {
            Side::Home => Side::Away,
            Side::Away => Side::Home,
        }
    }
}
