use std::fs;
use std::path::Path;

use homestand_domain::model::EventState;

use crate::harness::*;

const INDEX_PAGE: &str = include_str!("../../../../../public/index.html");

/// Returns the app and a client of its root path.
async fn start_with_web_build() -> (TestApp, ApiClient) {
    let app = TestApp::start_with(|options| {
        let database_name = options.database_url.path().trim_start_matches('/');
        let web_root = Path::new(env!("CARGO_TARGET_TMPDIR")).join(database_name);
        fs::create_dir_all(web_root.join("static")).unwrap();
        for (name, content) in [
            ("index.html", INDEX_PAGE),
            ("slip.html", "slip page"),
            ("service-worker.js", "worker"),
            ("static/main.1a2b.js", "script"),
            ("static/main.1a2b.js.br", "compressed script"),
        ] {
            fs::write(web_root.join(name), content).unwrap();
        }
        options.settings.web_root = Some(web_root);
        options.settings.app_links.ios_app_id = Some("TEAM.example.homestand".into());
    })
    .await;
    let browser = ApiClient::new(app.origin.clone());
    (app, browser)
}

#[tokio::test]
async fn an_app_url_survives_a_reload() {
    let (_app, browser) = start_with_web_build().await;
    for path in ["/", "/manage/new", "/e/ZZZZZZ/standings"] {
        let response = browser.get(path).await;

        assert_eq!(
            (response.status, response.text.as_str()),
            (StatusCode::OK, INDEX_PAGE)
        );
    }
}

#[tokio::test]
async fn a_slip_url_serves_the_slip_page_without_a_referrer() {
    let (_app, browser) = start_with_web_build().await;

    let response = browser.get("/s/selector.secret").await;

    assert_eq!(response.text, "slip page");
    assert_eq!(response.headers["referrer-policy"], "no-referrer");
}

#[tokio::test]
async fn only_hashed_assets_are_immutable() {
    let (_app, browser) = start_with_web_build().await;
    for (path, expected) in [
        (
            "/static/main.1a2b.js",
            "public, max-age=31536000, immutable",
        ),
        ("/static/missing.js", "no-cache"),
        ("/service-worker.js", "no-cache"),
        ("/", "no-cache"),
    ] {
        assert_eq!(
            browser.get(path).await.headers["cache-control"],
            expected,
            "{path}"
        );
    }
}

#[tokio::test]
async fn a_precompressed_asset_is_served() {
    let (_app, browser) = start_with_web_build().await;

    let response = browser
        .with_header("Accept-Encoding", "br")
        .get("/static/main.1a2b.js")
        .await;

    assert_eq!(response.text, "compressed script");
}

#[tokio::test]
async fn missing_assets_and_api_routes_do_not_fall_back_to_the_index_page() {
    let (_app, browser) = start_with_web_build().await;
    for path in [
        "/static/missing.js",
        "/api/v1/rosters",
        "/.well-known/assetlinks.json",
    ] {
        assert_eq!(browser.get(path).await.status, 404, "{path}");
    }
}

#[tokio::test]
async fn an_event_page_names_the_event_as_text() {
    let (app, browser) = start_with_web_build().await;
    let mut tournament = build_sample_tournament(EventState::Published);
    tournament.event.name = r#""Slam" <b> 100% 🥎"#.into();
    tournament.event.venue.name = r#""><b>"#.into();
    app.store_tournament(&tournament).await;

    let page = browser.get("/e/k7m4qx/standings").await.text;

    let escaped_name = "&quot;Slam&quot; &lt;b&gt; 100% 🥎";
    assert!(page.contains(&format!("<title>{escaped_name} · Homestand</title>")));
    assert!(page.contains(&format!(r#""og:title" content="{escaped_name}""#)));
    assert!(page.contains("June 12, 2027 at &quot;&gt;&lt;b&gt;, Madison, WI."));
}

#[tokio::test]
async fn the_page_of_a_draft_does_not_name_it() {
    let (app, browser) = start_with_web_build().await;
    app.store_sample_event(EventState::Draft).await;

    assert_eq!(browser.get("/e/K7M4QX").await.text, INDEX_PAGE);
}

#[tokio::test]
async fn the_apple_association_links_only_event_pages() {
    let (_app, browser) = start_with_web_build().await;

    let file = browser
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_success();

    let expected = json!([{"appIDs": ["TEAM.example.homestand"], "components": [{"/": "/e/*"}]}]);
    assert_eq!(file["applinks"]["details"], expected);
}
