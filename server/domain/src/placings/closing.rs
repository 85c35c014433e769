//! Records the final placings and completes the event.

use std::collections::HashSet;

use itertools::Itertools;

use super::proposal::{PlacingGroup, propose_placings};
use crate::brackets::is_game_needed;
use crate::errors::{BracketError, DomainResult, MissingPlacing, build_invalid_value_error};
use crate::events::AllowedStates;
use crate::limits::{Limit, check_range};
use crate::model::{EventState, GameId, GameStatus, Placing, TeamId, Tournament};

/// Completes the event. `manual_placings` replace or add to those that the results decide, team
/// by team. Unfinished games are cancelled without a score.
pub fn close_event(tournament: &mut Tournament, manual_placings: &[Placing]) -> DomainResult<()> {
    AllowedStates::Active.check(tournament.event.state)?;
    let game_ids = list_unconfirmed_game_ids(tournament);
    if !game_ids.is_empty() {
        return Err(BracketError::UnconfirmedScores { game_ids }.into());
    }
    let groups = propose_placings(tournament)?;
    check_manual_placings(tournament, &groups, manual_placings)?;

    let manual_team_ids: HashSet<TeamId> = manual_placings
        .iter()
        .map(|placing| placing.team_id)
        .collect();
    let mut placings = Vec::new();
    let mut missing_placings = Vec::new();
    for mut group in groups {
        group
            .placings
            .retain(|placing| !manual_team_ids.contains(&placing.team_id));
        let group_placings = merge_placings(&group, manual_placings);
        for rank in list_missing_ranks(&group, &group_placings) {
            missing_placings.push(describe_missing_placing(tournament, &group, rank)?);
        }
        placings.extend(group_placings);
    }
    if !missing_placings.is_empty() {
        return Err(BracketError::MissingPlacing {
            placings: missing_placings,
        }
        .into());
    }

    cancel_unfinished_games(tournament);
    tournament.placings = placings;
    tournament.event.state = EventState::Complete;
    Ok(())
}

pub fn list_unconfirmed_game_ids(tournament: &Tournament) -> Vec<GameId> {
    tournament
        .games
        .iter()
        .filter(|game| game.status == GameStatus::FinalUnconfirmed)
        .map(|game| game.id)
        .collect()
}

/// Returns the games that closing the event would cancel.
pub fn list_unfinished_game_ids(tournament: &Tournament) -> Vec<GameId> {
    tournament
        .games
        .iter()
        .filter(|game| matches!(game.status, GameStatus::Scheduled | GameStatus::Live))
        .filter(|game| is_game_needed(tournament, game))
        .map(|game| game.id)
        .collect()
}

fn cancel_unfinished_games(tournament: &mut Tournament) {
    let game_ids: HashSet<GameId> = list_unfinished_game_ids(tournament).into_iter().collect();
    for game in &mut tournament.games {
        if game_ids.contains(&game.id) {
            game.status = GameStatus::Cancelled;
            game.score = None;
        }
    }
}

fn check_manual_placings(
    tournament: &Tournament,
    groups: &[PlacingGroup],
    manual_placings: &[Placing],
) -> DomainResult<()> {
    Limit::TeamCount.check(manual_placings.len())?;
    if let Some(team_id) = manual_placings
        .iter()
        .map(|placing| placing.team_id)
        .duplicates()
        .next()
    {
        let reason = format!("team {team_id} is listed twice");
        return Err(build_invalid_value_error("placings", reason));
    }
    let team_counts = tournament.teams.iter().counts_by(|team| team.division_id);
    for placing in manual_placings {
        let team_id = placing.team_id;
        if tournament.get_team(team_id)?.division_id != placing.division_id {
            return Err(BracketError::IneligibleTeam { team_id }.into());
        }
        if !groups.iter().any(|group| is_in_group(placing, group)) {
            let reason = format!("tierId of team {team_id} does not match its division");
            return Err(build_invalid_value_error("placings", reason));
        }
        check_range(
            "placings",
            placing.rank,
            1..=team_counts[&placing.division_id] as u16,
        )?;
    }
    Ok(())
}

fn is_in_group(placing: &Placing, group: &PlacingGroup) -> bool {
    (placing.division_id, placing.tier_id) == (group.division_id, group.tier_id)
}

fn merge_placings(group: &PlacingGroup, manual_placings: &[Placing]) -> Vec<Placing> {
    group
        .placings
        .iter()
        .filter(|placing| placing.is_decided)
        .map(|placing| Placing {
            division_id: group.division_id,
            tier_id: group.tier_id,
            rank: placing.rank,
            team_id: placing.team_id,
        })
        .chain(
            manual_placings
                .iter()
                .filter(|placing| is_in_group(placing, group))
                .cloned(),
        )
        .sorted_by_key(|placing| placing.rank)
        .collect()
}

/// A group needs a first place, and a placing for each of its undecided teams.
fn list_missing_ranks(group: &PlacingGroup, placings: &[Placing]) -> Vec<u16> {
    // Teams that share a rank also occupy the ranks that follow it.
    let mut occupied_ranks: Vec<u16> = Vec::new();
    for placing in placings {
        let next_rank = occupied_ranks.last().map_or(1, |rank| rank + 1);
        occupied_ranks.push(placing.rank.max(next_rank));
    }
    let undecided_count = group
        .placings
        .iter()
        .filter(|placing| !placing.is_decided)
        .count();
    let missing_count = undecided_count.max(usize::from(!occupied_ranks.contains(&1)));
    (1..)
        .filter(|rank| !occupied_ranks.contains(rank))
        .take(missing_count)
        .collect()
}

fn describe_missing_placing(
    tournament: &Tournament,
    group: &PlacingGroup,
    rank: u16,
) -> DomainResult<MissingPlacing> {
    let tier = group
        .tier_id
        .map(|id| tournament.get_tier(id))
        .transpose()?;
    Ok(MissingPlacing {
        division_id: group.division_id,
        division_name: tournament.get_division(group.division_id)?.name.clone(),
        tier_id: group.tier_id,
        tier_name: tier.map(|tier| tier.name.clone()),
        rank,
    })
}
