//! The files from which iOS and Android learn that the app opens `/e/{code}`.

use axum::Router;
use axum::routing::get;
use serde_json::{Value, json};

use crate::prelude::*;

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_asset_links))
}

async fn get_apple_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let app_id = state.settings.app_links.ios_app_id.as_ref();
    let app_id = app_id.ok_or(RequestError::NotFound)?;
    Ok(Json(json!({
        "applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/e/*"}]}]},
    })))
}

async fn get_android_asset_links(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let app_links = &state.settings.app_links;
    let package = app_links.android_package.as_ref();
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": package.ok_or(RequestError::NotFound)?,
            "sha256_cert_fingerprints": app_links.android_certificate_fingerprints,
        },
    }])))
}
