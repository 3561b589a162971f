use aaspaas_server::news::FeedSelection;
use aaspaas_server::notifications::queue_breaking_stories;
use aaspaas_server::time::Clock;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use super::{poll_field, sign_in_subscriber};
use crate::news::support::{NewsApp, build_feed};
use crate::support::{TestApp, TestUser};

fn parse_ist(time: &str) -> DateTime<Utc> {
    format!("2027-01-10T{time}:00+05:30").parse().unwrap()
}

async fn start_at(pool: PgPool, time: &str) -> (TestApp, TestUser) {
    let app = TestApp::start(pool).await;
    app.clock.set(parse_ist(time));
    let resident = sign_in_subscriber(&app, "asha", "Lucknow").await;
    (app, resident)
}

/// Stores an English Lucknow story with one report per publisher and age in minutes.
async fn insert_story(app: &TestApp, story_id: i64, topic: Option<&str>, reports: &[(&str, i64)]) {
    for (index, (publisher, age_minutes)) in (0..).zip(reports) {
        sqlx::query(
            "WITH headline AS (
                INSERT INTO headlines
                    (id, feed_id, language, source_name, title, summary, link, topic, published_at, fetched_at, expires_at)
                VALUES ($1, 0, 'en', $3, 'Story ' || $2, '', 'https://example.test/' || $1, $4, $5, $5, 'infinity')
            )
            INSERT INTO headline_cities (headline_id, city, state, language, published_at, story_id)
            VALUES ($1, 'Lucknow', 'Uttar Pradesh', 'en', $5, $2)",
        )
        .bind(story_id * 100 + index)
        .bind(story_id)
        .bind(publisher)
        .bind(topic)
        .bind(app.clock.now() - TimeDelta::minutes(*age_minutes))
        .execute(&app.state.pool)
        .await
        .unwrap();
    }
}

async fn insert_confirmed_story(app: &TestApp, story_id: i64) {
    insert_story(
        app,
        story_id,
        Some("water"),
        &[("Herald", 30), ("Times", 5)],
    )
    .await;
}

async fn run_job_and_poll(app: &TestApp, resident: &TestUser) -> Vec<String> {
    queue_breaking_stories(app.state.clone()).await.unwrap();
    poll_field(resident, "en", "stories", "title").await
}

#[sqlx::test]
async fn disruption_from_two_publishers_within_two_hours_is_breaking(pool: PgPool) {
    let (app, resident) = start_at(pool, "12:00").await;

    insert_story(&app, 1, Some("power"), &[("Herald", 150), ("Times", 30)]).await;

    assert_eq!(run_job_and_poll(&app, &resident).await, ["Story 1"]);
}

#[sqlx::test]
async fn other_stories_are_not_breaking(pool: PgPool) {
    let (app, resident) = start_at(pool, "12:00").await;

    let one_publisher = [("Herald", 30), ("Herald", 5)];
    let too_far_apart = [("Herald", 126), ("Times", 5)];
    let too_old = [("Herald", 130), ("Times", 121)];
    insert_story(&app, 1, Some("safety"), &one_publisher).await;
    insert_story(&app, 2, Some("safety"), &too_far_apart).await;
    insert_story(&app, 3, Some("safety"), &too_old).await;
    insert_story(&app, 4, None, &[("Herald", 30), ("Times", 5)]).await;

    assert_eq!(run_job_and_poll(&app, &resident).await, [""; 0]);
}

#[sqlx::test]
async fn story_reaches_only_readers_of_its_language(pool: PgPool) {
    let (app, resident) = start_at(pool, "12:00").await;
    insert_confirmed_story(&app, 1).await;

    queue_breaking_stories(app.state.clone()).await.unwrap();

    assert!(
        poll_field(&resident, "hi", "stories", "title")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn story_is_queued_once(pool: PgPool) {
    let (app, resident) = start_at(pool, "12:00").await;
    insert_confirmed_story(&app, 1).await;

    queue_breaking_stories(app.state.clone()).await.unwrap();

    assert_eq!(run_job_and_poll(&app, &resident).await, ["Story 1"]);
}

#[sqlx::test]
async fn two_replicas_queue_three_distinct_stories_a_day(pool: PgPool) {
    let (app, resident) = start_at(pool.clone(), "12:00").await;
    let (replica, _) = start_at(pool, "12:00").await;
    for story_id in 1..=6 {
        insert_confirmed_story(&app, story_id).await;
    }

    tokio::try_join!(
        queue_breaking_stories(app.state.clone()),
        queue_breaking_stories(replica.state.clone())
    )
    .unwrap();

    let mut titles = poll_field(&resident, "en", "stories", "title").await;
    assert_eq!(titles.len(), 3);
    titles.sort();
    titles.dedup();
    assert_eq!(titles.len(), 3);
}

#[sqlx::test]
async fn daily_limit_resets_on_the_next_ist_day(pool: PgPool) {
    let (app, resident) = start_at(pool, "21:00").await;
    for story_id in 1..=3 {
        insert_confirmed_story(&app, story_id).await;
    }
    queue_breaking_stories(app.state.clone()).await.unwrap();

    app.clock.advance(TimeDelta::hours(9));
    insert_confirmed_story(&app, 4).await;

    assert_eq!(run_job_and_poll(&app, &resident).await, ["Story 4"]);
}

#[sqlx::test]
async fn story_in_quiet_hours_waits_until_six(pool: PgPool) {
    let (app, resident) = start_at(pool, "05:30").await;
    insert_confirmed_story(&app, 1).await;
    assert!(run_job_and_poll(&app, &resident).await.is_empty());

    app.clock.set(parse_ist("06:00"));

    assert_eq!(run_job_and_poll(&app, &resident).await, ["Story 1"]);
}

#[sqlx::test]
async fn reports_of_two_polled_feeds_become_one_notification(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.clock.set(parse_ist("12:00"));
    let resident = sign_in_subscriber(&app, "asha", "Lucknow").await;
    let first_title = "Fire breaks out at Hazratganj furniture godown, 3 injured";
    let second_title = "Three injured as fire guts furniture godown in Hazratganj";
    let serve_report =
        |title, age_minutes| build_feed(&[app.build_item(title, TimeDelta::minutes(age_minutes))]);
    app.set_responses(&[
        ("/lucknow", serve_report(first_title, 40)),
        ("/herald", serve_report(second_title, 10)),
    ])
    .await;

    app.poll_feeds(FeedSelection::All).await;

    assert_eq!(run_job_and_poll(&app, &resident).await, [second_title]);
}
