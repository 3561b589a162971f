use chrono::{TimeDelta, Utc};
use jsonwebtoken::{EncodingKey, Header};
use serde_json::json;
use sqlx::PgPool;

use crate::support::google::{SIGNING_KEY, SigningKey, build_claims};
use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn token_with_a_wrong_claim_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (claim, value) in [
        ("iss", json!("https://accounts.example.com")),
        ("aud", json!("another-client")),
        ("exp", json!(Utc::now().timestamp() - 600)),
    ] {
        let mut claims = build_claims("asha");
        claims[claim] = value;

        app.send_id_token(&SIGNING_KEY.sign_token(&claims))
            .await
            .assert_problem(401, "invalid_id_token");
    }
}

#[sqlx::test]
async fn token_without_a_required_claim_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for claim in ["iss", "aud", "exp", "sub"] {
        let mut claims = build_claims("asha");
        claims.as_object_mut().unwrap().remove(claim);

        app.send_id_token(&SIGNING_KEY.sign_token(&claims))
            .await
            .assert_problem(401, "invalid_id_token");
    }
}

#[sqlx::test]
async fn token_without_a_name_or_an_issuer_scheme_is_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut claims = build_claims("asha");
    claims["iss"] = json!("accounts.google.com");
    claims.as_object_mut().unwrap().remove("name");

    let response = app.send_id_token(&SIGNING_KEY.sign_token(&claims)).await;

    response.assert_json_contains(&json!({ "user": { "displayName": "" } }));
}

#[sqlx::test]
async fn token_signed_by_another_key_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let id_token = SigningKey::generate("key-1").sign_token(&build_claims("asha"));

    app.send_id_token(&id_token)
        .await
        .assert_problem(401, "invalid_id_token");
}

#[sqlx::test]
async fn token_with_a_symmetric_algorithm_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let header = Header {
        kid: Some("key-1".to_owned()),
        ..Header::default()
    };
    let key = EncodingKey::from_secret(&[7; 64]).unwrap();

    let id_token = jsonwebtoken::encode(&header, &build_claims("asha"), &key).unwrap();

    app.send_id_token(&id_token)
        .await
        .assert_problem(401, "invalid_id_token");
}

#[sqlx::test]
async fn text_that_is_not_a_token_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.send_id_token("not a token")
        .await
        .assert_problem(401, "invalid_id_token");
}

#[sqlx::test]
async fn rotated_key_is_fetched_at_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_in("asha").await;
    let rotated_key = SigningKey::generate("key-2");
    rotated_key.publish(&app.google).await;

    let response = app
        .send_id_token(&rotated_key.sign_token(&build_claims("asha")))
        .await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn unknown_key_id_causes_at_most_one_fetch_a_minute(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let id_token = SigningKey::generate("unpublished").sign_token(&build_claims("asha"));

    for _ in 0..3 {
        app.send_id_token(&id_token)
            .await
            .assert_problem(401, "invalid_id_token");
    }

    assert_eq!(app.google.received_requests().await.unwrap().len(), 1);
}

#[sqlx::test]
async fn failed_fetch_for_an_unknown_key_id_is_not_repeated_at_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_in("asha").await;
    app.google.reset().await;
    app.clock.advance(TimeDelta::minutes(1));
    let id_token = SigningKey::generate("unpublished").sign_token(&build_claims("asha"));

    for _ in 0..3 {
        app.send_id_token(&id_token).await;
    }

    assert_eq!(app.google.received_requests().await.unwrap().len(), 1);
}

#[sqlx::test]
async fn key_set_is_cached_for_its_max_age(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (elapsed_minutes, expected_fetch_count) in [(0, 1), (59, 1), (1, 2)] {
        app.clock.advance(TimeDelta::minutes(elapsed_minutes));
        app.sign_in("asha").await;

        assert_eq!(
            app.google.received_requests().await.unwrap().len(),
            expected_fetch_count
        );
    }
}

#[sqlx::test]
async fn unreachable_key_set_is_not_reported_as_an_invalid_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.google.reset().await;

    let response = app
        .send_id_token(&SIGNING_KEY.sign_token(&build_claims("asha")))
        .await;

    response.assert_problem(503, "service_unavailable");
}
