use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{poll_field, sign_in_subscriber};
use crate::support::TestUser;
use crate::support::posts::{PostFixture, create_owner};

const TITLE: &str = "Kite festival";

async fn start_with_subscriber(pool: PgPool) -> (PostFixture, TestUser) {
    let fixture = PostFixture::start(pool).await;
    let subscriber = sign_in_subscriber(&fixture.app, "asha", "Lucknow").await;
    (fixture, subscriber)
}

fn build_event() -> Value {
    json!({ "kind": "event", "title": TITLE })
}

async fn poll_events(user: &TestUser) -> Vec<String> {
    poll_field(user, "en", "events", "title").await
}

#[sqlx::test]
async fn approved_event_is_delivered_with_its_point_and_radius(pool: PgPool) {
    let (fixture, subscriber) = start_with_subscriber(pool).await;

    let id = fixture.create_live_post(build_event()).await;

    let expected =
        json!({ "postId": id, "title": TITLE, "lat": 26.85, "lon": 81.0, "radiusKm": 3 });
    subscriber
        .get("/notifications?language=en")
        .await
        .assert_json_contains(&json!({ "events": [expected] }));
}

#[sqlx::test]
async fn offer_and_pending_event_notify_nobody(pool: PgPool) {
    let (fixture, subscriber) = start_with_subscriber(pool).await;

    fixture.create_live_post(json!({ "kind": "offer" })).await;
    fixture.create_pending_post(build_event()).await;

    assert!(poll_events(&subscriber).await.is_empty());
}

#[sqlx::test]
async fn approving_an_edit_does_not_notify_again(pool: PgPool) {
    let (fixture, subscriber) = start_with_subscriber(pool).await;
    let id = fixture.create_live_post(build_event()).await;

    fixture
        .edit_post(id, json!({ "kind": "event", "title": "Kite contest" }))
        .expect_success()
        .await;
    fixture.decide(id, "approve", 2).expect_success().await;

    assert_eq!(poll_events(&subscriber).await, ["Kite contest"]);
}

#[sqlx::test]
async fn unreviewed_edit_is_not_delivered(pool: PgPool) {
    let (fixture, subscriber) = start_with_subscriber(pool).await;
    let id = fixture.create_live_post(build_event()).await;

    fixture
        .edit_post(id, json!({ "kind": "event", "title": "Unreviewed text" }))
        .expect_success()
        .await;

    assert!(poll_events(&subscriber).await.is_empty());
}

#[sqlx::test]
async fn event_of_a_blocked_business_is_not_delivered(pool: PgPool) {
    let (fixture, subscriber) = start_with_subscriber(pool).await;
    let id = fixture.create_live_post(build_event()).await;
    let post: Value = subscriber.get(&format!("/posts/{id}")).await.json();

    subscriber
        .put(&format!(
            "/blocked-businesses/{}",
            post["businessId"].as_str().unwrap()
        ))
        .expect_success()
        .await;

    assert!(poll_events(&subscriber).await.is_empty());
}

#[sqlx::test]
async fn notification_expires_after_a_day(pool: PgPool) {
    let (fixture, subscriber) = start_with_subscriber(pool).await;
    fixture.create_live_post(build_event()).await;

    fixture.app.clock.advance(TimeDelta::hours(24));

    assert!(poll_events(&subscriber).await.is_empty());
}

#[sqlx::test]
async fn radius_reaches_across_a_city_boundary(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let noida_subscriber = sign_in_subscriber(&fixture.app, "asha", "Noida").await;
    let delhi_owner = create_owner(
        &fixture.app,
        "delhi-owner",
        json!({ "lat": 28.605, "lon": 77.295 }),
    )
    .await;

    fixture
        .create_live_post_as(
            &delhi_owner,
            json!({ "kind": "event", "title": TITLE, "radiusKm": 5 }),
        )
        .await;

    assert_eq!(poll_events(&noida_subscriber).await, [TITLE]);
}
