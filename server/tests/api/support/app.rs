use std::net::SocketAddr;
use std::sync::Arc;

use aaspaas_server::accounts::{Role, set_role};
use aaspaas_server::config::Config;
use aaspaas_server::http::build_router;
use aaspaas_server::state::AppState;
use axum::extract::connect_info::MockConnectInfo;
use axum::http::Method;
use axum_test::{TestRequest, TestServer};
use clap::Parser;
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;
use uuid::Uuid;
use wiremock::MockServer;

use super::clock::TestClock;
use super::google::{CLIENT_ID, SIGNING_KEY, build_claims};

/// One server process on a test's database. Start two on the same pool to test replicas.
pub struct TestApp {
    /// Sends requests without a token.
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub google: MockServer,
    pub image_directory: TempDir,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_config(pool, |_| {}).await
    }

    pub async fn start_with_config(pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        let google = MockServer::start().await;
        SIGNING_KEY.publish(&google).await;

        let image_directory = TempDir::new().unwrap();

        let mut config = Config::parse_from([
            "serve",
            "--database-url=unused",
            "--feed-catalog-path=tests/fixtures/empty-feed-catalog.csv",
            "--rate-limit-per-minute=100000",
            &format!("--google-client-ids={CLIENT_ID}"),
            &format!("--google-jwks-url={}", google.uri()),
            &format!("--image-store-url={}", image_directory.path().display()),
        ]);
        configure(&mut config);

        let clock = Arc::new(TestClock::new());
        let state = AppState::new(config, pool, clock.clone()).unwrap();
        let peer = MockConnectInfo(SocketAddr::from(([127, 0, 0, 1], 0)));
        let server = Arc::new(TestServer::new(build_router(state.clone()).layer(peer)));
        Self {
            server,
            state,
            clock,
            google,
            image_directory,
        }
    }

    pub fn send_id_token(&self, id_token: &str) -> TestRequest {
        self.server
            .post("/sessions")
            .json(&json!({ "idToken": id_token }))
    }

    /// Signs in through `POST /sessions` as the Google account `subject`.
    pub async fn sign_in(&self, subject: &str) -> TestUser {
        let id_token = SIGNING_KEY.sign_token(&build_claims(subject));
        let session: Value = self.send_id_token(&id_token).expect_success().await.json();
        TestUser {
            id: session["user"]["id"].as_str().unwrap().parse().unwrap(),
            token: session["token"].as_str().unwrap().to_owned(),
            server: self.server.clone(),
        }
    }

    pub async fn sign_in_moderator(&self, subject: &str) -> TestUser {
        set_role(&self.state.pool, subject, Role::Moderator)
            .await
            .unwrap();
        self.sign_in(subject).await
    }
}

/// Sends requests with one session's bearer token.
pub struct TestUser {
    pub id: Uuid,
    pub token: String,
    server: Arc<TestServer>,
}

impl TestUser {
    pub fn get(&self, path: &str) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.build_request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.build_request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.build_request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }

    fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.token)
    }
}
