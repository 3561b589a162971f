use aaspaas_server::notifications::delete_old_notifications;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{build_notice, poll_field, poll_notices, send_notice, sign_in_subscriber};
use crate::support::{ProblemAssertions, TestApp, TestUser};

const TEXT: &str = "No water supply until 4 pm";
const HINDI_TEXT: &str = "शाम 4 बजे तक पानी नहीं आएगा";

async fn start_with_users(pool: PgPool) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    let resident = sign_in_subscriber(&app, "asha", "Lucknow").await;
    (app, moderator, resident)
}

async fn assert_no_notice(resident: &TestUser) {
    assert!(poll_notices(resident).await.is_empty());
    resident
        .get("/notices?city=Lucknow")
        .await
        .assert_json(&json!([]));
}

#[sqlx::test]
async fn notice_reaches_only_its_city(pool: PgPool) {
    let (app, moderator, resident) = start_with_users(pool).await;
    let other_resident = sign_in_subscriber(&app, "ravi", "Kanpur").await;

    send_notice(&moderator, TEXT).await;

    assert_eq!(poll_notices(&resident).await, [TEXT]);
    assert!(poll_notices(&other_resident).await.is_empty());
}

#[sqlx::test]
async fn active_notice_is_listed_for_its_city_without_opting_in(pool: PgPool) {
    let (app, moderator, _) = start_with_users(pool).await;
    let user = app.sign_in("ravi").await;

    send_notice(&moderator, TEXT).await;

    let notices: Value = user.get("/notices?city=Lucknow").await.json();
    assert_eq!(notices[0]["textEn"], TEXT);
    user.get("/notices?city=Kanpur")
        .await
        .assert_json(&json!([]));
}

#[sqlx::test]
async fn moderator_lists_the_active_notices(pool: PgPool) {
    let (_, moderator, _) = start_with_users(pool).await;

    let id = send_notice(&moderator, TEXT).await;

    let notices: Value = moderator.get("/moderation/notices").await.json();
    assert_eq!(notices[0]["notice"]["id"], id);
    assert_eq!(notices[0]["cityHi"], "लखनऊ");
}

#[sqlx::test]
async fn notice_is_delivered_in_the_requested_language(pool: PgPool) {
    let (_, moderator, resident) = start_with_users(pool).await;
    let mut notice = build_notice(TEXT);
    notice["textHi"] = json!(HINDI_TEXT);

    moderator
        .post("/moderation/notices")
        .json(&notice)
        .expect_success()
        .await;

    assert_eq!(
        poll_field(&resident, "hi", "notices", "text").await,
        [HINDI_TEXT]
    );
    assert_eq!(poll_field(&resident, "en", "notices", "text").await, [TEXT]);
}

#[sqlx::test]
async fn notice_in_one_language_reaches_readers_of_the_other(pool: PgPool) {
    let (_, moderator, resident) = start_with_users(pool).await;

    send_notice(&moderator, TEXT).await;

    assert_eq!(poll_field(&resident, "hi", "notices", "text").await, [TEXT]);
}

#[sqlx::test]
async fn retried_notice_is_queued_once(pool: PgPool) {
    let (_, moderator, resident) = start_with_users(pool).await;
    let notice = build_notice(TEXT);
    let send_request = || {
        moderator
            .post("/moderation/notices")
            .json(&notice)
            .expect_success()
    };

    tokio::join!(send_request(), send_request());

    assert_eq!(poll_notices(&resident).await, [TEXT]);
}

#[sqlx::test]
async fn withdrawn_notice_is_neither_delivered_nor_listed(pool: PgPool) {
    let (_, moderator, resident) = start_with_users(pool).await;
    let id = send_notice(&moderator, TEXT).await;

    moderator
        .delete(&format!("/moderation/notices/{id}"))
        .expect_success()
        .await;

    assert_no_notice(&resident).await;
}

#[sqlx::test]
async fn expired_notice_is_neither_delivered_nor_listed(pool: PgPool) {
    let (app, moderator, resident) = start_with_users(pool).await;
    send_notice(&moderator, TEXT).await;

    app.clock.advance(TimeDelta::hours(6));

    assert_no_notice(&resident).await;
}

#[sqlx::test]
async fn resident_cannot_manage_notices(pool: PgPool) {
    let (_, moderator, resident) = start_with_users(pool).await;
    let id = send_notice(&moderator, TEXT).await;

    for request in [
        resident.get("/moderation/notices"),
        resident
            .post("/moderation/notices")
            .json(&build_notice(TEXT)),
        resident.delete(&format!("/moderation/notices/{id}")),
    ] {
        request.await.assert_problem(403, "forbidden");
    }
}

#[sqlx::test]
async fn invalid_field_is_named(pool: PgPool) {
    let (_, moderator, _) = start_with_users(pool).await;

    for (field, value, expected_code) in [
        ("textEn", json!("  "), "required"),
        ("textHi", json!("क".repeat(241)), "too_long"),
        ("durationHours", json!(i32::MAX), "out_of_range"),
        ("city", json!("Atlantis"), "unknown_city"),
    ] {
        let mut notice = build_notice(TEXT);
        notice[field] = value;

        moderator
            .post("/moderation/notices")
            .json(&notice)
            .await
            .assert_field_error(field, expected_code);
    }
}

#[sqlx::test]
async fn cleanup_deletes_only_old_notices(pool: PgPool) {
    let (app, moderator, _) = start_with_users(pool.clone()).await;
    send_notice(&moderator, "An old notice").await;
    app.clock.advance(TimeDelta::days(91));
    send_notice(&app.sign_in("meera").await, TEXT).await;

    delete_old_notifications(app.state.clone()).await.unwrap();

    let texts: Vec<String> = sqlx::query_scalar("SELECT text_en FROM notices")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(texts, [TEXT]);
}
