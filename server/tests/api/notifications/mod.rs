mod breaking_stories;
mod events;
mod notices;
mod subscriptions;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestUser};

const PUSH_TOKEN: Uuid = Uuid::from_u128(1);

async fn set_preferences(user: &TestUser, breaking: bool, events: bool) {
    let preferences = json!({ "breaking": breaking, "dailyBrief": false, "briefTime": "07:30", "events": events });
    user.put("/me/notification-preferences")
        .json(&preferences)
        .expect_success()
        .await;
}

async fn register_installation(user: &TestUser, city: &str) {
    let installation = json!({ "pushToken": PUSH_TOKEN, "city": city, "state": "Uttar Pradesh" });
    user.put("/sessions/current/installation")
        .json(&installation)
        .expect_success()
        .await;
}

/// Signs in a resident of `city` who opted in to every notification.
pub async fn sign_in_subscriber(app: &TestApp, subject: &str, city: &str) -> TestUser {
    let user = app.sign_in(subject).await;
    set_preferences(&user, true, true).await;
    register_installation(&user, city).await;
    user
}

/// Returns `field` of each notification in the response's list `kind`.
async fn poll_field(user: &TestUser, language: &str, kind: &str, field: &str) -> Vec<String> {
    let batch: Value = user
        .get(&format!("/notifications?language={language}"))
        .expect_success()
        .await
        .json();
    batch[kind]
        .as_array()
        .unwrap()
        .iter()
        .map(|notification| notification[field].as_str().unwrap().to_owned())
        .collect()
}

async fn poll_notices(user: &TestUser) -> Vec<String> {
    poll_field(user, "en", "notices", "text").await
}

fn build_notice(text: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "city": "Lucknow", "state": "Uttar Pradesh", "textEn": text, "durationHours": 6 })
}

/// Sends a notice to Lucknow and returns its id.
pub async fn send_notice(moderator: &TestUser, text: &str) -> String {
    let notice = build_notice(text);
    moderator
        .post("/moderation/notices")
        .json(&notice)
        .expect_success()
        .await;
    notice["id"].as_str().unwrap().to_owned()
}
