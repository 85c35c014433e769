use homestand_domain::errors::DomainResult;
use homestand_domain::model::{DivisionId, EventId, FieldId, Sport, Tournament};
use homestand_domain::rules::select_tiebreaker_set;
use homestand_domain::setup::{self, DivisionSettings};

use crate::prelude::*;
use crate::views::DivisionView;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateDivisionRequest {
    id: Option<DivisionId>,
    name: String,
    sport: Sport,
    /// Defaults to the age in `name`.
    age: Option<u8>,
    /// Defaults to the preset's game length for the sport and age.
    game_minutes: Option<u16>,
    /// Fields that the division may use. Empty allows every field.
    #[serde(default)]
    field_ids: Vec<FieldId>,
    /// Pool games per team. Defaults to a full round robin.
    pool_game_count: Option<u8>,
    tiebreaker_set_id: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateDivisionRequest {
    name: Option<String>,
    sport: Option<Sport>,
    /// Null restores the age in the name.
    #[serde(default, with = "serde_with::rust::double_option")]
    age: Option<Option<u8>>,
    game_minutes: Option<u16>,
    field_ids: Option<Vec<FieldId>>,
    /// Null selects a full round robin.
    #[serde(default, with = "serde_with::rust::double_option")]
    pool_game_count: Option<Option<u8>>,
    #[serde(default)]
    previous: PreviousValues,
}

/// Add a division to an event.
#[utoipa::path(
    post, path = "/events/{id}/divisions", tag = "setup", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = CreateDivisionRequest,
    responses((status = CREATED, body = DivisionView)),
)]
pub async fn create_division(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<CreateDivisionRequest>,
) -> ApiResult<Created<DivisionView>> {
    let id = writer.resolve_id(request.id)?;
    let settings = DivisionSettings {
        name: request.name,
        sport: request.sport,
        age: request.age,
        game_minutes: request.game_minutes,
        field_ids: request.field_ids,
        pool_game_count: request.pool_game_count,
    };
    let snapshot = writer
        .write(event_id, |tournament| {
            setup::create_division(tournament, id, &settings)?;
            match &request.tiebreaker_set_id {
                Some(set_id) => select_tiebreaker_set(tournament, id, set_id),
                None => Ok(()),
            }
        })
        .await?;
    Ok(Created(build_view(&snapshot.tournament, id)?))
}

/// Change a division. Existing games stay as they are.
#[utoipa::path(
    patch, path = "/divisions/{id}", tag = "setup", security(("session" = [])),
    params(("id" = DivisionId, Path)), request_body = UpdateDivisionRequest,
    responses((status = OK, body = DivisionView)),
)]
pub async fn update_division(
    writer: EventWriter,
    Path(id): Path<DivisionId>,
    Json(request): Json<UpdateDivisionRequest>,
) -> ApiResult<Json<DivisionView>> {
    let snapshot = writer
        .write(id, |tournament| {
            request.previous.check(&build_view(tournament, id)?)?;
            let current = tournament.get_division(id)?.clone();
            let settings = DivisionSettings {
                name: request.name.unwrap_or(current.name),
                sport: request.sport.unwrap_or(current.sport),
                age: request.age.unwrap_or(current.age),
                game_minutes: request.game_minutes.or(Some(current.game_minutes)),
                field_ids: request.field_ids.unwrap_or(current.field_ids),
                pool_game_count: request.pool_game_count.unwrap_or(current.pool_game_count),
            };
            setup::update_division(tournament, id, &settings)
        })
        .await?;
    Ok(Json(build_view(&snapshot.tournament, id)?))
}

/// Delete a division that has no games, with its pools, teams and tiers.
#[utoipa::path(
    delete, path = "/divisions/{id}", tag = "setup", security(("session" = [])),
    params(("id" = DivisionId, Path)), responses((status = NO_CONTENT)),
)]
pub async fn delete_division(
    writer: EventWriter,
    Path(id): Path<DivisionId>,
) -> ApiResult<NoContent> {
    writer
        .write(id, |tournament| setup::delete_division(tournament, id))
        .await?;
    Ok(NoContent)
}

fn build_view(tournament: &Tournament, id: DivisionId) -> DomainResult<DivisionView> {
    Ok(DivisionView::new(tournament, tournament.get_division(id)?))
}
