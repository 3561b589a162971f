use std::time::Duration;

use aaspaas_server::news::FeedSelection;
use aaspaas_server::time::Clock;
use chrono::TimeDelta;
use sqlx::PgPool;
use wiremock::matchers::path;
use wiremock::{Mock, Request, ResponseTemplate};

use super::support::*;
use crate::support::wait_until;

const MINUTE: TimeDelta = TimeDelta::minutes(1);
const TITLE: &str = "Lucknow zoo gets a new aviary";

fn build_stalled_response() -> ResponseTemplate {
    build_feed(&[]).set_delay(Duration::from_hours(1))
}

/// Advances the clock, polls the due feeds and returns the Lucknow feed's total request count.
async fn count_requests_after(app: &NewsApp, duration: TimeDelta) -> usize {
    app.clock.advance(duration);
    app.poll_feeds(FeedSelection::Due).await;
    app.list_requests("/lucknow").await.len()
}

/// Polls all feeds until `condition` holds, then cancels the poll, as killing the process does.
async fn poll_until(app: &NewsApp, condition: impl AsyncFn() -> bool) {
    tokio::select! {
        summary = app.poll_feeds(FeedSelection::All) => panic!("the poll completed: {summary:?}"),
        () = wait_until("the poll can be cancelled", condition) => {}
    }
}

async fn count_feeds(app: &NewsApp, condition: &str) -> usize {
    let query = sqlx::AssertSqlSafe(format!("SELECT id FROM feeds WHERE {condition}"));
    sqlx::query(query)
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
        .len()
}

#[sqlx::test]
async fn polls_a_working_feed_once_per_interval(pool: PgPool) {
    let app = NewsApp::start(pool).await;

    assert_eq!(count_requests_after(&app, TimeDelta::zero()).await, 1);
    assert_eq!(count_requests_after(&app, MINUTE * 14).await, 1);
    assert_eq!(count_requests_after(&app, MINUTE).await, 2);
}

#[sqlx::test]
async fn sends_validators_and_keeps_headlines_on_304(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let last_modified = "Mon, 07 Sep 2026 10:00:00 GMT";
    let response = build_feed(&[app.build_item(TITLE, MINUTE)])
        .insert_header("etag", "\"v1\"")
        .insert_header("last-modified", last_modified);
    app.set_responses(&[("/lucknow", response)]).await;
    app.poll_feeds(FeedSelection::All).await;

    app.set_responses(&[("/lucknow", ResponseTemplate::new(304))])
        .await;
    let summary = app.poll_feeds(FeedSelection::All).await;

    let headers = &app.list_requests("/lucknow").await[0].headers;
    assert_eq!(headers["if-none-match"], "\"v1\"");
    assert_eq!(headers["if-modified-since"], last_modified);
    assert_eq!(summary.succeeded_count, FEED_COUNT);
    assert_eq!(fetch_field(&app, "title").await, [TITLE]);
}

#[sqlx::test]
async fn stores_only_the_items_that_changed(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let items = [TITLE, "Lucknow road shut for repairs"].map(|title| app.build_item(title, MINUTE));

    assert_eq!(app.publish(&items[..1]).await.headline_count, 1);
    assert_eq!(app.publish(&items[..1]).await.headline_count, 0);
    assert_eq!(app.publish(&items).await.headline_count, 1);
}

#[sqlx::test]
async fn a_broken_feed_loses_no_headline_and_affects_no_other_feed(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[app.build_item(TITLE, MINUTE)]).await;
    let build_page = |body: &str| ResponseTemplate::new(200).set_body_string(body);

    for response in [
        ResponseTemplate::new(404),
        ResponseTemplate::new(500),
        ResponseTemplate::new(302).insert_header("location", "/lucknow"),
        build_page("<html><body>Moved</body></html>"),
        build_page("<rss version=\"2.0\"><channel><a></\0>"),
        build_page(&" ".repeat(6 * 1024 * 1024)),
        build_feed(&["<a>".repeat(300_000)]),
    ] {
        app.set_responses(&[("/lucknow", response)]).await;
        let summary = app.poll_feeds(FeedSelection::All).await;
        assert_eq!(
            (summary.failed_count, summary.succeeded_count),
            (1, FEED_COUNT - 1)
        );
    }
    assert_eq!(fetch_field(&app, "title").await, [TITLE]);
}

#[sqlx::test]
async fn a_stalled_feed_delays_no_other_feed(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.set_responses(&[("/lucknow", build_stalled_response())])
        .await;

    poll_until(&app, async || {
        count_feeds(&app, "poll_count = 1").await == FEED_COUNT - 1
    })
    .await;

    assert_eq!(count_feeds(&app, "failure_count > 0").await, 0);
}

