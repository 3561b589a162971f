//! The real binary as a child process.

use std::process::Stdio;

use reqwest::{Client, Method, RequestBuilder, Response};
use secrecy::ExposeSecret;
use serde_json::Value;
use sqlx::ConnectOptions;
use tokio::io::{AsyncBufReadExt, BufReader, Lines};
use tokio::process::{Child, ChildStderr, Command};

use super::google::CLIENT_ID;
use super::{TestApp, TestUser};

/// Returns a `serve` command with the database, image store, feeds and mocks of `app`.
pub fn build_serve_command(app: &TestApp) -> Command {
    let config = &app.state.config;
    let gemini_api_key = config.gemini.gemini_api_key.as_ref();
    let mut command = Command::new(env!("CARGO_BIN_EXE_aaspaas-server"));
    command
        .arg("serve")
        .env_clear()
        .env(
            "DATABASE_URL",
            app.state.pool.connect_options().to_url_lossy().as_str(),
        )
        .env("DATABASE_POOL_SIZE", "5")
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("METRICS_BIND_ADDRESS", "127.0.0.1:0")
        .env(
            "RATE_LIMIT_PER_MINUTE",
            config.rate_limit_per_minute.to_string(),
        )
        .env("GOOGLE_CLIENT_IDS", CLIENT_ID)
        .env("GOOGLE_JWKS_URL", app.google.uri())
        .env("FEED_CATALOG_PATH", &config.feeds.feed_catalog_path)
        .env("FEED_ALLOW_PRIVATE_ADDRESSES", "true")
        .env("GEMINI_BASE_URL", config.gemini.gemini_base_url.as_str())
        .env("GEMINI_MODEL", &config.gemini.gemini_model)
        .envs(gemini_api_key.map(|key| ("GEMINI_API_KEY", key.expose_secret())))
        .env("IMAGE_STORE_URL", app.image_directory.path())
        .env("RUST_LOG", "aaspaas_server::http=debug")
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    command
}

pub struct ServerProcess {
    pub child: Child,
    pub api_address: String,
    metrics_address: String,
    log: Lines<BufReader<ChildStderr>>,
    client: Client,
}

async fn read_log_entry(log: &mut Lines<BufReader<ChildStderr>>) -> Value {
    let line = log.next_line().await.unwrap().expect("the server exited");
    serde_json::from_str(&line).expect(&line)
}

impl ServerProcess {
    pub async fn start(app: &TestApp) -> Self {
        Self::spawn_command(&mut build_serve_command(app)).await
    }

    /// Returns once the process listens.
    pub async fn spawn_command(command: &mut Command) -> Self {
        let mut child = command.spawn().unwrap();
        let mut log = BufReader::new(child.stderr.take().unwrap()).lines();
        let mut read_address = async || {
            read_log_entry(&mut log).await["address"]
                .as_str()
                .unwrap()
                .to_owned()
        };
        Self {
            metrics_address: read_address().await,
            api_address: read_address().await,
            child,
            log,
            client: Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub async fn read_log_entry(&mut self) -> Value {
        read_log_entry(&mut self.log).await
    }

    pub async fn send_sigkill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends a request without a token.
    pub async fn send_get(&self, path: &str) -> Response {
        let url = format!("http://{}{path}", self.api_address);
        self.client.get(url).send().await.unwrap()
    }

    pub fn build_request(&self, user: &TestUser, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.api_address);
        self.client.request(method, url).bearer_auth(&user.token)
    }

    pub async fn fetch_json(&self, user: &TestUser, path: &str) -> Value {
        let response = self
            .build_request(user, Method::GET, path)
            .send()
            .await
            .unwrap();
        response.error_for_status().unwrap().json().await.unwrap()
    }

    pub async fn fetch_metrics(&self) -> String {
        let request = self
            .client
            .get(format!("http://{}/metrics", self.metrics_address));
        request.send().await.unwrap().text().await.unwrap()
    }
}
