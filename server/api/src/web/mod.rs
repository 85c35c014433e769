//! The web build, and the files that link the domain to the phone apps.

mod app_links;
mod pages;

use std::path::Path;

use anyhow::Result;
use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::map_response;
use axum::response::Response;
use tower_http::services::{ServeDir, ServeFile};
use tower_http::set_header::SetResponseHeaderLayer;

use crate::config::Settings;
use crate::errors::RequestError;
use crate::state::AppState;

pub fn build_router(settings: &Settings) -> Result<Router<AppState>> {
    let router = app_links::build_router();
    Ok(match &settings.web_root {
        Some(web_root) => router.merge(build_file_router(web_root, settings)?),
        None => router.fallback(async || RequestError::NotFound),
    })
}

fn build_file_router(web_root: &Path, settings: &Settings) -> Result<Router<AppState>> {
    let serve_directory = |path: &Path| ServeDir::new(path).precompressed_br().precompressed_gzip();
    let serve_page = |name: &str| {
        ServeFile::new(web_root.join(name))
            .precompressed_br()
            .precompressed_gzip()
    };
    let hashed_assets = Router::new()
        .nest_service("/static", serve_directory(&web_root.join("static")))
        .layer(map_response(mark_immutable));

    Ok(pages::build_router(web_root)?
        .merge(hashed_assets)
        .route_service("/s/{token}", serve_page("slip.html"))
        .fallback_service(serve_directory(web_root).fallback(serve_page("index.html")))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-cache"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::CONTENT_SECURITY_POLICY,
            build_content_security_policy(settings)?,
        )))
}

async fn mark_immutable(mut response: Response) -> Response {
    if response.status().is_success() {
        let value = HeaderValue::from_static("public, max-age=31536000, immutable");
        response.headers_mut().insert(header::CACHE_CONTROL, value);
    }
    response
}

/// react-native-web injects style elements, and older Safari excludes WebSockets from `'self'`.
fn build_content_security_policy(settings: &Settings) -> Result<HeaderValue> {
    let socket_origin = settings.build_url("").replacen("http", "ws", 1);
    let policy = format!(
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; \
         font-src 'self' data:; connect-src 'self' {socket_origin}; object-src 'none'; \
         base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    );
    Ok(policy.try_into()?)
}
