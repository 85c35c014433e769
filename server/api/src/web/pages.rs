//! `index.html` with a title and a link preview that name the event.

use std::sync::Arc;

use anyhow::Context;
use axum::response::Html;
use axum::routing::get;
use axum::{Extension, Router};
use homestand_domain::model::Event;
use html_escape::encode_quoted_attribute;

use crate::prelude::*;

/// The texts of `public/index.html` that are replaced. Each attribute value contains a space, so
/// the minifier keeps its quotes.
const DEFAULT_TITLE_ELEMENT: &str = "<title>Homestand</title>";
const DEFAULT_PREVIEW_TITLE: &str = "Homestand tournament scoreboard";
const DEFAULT_DESCRIPTION: &str =
    "Free schedules, scores and brackets for youth softball and baseball tournaments.";

#[derive(Clone)]
struct IndexPage(Arc<str>);

#[derive(Deserialize)]
struct EventPagePath {
    code: String,
}

pub fn build_router(web_root: &std::path::Path) -> anyhow::Result<Router<AppState>> {
    let index_page = std::fs::read_to_string(web_root.join("index.html"))
        .with_context(|| format!("cannot read index.html in WEB_ROOT {}", web_root.display()))?;
    let handler = get(get_event_page).layer(Extension(IndexPage(index_page.into())));
    Ok(Router::new()
        .route("/e/{code}", handler.clone())
        .route("/e/{code}/{*screen}", handler))
}

async fn get_event_page(
    reader: EventReader,
    Extension(IndexPage(page)): Extension<IndexPage>,
    Path(path): Path<EventPagePath>,
) -> Html<String> {
    // Without the event, the page still loads, and the app shows its cache or the reason.
    match read_event(&reader, &path.code).await {
        Ok(snapshot) => Html(insert_preview(&page, &snapshot.tournament.event)),
        Err(_) => Html(page.to_string()),
    }
}

async fn read_event(reader: &EventReader, code: &str) -> ApiResult<Arc<Snapshot>> {
    let event_id = reader.state.event_store.find_event_id(code).await?;
    reader.read(event_id.ok_or(RequestError::NotFound)?).await
}

fn insert_preview(page: &str, event: &Event) -> String {
    let description = format!(
        "Schedule, scores and brackets. {} at {}, {}.",
        event.start_date.strftime("%B %-d, %Y"),
        event.venue.name,
        event.venue.city,
    );
    let name = encode_quoted_attribute(&event.name);
    let title_element = format!("<title>{name} · Homestand</title>");
    page.replace(DEFAULT_DESCRIPTION, &encode_quoted_attribute(&description))
        .replace(DEFAULT_TITLE_ELEMENT, &title_element)
        .replace(DEFAULT_PREVIEW_TITLE, &name)
}
