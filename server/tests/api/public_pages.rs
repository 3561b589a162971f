use serde_json::json;
use sqlx::PgPool;

use crate::support::google::{CLIENT_ID, SIGNING_KEY, build_claims};
use crate::support::{ProblemAssertions, TestApp};

async fn start_with_operator(pool: PgPool) -> TestApp {
    TestApp::start_with_config(pool, |config| {
        config.operator.name = Some("Sharma & <Sons>".to_owned());
        config.operator.email = Some("privacy@example.test".to_owned());
    })
    .await
}

fn submit_deletion_form(app: &TestApp, id_token: &str) -> axum_test::TestRequest {
    app.server
        .post("/delete-account")
        .form(&[("idToken", id_token)])
}

#[sqlx::test]
async fn pages_are_public_in_both_languages(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (path, expected_title) in [
        ("/privacy", "Privacy policy"),
        ("/privacy?language=hi", "प्राइवेसी पॉलिसी"),
        ("/delete-account", "Delete your account"),
        ("/delete-account?language=hi", "अपना अकाउंट डिलीट करें"),
    ] {
        let response = app.server.get(path).expect_success().await;

        response.assert_text_contains(format!("<h1>{expected_title}</h1>"));
    }
}

#[sqlx::test]
async fn page_shows_the_operator_as_text(pool: PgPool) {
    let app = start_with_operator(pool).await;

    let response = app.server.get("/privacy").await;

    response
        .assert_text_contains("Sharma &amp; &lt;Sons&gt;")
        .assert_text_contains("mailto:privacy@example.test");
}

#[sqlx::test]
async fn operator_contact_needs_no_token(pool: PgPool) {
    let app = start_with_operator(pool).await;

    let response = app.server.get("/operator").await;

    response.assert_json(&json!({ "name": "Sharma & <Sons>", "email": "privacy@example.test" }));
}

#[sqlx::test]
async fn deletion_page_signs_in_with_the_web_client_id(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.server.get("/delete-account").await;

    response.assert_text_contains(format!(r#"data-client_id="{CLIENT_ID}""#));
}

#[sqlx::test]
async fn deletion_form_deletes_the_account_of_the_id_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.sign_in("asha").await;

    let response = submit_deletion_form(&app, &SIGNING_KEY.sign_token(&build_claims("asha"))).await;

    response.assert_text_contains("Your account is deleted.");
    user.get("/me").await.assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn deletion_form_reports_an_identity_without_an_account(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = submit_deletion_form(&app, &SIGNING_KEY.sign_token(&build_claims("asha"))).await;

    response.assert_text_contains("has no Aaspaas account");
}

#[sqlx::test]
async fn deletion_form_rejects_an_invalid_id_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = submit_deletion_form(&app, "invalid").await;

    response
        .assert_status_unauthorized()
        .assert_text_contains("Your account was not deleted.");
}
