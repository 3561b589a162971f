//! Tests of the `serve` command as a process.

use std::process::Stdio;

use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::TcpStream;
use tokio::process::{Child, ChildStderr, Command};

use crate::support::TestApp;
use crate::support::google::CLIENT_ID;

fn build_command(app: &TestApp) -> Command {
    let catalog_path = app.image_directory.path().join("feeds.csv");
    let catalog = format!(
        "publisher,language,city,state,url\nHerald,en,Lucknow,,{}/feed\n",
        app.google.uri()
    );
    std::fs::write(&catalog_path, catalog).unwrap();

    let mut command = Command::new(env!("CARGO_BIN_EXE_aaspaas-server"));
    command
        .arg("serve")
        .env(
            "DATABASE_URL",
            app.state.pool.connect_options().to_url_lossy().as_str(),
        )
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("METRICS_BIND_ADDRESS", "127.0.0.1:0")
        .env("GOOGLE_CLIENT_IDS", CLIENT_ID)
        .env("GOOGLE_JWKS_URL", app.google.uri())
        .env("FEED_CATALOG_PATH", catalog_path)
        .env("IMAGE_STORE_URL", app.image_directory.path())
        .env("RUST_LOG", "aaspaas_server::http=debug")
        .stderr(Stdio::piped())
        .kill_on_drop(true);
    command
}

struct ServerProcess {
    child: Child,
    log: Lines<BufReader<ChildStderr>>,
    metrics_address: String,
    api_address: String,
}

async fn read_log_entry(log: &mut Lines<BufReader<ChildStderr>>) -> Value {
    let line = log.next_line().await.unwrap().expect("the server exited");
    serde_json::from_str(&line).expect(&line)
}

impl ServerProcess {
    async fn start(app: &TestApp) -> Self {
        let mut child = build_command(app).spawn().unwrap();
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
        }
    }
}

async fn send_get(address: &str, path: &str) -> reqwest::Response {
    let client = reqwest::Client::builder().no_proxy().build().unwrap();
    client
        .get(format!("http://{address}{path}"))
        .send()
        .await
        .unwrap()
}

#[sqlx::test]
async fn invalid_setting_stops_the_server_and_is_named(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let output = build_command(&app)
        .env("RATE_LIMIT_PER_MINUTE", "0")
        .output()
        .await
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("RATE_LIMIT_PER_MINUTE"));
}

#[sqlx::test]
async fn metrics_are_served_only_on_their_own_address(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let server = ServerProcess::start(&app).await;

    let public_status = send_get(&server.api_address, "/metrics").await.status();
    let metrics = send_get(&server.metrics_address, "/metrics")
        .await
        .text()
        .await
        .unwrap();

    assert_eq!(public_status, 404);
    assert!(
        metrics.contains(
            r#"http_request_duration_seconds_count{method="GET",route="unmatched",status="404"} 1"#
        ),
        "{metrics}"
    );
}

#[sqlx::test]
async fn log_has_no_successful_request_and_no_query_string(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut server = ServerProcess::start(&app).await;

    send_get(&server.api_address, "/health").await;
    send_get(&server.api_address, "/me?neighbourhood=Aliganj").await;

    let entry = read_log_entry(&mut server.log).await;
    assert_eq!(entry["route"], "/me");
    assert!(!entry.to_string().contains("Aliganj"));
}

#[sqlx::test]
async fn sigterm_completes_the_request_in_flight(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut server = ServerProcess::start(&app).await;
    let body = json!({ "idToken": "invalid" }).to_string();
    let head = format!(
        "POST /sessions HTTP/1.1\r\nhost: test\r\ncontent-type: application/json\r\ncontent-length: {}\r\nexpect: 100-continue\r\n\r\n",
        body.len()
    );
    let mut connection = TcpStream::connect(&server.api_address).await.unwrap();
    connection.write_all(head.as_bytes()).await.unwrap();
    // The interim response shows that the handler is waiting for the body.
    connection.read_u8().await.unwrap();

    let signal_command = format!("kill -TERM {}", server.child.id().unwrap());
    Command::new("sh")
        .args(["-c", &signal_command])
        .status()
        .await
        .unwrap();
    assert_eq!(
        read_log_entry(&mut server.log).await["message"],
        "shutting down"
    );
    connection.write_all(body.as_bytes()).await.unwrap();

    let mut response = String::new();
    connection.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("invalid_id_token"), "{response}");
    assert!(server.child.wait().await.unwrap().success());
}
