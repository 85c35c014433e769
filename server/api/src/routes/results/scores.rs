use homestand_domain::brackets::CorrectionPolicy;
use homestand_domain::errors::DomainResult;
use homestand_domain::model::{GameId, GameStatus, Side, Tournament};
use homestand_domain::results::{self, CorrectionPreview, ResultChange, RunTotals, ScoreInput};

use crate::http::deserialize_flattened;
use crate::prelude::*;
use crate::views::GameView;

/// The options of every request that replaces a result.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResultOptions {
    /// Required if the new result replaces a team in a later game that has started.
    correction_policy: Option<CorrectionPolicy>,
    /// Fields of the game, and `confirmedRuns`: its confirmed `{homeRuns, awayRuns}` or null.
    #[serde(default)]
    previous: PreviousValues,
}

/// What `ResultOptions::previous` is compared with. `confirmed_runs` lets a queued score replace
/// an umpire's newer score, but not one that the director confirmed on another device.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct CurrentResult {
    #[serde(flatten)]
    game: GameView,
    confirmed_runs: Option<RunTotals>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateScoreRequest {
    #[serde(flatten, deserialize_with = "deserialize_flattened")]
    score: ScoreInput,
    #[serde(flatten, deserialize_with = "deserialize_flattened")]
    options: ResultOptions,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForfeitGameRequest {
    forfeited_by: Side,
    #[serde(flatten, deserialize_with = "deserialize_flattened")]
    options: ResultOptions,
}

/// Make a scheduled game live.
#[utoipa::path(post, path = "/games/{id}/start", tag = "results", security(("session" = [])),
    params(("id" = GameId, Path)), responses((status = OK, body = GameView)))]
pub async fn start_game(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
) -> ApiResult<Json<GameView>> {
    write_game(&writer, game_id, |tournament| {
        results::start_game(tournament, game_id)
    })
    .await
}

/// Post or correct a score. A director's final score needs no confirmation.
#[utoipa::path(put, path = "/games/{id}/score", tag = "results", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = UpdateScoreRequest,
    responses((status = OK, body = GameView)))]
pub async fn update_score(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(UpdateScoreRequest { score, options }): Json<UpdateScoreRequest>,
) -> ApiResult<Json<GameView>> {
    change_result(&writer, game_id, ResultChange::Score { score }, options).await
}

/// Confirm an umpire's final score. The body is the score that the director saw.
#[utoipa::path(post, path = "/games/{id}/confirm", tag = "results", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = RunTotals,
    responses((status = OK, body = GameView)))]
pub async fn confirm_score(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(expected): Json<RunTotals>,
) -> ApiResult<Json<GameView>> {
    write_game(&writer, game_id, |tournament| {
        results::confirm_score(tournament, game_id, expected)
    })
    .await
}

/// Record a forfeit with the division's forfeit score.
#[utoipa::path(post, path = "/games/{id}/forfeit", tag = "results", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = ForfeitGameRequest,
    responses((status = OK, body = GameView)))]
pub async fn forfeit_game(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(request): Json<ForfeitGameRequest>,
) -> ApiResult<Json<GameView>> {
    let change = ResultChange::Forfeit {
        forfeited_by: request.forfeited_by,
    };
    change_result(&writer, game_id, change, request.options).await
}

/// Remove the score of a live or final game and make it scheduled again.
#[utoipa::path(post, path = "/games/{id}/reset", tag = "results", security(("session" = [])),
    params(("id" = GameId, Path)), request_body = ResultOptions,
    responses((status = OK, body = GameView)))]
pub async fn reset_game(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(options): Json<ResultOptions>,
) -> ApiResult<Json<GameView>> {
    change_result(&writer, game_id, ResultChange::Reset, options).await
}

/// List the later games that a new result would change. Stores nothing.
#[utoipa::path(post, path = "/games/{id}/correction-preview", tag = "results",
    security(("session" = [])), params(("id" = GameId, Path)), request_body = ResultChange,
    responses((status = OK, body = CorrectionPreview)))]
pub async fn preview_correction(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(change): Json<ResultChange>,
) -> ApiResult<Json<CorrectionPreview>> {
    let preview = writer.compute_view(game_id, move |snapshot| {
        results::preview_correction(&snapshot.tournament, game_id, change)
    });
    Ok(Json(preview.await?))
}

async fn change_result(
    writer: &EventWriter,
    game_id: GameId,
    change: ResultChange,
    options: ResultOptions,
) -> ApiResult<Json<GameView>> {
    write_game(writer, game_id, |tournament| {
        let game = tournament.get_game(game_id)?;
        let confirmed_score = game.score.filter(|_| game.status == GameStatus::Final);
        options.previous.check(&CurrentResult {
            game: GameView::new(tournament, game),
            confirmed_runs: confirmed_score.map(RunTotals::from),
        })?;
        results::change_result(tournament, game_id, change, options.correction_policy)
    })
    .await
}

async fn write_game(
    writer: &EventWriter,
    game_id: GameId,
    change: impl FnOnce(&mut Tournament) -> DomainResult<()> + Send,
) -> ApiResult<Json<GameView>> {
    let snapshot = writer.write(game_id, change).await?;
    let game = snapshot.tournament.get_game(game_id)?;
    Ok(Json(GameView::new(&snapshot.tournament, game)))
}
