//! Import of teams from pasted text. The text is never stored or logged.

use homestand_domain::import::{self, ImportPreview, ImportRequest};
use homestand_domain::model::EventId;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(preview_import))
        .routes(routes!(import_teams))
}

/// Return what an import of the same request would save, and save nothing.
#[utoipa::path(
    post, path = "/events/{id}/import-preview", tag = "import", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = ImportRequest,
    responses((status = OK, body = ImportPreview)),
)]
async fn preview_import(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<ImportRequest>,
) -> ApiResult<Json<ImportPreview>> {
    let snapshot = writer.read(event_id).await?;
    let preview = spawn_blocking(move || {
        import::preview_import(&snapshot.tournament, &request, Uuid::new_v4())
    });
    Ok(Json(preview.await??))
}

/// Add the rows that have no errors as teams.
#[utoipa::path(
    post, path = "/events/{id}/import", tag = "import", security(("session" = [])),
    params(("id" = EventId, Path)), request_body = ImportRequest,
    responses((status = OK, body = ImportPreview)),
)]
async fn import_teams(
    writer: EventWriter,
    Path(event_id): Path<EventId>,
    Json(request): Json<ImportRequest>,
) -> ApiResult<Json<ImportPreview>> {
    let mut transaction = writer.begin(event_id, AllowedStates::Open).await?;
    let (outcome, transaction) =
        spawn_blocking(move || (apply_import(&mut transaction, &request), transaction)).await?;
    let preview = outcome?;
    transaction.commit().await?;
    Ok(Json(preview))
}

fn apply_import(
    transaction: &mut EventTransaction,
    request: &ImportRequest,
) -> ApiResult<ImportPreview> {
    let import_id = Uuid::new_v4();
    match transaction.apply(|tournament| import::import_teams(tournament, request, import_id))? {
        Some(preview) => Ok(preview),
        // On an idempotent replay, the saved rows are reported as duplicates.
        None => Ok(import::preview_import(
            transaction.tournament(),
            request,
            import_id,
        )?),
    }
}
