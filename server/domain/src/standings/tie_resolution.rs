//! Partitions a tied group step by step until each team has a rank or a ruling is missing.

use super::comparison::{TiedGroup, compare_teams};
use super::context::RankingContext;
use super::{ComparedTeam, Comparison, ComparisonOutcome, Ranking, TiebreakerTrace};
use crate::model::TeamId;
use crate::rules::{AfterSeparation, Criterion};

/// Appends the rows of `team_ids`, and the comparisons that order them, to `ranking`.
pub(super) fn resolve_tie(context: &RankingContext, team_ids: Vec<TeamId>, ranking: &mut Ranking) {
    // Each entry holds teams, their next step index and the indexes of their comparisons so far.
    // The best subgroup is on top, so rows are appended in rank order.
    let mut stack = vec![(team_ids, 0, Vec::new())];
    while let Some((team_ids, step_index, mut comparison_indexes)) = stack.pop() {
        if team_ids.len() == 1 {
            append_traced_rows(context, &team_ids, comparison_indexes, ranking);
            continue;
        }
        let group = TiedGroup {
            team_ids,
            first_rank: ranking.get_next_rank(),
            step_index,
        };
        let comparison = compare_teams(context, &group, ranking.is_complete);
        comparison_indexes.push(ranking.comparisons.len());
        ranking.comparisons.push(comparison.clone());

        match comparison.outcome {
            ComparisonOutcome::Separated => {
                for subgroup in comparison
                    .teams
                    .chunk_by(|left, right| left.rank == right.rank)
                    .rev()
                {
                    let team_ids = subgroup.iter().map(|team| team.team_id).collect();
                    let step_index = select_next_step_index(context, &comparison, subgroup);
                    stack.push((team_ids, step_index, comparison_indexes.clone()));
                }
            }
            ComparisonOutcome::RulingRequired | ComparisonOutcome::RulingDeferred => {
                append_traced_rows(context, &group.team_ids, comparison_indexes, ranking);
            }
            // The final step always has one of the outcomes above, so a next step exists.
            _ => stack.push((group.team_ids, step_index + 1, comparison_indexes)),
        }
    }
}

fn select_next_step_index(
    context: &RankingContext,
    comparison: &Comparison,
    subgroup: &[ComparedTeam],
) -> usize {
    match context.procedure.after_separation {
        AfterSeparation::Restart => 0,
        AfterSeparation::RestartWithTwoTeams if subgroup.len() == 2 => 0,
        _ if has_equal_values(subgroup) => comparison.step_index + 1,
        // The step separated only the best team and has not yet ordered these.
        _ => comparison.step_index,
    }
}

fn has_equal_values(teams: &[ComparedTeam]) -> bool {
    teams
        .iter()
        .all(|team| team.value.is_some() && team.value == teams[0].value)
}

fn append_traced_rows(
    context: &RankingContext,
    team_ids: &[TeamId],
    comparison_indexes: Vec<usize>,
    ranking: &mut Ranking,
) {
    let get_criterion = |index: &usize| -> Criterion { ranking.comparisons[*index].step.criterion };
    let criterion = comparison_indexes.last().map(get_criterion);
    let trace = criterion.map(|criterion| TiebreakerTrace {
        criterion,
        comparison_indexes,
    });
    ranking.append_rows(context, team_ids, trace);
}
