//! Stops a server at a chosen statement, and builds the requests that the fault tests share.

use chrono::TimeDelta;
use reqwest::{Method, RequestBuilder};
use serde_json::json;
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::news::support::{LUCKNOW_QUERY, NewsApp, build_feed};
use crate::support::process::ServerProcess;
use crate::support::{TestUser, count_rows, wait_until};

/// Runs `statement` in a transaction that holds its locks until it ends.
pub async fn hold_locks(pool: &PgPool, statement: &'static str) -> PgTransaction<'static> {
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query(statement)
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

/// The rows of the connections that wait for a lock in a statement that contains `text`.
pub fn select_blocked_connections(text: &str) -> String {
    format!(
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%{text}%'"
    )
}

pub async fn wait_until_blocked(pool: &PgPool, text: &str, connection_count: i64) {
    wait_until(&format!("{text:?} waits for a lock"), async || {
        count_rows(pool, &select_blocked_connections(text)).await >= connection_count
    })
    .await;
}

pub fn build_contact_request(server: &ServerProcess, user: &TestUser, id: Uuid) -> RequestBuilder {
    server
        .build_request(user, Method::PUT, &format!("/contacts/{id}"))
        .json(&json!({ "type": "family", "name": "Papa", "phone": "0000000123" }))
}

pub fn build_approval_request(
    server: &ServerProcess,
    moderator: &TestUser,
    post_id: Uuid,
) -> RequestBuilder {
    server
        .build_request(
            moderator,
            Method::POST,
            &format!("/moderation/posts/{post_id}/decisions"),
        )
        .json(&json!({ "action": "approve", "revision": 1 }))
}

/// Makes the publisher list one Lucknow headline.
pub async fn list_one_item(app: &NewsApp) {
    let item = app.build_item("Lucknow zoo gets a new aviary", TimeDelta::hours(1));
    app.set_responses(&[("/lucknow", build_feed(&[item]))])
        .await;
}

pub async fn wait_until_one_headline_is_served(server: &ServerProcess, user: &TestUser) {
    wait_until("one headline is served", async || {
        let body = server.fetch_json(user, LUCKNOW_QUERY).await;
        body["headlines"].as_array().unwrap().len() == 1
    })
    .await;
}

pub async fn wait_until_metric_is_reported(server: &ServerProcess, line: &str) {
    wait_until(&format!("the metrics contain {line}"), async || {
        server.fetch_metrics().await.contains(line)
    })
    .await;
}
