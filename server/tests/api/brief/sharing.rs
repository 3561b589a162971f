use std::future::IntoFuture;

use aaspaas_server::brief::prune_briefs;
use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::BriefApp;

#[sqlx::test]
async fn fifty_residents_on_two_replicas_cause_one_call(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    let replica = app.start_replica().await;
    let mut requests = Vec::new();
    for index in 0..50 {
        let server = if index % 2 == 0 { &**app } else { &replica };
        let user = server.sign_in(&format!("resident-{index}")).await;
        let request = user.post("/brief").json(&app.build_body(json!({})));
        requests.push(request.expect_success().into_future());
    }

    let responses = join_all(requests).await;

    let brief: Value = responses[0].json();
    for response in &responses {
        response.assert_json(&brief);
    }
    assert_eq!(app.list_calls().await.len(), 1);
}

#[sqlx::test]
async fn each_different_request_makes_its_own_call(pool: PgPool) {
    let app = BriefApp::start(pool).await;

    for fields in [
        json!({}),
        json!({ "language": "hi" }),
        json!({ "regenerationIndex": 1 }),
        json!({ "temperatureUnit": "fahrenheit" }),
        json!({ "headlineIds": [app.headline_ids[0]] }),
    ] {
        app.create_brief(fields).await;
    }

    assert_eq!(app.list_calls().await.len(), 5);
}

#[sqlx::test]
async fn brief_is_shared_until_05_00_ist(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    let first = app.create_brief(json!({})).await;

    app.clock.set("2027-01-12T04:59:59+05:30".parse().unwrap());
    assert_eq!(app.create_brief(json!({})).await["id"], first["id"]);
    app.clock.advance(TimeDelta::seconds(1));
    assert_ne!(app.create_brief(json!({})).await["id"], first["id"]);
}

#[sqlx::test]
async fn lease_of_a_stopped_replica_is_taken_over(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    app.create_brief(json!({})).await;
    let revert_to_lease = sqlx::query("UPDATE briefs SET content = NULL");
    revert_to_lease.execute(&app.state.pool).await.unwrap();
    app.clock.advance(TimeDelta::seconds(16));

    app.request_brief(json!({})).await.assert_status_ok();
}

#[sqlx::test]
async fn briefs_are_pruned_after_two_days(pool: PgPool) {
    let app = BriefApp::start(pool).await;
    app.create_brief(json!({})).await;
    app.clock.advance(TimeDelta::hours(49));
    app.create_brief(json!({})).await;

    prune_briefs(app.state.clone()).await.unwrap();

    assert_eq!(app.count_briefs().await, 1);
}
