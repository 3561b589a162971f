use std::collections::HashSet;

use chrono::TimeDelta;
use futures::StreamExt;
use futures::stream::FuturesUnordered;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::*;
use crate::news::support::NewsApp;
use crate::support::posts::{PostFixture, parse_id};
use crate::support::process::ServerProcess;
use crate::support::{TestApp, count_rows, wait_until};

#[sqlx::test]
async fn acknowledged_writes_survive(pool: PgPool) {
    const WRITE_COUNT: usize = 50;
    const ACKNOWLEDGED_COUNT_AT_KILL: usize = 10;
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let mut server = ServerProcess::start(&app).await;
    let mut writes = FuturesUnordered::new();
    for id in std::iter::repeat_with(Uuid::new_v4).take(WRITE_COUNT) {
        let request = build_contact_request(&server, &user, id);
        writes.push(async move { request.send().await?.error_for_status().map(|_| id) });
    }

    let mut acknowledged_ids = HashSet::new();
    while acknowledged_ids.len() < ACKNOWLEDGED_COUNT_AT_KILL {
        acknowledged_ids.extend(writes.next().await.unwrap());
    }
    server.send_sigkill().await;
    acknowledged_ids.extend(writes.collect::<Vec<_>>().await.into_iter().flatten());

    let contacts = ServerProcess::start(&app)
        .await
        .fetch_json(&user, "/contacts")
        .await;
    let stored_ids = contacts.as_array().unwrap().iter().map(parse_id).collect();
    assert!(acknowledged_ids.is_subset(&stored_ids));
}

#[sqlx::test]
async fn interrupted_approval_is_rolled_back_and_can_be_repeated(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let id = fixture
        .create_pending_post(json!({ "kind": "event" }))
        .await;
    let mut server = ServerProcess::start(&fixture.app).await;
    let lock = hold_locks(&pool, "LOCK notifications IN SHARE MODE").await;
    let request = tokio::spawn(build_approval_request(&server, &fixture.moderator, id).send());
    wait_until_blocked(&pool, "INSERT INTO notifications", 1).await;

    server.send_sigkill().await;
    lock.rollback().await.unwrap();

    assert!(request.await.unwrap().is_err());
    fixture.decide(id, "approve", 1).expect_success().await;
    assert_eq!(count_rows(&pool, "moderation_decisions").await, 1);
    assert_eq!(
        count_rows(&pool, "notifications WHERE city = 'Lucknow'").await,
        1
    );
}

#[sqlx::test]
async fn interrupted_poll_is_repeated(pool: PgPool) {
    let app = NewsApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;
    list_one_item(&app).await;
    let lock = hold_locks(&pool, "LOCK headline_cities IN SHARE MODE").await;
    let mut server = ServerProcess::start(&app).await;
    wait_until_blocked(&pool, "headline_cities", 1).await;

    server.send_sigkill().await;
    lock.rollback().await.unwrap();
    // The restarted process would otherwise wait for the leases to expire.
    sqlx::query("UPDATE feeds SET leased_until = now()")
        .execute(&pool)
        .await
        .unwrap();

    wait_until_one_headline_is_served(&ServerProcess::start(&app).await, &user).await;
}

#[sqlx::test]
async fn interrupted_purge_is_completed(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    fixture.upload_image().await;
    fixture.app.clock.advance(-TimeDelta::minutes(5));
    fixture.owner.delete("/me").expect_success().await;
    let lock = hold_locks(&pool, "LOCK moderation_decisions IN SHARE MODE").await;
    let mut server = ServerProcess::start(&fixture.app).await;
    wait_until_blocked(&pool, "UPDATE moderation_decisions", 1).await;

    server.send_sigkill().await;
    lock.rollback().await.unwrap();

    let _server = ServerProcess::start(&fixture.app).await;
    wait_until("the account is purged", async || {
        count_rows(&pool, "accounts WHERE subject = 'owner'").await == 0
    })
    .await;
    assert_eq!(fixture.count_stored_files(), 0);
}
