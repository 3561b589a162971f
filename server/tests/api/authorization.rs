//! Calls every route as every kind of caller.

use std::collections::BTreeSet;

use aaspaas_server::http::build_openapi_document;
use regex::Regex;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::directory::build_entry;
use crate::support::TestUser;
use crate::support::google::{SIGNING_KEY, build_claims};
use crate::support::posts::{PostFixture, build_business, create_owner, create_png};

/// The expected status without a token, then as a resident, another owner, a moderator and the
/// owner of `{post}`. Requests are sent in this order, so the owner's change comes last.
type Statuses = [u16; 5];

const fn allow_accounts(status: u16) -> Statuses {
    [401, status, status, status, status]
}

const fn allow_moderator(status: u16) -> Statuses {
    [401, 403, 403, status, 403]
}

const fn allow_post_owner(status: u16) -> Statuses {
    [401, 404, 404, 404, status]
}

const fn allow_businesses(status: u16) -> Statuses {
    [401, 403, status, 403, status]
}

/// Each row is the request line, the status of `{post}` before it, and the expected statuses.
/// `{new}` is an unused id.
#[rustfmt::skip]
const ROUTES: &[(&str, &str, Statuses)] = &[
    ("GET /health", "live", [200; 5]),
    ("GET /operator", "live", [200; 5]),
    ("POST /sessions", "live", [200; 5]),
    ("DELETE /sessions/current", "live", allow_accounts(204)),
    ("GET /me", "live", allow_accounts(200)),
    ("PATCH /me", "live", allow_accounts(200)),
    ("DELETE /me", "live", allow_accounts(202)),
    ("GET /places?q=Lucknow", "live", allow_accounts(200)),
    ("GET /places/nearby?lat=26.85&lon=81", "live", allow_accounts(200)),
    ("GET /headlines?city=Lucknow&language=en", "live", allow_accounts(200)),
    ("POST /brief", "live", allow_accounts(200)),
    ("PUT /brief/{brief}/feedback", "live", allow_accounts(204)),

    ("GET /business", "live", allow_accounts(200)),
    ("PUT /business", "live", allow_accounts(200)),
    ("PUT /business/rules-acceptance", "live", allow_businesses(204)),
    ("POST /images", "live", allow_businesses(201)),
    ("POST /posts", "live", allow_businesses(201)),
    ("PUT /posts/{post}", "live", allow_post_owner(200)),
    ("DELETE /posts/{post}", "live", allow_post_owner(204)),
    ("POST /posts/{post}/pause", "live", allow_post_owner(200)),
    ("POST /posts/{post}/resume", "paused", allow_post_owner(200)),

    ("GET /posts?lat=26.85&lon=81", "live", allow_accounts(200)),
    ("GET /posts/{post}", "live", allow_accounts(200)),
    ("GET /posts/{post}", "pending", [401, 404, 404, 200, 200]),
    ("GET /posts/{post}", "rejected", [401, 404, 404, 200, 200]),
    ("GET /posts/{post}", "hidden", [401, 410, 410, 200, 200]),
    ("GET /posts/{post}", "paused", [401, 410, 410, 200, 200]),
    ("GET /images/{image}", "live", allow_accounts(200)),
    ("GET /images/{image}", "pending", [401, 404, 404, 200, 200]),
    ("GET /images/{image}", "rejected", [401, 404, 404, 200, 200]),
    ("GET /images/{image}", "hidden", [401, 404, 404, 200, 200]),
    ("GET /images/{image}/thumbnail", "live", allow_accounts(200)),
    ("GET /images/{image}/thumbnail", "pending", [401, 404, 404, 200, 200]),
    ("POST /posts/{post}/views", "live", allow_accounts(204)),
    ("POST /posts/{post}/reports", "live", [401, 204, 204, 204, 403]),
    ("POST /posts/{post}/reports", "pending", [401, 404, 404, 404, 403]),
    ("GET /blocked-businesses", "live", allow_accounts(200)),
    ("PUT /blocked-businesses/{business}", "live", allow_accounts(204)),
    ("DELETE /blocked-businesses/{business}", "live", allow_accounts(204)),
    ("GET /moderation/posts?queue=pending", "pending", allow_moderator(200)),
    ("POST /moderation/posts/{post}/decisions", "pending", allow_moderator(204)),

    ("GET /contacts", "live", allow_accounts(200)),
    ("PUT /contacts/{new}", "live", allow_accounts(200)),
    ("DELETE /contacts/{new}", "live", allow_accounts(204)),
    ("GET /directory?city=Lucknow", "live", allow_accounts(200)),
    ("GET /moderation/directory?city=Lucknow", "live", allow_moderator(200)),
    ("PUT /moderation/directory/{entry}", "live", allow_moderator(204)),
    ("DELETE /moderation/directory/{entry}", "live", allow_moderator(204)),
    ("POST /moderation/directory/{entry}/check", "live", allow_moderator(204)),

    ("GET /me/notification-preferences", "live", allow_accounts(200)),
    ("PUT /me/notification-preferences", "live", allow_accounts(200)),
    ("PUT /sessions/current/installation", "live", allow_accounts(204)),
    ("GET /notifications?language=en", "live", allow_accounts(200)),
    ("GET /notices?city=Lucknow", "live", allow_accounts(200)),
    ("GET /moderation/notices", "live", allow_moderator(200)),
    ("POST /moderation/notices", "live", allow_moderator(204)),
    ("DELETE /moderation/notices/{notice}", "live", allow_moderator(204)),
];

