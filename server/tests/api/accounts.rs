use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn first_sign_in_creates_a_resident(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let user = app.sign_in("asha").await;

    user.get("/me")
        .await
        .assert_json_contains(&json!({ "id": user.id, "authId": "asha", "role": "resident" }));
    assert!(user.get("/me").await.json::<Value>()["createdAt"].is_string());
}
