use homestand_domain::model::{EventId, FieldId, GameId, SlipSequence, Tournament};
use homestand_domain::results::{self, Matchup, ScoreInput, SlipSubmission};

use super::store;
use super::view::SlipView;
use crate::http::deserialize_flattened;
use crate::prelude::*;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlipGameRequest {
    game_id: GameId,
    /// Identifies the submitting browser.
    #[schema(max_length = 64)]
    client_id: Option<String>,
    /// Increases with each submission of `clientId`. A submission whose sequence is not above
    /// that client's latest for the game succeeds without effect.
    sequence: Option<u64>,
    /// The teams that the umpire saw. The submission is refused if they have changed.
    matchup: Option<Matchup>,
}

#[derive(Deserialize, ToSchema)]
pub struct SlipScoreRequest {
    #[serde(flatten, deserialize_with = "deserialize_flattened")]
    game: SlipGameRequest,
    #[serde(flatten, deserialize_with = "deserialize_flattened")]
    score: ScoreInput,
}

/// Get the games that a slip can score.
#[utoipa::path(get, path = "/slips/{token}", tag = "slips", params(("token" = String, Path)),
    responses((status = OK, body = SlipView)))]
pub async fn get_slip(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Path(token): Path<String>,
) -> ApiResult<Json<SlipView>> {
    let (event_id, field_id) = authenticate_slip(&state, client_ip, &token).await?;
    let snapshot = state.event_store.get_current_snapshot(event_id).await?;
    check_slip_is_active(&snapshot.tournament, field_id)?;
    Ok(Json(SlipView::new(&snapshot, field_id, state.clock.now())?))
}

/// Make a game on the slip's field live.
#[utoipa::path(post, path = "/slips/{token}/starts", tag = "slips",
    params(("token" = String, Path)), request_body = SlipGameRequest,
    responses((status = OK, body = SlipView)))]
pub async fn submit_slip_start(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Path(token): Path<String>,
    Json(request): Json<SlipGameRequest>,
) -> ApiResult<Json<SlipView>> {
    write_submission(&state, client_ip, &token, build_submission(request, None)).await
}

/// Post a running score, or a final score that stays unconfirmed until the director confirms it.
#[utoipa::path(post, path = "/slips/{token}/scores", tag = "slips",
    params(("token" = String, Path)), request_body = SlipScoreRequest,
    responses((status = OK, body = SlipView)))]
pub async fn submit_slip_score(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Path(token): Path<String>,
    Json(request): Json<SlipScoreRequest>,
) -> ApiResult<Json<SlipView>> {
    let submission = build_submission(request.game, Some(request.score));
    write_submission(&state, client_ip, &token, submission).await
}

fn build_submission(request: SlipGameRequest, score: Option<ScoreInput>) -> SlipSubmission {
    SlipSubmission {
        game_id: request.game_id,
        score,
        matchup: request.matchup,
        sequence: (request.client_id.zip(request.sequence)).map(|(client_id, sequence)| {
            SlipSequence {
                client_id,
                sequence,
            }
        }),
    }
}

async fn write_submission(
    state: &AppState,
    client_ip: ClientIp,
    token: &str,
    submission: SlipSubmission,
) -> ApiResult<Json<SlipView>> {
    let (event_id, field_id) = authenticate_slip(state, client_ip, token).await?;
    let now = state.clock.now();
    let mut transaction = EventTransaction::begin(state, event_id).await?;
    check_slip_is_active(transaction.tournament(), field_id)?;
    transaction.apply(|tournament| {
        results::apply_slip_submission(tournament, field_id, &submission, now)
    })?;
    let snapshot = transaction.commit().await?;
    Ok(Json(SlipView::new(&snapshot, field_id, now)?))
}

async fn authenticate_slip(
    state: &AppState,
    client_ip: ClientIp,
    token: &str,
) -> ApiResult<(EventId, FieldId)> {
    // Only invalid tokens count against the address, which a whole venue can share.
    let Some(slip) = store::find_slip(state, token).await? else {
        state.rate_limiter.check(RateLimit::SlipByIp, client_ip)?;
        return Err(RequestError::InvalidSlip.into());
    };
    state
        .rate_limiter
        .check(RateLimit::SlipByToken, &slip.selector)?;
    Ok((EventId(slip.event_id), FieldId(slip.field_id)))
}

fn check_slip_is_active(tournament: &Tournament, field_id: FieldId) -> ApiResult<()> {
    if !results::is_slip_active(tournament, field_id) {
        return Err(RequestError::InvalidSlip.into());
    }
    Ok(())
}
