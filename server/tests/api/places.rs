use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp};

async fn get_places(pool: PgPool, path: &str) -> Vec<Value> {
    let app = TestApp::start(pool).await;
    let response = app.sign_in("asha").await.get(path).await;
    response.assert_status_ok();
    response.json()
}

#[sqlx::test]
async fn search_returns_a_neighbourhood_with_its_city_and_state(pool: PgPool) {
    let places = get_places(pool, "/places?q=gomti+nagar+lucknow").await;

    let place = &places[0];
    assert_eq!(
        json!([place["kind"], place["label"], place["city"], place["state"]]),
        json!(["neighbourhood", "Gomti Nagar", "Lucknow", "Uttar Pradesh"])
    );
}

#[sqlx::test]
async fn search_returns_a_city_with_its_hindi_names(pool: PgPool) {
    let places = get_places(pool, "/places?q=bombay").await;

    assert_eq!(
        places[0],
        json!({
            "id": "Maharashtra/Mumbai", "kind": "city", "label": "Mumbai", "labelHi": "मुंबई",
            "city": "Mumbai", "cityHi": "मुंबई", "state": "Maharashtra", "stateHi": "महाराष्ट्र",
            "lat": 19.0728, "lon": 72.8826,
        })
    );
}

#[sqlx::test]
async fn search_suggests_an_unlisted_neighbourhood_as_the_label(pool: PgPool) {
    let places = get_places(pool, "/places?q=Zephyr+Heights+Bangalore").await;

    assert_eq!(places[0]["suggestedLabel"], "Zephyr Heights");
}

#[sqlx::test]
async fn search_rejects_an_invalid_query(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    for (query, code) in [
        ("a", "too_short"),
        (&"a".repeat(101), "too_long"),
        ("a%00b", "invalid"),
    ] {
        let response = user.get(&format!("/places?q={query}")).await;
        response.assert_field_error("q", code);
    }
}

#[sqlx::test]
async fn place_routes_need_a_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for path in ["/places?q=agra", "/places/nearby?lat=26.85&lon=81"] {
        app.server
            .get(path)
            .await
            .assert_status(StatusCode::UNAUTHORIZED);
    }
}

#[sqlx::test]
async fn nearby_lists_candidates_around_the_point(pool: PgPool) {
    let places = get_places(pool, "/places/nearby?lat=26.85&lon=81.00").await;

    assert!(
        places.iter().any(|place| place["label"] == "Gomti Nagar"),
        "{places:?}"
    );
}

#[sqlx::test]
async fn nearby_is_empty_outside_india(pool: PgPool) {
    let places = get_places(pool, "/places/nearby?lat=51.51&lon=-0.13").await;

    assert!(places.is_empty());
}

#[sqlx::test]
async fn nearby_rejects_an_impossible_latitude(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    for lat in ["91", "NaN", "1e999"] {
        let response = user.get(&format!("/places/nearby?lat={lat}&lon=81")).await;
        response.assert_field_error("lat", "out_of_range");
    }
}
