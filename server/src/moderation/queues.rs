//! The route for the review queues.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::decisions::DecisionAction;
use super::reports::ReportReason;
use crate::accounts::Moderator;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::posts::{ManagedPost, load_posts};
use crate::state::AppState;

const PAGE_SIZE: i64 = 20;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_review_queue))
}

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum ReviewQueue {
    /// New and edited posts, oldest first.
    Pending,
    /// Automatically hidden posts, then live and paused posts with open reports.
    Reported,
    /// Posts that a moderator hid.
    Hidden,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct QueueQuery {
    #[param(inline)]
    queue: ReviewQueue,
    /// The `nextOffset` of the previous page.
    #[param(maximum = 65535)]
    offset: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReviewPage {
    items: Vec<ReviewItem>,
    counts: QueueCounts,
    /// Null on the last page.
    #[schema(required)]
    next_offset: Option<i64>,
}

#[derive(Serialize, ToSchema)]
struct QueueCounts {
    pending: i64,
    reported: i64,
    hidden: i64,
}

#[derive(Serialize, ToSchema)]
struct ReviewItem {
    post: ManagedPost,
    /// The reports on every revision, newest revision first.
    reports: Vec<ReportGroup>,
    /// The decisions on every revision, newest first.
    decisions: Vec<PastDecision>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportGroup {
    #[serde(skip)]
    post_id: Uuid,
    revision: i32,
    reason: ReportReason,
    is_open: bool,
    count: i64,
    last_reported_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PastDecision {
    #[serde(skip)]
    post_id: Uuid,
    revision: i32,
    action: DecisionAction,
    /// The post's title at that revision.
    #[schema(required)]
    post_title: Option<String>,
    #[schema(required)]
    reason: Option<String>,
    created_at: DateTime<Utc>,
}

/// Lists one queue with each post's history. Ended posts and the caller's own are omitted.
#[utoipa::path(get, path = "/moderation/posts", tag = "moderation", params(QueueQuery),
    responses(
        (status = OK, description = "One page, and the length of every queue", body = ReviewPage),
        (status = FORBIDDEN, description = "The caller is not a moderator"),
    ))]
async fn list_review_queue(
    State(state): State<AppState>,
    moderator: Moderator,
    Query(query): Query<QueueQuery>,
) -> ApiResult<Json<ReviewPage>> {
    let now = state.clock.now();
    let offset = i64::from(query.offset.unwrap_or_default());
    // With OR in place of UNION ALL, PostgreSQL searches the whole array again for every row.
    let row = sqlx::query!(
        r#"WITH queued AS (
            SELECT id, is_auto_hidden, updated_at,
                CASE WHEN status IN ('live', 'paused') OR is_auto_hidden THEN 'reported' ELSE status::text END AS queue
            FROM (
                SELECT * FROM posts WHERE status IN ('pending', 'hidden')
                UNION ALL
                SELECT * FROM posts
                WHERE status IN ('live', 'paused') AND id = ANY(ARRAY(SELECT post_id FROM post_reports WHERE is_open))
            ) candidates
            WHERE ends_at > $1
                AND business_id IS DISTINCT FROM (SELECT id FROM businesses WHERE owner_id = $2)
        )
        SELECT count(*) FILTER (WHERE queue = 'pending') AS "pending!",
            count(*) FILTER (WHERE queue = 'reported') AS "reported!",
            count(*) FILTER (WHERE queue = 'hidden') AS "hidden!",
            count(*) FILTER (WHERE queue = $3) AS "length!",
            ARRAY(
                SELECT id FROM queued WHERE queue = $3
                ORDER BY is_auto_hidden DESC, updated_at, id OFFSET $4 LIMIT $5
            ) AS "post_ids!"
        FROM queued"#,
        now,
        moderator.id,
        query.queue as ReviewQueue,
        offset,
        PAGE_SIZE,
    )
    .fetch_one(&state.pool)
    .await?;

    Ok(Json(ReviewPage {
        items: load_items(&state.pool, &row.post_ids, now).await?,
        counts: QueueCounts {
            pending: row.pending,
            reported: row.reported,
            hidden: row.hidden,
        },
        next_offset: Some(offset + PAGE_SIZE).filter(|next_offset| *next_offset < row.length),
    }))
}

async fn load_items(
    pool: &PgPool,
    post_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ReviewItem>> {
    let posts = load_posts(pool, post_ids, now).await?;
    let mut reports = sqlx::query_as!(
        ReportGroup,
        r#"SELECT post_id, revision, reason AS "reason: ReportReason", is_open, count(*) AS "count!",
            max(created_at) AS "last_reported_at!"
        FROM post_reports WHERE post_id = ANY($1)
        GROUP BY post_id, revision, reason, is_open
        ORDER BY revision DESC, count(*) DESC, reason, is_open"#,
        post_ids,
    )
    .fetch_all(pool)
    .await?;
    let mut decisions = sqlx::query_as!(
        PastDecision,
        r#"SELECT post_id, revision, action AS "action: DecisionAction", post_title, reason, created_at
        FROM moderation_decisions WHERE post_id = ANY($1) ORDER BY id DESC"#,
        post_ids,
    )
    .fetch_all(pool)
    .await?;

    Ok(posts
        .into_iter()
        .map(|post| ReviewItem {
            reports: reports
                .extract_if(.., |group| group.post_id == post.id)
                .collect(),
            decisions: decisions
                .extract_if(.., |decision| decision.post_id == post.id)
                .collect(),
            post: post.into(),
        })
        .collect())
}
