//! Creation, editing and deletion of teams.

use super::checks::{check_reassignable, check_unreferenced, parse_unique_name};
use crate::errors::{DomainResult, InputError, ResourceKind, build_invalid_value_error};
use crate::limits::Limit;
use crate::model::{DivisionId, PoolId, Team, TeamId, TierSeeding, Tournament};
use crate::text::{MAX_NAME_LENGTH, parse_line};

#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct TeamDetails {
    pub name: String,
    pub club: String,
    pub city: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct TeamAssignment {
    pub division_id: DivisionId,
    pub pool_id: Option<PoolId>,
}

impl From<&Team> for TeamDetails {
    fn from(team: &Team) -> Self {
        Self {
            name: team.name.clone(),
            club: team.club.clone(),
            city: team.city.clone(),
        }
    }
}

impl From<&Team> for TeamAssignment {
    fn from(team: &Team) -> Self {
        Self {
            division_id: team.division_id,
            pool_id: team.pool_id,
        }
    }
}

pub fn create_team(
    tournament: &mut Tournament,
    id: TeamId,
    assignment: TeamAssignment,
    details: &TeamDetails,
) -> DomainResult<()> {
    if tournament.get_team(id).is_ok() {
        return Err(InputError::DuplicateId { id: id.0 }.into());
    }
    Limit::TeamCount.check(tournament.teams.len() + 1)?;
    check_assignment(tournament, assignment)?;
    let details = parse_details(tournament, id, assignment.division_id, details)?;
    tournament.teams.push(Team {
        id,
        division_id: assignment.division_id,
        pool_id: assignment.pool_id,
        name: details.name,
        club: details.club,
        city: details.city,
        is_withdrawn: false,
    });
    Ok(())
}

pub fn update_team(
    tournament: &mut Tournament,
    id: TeamId,
    details: &TeamDetails,
) -> DomainResult<()> {
    let division_id = tournament.get_team(id)?.division_id;
    let details = parse_details(tournament, id, division_id, details)?;
    let team = tournament.get_team_mut(id)?;
    team.name = details.name;
    team.club = details.club;
    team.city = details.city;
    Ok(())
}

/// Moves a team that has no games to another pool or division.
pub fn assign_team(
    tournament: &mut Tournament,
    id: TeamId,
    assignment: TeamAssignment,
) -> DomainResult<()> {
    let team = tournament.get_team(id)?;
    if TeamAssignment::from(team) == assignment {
        return Ok(());
    }
    check_assignment(tournament, assignment)?;
    check_reassignable(tournament, |game| game.find_side(id).is_some())?;
    if team.division_id != assignment.division_id {
        parse_details(tournament, id, assignment.division_id, &team.into())?;
        detach_from_division(tournament, id)?;
    }
    let team = tournament.get_team_mut(id)?;
    team.division_id = assignment.division_id;
    team.pool_id = assignment.pool_id;
    Ok(())
}

pub fn delete_team(tournament: &mut Tournament, id: TeamId) -> DomainResult<()> {
    tournament.get_team(id)?;
    detach_from_division(tournament, id)?;
    tournament.teams.retain(|team| team.id != id);
    Ok(())
}

/// Removes the team from seed orders and placings. Refused if any game refers to it.
fn detach_from_division(tournament: &mut Tournament, id: TeamId) -> DomainResult<()> {
    check_unreferenced(tournament, ResourceKind::Team, |game| {
        game.find_side(id).is_some()
    })?;
    for tier in &mut tournament.tiers {
        if let TierSeeding::SeedOrder { team_ids } = &mut tier.seeding {
            team_ids.retain(|team_id| *team_id != id);
        }
    }
    tournament.placings.retain(|placing| placing.team_id != id);
    Ok(())
}

/// Checks that the pool belongs to the division and can take one more team.
fn check_assignment(tournament: &Tournament, assignment: TeamAssignment) -> DomainResult<()> {
    let division_id = tournament.get_division(assignment.division_id)?.id;
    let Some(pool_id) = assignment.pool_id else {
        return Ok(());
    };
    if tournament.get_pool(pool_id)?.division_id != division_id {
        let reason = format!("pool {pool_id} is not in division {division_id}");
        return Err(build_invalid_value_error("poolId", reason));
    }
    let active_teams = tournament
        .iter_pool_teams(pool_id)
        .filter(|team| !team.is_withdrawn);
    Limit::PoolSize.check(active_teams.count() + 1)
}

/// A withdrawn team does not reserve its name, so that it can enter again as a late team.
fn parse_details(
    tournament: &Tournament,
    id: TeamId,
    division_id: DivisionId,
    details: &TeamDetails,
) -> DomainResult<TeamDetails> {
    let other_teams = tournament
        .iter_division_teams(division_id)
        .filter(|other| other.id != id && !other.is_withdrawn);
    Ok(TeamDetails {
        name: parse_unique_name("name", &details.name, other_teams.map(|other| &other.name))?,
        club: parse_line("club", &details.club, MAX_NAME_LENGTH)?,
        city: parse_line("city", &details.city, MAX_NAME_LENGTH)?,
    })
}
