//! Generates the games of tiers that have none.

use std::collections::HashSet;

use super::claims::{SeedingIssue, find_size_issue, list_seeding_issues};
use super::entrants::{TierEntrants, list_entrants};
use super::poolmates::{TeamIndex, separate_poolmates};
use super::structure::build_bracket;
use crate::errors::{BracketError, DomainResult};
use crate::limits::Limit;
use crate::model::{DivisionId, Game, SlotSource, TierId, Tournament};

/// Returns unscheduled games for every tier without games. Divisions without teams are skipped.
pub fn generate_missing_games(tournament: &Tournament) -> DomainResult<Vec<Game>> {
    let generated_tier_ids: HashSet<TierId> = tournament
        .games
        .iter()
        .filter_map(Game::get_tier_id)
        .collect();
    let mut games = Vec::new();
    for division in &tournament.divisions {
        let mut tiers = list_entrants(tournament, division.id);
        tiers.retain(|entrants| !generated_tier_ids.contains(&entrants.tier.id));
        if tiers.is_empty() || tournament.iter_division_teams(division.id).next().is_none() {
            continue;
        }
        check_seeding(tournament, division.id)?;
        games.extend(
            tiers
                .iter()
                .flat_map(|entrants| generate_tier_games(tournament, entrants)),
        );
    }
    Ok(games)
}

/// Returns the games of one tier, or none if it has too few or too many entrants.
pub(super) fn generate_tier_games(tournament: &Tournament, entrants: &TierEntrants) -> Vec<Game> {
    if find_size_issue(entrants).is_some() {
        return Vec::new();
    }
    let mut games = build_bracket(entrants.tier, &entrants.sources);
    for participant in games
        .iter_mut()
        .flat_map(|game| [&mut game.home, &mut game.away])
    {
        if let Some(slot) = &participant.bracket_slot
            && let SlotSource::Team { team_id } = slot.source
        {
            participant.team_id = Some(team_id);
        }
    }
    separate_poolmates(games.iter_mut().collect(), &TeamIndex::new(tournament));
    games
}

fn check_seeding(tournament: &Tournament, division_id: DivisionId) -> DomainResult<()> {
    let issues = list_seeding_issues(tournament, division_id);
    let error = issues.into_iter().find_map(|issue| match issue {
        SeedingIssue::TooSmall {
            tier_id,
            team_count,
        } => Some(BracketError::TierTooSmall {
            division_id,
            tier_id,
            team_count,
        }),
        SeedingIssue::TooLarge {
            tier_id,
            team_count,
        } => Some(BracketError::TierTooLarge {
            division_id,
            tier_id,
            team_count,
            maximum: Limit::TierSize.get_maximum(),
        }),
        SeedingIssue::MixedSeeding => Some(BracketError::MixedTierSeeding { division_id }),
        SeedingIssue::Overlap { tier_ids, .. } => Some(BracketError::TiersOverlap {
            division_id,
            tier_ids,
        }),
        SeedingIssue::Unclaimed { .. } => None,
    });
    error.map_or(Ok(()), |error| Err(error.into()))
}
