//! A row is deleted after the request has read it and before the request writes.

use axum_test::{TestRequest, TestResponse};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{hold_locks, wait_until_blocked};
use crate::brief::support::BriefApp;
use crate::support::ProblemAssertions;
use crate::support::posts::{PostFixture, build_business, create_png, report_post};

/// Commits `deletion` once `request` waits for a deleted row.
async fn send_during_deletion(
    pool: &PgPool,
    deletion: &'static str,
    request: TestRequest,
) -> TestResponse {
    let transaction = hold_locks(pool, deletion).await;
    let commit = async {
        wait_until_blocked(pool, "", 1).await;
        transaction.commit().await.unwrap();
    };
    tokio::join!(request.into_future(), commit).0
}

#[sqlx::test]
async fn brief_of_a_purged_account_answers_401(pool: PgPool) {
    let app = BriefApp::start(pool.clone()).await;

    let response =
        send_during_deletion(&pool, "DELETE FROM accounts", app.request_brief(json!({}))).await;

    response.assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn write_of_a_purged_account_is_refused(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let post_id = fixture.create_live_post(json!({})).await;
    let user = fixture.app.sign_in_moderator("asha").await;
    let notice = json!({ "id": Uuid::new_v4(), "city": "Lucknow", "state": "Uttar Pradesh", "textEn": "No water until 4 pm", "durationHours": 6 });
    let requests = [
        user.put("/business").json(&build_business(json!({}))),
        user.post("/images").bytes(create_png().into()),
        user.post(&format!("/posts/{post_id}/views")),
        report_post(&user, post_id),
        user.post(&format!("/moderation/posts/{post_id}/decisions"))
            .json(&json!({ "action": "hide", "revision": 1, "reason": "The price is unclear" })),
        user.post("/moderation/notices").json(&notice),
        user.put(&format!("/contacts/{}", Uuid::new_v4()))
            .json(&json!({ "type": "family", "name": "Papa", "phone": "0000000123" })),
        user.put("/me/notification-preferences").json(
            &json!({ "breaking": true, "dailyBrief": false, "briefTime": "07:30", "events": true }),
        ),
        user.patch("/me").json(&json!({ "language": "hi" })),
    ];
    // The session stays cached after this request, because the test's clock does not move.
    user.get("/me").expect_success().await;

    sqlx::query("DELETE FROM accounts WHERE subject = 'asha'")
        .execute(&pool)
        .await
        .unwrap();

    for request in requests {
        let response = request.await;
        assert!(response.status_code().is_client_error(), "{response:?}");
    }
}

#[sqlx::test]
async fn rating_of_a_deleted_brief_answers_404(pool: PgPool) {
    let app = BriefApp::start(pool.clone()).await;
    let brief = app.create_brief(json!({})).await;
    let path = format!("/brief/{}/feedback", brief["id"].as_str().unwrap());
    let request = app.user.put(&path).json(&json!({ "isHelpful": true }));

    let response = send_during_deletion(&pool, "DELETE FROM briefs", request).await;

    response.assert_problem(404, "not_found");
}
