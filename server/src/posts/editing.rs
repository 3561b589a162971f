//! Routes with which an owner creates, edits, pauses, resumes and deletes a post.

use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::businesses::{Business, build_missing_business_error, lock_business};
use super::content::{Category, PostContent, PostInput, PostKind};
use super::images::{check_image_available, discard_image};
use super::records::{PostRecord, load_post, lock_post};
use super::responses::ManagedPost;
use super::status::{PostAction, PostStatus};
use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::validation::Validator;

/// Bounds the owner's list, which is not paged.
const MAX_POSTS_PER_BUSINESS: i64 = 100;
const IDEMPOTENCY_KEY_LENGTH: RangeInclusive<usize> = 1..=64;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_post))
        .routes(routes!(update_post, delete_post))
        .routes(routes!(pause_post))
        .routes(routes!(resume_post))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewPost {
    /// Identifies the draft. A repeated key returns the same post, edited if `post` has changed.
    #[schema(min_length = 1, max_length = 64)]
    idempotency_key: String,
    post: PostInput,
}

/// Submits a post for review, at the location of the caller's business.
#[utoipa::path(post, path = "/posts", tag = "posts", request_body = NewPost,
    responses(
        (status = CREATED, description = "The post", body = ManagedPost),
        (status = FORBIDDEN, description = "The caller has no business or has not accepted the posting rules"),
        (status = CONFLICT, description = "The business has the maximum number of posts"),
    ))]
async fn create_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Json(request): Json<NewPost>,
) -> ApiResult<(StatusCode, Json<ManagedPost>)> {
    let now = state.clock.now();
    let mut validator = Validator::default();
    let key = validator.check_text(
        "idempotencyKey",
        &request.idempotency_key,
        IDEMPOTENCY_KEY_LENGTH,
    );
    validator.finish()?;
    let content = request.post.validate(now)?;

    let mut transaction = state.pool.begin().await?;
    let business = lock_business(&mut transaction, account.id)
        .await?
        .ok_or_else(build_missing_business_error)?;
    let existing_id = sqlx::query_scalar!(
        "SELECT id FROM posts WHERE business_id = $1 AND idempotency_key = $2",
        business.id,
        key
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let (id, replaced_image_id) = match existing_id {
        Some(id) => (
            id,
            repeat_creation(&mut transaction, id, &content, now).await?,
        ),
        None => {
            check_can_post(&mut transaction, &business).await?;
            check_image_available(&mut transaction, content.image_id, account.id).await?;
            (
                insert_post(&mut transaction, &business, &key, &content, now).await?,
                None,
            )
        }
    };
    let post = load_post(&mut *transaction, id, now).await?;
    transaction.commit().await?;
    discard_image(&state, replaced_image_id).await;
    Ok((StatusCode::CREATED, Json(post.into())))
}

/// Replaces a post's content and returns it to review.
#[utoipa::path(put, path = "/posts/{id}", tag = "posts", params(("id" = Uuid, Path)), request_body = PostInput,
    responses((status = OK, description = "The pending post", body = ManagedPost)))]
async fn update_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
    Json(input): Json<PostInput>,
) -> ApiResult<Json<ManagedPost>> {
    let now = state.clock.now();
    let content = input.validate(now)?;
    let mut transaction = state.pool.begin().await?;
    let post = lock_own_post(&mut transaction, id, account, now).await?;
    let replaced_image_id = edit_post(&mut transaction, &post, &content, now).await?;
    let post = load_post(&mut *transaction, id, now).await?;
    transaction.commit().await?;
    discard_image(&state, replaced_image_id).await;
    Ok(Json(post.into()))
}

/// Deletes a post and its image. Its moderation decisions stay in the audit log.
#[utoipa::path(delete, path = "/posts/{id}", tag = "posts", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The post is deleted")))]
async fn delete_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let image_id = sqlx::query_scalar!(
        "DELETE FROM posts p USING businesses b
        WHERE p.id = $1 AND b.id = p.business_id AND b.owner_id = $2 RETURNING p.image_id",
        id,
        account.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("post"))?;
    discard_image(&state, image_id).await;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a live post from residents' lists until it is resumed.
#[utoipa::path(post, path = "/posts/{id}/pause", tag = "posts", params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The paused post", body = ManagedPost),
        (status = CONFLICT, description = "The post is not live"),
    ))]
