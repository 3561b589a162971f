use std::io::Read;

use aaspaas_server::news::{FeedSelection, HeadlineId, load_headlines};
use aaspaas_server::time::Clock;
use axum::http::StatusCode;
use chrono::TimeDelta;
use flate2::read::GzDecoder;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::*;
use crate::support::ProblemAssertions;

const CITY_TITLE: &str = "Lucknow zoo gets a new aviary";
const NEIGHBOURHOOD_TITLE: &str = "Water supply in Gomti Nagar to be cut tomorrow";

#[sqlx::test]
async fn requires_a_token(pool: PgPool) {
    let app = NewsApp::start(pool).await;

    app.server
        .get(LUCKNOW_QUERY)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn returns_every_field_of_a_headline(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[app.build_item(NEIGHBOURHOOD_TITLE, HOUR)])
        .await;

    let headlines = fetch_headlines(&app, LUCKNOW_QUERY).await;

    let id = &headlines[0]["id"];
    let expected = json!({
        "id": id,
        "title": NEIGHBOURHOOD_TITLE,
        "link": "https://news.example/Water-supply-in-Gomti-Nagar-to-be-cut-tomorrow",
        "sourceName": "Daily",
        "publishedAt": app.clock.now() - HOUR,
        "scope": "neighbourhood",
        "language": "en",
        "storyId": id,
        "topic": "water",
    });
    assert_eq!(headlines, [expected]);
}

#[sqlx::test]
async fn sorts_newest_first_whatever_the_scope(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[
        app.build_item(NEIGHBOURHOOD_TITLE, HOUR * 2),
        app.build_item(CITY_TITLE, HOUR),
    ])
    .await;

    assert_eq!(fetch_field(&app, "scope").await, ["city", "neighbourhood"]);
}

#[sqlx::test]
async fn scopes_to_the_requested_neighbourhood_only(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[app.build_item(NEIGHBOURHOOD_TITLE, HOUR)])
        .await;

    for (parameter, expected) in [
        ("neighbourhood=Gomti+Nagar", "neighbourhood"),
        ("neighbourhood=Aliganj", "city"),
        ("", "city"),
    ] {
        let query = format!("/headlines?city=Lucknow&language=en&{parameter}");
        assert_eq!(
            fetch_headlines(&app, &query).await[0]["scope"],
            expected,
            "{parameter}"
        );
    }
}

#[sqlx::test]
async fn finds_an_english_label_in_a_hindi_headline(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let item = build_item_xml("Lucknow News: गोमतीनगर में नया पार्क खुला", "park", "");
    app.set_responses(&[("/hindi", build_feed(&[item]))]).await;
    app.poll_feeds(FeedSelection::All).await;

    let headlines = fetch_headlines(&app, &LUCKNOW_QUERY.replace("=en", "=hi")).await;

    assert_eq!(headlines[0]["scope"], "neighbourhood");
    assert!(fetch_headlines(&app, LUCKNOW_QUERY).await.is_empty());
}

#[sqlx::test]
async fn accepts_an_old_city_name(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let item = app.build_item("Prayagraj gets a new bus terminal", HOUR);
    app.set_responses(&[("/state", build_feed(&[item]))]).await;
    app.poll_feeds(FeedSelection::All).await;

    let query = "/headlines?city=Allahabad&state=Uttar+Pradesh&language=en";

    assert_eq!(fetch_headlines(&app, query).await.len(), 1);
}

#[sqlx::test]
async fn keeps_neighbourhood_headlines_when_more_than_200_match(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let mut items: Vec<String> = (0..210)
        .map(|index| app.build_item(&format!("Lucknow ward {index} gets a park"), HOUR))
        .collect();
    items.push(app.build_item(NEIGHBOURHOOD_TITLE, HOUR * 70));
    app.publish(&items).await;

    let titles = fetch_field(&app, "title").await;

    assert_eq!(titles.len(), 200);
    assert_eq!(titles[199], NEIGHBOURHOOD_TITLE);
}

#[sqlx::test]
async fn gives_reports_of_one_event_the_same_story_id(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let first = app.build_item(
        "Fire guts furniture warehouse in Aliganj, two injured",
        HOUR * 2,
    );
    app.publish(&[first, app.build_item(CITY_TITLE, HOUR * 3)])
        .await;
    let second = app.build_item("Two injured as fire guts Aliganj furniture warehouse", HOUR);
    app.set_responses(&[("/herald", build_feed(&[second]))])
        .await;
    app.poll_feeds(FeedSelection::All).await;

    let ids = fetch_field(&app, "id").await;

    assert_eq!(
        fetch_field(&app, "storyId").await,
        [1, 1, 2].map(|index| ids[index].clone())
    );
}

