use aaspaas_server::accounts::{Role, delete_expired_sessions, set_role};
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn first_sign_in_creates_a_resident(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let user = app.sign_in("asha").await;

    user.get("/me").await.assert_json_contains(&json!({ "id": user.id, "authId": "asha", "displayName": "Name of asha", "role": "resident" }));
}

#[sqlx::test]
async fn second_sign_in_returns_the_same_account(pool: PgPool) {
    let app = TestApp::start(pool).await;

    assert_eq!(app.sign_in("asha").await.id, app.sign_in("asha").await.id);
}

#[sqlx::test]
async fn language_is_stored(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    user.patch("/me")
        .json(&json!({ "language": "hi" }))
        .expect_success()
        .await;

    user.get("/me")
        .await
        .assert_json_contains(&json!({ "language": "hi" }));
}

#[sqlx::test]
async fn missing_or_unknown_token_is_unauthorized(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.server
        .get("/me")
        .await
        .assert_problem(401, "unauthorized");
    app.server
        .get("/me")
        .authorization_bearer("unknown")
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn only_the_hash_of_a_token_is_stored(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;

    let is_hashed: bool = sqlx::query_scalar("SELECT token_hash = sha256($1) FROM sessions")
        .bind(user.token.as_bytes())
        .fetch_one(&pool)
        .await
        .unwrap();

    assert!(is_hashed);
}

#[sqlx::test]
async fn sign_out_revokes_only_that_session_at_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (phone, tablet) = (app.sign_in("asha").await, app.sign_in("asha").await);

    phone
        .delete("/sessions/current")
        .await
        .assert_status(StatusCode::NO_CONTENT);

    phone.get("/me").await.assert_problem(401, "unauthorized");
    tablet.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn revoked_token_fails_on_another_replica_within_five_seconds(pool: PgPool) {
    let (app, replica) = (
        TestApp::start(pool.clone()).await,
        TestApp::start(pool).await,
    );
    let user = app.sign_in("asha").await;
    let get_user_from_replica = || replica.server.get("/me").authorization_bearer(&user.token);
    get_user_from_replica().expect_success().await;

    user.delete("/sessions/current").expect_success().await;
    replica.clock.advance(TimeDelta::seconds(5));

    get_user_from_replica()
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn unused_session_expires_after_90_days(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    app.clock.advance(TimeDelta::days(90));

    user.get("/me").await.assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn using_a_session_extends_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    app.clock.advance(TimeDelta::days(89));
    user.get("/me").expect_success().await;
    app.clock.advance(TimeDelta::days(89));

    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn cleanup_deletes_only_expired_sessions(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    app.sign_in("asha").await;
    app.clock.advance(TimeDelta::days(90));
    let active_user = app.sign_in("ravi").await;

    delete_expired_sessions(app.state.clone()).await.unwrap();

    let account_ids: Vec<uuid::Uuid> = sqlx::query_scalar("SELECT account_id FROM sessions")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(account_ids, [active_user.id]);
}

#[sqlx::test]
async fn role_can_be_granted_before_the_first_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let moderator = app.sign_in_moderator("meera").await;

    moderator
        .get("/me")
        .await
        .assert_json_contains(&json!({ "role": "moderator" }));
}

#[sqlx::test]
async fn role_can_be_granted_by_account_id(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;

    set_role(&pool, &user.id.to_string(), Role::Moderator)
        .await
        .unwrap();

    user.get("/me")
        .await
        .assert_json_contains(&json!({ "role": "moderator" }));
}

#[sqlx::test]
async fn granting_a_role_to_an_unknown_account_id_fails(pool: PgPool) {
    let result = set_role(&pool, &uuid::Uuid::nil().to_string(), Role::Moderator).await;

    assert!(
        result
            .unwrap_err()
            .to_string()
            .starts_with("no account has the id")
    );
}
