//! Periodic jobs, and the effects of deleting an account.

use sqlx::PgConnection;
use uuid::Uuid;

use super::images::remove_account_images;
use super::status::{PostAction, PostStatus};
use crate::state::AppState;
use crate::time::to_ist_date;

/// Removes ended posts from the nearby index. Reads do not depend on it.
pub async fn expire_posts(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE posts SET status = 'expired' WHERE id IN (
            SELECT id FROM posts WHERE status = ANY($1) AND ends_at <= $2 FOR NO KEY UPDATE SKIP LOCKED
        )",
        PostStatus::list_allowing(PostAction::Expire) as Vec<PostStatus>,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Replaces the per-account view rows of past IST days with a count.
pub async fn fold_views(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM post_views WHERE day < $1 RETURNING post_id)
        UPDATE posts SET folded_view_count = folded_view_count + views.count
        FROM (SELECT post_id, count(*) FROM deleted GROUP BY post_id) views
        WHERE id = views.post_id",
        to_ist_date(state.clock.now()),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Deletes the account's business with its posts, and withdraws the account's open reports.
pub async fn unpublish_account_content(
    transaction: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM businesses WHERE owner_id = $1", account_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "DELETE FROM post_reports WHERE reporter_id = $1 AND is_open",
        account_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Removes what deleting the account's row does not: its stored images, the reasons that it gave as a
/// moderator, and its text in the audit log. Call it before deleting the row. It is idempotent.
pub async fn purge_account_content(state: &AppState, account_id: Uuid) -> anyhow::Result<()> {
    remove_account_images(state, account_id).await?;
    sqlx::query!(
        "UPDATE posts SET status_reason = NULL FROM moderation_decisions decision
        WHERE decision.moderator_id = $1 AND posts.id = decision.post_id AND posts.status_reason = decision.reason",
        account_id,
    )
    .execute(&state.pool)
    .await?;
    sqlx::query!(
        "UPDATE moderation_decisions
        SET reason = NULL, post_title = CASE WHEN owner_id = $1 THEN NULL ELSE post_title END
        WHERE owner_id = $1 OR moderator_id = $1",
        account_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