#[sqlx::test]
async fn stops_serving_a_cached_headline_at_72_hours(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[app.build_item(CITY_TITLE, HOUR * 72 - TimeDelta::seconds(1))])
        .await;
    assert_eq!(fetch_field(&app, "title").await, [CITY_TITLE]);

    app.clock.advance(TimeDelta::seconds(1));

    assert!(fetch_field(&app, "title").await.is_empty());
}

#[sqlx::test]
async fn another_replica_serves_a_new_headline_after_100_milliseconds(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let replica = app.start_replica().await;
    assert!(fetch_field(&replica, "title").await.is_empty());

    app.publish(&[app.build_item(CITY_TITLE, HOUR)]).await;
    replica.clock.advance(TimeDelta::milliseconds(100));

    assert_eq!(fetch_field(&replica, "title").await, [CITY_TITLE]);
}

#[sqlx::test]
async fn cached_response_follows_its_list_after_another_list_has_changed(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    assert!(fetch_field(&app, "title").await.is_empty());
    let other_feed = build_feed(&[app.build_item("Coimbatore gets a new library", HOUR)]);
    app.set_responses(&[("/coimbatore", other_feed)]).await;
    app.poll_feeds(FeedSelection::All).await;
    app.clock.advance(TimeDelta::seconds(1));
    assert!(fetch_field(&app, "title").await.is_empty());

    app.publish(&[app.build_item(CITY_TITLE, HOUR)]).await;
    app.clock.advance(TimeDelta::seconds(1));

    assert_eq!(fetch_field(&app, "title").await, [CITY_TITLE]);
}

#[sqlx::test]
async fn serves_a_list_that_exceeds_the_cache_capacity(pool: PgPool) {
    let app = NewsApp::start_with_config(pool, |config| config.headline_cache_megabytes = 0).await;

    app.publish(&[app.build_item(CITY_TITLE, HOUR)]).await;

    assert_eq!(fetch_field(&app, "title").await, [CITY_TITLE]);
}

#[sqlx::test]
async fn lists_the_languages_in_which_the_city_has_a_feed(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let user = app.sign_in("asha").await;

    for (city, expected) in [
        ("Lucknow", json!(["en", "hi"])),
        ("Coimbatore", json!(["en"])),
        ("Shillong", json!([])),
        ("Atlantis", json!([])),
    ] {
        let body: Value = user
            .get(&format!("/headlines?city={city}&language=hi"))
            .await
            .json();
        assert_eq!(
            body,
            json!({ "headlines": [], "feedLanguages": expected }),
            "{city}"
        );
    }
}

#[sqlx::test]
async fn sends_the_same_body_with_and_without_gzip(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    app.publish(&[app.build_item(CITY_TITLE, HOUR)]).await;
    let user = app.sign_in("asha").await;

    let compressed = user
        .get(LUCKNOW_QUERY)
        .add_header("accept-encoding", "br, gzip")
        .await;

    compressed.assert_header("content-encoding", "gzip");
    let mut text = String::new();
    GzDecoder::new(&compressed.as_bytes()[..])
        .read_to_string(&mut text)
        .unwrap();
    assert_eq!(text, user.get(LUCKNOW_QUERY).await.text());
}

#[sqlx::test]
async fn answers_304_until_the_list_changes(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let etag = user.get(LUCKNOW_QUERY).await.header("etag");
    let revalidate = || {
        user.get(LUCKNOW_QUERY)
            .add_header("if-none-match", etag.clone())
    };
    revalidate().await.assert_status(StatusCode::NOT_MODIFIED);

    app.publish(&[app.build_item(CITY_TITLE, HOUR)]).await;
    app.clock.advance(TimeDelta::seconds(5));

    revalidate().await.assert_status_ok();
}

#[sqlx::test]
async fn rejects_invalid_parameters(pool: PgPool) {
    let app = NewsApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let long_label = format!("city=Lucknow&neighbourhood={}", "a".repeat(61));

    for (parameters, field, code) in [
        ("city=+", "city", "required"),
        ("city=Luck%00now", "city", "invalid"),
        (&long_label, "neighbourhood", "too_long"),
    ] {
        let response = user
            .get(&format!("/headlines?language=en&{parameters}"))
            .await;
        response.assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn loads_known_headlines_by_id_in_the_given_order(pool: PgPool) {
    let app = NewsApp::start(pool.clone()).await;
    app.publish(&[
        app.build_item(CITY_TITLE, HOUR),
        app.build_item(NEIGHBOURHOOD_TITLE, HOUR * 2),
    ])
    .await;
    let ids: Vec<HeadlineId> =
        serde_json::from_value(fetch_field(&app, "id").await.into()).unwrap();

    let headlines = load_headlines(&pool, &[ids[1], HeadlineId(7), ids[0]], app.clock.now()).await;

    let titles: Vec<String> = headlines
        .unwrap()
        .into_iter()
        .map(|headline| headline.title)
        .collect();
    assert_eq!(titles, [NEIGHBOURHOOD_TITLE, CITY_TITLE]);
}
