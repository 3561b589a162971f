use serde_json::json;
use sqlx::PgPool;

use crate::support::ProblemAssertions;
use crate::support::posts::PostFixture;

#[sqlx::test]
async fn owner_sees_the_rejection_reason(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;

    fixture.decide(id, "reject", 1).expect_success().await;

    let post = fixture.get_owned_post(id).await;
    assert_eq!(post["status"], "rejected");
    assert_eq!(post["rejectReason"], "The price is unclear");
}

#[sqlx::test]
async fn invalid_decision_fields_are_named(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;

    for (action, reason, field, code) in [
        ("reject", " ".to_owned(), "reason", "required"),
        ("reject", "x".repeat(301), "reason", "too_long"),
        ("auto_hide", String::new(), "action", "invalid"),
    ] {
        let decision = json!({ "action": action, "revision": 1, "reason": reason });
        fixture
            .moderator
            .post(&format!("/moderation/posts/{id}/decisions"))
            .json(&decision)
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn decision_on_an_earlier_revision_is_refused(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;
    fixture
        .edit_post(id, json!({ "title": "Unreviewed title" }))
        .expect_success()
        .await;

    fixture
        .decide(id, "approve", 1)
        .await
        .assert_problem(409, "stale_revision");
}

#[sqlx::test]
async fn edit_racing_an_approval_ends_pending(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;

    for _ in 0..10 {
        let id = fixture.create_pending_post(json!({})).await;
        tokio::join!(
            fixture
                .edit_post(id, json!({ "title": "Unreviewed title" }))
                .expect_success()
                .into_future(),
            fixture.decide(id, "approve", 1).into_future(),
        );
        assert_eq!(fixture.get_owned_post(id).await["status"], "pending");
    }
}

#[sqlx::test]
async fn only_one_of_two_concurrent_decisions_applies(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;

    let (approval, rejection) = tokio::join!(
        fixture.decide(id, "approve", 1).into_future(),
        fixture.decide(id, "reject", 1).into_future()
    );

    let mut statuses = [approval, rejection].map(|response| response.status_code().as_u16());
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 409]);
}

#[sqlx::test]
async fn moderator_cannot_review_their_own_post(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_pending_post(json!({})).await;
    let owner = fixture.app.sign_in_moderator("owner").await;

    let response = owner
        .post(&format!("/moderation/posts/{id}/decisions"))
        .json(&json!({ "action": "approve", "revision": 1 }))
        .await;

    response.assert_problem(403, "own_post");
}

#[sqlx::test]
async fn restore_lists_the_post_and_dismisses_its_reports(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 3).await;

    fixture.decide(id, "restore", 1).expect_success().await;

    assert_eq!(fixture.list_nearby_ids("").await, [id]);
    assert_eq!(fixture.get_owned_post(id).await["reportCount"], 0);
}

#[sqlx::test]
async fn audit_log_outlives_the_post(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture
        .owner
        .delete(&format!("/posts/{id}"))
        .expect_success()
        .await;

    let titles: Vec<String> = sqlx::query_scalar("SELECT post_title FROM moderation_decisions")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(titles, ["20% off sweets"]);
}

#[sqlx::test]
async fn audit_log_refuses_rewriting_and_deletion(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    fixture.create_live_post(json!({})).await;

    for statement in [
        "UPDATE moderation_decisions SET action = 'reject'",
        "DELETE FROM moderation_decisions",
    ] {
        let error = sqlx::query(statement).execute(&pool).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}
