use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::ProblemAssertions;
use crate::support::posts::{NEARBY_PATH, PostFixture, create_owner, parse_id};

const KILOMETRES_PER_DEGREE: f64 = 111.195;

/// Creates a live post of a new business, offset from the query point.
async fn create_post_at(
    fixture: &PostFixture,
    north_km: f64,
    east_km: f64,
    radius_km: i32,
) -> Uuid {
    let location = json!({
        "lat": 26.85 + north_km / KILOMETRES_PER_DEGREE,
        "lon": 81.0 + east_km / (KILOMETRES_PER_DEGREE * 26.85_f64.to_radians().cos()),
    });
    let owner = create_owner(&fixture.app, &Uuid::new_v4().to_string(), location).await;
    fixture
        .create_live_post_as(&owner, json!({ "radiusKm": radius_km }))
        .await
}

async fn get_block_path(fixture: &PostFixture, post_id: Uuid) -> String {
    let post = fixture.get_owned_post(post_id).await;
    format!(
        "/blocked-businesses/{}",
        post["businessId"].as_str().unwrap()
    )
}

#[sqlx::test]
async fn posts_are_ordered_by_distance_in_any_direction(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let third = create_post_at(&fixture, -2.1, 0.0, 5).await;
    let first = create_post_at(&fixture, 0.5, 0.5, 5).await;
    let second = create_post_at(&fixture, 0.0, 2.0, 5).await;

    assert_eq!(fixture.list_nearby_ids("").await, [first, second, third]);
}

#[sqlx::test]
async fn post_reaches_its_radius_plus_the_rounding_margin(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let mut expected = Vec::new();
    for (north_km, east_km, radius_km) in [(1.78, 0.0, 1), (0.0, -10.77, 10), (10.78, 0.0, 10)] {
        expected.push(create_post_at(&fixture, north_km, east_km, radius_km).await);
    }
    for (north_km, east_km, radius_km) in [(1.82, 0.0, 1), (0.0, -10.82, 10), (-10.82, 0.0, 10)] {
        create_post_at(&fixture, north_km, east_km, radius_km).await;
    }

    assert_eq!(fixture.list_nearby_ids("").await, expected);
}

#[sqlx::test]
async fn pages_return_each_post_once_when_distances_tie(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    for _ in 0..4 {
        fixture.create_live_post(json!({})).await;
        create_post_at(&fixture, 1.3, 0.7, 5).await;
    }

    let mut paged_ids = Vec::new();
    let mut request = Some(fixture.resident.get(NEARBY_PATH));
    while let Some(page_request) = request {
        let page: Value = page_request.add_query_param("limit", 3).await.json();
        paged_ids.extend(page["posts"].as_array().unwrap().iter().map(parse_id));
        request = page["nextCursor"].as_str().map(|cursor| {
            fixture
                .resident
                .get(NEARBY_PATH)
                .add_query_param("cursor", cursor)
        });
    }

    assert_eq!(paged_ids.len(), 8);
    assert_eq!(paged_ids, fixture.list_nearby_ids("").await);
}

#[sqlx::test]
async fn kind_filter_keeps_one_kind(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_live_post(json!({ "kind": "offer" })).await;
    let event_id = fixture.create_live_post(json!({ "kind": "event" })).await;

    assert_eq!(fixture.list_nearby_ids("&kind=event").await, [event_id]);
}

#[sqlx::test]
async fn category_filter_keeps_one_category(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture
        .create_live_post(json!({ "category": "food" }))
        .await;
    let fitness_id = fixture
        .create_live_post(json!({ "category": "fitness" }))
        .await;

    assert_eq!(
        fixture.list_nearby_ids("&category=fitness").await,
        [fitness_id]
    );
}

#[sqlx::test]
async fn period_filter_keeps_overlapping_posts(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    for start_offset in [-3, 1, 6, 7] {
        fixture.create_live_post(json!({ "startDate": fixture.get_date(start_offset), "endDate": fixture.get_date(20) })).await;
    }

    assert_eq!(fixture.list_nearby_ids("&period=today").await.len(), 1);
    assert_eq!(fixture.list_nearby_ids("&period=week").await.len(), 3);
    assert_eq!(fixture.list_nearby_ids("").await.len(), 4);
}

#[sqlx::test]
async fn ended_post_is_unlisted_before_the_expiry_job_runs(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_live_post(json!({})).await;

    fixture.app.clock.advance(TimeDelta::days(3));

    assert!(fixture.list_nearby_ids("").await.is_empty());
}

#[sqlx::test]
async fn point_outside_india_has_no_posts(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_live_post(json!({})).await;

    fixture
        .resident
        .get("/posts?lat=90&lon=81")
        .await
        .assert_json(&json!({ "posts": [], "nextCursor": null }));
}

#[sqlx::test]
async fn invalid_query_parameters_are_named(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    for (query, field, code) in [
        ("lat=NaN&lon=81", "lat", "out_of_range"),
        ("lat=26&lon=81&limit=51", "limit", "out_of_range"),
        ("lat=26&lon=81&cursor=x", "cursor", "invalid"),
    ] {
        fixture
            .resident
            .get(&format!("/posts?{query}"))
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn blocked_business_is_unlisted_until_unblocked(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    let block_path = get_block_path(&fixture, id).await;

    fixture.resident.put(&block_path).expect_success().await;
    assert!(fixture.list_nearby_ids("").await.is_empty());

    fixture.resident.delete(&block_path).expect_success().await;
    assert_eq!(fixture.list_nearby_ids("").await, [id]);
}

#[sqlx::test]
async fn block_applies_to_one_account(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture
        .moderator
        .put(&get_block_path(&fixture, id).await)
        .expect_success()
        .await;

    assert_eq!(fixture.list_nearby_ids("").await, [id]);
}

#[sqlx::test]
async fn business_blocked_twice_is_listed_once(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let block_path = get_block_path(&fixture, fixture.create_live_post(json!({})).await).await;

    fixture.resident.put(&block_path).expect_success().await;
    fixture.resident.put(&block_path).expect_success().await;

    let businesses: Vec<Value> = fixture.resident.get("/blocked-businesses").await.json();
    assert_eq!(businesses.len(), 1);
    assert_eq!(businesses[0]["name"], "Tilkut Mithai Ghar");
}