fn build_installation() -> Value {
    json!({ "pushToken": Uuid::new_v4(), "city": "Lucknow", "state": "Uttar Pradesh" })
}

fn build_notice(id: Uuid) -> Value {
    json!({ "id": id, "city": "Lucknow", "state": "Uttar Pradesh", "textEn": "No water until 4 pm", "durationHours": 6 })
}

/// Returns a valid JSON body for the routes that take one.
#[rustfmt::skip]
fn build_body(fixture: &PostFixture, request_line: &str) -> Option<Value> {
    let id = Uuid::new_v4();
    Some(match request_line {
        "POST /sessions" => json!({ "idToken": SIGNING_KEY.sign_token(&build_claims("visitor")) }),
        "PATCH /me" => json!({ "language": "hi" }),
        "POST /brief" => json!({ "headlineIds": [], "eventIds": [], "temperatureUnit": "celsius", "language": "en", "regenerationIndex": 0 }),
        "PUT /brief/{brief}/feedback" => json!({ "isHelpful": true }),
        "PUT /business" => build_business(json!({})),
        "POST /posts" => json!({ "idempotencyKey": id, "post": fixture.build_post(json!({})) }),
        "PUT /posts/{post}" => fixture.build_post(json!({})),
        "POST /posts/{post}/reports" => json!({ "reason": "spam" }),
        "POST /moderation/posts/{post}/decisions" => json!({ "action": "approve", "revision": 1 }),
        "PUT /contacts/{new}" => json!({ "type": "family", "name": "Papa", "phone": "000123" }),
        "PUT /moderation/directory/{entry}" => build_entry("Gomti Nagar Police Station"),
        "PUT /me/notification-preferences" => json!({ "breaking": true, "dailyBrief": false, "briefTime": "07:30", "events": true }),
        "PUT /sessions/current/installation" => build_installation(),
        "POST /moderation/notices" => build_notice(id),
        _ => return None,
    })
}

/// Replaces the fixture's accounts, because a row may sign them out or delete them. Returns another owner.
async fn renew_accounts(fixture: &mut PostFixture) -> TestUser {
    let create_subject = || format!("subject-{}", Uuid::new_v4());
    fixture.resident = fixture.app.sign_in(&create_subject()).await;
    fixture.moderator = fixture.app.sign_in_moderator(&create_subject()).await;
    fixture.owner = create_owner(&fixture.app, &create_subject(), json!({})).await;
    let other_owner = create_owner(&fixture.app, &create_subject(), json!({})).await;
    for user in [
        &fixture.resident,
        &fixture.moderator,
        &fixture.owner,
        &other_owner,
    ] {
        user.put("/sessions/current/installation")
            .json(&build_installation())
            .expect_success()
            .await;
    }
    other_owner
}

async fn create_notice(fixture: &PostFixture) -> Uuid {
    let id = Uuid::new_v4();
    fixture
        .moderator
        .post("/moderation/notices")
        .json(&build_notice(id))
        .expect_success()
        .await;
    id
}

