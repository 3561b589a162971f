use aaspaas_server::news::{FeedSelection, prune_news};
use aaspaas_server::time::Clock;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use super::support::*;
use crate::support::count_rows;

const TITLE: &str = "Lucknow road shut for repairs";
const REVISED_TITLE: &str = "Lucknow road closed for repairs";

#[sqlx::test]
async fn filters_each_item_by_age(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let old_item = app.build_item("Lucknow metro opens", TimeDelta::days(900));

    app.publish(&[old_item, app.build_item(TITLE, HOUR)]).await;

    assert_eq!(fetch_field(&app, "title").await, [TITLE]);
}

#[sqlx::test]
async fn dates_a_future_or_undated_item_at_its_first_fetch(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let first_fetch = app.clock.now();
    let tomorrow = format!(
        "<pubDate>{}</pubDate>",
        (first_fetch + HOUR * 24).to_rfc2822()
    );
    let build_items = |title| {
        [
            build_item_xml(title, "future", &tomorrow),
            build_item_xml(title, "undated", ""),
        ]
    };
    app.publish(&build_items(TITLE)).await;

    app.clock.advance(HOUR * 25);
    app.publish(&build_items(REVISED_TITLE)).await;

    let times = fetch_field(&app, "publishedAt").await;
    assert_eq!(
        times.iter().map(parse_time).collect::<Vec<_>>(),
        [first_fetch; 2]
    );
}

#[sqlx::test]
async fn never_revises_the_reading_of_a_twelve_hour_clock(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let after_midnight: DateTime<Utc> = "2026-09-07T00:53:00+05:30".parse().unwrap();

    for (title, hours) in [("लखनऊ में सड़क बंद", 5), ("लखनऊ में सड़क आज बंद", 14)]
    {
        let item = build_item_xml(
            title,
            "road",
            "<pubDate>Mon, 07 Sep 2026 12:53:00 +0530</pubDate>",
        );
        app.clock.set(after_midnight + HOUR * hours);
        app.set_responses(&[("/hindi", build_feed(&[item]))]).await;
        app.poll_feeds(FeedSelection::All).await;
    }

    let headlines = fetch_headlines(&app, "/headlines?city=Lucknow&language=hi").await;
    assert_eq!(parse_time(&headlines[0]["publishedAt"]), after_midnight);
}

#[sqlx::test]
async fn revises_an_article_whose_slug_changes(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[build_item_xml(TITLE, "road-shut/articleshow/123.cms", "")])
        .await;

    app.publish(&[build_item_xml(
        REVISED_TITLE,
        "road-closed/articleshow/123.cms",
        "",
    )])
    .await;

    assert_eq!(fetch_field(&app, "title").await, [REVISED_TITLE]);
}

#[sqlx::test]
async fn recognizes_an_article_by_its_guid(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[build_item_xml(TITLE, "road-shut", "<guid>post-42</guid>")])
        .await;

    app.publish(&[build_item_xml(
        REVISED_TITLE,
        "road-closed",
        "<guid>post-42</guid>",
    )])
    .await;

    assert_eq!(
        fetch_field(&app, "link").await,
        ["https://news.example/road-closed"]
    );
}

#[sqlx::test]
async fn stores_an_article_listed_twice_once(pool: PgPool) {
    let app = NewsApp::start(pool).await;

    app.publish(
        &["road", "road", "city/road"].map(|link| build_item_xml(TITLE, link, "<guid>7</guid>")),
    )
    .await;

    assert_eq!(fetch_field(&app, "title").await, [TITLE]);
}

#[sqlx::test]
async fn keeps_different_articles_that_share_a_guid(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let build_item = |index| {
        build_item_xml(
            &format!("Lucknow ward {index} gets a park"),
            &format!("{index}"),
            "<guid>1</guid>",
        )
    };

    app.publish(&(0..10).map(build_item).collect::<Vec<_>>())
        .await;

    assert_eq!(fetch_field(&app, "id").await.len(), 10);
}

#[sqlx::test]
async fn keeps_the_feed_city_of_an_article_that_a_state_feed_repeats(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let title = "Civic body to repair 40 parks";
    app.set_responses(&[
        (
            "/state",
            build_feed(&[build_item_xml(title, "parks?utm_source=rss", "")]),
        ),
        (
            "/lucknow",
            build_feed(&[build_item_xml(title, "parks", "")]),
        ),
    ])
    .await;

    app.poll_feeds(FeedSelection::All).await;

    assert_eq!(
        fetch_field(&app, "link").await,
        ["https://news.example/parks"]
    );
}

#[sqlx::test]
async fn files_a_story_under_the_city_where_it_happens(pool: PgPool) {
    let app = NewsApp::start(pool).await;

    app.publish(&[app.build_item("Kanpur gets a new bus terminal", HOUR)])
        .await;

    assert!(fetch_field(&app, "id").await.is_empty());
    assert_eq!(
        fetch_headlines(&app, "/headlines?city=Kanpur&language=en")
            .await
            .len(),
        1
    );
}

#[sqlx::test]
async fn prunes_headlines_after_seven_days(pool: PgPool) {
    let app = NewsApp::start(pool.clone()).await;
    app.publish(&[
        app.build_item(TITLE, HOUR * 48),
        app.build_item(REVISED_TITLE, HOUR),
    ])
    .await;

    app.clock.advance(TimeDelta::days(5));
    prune_news(app.state.clone()).await.unwrap();

    assert_eq!(count_rows(&pool, "headlines").await, 1);
}

#[sqlx::test]
async fn does_not_revive_an_undated_item_after_pruning(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[build_item_xml(TITLE, "road", "")]).await;
    app.clock.advance(TimeDelta::days(10));
    prune_news(app.state.clone()).await.unwrap();

    app.publish(&[build_item_xml(REVISED_TITLE, "road", "")])
        .await;

    assert!(fetch_field(&app, "id").await.is_empty());
}
