use aaspaas_server::http::build_openapi_document;
use aaspaas_server::news::FeedSelection;
use futures::future::join_all;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use super::proxy::DatabaseProxy;
use super::support::*;
use crate::news::support::NewsApp;
use crate::support::process::{ServerProcess, build_serve_command};
use crate::support::{TestApp, count_rows, wait_until};

/// The process polls no feeds.
async fn start_behind_proxy(app: &TestApp) -> (ServerProcess, DatabaseProxy) {
    let proxy = DatabaseProxy::start(&app.state.pool).await;
    let mut command = build_serve_command(app);
    command
        .env("DATABASE_URL", proxy.database_url.as_str())
        .env("FEED_CATALOG_PATH", "tests/fixtures/empty-feed-catalog.csv");
    (ServerProcess::spawn_command(&mut command).await, proxy)
}

#[sqlx::test]
async fn every_authenticated_operation_answers_503_until_the_connection_returns(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("asha").await;
    let (server, proxy) = start_behind_proxy(&app).await;
    let document = build_openapi_document().unwrap();
    let mut requests = Vec::new();
    for (template, operations) in document["paths"].as_object().unwrap() {
        let path = template.replace("{id}", &Uuid::nil().to_string());
        for (method, operation) in operations.as_object().unwrap() {
            if operation.get("security").is_none() {
                let method = method.to_uppercase().parse().unwrap();
                requests.push(server.build_request(&moderator, method, &path).send());
            }
        }
    }

    proxy.set_connected(false);
    for response in join_all(requests).await {
        let response = response.unwrap();
        assert_eq!(response.status(), 503, "{}", response.url());
    }

    proxy.set_connected(true);
    assert_eq!(
        server.fetch_json(&moderator, "/me").await["id"],
        json!(moderator.id)
    );
}

#[sqlx::test]
async fn interrupted_write_answers_503_and_can_be_repeated(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;
    let (server, proxy) = start_behind_proxy(&app).await;
    let id = Uuid::new_v4();
    let lock = hold_locks(&pool, "LOCK personal_contacts IN SHARE MODE").await;
    let request = tokio::spawn(build_contact_request(&server, &user, id).send());
    wait_until_blocked(&pool, "personal_contacts", 1).await;

    proxy.set_connected(false);
    assert_eq!(request.await.unwrap().unwrap().status(), 503);

    lock.rollback().await.unwrap();
    proxy.set_connected(true);
    let response = build_contact_request(&server, &user, id)
        .send()
        .await
        .unwrap();
    assert_eq!(response.status(), 200);
    assert_eq!(count_rows(&pool, "personal_contacts").await, 1);
}

#[sqlx::test]
async fn background_jobs_resume(pool: PgPool) {
    let app = NewsApp::start(pool.clone()).await;
    let (server, proxy) = start_behind_proxy(&app).await;
    proxy.set_connected(false);
    wait_until_metric_is_reported(&server, r#"job_failures_total{job="group_new_headlines"}"#)
        .await;
    list_one_item(&app).await;
    app.state
        .poller
        .poll_feeds(FeedSelection::All)
        .await
        .unwrap();

    proxy.set_connected(true);

    wait_until("the headline is grouped", async || {
        count_rows(&pool, "headline_cities WHERE story_id IS NOT NULL").await == 1
    })
    .await;
}

#[sqlx::test]
async fn connection_lost_during_a_poll_does_not_back_off_the_feed(pool: PgPool) {
    let app = NewsApp::start(pool.clone()).await;
    list_one_item(&app).await;
    let _lock = hold_locks(&pool, "LOCK headline_cities IN SHARE MODE").await;
    let terminate_connection = async {
        wait_until_blocked(&pool, "headline_cities", 1).await;
        let connections = select_blocked_connections("headline_cities");
        let query = AssertSqlSafe(format!(
            "SELECT pg_terminate_backend(pid) FROM {connections}"
        ));
        sqlx::query(query).execute(&pool).await.unwrap();
    };

    let (result, ()) = tokio::join!(
        app.state.poller.poll_feeds(FeedSelection::All),
        terminate_connection
    );

    assert!(result.is_err());
    assert_eq!(count_rows(&pool, "feeds WHERE failure_count > 0").await, 0);
}
