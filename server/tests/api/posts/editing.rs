use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::ProblemAssertions;
use crate::support::posts::{PostFixture, read_id};

fn submit_draft(fixture: &PostFixture, overrides: Value) -> axum_test::TestRequest {
    fixture
        .owner
        .post("/posts")
        .json(&json!({ "idempotencyKey": "draft-1", "post": fixture.build_post(overrides) }))
}

#[sqlx::test]
async fn new_post_is_pending_and_unlisted(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    let id = fixture.create_pending_post(json!({})).await;

    assert_eq!(fixture.get_owned_post(id).await["status"], "pending");
    assert!(fixture.list_nearby_ids("").await.is_empty());
}

#[sqlx::test]
async fn one_day_post_covers_the_whole_ist_day(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let date = fixture.get_date(1);

    let response = fixture
        .submit_post(
            &fixture.owner,
            json!({ "startDate": date, "endDate": date }),
        )
        .await;

    response.assert_json_contains(&json!({
        "startsAt": format!("{}T18:30:00Z", fixture.get_date(0)),
        "endsAt": format!("{date}T18:29:59Z"),
    }));
}

#[sqlx::test]
async fn invalid_post_fields_are_named(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    for (field, value, code) in [
        ("title", json!("Sale"), "too_short"),
        ("title", json!("छ".repeat(81)), "too_long"),
        ("title", json!("Big\0sale"), "invalid"),
        ("description", json!("x".repeat(501)), "too_long"),
        ("address", json!(""), "required"),
        ("radiusKm", json!(0), "out_of_range"),
        ("radiusKm", json!(11), "out_of_range"),
        ("endDate", json!(fixture.get_date(-1)), "end_before_start"),
        (
            "endDate",
            json!(fixture.get_date(90)),
            "date_range_too_long",
        ),
        ("endDate", json!("+262142-12-31"), "date_range_too_long"),
    ] {
        fixture
            .submit_post(&fixture.owner, json!({ field: value }))
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn concurrent_retries_create_one_post(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    let ids = join_all((0..4).map(|_| read_id(submit_draft(&fixture, json!({}))))).await;

    assert_eq!(ids, [ids[0]; 4]);
    assert_eq!(fixture.list_owned_posts().await.len(), 1);
}

#[sqlx::test]
async fn unchanged_retry_keeps_an_approval(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = read_id(submit_draft(&fixture, json!({}))).await;
    fixture.decide(id, "approve", 1).expect_success().await;

    submit_draft(&fixture, json!({}))
        .await
        .assert_json_contains(&json!({ "id": id, "status": "live" }));
}

#[sqlx::test]
async fn changed_retry_edits_the_same_post(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = read_id(submit_draft(&fixture, json!({}))).await;

    let response = submit_draft(&fixture, json!({ "title": "30% off sweets" })).await;

    response.assert_json_contains(&json!({ "id": id, "title": "30% off sweets", "revision": 2 }));
}

#[sqlx::test]
async fn business_has_at_most_100_posts(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    for _ in 0..100 {
        fixture.create_pending_post(json!({})).await;
    }

    fixture
        .submit_post(&fixture.owner, json!({}))
        .await
        .assert_problem(409, "post_limit_reached");
}

#[sqlx::test]
async fn edit_returns_a_live_post_to_review(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    let response = fixture
        .edit_post(id, json!({ "title": "30% off sweets" }))
        .await;

    response.assert_json_contains(&json!({ "status": "pending", "title": "30% off sweets" }));
    assert!(fixture.list_nearby_ids("").await.is_empty());
}

#[sqlx::test]
async fn edit_clears_the_rejection_reason(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;
    fixture.decide(id, "reject", 1).expect_success().await;

    fixture
        .edit_post(id, json!({}))
        .await
        .assert_json_contains(&json!({ "status": "pending", "rejectReason": null }));
}

#[sqlx::test]
async fn paused_post_is_unlisted_until_resumed(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture
        .owner
        .post(&format!("/posts/{id}/pause"))
        .expect_success()
        .await;
    assert!(fixture.list_nearby_ids("").await.is_empty());

    fixture
        .owner
        .post(&format!("/posts/{id}/resume"))
        .expect_success()
        .await;
    assert_eq!(fixture.list_nearby_ids("").await, [id]);
}

#[sqlx::test]
async fn owner_cannot_resume_a_hidden_post(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.decide(id, "hide", 1).expect_success().await;

    fixture
        .owner
        .post(&format!("/posts/{id}/resume"))
        .await
        .assert_problem(409, "invalid_transition");
}

#[sqlx::test]
async fn owner_cannot_resume_a_post_that_ended_while_paused(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture
        .owner
        .post(&format!("/posts/{id}/pause"))
        .expect_success()
        .await;

    fixture.app.clock.advance(TimeDelta::days(3));

    fixture
        .owner
        .post(&format!("/posts/{id}/resume"))
        .await
        .assert_problem(409, "invalid_transition");
}

#[sqlx::test]
async fn deleted_post_is_gone_for_its_owner(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture
        .owner
        .delete(&format!("/posts/{id}"))
        .expect_success()
        .await;

    assert!(fixture.list_owned_posts().await.is_empty());
}

#[sqlx::test]
async fn expiry_job_changes_only_ended_posts_that_can_expire(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    fixture
        .create_live_post(json!({ "endDate": fixture.get_date(9) }))
        .await;
    fixture.create_live_post(json!({})).await;
    let rejected_id = fixture.create_pending_post(json!({})).await;
    fixture
        .decide(rejected_id, "reject", 1)
        .expect_success()
        .await;
    fixture.app.clock.advance(TimeDelta::days(3));

    aaspaas_server::posts::expire_posts(fixture.app.state.clone())
        .await
        .unwrap();

    let statuses: Vec<String> = sqlx::query_scalar("SELECT status::text FROM posts ORDER BY 1")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(statuses, ["expired", "live", "rejected"]);
}
