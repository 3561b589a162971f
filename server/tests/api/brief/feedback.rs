use aaspaas_server::brief::prune_briefs;
use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::support::BriefApp;
use crate::support::ProblemAssertions;

async fn rate_brief(app: &BriefApp, feedback: Value) -> TestResponse {
    let brief = app.create_brief(json!({})).await;
    let path = format!("/brief/{}/feedback", brief["id"].as_str().unwrap());
    app.user.put(&path).json(&feedback).await
}

#[sqlx::test]
async fn later_rating_replaces_the_earlier_one(pool: PgPool) {
    let app = BriefApp::start(pool.clone()).await;
    rate_brief(&app, json!({ "isHelpful": true })).await;

    rate_brief(&app, json!({ "isHelpful": false, "reason": "inaccurate" })).await;

    let query = sqlx::query_as("SELECT is_helpful, reason FROM brief_feedback");
    let rows: Vec<(bool, String)> = query.fetch_all(&pool).await.unwrap();
    assert_eq!(rows, [(false, "inaccurate".to_owned())]);
}

#[sqlx::test]
async fn helpful_rating_takes_no_reason(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    let response = rate_brief(&app, json!({ "isHelpful": true, "reason": "other" })).await;

    response.assert_field_error("reason", "invalid");
}

#[sqlx::test]
async fn unknown_brief_cannot_be_rated(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    let request = app.user.put(&format!("/brief/{}/feedback", Uuid::nil()));

    request
        .json(&json!({ "isHelpful": true }))
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn rated_brief_is_kept_for_90_days(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    rate_brief(&app, json!({ "isHelpful": false })).await;

    for (day_count, expected_count) in [(90, 1), (1, 0)] {
        app.clock.advance(TimeDelta::days(day_count));
        prune_briefs(app.state.clone()).await.unwrap();

        assert_eq!(app.count_briefs().await, expected_count);
    }
}
