use futures::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, TestUser};

fn create_contact_path() -> String {
    format!("/contacts/{}", Uuid::new_v4())
}

async fn save_contact(user: &TestUser, path: &str, name: &str) -> axum_test::TestResponse {
    let contact = json!({ "type": "family", "name": name, "phone": "०००००-००१२३" });
    user.put(path).json(&contact).await
}

async fn list_names(user: &TestUser) -> Vec<Value> {
    let contacts: Vec<Value> = user.get("/contacts").await.json();
    contacts
        .iter()
        .map(|contact| contact["name"].clone())
        .collect()
}

#[sqlx::test]
async fn phone_is_stored_as_ascii_digits(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    save_contact(&user, &create_contact_path(), "Papa").await;

    assert_eq!(
        user.get("/contacts").await.json::<Value>()[0]["phone"],
        "0000000123"
    );
}

#[sqlx::test]
async fn saving_an_id_again_replaces_the_contact(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let path = create_contact_path();

    save_contact(&user, &path, "Papa").await;
    save_contact(&user, &path, "पापा").await;

    assert_eq!(list_names(&user).await, ["पापा"]);
}

#[sqlx::test]
async fn deleting_twice_succeeds(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let path = create_contact_path();
    save_contact(&user, &path, "Papa").await;

    user.delete(&path).await.assert_status_no_content();
    user.delete(&path).await.assert_status_no_content();

    assert!(list_names(&user).await.is_empty());
}

#[sqlx::test]
async fn another_account_cannot_read_change_or_delete_a_contact(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, moderator) = (
        app.sign_in("asha").await,
        app.sign_in_moderator("meera").await,
    );
    let path = create_contact_path();
    save_contact(&owner, &path, "Papa").await;

    assert!(list_names(&moderator).await.is_empty());
    save_contact(&moderator, &path, "Other").await;
    moderator.delete(&path).await;

    assert_eq!(list_names(&owner).await, ["Papa"]);
}

#[sqlx::test]
async fn invalid_phone_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    let contact = json!({ "type": "police", "name": "Beat officer", "phone": "12" });
    let response = user.put(&create_contact_path()).json(&contact).await;

    response.assert_field_error("phone", "invalid_phone");
}

#[sqlx::test]
async fn concurrent_saves_stop_at_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let paths: Vec<String> = (0..55).map(|_| create_contact_path()).collect();

    let responses = join_all(paths.iter().map(|path| save_contact(&user, path, "Papa"))).await;

    assert_eq!(list_names(&user).await.len(), 50);
    let refusal = responses
        .iter()
        .find(|response| !response.status_code().is_success());
    refusal
        .unwrap()
        .assert_problem(409, "contact_limit_reached");
}

#[sqlx::test]
async fn contact_can_be_edited_at_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;
    let paths: Vec<String> = (0..50).map(|_| create_contact_path()).collect();
    for path in &paths {
        save_contact(&user, path, "Papa").await;
    }

    save_contact(&user, &paths[0], "Mummy")
        .await
        .assert_status_ok();
}
