//! Loads posts with their business, and decides who may see and change one.

use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::content::{Category, PostContent, PostKind};
use super::status::{PostAction, PostStatus};
use crate::accounts::{CurrentAccount, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::geo::Point;

pub struct PostRecord {
    pub id: Uuid,
    pub content: PostContent,
    pub point: Point,
    /// The status at the time of loading, with expiry applied.
    pub status: PostStatus,
    pub status_reason: Option<String>,
    pub is_auto_hidden: bool,
    pub revision: i32,
    pub is_restored_revision: bool,
    pub view_count: i64,
    /// The open reports on the current revision.
    pub open_report_count: i64,
    pub updated_at: DateTime<Utc>,
    pub business_id: Uuid,
    pub business_name: String,
    pub phone: String,
    pub owner_id: Uuid,
}

impl PostRecord {
    /// Fails with 410 for a post that residents may have seen in a list, else with 404.
    pub fn check_live(&self) -> ApiResult<()> {
        let (code, detail) = match self.status {
            PostStatus::Live => return Ok(()),
            PostStatus::Pending | PostStatus::Rejected => return Err(ApiError::not_found("post")),
            PostStatus::Expired => (ErrorCode::PostExpired, "the post has expired"),
            PostStatus::Hidden => (ErrorCode::PostHidden, "the post is hidden"),
            PostStatus::Paused => (ErrorCode::PostPaused, "the post is paused"),
        };
        Err(ApiError::new(StatusCode::GONE, code, detail))
    }

    pub fn check_visible_to(&self, account: CurrentAccount) -> ApiResult<()> {
        if account.id == self.owner_id || account.role == Role::Moderator {
            return Ok(());
        }
        self.check_live()
    }

    /// Fails with 409 if the current status does not allow `action`.
    pub fn get_next_status(&self, action: PostAction) -> ApiResult<PostStatus> {
        self.status.apply_action(action).ok_or_else(|| {
            let detail = format!("status {:?} does not allow action {action:?}", self.status);
            ApiError::conflict(ErrorCode::InvalidTransition, detail)
        })
    }
}

/// Returns the posts that exist, in the order of `ids`.
pub async fn load_posts(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<PostRecord>> {
    sqlx::query!(
        r#"SELECT p.id, p.kind AS "kind: PostKind", p.category AS "category: Category", p.title,
            p.description, p.address, p.image_id, p.starts_at, p.ends_at, p.lat, p.lon, p.radius_km,
            p.status AS "status: PostStatus", p.status_reason, p.is_auto_hidden, p.revision,
            p.restored_revision, p.updated_at, p.business_id, b.name AS business_name, b.phone, b.owner_id,
            p.folded_view_count + (SELECT count(*) FROM post_views WHERE post_id = p.id) AS "view_count!",
            (SELECT count(*) FROM post_reports WHERE post_id = p.id AND revision = p.revision AND is_open)
                AS "open_report_count!"
        FROM posts p JOIN businesses b ON b.id = p.business_id
        WHERE p.id = ANY($1)
        ORDER BY array_position($1, p.id)"#,
        ids,
    )
    .map(|row| PostRecord {
        id: row.id,
        content: PostContent {
            kind: row.kind,
            category: row.category,
            title: row.title,
            description: row.description,
            address: row.address,
            starts_at: row.starts_at,
            ends_at: row.ends_at,
            radius_km: row.radius_km,
            image_id: row.image_id,
        },
        point: Point { lat: row.lat, lon: row.lon },
        status: row.status.apply_expiry(row.ends_at, now),
        status_reason: row.status_reason,
        is_auto_hidden: row.is_auto_hidden,
        revision: row.revision,
        is_restored_revision: row.restored_revision == Some(row.revision),
        view_count: row.view_count,
        open_report_count: row.open_report_count,
        updated_at: row.updated_at,
        business_id: row.business_id,
        business_name: row.business_name,
        phone: row.phone,
        owner_id: row.owner_id,
    })
    .fetch_all(executor)
    .await
}

pub async fn load_post(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<PostRecord> {
    load_posts(executor, &[id], now)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("post"))
}

/// Locks the post until `transaction` ends. Loading is a second statement, so that its snapshot
/// includes the reports of the previous lock holder.
pub async fn lock_post(
    transaction: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<PostRecord> {
    sqlx::query!("SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE", id)
        .execute(&mut *transaction)
        .await?;
    load_post(transaction, id, now).await
}

pub struct LiveEvent {
    pub id: Uuid,
    pub title: String,
    pub business_name: String,
    pub address: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

/// Returns the posts among `ids` that are live events, in the order of `ids`.
pub async fn load_live_events(
    pool: &PgPool,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<LiveEvent>> {
    let posts = load_posts(pool, ids, now).await?;
    Ok(posts
        .into_iter()
        .filter(|post| post.status == PostStatus::Live && post.content.kind == PostKind::Event)
        .map(|post| LiveEvent {
            id: post.id,
            title: post.content.title,
            business_name: post.business_name,
            address: post.content.address,
            starts_at: post.content.starts_at,
            ends_at: post.content.ends_at,
        })
        .collect())
}