/// Inserts the row directly, because the fixture has no Gemini to generate a brief.
async fn insert_brief(fixture: &PostFixture) -> Uuid {
    sqlx::query_scalar(
        "INSERT INTO briefs (request_key, event_ids, started_at) VALUES ('key', '{}', now()) RETURNING id",
    )
    .fetch_one(&fixture.app.state.pool)
    .await
    .unwrap()
}

/// Creates the resources that `template` can name, and returns it with their ids.
async fn expand_path(fixture: &PostFixture, template: &str, post_status: &str) -> String {
    if !template.contains('{') {
        return template.to_owned();
    }
    if template.contains("{brief}") {
        return template.replace("{brief}", &insert_brief(fixture).await.to_string());
    }
    if template.contains("{notice}") {
        return template.replace("{notice}", &create_notice(fixture).await.to_string());
    }
    let image_id = fixture.upload_image().await;
    let post_id = fixture
        .create_pending_post(json!({ "imageId": image_id }))
        .await;
    let decisions: &[&str] = match post_status {
        "pending" => &[],
        "rejected" => &["reject"],
        "hidden" => &["approve", "hide"],
        _ => &["approve"],
    };
    for action in decisions {
        fixture.decide(post_id, action, 1).expect_success().await;
    }
    if post_status == "paused" {
        fixture
            .owner
            .post(&format!("/posts/{post_id}/pause"))
            .expect_success()
            .await;
    }
    let post = fixture.get_owned_post(post_id).await;
    assert_eq!(post["status"], post_status);

    let entry_id = Uuid::new_v4();
    fixture
        .moderator
        .put(&format!("/moderation/directory/{entry_id}"))
        .json(&build_entry("Police Station"))
        .expect_success()
        .await;

    template
        .replace("{post}", &post_id.to_string())
        .replace("{image}", &image_id.to_string())
        .replace("{business}", post["businessId"].as_str().unwrap())
        .replace("{entry}", &entry_id.to_string())
        .replace("{new}", &Uuid::new_v4().to_string())
}

#[sqlx::test]
async fn every_route_answers_each_caller_as_expected(pool: PgPool) {
    let mut fixture = PostFixture::start(pool).await;
    let mut mismatches = Vec::new();

    for &(request_line, post_status, expected) in ROUTES {
        let other_owner = renew_accounts(&mut fixture).await;
        let (method, template) = request_line.split_once(' ').unwrap();
        let path = expand_path(&fixture, template, post_status).await;
        let callers = [
            None,
            Some(&fixture.resident),
            Some(&other_owner),
            Some(&fixture.moderator),
            Some(&fixture.owner),
        ];

        let mut actual = Vec::new();
        for caller in callers {
            let mut request = fixture.app.server.method(method.parse().unwrap(), &path);
            if let Some(caller) = caller {
                request = request.authorization_bearer(&caller.token);
            }
            if let Some(body) = build_body(&fixture, request_line) {
                request = request.json(&body);
            } else if request_line == "POST /images" {
                request = request.bytes(create_png().into());
            }
            actual.push(request.await.status_code().as_u16());
        }
        if actual != expected {
            mismatches.push(format!(
                "{request_line} ({post_status}): expected {expected:?}, got {actual:?}"
            ));
        }
    }

    assert!(mismatches.is_empty(), "{mismatches:#?}");
}

#[test]
fn table_lists_exactly_the_documented_routes() {
    let parameter_pattern = Regex::new(r"\{\w+\}|\?.*").unwrap();
    let remove_parameters =
        |request_line: &str| parameter_pattern.replace_all(request_line, "").into_owned();
    let document = build_openapi_document().unwrap();
    let mut documented = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for method in item.as_object().unwrap().keys() {
            documented.insert(remove_parameters(&format!(
                "{} {path}",
                method.to_uppercase()
            )));
        }
    }

    let listed: BTreeSet<_> = ROUTES.iter().map(|row| remove_parameters(row.0)).collect();

    let differences: Vec<_> = documented.symmetric_difference(&listed).collect();
    assert!(
        differences.is_empty(),
        "ROUTES and the OpenAPI document differ in {differences:?}"
    );
}
