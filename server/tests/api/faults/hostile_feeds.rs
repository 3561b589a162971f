//! Linux only, because the peak memory of the process is read from /proc.

use std::convert::Infallible;
use std::io::Write;
use std::time::Duration;

use axum::Router;
use axum::body::Body;
use axum::response::Redirect;
use axum::routing::get;
use flate2::Compression;
use flate2::write::GzEncoder;
use sqlx::PgPool;
use tokio::net::TcpListener;

use crate::support::process::{ServerProcess, build_serve_command};
use crate::support::{TestApp, count_rows, wait_until};

const MEMORY_CAP_KIB: u64 = 250 * 1024;
/// The path of each feed, and a part of the error that its poll must record.
const EXPECTED_ERRORS: [(&str, &str); 5] = [
    ("slow", "timed out"),
    ("loop", "too many redirects"),
    ("bomb", "after decompression"),
    ("nested", "elements"),
    ("nested-media", "not a valid RSS"),
];

/// Returns about 1 MiB of gzip that expands to 1 GiB.
fn build_compression_bomb() -> Vec<u8> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    let [first_block, next_block] = [(); 2].map(|()| {
        encoder.write_all(&vec![b' '; 1024 * 1024]).unwrap();
        encoder.flush().unwrap();
        std::mem::take(encoder.get_mut())
    });
    [first_block, next_block.repeat(1023)].concat()
}

/// Never ends, and never pauses long enough for a read timeout.
fn build_slow_body() -> Body {
    Body::from_stream(futures::stream::unfold((), async |()| {
        tokio::time::sleep(Duration::from_millis(100)).await;
        Some((Ok::<_, Infallible>(" "), ()))
    }))
}

fn build_nested_feed(tag: &str, depth: usize) -> String {
    let header =
        r#"<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><item>"#;
    format!("{header}{}", tag.repeat(depth))
}

/// Returns the publisher's URL.
async fn start_publisher() -> String {
    let bomb = ([("content-encoding", "gzip")], build_compression_bomb());
    let router = Router::new()
        .route("/slow", get(async || build_slow_body()))
        .route("/loop", get(Redirect::temporary("/loop")))
        .route("/bomb", get(bomb))
        .route("/nested", get(build_nested_feed("<a>", 1_000_000)))
        .route(
            "/nested-media",
            get(build_nested_feed("<media:group>", 40_000)),
        );
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(axum::serve(listener, router).into_future());
    url
}

fn read_peak_memory_kib(server: &ServerProcess) -> u64 {
    let status =
        std::fs::read_to_string(format!("/proc/{}/status", server.child.id().unwrap())).unwrap();
    let (_, value) = status.split_once("VmHWM:").unwrap();
    value.split_whitespace().next().unwrap().parse().unwrap()
}

#[sqlx::test]
async fn hostile_feeds_are_refused_within_the_memory_cap(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let publisher_url = start_publisher().await;
    let rows =
        EXPECTED_ERRORS.map(|(path, _)| format!("Daily,en,Lucknow,,{publisher_url}/{path}\n"));
    let catalog_file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(
        &catalog_file,
        format!("publisher,language,city,state,url\n{}", rows.concat()),
    )
    .unwrap();
    let mut command = build_serve_command(&app);
    command
        .env("FEED_CATALOG_PATH", catalog_file.path())
        .env("FEED_TIMEOUT_SECONDS", "5");

    let server = ServerProcess::spawn_command(&mut command).await;

    wait_until("every feed is polled", async || {
        count_rows(&pool, "feeds WHERE poll_count = 1").await == EXPECTED_ERRORS.len() as i64
    })
    .await;
    for (path, expected_error) in EXPECTED_ERRORS {
        let error: String = sqlx::query_scalar("SELECT last_error FROM feeds WHERE url = $1")
            .bind(format!("{publisher_url}/{path}"))
            .fetch_one(&pool)
            .await
            .unwrap();
        assert!(error.contains(expected_error), "{path}: {error}");
    }
    let peak_memory_kib = read_peak_memory_kib(&server);
    assert!(peak_memory_kib < MEMORY_CAP_KIB, "{peak_memory_kib} KiB");
}
