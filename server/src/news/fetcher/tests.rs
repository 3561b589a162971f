use std::io::Write;

use flate2::Compression;
use flate2::write::GzEncoder;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::*;

const FETCH_TIMEOUT: Duration = Duration::from_secs(20);

async fn start_publisher(routes: &[(&str, ResponseTemplate)]) -> MockServer {
    let server = MockServer::start().await;
    for (route, response) in routes {
        Mock::given(path(*route))
            .respond_with(response.clone())
            .mount(&server)
            .await;
    }
    server
}

fn build_response(body: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_string(body)
}

fn build_redirect(location: &str) -> ResponseTemplate {
    ResponseTemplate::new(302).insert_header("location", location)
}

async fn fetch_from(fetcher: &Fetcher, origin: &str) -> Result<FetchOutcome, FetchError> {
    let url = format!("{origin}/feed").parse().unwrap();
    fetcher.fetch_feed(&url, &Validators::default()).await
}

async fn fetch_feed(server: &MockServer) -> Result<FetchOutcome, FetchError> {
    fetch_from(&Fetcher::new(true, FETCH_TIMEOUT).unwrap(), &server.uri()).await
}

async fn list_requested_paths(server: &MockServer) -> Vec<String> {
    let requests = server.received_requests().await.unwrap();
    requests
        .iter()
        .map(|request| request.url.path().to_owned())
        .collect()
}

fn format_error_chain(error: FetchError) -> String {
    format!("{:#}", anyhow::Error::new(error))
}

#[tokio::test]
async fn identifies_itself_in_every_request() {
    let server = start_publisher(&[("/feed", build_response("feed"))]).await;

    fetch_feed(&server).await.unwrap();

    let requests = server.received_requests().await.unwrap();
    assert_eq!(requests.len(), 2);
    for request in requests {
        assert!(
            request.headers["user-agent"]
                .to_str()
                .unwrap()
                .starts_with("AaspaasBot/")
        );
    }
}

#[tokio::test]
async fn does_not_request_a_disallowed_feed() {
    let robots = build_response("User-agent: AaspaasBot\nDisallow: /feed");
    let server = start_publisher(&[("/robots.txt", robots)]).await;

    assert!(matches!(
        fetch_feed(&server).await,
        Err(FetchError::Disallowed)
    ));
    assert_eq!(list_requested_paths(&server).await, ["/robots.txt"]);
}

#[tokio::test]
async fn does_not_request_a_feed_while_robots_txt_fails() {
    let server = start_publisher(&[("/robots.txt", ResponseTemplate::new(500))]).await;

    assert!(matches!(
        fetch_feed(&server).await,
        Err(FetchError::RobotsUnavailable(_))
    ));
    assert_eq!(list_requested_paths(&server).await, ["/robots.txt"]);
}

#[tokio::test]
async fn requests_robots_txt_once_per_site() {
    let server = start_publisher(&[("/feed", build_response("feed"))]).await;
    let fetcher = Fetcher::new(true, FETCH_TIMEOUT).unwrap();

    fetch_from(&fetcher, &server.uri()).await.unwrap();
    fetch_from(&fetcher, &server.uri()).await.unwrap();

    assert_eq!(
        list_requested_paths(&server).await,
        ["/robots.txt", "/feed", "/feed"]
    );
}

#[tokio::test]
async fn follows_a_redirect() {
    let routes = [
        ("/feed", build_redirect("/moved")),
        ("/moved", build_response("feed")),
    ];
    let server = start_publisher(&routes).await;

    let outcome = fetch_feed(&server).await.unwrap();

    assert!(matches!(outcome, FetchOutcome::Fetched { body, .. } if body == b"feed"));
}

#[tokio::test]
async fn stops_a_redirect_loop() {
    let server = start_publisher(&[("/feed", build_redirect("/feed"))]).await;

    let error = fetch_feed(&server).await.unwrap_err();

    assert!(matches!(error, FetchError::Request(error) if error.is_redirect()));
}

#[tokio::test]
async fn times_out_on_a_slow_response() {
    let response = build_response("feed").set_delay(Duration::from_secs(600));
    let server = start_publisher(&[("/robots.txt", response.clone()), ("/feed", response)]).await;
    let fetcher = Fetcher::new(true, Duration::from_millis(50)).unwrap();

    let error = fetch_from(&fetcher, &server.uri()).await.unwrap_err();

    assert!(format_error_chain(error).contains("timed out"));
}

#[tokio::test]
async fn refuses_a_compression_bomb() {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(&vec![b' '; 4 * MAX_BODY_BYTES]).unwrap();
    let response = ResponseTemplate::new(200)
        .insert_header("content-encoding", "gzip")
        .set_body_bytes(encoder.finish().unwrap());
    let server = start_publisher(&[("/feed", response)]).await;

    assert!(matches!(
        fetch_feed(&server).await,
        Err(FetchError::BodyTooLarge)
    ));
}

#[tokio::test]
async fn refuses_loopback_by_address_and_by_name() {
    let server = start_publisher(&[("/feed", build_response("feed"))]).await;
    let fetcher = Fetcher::new(false, FETCH_TIMEOUT).unwrap();

    for host in ["127.0.0.1", "localhost"] {
        let origin = format!("http://{host}:{}", server.address().port());
        let error = fetch_from(&fetcher, &origin).await.unwrap_err();
        assert!(
            format_error_chain(error).contains("no public address"),
            "{host}"
        );
    }
    assert!(list_requested_paths(&server).await.is_empty());
}

#[tokio::test]
async fn refuses_a_redirect_to_loopback() {
    let server = start_publisher(&[("/feed", build_redirect("/internal"))]).await;
    let fetcher = Fetcher::new(false, FETCH_TIMEOUT).unwrap();

    // The client is called directly, because `fetch_feed` refuses the first address already.
    let result = fetcher
        .client
        .get(format!("{}/feed", server.uri()))
        .send()
        .await;

    assert!(format_error_chain(result.unwrap_err().into()).contains("no public address"));
    assert_eq!(list_requested_paths(&server).await, ["/feed"]);
}

#[test]
fn reads_retry_after_as_seconds_or_as_a_date() {
    let now = "2026-09-07T10:00:00Z".parse().unwrap();
    let get_delay = |value: &str| {
        let status = StatusCode::TOO_MANY_REQUESTS;
        FetchError::Status {
            status,
            retry_after: Some(value.into()),
        }
        .get_retry_delay(now)
    };

    assert_eq!(get_delay("120"), Some(TimeDelta::minutes(2)));
    assert_eq!(
        get_delay("Mon, 07 Sep 2026 11:00:00 GMT"),
        Some(TimeDelta::hours(1))
    );
    assert_eq!(get_delay("soon"), None);
}
