//! Builds businesses and posts through the API.

use std::io::Cursor;

use aaspaas_server::time::{Clock, to_ist_date};
use axum_test::TestRequest;
use chrono::{NaiveDate, TimeDelta};
use image::{DynamicImage, ImageFormat};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{TestApp, TestUser};

pub const NEARBY_PATH: &str = "/posts?lat=26.85&lon=81.0";

/// A server with a moderator, a resident and an owner whose business is at [`NEARBY_PATH`].
pub struct PostFixture {
    pub app: TestApp,
    pub owner: TestUser,
    pub moderator: TestUser,
    pub resident: TestUser,
}

impl PostFixture {
    pub async fn start(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        Self {
            owner: create_owner(&app, "owner", json!({})).await,
            moderator: app.sign_in_moderator("moderator").await,
            resident: app.sign_in("resident").await,
            app,
        }
    }

    /// Returns the IST date `day_count` days from today.
    pub fn get_date(&self, day_count: i64) -> NaiveDate {
        to_ist_date(self.app.clock.now()) + TimeDelta::days(day_count)
    }

    /// Returns an offer for today and the next two days, with `overrides` applied.
    pub fn build_post(&self, overrides: Value) -> Value {
        let post = json!({
            "kind": "offer",
            "category": "food",
            "title": "20% off sweets",
            "description": "On every gift box.",
            "address": "12 Vipul Khand",
            "startDate": self.get_date(0),
            "endDate": self.get_date(2),
            "radiusKm": 3,
        });
        merge_fields(post, overrides)
    }

    pub fn submit_post(&self, owner: &TestUser, overrides: Value) -> TestRequest {
        owner
            .post("/posts")
            .json(&json!({ "idempotencyKey": Uuid::new_v4(), "post": self.build_post(overrides) }))
    }

    pub async fn create_pending_post(&self, overrides: Value) -> Uuid {
        read_id(self.submit_post(&self.owner, overrides)).await
    }

    pub async fn create_live_post(&self, overrides: Value) -> Uuid {
        self.create_live_post_as(&self.owner, overrides).await
    }

    pub async fn create_live_post_as(&self, owner: &TestUser, overrides: Value) -> Uuid {
        let id = read_id(self.submit_post(owner, overrides)).await;
        self.decide(id, "approve", 1).expect_success().await;
        id
    }

    pub fn edit_post(&self, id: Uuid, overrides: Value) -> TestRequest {
        self.owner
            .put(&format!("/posts/{id}"))
            .json(&self.build_post(overrides))
    }

    pub fn decide(&self, id: Uuid, action: &str, revision: i32) -> TestRequest {
        let reason = ["reject", "hide"]
            .contains(&action)
            .then_some("The price is unclear");
        self.moderator
            .post(&format!("/moderation/posts/{id}/decisions"))
            .json(&json!({ "action": action, "revision": revision, "reason": reason }))
    }

    /// Reports the post once from each of `count` new accounts.
    pub async fn add_reports(&self, id: Uuid, count: usize) {
        for _ in 0..count {
            let reporter = self.app.sign_in(&Uuid::new_v4().to_string()).await;
            report_post(&reporter, id).expect_success().await;
        }
    }

    pub async fn upload_image(&self) -> Uuid {
        read_id(self.owner.post("/images").bytes(create_png().into())).await
    }

    pub fn count_stored_files(&self) -> usize {
        self.app.image_directory.path().read_dir().unwrap().count()
    }

    pub async fn list_owned_posts(&self) -> Vec<Value> {
        read_array(self.owner.get("/business"), "posts").await
    }

    pub async fn get_owned_post(&self, id: Uuid) -> Value {
        let posts = self.list_owned_posts().await;
        posts
            .into_iter()
            .find(|post| post["id"] == json!(id))
            .unwrap()
    }

    /// Returns the ids that the resident sees with `query` appended to [`NEARBY_PATH`].
    pub async fn list_nearby_ids(&self, query: &str) -> Vec<Uuid> {
        let posts = read_array(self.resident.get(&format!("{NEARBY_PATH}{query}")), "posts").await;
        posts.iter().map(parse_id).collect()
    }
}

pub fn build_business(overrides: Value) -> Value {
    let business = json!({
        "name": "Tilkut Mithai Ghar",
        "category": "food",
        "phone": "98765 43210",
        "locationLabel": "Gomti Nagar, Lucknow",
        "lat": 26.85,
        "lon": 81.0,
    });
    merge_fields(business, overrides)
}

/// Signs in an account with a business and the posting rules accepted.
pub async fn create_owner(app: &TestApp, subject: &str, overrides: Value) -> TestUser {
    let owner = app.sign_in(subject).await;
    owner
        .put("/business")
        .json(&build_business(overrides))
        .expect_success()
        .await;
    owner
        .put("/business/rules-acceptance")
        .expect_success()
        .await;
    owner
}

pub fn report_post(reporter: &TestUser, id: Uuid) -> TestRequest {
    reporter
        .post(&format!("/posts/{id}/reports"))
        .json(&json!({ "reason": "spam" }))
}

pub fn create_png() -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    DynamicImage::new_rgb8(16, 16)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    png.into_inner()
}

pub fn parse_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}

pub async fn read_id(request: TestRequest) -> Uuid {
    parse_id(&request.expect_success().await.json())
}

pub async fn read_array(request: TestRequest, field: &str) -> Vec<Value> {
    let body: Value = request.expect_success().await.json();
    body[field].as_array().unwrap().clone()
}

pub fn merge_fields(mut object: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        object[name] = value.clone();
    }
    object
}
