use homestand_domain::brackets::{self, CorrectionPolicy};
use homestand_domain::model::{GameId, Side, TeamId};

use crate::prelude::*;
use crate::views::GameView;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignBracketSlotRequest {
    side: Side,
    /// Null returns the slot to the team that its source yields.
    #[schema(required)]
    team_id: Option<TeamId>,
    /// Required if the assignment changes the teams of a started game.
    correction_policy: Option<CorrectionPolicy>,
    /// Fields of the game. The side's source identifies its slot, because sides can swap.
    #[serde(default)]
    previous: PreviousValues,
}

/// Choose the team on one side of a bracket game.
#[utoipa::path(
    put, path = "/games/{id}/bracket-slot", tag = "brackets", security(("session" = [])),
    params(("id" = GameId, Path)),
    request_body = AssignBracketSlotRequest, responses((status = OK, body = GameView))
)]
pub async fn assign_bracket_slot(
    writer: EventWriter,
    Path(game_id): Path<GameId>,
    Json(request): Json<AssignBracketSlotRequest>,
) -> ApiResult<Json<GameView>> {
    let (side, policy) = (request.side, request.correction_policy);
    let snapshot = writer
        .write(game_id, |tournament| {
            let game = GameView::new(tournament, tournament.get_game(game_id)?);
            request.previous.check(&game)?;
            match request.team_id {
                Some(team_id) => brackets::assign_slot(tournament, game_id, side, team_id, policy),
                None => brackets::release_slot(tournament, game_id, side, policy),
            }
        })
        .await?;
    let tournament = &snapshot.tournament;
    Ok(Json(GameView::new(
        tournament,
        tournament.get_game(game_id)?,
    )))
}
