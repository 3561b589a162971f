use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::TestUser;
use crate::support::posts::{PostFixture, parse_id, read_array};

async fn list_queue_ids(moderator: &TestUser, queue: &str) -> Vec<Uuid> {
    let items = read_array(
        moderator.get(&format!("/moderation/posts?queue={queue}")),
        "items",
    )
    .await;
    items.iter().map(|item| parse_id(&item["post"])).collect()
}

#[sqlx::test]
async fn pending_queue_is_oldest_first(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let mut expected = Vec::new();
    for _ in 0..3 {
        expected.push(fixture.create_pending_post(json!({})).await);
        fixture.app.clock.advance(TimeDelta::minutes(1));
    }

    assert_eq!(
        list_queue_ids(&fixture.moderator, "pending").await,
        expected
    );
}

#[sqlx::test]
async fn automatically_hidden_post_is_first_in_the_reported_queue(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_live_post(json!({})).await;
    let reported_id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(reported_id, 1).await;
    fixture.app.clock.advance(TimeDelta::minutes(1));
    let hidden_id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(hidden_id, 3).await;

    assert_eq!(
        list_queue_ids(&fixture.moderator, "reported").await,
        [hidden_id, reported_id]
    );
}

#[sqlx::test]
async fn reported_post_stays_in_the_queue_while_it_is_paused(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 2).await;

    fixture
        .owner
        .post(&format!("/posts/{id}/pause"))
        .expect_success()
        .await;

    assert_eq!(list_queue_ids(&fixture.moderator, "reported").await, [id]);
}

#[sqlx::test]
async fn confirmed_hiding_moves_a_post_to_the_hidden_queue(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 3).await;

    fixture.decide(id, "hide", 1).expect_success().await;

    fixture
        .moderator
        .get("/moderation/posts?queue=hidden")
        .await
        .assert_json_contains(&json!({
            "items": [{ "post": { "id": id } }],
            "counts": { "pending": 0, "reported": 0, "hidden": 1 },
        }));
}

#[sqlx::test]
async fn dismissal_empties_the_reported_queue(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 2).await;

    fixture.decide(id, "dismiss", 1).expect_success().await;

    assert!(
        list_queue_ids(&fixture.moderator, "reported")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn history_survives_an_edit(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 3).await;

    fixture
        .edit_post(id, json!({ "title": "New title" }))
        .expect_success()
        .await;

    fixture
        .moderator
        .get("/moderation/posts?queue=pending")
        .await
        .assert_json_contains(&json!({ "items": [{
        "post": { "title": "New title", "revision": 2 },
        "reports": [{ "revision": 1, "reason": "spam", "count": 3 }],
        "decisions": [
            { "revision": 1, "action": "auto_hide", "postTitle": "20% off sweets" },
            { "revision": 1, "action": "approve" },
        ],
    }] }));
}

#[sqlx::test]
async fn queue_omits_the_posts_of_the_moderator(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_pending_post(json!({})).await;

    let owner = fixture.app.sign_in_moderator("owner").await;

    assert!(list_queue_ids(&owner, "pending").await.is_empty());
}

#[sqlx::test]
async fn queue_omits_ended_posts(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_pending_post(json!({})).await;

    fixture.app.clock.advance(TimeDelta::days(3));

    assert!(
        list_queue_ids(&fixture.moderator, "pending")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn queue_has_20_posts_a_page(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    for _ in 0..21 {
        fixture.create_pending_post(json!({})).await;
    }

    let path = "/moderation/posts?queue=pending";
    fixture
        .moderator
        .get(path)
        .await
        .assert_json_contains(&json!({ "nextOffset": 20 }));
    fixture
        .moderator
        .get(&format!("{path}&offset=20"))
        .await
        .assert_json_contains(&json!({ "items": [{}], "nextOffset": null }));
}
