//! Storage of headlines.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::catalog::Feed;
use super::ingest::NewHeadline;
use super::topic::Topic;
use super::{HeadlineId, MAX_HEADLINE_AGE};
use crate::language::Language;
use crate::state::AppState;

/// A stored headline, independent of any city.
#[derive(Debug, Clone)]
pub struct StoredHeadline {
    pub id: HeadlineId,
    pub title: String,
    /// Plain text, possibly empty.
    pub summary: String,
    pub link: String,
    pub source_name: String,
    pub language: Language,
    pub topic: Option<Topic>,
    pub published_at: DateTime<Utc>,
}

/// Returns the headlines with these `ids`, in the order of `ids`. An id that is unknown or older
/// than [`MAX_HEADLINE_AGE`] is left out.
pub async fn load_headlines(
    pool: &PgPool,
    ids: &[HeadlineId],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<StoredHeadline>> {
    sqlx::query_as!(
        StoredHeadline,
        r#"SELECT id, title, summary, link, source_name, language AS "language: Language",
                  topic AS "topic: Topic", published_at
           FROM headlines
           WHERE id = ANY($1) AND published_at > $2
           ORDER BY array_position($1, id)"#,
        ids as &[HeadlineId],
        now - MAX_HEADLINE_AGE,
    )
    .fetch_all(pool)
    .await
}

/// Stores `headlines` and flags their cities' lists for grouping. A known article keeps its id and
/// publication time. Returns the number of headlines that were added or revised.
pub(super) async fn store_headlines(
    connection: &mut PgConnection,
    feed: &Feed,
    mut headlines: Vec<NewHeadline>,
    now: DateTime<Utc>,
) -> sqlx::Result<u64> {
    if headlines.is_empty() {
        return Ok(0);
    }
    adopt_stored_ids(connection, &mut headlines).await?;
    remove_duplicates(&mut headlines);
    // Concurrent polls lock rows in the same order, so they cannot deadlock.
    headlines.sort_by_key(|headline| headline.id);

    let stored_count = upsert_headlines(connection, feed, &headlines, now).await?;
    insert_cities(connection, &headlines).await?;
    mark_lists_for_grouping(connection, &headlines).await?;
    Ok(stored_count)
}

/// Gives a headline whose link has changed the id under which its guid is stored.
async fn adopt_stored_ids(
    connection: &mut PgConnection,
    headlines: &mut [NewHeadline],
) -> sqlx::Result<()> {
    let guid_hashes: Vec<i64> = headlines
        .iter()
        .filter_map(|headline| headline.guid_hash)
        .collect();
    let stored_ids: HashMap<Option<i64>, HeadlineId> = sqlx::query!(
        "SELECT guid_hash, id FROM headlines WHERE guid_hash = ANY($1)",
        &guid_hashes
    )
    .map(|row| (row.guid_hash, HeadlineId(row.id)))
    .fetch_all(connection)
    .await?
    .into_iter()
    .collect();
    for headline in headlines {
        if let Some(&id) = stored_ids.get(&headline.guid_hash) {
            headline.id = id;
        }
    }
    Ok(())
}

fn remove_duplicates(headlines: &mut Vec<NewHeadline>) {
    let mut ids = HashSet::new();
    let mut guid_hashes = HashSet::new();
    headlines.retain(|headline| {
        ids.insert(headline.id)
            && headline
                .guid_hash
                .is_none_or(|hash| guid_hashes.insert(hash))
    });
}

fn collect_column<'a, T>(
    headlines: &'a [NewHeadline],
    get_value: fn(&'a NewHeadline) -> T,
) -> Vec<T> {
    headlines.iter().map(get_value).collect()
}

async fn upsert_headlines(
    connection: &mut PgConnection,
    feed: &Feed,
    headlines: &[NewHeadline],
    now: DateTime<Utc>,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "INSERT INTO headlines (feed_id, language, source_name, fetched_at,
                                id, guid_hash, title, summary, link, topic, published_at, expires_at)
         SELECT $1, $2, $3, $4, *
         FROM unnest($5::bigint[], $6::bigint[], $7::text[], $8::text[], $9::text[], $10::text[],
                     $11::timestamptz[], $12::timestamptz[])
         ON CONFLICT (id) DO UPDATE
         SET title = excluded.title, summary = excluded.summary, link = excluded.link,
             topic = excluded.topic
         WHERE headlines.feed_id = excluded.feed_id",
        feed.id,
        feed.language.as_str(),
        feed.publisher,
        now,
        &collect_column(headlines, |headline| headline.id.0),
        &collect_column(headlines, |headline| headline.guid_hash) as &[Option<i64>],
        &collect_column(headlines, |headline| headline.title.as_str()) as &[&str],
        &collect_column(headlines, |headline| headline.summary.as_str()) as &[&str],
        &collect_column(headlines, |headline| headline.link.as_str()) as &[&str],
        &collect_column(headlines, |headline| headline.topic) as &[Option<Topic>],
        &collect_column(headlines, |headline| headline.published_at),
        &collect_column(headlines, |headline| headline.expires_at),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

async fn insert_cities(
    connection: &mut PgConnection,
    headlines: &[NewHeadline],
) -> sqlx::Result<()> {
    let (ids, cities, states): (Vec<i64>, Vec<&str>, Vec<&str>) = headlines
        .iter()
        .flat_map(|headline| {
            headline
                .cities
                .iter()
                .map(|city| (headline.id.0, city.name, city.state))
        })
        .collect();
    sqlx::query!(
        "INSERT INTO headline_cities (headline_id, city, state, language, published_at)
         SELECT id, city, state, language, published_at
         FROM unnest($1::bigint[], $2::text[], $3::text[]) AS matches (id, city, state)
         JOIN headlines USING (id)
         WHERE id = ANY($1)
         ON CONFLICT DO NOTHING",
        &ids,
        &cities as &[&str],
        &states as &[&str],
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn mark_lists_for_grouping(
    connection: &mut PgConnection,
    headlines: &[NewHeadline],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO headline_lists (city, state, language)
         SELECT DISTINCT city, state, language FROM headline_cities WHERE headline_id = ANY($1)
         ORDER BY city, state, language
         ON CONFLICT (city, state, language) DO UPDATE SET needs_grouping = true",
        &collect_column(headlines, |headline| headline.id.0),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes expired headlines, and the state of feeds that no replica has polled for 30 days.
pub async fn prune_news(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    sqlx::query!("DELETE FROM headlines WHERE expires_at <= $1", now)
        .execute(&state.pool)
        .await?;
    sqlx::query!(
        "DELETE FROM feeds WHERE next_poll_at + interval '30 days' <= $1",
        now
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