#[sqlx::test]
async fn limits_the_concurrent_requests_to_one_host(pool: PgPool) {
    let app =
        NewsApp::start_with_config(pool, |config| config.feeds.feed_host_concurrency = 2).await;
    app.set_responses(&[("/robots.txt", build_stalled_response())])
        .await;

    poll_until(&app, async || {
        count_feeds(&app, "leased_until IS NOT NULL").await >= 2
    })
    .await;

    assert_eq!(count_feeds(&app, "leased_until IS NOT NULL").await, 2);
}

#[sqlx::test]
async fn leaves_the_queue_of_a_slow_host_to_the_next_run(pool: PgPool) {
    let app =
        NewsApp::start_with_config(pool, |config| config.feeds.feed_host_concurrency = 1).await;
    let clock = app.clock.clone();
    let respond_slowly = move |_: &Request| {
        clock.advance(MINUTE);
        build_feed(&[])
    };
    let slow_feed = Mock::given(path("/lucknow")).respond_with(respond_slowly);
    slow_feed.with_priority(1).mount(&app.publisher).await;

    let first_run = app.poll_feeds(FeedSelection::Due).await;
    let second_run = app.poll_feeds(FeedSelection::Due).await;

    assert_eq!(
        [first_run.succeeded_count, second_run.succeeded_count],
        [1, FEED_COUNT - 1]
    );
}

#[sqlx::test]
async fn doubles_the_interval_after_each_failure(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.set_responses(&[("/lucknow", ResponseTemplate::new(403))])
        .await;

    assert_eq!(count_requests_after(&app, TimeDelta::zero()).await, 1);
    assert_eq!(count_requests_after(&app, MINUTE * 15).await, 2);
    assert_eq!(count_requests_after(&app, MINUTE * 29).await, 2);
    assert_eq!(count_requests_after(&app, MINUTE).await, 3);
}

#[sqlx::test]
async fn returns_to_the_normal_interval_after_a_long_outage(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.set_responses(&[("/lucknow", ResponseTemplate::new(500))])
        .await;
    for _ in 0..8 {
        app.poll_feeds(FeedSelection::All).await;
    }
    app.set_responses(&[]).await;

    assert_eq!(count_requests_after(&app, TimeDelta::hours(6)).await, 1);
    assert_eq!(count_requests_after(&app, MINUTE * 15).await, 2);
}

#[sqlx::test]
async fn waits_for_retry_after(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let response = ResponseTemplate::new(429).insert_header("retry-after", "7200");
    app.set_responses(&[("/lucknow", response)]).await;
    app.poll_feeds(FeedSelection::All).await;

    assert_eq!(app.poll_feeds(FeedSelection::All).await.skipped_count, 1);
    assert_eq!(count_requests_after(&app, MINUTE * 119).await, 1);
    assert_eq!(count_requests_after(&app, MINUTE).await, 2);
}

#[sqlx::test]
async fn two_replicas_poll_each_feed_once(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let replica = app.start_replica().await;

    let (first, second) = tokio::join!(
        app.poll_feeds(FeedSelection::Due),
        replica.state.poller.poll_feeds(FeedSelection::Due),
    );

    assert_eq!(
        first.succeeded_count + second.unwrap().succeeded_count,
        FEED_COUNT
    );
    assert_eq!(app.list_requests("/lucknow").await.len(), 1);
}

#[sqlx::test]
async fn repeats_an_interrupted_poll_when_its_lease_expires(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.set_responses(&[("/lucknow", build_stalled_response())])
        .await;
    poll_until(&app, async || {
        !app.list_requests("/lucknow").await.is_empty()
    })
    .await;
    app.set_responses(&[("/lucknow", build_feed(&[app.build_item(TITLE, MINUTE)]))])
        .await;

    assert_eq!(count_requests_after(&app, TimeDelta::seconds(12)).await, 1);
    assert_eq!(fetch_field(&app, "title").await, [TITLE]);
}

#[sqlx::test]
async fn renews_the_lease_of_a_slow_feed(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.set_responses(&[("/lucknow", build_stalled_response())])
        .await;
    let renewed_condition = format!("leased_until > '{}'", app.clock.now() + MINUTE);
    let advance_during_poll = async {
        wait_until("the other feeds are polled", async || {
            count_feeds(&app, "poll_count = 1").await == FEED_COUNT - 1
        })
        .await;
        wait_until("the slow feed is requested", async || {
            !app.list_requests("/lucknow").await.is_empty()
        })
        .await;
        app.clock.advance(MINUTE);
    };

    tokio::join!(
        advance_during_poll,
        poll_until(&app, async || count_feeds(&app, &renewed_condition).await
            > 0),
    );

    assert_eq!(count_feeds(&app, &renewed_condition).await, 1);
}
