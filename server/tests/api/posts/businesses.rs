use serde_json::json;
use sqlx::PgPool;

use crate::support::ProblemAssertions;
use crate::support::posts::{PostFixture, build_business};

async fn change_business(fixture: &PostFixture, overrides: serde_json::Value) {
    fixture
        .owner
        .put("/business")
        .json(&build_business(overrides))
        .expect_success()
        .await;
}

#[sqlx::test]
async fn account_starts_without_a_business(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    fixture
        .resident
        .get("/business")
        .await
        .assert_json(&json!({ "business": null, "posts": [] }));
}

#[sqlx::test]
async fn phone_is_stored_normalized(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    change_business(&fixture, json!({ "phone": "(+91) ९८७६५-43210" })).await;

    fixture
        .owner
        .get("/business")
        .await
        .assert_json_contains(&json!({ "business": { "phone": "+919876543210" } }));
}

#[sqlx::test]
async fn invalid_profile_fields_are_named(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    for (field, value, code) in [
        ("name", json!(" "), "required"),
        ("name", json!("x".repeat(61)), "too_long"),
        ("phone", json!("12"), "invalid_phone"),
        ("category", json!("casino"), "invalid"),
        ("lat", json!(51.5), "out_of_range"),
    ] {
        let request = fixture
            .owner
            .put("/business")
            .json(&build_business(json!({ field: value })));
        request.await.assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn posting_requires_a_business(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    fixture
        .submit_post(&fixture.resident, json!({}))
        .await
        .assert_problem(403, "business_required");
}

#[sqlx::test]
async fn posting_requires_accepted_rules(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture
        .resident
        .put("/business")
        .json(&build_business(json!({})))
        .expect_success()
        .await;

    fixture
        .submit_post(&fixture.resident, json!({}))
        .await
        .assert_problem(403, "rules_not_accepted");
}

#[sqlx::test]
async fn accepted_rules_survive_a_profile_change(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    change_business(&fixture, json!({ "name": "New name" })).await;

    fixture
        .submit_post(&fixture.owner, json!({}))
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn new_name_phone_or_location_returns_a_live_post_to_review(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    for change in [
        json!({ "name": "New name" }),
        json!({ "phone": "112233" }),
        json!({ "lon": 81.01 }),
    ] {
        change_business(&fixture, json!({})).await;
        let id = fixture.create_live_post(json!({})).await;
        change_business(&fixture, change.clone()).await;
        assert_eq!(
            fixture.get_owned_post(id).await["status"],
            "pending",
            "{change}"
        );
    }
}

#[sqlx::test]
async fn new_category_keeps_a_post_live(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    change_business(&fixture, json!({ "category": "grocery" })).await;

    assert_eq!(fixture.get_owned_post(id).await["status"], "live");
}

#[sqlx::test]
async fn profile_change_keeps_a_hidden_post_hidden(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.decide(id, "hide", 1).expect_success().await;

    change_business(&fixture, json!({ "name": "New name" })).await;

    assert_eq!(fixture.get_owned_post(id).await["status"], "hidden");
}

#[sqlx::test]
async fn profile_change_makes_a_started_restoration_stale(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 3).await;

    change_business(&fixture, json!({ "phone": "112233" })).await;

    fixture
        .decide(id, "restore", 1)
        .await
        .assert_problem(409, "stale_revision");
}

#[sqlx::test]
async fn profile_change_makes_a_started_review_stale(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;

    change_business(&fixture, json!({ "phone": "112233" })).await;

    fixture
        .decide(id, "approve", 1)
        .await
        .assert_problem(409, "stale_revision");
}

#[sqlx::test]
async fn posts_move_with_their_business(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    change_business(&fixture, json!({ "lat": 18.5, "lon": 73.8 })).await;
    fixture.decide(id, "approve", 2).expect_success().await;

    assert!(fixture.list_nearby_ids("").await.is_empty());
    fixture
        .resident
        .get("/posts?lat=18.5&lon=73.8")
        .await
        .assert_json_contains(&json!({ "posts": [{ "id": id }] }));
}
