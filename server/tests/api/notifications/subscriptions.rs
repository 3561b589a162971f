use serde_json::{Value, json};
use sqlx::PgPool;

use super::{
    PUSH_TOKEN, poll_notices, register_installation, send_notice, set_preferences,
    sign_in_subscriber,
};
use crate::support::{ProblemAssertions, TestApp};

const PREFERENCES_PATH: &str = "/me/notification-preferences";

#[sqlx::test]
async fn everything_is_off_by_default(pool: PgPool) {
    let user = TestApp::start(pool).await.sign_in("asha").await;

    let response = user.get(PREFERENCES_PATH).await;

    response
        .assert_json_contains(&json!({ "breaking": false, "dailyBrief": false, "events": false }));
}

#[sqlx::test]
async fn preferences_are_stored(pool: PgPool) {
    let user = TestApp::start(pool).await.sign_in("asha").await;
    let preferences =
        json!({ "breaking": true, "dailyBrief": true, "briefTime": "06:05", "events": false });

    user.put(PREFERENCES_PATH)
        .json(&preferences)
        .expect_success()
        .await;

    user.get(PREFERENCES_PATH).await.assert_json(&preferences);
}

#[sqlx::test]
async fn impossible_brief_time_is_rejected(pool: PgPool) {
    let user = TestApp::start(pool).await.sign_in("asha").await;
    let preferences =
        json!({ "breaking": true, "dailyBrief": true, "briefTime": "24:00", "events": false });

    user.put(PREFERENCES_PATH)
        .json(&preferences)
        .await
        .assert_field_error("briefTime", "invalid");
}

#[sqlx::test]
async fn unknown_city_is_rejected(pool: PgPool) {
    let user = TestApp::start(pool).await.sign_in("asha").await;
    let installation = json!({ "pushToken": PUSH_TOKEN, "city": "Atlantis", "state": "Goa" });

    let response = user
        .put("/sessions/current/installation")
        .json(&installation)
        .await;

    response.assert_field_error("city", "unknown_city");
}

#[sqlx::test]
async fn polling_needs_an_installation(pool: PgPool) {
    let user = TestApp::start(pool).await.sign_in("asha").await;

    user.get("/notifications?language=en")
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn cursor_skips_what_was_delivered(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    let user = sign_in_subscriber(&app, "asha", "Lucknow").await;
    send_notice(&moderator, "The first notice").await;
    let cursor = &user.get("/notifications?language=en").await.json::<Value>()["cursor"];
    send_notice(&moderator, "The second notice").await;

    let response = user
        .get(&format!("/notifications?language=en&cursor={cursor}"))
        .await;

    response.assert_json_contains(&json!({ "notices": [{ "text": "The second notice" }] }));
}

#[sqlx::test]
async fn cursor_beyond_the_outbox_is_corrected(pool: PgPool) {
    let user = sign_in_subscriber(&TestApp::start(pool).await, "asha", "Lucknow").await;

    let response = user
        .get(&format!("/notifications?language=en&cursor={}", i64::MAX))
        .await;

    response.assert_json_contains(&json!({ "cursor": 0 }));
}

#[sqlx::test]
async fn new_installation_gets_no_backlog(pool: PgPool) {
    let app = TestApp::start(pool).await;
    send_notice(&app.sign_in_moderator("meera").await, "An earlier notice").await;

    let user = sign_in_subscriber(&app, "asha", "Lucknow").await;

    assert!(poll_notices(&user).await.is_empty());
}

#[sqlx::test]
async fn registering_again_loses_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = sign_in_subscriber(&app, "asha", "Lucknow").await;
    send_notice(
        &app.sign_in_moderator("meera").await,
        "An undelivered notice",
    )
    .await;

    register_installation(&user, "Lucknow").await;

    assert_eq!(poll_notices(&user).await, ["An undelivered notice"]);
}

#[sqlx::test]
async fn kind_that_is_off_is_not_delivered(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = sign_in_subscriber(&app, "asha", "Lucknow").await;
    set_preferences(&user, false, true).await;

    send_notice(&app.sign_in_moderator("meera").await, "A breaking notice").await;

    assert!(poll_notices(&user).await.is_empty());
}

#[sqlx::test]
async fn opting_in_again_gets_no_backlog(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = sign_in_subscriber(&app, "asha", "Lucknow").await;
    set_preferences(&user, false, false).await;
    send_notice(&app.sign_in_moderator("meera").await, "An earlier notice").await;

    set_preferences(&user, true, false).await;

    assert!(poll_notices(&user).await.is_empty());
}
