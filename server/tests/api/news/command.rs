use std::process::Output;

use chrono::TimeDelta;
use sqlx::{ConnectOptions, PgPool};
use tokio::process::Command;

use super::support::*;

async fn run_poll_feeds(app: &NewsApp, variables: &[(&str, &str)]) -> Output {
    Command::new(env!("CARGO_BIN_EXE_aaspaas-server"))
        .arg("poll-feeds")
        .env_clear()
        .env(
            "DATABASE_URL",
            app.state.pool.connect_options().to_url_lossy().as_str(),
        )
        .env("FEED_CATALOG_PATH", app.catalog_file.path())
        .envs(variables.iter().copied())
        .output()
        .await
        .unwrap()
}

#[sqlx::test]
async fn polls_every_feed_and_exits(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let item = app.build_item("Lucknow zoo gets a new aviary", TimeDelta::hours(1));
    app.set_responses(&[("/lucknow", build_feed(&[item]))])
        .await;

    let output = run_poll_feeds(&app, &[("FEED_ALLOW_PRIVATE_ADDRESSES", "true")]).await;

    let expected = "Feeds: 5 succeeded, 0 failed, 0 skipped. Headlines stored: 1.\n";
    assert_eq!(String::from_utf8_lossy(&output.stdout), expected);
    assert_eq!(
        fetch_field(&app, "storyId").await,
        fetch_field(&app, "id").await
    );
}

#[sqlx::test]
async fn refuses_loopback_feeds_by_default(pool: PgPool) {
    let app = NewsApp::start(pool).await;

    let output = run_poll_feeds(&app, &[]).await;

    assert!(String::from_utf8_lossy(&output.stderr).contains("FEED_ALLOW_PRIVATE_ADDRESSES"));
    assert!(app.publisher.received_requests().await.unwrap().is_empty());
}

#[sqlx::test]
async fn fails_on_an_invalid_catalog(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    std::fs::write(&app.catalog_file, "publisher,language,city,state\n").unwrap();

    let output = run_poll_feeds(&app, &[]).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("missing columns: url"));
}
