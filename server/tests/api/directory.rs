use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, TestUser};

pub fn build_entry(name: &str) -> Value {
    json!({
        "type": "police", "name": name, "phone": "0522 0000101",
        "city": "Lucknow", "state": "Uttar Pradesh", "point": { "lat": 26.85, "lon": 81.0 },
    })
}

fn create_entry_path() -> String {
    format!("/moderation/directory/{}", Uuid::new_v4())
}

async fn add_entry(moderator: &TestUser, name: &str) -> String {
    let path = create_entry_path();
    moderator
        .put(&path)
        .json(&build_entry(name))
        .expect_success()
        .await;
    path
}

pub async fn get_entries(user: &TestUser, path: &str) -> Vec<Value> {
    let body: Value = user.get(path).expect_success().await.json();
    body["entries"].as_array().unwrap().clone()
}

/// Inserts unchecked hospitals with the longest text that an entry can have.
async fn insert_large_entries(pool: &PgPool, row_count: i32) {
    sqlx::query(
        "INSERT INTO directory_entries (id, service_type, name, name_hi, address, phone, city, state, source)
         SELECT gen_random_uuid(), 'hospital', repeat('अ', 120), repeat('अ', 120), repeat('अ', 200),
                '102', 'Lucknow', 'Uttar Pradesh', 'sheet'
         FROM generate_series(1, $1)",
    )
    .bind(row_count)
    .execute(pool)
    .await
    .unwrap();
}

#[sqlx::test]
async fn resident_gets_an_entry_that_a_moderator_added(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = add_entry(&app.sign_in_moderator("meera").await, "Town Post").await;

    let entries = get_entries(&app.sign_in("asha").await, "/directory?city=लखनऊ").await;

    let expected = json!({
        "id": path.rsplit('/').next(), "type": "police", "name": "Town Post", "phone": "05220000101",
        "lat": 26.85, "lon": 81.0, "source": "moderator", "checkedAt": app.state.clock.now(),
    });
    assert_eq!(entries, [expected]);
}

#[sqlx::test]
async fn change_on_one_replica_is_served_by_another_at_once(pool: PgPool) {
    let resident = TestApp::start(pool.clone()).await.sign_in("asha").await;
    let moderator = TestApp::start(pool).await.sign_in_moderator("meera").await;
    let path = add_entry(&moderator, "Town Post").await;
    assert_eq!(
        get_entries(&resident, "/directory?city=Lucknow")
            .await
            .len(),
        1
    );

    moderator.delete(&path).await;

    assert!(
        get_entries(&resident, "/directory?city=Lucknow")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn another_city_has_an_empty_directory(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    add_entry(&moderator, "Town Post").await;

    assert!(
        get_entries(&moderator, "/directory?city=Pune")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn unknown_city_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .sign_in("asha")
        .await
        .get("/directory?city=Atlantis")
        .await;

    response.assert_field_error("city", "unknown_city");
}

#[sqlx::test]
async fn oversized_directory_is_cut_without_losing_a_rare_type(pool: PgPool) {
    insert_large_entries(&pool, 2000).await;
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    add_entry(&moderator, "Town Post").await;

    let text = moderator.get("/directory?city=Lucknow").await.text();

    assert!(text.len() < 751_000);
    assert!(text.contains("Town Post"));
}

#[sqlx::test]
async fn resident_cannot_use_the_editor(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = add_entry(&app.sign_in_moderator("meera").await, "Town Post").await;
    let resident = app.sign_in("asha").await;

    for request in [
        resident.get("/moderation/directory?city=Lucknow"),
        resident.put(&path).json(&build_entry("Renamed")),
        resident.post(&format!("{path}/check")),
        resident.delete(&path),
    ] {
        request.await.assert_problem(403, "forbidden");
    }
}

#[sqlx::test]
async fn search_matches_text_literally_in_any_case(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    add_entry(&moderator, "Town Post").await;
    add_entry(&moderator, "Post 100% Women").await;

    let entries = get_entries(
        &moderator,
        "/moderation/directory?city=Lucknow&q=%25%20women",
    )
    .await;

    assert_eq!(entries.len(), 1);
    assert_eq!(entries[0]["name"], "Post 100% Women");
}

#[sqlx::test]
async fn search_finds_a_number_typed_with_another_prefix(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    add_entry(&moderator, "Town Post").await;

    let path = "/moderation/directory?city=Lucknow&q=%2B91%2052200-00101";

    assert_eq!(get_entries(&moderator, path).await.len(), 1);
}

#[sqlx::test]
async fn search_says_when_more_entries_match(pool: PgPool) {
    insert_large_entries(&pool, 101).await;
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;

    let body: Value = moderator
        .get("/moderation/directory?city=Lucknow&type=hospital")
        .await
        .json();

    assert_eq!(body["entries"].as_array().unwrap().len(), 100);
    assert_eq!(body["hasMore"], true);
}

#[sqlx::test]
async fn checking_an_entry_records_the_time(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    let path = add_entry(&moderator, "Town Post").await;
    app.clock.advance(chrono::TimeDelta::days(1));

    moderator.post(&format!("{path}/check")).await;

    let entries = get_entries(&moderator, "/directory?city=Lucknow").await;
    assert_eq!(entries[0]["checkedAt"], json!(app.state.clock.now()));
}

#[sqlx::test]
async fn deleted_entry_cannot_be_edited(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    let path = add_entry(&moderator, "Town Post").await;
    moderator.delete(&path).await;

    let response = moderator.put(&path).json(&build_entry("Renamed")).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn point_far_from_the_city_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    let mut entry = build_entry("Town Post");
    entry["point"] = json!({ "lat": 18.5, "lon": 73.8 });

    let response = moderator.put(&create_entry_path()).json(&entry).await;

    response.assert_field_error("point", "out_of_range");
}

#[sqlx::test]
async fn entry_needs_a_phone_or_a_point(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let moderator = app.sign_in_moderator("meera").await;
    let entry = json!({ "type": "fire", "name": "Depot", "city": "Pune", "state": "Maharashtra" });

    let response = moderator.put(&create_entry_path()).json(&entry).await;

    response.assert_field_error("phone", "required");
}
