use homestand_domain::model::{DivisionId, EventId, PoolId, Team, TeamId};
use homestand_domain::setup::{self, TeamAssignment, TeamDetails};

use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateTeamRequest {
    id: Option<TeamId>,
    division_id: DivisionId,
    pool_id: Option<PoolId>,
    name: String,
    club: Option<String>,
    city: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateTeamRequest {
    name: Option<String>,
    club: Option<String>,
    city: Option<String>,
    division_id: Option<DivisionId>,
    /// Null removes the team from its pool. Required with `divisionId` if the team has a pool.
    #[serde(default, with = "serde_with::rust::double_option")]
    pool_id: Option<Option<PoolId>>,
    #[serde(default)]
    previous: PreviousValues,
}

#[derive(Deserialize, ToSchema)]
pub struct ReplaceTeamRequest {
    /// The id of the new team.
    id: Option<TeamId>,
    name: String,
    club: Option<String>,
    city: Option<String>,
}

/// Add a team. After Apply, the next dry run generates its games.
#[utoipa::path(
    post, path = "/events/{id}/teams", tag = "setup", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = CreateTeamRequest,
    responses((status = CREATED, body = Team)),
)]
pub async fn create_team(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<CreateTeamRequest>,
) -> ApiResult<Created<Team>> {
    let id = writer.resolve_id(request.id)?;
    let assignment = TeamAssignment {
        division_id: request.division_id,
        pool_id: request.pool_id,
    };
    let details = TeamDetails {
        name: request.name,
        club: request.club.unwrap_or_default(),
        city: request.city.unwrap_or_default(),
    };
    let snapshot = writer
        .write(event_id, |tournament| {
            setup::create_team(tournament, id, assignment, &details)
        })
        .await?;
    Ok(Created(snapshot.tournament.get_team(id)?.clone()))
}

/// Change a team's details, or move a team that has no games to another pool or division.
#[utoipa::path(
    patch, path = "/teams/{id}", tag = "setup", security(("session" = [])),
    params(("id" = TeamId, Path)), request_body = UpdateTeamRequest,
    responses((status = OK, body = Team)),
)]
pub async fn update_team(
    writer: EventWriter,
    Path(id): Path<TeamId>,
    Json(request): Json<UpdateTeamRequest>,
) -> ApiResult<Json<Team>> {
    let snapshot = writer
        .write(id, |tournament| {
            let current = tournament.get_team(id)?.clone();
            request.previous.check(&current)?;
            let details = TeamDetails {
                name: request.name.unwrap_or(current.name),
                club: request.club.unwrap_or(current.club),
                city: request.city.unwrap_or(current.city),
            };
            let assignment = TeamAssignment {
                division_id: request.division_id.unwrap_or(current.division_id),
                pool_id: request.pool_id.unwrap_or(current.pool_id),
            };
            setup::update_team(tournament, id, &details)?;
            setup::assign_team(tournament, id, assignment)
        })
        .await?;
    Ok(Json(snapshot.tournament.get_team(id)?.clone()))
}

/// Delete a team that has no games.
#[utoipa::path(
    delete, path = "/teams/{id}", tag = "setup", security(("session" = [])),
    params(("id" = TeamId, Path)), responses((status = NO_CONTENT)),
)]
pub async fn delete_team(writer: EventWriter, Path(id): Path<TeamId>) -> ApiResult<NoContent> {
    writer
        .write(id, |tournament| setup::delete_team(tournament, id))
        .await?;
    Ok(NoContent)
}

/// Withdraw a team. Its games are cancelled or, once it has played, forfeited.
#[utoipa::path(
    post, path = "/teams/{id}/withdraw", tag = "setup", security(("session" = [])),
    params(("id" = TeamId, Path)), responses((status = OK, body = Team)),
)]
pub async fn withdraw_team(writer: EventWriter, Path(id): Path<TeamId>) -> ApiResult<Json<Team>> {
    let snapshot = writer
        .write(id, |tournament| setup::withdraw_team(tournament, id))
        .await?;
    Ok(Json(snapshot.tournament.get_team(id)?.clone()))
}

/// Give the pool and games of a team that has not played to a new team, and return the new team.
#[utoipa::path(
    post, path = "/teams/{id}/replace", tag = "setup", security(("session" = [])),
    params(("id" = TeamId, Path)), request_body = ReplaceTeamRequest,
    responses((status = CREATED, body = Team)),
)]
pub async fn replace_team(
    writer: EventWriter,
    Path(id): Path<TeamId>,
    Json(request): Json<ReplaceTeamRequest>,
) -> ApiResult<Created<Team>> {
    let replacement_id = writer.resolve_id(request.id)?;
    let details = TeamDetails {
        name: request.name,
        club: request.club.unwrap_or_default(),
        city: request.city.unwrap_or_default(),
    };
    let snapshot = writer
        .write(id, |tournament| {
            setup::replace_team(tournament, id, replacement_id, &details)
        })
        .await?;
    Ok(Created(
        snapshot.tournament.get_team(replacement_id)?.clone(),
    ))
}
