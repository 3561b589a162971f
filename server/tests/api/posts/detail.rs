use aaspaas_server::posts::{fold_views, load_live_events};
use aaspaas_server::time::Clock;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::posts::{PostFixture, report_post};
use crate::support::{ProblemAssertions, TestUser};

async fn record_view(viewer: &TestUser, id: Uuid) {
    viewer
        .post(&format!("/posts/{id}/views"))
        .expect_success()
        .await;
}

#[sqlx::test]
async fn live_post_has_its_contact_details(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture
        .resident
        .get(&format!("/posts/{id}"))
        .await
        .assert_json_contains(&json!({
            "businessName": "Tilkut Mithai Ghar",
            "phone": "9876543210",
            "address": "12 Vipul Khand",
            "isOwn": false,
            "isReported": false,
        }));
}

#[sqlx::test]
async fn post_tells_its_reporter_that_it_is_reported(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    report_post(&fixture.resident, id).expect_success().await;

    fixture
        .resident
        .get(&format!("/posts/{id}"))
        .await
        .assert_json_contains(&json!({ "isReported": true }));
}

#[sqlx::test]
async fn ended_post_explains_itself_before_the_expiry_job_runs(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture.app.clock.advance(TimeDelta::days(3));

    fixture
        .resident
        .get(&format!("/posts/{id}"))
        .await
        .assert_problem(410, "post_expired");
}

#[sqlx::test]
async fn hidden_post_explains_itself(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture.decide(id, "hide", 1).expect_success().await;

    fixture
        .resident
        .get(&format!("/posts/{id}"))
        .await
        .assert_problem(410, "post_hidden");
}

#[sqlx::test]
async fn view_counts_once_per_account_and_day(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    record_view(&fixture.resident, id).await;
    record_view(&fixture.resident, id).await;
    assert_eq!(fixture.get_owned_post(id).await["views"], 1);

    fixture.app.clock.advance(TimeDelta::days(1));
    record_view(&fixture.resident, id).await;
    assert_eq!(fixture.get_owned_post(id).await["views"], 2);
}

#[sqlx::test]
async fn owner_view_does_not_count(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    record_view(&fixture.owner, id).await;

    assert_eq!(fixture.get_owned_post(id).await["views"], 0);
}

#[sqlx::test]
async fn view_of_a_pending_post_does_not_count(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;

    record_view(&fixture.moderator, id).await;

    assert_eq!(fixture.get_owned_post(id).await["views"], 0);
}

#[sqlx::test]
async fn folding_keeps_the_count_and_only_the_rows_of_today(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let id = fixture.create_live_post(json!({})).await;
    record_view(&fixture.moderator, id).await;
    fixture.app.clock.advance(TimeDelta::days(1));
    record_view(&fixture.resident, id).await;

    let state = &fixture.app.state;
    tokio::try_join!(fold_views(state.clone()), fold_views(state.clone())).unwrap();

    let viewer_ids: Vec<Uuid> = sqlx::query_scalar("SELECT account_id FROM post_views")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(viewer_ids, [fixture.resident.id]);
    assert_eq!(fixture.get_owned_post(id).await["views"], 2);
}

#[sqlx::test]
async fn live_events_exclude_offers_and_pending_events(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let ids = [
        fixture.create_live_post(json!({ "kind": "event" })).await,
        fixture.create_live_post(json!({ "kind": "offer" })).await,
        fixture
            .create_pending_post(json!({ "kind": "event" }))
            .await,
    ];

    let events = load_live_events(&pool, &ids, fixture.app.clock.now())
        .await
        .unwrap();

    assert_eq!(
        events.iter().map(|event| event.id).collect::<Vec<_>>(),
        [ids[0]]
    );
}
