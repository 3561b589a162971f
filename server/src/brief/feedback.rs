//! Residents' ratings of a brief.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::extract::{Json, Path};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefFeedback {
    is_helpful: bool,
    /// Allowed only when `isHelpful` is false.
    reason: Option<BriefFeedbackReason>,
}

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum BriefFeedbackReason {
    Inaccurate,
    Irrelevant,
    Unclear,
    Offensive,
    Other,
}

/// Stores the account's rating of a brief, replacing an earlier one.
#[utoipa::path(put, path = "/brief/{id}/feedback", tag = "brief", request_body = BriefFeedback,
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The rating is stored")))]
pub async fn rate_brief(
    State(state): State<AppState>,
    account: CurrentAccount,
    Path(id): Path<Uuid>,
    Json(feedback): Json<BriefFeedback>,
) -> ApiResult<StatusCode> {
    if feedback.is_helpful && feedback.reason.is_some() {
        return Err(ApiError::invalid_field("reason", FieldErrorCode::Invalid));
    }
    let result = sqlx::query!(
        "INSERT INTO brief_feedback (brief_id, account_id, is_helpful, reason, updated_at)
        SELECT id, $2, $3, $4, $5 FROM briefs WHERE id = $1 FOR KEY SHARE
        ON CONFLICT (brief_id, account_id) DO UPDATE SET is_helpful = $3, reason = $4, updated_at = $5",
        id,
        account.id,
        feedback.is_helpful,
        feedback.reason as Option<BriefFeedbackReason>,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("brief"));
    }
    Ok(StatusCode::NO_CONTENT)
}
