//! Director rulings: coin flips, and steps whose data the app does not hold.

use itertools::Itertools;
use rand::SeedableRng;
use rand::seq::SliceRandom;
use rand_pcg::Pcg64;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Comparison, ComparisonOutcome, compute_division_standings};
use crate::errors::{DomainResult, RulesError};
use crate::model::{DivisionId, PoolId, TeamId, Tournament};
use crate::rules::Criterion;

/// A stored decision. It applies only while exactly these teams are tied at this criterion.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ruling {
    pub division_id: DivisionId,
    pub criterion: Criterion,
    /// Best first, unless `method` is `skipped`.
    pub team_ids: Vec<TeamId>,
    pub method: RulingMethod,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RulingMethod {
    /// The director entered the order.
    Recorded,
    /// The server drew the order. Such a ruling can never be replaced.
    RandomDraw,
    /// The director passed the tie to the next step.
    Skipped,
}

/// A tie that has reached a step which needs a ruling.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RulingCase {
    pub division_id: DivisionId,
    /// Null for a tie across pools.
    #[schema(required)]
    pub pool_id: Option<PoolId>,
    /// For a tie between equal finishers of different pools, their rank in those pools.
    #[schema(required)]
    pub pool_rank: Option<u8>,
    /// The best rank that the teams compete for.
    pub first_rank: u16,
    pub criterion: Criterion,
    /// In ruled order once there is one.
    pub team_ids: Vec<TeamId>,
    pub can_skip: bool,
    /// Null while the ruling is pending.
    #[schema(required)]
    pub method: Option<RulingMethod>,
}

impl Ruling {
    pub(super) fn matches_tie(&self, criterion: Criterion, team_ids: &[TeamId]) -> bool {
        self.criterion == criterion
            && self.team_ids.len() == team_ids.len()
            && self.team_ids.iter().sorted().eq(team_ids.iter().sorted())
    }
}

/// Lists the pending and the decided cases of every division.
pub fn list_ruling_cases(tournament: &Tournament) -> Vec<RulingCase> {
    let divisions = tournament.divisions.iter();
    divisions
        .flat_map(|division| list_division_cases(tournament, division.id))
        .collect()
}

pub fn list_pending_rulings(tournament: &Tournament) -> Vec<RulingCase> {
    let mut cases = list_ruling_cases(tournament);
    cases.retain(|case| case.method.is_none());
    cases
}

/// Stores `ruling`, replacing an earlier one on the same tie. For a random draw, `random_seed`
/// determines the order.
pub fn record_ruling(
    tournament: &mut Tournament,
    mut ruling: Ruling,
    random_seed: u64,
) -> DomainResult<()> {
    tournament.get_division(ruling.division_id)?;
    let cases = list_division_cases(tournament, ruling.division_id);
    let team_ids = ruling.team_ids.clone();
    let Some(case) = cases
        .iter()
        .find(|case| ruling.matches_tie(case.criterion, &case.team_ids))
    else {
        return Err(RulesError::StaleRuling { team_ids }.into());
    };
    let Ruling {
        criterion, method, ..
    } = ruling;
    let is_random_draw = method == RulingMethod::RandomDraw;
    if case
        .method
        .is_some_and(|stored| is_random_draw || stored == RulingMethod::RandomDraw)
    {
        return Err(RulesError::RulingAlreadyRecorded { team_ids }.into());
    }
    let is_method_allowed = match method {
        RulingMethod::Recorded => true,
        RulingMethod::RandomDraw => criterion.is_final(),
        RulingMethod::Skipped => case.can_skip,
    };
    if !is_method_allowed {
        return Err(RulesError::RulingMethodNotAllowed { criterion, method }.into());
    }
    if is_random_draw {
        ruling
            .team_ids
            .shuffle(&mut Pcg64::seed_from_u64(random_seed));
    }
    tournament
        .rulings
        .retain(|stored| !stored.matches_tie(criterion, &team_ids));
    tournament.rulings.push(ruling);
    Ok(())
}

/// A tie across pools is a case only if one of its ranks fills a bracket slot.
fn list_division_cases(tournament: &Tournament, division_id: DivisionId) -> Vec<RulingCase> {
    let standings = compute_division_standings(tournament, division_id);
    let mut cases = Vec::new();
    for pool in &standings.pools {
        for comparison in &pool.ranking.comparisons {
            cases.extend(build_case(
                comparison,
                division_id,
                Some(pool.pool_id),
                None,
            ));
        }
    }
    for entry in &standings.cross_pool_rankings {
        for comparison in &entry.ranking.comparisons {
            let mut ranks = (comparison.first_rank..).take(comparison.teams.len());
            if ranks.any(|rank| entry.seeded_ranks.contains(&rank)) {
                cases.extend(build_case(comparison, division_id, None, entry.pool_rank));
            }
        }
    }
    // Poolmates can be tied in the overall ranking too; one ruling decides both ties.
    cases
        .into_iter()
        .unique_by(|case| {
            (
                case.criterion,
                case.team_ids.iter().copied().sorted().collect_vec(),
            )
        })
        .collect()
}

fn build_case(
    comparison: &Comparison,
    division_id: DivisionId,
    pool_id: Option<PoolId>,
    pool_rank: Option<u8>,
) -> Option<RulingCase> {
    let is_pending = comparison.outcome == ComparisonOutcome::RulingRequired;
    (is_pending || comparison.ruling_method.is_some()).then(|| RulingCase {
        division_id,
        pool_id,
        pool_rank,
        first_rank: comparison.first_rank,
        criterion: comparison.step.criterion,
        team_ids: comparison.teams.iter().map(|team| team.team_id).collect(),
        can_skip: !comparison.step.criterion.is_final(),
        method: comparison.ruling_method,
    })
}
