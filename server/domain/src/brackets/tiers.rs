//! Adds, edits and deletes tiers.

use itertools::Itertools;

use super::entrants::list_entrants;
use super::generation::generate_tier_games;
use super::queries::{is_played, list_tier_games};
use super::tier_validation::{normalize_entrants, normalize_tier};
use crate::errors::{BracketError, DomainResult, ResourceKind};
use crate::model::{DivisionId, SlotSource, TeamId, Tier, TierId, TierSeeding, Tournament};
use crate::setup::check_unreferenced;

/// Returns seeding by `pool_ranks`. Without ranks or pools, it seeds every team in list order.
pub fn build_default_seeding(
    tournament: &Tournament,
    division_id: DivisionId,
    pool_ranks: Vec<u8>,
) -> TierSeeding {
    if pool_ranks.is_empty() && tournament.iter_division_pools(division_id).next().is_none() {
        let team_ids = tournament
            .iter_division_teams(division_id)
            .map(|team| team.id)
            .collect();
        return TierSeeding::SeedOrder { team_ids };
    }
    TierSeeding::PoolRanks {
        pool_ranks,
        is_ordered_by_record: false,
    }
}

/// Adds `tier` below the other tiers of its division.
pub fn add_tier(tournament: &mut Tournament, tier: Tier) -> DomainResult<()> {
    let tier = normalize_tier(tournament, tier)?;
    tournament.tiers.push(tier);
    Ok(())
}

/// Replaces the tier that has `tier.id`. Only the name can change while the tier has games.
pub fn update_tier(tournament: &mut Tournament, tier: Tier) -> DomainResult<()> {
    let tier = normalize_tier(tournament, tier)?;
    let stored = normalize_tier(tournament, tournament.get_tier(tier.id)?.clone())?;
    if (tier.size, &tier.seeding, tier.format) != (stored.size, &stored.seeding, stored.format) {
        check_unused(tournament, tier.id)?;
    }
    *tournament.get_tier_mut(stored.id)? = tier;
    Ok(())
}

/// Gives a tier the index `order` among the tiers of its division, or the last index.
pub fn move_tier(tournament: &mut Tournament, tier_id: TierId, order: usize) -> DomainResult<()> {
    let tier = tournament.get_tier(tier_id)?.clone();
    let tiers = &mut tournament.tiers;
    tiers.retain(|other| other.id != tier_id);
    let index = tiers
        .iter()
        .positions(|other| other.division_id == tier.division_id)
        .nth(order);
    tiers.insert(index.unwrap_or(tiers.len()), tier);
    Ok(())
}

/// Returns a copy of `tournament` in which `tier` is saved and has newly generated games.
pub fn preview_tier(tournament: &Tournament, mut tier: Tier) -> DomainResult<Tournament> {
    let (tier_id, division_id) = (tier.id, tier.division_id);
    normalize_entrants(tournament, &mut tier)?;
    let mut preview = tournament.clone();
    preview
        .games
        .retain(|game| game.get_tier_id() != Some(tier_id));
    match preview.get_tier_mut(tier_id) {
        Ok(stored) => *stored = tier,
        Err(_) => preview.tiers.push(tier),
    }
    let games = list_entrants(&preview, division_id)
        .iter()
        .filter(|entrants| entrants.tier.id == tier_id)
        .flat_map(|entrants| generate_tier_games(&preview, entrants))
        .collect_vec();
    preview.games.extend(games);
    Ok(preview)
}

pub fn delete_tier(tournament: &mut Tournament, tier_id: TierId) -> DomainResult<()> {
    tournament.get_tier(tier_id)?;
    check_unused(tournament, tier_id)?;
    tournament.tiers.retain(|tier| tier.id != tier_id);
    Ok(())
}

/// Removes the games of a tier in which none has been played, so that it can be generated again.
pub fn discard_tier_games(tournament: &mut Tournament, tier_id: TierId) -> DomainResult<()> {
    tournament.get_tier(tier_id)?;
    let game_ids = list_tier_games(tournament, tier_id)
        .into_iter()
        .filter(|game| is_played(tournament, game))
        .map(|game| game.id)
        .collect_vec();
    if !game_ids.is_empty() {
        return Err(BracketError::TierStarted { tier_id, game_ids }.into());
    }
    tournament
        .games
        .retain(|game| game.get_tier_id() != Some(tier_id));
    Ok(())
}

/// Gives `new_team_id` the seed that the director gave `old_team_id`.
pub fn replace_seeded_team(tournament: &mut Tournament, old_team_id: TeamId, new_team_id: TeamId) {
    let replace_id = |team_id: &mut TeamId| {
        if *team_id == old_team_id {
            *team_id = new_team_id;
        }
    };
    for tier in &mut tournament.tiers {
        if let TierSeeding::SeedOrder { team_ids } = &mut tier.seeding {
            team_ids.iter_mut().for_each(replace_id);
        }
    }
    for game in &mut tournament.games {
        for slot in game.iter_slots_mut() {
            if let SlotSource::Team { team_id } = &mut slot.source {
                replace_id(team_id);
            }
        }
    }
}

fn check_unused(tournament: &Tournament, tier_id: TierId) -> DomainResult<()> {
    check_unreferenced(tournament, ResourceKind::Tier, |game| {
        game.get_tier_id() == Some(tier_id)
    })
}
