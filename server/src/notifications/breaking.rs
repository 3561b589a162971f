//! Automatic notifications for a safety or disruption story that two publishers report.

use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgPool, PgTransaction};

use super::outbox::lock_outbox;
use crate::state::AppState;
use crate::time::{get_ist_day_start, to_ist_date};

/// The most time between the two reports, and the greatest age of the later one.
const CONFIRMATION_WINDOW: TimeDelta = TimeDelta::hours(2);
/// Per city, language and IST day, so a resident gets at most this many.
const DAILY_LIMIT: i64 = 3;
const LIFETIME: TimeDelta = TimeDelta::hours(6);
/// Offsets from 00:00 IST. The rest of the day is quiet hours.
const DELIVERY_HOURS: Range<TimeDelta> = TimeDelta::hours(6)..TimeDelta::hours(22);

struct BreakingStory {
    story_id: i64,
    city: String,
    state: String,
    language: String,
    headline_id: i64,
    title: String,
    link: String,
    source_name: String,
}

/// Job: queues the confirmed stories, each once and within the daily limit.
pub async fn queue_breaking_stories(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let Some(expires_at) = compute_expiry(now) else {
        return Ok(());
    };
    for story in find_confirmed_stories(&state.pool, now).await? {
        let mut transaction = state.pool.begin().await?;
        lock_outbox(&mut transaction).await?;
        insert_within_limit(&mut transaction, &story, now..expires_at).await?;
        transaction.commit().await?;
    }
    Ok(())
}

/// Returns `None` in quiet hours. A notification expires when they begin, so a late poll shows none either.
fn compute_expiry(now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let day_start = get_ist_day_start(to_ist_date(now));
    DELIVERY_HOURS
        .contains(&(now - day_start))
        .then(|| (now + LIFETIME).min(day_start + DELIVERY_HOURS.end))
}

/// Returns the newest report with a topic of each confirmed story that is not queued yet, safety first.
async fn find_confirmed_stories(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<BreakingStory>> {
    sqlx::query_as!(
        BreakingStory,
        r#"SELECT story_id AS "story_id!", city, state, language, headline_id, title, link, source_name FROM (
            SELECT DISTINCT ON (listing.story_id, listing.city, listing.state)
                listing.story_id, listing.city, listing.state, listing.language, listing.headline_id,
                report.title, report.link, report.source_name, report.topic, report.published_at
            FROM headlines report
            JOIN headline_cities listing ON listing.headline_id = report.id
            JOIN headline_cities other_listing USING (city, state, story_id)
            JOIN headlines other_report ON other_report.id = other_listing.headline_id
            WHERE report.topic IS NOT NULL
                AND report.published_at >= $1::timestamptz - 2 * $2::interval
                AND other_listing.language = listing.language
                AND other_listing.published_at BETWEEN report.published_at - $2 AND report.published_at + $2
                AND greatest(report.published_at, other_listing.published_at) >= $1 - $2
                AND other_report.source_name <> report.source_name
            ORDER BY listing.story_id, listing.city, listing.state, report.published_at DESC
        ) story
        WHERE NOT EXISTS (
            SELECT FROM notifications
            WHERE (story_id, city, state) = (story.story_id, story.city, story.state)
        )
        ORDER BY topic = 'safety' DESC, published_at"#,
        now,
        CONFIRMATION_WINDOW as TimeDelta,
    )
    .fetch_all(pool)
    .await
}

/// The caller holds the outbox lock, which makes the count and the insert atomic across replicas.
async fn insert_within_limit(
    transaction: &mut PgTransaction<'_>,
    story: &BreakingStory,
    lifetime: Range<DateTime<Utc>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications
            (city, state, story_language, story_id, story_title, story_link, story_source_name,
            story_headline_id, created_at, expires_at)
        SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10
        WHERE $11 > (
            SELECT count(*) FROM notifications
            WHERE city = $1 AND state = $2 AND story_language = $3 AND created_at >= $12
        )
        ON CONFLICT ON CONSTRAINT notifications_story_key DO NOTHING",
        story.city,
        story.state,
        story.language,
        story.story_id,
        story.title,
        story.link,
        story.source_name,
        story.headline_id,
        lifetime.start,
        lifetime.end,
        DAILY_LIMIT,
        get_ist_day_start(to_ist_date(lifetime.start)),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_ist(time: &str) -> DateTime<Utc> {
        format!("2027-01-10T{time}:00+05:30").parse().unwrap()
    }

    #[test]
    fn nothing_is_queued_in_quiet_hours() {
        for time in ["22:00", "00:00", "05:59"] {
            assert_eq!(compute_expiry(parse_ist(time)), None, "{time}");
        }
    }

    #[test]
    fn story_expires_after_six_hours_or_when_quiet_hours_begin() {
        assert_eq!(compute_expiry(parse_ist("06:00")), Some(parse_ist("12:00")));
        assert_eq!(compute_expiry(parse_ist("21:59")), Some(parse_ist("22:00")));
    }
}
