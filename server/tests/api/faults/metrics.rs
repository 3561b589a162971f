use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::wait_until_metric_is_reported;
use crate::brief::support::{BriefApp, build_blocked_reply};
use crate::news::support::NewsApp;
use crate::support::process::ServerProcess;

#[sqlx::test]
async fn failed_poll_is_counted_by_publisher(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.set_responses(&[("/herald", ResponseTemplate::new(500))])
        .await;

    let server = ServerProcess::start(&app).await;

    let expected_line = r#"feed_polls_total{publisher="Herald",outcome="failed"} 1"#;
    wait_until_metric_is_reported(&server, expected_line).await;
}

#[sqlx::test]
async fn gemini_failure_is_counted_by_reason(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    app.set_replies([build_blocked_reply()]).await;
    // The process runs on the system clock, by which the fixture's headlines may be too old.
    sqlx::query("UPDATE headlines SET published_at = now(), expires_at = 'infinity'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    sqlx::query("UPDATE sessions SET expires_at = now() + '1 day'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    let server = ServerProcess::start(&app).await;

    let request = server.build_request(&app.user, Method::POST, "/brief");
    request
        .json(&app.build_body(json!({})))
        .send()
        .await
        .unwrap();

    let metrics = server.fetch_metrics().await;
    assert!(
        metrics.contains(r#"gemini_failures_total{reason="blocked"} 1"#),
        "{metrics}"
    );
}
