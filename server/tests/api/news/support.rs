//! A stand-in publisher with a catalog that points to it.

use std::ops::Deref;

use aaspaas_server::config::Config;
use aaspaas_server::news::{FeedSelection, PollSummary, group_new_headlines};
use aaspaas_server::time::Clock;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::Value;
use sqlx::PgPool;
use tempfile::NamedTempFile;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::support::TestApp;

pub const HOUR: TimeDelta = TimeDelta::hours(1);
pub const LUCKNOW_QUERY: &str = "/headlines?city=Lucknow&neighbourhood=Gomti+Nagar&language=en";

/// Catalog rows in which the last cell is a path on the stand-in publisher.
const CATALOG: &str = "\
Daily,en,Lucknow,,/lucknow
Herald,en,Lucknow,,/herald
Daily,en,,Uttar Pradesh,/state
Dainik,hi,Lucknow,,/hindi,12
Daily,en,Coimbatore,,/coimbatore";
pub const FEED_COUNT: usize = 5;

pub struct NewsApp {
    app: TestApp,
    pub publisher: MockServer,
    pub catalog_file: NamedTempFile,
}

impl NewsApp {
    /// Every feed starts out valid and empty.
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_config(pool, |_| {}).await
    }

    pub async fn start_with_config(pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        let publisher = MockServer::start().await;
        let rows = CATALOG.replace(",/", &format!(",{}/", publisher.uri()));
        let catalog_file = NamedTempFile::new().unwrap();
        std::fs::write(
            &catalog_file,
            format!("publisher,language,city,state,url,clock\n{rows}"),
        )
        .unwrap();
        let app = TestApp::start_with_config(pool, |config| {
            config.feeds.feed_catalog_path = catalog_file.path().into();
            config.feeds.feed_allow_private_addresses = true;
            configure(config);
        })
        .await;
        let news_app = Self {
            app,
            publisher,
            catalog_file,
        };
        news_app.set_responses(&[]).await;
        news_app
    }

    /// Starts another server process with the same database and catalog.
    pub async fn start_replica(&self) -> TestApp {
        let feed_config = self.state.config.feeds.clone();
        TestApp::start_with_config(self.state.pool.clone(), |config| config.feeds = feed_config)
            .await
    }

    /// Replaces all responses and clears the request log. Other paths serve an empty feed.
    pub async fn set_responses(&self, responses: &[(&str, ResponseTemplate)]) {
        self.publisher.reset().await;
        for (route, response) in responses {
            Mock::given(path(*route))
                .respond_with(response.clone())
                .mount(&self.publisher)
                .await;
        }
        let default_response = Mock::given(wiremock::matchers::any()).respond_with(build_feed(&[]));
        default_response.mount(&self.publisher).await;
    }

    /// Serves `items` as the first Lucknow feed and polls all feeds.
    pub async fn publish(&self, items: &[String]) -> PollSummary {
        self.set_responses(&[("/lucknow", build_feed(items))]).await;
        self.poll_feeds(FeedSelection::All).await
    }

    pub async fn poll_feeds(&self, selection: FeedSelection) -> PollSummary {
        let summary = self.state.poller.poll_feeds(selection).await.unwrap();
        group_new_headlines(self.state.clone()).await.unwrap();
        summary
    }

    pub async fn list_requests(&self, route: &str) -> Vec<Request> {
        let mut requests = self.publisher.received_requests().await.unwrap();
        requests.retain(|request| request.url.path() == route);
        requests
    }

    /// Returns an item published `age` ago, whose link is derived from its title.
    pub fn build_item(&self, title: &str, age: TimeDelta) -> String {
        let published_at = (self.clock.now() - age).to_rfc2822();
        build_item_xml(
            title,
            &title.replace(' ', "-"),
            &format!("<pubDate>{published_at}</pubDate>"),
        )
    }
}

impl Deref for NewsApp {
    type Target = TestApp;

    fn deref(&self) -> &TestApp {
        &self.app
    }
}

pub fn build_item_xml(title: &str, link_path: &str, other_elements: &str) -> String {
    format!(
        "<item><title>{title}</title><link>https://news.example/{link_path}</link>{other_elements}</item>"
    )
}

pub fn build_feed(items: &[String]) -> ResponseTemplate {
    let body = format!(
        r#"<rss version="2.0"><channel>{}</channel></rss>"#,
        items.concat()
    );
    ResponseTemplate::new(200).set_body_string(body)
}

pub async fn fetch_headlines(app: &TestApp, query: &str) -> Vec<Value> {
    let body: Value = app
        .sign_in("asha")
        .await
        .get(query)
        .expect_success()
        .await
        .json();
    body["headlines"].as_array().unwrap().clone()
}

/// Returns `field` of each English Lucknow headline.
pub async fn fetch_field(app: &TestApp, field: &str) -> Vec<Value> {
    let headlines = fetch_headlines(app, LUCKNOW_QUERY).await;
    headlines
        .iter()
        .map(|headline| headline[field].clone())
        .collect()
}

pub fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}
