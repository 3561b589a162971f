use aaspaas_server::time::Clock;
use serde_json::json;
use sqlx::PgPool;

use super::support::BriefApp;
use crate::support::posts::PostFixture;

async fn start_with_posts(pool: PgPool) -> (BriefApp, PostFixture) {
    let app = BriefApp::start(pool.clone()).await;
    let posts = PostFixture::start(pool).await;
    posts.app.clock.set(app.clock.now());
    (app, posts)
}

#[sqlx::test]
async fn prompt_has_live_events_only(pool: PgPool) {
    let (app, posts) = start_with_posts(pool).await;
    let event_ids = [
        posts.create_pending_post(json!({ "kind": "event" })).await,
        posts.create_live_post(json!({ "kind": "offer" })).await,
        posts
            .create_live_post(json!({ "kind": "event", "title": "Kite festival" }))
            .await,
    ];

    app.create_brief(json!({ "eventIds": event_ids })).await;

    assert_eq!(
        app.get_last_input().await["events"],
        json!([{
            "ref": "E1",
            "title": "Kite festival",
            "organizer": "Tilkut Mithai Ghar",
            "address": "12 Vipul Khand",
            "firstDay": "Monday 2027-01-11",
            "lastDay": "Wednesday 2027-01-13",
        }])
    );
}

#[sqlx::test]
async fn event_sentence_names_its_post(pool: PgPool) {
    let (app, posts) = start_with_posts(pool).await;
    let id = posts.create_live_post(json!({ "kind": "event" })).await;

    let brief = app.create_brief(json!({ "eventIds": [id] })).await;

    assert_eq!(brief["sections"]["events"][0]["sourceIds"], json!([id]));
}

#[sqlx::test]
async fn hidden_event_is_not_served_from_a_stored_brief(pool: PgPool) {
    let (app, posts) = start_with_posts(pool).await;
    let id = posts.create_live_post(json!({ "kind": "event" })).await;
    app.create_brief(json!({ "eventIds": [id] })).await;
    posts.decide(id, "hide", 1).expect_success().await;

    let brief = app.create_brief(json!({ "eventIds": [id] })).await;

    assert_eq!(brief["sections"]["events"][0]["sourceIds"], json!([]));
}

#[sqlx::test]
async fn deleting_an_event_deletes_the_briefs_about_it(pool: PgPool) {
    let (app, posts) = start_with_posts(pool).await;
    let id = posts.create_live_post(json!({ "kind": "event" })).await;
    app.create_brief(json!({ "eventIds": [id] })).await;
    app.create_brief(json!({})).await;

    posts
        .owner
        .delete(&format!("/posts/{id}"))
        .expect_success()
        .await;

    assert_eq!(app.count_briefs().await, 1);
}
