//! `POST /brief`.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::content::BriefContent;
use super::day::to_brief_day;
use super::feedback;
use super::generation::generate_once;
use super::prompt::Prompt;
use super::quota::{MAX_REGENERATION_COUNT, Quota};
use super::request::BriefRequest;
use super::store::{self, BriefStatus, StoredBrief};
use crate::accounts::CurrentAccount;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_brief))
        .routes(routes!(feedback::rate_brief))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Brief {
    id: Uuid,
    #[serde(flatten)]
    content: BriefContent,
    /// The account's remaining regenerations in this brief day, which starts at 05:00 IST.
    regenerations_left: i32,
}

impl Brief {
    fn new(StoredBrief { id, content }: StoredBrief, regeneration_count: i32) -> Self {
        Self {
            id,
            content,
            regenerations_left: MAX_REGENERATION_COUNT - regeneration_count,
        }
    }
}

/// Summarizes headlines, weather and events. Identical requests in a brief day get the same brief.
#[utoipa::path(post, path = "/brief", tag = "brief", request_body = BriefRequest,
    responses(
        (status = OK, description = "The brief", body = Brief),
        (status = TOO_MANY_REQUESTS, description = "`regeneration_limit_reached`, `brief_limit_reached` or `rate_limited`"),
        (status = SERVICE_UNAVAILABLE, description = "`brief_unavailable` or `service_unavailable`"),
    ))]
async fn create_brief(
    State(state): State<AppState>,
    account: CurrentAccount,
    Json(request): Json<BriefRequest>,
) -> ApiResult<Json<Brief>> {
    request.validate()?;
    let now = state.clock.now();
    let prompt = Prompt::load(&state.pool, &request, now).await?;
    let quota = Quota {
        account_id: account.id,
        day: to_brief_day(now),
    };
    let key = prompt.compute_key(quota.day);

    // A stored brief uses no quota unless it is a regeneration that the account has not had yet,
    // so repeating a request whose response was lost is harmless.
    let regeneration_count = quota.load_regeneration_count(&state.pool).await?;
    if i32::from(prompt.version) <= regeneration_count
        && let BriefStatus::Finished(brief) = store::load_status(&state.pool, &key).await?
    {
        return Ok(Json(Brief::new(*brief, regeneration_count)));
    }

    // A separate task still releases the lease and refunds the quota when the client disconnects.
    let task = tokio::spawn(generate_within_quota(state, quota, prompt, key));
    task.await.map_err(ApiError::internal)?.map(Json)
}

async fn generate_within_quota(
    state: AppState,
    quota: Quota,
    prompt: Prompt,
    key: Vec<u8>,
) -> ApiResult<Brief> {
    let regeneration_count = quota.reserve(&state.pool, prompt.version).await?;
    match generate_once(&state, &prompt, &key).await {
        Ok(brief) => Ok(Brief::new(brief, regeneration_count)),
        Err(error) => {
            quota.refund(&state.pool, prompt.version, &error).await?;
            Err(error.into())
        }
    }
}
