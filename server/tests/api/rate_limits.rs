use std::num::NonZeroU32;

use axum_test::TestRequest;
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp};

const REQUEST_LIMIT: u32 = 2;

async fn start_limited_app(pool: PgPool, trusted_proxies: &[&str]) -> TestApp {
    TestApp::start_with_config(pool, |config| {
        config.rate_limit_per_minute = NonZeroU32::new(REQUEST_LIMIT).unwrap();
        config.trusted_proxy_addresses = trusted_proxies
            .iter()
            .map(|network| network.parse().unwrap())
            .collect();
    })
    .await
}

fn send_from(app: &TestApp, forwarded_for: &str) -> TestRequest {
    app.send_id_token("invalid")
        .add_header("x-forwarded-for", forwarded_for)
}

async fn exhaust_limit(build_request: impl Fn() -> TestRequest) {
    for _ in 0..REQUEST_LIMIT {
        assert_ne!(build_request().await.status_code(), 429);
    }
}

#[sqlx::test]
async fn account_over_its_limit_is_told_when_to_retry(pool: PgPool) {
    let app = start_limited_app(pool, &[]).await;
    let user = app.sign_in("asha").await;
    exhaust_limit(|| user.get("/me")).await;

    let response = user.get("/me").await;

    response.assert_problem(429, "rate_limited");
    response.assert_contains_header("retry-after");
}

#[sqlx::test]
async fn accounts_behind_one_address_have_separate_limits(pool: PgPool) {
    let app = start_limited_app(pool, &[]).await;
    let (asha, ravi) = (app.sign_in("asha").await, app.sign_in("ravi").await);

    exhaust_limit(|| asha.get("/me")).await;

    ravi.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn forwarded_address_from_an_untrusted_peer_is_ignored(pool: PgPool) {
    let app = start_limited_app(pool, &[]).await;

    exhaust_limit(|| send_from(&app, "192.0.2.1")).await;

    send_from(&app, "192.0.2.2")
        .await
        .assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn clients_of_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let app = start_limited_app(pool, &["127.0.0.0/8"]).await;

    exhaust_limit(|| send_from(&app, "192.0.2.1")).await;

    send_from(&app, "192.0.2.2")
        .await
        .assert_problem(401, "invalid_id_token");
}

#[sqlx::test]
async fn address_that_a_client_prepends_is_ignored(pool: PgPool) {
    let app = start_limited_app(pool, &["127.0.0.0/8"]).await;

    exhaust_limit(|| send_from(&app, "192.0.2.1")).await;

    send_from(&app, "198.51.100.7, 192.0.2.1")
        .await
        .assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn addresses_of_one_ipv6_subscriber_share_a_limit(pool: PgPool) {
    let app = start_limited_app(pool, &["127.0.0.0/8"]).await;

    exhaust_limit(|| send_from(&app, "2001:db8::1")).await;

    send_from(&app, "2001:db8::2")
        .await
        .assert_problem(429, "rate_limited");
}
