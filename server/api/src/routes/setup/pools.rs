use homestand_domain::model::{DivisionId, Pool, PoolId};
use homestand_domain::setup;

use crate::prelude::*;
use crate::views::EventView;

#[derive(Deserialize, ToSchema)]
pub struct CreatePoolRequest {
    id: Option<PoolId>,
    name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdatePoolRequest {
    name: String,
    #[serde(default)]
    previous: PreviousValues,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AutomaticPoolsRequest {
    /// Defaults to pools of about 4 teams.
    pool_count: Option<u16>,
}

/// Add a pool to a division.
#[utoipa::path(
    post, path = "/divisions/{id}/pools", tag = "setup", security(("session" = [])),
    params(("id" = DivisionId, Path)), request_body = CreatePoolRequest,
    responses((status = CREATED, body = Pool)),
)]
pub async fn create_pool(
    writer: EventWriter,
    Path(division_id): Path<DivisionId>,
    Json(request): Json<CreatePoolRequest>,
) -> ApiResult<Created<Pool>> {
    let id = writer.resolve_id(request.id)?;
    let snapshot = writer
        .write(division_id, |tournament| {
            setup::create_pool(tournament, id, division_id, &request.name)
        })
        .await?;
    Ok(Created(snapshot.tournament.get_pool(id)?.clone()))
}

/// Reassign a division's teams to pools of even size that separate the teams of one club.
#[utoipa::path(
    post, path = "/divisions/{id}/automatic-pools", tag = "setup", security(("session" = [])),
    params(("id" = DivisionId, Path)), request_body = AutomaticPoolsRequest,
    responses((status = OK, body = EventView)),
)]
pub async fn create_automatic_pools(
    writer: EventWriter,
    Path(division_id): Path<DivisionId>,
    Json(request): Json<AutomaticPoolsRequest>,
) -> ApiResult<Json<EventView>> {
    let snapshot = writer
        .write(division_id, |tournament| {
            setup::assign_balanced_pools(tournament, division_id, request.pool_count)
        })
        .await?;
    Ok(Json(EventView::new(&snapshot, &writer.state.settings)))
}

/// Rename a pool.
#[utoipa::path(
    patch, path = "/pools/{id}", tag = "setup", security(("session" = [])),
    params(("id" = PoolId, Path)), request_body = UpdatePoolRequest,
    responses((status = OK, body = Pool)),
)]
pub async fn update_pool(
    writer: EventWriter,
    Path(id): Path<PoolId>,
    Json(request): Json<UpdatePoolRequest>,
) -> ApiResult<Json<Pool>> {
    let snapshot = writer
        .write(id, |tournament| {
            request.previous.check(tournament.get_pool(id)?)?;
            setup::rename_pool(tournament, id, &request.name)
        })
        .await?;
    Ok(Json(snapshot.tournament.get_pool(id)?.clone()))
}

/// Delete a pool that no game depends on. Its teams stay in the division.
#[utoipa::path(
    delete, path = "/pools/{id}", tag = "setup", security(("session" = [])),
    params(("id" = PoolId, Path)), responses((status = NO_CONTENT)),
)]
pub async fn delete_pool(writer: EventWriter, Path(id): Path<PoolId>) -> ApiResult<NoContent> {
    writer
        .write(id, |tournament| setup::delete_pool(tournament, id))
        .await?;
    Ok(NoContent)
}
