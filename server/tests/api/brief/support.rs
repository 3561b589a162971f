//! A server with stored headlines and a stand-in for Gemini.

use std::ops::Deref;

use aaspaas_server::brief::GeminiConfig;
use axum_test::TestRequest;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::matchers::{header, method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::news::support::{NewsApp, fetch_field};
use crate::support::posts::merge_fields;
use crate::support::{TestApp, TestUser};

pub const HEADLINE_TITLES: [&str; 2] = [
    "No water supply in Gomti Nagar tomorrow",
    "Forty electric buses join Lucknow routes",
];
const START_TIME: &str = "2027-01-11T10:00:00+05:30";
const API_KEY: &str = "test-key";

pub struct BriefApp {
    app: NewsApp,
    gemini: MockServer,
    pub user: TestUser,
    /// In the order of [`HEADLINE_TITLES`].
    pub headline_ids: Vec<Value>,
}

impl BriefApp {
    /// Gemini starts out answering with [`build_draft`].
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_config(pool, |_| {}).await
    }

    pub async fn start_with_config(
        pool: PgPool,
        configure: impl FnOnce(&mut GeminiConfig),
    ) -> Self {
        let gemini = MockServer::start().await;
        let app = NewsApp::start_with_config(pool, |config| {
            config.gemini.gemini_api_key = Some(API_KEY.into());
            config.gemini.gemini_base_url = gemini.uri().parse().unwrap();
            config.gemini.gemini_model = "test-model".to_owned();
            configure(&mut config.gemini);
        })
        .await;
        app.clock.set(START_TIME.parse().unwrap());
        let items = [
            app.build_item(HEADLINE_TITLES[0], TimeDelta::hours(1)),
            app.build_item(HEADLINE_TITLES[1], TimeDelta::hours(2)),
        ];
        app.publish(&items).await;

        let brief_app = Self {
            user: app.sign_in("asha").await,
            headline_ids: fetch_field(&app, "id").await,
            app,
            gemini,
        };
        brief_app.set_replies([build_reply(&build_draft())]).await;
        brief_app
    }

    /// Starts another server process with the same database, Gemini and time.
    pub async fn start_replica(&self) -> TestApp {
        let gemini_config = self.state.config.gemini.clone();
        let pool = self.state.pool.clone();
        let replica =
            TestApp::start_with_config(pool, |config| config.gemini = gemini_config).await;
        replica.clock.set(START_TIME.parse().unwrap());
        replica
    }

    /// Gemini gives `replies` in turn and then repeats the last. Earlier calls are forgotten.
    pub async fn set_replies<const N: usize>(&self, replies: [ResponseTemplate; N]) {
        self.gemini.reset().await;
        for (index, reply) in replies.into_iter().enumerate() {
            Mock::given(method("POST"))
                .and(path("/v1/models/test-model:generateContent"))
                .and(header("x-goog-api-key", API_KEY))
                .respond_with(reply)
                .up_to_n_times(if index + 1 < N { 1 } else { u64::MAX })
                .mount(&self.gemini)
                .await;
        }
    }

    /// Returns the bodies of the requests to Gemini.
    pub async fn list_calls(&self) -> Vec<Value> {
        let requests = self.gemini.received_requests().await.unwrap();
        requests
            .iter()
            .map(|request| request.body_json().unwrap())
            .collect()
    }

    /// Returns the user message of the last request to Gemini.
    pub async fn get_last_input(&self) -> Value {
        let call = self.list_calls().await.pop().unwrap();
        serde_json::from_str(call["contents"][0]["parts"][0]["text"].as_str().unwrap()).unwrap()
    }

    /// Returns a valid request body with `fields` replaced.
    pub fn build_body(&self, fields: Value) -> Value {
        let body = json!({
            "headlineIds": self.headline_ids,
            "eventIds": [],
            "weather": { "minTempC": 9.2, "maxTempC": 21.6, "aqi": 168 },
            "temperatureUnit": "celsius",
            "language": "en",
            "regenerationIndex": 0,
        });
        merge_fields(body, fields)
    }

    pub fn request_brief(&self, fields: Value) -> TestRequest {
        self.user.post("/brief").json(&self.build_body(fields))
    }

    pub async fn create_brief(&self, fields: Value) -> Value {
        self.request_brief(fields).expect_success().await.json()
    }

    pub async fn count_briefs(&self) -> i64 {
        let query = sqlx::query_scalar("SELECT count(*) FROM briefs");
        query.fetch_one(&self.state.pool).await.unwrap()
    }
}

impl Deref for BriefApp {
    type Target = NewsApp;

    fn deref(&self) -> &NewsApp {
        &self.app
    }
}

pub fn build_draft() -> Value {
    json!({
        "opening": { "text": "Store water today.", "sources": ["H1"] },
        "news": [{ "text": "Taps run dry tomorrow.", "source": "H1" }],
        "weather": ["Wear a mask."],
        "events": [{ "text": "An event is on.", "source": "E1" }],
    })
}

pub fn build_reply(draft: &Value) -> ResponseTemplate {
    build_candidate_reply(json!([{ "text": draft.to_string() }]), "STOP")
}

pub fn build_candidate_reply(parts: Value, finish_reason: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({
        "candidates": [{ "content": { "role": "model", "parts": parts }, "finishReason": finish_reason }],
    }))
}

pub fn build_error_reply(status: u16, details: Value) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_json(
        json!({ "error": { "code": status, "message": "failed", "details": details } }),
    )
}

pub fn build_blocked_reply() -> ResponseTemplate {
    ResponseTemplate::new(200)
        .set_body_json(json!({ "promptFeedback": { "blockReason": "SAFETY" } }))
}
