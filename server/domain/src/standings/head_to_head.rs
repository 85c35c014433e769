//! The conditions under which head-to-head applies. Each function takes one list per tied team,
//! holding that team's results against the other tied teams.

use itertools::Itertools;

use super::results::GameResult;
use super::{ComparedGame, ComparisonOutcome};
use crate::model::{Side, TeamId};
use crate::rules::MultiTeamRule;

pub(super) enum HeadToHeadMethod {
    CompareRecords,
    /// Only this team is separated from the group.
    SeparateWinner(TeamId),
    Skip(ComparisonOutcome),
}

pub(super) fn select_head_to_head_method(
    rule: MultiTeamRule,
    results_by_team: &[&[GameResult]],
) -> HeadToHeadMethod {
    let opponent_count = results_by_team.len() - 1;
    let has_met_all = |results: &[GameResult]| {
        results
            .iter()
            .unique_by(|result| result.opponent_id)
            .count()
            == opponent_count
    };
    match rule {
        MultiTeamRule::Skip if opponent_count > 1 => {
            HeadToHeadMethod::Skip(ComparisonOutcome::TooManyTeams)
        }
        MultiTeamRule::DefeatedAllTiedTeams if opponent_count > 1 => results_by_team
            .iter()
            .find(|results| has_met_all(results) && has_won_equal_series(results))
            .map_or(
                HeadToHeadMethod::Skip(ComparisonOutcome::NoTeamDefeatedAll),
                |results| HeadToHeadMethod::SeparateWinner(results[0].team_id),
            ),
        _ if results_by_team.iter().all(|results| has_met_all(results)) => {
            HeadToHeadMethod::CompareRecords
        }
        _ => HeadToHeadMethod::Skip(ComparisonOutcome::NotAllMet),
    }
}

/// True when the team won every game and played each opponent equally often.
fn has_won_equal_series(results: &[GameResult]) -> bool {
    let game_counts = results.iter().counts_by(|result| result.opponent_id);
    results.iter().all(GameResult::is_win) && game_counts.values().all_equal()
}

/// Lists each game once, from its home team's result.
pub(super) fn list_compared_games(results_by_team: &[&[GameResult]]) -> Vec<ComparedGame> {
    let results = results_by_team.iter().copied().flatten();
    results
        .filter(|result| result.side == Side::Home)
        .map(|result| ComparedGame {
            game_id: result.game_id,
            home_team_id: result.team_id,
            away_team_id: result.opponent_id,
            home_runs: result.score.home_runs,
            away_runs: result.score.away_runs,
            forfeited_by: result.score.forfeited_by,
        })
        .collect()
}
