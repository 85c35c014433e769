//! Orders any set of teams of one division: a pool, equal finishers of several pools, or all.

use std::cmp::Reverse;
use std::collections::HashSet;

use itertools::Itertools;
use num_rational::Rational64;
use serde::Serialize;
use utoipa::ToSchema;

use super::context::RankingContext;
use super::tie_resolution::resolve_tie;
use super::{Comparison, TeamRecord, TiebreakerTrace};
use crate::model::{DivisionId, Team, TeamId, Tournament};
use crate::rules::PrimaryOrder;
use crate::text::build_comparison_key;

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ranking {
    /// Best first. A team that withdrew before it had a result has no row.
    pub rows: Vec<StandingsRow>,
    pub comparisons: Vec<Comparison>,
    /// True when every game that counts for these teams is confirmed or cancelled.
    pub is_complete: bool,
    /// True when the rows include an unconfirmed score.
    pub is_provisional: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StandingsRow {
    pub team_id: TeamId,
    pub rank: u16,
    /// True while other teams share `rank`; such teams are listed by name.
    pub is_tied: bool,
    #[serde(flatten)]
    pub record: TeamRecord,
    /// Null when the primary order alone gives the rank.
    #[schema(required)]
    pub tiebreaker: Option<TiebreakerTrace>,
}

/// Ranks `team_ids` on their pool games with the division's tiebreakers.
pub fn rank_teams(
    tournament: &Tournament,
    division_id: DivisionId,
    team_ids: &[TeamId],
) -> Ranking {
    let team_ids: HashSet<&TeamId> = team_ids.iter().collect();
    let teams = tournament
        .iter_division_teams(division_id)
        .filter(|team| team_ids.contains(&team.id));
    build_ranking(&RankingContext::new(tournament, division_id), teams)
}

pub(super) fn build_ranking<'a>(
    context: &RankingContext,
    teams: impl IntoIterator<Item = &'a Team>,
) -> Ranking {
    let team_ids = teams
        .into_iter()
        .filter(|team| !team.is_withdrawn || !context.get_results(team.id).is_empty())
        .sorted_by_cached_key(|team| {
            let primary_key = compute_primary_key(context, team.id);
            (
                Reverse(primary_key),
                build_comparison_key(&team.name),
                team.id,
            )
        })
        .map(|team| team.id)
        .collect_vec();
    let team_games = team_ids
        .iter()
        .filter_map(|team_id| context.games_by_team.get(team_id))
        .collect_vec();
    let awaits_schedule = team_games.len() < team_ids.len() && team_ids.len() > 1;
    let mut ranking = Ranking {
        rows: Vec::new(),
        comparisons: Vec::new(),
        is_complete: !awaits_schedule && !team_games.iter().any(|games| games.has_open_game),
        is_provisional: team_games.iter().any(|games| games.has_unconfirmed_result),
    };

    let groups = team_ids
        .into_iter()
        .chunk_by(|team_id| compute_primary_key(context, *team_id));
    for (key, group) in &groups {
        let group = group.collect_vec();
        if group.len() == 1 || (key.has_no_results && !ranking.is_complete) {
            ranking.append_rows(context, &group, None);
        } else {
            resolve_tie(context, group, &mut ranking);
        }
    }
    ranking
}

/// Greater is better, so a team without results precedes the teams that have only lost.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct PrimaryKey {
    value: Rational64,
    has_no_results: bool,
}

fn compute_primary_key(context: &RankingContext, team_id: TeamId) -> PrimaryKey {
    let record = TeamRecord::from_results(context.get_results(team_id));
    let value = match context.procedure.primary_order {
        PrimaryOrder::WinPercentage => record.compute_win_percentage().unwrap_or_default(),
        PrimaryOrder::Wins => i64::from(record.wins).into(),
        PrimaryOrder::Points {
            win_points,
            tie_points,
        } => {
            let points = record.wins * u32::from(win_points) + record.ties * u32::from(tie_points);
            i64::from(points).into()
        }
    };
    PrimaryKey {
        value,
        has_no_results: record.count_games() == 0,
    }
}

impl Ranking {
    /// Returns the team whose rank is final: the games are complete and no ruling is missing.
    pub fn find_team_at_rank(&self, rank: u16) -> Option<TeamId> {
        let row = self.rows.get(usize::from(rank).checked_sub(1)?)?;
        (self.is_complete && !row.is_tied).then_some(row.team_id)
    }

    pub(super) fn get_next_rank(&self) -> u16 {
        self.rows.len() as u16 + 1
    }

    /// Appends teams that share the next rank.
    pub(super) fn append_rows(
        &mut self,
        context: &RankingContext,
        team_ids: &[TeamId],
        tiebreaker: Option<TiebreakerTrace>,
    ) {
        let rank = self.get_next_rank();
        self.rows
            .extend(team_ids.iter().map(|team_id| StandingsRow {
                team_id: *team_id,
                rank,
                is_tied: team_ids.len() > 1,
                record: TeamRecord::from_results(context.get_results(*team_id)),
                tiebreaker: tiebreaker.clone(),
            }));
    }
}
