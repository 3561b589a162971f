//! Runs `aaspaas-server import-directory` on the test's database.

use std::process::Output;

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tokio::process::Command;

use crate::directory::{build_entry, get_entries};
use crate::support::{TestApp, TestUser};

const SHEET: &str = include_str!("../fixtures/directory/sheet.csv");
const HOSPITALS: &str = include_str!("../fixtures/directory/hospitals.csv");
const OVERPASS: &str = include_str!("../fixtures/directory/overpass.geojson");

async fn run_import(pool: &PgPool, text: &str, options: &[&str]) -> Output {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, text).unwrap();
    Command::new(env!("CARGO_BIN_EXE_aaspaas-server"))
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .arg("import-directory")
        .arg(file.path())
        .args(options)
        .output()
        .await
        .unwrap()
}

/// Returns the report of a successful import.
async fn import_text(pool: &PgPool, text: &str) -> String {
    let output = run_import(pool, text, &[]).await;
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

async fn count_entries(pool: &PgPool) -> i64 {
    let query = sqlx::query_scalar("SELECT count(*) FROM directory_entries");
    query.fetch_one(pool).await.unwrap()
}

async fn get_police_entries(user: &TestUser) -> Vec<Value> {
    get_entries(user, "/moderation/directory?city=Lucknow&type=police").await
}

/// Imports `SHEET`, and returns a moderator and the path of its police station in Lucknow.
async fn prepare_imported_entry(pool: &PgPool) -> (TestUser, String) {
    import_text(pool, SHEET).await;
    let moderator = TestApp::start(pool.clone())
        .await
        .sign_in_moderator("meera")
        .await;
    let entries = get_police_entries(&moderator).await;
    let id = entries[0]["id"].as_str().unwrap();
    (moderator, format!("/moderation/directory/{id}"))
}

#[sqlx::test]
async fn repeating_imports_adds_and_updates_nothing(pool: PgPool) {
    for text in [SHEET, HOSPITALS, OVERPASS] {
        import_text(&pool, text).await;
    }

    for text in [SHEET, HOSPITALS, OVERPASS] {
        let report = import_text(&pool, text).await;
        assert!(report.contains("0 added, 0 updated"), "{report}");
    }
    assert_eq!(count_entries(&pool).await, 11);
}

#[sqlx::test]
async fn changed_number_updates_the_entry(pool: PgPool) {
    let (moderator, _) = prepare_imported_entry(&pool).await;

    import_text(&pool, &SHEET.replace("0000101", "0000199")).await;

    let entries = get_police_entries(&moderator).await;
    assert_eq!(entries.len(), 1);
    assert_eq!(entries[0]["phone"], "+915220000199");
}

#[sqlx::test]
async fn dry_run_reports_and_stores_nothing(pool: PgPool) {
    let output = run_import(&pool, SHEET, &["--dry-run"]).await;

    assert!(output.stdout.starts_with(b"5 added"));
    assert_eq!(count_entries(&pool).await, 0);
}

#[sqlx::test]
async fn report_gives_the_reason_for_each_skipped_row(pool: PgPool) {
    let report = import_text(&pool, OVERPASS).await;

    assert!(report.contains("feature 3: skipped: the name is missing"));
    assert!(report.contains("feature 4: skipped: the geometry is missing or outside India"));
}

#[sqlx::test]
async fn entry_that_a_moderator_renamed_and_moved_is_kept(pool: PgPool) {
    let (moderator, path) = prepare_imported_entry(&pool).await;
    for name in ["First correction", "Second correction"] {
        moderator
            .put(&path)
            .json(&build_entry(name))
            .expect_success()
            .await;
    }
    let expected = get_police_entries(&moderator).await;

    import_text(&pool, SHEET).await;

    assert_eq!(get_police_entries(&moderator).await, expected);
}

#[sqlx::test]
async fn entry_that_a_moderator_checked_is_kept(pool: PgPool) {
    let (moderator, path) = prepare_imported_entry(&pool).await;
    moderator.post(&format!("{path}/check")).await;

    import_text(&pool, &SHEET.replace("0000101", "0000199")).await;

    assert_eq!(
        get_police_entries(&moderator).await[0]["phone"],
        "+915220000101"
    );
}

#[sqlx::test]
async fn entry_that_a_moderator_deleted_stays_deleted(pool: PgPool) {
    let (moderator, path) = prepare_imported_entry(&pool).await;
    moderator.delete(&path).await;

    import_text(&pool, SHEET).await;

    assert!(get_police_entries(&moderator).await.is_empty());
}

#[sqlx::test]
async fn failure_in_a_later_batch_stores_nothing(pool: PgPool) {
    let constraint = "ALTER TABLE directory_entries ADD CHECK (name <> 'Post 5001')";
    sqlx::query(constraint).execute(&pool).await.unwrap();
    let lines = (1..=5001).map(|number| format!("police,Post {number},100,Pune,,\n"));
    let text = format!("{SHEET}{}", lines.collect::<String>());

    let output = run_import(&pool, &text, &[]).await;

    assert!(!output.status.success());
    assert_eq!(count_entries(&pool).await, 0);
}

#[sqlx::test]
async fn unknown_format_fails_and_names_the_missing_columns(pool: PgPool) {
    let output = run_import(&pool, "name,phone,city\nTown Post,100,Pune", &[]).await;

    assert!(!output.status.success());
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(
        message.contains("missing columns: type, lat, lon"),
        "{message}"
    );
}
