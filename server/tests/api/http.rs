use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::{AssertSqlSafe, ConnectOptions, PgPool};

use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn health_needs_no_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.server
        .get("/health")
        .await
        .assert_json(&json!({ "status": "ok" }));
}

#[sqlx::test]
async fn unknown_route_and_method_are_problems(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.server
        .get("/unknown")
        .await
        .assert_problem(404, "not_found");
    app.server
        .put("/health")
        .await
        .assert_problem(405, "method_not_allowed");
}

#[sqlx::test]
async fn unreadable_body_is_a_problem(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let send_body = |content_type| {
        app.server
            .post("/sessions")
            .text("{")
            .content_type(content_type)
    };

    send_body("application/json")
        .await
        .assert_problem(400, "malformed_request");
    send_body("text/plain")
        .await
        .assert_problem(415, "unsupported_media_type");
}

#[sqlx::test]
async fn missing_or_mistyped_field_is_named(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let send_body = |body| app.server.post("/sessions").json(&body);

    send_body(json!({}))
        .await
        .assert_field_error("idToken", "required");
    send_body(json!({ "idToken": 1 }))
        .await
        .assert_field_error("idToken", "invalid");
}

#[sqlx::test]
async fn body_over_64_kib_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.send_id_token(&"a".repeat(64 * 1024)).await;

    response.assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn unchanged_json_is_not_sent_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let etag = user.get("/me").await.header("etag");

    let response = user
        .get("/me")
        .add_header("if-none-match", etag)
        .add_header("accept-encoding", "gzip")
        .await;

    response
        .assert_status(StatusCode::NOT_MODIFIED)
        .assert_text("");
}

#[sqlx::test]
async fn changed_json_is_sent_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let etag = user.get("/me").await.header("etag");
    user.patch("/me")
        .json(&json!({ "language": "hi" }))
        .expect_success()
        .await;

    let response = user.get("/me").add_header("if-none-match", etag).await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn json_is_compressed_and_excluded_from_http_caches(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    let response = user.get("/me").add_header("accept-encoding", "gzip").await;

    response
        .assert_header("content-encoding", "gzip")
        .assert_header("cache-control", "no-store");
}

/// Closes the connections to the test's database and refuses new ones, or accepts them again.
async fn set_database_available(pool: &PgPool, is_available: bool) {
    let options = pool.connect_options();
    let database = options.get_database().unwrap();
    let mut admin = (*options)
        .clone()
        .database("postgres")
        .connect()
        .await
        .unwrap();
    let statement = format!("ALTER DATABASE \"{database}\" ALLOW_CONNECTIONS {is_available}");
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut admin)
        .await
        .unwrap();
    sqlx::query("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1")
        .bind(database)
        .execute(&mut admin)
        .await
        .unwrap();
}

#[sqlx::test]
async fn database_outage_gives_503_and_needs_no_restart(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let user = app.sign_in("asha").await;

    set_database_available(&pool, false).await;
    app.clock.advance(TimeDelta::minutes(1));
    user.get("/me")
        .await
        .assert_problem(503, "service_unavailable");
    app.server
        .get("/health")
        .await
        .assert_problem(503, "service_unavailable");

    set_database_available(&pool, true).await;
    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn every_documented_route_requires_a_token_unless_declared_public(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let document = aaspaas_server::http::build_openapi_document().unwrap();
    let path_parameter = regex::Regex::new(r"\{\w+\}").unwrap();

    for (template, operations) in document["paths"].as_object().unwrap() {
        let path = path_parameter.replace_all(template, uuid::Uuid::nil().to_string());
        for (method, operation) in operations.as_object().unwrap() {
            let response = app
                .server
                .method(method.to_uppercase().parse().unwrap(), &path)
                .await;

            let is_public = operation.get("security").is_some();
            assert_eq!(
                response.status_code() != 401,
                is_public,
                "{method} {template}"
            );
        }
    }
}