async fn pause_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ManagedPost>> {
    apply_owner_action(&state, account, id, PostAction::Pause)
        .await
        .map(Json)
}

/// Makes a paused post live again, without a review.
#[utoipa::path(post, path = "/posts/{id}/resume", tag = "posts", params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The live post", body = ManagedPost),
        (status = CONFLICT, description = "The post is not paused"),
    ))]
async fn resume_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ManagedPost>> {
    apply_owner_action(&state, account, id, PostAction::Resume)
        .await
        .map(Json)
}

async fn apply_owner_action(
    state: &AppState,
    account: CurrentAccount,
    id: Uuid,
    action: PostAction,
) -> ApiResult<ManagedPost> {
    let mut transaction = state.pool.begin().await?;
    let mut post = lock_own_post(&mut transaction, id, account, state.clock.now()).await?;
    post.status = post.get_next_status(action)?;
    sqlx::query!(
        "UPDATE posts SET status = $2 WHERE id = $1",
        id,
        post.status as PostStatus
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(post.into())
}

/// Fails with 404 for another account's post, which does not reveal that it exists.
async fn lock_own_post(
    transaction: &mut PgConnection,
    id: Uuid,
    account: CurrentAccount,
    now: DateTime<Utc>,
) -> ApiResult<PostRecord> {
    let post = lock_post(transaction, id, now).await?;
    if post.owner_id != account.id {
        return Err(ApiError::not_found("post"));
    }
    Ok(post)
}

async fn check_can_post(transaction: &mut PgConnection, business: &Business) -> ApiResult<()> {
    if !business.has_accepted_rules {
        return Err(ApiError::new(
            StatusCode::FORBIDDEN,
            ErrorCode::RulesNotAccepted,
            "the posting rules are not accepted",
        ));
    }
    let post_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM posts WHERE business_id = $1"#,
        business.id
    )
    .fetch_one(transaction)
    .await?;
    if post_count >= MAX_POSTS_PER_BUSINESS {
        return Err(ApiError::conflict(
            ErrorCode::PostLimitReached,
            format!("a business may have at most {MAX_POSTS_PER_BUSINESS} posts"),
        ));
    }
    Ok(())
}

async fn insert_post(
    transaction: &mut PgConnection,
    business: &Business,
    idempotency_key: &str,
    content: &PostContent,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO posts (business_id, idempotency_key, lat, lon, kind, category, title, description,
            address, image_id, starts_at, ends_at, radius_km, created_at, updated_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $14) RETURNING id",
        business.id,
        idempotency_key,
        business.lat,
        business.lon,
        content.kind as PostKind,
        content.category as Category,
        content.title,
        content.description,
        content.address,
        content.image_id,
        content.starts_at,
        content.ends_at,
        content.radius_km,
        now,
    )
    .fetch_one(transaction)
    .await
}

/// An owner whose first response was lost may change the draft before retrying, so different
/// content is an edit. Returns the id of the image that it replaced.
async fn repeat_creation(
    transaction: &mut PgConnection,
    id: Uuid,
    content: &PostContent,
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    let post = lock_post(transaction, id, now).await?;
    if post.content == *content {
        return Ok(None);
    }
    edit_post(transaction, &post, content, now).await
}

/// Stores `content` as a new revision of the locked `post`. Returns the id of the image that it replaced.
async fn edit_post(
    transaction: &mut PgConnection,
    post: &PostRecord,
    content: &PostContent,
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    let is_image_changed = content.image_id != post.content.image_id;
    if is_image_changed {
        check_image_available(transaction, content.image_id, post.owner_id).await?;
    }
    sqlx::query!(
        "UPDATE posts SET status = $2, kind = $3, category = $4, title = $5, description = $6, address = $7,
            image_id = $8, starts_at = $9, ends_at = $10, radius_km = $11, updated_at = $12,
            revision = revision + 1, status_reason = NULL, is_auto_hidden = false
        WHERE id = $1",
        post.id,
        post.get_next_status(PostAction::Edit)? as PostStatus,
        content.kind as PostKind,
        content.category as Category,
        content.title,
        content.description,
        content.address,
        content.image_id,
        content.starts_at,
        content.ends_at,
        content.radius_km,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(post.content.image_id.filter(|_| is_image_changed))
}
