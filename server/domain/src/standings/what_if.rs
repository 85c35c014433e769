//! The standings and first bracket games that hypothetical scores would produce.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Ranking, StandingsRow, rank_teams};
use crate::brackets::{CorrectionPolicy, advance_teams, get_bracket_position, iter_slots};
use crate::errors::{DomainResult, RulesError};
use crate::limits::check_range;
use crate::model::{
    Game, GameId, GameStatus, PoolId, Score, ScoreAuthor, SlotSource, TeamId, Tournament,
};
use crate::results::MAX_RUNS;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HypotheticalScore {
    pub game_id: GameId,
    pub home_runs: u8,
    pub away_runs: u8,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Projection {
    pub ranking: Ranking,
    /// One per row of `ranking`; empty when the division has no bracket games.
    pub bracket_entries: Vec<ProjectedEntry>,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct ProjectedEntry {
    pub team_id: TeamId,
    pub status: QualificationStatus,
    /// Present exactly when `status` is `Qualified`.
    pub first_game: Option<Game>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QualificationStatus {
    Qualified,
    Eliminated,
    AwaitingPoolGames,
    AwaitingRuling,
    AwaitingOtherPools,
}

/// Applies `scores` to a copy of `tournament`, in which unconfirmed pool results count as
/// confirmed. A score may be for any unfinished pool game of the pool's division.
pub fn project_pool(
    tournament: &Tournament,
    pool_id: PoolId,
    scores: &[HypotheticalScore],
) -> DomainResult<Projection> {
    let pool = tournament.get_pool(pool_id)?;
    let mut scenario = tournament.clone();
    scenario
        .tiers
        .retain(|tier| tier.division_id == pool.division_id);
    scenario
        .games
        .retain(|game| game.division_id == pool.division_id);
    for game in &mut scenario.games {
        if game.is_pool_game() && game.has_final_score() {
            game.status = GameStatus::Final;
        }
    }
    for score in scores {
        apply_score(&mut scenario, score)?;
    }
    advance_teams(&mut scenario, Some(CorrectionPolicy::KeepAsPlayed))?;

    let team_ids: Vec<TeamId> = scenario
        .iter_pool_teams(pool_id)
        .map(|team| team.id)
        .collect();
    let ranking = rank_teams(&scenario, pool.division_id, &team_ids);
    let bracket_games: Vec<&Game> = scenario
        .games
        .iter()
        .filter(|game| !game.is_pool_game())
        .collect();
    let bracket_entries = if bracket_games.is_empty() {
        Vec::new()
    } else {
        let rows = ranking.rows.iter();
        rows.map(|row| project_entry(&bracket_games, row, ranking.is_complete))
            .collect()
    };
    Ok(Projection {
        ranking,
        bracket_entries,
    })
}

fn apply_score(scenario: &mut Tournament, score: &HypotheticalScore) -> DomainResult<()> {
    let home_runs = check_range("scores.homeRuns", score.home_runs, 0..=MAX_RUNS)?;
    let away_runs = check_range("scores.awayRuns", score.away_runs, 0..=MAX_RUNS)?;
    let game = scenario.get_game_mut(score.game_id)?;
    if !game.is_pool_game() || game.is_complete() {
        return Err(RulesError::GameNotRemaining { game_id: game.id }.into());
    }
    game.status = GameStatus::Final;
    game.score = Some(Score::new(home_runs, away_runs, ScoreAuthor::Director));
    Ok(())
}

fn project_entry(
    bracket_games: &[&Game],
    row: &StandingsRow,
    is_pool_complete: bool,
) -> ProjectedEntry {
    let first_game = bracket_games
        .iter()
        .copied()
        .filter(|game| game.find_side(row.team_id).is_some())
        .min_by_key(|game| get_bracket_position(game));
    let status = if first_game.is_some() {
        QualificationStatus::Qualified
    } else if !is_pool_complete {
        QualificationStatus::AwaitingPoolGames
    } else if row.is_tied {
        QualificationStatus::AwaitingRuling
    } else if bracket_games
        .iter()
        .any(|game| has_open_cross_pool_slot(game, row.rank))
    {
        QualificationStatus::AwaitingOtherPools
    } else {
        QualificationStatus::Eliminated
    };
    ProjectedEntry {
        team_id: row.team_id,
        status,
        first_game: first_game.cloned(),
    }
}

/// True when `game` has an unfilled slot that a team which finished at `rank` can still win.
fn has_open_cross_pool_slot(game: &Game, rank: u16) -> bool {
    iter_slots(game)
        .filter(|(side, _)| game.get_participant(*side).team_id.is_none())
        .any(|(_, slot)| match slot.source {
            SlotSource::RankAcrossPools { pool_rank, .. } => u16::from(pool_rank) == rank,
            SlotSource::OverallRank { .. } => true,
            _ => false,
        })
}
