use futures::future::try_join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::*;
use crate::news::support::{FEED_COUNT, NewsApp};
use crate::support::posts::PostFixture;
use crate::support::process::ServerProcess;
use crate::support::{TestApp, count_rows, wait_until};

async fn start_replicas(app: &TestApp) -> [ServerProcess; 2] {
    tokio::join!(ServerProcess::start(app), ServerProcess::start(app)).into()
}

#[sqlx::test]
async fn each_feed_is_polled_once_and_served_by_both(pool: PgPool) {
    let app = NewsApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;
    list_one_item(&app).await;
    let lock = hold_locks(&pool, "LOCK feeds").await;
    let replicas = start_replicas(&app).await;
    // Both replicas then find every feed due.
    wait_until_blocked(&pool, "retry_after_at FROM feeds", 2).await;

    lock.rollback().await.unwrap();

    for replica in &replicas {
        wait_until_one_headline_is_served(replica, &user).await;
    }
    wait_until("every feed is polled", async || {
        count_rows(&pool, "feeds WHERE poll_count = 1").await == FEED_COUNT as i64
    })
    .await;
    let mut requests = app.publisher.received_requests().await.unwrap();
    requests.retain(|request| request.url.path() != "/robots.txt");
    assert_eq!(requests.len(), FEED_COUNT);
}

#[sqlx::test]
async fn event_approved_on_both_is_queued_once(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let id = fixture
        .create_pending_post(json!({ "kind": "event" }))
        .await;
    let replicas = start_replicas(&fixture.app).await;
    let lock = hold_locks(&pool, "SELECT FROM posts FOR UPDATE").await;
    let requests = replicas
        .each_ref()
        .map(|replica| build_approval_request(replica, &fixture.moderator, id).send());
    let responses = tokio::spawn(try_join_all(requests));
    wait_until_blocked(&pool, "", 2).await;

    lock.rollback().await.unwrap();

    let responses = responses.await.unwrap().unwrap();
    assert!(
        responses
            .iter()
            .all(|response| !response.status().is_server_error())
    );
    assert_eq!(count_rows(&pool, "moderation_decisions").await, 1);
    assert_eq!(
        count_rows(&pool, "notifications WHERE city = 'Lucknow'").await,
        1
    );
}

#[sqlx::test]
async fn contact_quota_holds(pool: PgPool) {
    const MAX_CONTACT_COUNT: i64 = 50;
    let app = TestApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;
    let replicas = start_replicas(&app).await;

    // Batches of 8 put the limit in the middle of one.
    for _ in 0..7 {
        let batch = replicas.iter().cycle().take(8);
        let requests =
            batch.map(|replica| build_contact_request(replica, &user, Uuid::new_v4()).send());
        try_join_all(requests).await.unwrap();
    }

    assert_eq!(
        count_rows(&pool, "personal_contacts").await,
        MAX_CONTACT_COUNT
    );
}
