use std::time::Duration;

use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::{
    BriefApp, build_blocked_reply, build_candidate_reply, build_draft, build_error_reply,
    build_reply,
};
use crate::support::ProblemAssertions;

/// Asserts that `reply` makes the brief unavailable, and returns the number of calls made.
async fn count_calls_until_failure(app: &BriefApp, reply: ResponseTemplate) -> usize {
    app.set_replies([reply]).await;
    app.request_brief(json!({}))
        .await
        .assert_problem(503, "brief_unavailable");
    app.list_calls().await.len()
}

#[sqlx::test]
async fn blocked_prompt_fails_without_a_retry(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    assert_eq!(
        count_calls_until_failure(&app, build_blocked_reply()).await,
        1
    );
}

#[sqlx::test]
async fn max_tokens_fails_even_with_valid_json(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    let reply = build_candidate_reply(json!([{ "text": build_draft().to_string() }]), "MAX_TOKENS");

    assert_eq!(count_calls_until_failure(&app, reply).await, 1);
}

#[sqlx::test]
async fn invalid_json_fails_without_a_retry(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    for reply in [
        ResponseTemplate::new(200).set_body_string("<html>"),
        ResponseTemplate::new(200).set_body_string("{}"),
        build_candidate_reply(json!([{ "text": "{\"opening\": {" }]), "STOP"),
        build_reply(&json!({ "news": 1 })),
    ] {
        assert_eq!(count_calls_until_failure(&app, reply).await, 1);
    }
}

#[sqlx::test]
async fn overload_is_retried_only_once(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    assert_eq!(
        count_calls_until_failure(&app, ResponseTemplate::new(503)).await,
        2
    );
}

#[sqlx::test]
async fn short_rate_limit_succeeds_on_the_retry(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    let rate_limit = build_error_reply(429, json!([{ "retryDelay": "0.01s" }]));
    app.set_replies([rate_limit, build_reply(&build_draft())])
        .await;

    app.request_brief(json!({})).await.assert_status_ok();
}

#[sqlx::test]
async fn error_that_a_retry_cannot_fix_is_not_retried(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    for reply in [
        build_error_reply(400, json!(null)),
        build_error_reply(429, json!([{ "retryDelay": "34s" }])),
        build_error_reply(
            429,
            json!([{ "violations": [{ "quotaId": "RequestsPerDay" }] }]),
        ),
    ] {
        assert_eq!(count_calls_until_failure(&app, reply).await, 1);
    }
}

#[sqlx::test]
async fn stalled_call_times_out(pool: PgPool) {
    let timeout = Duration::from_millis(200);
    let app = BriefApp::start_with_config(pool, |config| config.generation_timeout = timeout).await;
    app.set_replies([build_reply(&build_draft()).set_delay(Duration::from_mins(10))])
        .await;

    app.request_brief(json!({}))
        .await
        .assert_problem(503, "brief_unavailable");
}

#[sqlx::test]
async fn missing_api_key_fails_without_a_call(pool: PgPool) {
    let app = BriefApp::start_with_config(pool, |config| config.gemini_api_key = None).await;

    assert_eq!(
        count_calls_until_failure(&app, build_reply(&build_draft())).await,
        0
    );
}

#[sqlx::test]
async fn failure_is_not_stored(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    app.set_replies([build_blocked_reply(), build_reply(&build_draft())])
        .await;
    app.request_brief(json!({})).expect_failure().await;

    app.request_brief(json!({})).await.assert_status_ok();
}
