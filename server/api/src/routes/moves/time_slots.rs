use homestand_domain::errors::DomainResult;
use homestand_domain::model::{EventId, FieldId, GameId, Tournament};
use homestand_domain::moves::{self, GameMove};
use homestand_domain::scheduling::Conflict;
use jiff::Timestamp;

use super::build_game_view;
use crate::prelude::*;
use crate::views::GameView;

#[derive(Deserialize, ToSchema)]
pub struct MoveGamesRequest {
    #[schema(min_items = 1, max_items = 2)]
    moves: Vec<GameMoveRequest>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameMoveRequest {
    game_id: GameId,
    field_id: FieldId,
    start: Timestamp,
    #[serde(default)]
    previous: PreviousValues,
}

#[derive(Serialize, ToSchema)]
pub struct MoveGamesResponse {
    games: Vec<GameView>,
    /// Warnings. None of them prevents the move.
    conflicts: Vec<Conflict>,
}

/// Move one or two games. Only the final state is checked, so two games can swap.
#[utoipa::path(
    post, path = "/events/{id}/moves", tag = "moves", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = MoveGamesRequest,
    responses((status = OK, body = MoveGamesResponse)),
)]
pub async fn move_games(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<MoveGamesRequest>,
) -> ApiResult<Json<MoveGamesResponse>> {
    let mut transaction = writer.begin(event_id, AllowedStates::Open).await?;
    let conflicts = transaction.apply(|tournament| apply_moves(tournament, &request))?;
    let snapshot = transaction.commit().await?;
    let conflicts = conflicts.unwrap_or_default();
    let response = build_response(&snapshot.tournament, &request, conflicts)?;
    Ok(Json(response))
}

/// Return the refusal or the warnings that the same moves would get, and save nothing.
#[utoipa::path(
    post, path = "/events/{id}/move-preview", tag = "moves", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = MoveGamesRequest,
    responses((status = OK, body = MoveGamesResponse)),
)]
pub async fn preview_moves(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<MoveGamesRequest>,
) -> ApiResult<Json<MoveGamesResponse>> {
    let response = writer.compute_view(event_id, move |snapshot| {
        AllowedStates::Open.check(snapshot.head.state)?;
        let mut tournament = snapshot.tournament.clone();
        let conflicts = apply_moves(&mut tournament, &request)?;
        build_response(&tournament, &request, conflicts)
    });
    Ok(Json(response.await?))
}

fn apply_moves(
    tournament: &mut Tournament,
    request: &MoveGamesRequest,
) -> DomainResult<Vec<Conflict>> {
    moves::check_move_count(request.moves.len())?;
    let mut game_moves = Vec::new();
    for game_move in &request.moves {
        game_move
            .previous
            .check(&build_game_view(tournament, game_move.game_id)?)?;
        game_moves.push(GameMove {
            game_id: game_move.game_id,
            field_id: Some(game_move.field_id),
            start: Some(game_move.start),
        });
    }
    moves::move_games(tournament, &game_moves)
}

fn build_response(
    tournament: &Tournament,
    request: &MoveGamesRequest,
    conflicts: Vec<Conflict>,
) -> DomainResult<MoveGamesResponse> {
    let games = request
        .moves
        .iter()
        .map(|game_move| build_game_view(tournament, game_move.game_id))
        .collect::<DomainResult<_>>()?;
    Ok(MoveGamesResponse { games, conflicts })
}
