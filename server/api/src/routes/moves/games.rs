use homestand_domain::errors::DomainResult;
use homestand_domain::model::{EventId, FieldId, GameId, TeamId, TimeSlot, Tournament};
use homestand_domain::moves::{self, GameMove, NewGame, StandingsInclusion};
use jiff::Timestamp;

use super::build_game_view;
use crate::prelude::*;
use crate::views::GameView;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateGameRequest {
    id: Option<GameId>,
    home_team_id: TeamId,
    away_team_id: TeamId,
    /// Defaults to an unscheduled game.
    time_slot: Option<TimeSlot>,
    /// Defaults to both teams.
    counts_in_standings: Option<StandingsInclusion>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateGameRequest {
    field_id: Option<FieldId>,
    start: Option<Timestamp>,
    counts_in_standings: Option<StandingsInclusion>,
    #[serde(default)]
    previous: PreviousValues,
}

#[derive(Deserialize, ToSchema)]
pub struct GameChangeRequest {
    #[serde(default)]
    previous: PreviousValues,
}

/// Add one pool game between two teams of a division.
#[utoipa::path(
    post, path = "/events/{id}/games", tag = "moves", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = CreateGameRequest,
    responses((status = CREATED, body = GameView)),
)]
pub async fn create_game(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<CreateGameRequest>,
) -> ApiResult<Created<GameView>> {
    let id = writer.resolve_id(request.id)?;
    let new_game = NewGame {
        home_team_id: request.home_team_id,
        away_team_id: request.away_team_id,
        time_slot: request.time_slot,
        counts_in_standings: request.counts_in_standings,
    };
    let snapshot = writer
        .write(event_id, |tournament| {
            moves::add_game(tournament, id, &new_game)
        })
        .await?;
    Ok(Created(build_game_view(&snapshot.tournament, id)?))
}

/// Change a game's field or start, or the teams for which it counts in the standings.
#[utoipa::path(
    patch, path = "/games/{id}", tag = "moves", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = UpdateGameRequest,
    responses((status = OK, body = GameView)),
)]
pub async fn update_game(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(request): Json<UpdateGameRequest>,
) -> ApiResult<Json<GameView>> {
    let UpdateGameRequest {
        field_id, start, ..
    } = request;
    let snapshot = writer
        .write(game_id, |tournament| {
            request
                .previous
                .check(&build_game_view(tournament, game_id)?)?;
            if let Some(inclusion) = request.counts_in_standings {
                moves::set_standings_inclusion(tournament, game_id, inclusion)?;
            }
            if field_id.is_some() || start.is_some() {
                moves::move_games(
                    tournament,
                    &[GameMove {
                        game_id,
                        field_id,
                        start,
                    }],
                )?;
            }
            Ok(())
        })
        .await?;
    Ok(Json(build_game_view(&snapshot.tournament, game_id)?))
}

/// Remove a game's field and start until the director or a dry run gives it new ones.
#[utoipa::path(
    post, path = "/games/{id}/postpone", tag = "moves", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = GameChangeRequest,
    responses((status = OK, body = GameView)),
)]
pub async fn postpone_game(
    writer: EventWriter,
    Path(id): Path<GameId>,
    Json(request): Json<GameChangeRequest>,
) -> ApiResult<Json<GameView>> {
    change_game(writer, id, request, moves::postpone_game).await
}

/// Cancel a game. A later move schedules it again.
#[utoipa::path(
    post, path = "/games/{id}/cancel", tag = "moves", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = GameChangeRequest,
    responses((status = OK, body = GameView)),
)]
pub async fn cancel_game(
    writer: EventWriter,
    Path(id): Path<GameId>,
    Json(request): Json<GameChangeRequest>,
) -> ApiResult<Json<GameView>> {
    change_game(writer, id, request, moves::cancel_game).await
}

async fn change_game(
    writer: EventWriter,
    id: GameId,
    request: GameChangeRequest,
    change: fn(&mut Tournament, GameId) -> DomainResult<()>,
) -> ApiResult<Json<GameView>> {
    let snapshot = writer
        .write(id, |tournament| {
            request.previous.check(&build_game_view(tournament, id)?)?;
            change(tournament, id)
        })
        .await?;
    Ok(Json(build_game_view(&snapshot.tournament, id)?))
}
