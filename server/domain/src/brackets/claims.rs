//! Checks that the tiers of a division take each team exactly once.

use std::collections::BTreeMap;
use std::mem::discriminant;

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::entrants::{SeedableTeams, TierEntrants, list_entrants};
use crate::limits::Limit;
use crate::model::{DivisionId, SlotSource, TeamId, TierId, TierSeeding, Tournament};

pub(super) const MIN_TIER_SIZE: u8 = 2;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum SeedingIssue {
    #[serde(rename_all = "camelCase")]
    TooSmall { tier_id: TierId, team_count: usize },
    #[serde(rename_all = "camelCase")]
    TooLarge { tier_id: TierId, team_count: usize },
    /// The tiers have different kinds of seeding, so one team could qualify for two of them.
    MixedSeeding,
    #[serde(rename_all = "camelCase")]
    Overlap {
        entrants: EntrantGroup,
        tier_ids: Vec<TierId>,
    },
    /// No tier takes these teams. This is the only issue that does not block generation.
    Unclaimed { entrants: EntrantGroup },
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum EntrantGroup {
    #[serde(rename_all = "camelCase")]
    PoolRank { pool_rank: u8, team_count: usize },
    #[serde(rename_all = "camelCase")]
    OverallRanks { first_rank: u16, last_rank: u16 },
    #[serde(rename_all = "camelCase")]
    Teams { team_ids: Vec<TeamId> },
}

/// Identifies one team before any result is known.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Claim {
    PoolRank { pool_rank: u8, index: usize },
    OverallRank(u16),
    Team(TeamId),
}

pub fn list_seeding_issues(tournament: &Tournament, division_id: DivisionId) -> Vec<SeedingIssue> {
    let tiers = list_entrants(tournament, division_id);
    let Some(first) = tiers.first() else {
        return Vec::new();
    };
    let mut issues = tiers.iter().filter_map(find_size_issue).collect_vec();
    let mut seeding_kinds = tiers
        .iter()
        .map(|entrants| discriminant(&entrants.tier.seeding));
    if !seeding_kinds.all_equal() {
        issues.push(SeedingIssue::MixedSeeding);
        return issues;
    }

    let seedable = SeedableTeams::new(tournament, division_id);
    let mut tier_ids_by_claim: BTreeMap<Claim, Vec<TierId>> =
        list_all_claims(&first.tier.seeding, &seedable)
            .into_iter()
            .map(|claim| (claim, Vec::new()))
            .collect();
    for entrants in &tiers {
        for claim in entrants
            .sources
            .iter()
            .filter_map(|source| find_claim(source, &seedable))
        {
            tier_ids_by_claim
                .entry(claim)
                .or_default()
                .push(entrants.tier.id);
        }
    }
    for (entrants, tier_ids) in group_claims(tier_ids_by_claim) {
        match tier_ids.len() {
            0 => issues.push(SeedingIssue::Unclaimed { entrants }),
            1 => {}
            _ => issues.push(SeedingIssue::Overlap { entrants, tier_ids }),
        }
    }
    issues
}

pub(super) fn find_size_issue(entrants: &TierEntrants) -> Option<SeedingIssue> {
    let tier_id = entrants.tier.id;
    let team_count = entrants.sources.len();
    if team_count < MIN_TIER_SIZE.into() {
        Some(SeedingIssue::TooSmall {
            tier_id,
            team_count,
        })
    } else if team_count > Limit::TierSize.get_maximum() {
        Some(SeedingIssue::TooLarge {
            tier_id,
            team_count,
        })
    } else {
        None
    }
}

fn list_all_claims(seeding: &TierSeeding, seedable: &SeedableTeams) -> Vec<Claim> {
    match seeding {
        TierSeeding::PoolRanks { .. } => (1..)
            .take(Limit::PoolSize.get_maximum())
            .flat_map(|pool_rank| {
                (0..seedable.list_pools_with_rank(pool_rank).len())
                    .map(move |index| Claim::PoolRank { pool_rank, index })
            })
            .collect(),
        TierSeeding::OverallRanks { .. } => (1..)
            .take(seedable.count_pooled_teams())
            .map(Claim::OverallRank)
            .collect(),
        TierSeeding::SeedOrder { .. } => seedable
            .teams
            .iter()
            .map(|team| Claim::Team(team.id))
            .collect(),
    }
}

fn find_claim(source: &SlotSource, seedable: &SeedableTeams) -> Option<Claim> {
    match *source {
        SlotSource::PoolRank { pool_id, rank } => {
            let pool_ids = seedable.list_pools_with_rank(rank);
            Some(Claim::PoolRank {
                pool_rank: rank,
                index: pool_ids.iter().position(|id| *id == pool_id)?,
            })
        }
        SlotSource::RankAcrossPools { pool_rank, rank } => Some(Claim::PoolRank {
            pool_rank,
            index: usize::from(rank) - 1,
        }),
        SlotSource::OverallRank { rank } => Some(Claim::OverallRank(rank)),
        SlotSource::Team { team_id } => Some(Claim::Team(team_id)),
        SlotSource::WinnerOf { .. } | SlotSource::LoserOf { .. } => None,
    }
}

/// Merges adjacent claims that have the same tiers.
fn group_claims(
    tier_ids_by_claim: BTreeMap<Claim, Vec<TierId>>,
) -> Vec<(EntrantGroup, Vec<TierId>)> {
    let mut groups: Vec<(EntrantGroup, Vec<TierId>)> = Vec::new();
    for (claim, tier_ids) in tier_ids_by_claim {
        let is_merged = groups.last_mut().is_some_and(|(group, group_tier_ids)| {
            *group_tier_ids == tier_ids && group.try_add(claim)
        });
        if !is_merged {
            groups.push((EntrantGroup::from_claim(claim), tier_ids));
        }
    }
    groups
}

impl EntrantGroup {
    fn from_claim(claim: Claim) -> Self {
        match claim {
            Claim::PoolRank { pool_rank, .. } => Self::PoolRank {
                pool_rank,
                team_count: 1,
            },
            Claim::OverallRank(rank) => Self::OverallRanks {
                first_rank: rank,
                last_rank: rank,
            },
            Claim::Team(team_id) => Self::Teams {
                team_ids: vec![team_id],
            },
        }
    }

    /// Returns false if `claim` belongs to another group.
    fn try_add(&mut self, claim: Claim) -> bool {
        match (self, claim) {
            (
                Self::PoolRank {
                    pool_rank,
                    team_count,
                },
                Claim::PoolRank {
                    pool_rank: rank, ..
                },
            ) if *pool_rank == rank => *team_count += 1,
            (Self::OverallRanks { last_rank, .. }, Claim::OverallRank(rank)) => *last_rank = rank,
            (Self::Teams { team_ids }, Claim::Team(team_id)) => team_ids.push(team_id),
            _ => return false,
        }
        true
    }
}
