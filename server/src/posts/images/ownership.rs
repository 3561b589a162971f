//! Attaches images to posts, and removes those that no post uses.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::state::AppState;

/// How long an upload waits for its post.
const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::days(1);

/// Checks that `owner_id` uploaded the image and that no post uses it, and locks it against removal.
pub async fn check_image_available(
    transaction: &mut PgConnection,
    image_id: Option<Uuid>,
    owner_id: Uuid,
) -> ApiResult<()> {
    let Some(image_id) = image_id else {
        return Ok(());
    };
    if lock_unattached_image(transaction, image_id).await? != Some(owner_id) {
        return Err(ApiError::invalid_field("imageId", FieldErrorCode::Invalid));
    }
    Ok(())
}

/// Removes an image after a committed change detached it. A failure does not fail that change,
/// because [`remove_abandoned_images`] retries.
pub async fn discard_image(state: &AppState, image_id: Option<Uuid>) {
    if let Some(image_id) = image_id
        && let Err(error) = remove_unattached_image(state, image_id).await
    {
        tracing::warn!(%image_id, error = format!("{error:#}"), "image removal failed");
    }
}

pub async fn remove_abandoned_images(state: AppState) -> anyhow::Result<()> {
    let image_ids = sqlx::query_scalar!(
        "SELECT id FROM post_images i
        WHERE created_at < $1 AND NOT EXISTS (SELECT FROM posts WHERE image_id = i.id)",
        state.clock.now() - UNATTACHED_LIFETIME,
    )
    .fetch_all(&state.pool)
    .await?;
    for image_id in image_ids {
        remove_unattached_image(&state, image_id).await?;
    }
    Ok(())
}

/// Removes the stored objects of an account whose row, and with it the image rows, is about to be deleted.
pub async fn remove_account_images(state: &AppState, account_id: Uuid) -> anyhow::Result<()> {
    let image_ids =
        sqlx::query_scalar!("SELECT id FROM post_images WHERE owner_id = $1", account_id)
            .fetch_all(&state.pool)
            .await?;
    for image_id in image_ids {
        state.images.delete_image(image_id).await?;
    }
    Ok(())
}

async fn remove_unattached_image(state: &AppState, image_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    if lock_unattached_image(&mut transaction, image_id)
        .await?
        .is_some()
    {
        state.images.delete_image(image_id).await?;
        sqlx::query!("DELETE FROM post_images WHERE id = $1", image_id)
            .execute(&mut *transaction)
            .await?;
    }
    Ok(transaction.commit().await?)
}

/// Returns the image's owner, or `None` if the image is absent or a post uses it. The second
/// statement sees a post that the previous lock holder attached the image to.
async fn lock_unattached_image(
    transaction: &mut PgConnection,
    image_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    let owner_id = sqlx::query_scalar!(
        "SELECT owner_id FROM post_images WHERE id = $1 FOR UPDATE",
        image_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let post_id = sqlx::query_scalar!("SELECT id FROM posts WHERE image_id = $1", image_id)
        .fetch_optional(transaction)
        .await?;
    Ok(owner_id.filter(|_| post_id.is_none()))
}
