//! Publishes items on loopback feeds, polls them into a temporary database and requests each one.

use std::collections::BTreeMap;
use std::sync::Arc;

use aaspaas_server::config::Config;
use aaspaas_server::database::connect_and_migrate;
use aaspaas_server::http::build_router;
use aaspaas_server::news::{PollFeedsArgs, poll_all_feeds};
use aaspaas_server::state::AppState;
use aaspaas_server::time::SystemClock;
use anyhow::{Context, ensure};
use axum_test::TestServer;
use chrono::{TimeDelta, Utc};
use clap::{Args, Command, FromArgMatches, Parser};
use html_escape::encode_text;
use serde::Deserialize;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tempfile::TempDir;
use url::Url;
use uuid::Uuid;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

/// `GET /headlines` returns at most this many, so more items could hide one another.
pub const MAX_ITEM_COUNT: usize = 200;

/// An item to publish, and the area from which to request it.
pub struct Item<'a> {
    pub publisher: &'a str,
    pub language: &'a str,
    /// Empty for a national feed.
    pub feed_city: &'a str,
    pub title: &'a str,
    pub summary: &'a str,
    pub city: &'a str,
    pub neighbourhood: &'a str,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Headline {
    link: String,
    pub scope: String,
    pub story_id: Option<String>,
    pub topic: Option<String>,
}

#[derive(Deserialize)]
struct HeadlinesResponse {
    headlines: Vec<Headline>,
}

/// Returns each item as the server serves it to its area, or `None` where it is not served.
pub async fn serve_items(
    items: &[Item<'_>],
    server_url: &Url,
) -> anyhow::Result<Vec<Option<Headline>>> {
    ensure!(
        items.len() <= MAX_ITEM_COUNT,
        "at most {MAX_ITEM_COUNT} rows can be compared with each other"
    );
    let mut database_url = server_url.clone();
    database_url.set_path(&format!("aaspaas_evaluation_{}", Uuid::new_v4().simple()));
    Postgres::create_database(database_url.as_str())
        .await
        .context("cannot create a database on the server at DATABASE_URL")?;
    let headlines = poll_and_request(items, &database_url).await;
    Postgres::force_drop_database(database_url.as_str()).await?;
    headlines
}

async fn poll_and_request(
    items: &[Item<'_>],
    database_url: &Url,
) -> anyhow::Result<Vec<Option<Headline>>> {
    let publisher = MockServer::start().await;
    let directory = TempDir::new()?;
    let catalog_path = directory.path().join("feeds.csv");
    std::fs::write(&catalog_path, publish_feeds(items, &publisher).await?)?;

    let poll_arguments = [
        "aaspaas-server".to_owned(),
        format!("--database-url={database_url}"),
        format!("--feed-catalog-path={}", catalog_path.display()),
        "--feed-allow-private-addresses=true".to_owned(),
    ];
    let matches = PollFeedsArgs::augment_args(Command::new("poll-feeds"))
        .try_get_matches_from(&poll_arguments)?;
    poll_all_feeds(PollFeedsArgs::from_arg_matches(&matches)?).await?;

    let config = Config::try_parse_from(poll_arguments.into_iter().chain([
        "--google-client-ids=unused".to_owned(),
        "--rate-limit-per-minute=100000".to_owned(),
        format!("--image-store-url={}", directory.path().display()),
    ]))?;
    let server = start_signed_in_server(config).await?;
    let mut headlines = Vec::new();
    for (index, item) in items.iter().enumerate() {
        headlines.push(request_item(&server, item, &build_link(index)).await?);
    }
    Ok(headlines)
}

/// The link names no city, so that only the text and the feed are evidence.
fn build_link(index: usize) -> String {
    format!("https://publisher.example/item-{index}")
}

/// Serves one feed per publisher, language and city, and returns their catalog. Items are one
/// minute apart, oldest first.
async fn publish_feeds(items: &[Item<'_>], publisher: &MockServer) -> anyhow::Result<Vec<u8>> {
    let mut feeds: BTreeMap<_, String> = BTreeMap::new();
    let mut published_at = Utc::now() - TimeDelta::days(1);
    for (index, item) in items.iter().enumerate() {
        published_at += TimeDelta::minutes(1);
        let feed = feeds
            .entry((item.publisher, item.language, item.feed_city))
            .or_default();
        feed.push_str(&format!(
            "<item><title>{}</title><description>{}</description><link>{}</link><pubDate>{}</pubDate></item>",
            encode_text(item.title),
            encode_text(item.summary),
            build_link(index),
            published_at.to_rfc2822(),
        ));
    }
    let mut catalog = csv::Writer::from_writer(Vec::new());
    catalog.write_record(["publisher", "language", "city", "state", "url"])?;
    for (index, ((name, language, city), feed)) in feeds.into_iter().enumerate() {
        let body = format!(r#"<rss version="2.0"><channel>{feed}</channel></rss>"#);
        Mock::given(path(format!("/{index}")))
            .respond_with(ResponseTemplate::new(200).set_body_string(body))
            .mount(publisher)
            .await;
        catalog.write_record([
            name,
            language,
            city,
            "",
            &format!("{}/{index}", publisher.uri()),
        ])?;
    }
    Ok(catalog.into_inner()?)
}

async fn start_signed_in_server(config: Config) -> anyhow::Result<TestServer> {
    let pool = connect_and_migrate(&config.database).await?;
    let account_id: Uuid = sqlx::query_scalar(
        "INSERT INTO accounts (provider, subject) VALUES ('google', 'evaluation') RETURNING id",
    )
    .fetch_one(&pool)
    .await?;
    let state = AppState::new(config, pool, Arc::new(SystemClock))?;
    let token = state
        .sessions
        .create_session(account_id, Utc::now())
        .await?;
    let mut server = TestServer::new(build_router(state));
    server.add_header("authorization", format!("Bearer {token}"));
    Ok(server)
}

async fn request_item(
    server: &TestServer,
    item: &Item<'_>,
    link: &str,
) -> anyhow::Result<Option<Headline>> {
    let query = [
        ("city", item.city),
        ("neighbourhood", item.neighbourhood),
        ("language", item.language),
    ];
    let response = server.get("/headlines").add_query_params(query).await;
    ensure!(
        response.status_code().is_success(),
        "GET /headlines failed for {query:?}: {}",
        response.text()
    );
    let mut headlines = response.json::<HeadlinesResponse>().headlines.into_iter();
    Ok(headlines.find(|headline| headline.link == link))
}
