//! Assigns new headlines to stories, then publishes their list to all replicas.

use chrono::{DateTime, Utc};
use futures::future::try_join_all;
use sqlx::{PgConnection, PgPool};

use super::story::{Report, STORY_WINDOW, StoryIndex};
use crate::compute;
use crate::places::{City, Gazetteer};
use crate::text::AnalyzedText;

const WORKER_COUNT: usize = 4;

struct ListRow {
    city: String,
    state: String,
    language: String,
}

struct ReportRow {
    id: i64,
    story_id: Option<i64>,
    title: String,
    summary: String,
    source_name: String,
    published_at: DateTime<Utc>,
}

/// Groups every flagged list that no other process is working on. A story id never changes once
/// it is assigned.
pub async fn group_flagged_lists(pool: &PgPool) -> anyhow::Result<()> {
    let run_worker = async || {
        while group_next_list(pool).await? {}
        anyhow::Ok(())
    };
    try_join_all((0..WORKER_COUNT).map(|_| run_worker())).await?;
    Ok(())
}

/// Returns false when no flagged list is left.
async fn group_next_list(pool: &PgPool) -> anyhow::Result<bool> {
    let mut transaction = pool.begin().await?;
    let Some(list) = claim_list(&mut transaction).await? else {
        transaction.rollback().await?;
        return Ok(false);
    };
    // A city that has left the gazetteer cannot be requested, so its list needs no stories.
    if let Some(city) = Gazetteer::get().resolve_city(&list.city, Some(&list.state)) {
        let rows = load_reports(&mut transaction, &list).await?;
        let assignments = compute::spawn_task(|| assign_stories(rows, city)).await?;
        store_story_ids(&mut transaction, &list, assignments).await?;
    }
    transaction.commit().await?;
    Ok(true)
}

/// Locks one flagged list and advances its revision, which takes effect at commit.
async fn claim_list(connection: &mut PgConnection) -> sqlx::Result<Option<ListRow>> {
    sqlx::query_as!(
        ListRow,
        "UPDATE headline_lists SET needs_grouping = false, revision = revision + 1
         WHERE (city, state, language) = (
             SELECT city, state, language FROM headline_lists WHERE needs_grouping
             LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING city, state, language",
    )
    .fetch_optional(connection)
    .await
}

/// Returns the grouped reports that a new one can join, then the new reports, each oldest first.
async fn load_reports(
    connection: &mut PgConnection,
    list: &ListRow,
) -> sqlx::Result<Vec<ReportRow>> {
    sqlx::query_as!(
        ReportRow,
        "SELECT id, story_id, title, summary, source_name, headlines.published_at
         FROM headline_cities JOIN headlines ON id = headline_id
         WHERE (city, state, headline_cities.language) = ($1, $2, $3)
           AND headline_cities.published_at >= (
               SELECT min(published_at) - $4::interval FROM headline_cities
               WHERE (city, state, language) = ($1, $2, $3) AND story_id IS NULL
           )
         ORDER BY story_id IS NULL, headlines.published_at, id",
        list.city,
        list.state,
        list.language,
        STORY_WINDOW as _,
    )
    .fetch_all(connection)
    .await
}

/// Returns the headline id and story id of each row that has no story yet.
fn assign_stories(rows: Vec<ReportRow>, city: &'static City) -> Vec<(i64, i64)> {
    let mut index = StoryIndex::default();
    let mut assignments = Vec::new();
    for row in rows {
        let text = AnalyzedText::new(&row.title, &row.summary);
        let report = Report::new(&text, city, &row.source_name, row.published_at);
        let story_id = row.story_id.unwrap_or_else(|| {
            let story_id = index.find_story(&report).copied().unwrap_or(row.id);
            assignments.push((row.id, story_id));
            story_id
        });
        index.insert(report, story_id);
    }
    assignments
}

async fn store_story_ids(
    connection: &mut PgConnection,
    list: &ListRow,
    assignments: Vec<(i64, i64)>,
) -> sqlx::Result<()> {
    let (headline_ids, story_ids): (Vec<i64>, Vec<i64>) = assignments.into_iter().unzip();
    sqlx::query!(
        "UPDATE headline_cities SET story_id = assignments.story_id
         FROM unnest($1::bigint[], $2::bigint[]) AS assignments (id, story_id)
         WHERE (headline_id, city, state) = (id, $3, $4)",
        &headline_ids,
        &story_ids,
        list.city,
        list.state,
    )
    .execute(connection)
    .await?;
    Ok(())
}
