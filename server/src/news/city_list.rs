//! One city's recent headlines in one language, prepared for neighbourhood matching.

use std::hash::{Hash, Hasher};

use chrono::{DateTime, SubsecRound, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::relevance::{NeighbourhoodMatcher, PreparedHeadline};
use super::topic::Topic;
use super::{HeadlineId, MAX_HEADLINE_AGE};
use crate::compute;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::places::City;
use crate::text::AnalyzedText;

pub const MAX_RESPONSE_HEADLINE_COUNT: usize = 200;
/// Bounds the memory of a list and the cost of matching a label against it.
const MAX_LIST_LENGTH: i64 = 5000;

#[derive(Debug, Clone, Copy)]
pub struct ListKey {
    pub city: &'static City,
    pub language: Language,
}

impl ListKey {
    fn to_columns(self) -> (&'static str, &'static str, &'static str) {
        (self.city.name, self.city.state, self.language.as_str())
    }
}

impl PartialEq for ListKey {
    fn eq(&self, other: &Self) -> bool {
        self.to_columns() == other.to_columns()
    }
}

impl Eq for ListKey {}

impl Hash for ListKey {
    fn hash<H: Hasher>(&self, hasher: &mut H) {
        self.to_columns().hash(hasher);
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
#[schema(as = HeadlineScope)]
pub enum Scope {
    Neighbourhood,
    City,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Headline {
    id: HeadlineId,
    title: Box<str>,
    link: Box<str>,
    source_name: Box<str>,
    pub published_at: DateTime<Utc>,
    scope: Scope,
    language: Language,
    /// Equal for reports of one event.
    #[schema(required)]
    story_id: Option<HeadlineId>,
    /// The kind of disruption that the headline reports.
    #[schema(required)]
    topic: Option<Topic>,
}

pub struct CityList {
    city: &'static City,
    /// Newest first, all with the city scope.
    entries: Vec<(Headline, PreparedHeadline)>,
}

impl CityList {
    pub async fn load(pool: &PgPool, key: ListKey, now: DateTime<Utc>) -> ApiResult<Self> {
        let (city, state, language) = key.to_columns();
        let rows = sqlx::query!(
            r#"SELECT id, story_id, title, summary, link, source_name, topic AS "topic: Topic",
                      headlines.published_at
               FROM headline_cities JOIN headlines ON id = headline_id
               WHERE (city, state, headline_cities.language) = ($1, $2, $3)
                 AND headline_cities.published_at > $4
               ORDER BY headline_cities.published_at DESC, id
               LIMIT $5"#,
            city,
            state,
            language,
            now - MAX_HEADLINE_AGE,
            MAX_LIST_LENGTH,
        )
        .fetch_all(pool)
        .await?;

        let entries = rows.into_iter().map(move |row| {
            let prepared = PreparedHeadline::new(&AnalyzedText::new(&row.title, &row.summary));
            // Copied, so that no long-lived string pins a page that the rows have used.
            let headline = Headline {
                id: HeadlineId(row.id),
                title: row.title.as_str().into(),
                link: row.link.as_str().into(),
                source_name: row.source_name.as_str().into(),
                published_at: row.published_at.trunc_subsecs(0),
                scope: Scope::City,
                language: key.language,
                story_id: row.story_id.map(HeadlineId),
                topic: row.topic,
            };
            (headline, prepared)
        });
        let entries = compute::spawn_task(|| entries.collect()).await;
        Ok(Self {
            city: key.city,
            entries: entries.map_err(ApiError::internal)?,
        })
    }

    pub fn count_bytes(&self) -> usize {
        let heap_sizes = self.entries.iter().map(|(headline, prepared)| {
            let text_size = headline.title.len() + headline.link.len() + headline.source_name.len();
            text_size + prepared.count_heap_bytes()
        });
        size_of_val(self.entries.as_slice()) + heap_sizes.sum::<usize>()
    }

    /// Returns at most [`MAX_RESPONSE_HEADLINE_COUNT`] headlines, newest first. When more match,
    /// those in the neighbourhood `label` are kept first.
    pub fn select_headlines(&self, label: &str, now: DateTime<Utc>) -> Vec<Headline> {
        let oldest_allowed = now - MAX_HEADLINE_AGE;
        let matcher = NeighbourhoodMatcher::new(label, self.city);
        let mut candidates: Vec<(usize, &Headline, bool)> = (self.entries.iter().enumerate())
            .take_while(|(_, (headline, _))| headline.published_at > oldest_allowed)
            .map(|(index, (headline, prepared))| (index, headline, matcher.is_match(prepared)))
            .collect();
        candidates.sort_by_key(|&(_, _, is_in_neighbourhood)| !is_in_neighbourhood);
        candidates.truncate(MAX_RESPONSE_HEADLINE_COUNT);
        candidates.sort_by_key(|&(index, ..)| index);
        candidates
            .into_iter()
            .map(|(_, headline, is_in_neighbourhood)| Headline {
                scope: if is_in_neighbourhood {
                    Scope::Neighbourhood
                } else {
                    Scope::City
                },
                ..headline.clone()
            })
            .collect()
    }
}

/// Returns a number that grows whenever any list changes.
pub async fn load_total_revision(pool: &PgPool) -> sqlx::Result<i64> {
    let total = sqlx::query_scalar!("SELECT sum(revision)::bigint FROM headline_lists")
        .fetch_one(pool)
        .await?;
    Ok(total.unwrap_or_default())
}

/// Returns a number that grows whenever the list changes.
pub async fn load_revision(pool: &PgPool, key: ListKey) -> sqlx::Result<i64> {
    let (city, state, language) = key.to_columns();
    let revision = sqlx::query_scalar!(
        "SELECT revision FROM headline_lists WHERE (city, state, language) = ($1, $2, $3)",
        city,
        state,
        language,
    )
    .fetch_optional(pool)
    .await?;
    Ok(revision.unwrap_or_default())
}
