//! Applies one tiebreaker step to one tied group.

use std::collections::HashSet;

use itertools::Itertools;

use super::context::RankingContext;
use super::criteria::{Measurement, get_sort_factor, measure_results};
use super::head_to_head::{HeadToHeadMethod, list_compared_games, select_head_to_head_method};
use super::innings::find_assumed_innings;
use super::results::GameResult;
use super::{ComparedTeam, Comparison, ComparisonOutcome, RulingMethod, TeamRecord};
use crate::model::TeamId;
use crate::rules::{CriterionKind, GameScope, Separation};

/// Two or more teams that compete for consecutive ranks, and the step to apply next.
pub(super) struct TiedGroup {
    pub team_ids: Vec<TeamId>,
    pub first_rank: u16,
    pub step_index: usize,
}

/// `is_complete` says whether the games of the whole ranking are complete; rulings wait for that.
pub(super) fn compare_teams(
    context: &RankingContext,
    group: &TiedGroup,
    is_complete: bool,
) -> Comparison {
    let step = context.procedure.steps[group.step_index];
    let kind = step.criterion.get_kind();
    let scope = match kind {
        CriterionKind::HeadToHead => GameScope::AmongTiedTeams,
        _ => step.game_scope.unwrap_or_default(),
    };
    let tied_team_ids: HashSet<TeamId> = group.team_ids.iter().copied().collect();
    let selected_results = group
        .team_ids
        .iter()
        .map(|team_id| context.select_results(*team_id, scope, &tied_team_ids))
        .collect_vec();
    let results_by_team = selected_results.iter().map(Vec::as_slice).collect_vec();

    let teams = group.team_ids.iter().zip(&results_by_team);
    let mut comparison = Comparison {
        step,
        step_index: group.step_index,
        first_rank: group.first_rank,
        outcome: ComparisonOutcome::Equal,
        teams: teams
            .map(|(team_id, results)| ComparedTeam {
                team_id: *team_id,
                rank: group.first_rank,
                value: None,
                record: TeamRecord::from_results(results),
                out_count: None,
            })
            .collect(),
        games: Vec::new(),
        assumed_innings: None,
        ruling_method: None,
    };
    match kind {
        CriterionKind::HeadToHead => apply_head_to_head(&mut comparison, context, &results_by_team),
        CriterionKind::Record | CriterionKind::Runs => {
            apply_measurements(&mut comparison, context, &results_by_team);
        }
        CriterionKind::PerInning => {
            let results = selected_results.iter().flatten();
            comparison.assumed_innings = find_assumed_innings(results, context.regulation_innings);
            apply_measurements(&mut comparison, context, &results_by_team);
        }
        CriterionKind::ExternalData | CriterionKind::Final => {
            apply_ruling(&mut comparison, context, group, is_complete);
        }
    }
    comparison
}

fn apply_head_to_head(
    comparison: &mut Comparison,
    context: &RankingContext,
    results_by_team: &[&[GameResult]],
) {
    comparison.games = list_compared_games(results_by_team);
    let rule = comparison.step.multi_team_rule.unwrap_or_default();
    match select_head_to_head_method(rule, results_by_team) {
        HeadToHeadMethod::CompareRecords => {
            apply_measurements(comparison, context, results_by_team)
        }
        HeadToHeadMethod::SeparateWinner(winner_id) => {
            let teams = comparison.teams.iter();
            let sort_keys = teams.map(|team| team.team_id != winner_id).collect();
            partition_teams(comparison, sort_keys, Separation::BestTeam);
        }
        HeadToHeadMethod::Skip(outcome) => comparison.outcome = outcome,
    }
}

fn apply_measurements(
    comparison: &mut Comparison,
    context: &RankingContext,
    results_by_team: &[&[GameResult]],
) {
    let measurements: Option<Vec<Measurement>> = results_by_team
        .iter()
        .map(|results| measure_results(&comparison.step, results, context.regulation_innings))
        .collect();
    let Some(measurements) = measurements else {
        comparison.outcome = ComparisonOutcome::MissingGames;
        return;
    };
    let sort_factor = get_sort_factor(comparison.step.criterion);
    let mut sort_keys = Vec::new();
    for (team, Measurement { value, out_count }) in comparison.teams.iter_mut().zip(measurements) {
        team.value = Some(*value.numer() as f64 / *value.denom() as f64);
        team.out_count = out_count;
        sort_keys.push(value * sort_factor);
    }
    partition_teams(comparison, sort_keys, context.procedure.separation);
}

fn apply_ruling(
    comparison: &mut Comparison,
    context: &RankingContext,
    group: &TiedGroup,
    is_complete: bool,
) {
    let mut rulings = context.rulings.iter();
    let ruling =
        rulings.find(|ruling| ruling.matches_tie(comparison.step.criterion, &group.team_ids));
    comparison.ruling_method = ruling.map(|ruling| ruling.method);
    match ruling {
        None if is_complete => comparison.outcome = ComparisonOutcome::RulingRequired,
        None => comparison.outcome = ComparisonOutcome::RulingDeferred,
        Some(ruling) if ruling.method == RulingMethod::Skipped => {
            comparison.outcome = ComparisonOutcome::SkippedByDirector;
        }
        Some(ruling) => {
            let find_index = |team_id| ruling.team_ids.iter().position(|id| id == team_id);
            let sort_keys = group.team_ids.iter().map(find_index).collect();
            partition_teams(comparison, sort_keys, Separation::WholeGroup);
        }
    }
}

/// Orders the teams by ascending `sort_keys`, one per team, and assigns their ranks.
fn partition_teams<Key: Ord + Copy>(
    comparison: &mut Comparison,
    sort_keys: Vec<Key>,
    separation: Separation,
) {
    let sorted_keys = sort_keys.iter().copied().sorted().collect_vec();
    let best_count = sorted_keys.partition_point(|key| *key == sorted_keys[0]);
    if best_count == sorted_keys.len() {
        return;
    }
    comparison.outcome = ComparisonOutcome::Separated;
    let teams = std::mem::take(&mut comparison.teams)
        .into_iter()
        .zip(sort_keys);
    for (mut team, sort_key) in teams.sorted_by_key(|(_, sort_key)| *sort_key) {
        let better_count = sorted_keys.partition_point(|key| *key < sort_key);
        let rank_offset = match separation {
            Separation::WholeGroup => better_count,
            Separation::BestTeam => better_count.min(best_count),
        };
        team.rank += rank_offset as u16;
        comparison.teams.push(team);
    }
}
