use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::ProblemAssertions;
use crate::support::posts::{PostFixture, report_post};

#[sqlx::test]
async fn two_reports_keep_a_post_live(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture.add_reports(id, 2).await;

    assert_eq!(fixture.list_nearby_ids("").await, [id]);
}

#[sqlx::test]
async fn third_report_hides_a_post(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    fixture.add_reports(id, 3).await;

    assert!(fixture.list_nearby_ids("").await.is_empty());
    assert_eq!(fixture.get_owned_post(id).await["status"], "hidden");
}

#[sqlx::test]
async fn concurrent_reports_hide_a_post_exactly_once(pool: PgPool) {
    let fixture = PostFixture::start(pool.clone()).await;
    let id = fixture.create_live_post(json!({})).await;
    let reporters =
        join_all(["a", "b", "c", "d", "e"].map(|subject| fixture.app.sign_in(subject))).await;

    let responses = join_all(
        reporters
            .iter()
            .map(|reporter| report_post(reporter, id).into_future()),
    )
    .await;

    let mut statuses: Vec<_> = responses
        .iter()
        .map(|response| response.status_code().as_u16())
        .collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 204, 204, 410, 410]);
    let actions: Vec<String> =
        sqlx::query_scalar("SELECT action::text FROM moderation_decisions ORDER BY id")
            .fetch_all(&pool)
            .await
            .unwrap();
    assert_eq!(actions, ["approve", "auto_hide"]);
}

#[sqlx::test]
async fn repeated_reports_of_one_account_count_once(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;

    join_all((0..3).map(|_| {
        report_post(&fixture.resident, id)
            .expect_success()
            .into_future()
    }))
    .await;

    assert_eq!(fixture.get_owned_post(id).await["reportCount"], 1);
}

#[sqlx::test]
async fn retry_of_the_third_report_succeeds(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 2).await;
    report_post(&fixture.resident, id).expect_success().await;

    report_post(&fixture.resident, id)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn reports_of_an_earlier_revision_do_not_count(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 2).await;
    fixture.edit_post(id, json!({})).expect_success().await;
    fixture.decide(id, "approve", 2).expect_success().await;

    fixture.add_reports(id, 2).await;

    assert_eq!(fixture.get_owned_post(id).await["status"], "live");
}

#[sqlx::test]
async fn restored_revision_is_not_hidden_automatically(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 3).await;
    fixture.decide(id, "restore", 1).expect_success().await;

    fixture.add_reports(id, 3).await;

    assert_eq!(fixture.get_owned_post(id).await["status"], "live");
}

#[sqlx::test]
async fn edit_ends_the_exemption_of_a_restored_post(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    let id = fixture.create_live_post(json!({})).await;
    fixture.add_reports(id, 3).await;
    fixture.decide(id, "restore", 1).expect_success().await;
    fixture.edit_post(id, json!({})).expect_success().await;
    fixture.decide(id, "approve", 2).expect_success().await;

    fixture.add_reports(id, 3).await;

    assert_eq!(fixture.get_owned_post(id).await["status"], "hidden");
}

#[sqlx::test]
async fn account_reports_at_most_20_posts_a_day(pool: PgPool) {
    let fixture = PostFixture::start(pool).await;
    for _ in 0..20 {
        let id = fixture.create_live_post(json!({})).await;
        report_post(&fixture.resident, id).expect_success().await;
    }
    let id = fixture.create_live_post(json!({})).await;

    report_post(&fixture.resident, id)
        .await
        .assert_problem(429, "report_limit_reached");

    fixture.app.clock.advance(TimeDelta::days(1));
    report_post(&fixture.resident, id)
        .await
        .assert_status_success();
}
