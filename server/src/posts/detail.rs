//! Routes for reading one post and counting its views.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::records::load_post;
use super::responses::FullPost;
use crate::accounts::CurrentAccount;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::time::to_ist_date;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_post))
        .routes(routes!(record_post_view))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Post {
    #[serde(flatten)]
    post: FullPost,
    /// The caller owns the post.
    is_own: bool,
    /// The caller has reported this revision.
    is_reported: bool,
}

/// Returns a live post, or a post in any status to its owner and to moderators.
#[utoipa::path(get, path = "/posts/{id}", tag = "posts", params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The post", body = Post),
        (status = GONE, description = "The post is expired, hidden or paused"),
    ))]
async fn get_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Post>> {
    let post = load_post(&state.pool, id, state.clock.now()).await?;
    post.check_visible_to(account)?;
    let is_reported = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM post_reports WHERE post_id = $1 AND revision = $2 AND reporter_id = $3) AS "exists!""#,
        id,
        post.revision,
        account.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(Post {
        is_own: post.owner_id == account.id,
        is_reported,
        post: post.into(),
    }))
}

/// Counts one view per account and IST day of a live post, except for its owner.
#[utoipa::path(post, path = "/posts/{id}/views", tag = "posts", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The view is counted, or does not count")))]
async fn record_post_view(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    // The lock makes a concurrent deletion skip the insert instead of violating the foreign key.
    sqlx::query!(
        "INSERT INTO post_views (post_id, account_id, day)
        SELECT p.id, $2, $3 FROM posts p JOIN businesses b ON b.id = p.business_id
        WHERE p.id = $1 AND p.status = 'live' AND p.ends_at > $4 AND b.owner_id <> $2
        FOR KEY SHARE OF p
        ON CONFLICT DO NOTHING",
        id,
        account.id,
        to_ist_date(now),
        now,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
