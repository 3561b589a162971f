//! The route for reporting a post.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::decisions::{check_not_owner, hide_automatically};
use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::posts::lock_post;
use crate::state::AppState;
use crate::time::{get_ist_day_start, to_ist_date};

const AUTO_HIDE_REPORT_COUNT: i64 = 3;
const MAX_REPORTS_PER_DAY: i64 = 20;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(report_post))
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_reason", rename_all = "lowercase")]
pub enum ReportReason {
    Spam,
    Misleading,
    Offensive,
    Other,
}

#[derive(Deserialize, ToSchema)]
struct ReportInput {
    reason: ReportReason,
}

/// Reports the current revision of a live post. The third account's report hides it.
#[utoipa::path(post, path = "/posts/{id}/reports", tag = "moderation", params(("id" = Uuid, Path)), request_body = ReportInput,
    responses(
        (status = NO_CONTENT, description = "The report is stored, now or earlier"),
        (status = FORBIDDEN, description = "The caller owns the post"),
        (status = GONE, description = "The post is expired, hidden or paused"),
    ))]
async fn report_post(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
    Json(input): Json<ReportInput>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // Serializes one account's reports, so that concurrent ones cannot exceed the daily limit.
    sqlx::query!(
        "SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account.id
    )
    .execute(&mut *transaction)
    .await?;
    let post = lock_post(&mut transaction, id, now).await?;
    check_not_owner(&post, account.id)?;

    let insertion = sqlx::query!(
        "INSERT INTO post_reports (post_id, revision, reporter_id, reason, created_at)
        VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING",
        id,
        post.revision,
        account.id,
        input.reason as ReportReason,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    // A retry succeeds even if the first attempt hid the post. A failed check rolls the insert back.
    if insertion.rows_affected() > 0 {
        post.check_live()?;
        check_daily_limit(&mut transaction, account.id, now).await?;
        if post.open_report_count + 1 >= AUTO_HIDE_REPORT_COUNT && !post.is_restored_revision {
            hide_automatically(&mut transaction, &post, now).await?;
        }
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The count includes the report that `transaction` has inserted.
async fn check_daily_limit(
    transaction: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let report_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM post_reports WHERE reporter_id = $1 AND created_at >= $2"#,
        account_id,
        get_ist_day_start(to_ist_date(now)),
    )
    .fetch_one(transaction)
    .await?;
    if report_count > MAX_REPORTS_PER_DAY {
        let detail =
            format!("an account may report at most {MAX_REPORTS_PER_DAY} posts in an IST day");
        return Err(ApiError::new(
            StatusCode::TOO_MANY_REQUESTS,
            ErrorCode::ReportLimitReached,
            detail,
        ));
    }
    Ok(())
}
