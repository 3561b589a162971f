use aaspaas_server::accounts::{Role, set_role};
use aaspaas_server::deletion::purge_deleted_accounts;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::notifications::{send_notice, sign_in_subscriber};
use crate::support::posts::{PostFixture, create_owner, create_png, read_id, report_post};
use crate::support::{ProblemAssertions, TestApp, TestUser};

/// Part of the subject, the name and every text of the account under test.
const MARKER: &str = "forget-me";

/// Returns the tables in which any column of any row contains `text`.
async fn find_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        let query = format!(
            "SELECT EXISTS (SELECT FROM {table} record WHERE strpos(record::text, $1) > 0)"
        );
        if sqlx::query_scalar(AssertSqlSafe(query))
            .bind(text)
            .fetch_one(pool)
            .await
            .unwrap()
        {
            matching_tables.push(table);
        }
    }
    matching_tables
}

/// Uses every feature that stores something for an account: as a resident, an owner and a moderator.
async fn create_account_with_all_data(fixture: &PostFixture) -> TestUser {
    set_role(&fixture.app.state.pool, MARKER, Role::Moderator)
        .await
        .unwrap();
    create_owner(
        &fixture.app,
        MARKER,
        json!({ "name": MARKER, "locationLabel": MARKER }),
    )
    .await;
    let user = sign_in_subscriber(&fixture.app, MARKER, "Lucknow").await;

    let image_id = read_id(user.post("/images").bytes(create_png().into())).await;
    let event = json!({ "kind": "event", "title": MARKER, "description": MARKER, "address": MARKER, "imageId": image_id });
    let event_id = fixture.create_live_post_as(&user, event).await;
    send_notice(&user, &format!("Notice by {MARKER}")).await;

    let live_id = fixture.create_live_post(json!({})).await;
    let pending_id = fixture.create_pending_post(json!({})).await;
    let post = fixture.get_owned_post(live_id).await;
    for request in [
        user.post(&format!("/posts/{live_id}/views")),
        report_post(&user, live_id),
        user.put(&format!(
            "/blocked-businesses/{}",
            post["businessId"].as_str().unwrap()
        )),
        user.post(&format!("/moderation/posts/{pending_id}/decisions"))
            .json(&json!({ "action": "reject", "revision": 1, "reason": MARKER })),
        user.put(&format!("/contacts/{}", Uuid::new_v4()))
            .json(&json!({ "type": "family", "name": MARKER, "phone": "112" })),
    ] {
        request.expect_success().await;
    }
    insert_brief_rows(&fixture.app.state.pool, user.id, event_id).await;
    user
}

/// Stores a brief that quotes the event, with the account's quota and feedback rows.
async fn insert_brief_rows(pool: &PgPool, account_id: Uuid, event_id: Uuid) {
    sqlx::query(
        "WITH brief AS (
            INSERT INTO briefs (request_key, event_ids, content, started_at)
            VALUES ('', ARRAY[$2], to_jsonb($3::text), now()), ('other', '{}', '{}', now())
            RETURNING id
        ), quota AS (
            INSERT INTO brief_quotas (account_id, day) VALUES ($1, current_date)
        )
        INSERT INTO brief_feedback (brief_id, account_id, is_helpful, updated_at)
        SELECT id, $1, true, now() FROM brief",
    )
    .bind(account_id)
    .bind(event_id)
    .bind(MARKER)
    .execute(pool)
    .await
    .unwrap();
}

async fn delete_and_purge(app: &TestApp, user: &TestUser) {
    user.delete("/me").expect_success().await;
    app.clock.advance(TimeDelta::minutes(1));
    purge_deleted_accounts(app.state.clone()).await.unwrap();
}

#[sqlx::test]
async fn request_ends_every_session_at_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (phone, tablet) = (app.sign_in("asha").await, app.sign_in("asha").await);
    tablet
        .get("/posts?lat=26.85&lon=81.0")
        .expect_success()
        .await;

    phone
        .delete("/me")
        .await
        .assert_status(StatusCode::ACCEPTED);

    tablet
        .get("/posts?lat=26.85&lon=81.0")
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn request_unpublishes_the_posts_at_once(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.create_live_post(json!({})).await;

    fixture.owner.delete("/me").expect_success().await;

    assert!(fixture.list_nearby_ids("").await.is_empty());
}

#[sqlx::test]
async fn signing_in_again_creates_an_account_that_the_purge_keeps(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let deleted_user = app.sign_in("asha").await;
    deleted_user.delete("/me").expect_success().await;

    let new_user = app.sign_in("asha").await;
    app.clock.advance(TimeDelta::minutes(1));
    purge_deleted_accounts(app.state.clone()).await.unwrap();

    assert_ne!(new_user.id, deleted_user.id);
    new_user.get("/me").await.assert_status_ok();
}

/// Fails when a new table refers to accounts and `create_account_with_all_data` does not fill it.
#[sqlx::test]
async fn purge_tests_cover_every_table_that_refers_to_an_account(pool: PgPool) {
    let user = create_account_with_all_data(&PostFixture::start(pool.clone()).await).await;

    let mut uncovered_tables: Vec<String> = sqlx::query_scalar("SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'accounts'::regclass")
        .fetch_all(&pool)
        .await
        .unwrap();
    let covered_tables = find_tables_containing(&pool, &user.id.to_string()).await;
    uncovered_tables.retain(|table| !covered_tables.contains(table));

    assert_eq!(uncovered_tables, [""; 0]);
}

#[sqlx::test]
async fn purge_leaves_the_id_and_text_in_no_table(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let user = create_account_with_all_data(&fixture).await;

    delete_and_purge(&fixture.app, &user).await;

    assert_eq!(
        find_tables_containing(&pool, &user.id.to_string()).await,
        [""; 0]
    );
    assert_eq!(find_tables_containing(&pool, MARKER).await, [""; 0]);
}

#[sqlx::test]
async fn purge_deletes_only_the_images_of_the_account(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    fixture.upload_image().await;
    let other_file_count = fixture.count_stored_files();
    let user = create_account_with_all_data(&fixture).await;
    assert!(fixture.count_stored_files() > other_file_count);

    delete_and_purge(&fixture.app, &user).await;

    assert_eq!(fixture.count_stored_files(), other_file_count);
}

#[sqlx::test]
async fn next_run_completes_an_interrupted_purge(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let user = create_account_with_all_data(&fixture).await;
    user.delete("/me").expect_success().await;
    fixture.app.clock.advance(TimeDelta::minutes(1));
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("LOCK moderation_decisions")
        .execute(&mut *blocker)
        .await
        .unwrap();

    let purge = tokio::spawn(purge_deleted_accounts(fixture.app.state.clone()));
    let terminate_blocked_connection = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'";
    while sqlx::query(terminate_blocked_connection)
        .fetch_optional(&pool)
        .await
        .unwrap()
        .is_none()
    {}
    assert!(purge.await.unwrap().is_err());
    blocker.rollback().await.unwrap();
    purge_deleted_accounts(fixture.app.state.clone())
        .await
        .unwrap();

    assert_eq!(find_tables_containing(&pool, MARKER).await, [""; 0]);
}
