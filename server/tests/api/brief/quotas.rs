use std::future::IntoFuture;

use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{BriefApp, build_blocked_reply, build_draft, build_error_reply, build_reply};
use crate::support::ProblemAssertions;

async fn regenerate_brief(app: &BriefApp, index: u8) -> Value {
    app.create_brief(json!({ "regenerationIndex": index }))
        .await["regenerationsLeft"]
        .clone()
}

/// Request fields that differ for each `aqi`, so that no stored brief answers them.
fn build_distinct_fields(aqi: u16, regeneration_index: u8) -> Value {
    json!({ "weather": { "aqi": aqi }, "regenerationIndex": regeneration_index })
}

#[sqlx::test]
async fn fourth_regeneration_is_refused(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    for index in 0..=3 {
        assert_eq!(regenerate_brief(&app, index).await, 3 - index);
    }

    for index in [1, 4] {
        let response = app.request_brief(build_distinct_fields(1, index)).await;

        response.assert_problem(429, "regeneration_limit_reached");
    }
}

#[sqlx::test]
async fn regeneration_limit_holds_for_concurrent_requests_on_two_replicas(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    let replica_user = app.start_replica().await.sign_in("asha").await;
    let requests = (0..8).map(|aqi| {
        let user = if aqi % 2 == 0 {
            &app.user
        } else {
            &replica_user
        };
        let body = app.build_body(build_distinct_fields(aqi, 1));
        user.post("/brief").json(&body).into_future()
    });

    let responses = join_all(requests).await;

    let success_count = responses
        .iter()
        .filter(|response| response.status_code() == 200)
        .count();
    assert_eq!(success_count, 3);
}

#[sqlx::test]
async fn repeating_a_regeneration_uses_no_quota(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    regenerate_brief(&app, 1).await;

    assert_eq!(regenerate_brief(&app, 1).await, 2);
}

#[sqlx::test]
async fn regeneration_that_another_resident_generated_uses_quota(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    let body = app.build_body(json!({ "regenerationIndex": 1 }));
    app.sign_in("ravi")
        .await
        .post("/brief")
        .json(&body)
        .expect_success()
        .await;

    assert_eq!(regenerate_brief(&app, 1).await, 2);
}

#[sqlx::test]
async fn failure_uses_no_regeneration(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    app.set_replies([build_blocked_reply(), build_reply(&build_draft())])
        .await;
    app.request_brief(json!({ "regenerationIndex": 1 }))
        .expect_failure()
        .await;

    assert_eq!(regenerate_brief(&app, 1).await, 2);
}

#[sqlx::test]
async fn language_switch_uses_no_regeneration(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    regenerate_brief(&app, 1).await;

    let brief = app.create_brief(json!({ "language": "hi" })).await;

    assert_eq!(brief["regenerationsLeft"], 2);
}

#[sqlx::test]
async fn regenerations_return_in_the_next_brief_day(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    regenerate_brief(&app, 1).await;
    app.clock.advance(TimeDelta::days(1));

    assert_eq!(regenerate_brief(&app, 0).await, 3);
}

#[sqlx::test]
async fn thirty_first_generation_is_refused(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    for aqi in 0..30 {
        app.create_brief(build_distinct_fields(aqi, 0)).await;
    }

    let response = app.request_brief(build_distinct_fields(30, 0)).await;

    response.assert_problem(429, "brief_limit_reached");
}

#[sqlx::test]
async fn only_billed_failures_count_as_generations(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    for reply in [build_error_reply(403, json!(null)), build_blocked_reply()] {
        app.set_replies([reply]).await;
        for _ in 0..30 {
            app.request_brief(json!({}))
                .await
                .assert_problem(503, "brief_unavailable");
        }
    }

    app.request_brief(json!({}))
        .await
        .assert_problem(429, "brief_limit_reached");
}

#[sqlx::test]
async fn daily_call_limit_holds_on_another_replica(pool: PgPool) {
    let app = BriefApp::start_with_config(pool, |config| config.gemini_daily_call_limit = 1).await;
    app.create_brief(json!({})).await;
    let other_user = app.start_replica().await.sign_in("ravi").await;

    let response = other_user
        .post("/brief")
        .json(&app.build_body(build_distinct_fields(1, 0)))
        .await;

    response.assert_problem(503, "brief_unavailable");
    assert_eq!(app.list_calls().await.len(), 1);
}
