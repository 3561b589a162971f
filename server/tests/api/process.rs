//! Tests of the `serve` command as a process.

use serde_json::json;
use sqlx::PgPool;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::process::Command;

use crate::support::TestApp;
use crate::support::process::{ServerProcess, build_serve_command};

#[sqlx::test]
async fn invalid_setting_stops_the_server_and_is_named(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let output = build_serve_command(&app)
        .env("RATE_LIMIT_PER_MINUTE", "0")
        .output()
        .await
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("RATE_LIMIT_PER_MINUTE"));
}

#[sqlx::test]
async fn empty_optional_variable_counts_as_unset(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut command = build_serve_command(&app);
    command.envs([("TRUSTED_PROXY_ADDRESSES", ""), ("GEMINI_MODEL", "")]);

    let server = ServerProcess::spawn_command(&mut command).await;

    assert_eq!(server.send_get("/health").await.status(), 200);
}

#[sqlx::test]
async fn metrics_are_served_only_on_their_own_address(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let server = ServerProcess::start(&app).await;

    let public_status = server.send_get("/metrics").await.status();
    let metrics = server.fetch_metrics().await;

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

    server.send_get("/health").await;
    server.send_get("/me?neighbourhood=Aliganj").await;

    let entry = server.read_log_entry().await;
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
    assert_eq!(server.read_log_entry().await["message"], "shutting down");
    connection.write_all(body.as_bytes()).await.unwrap();

    let mut response = String::new();
    connection.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("invalid_id_token"), "{response}");
    assert!(server.child.wait().await.unwrap().success());
}
