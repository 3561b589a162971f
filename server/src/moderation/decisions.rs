//! The route for a moderator's decision, and the audit log.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::accounts::Moderator;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::extract::{Json, Path};
use crate::notifications;
use crate::posts::{PostAction, PostRecord, PostStatus, lock_post};
use crate::state::AppState;
use crate::validation::Validator;

const MAX_REASON_LENGTH: usize = 300;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(decide_post))
}

/// `dismiss` closes the reports on a live or paused post. Only the server decides `auto_hide`.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "decision_action", rename_all = "snake_case")]
pub enum DecisionAction {
    Approve,
    Reject,
    Hide,
    AutoHide,
    Restore,
    Dismiss,
}

impl From<DecisionAction> for PostAction {
    fn from(action: DecisionAction) -> Self {
        match action {
            DecisionAction::Approve => Self::Approve,
            DecisionAction::Reject => Self::Reject,
            DecisionAction::Hide => Self::Hide,
            DecisionAction::AutoHide => Self::AutoHide,
            DecisionAction::Restore => Self::Restore,
            DecisionAction::Dismiss => Self::Dismiss,
        }
    }
}

#[derive(Deserialize, ToSchema)]
struct DecisionInput {
    action: DecisionAction,
    /// The revision that the moderator reviewed.
    revision: i32,
    /// Shown to the owner. Required for `reject`, optional for `hide`, and otherwise not allowed.
    #[schema(max_length = 300)]
    reason: Option<String>,
}

struct Decision {
    action: DecisionAction,
    moderator_id: Option<Uuid>,
    reason: Option<String>,
}

impl DecisionInput {
    fn validate(&self, moderator: Moderator) -> ApiResult<Decision> {
        let mut validator = Validator::default();
        if self.action == DecisionAction::AutoHide {
            validator.add_error("action", FieldErrorCode::Invalid);
        }
        let reason_length = match self.action {
            DecisionAction::Reject => 1..=MAX_REASON_LENGTH,
            DecisionAction::Hide => 0..=MAX_REASON_LENGTH,
            _ => 0..=0,
        };
        let reason = validator.check_text(
            "reason",
            self.reason.as_deref().unwrap_or_default(),
            reason_length,
        );
        validator.finish()?;
        Ok(Decision {
            action: self.action,
            moderator_id: Some(moderator.id),
            reason: (!reason.is_empty()).then_some(reason),
        })
    }
}

/// Decides on one revision of a post and closes the post's open reports.
#[utoipa::path(post, path = "/moderation/posts/{id}/decisions", tag = "moderation", params(("id" = Uuid, Path)), request_body = DecisionInput,
    responses(
        (status = NO_CONTENT, description = "The decision is applied"),
        (status = FORBIDDEN, description = "The caller is not a moderator, or owns the post"),
        (status = CONFLICT, description = "The revision is stale, or the post's status does not allow the action"),
    ))]
async fn decide_post(
    State(state): State<AppState>,
    moderator: Moderator,
    Path(id): Path<Uuid>,
    Json(input): Json<DecisionInput>,
) -> ApiResult<StatusCode> {
    let decision = input.validate(moderator)?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let post = lock_post(&mut transaction, id, now).await?;
    check_not_owner(&post, moderator.id)?;
    if post.revision != input.revision {
        let detail = format!(
            "revision {} is stale; the current revision is {}",
            input.revision, post.revision
        );
        return Err(ApiError::conflict(ErrorCode::StaleRevision, detail));
    }

    apply_decision(&mut transaction, &post, &decision, now).await?;
    sqlx::query!(
        "UPDATE post_reports SET is_open = false WHERE post_id = $1 AND is_open",
        id
    )
    .execute(&mut *transaction)
    .await?;
    if decision.action == DecisionAction::Approve {
        notifications::queue_event(&mut transaction, id, now).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

pub fn check_not_owner(post: &PostRecord, account_id: Uuid) -> ApiResult<()> {
    if post.owner_id == account_id {
        return Err(ApiError::new(
            StatusCode::FORBIDDEN,
            ErrorCode::OwnPost,
            "an account cannot report or review its own post",
        ));
    }
    Ok(())
}

/// Hides the locked `post`. Its reports stay open for a moderator.
pub async fn hide_automatically(
    transaction: &mut PgConnection,
    post: &PostRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let decision = Decision {
        action: DecisionAction::AutoHide,
        moderator_id: None,
        reason: None,
    };
    apply_decision(transaction, post, &decision, now).await
}

/// Changes the status of the locked `post` and appends `decision` to the audit log.
async fn apply_decision(
    transaction: &mut PgConnection,
    post: &PostRecord,
    decision: &Decision,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE posts SET status = $2, status_reason = $3, is_auto_hidden = $4, updated_at = $5,
            restored_revision = CASE WHEN $6 THEN revision ELSE restored_revision END
        WHERE id = $1",
        post.id,
        post.get_next_status(decision.action.into())? as PostStatus,
        decision.reason,
        decision.action == DecisionAction::AutoHide,
        now,
        decision.action == DecisionAction::Restore,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO moderation_decisions (post_id, revision, action, owner_id, moderator_id, post_title, reason, created_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        post.id,
        post.revision,
        decision.action as DecisionAction,
        post.owner_id,
        decision.moderator_id,
        post.content.title,
        decision.reason,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
