//! Generates a brief once for all identical requests, on any replica.

use std::time::Duration;

use tokio::time::{Instant, sleep, timeout_at};

use super::compose::compose_brief;
use super::content::BriefContent;
use super::day::to_brief_day;
use super::error::GenerationError;
use super::prompt::{DRAFT_SCHEMA, Draft, Prompt};
use super::quota::reserve_gemini_call;
use super::store::{self, BriefStatus, StoredBrief};
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_millis(200);
/// A retry is pointless with less time than this left for its reply.
const MIN_CALL_DURATION: Duration = Duration::from_secs(4);

/// Returns the brief for `key`: generates it, or waits for the request that holds its lease.
pub async fn generate_once(
    state: &AppState,
    prompt: &Prompt,
    key: &[u8],
) -> Result<StoredBrief, GenerationError> {
    let deadline = Instant::now() + state.config.gemini.generation_timeout;
    let event_ids = prompt.list_event_ids();
    let Some(id) = store::acquire_lease(&state.pool, key, &event_ids, state.clock.now()).await?
    else {
        return run_until(deadline, wait_until_finished(state, key)).await;
    };

    match run_until(deadline, generate_content(state, prompt, deadline)).await {
        Ok(content) => {
            store::save_content(&state.pool, id, &content).await?;
            Ok(StoredBrief { id, content })
        }
        Err(error) => {
            let reason = error.get_metric_label();
            metrics::counter!("gemini_failures_total", "reason" => reason).increment(1);
            store::release_lease(&state.pool, id).await?;
            Err(error)
        }
    }
}

async fn run_until<T>(
    deadline: Instant,
    future: impl Future<Output = Result<T, GenerationError>>,
) -> Result<T, GenerationError> {
    timeout_at(deadline, future)
        .await
        .unwrap_or(Err(GenerationError::Timeout))
}

async fn wait_until_finished(state: &AppState, key: &[u8]) -> Result<StoredBrief, GenerationError> {
    loop {
        match store::load_status(&state.pool, key).await? {
            BriefStatus::Finished(brief) => return Ok(*brief),
            BriefStatus::Absent => return Err(GenerationError::SharedFailure),
            BriefStatus::InProgress => sleep(POLL_INTERVAL).await,
        }
    }
}

async fn generate_content(
    state: &AppState,
    prompt: &Prompt,
    deadline: Instant,
) -> Result<BriefContent, GenerationError> {
    let draft = if prompt.is_empty() {
        Draft::default()
    } else {
        request_draft_with_retry(state, prompt, deadline).await?
    };
    compose_brief(&draft, prompt, state.clock.now())
}

async fn request_draft_with_retry(
    state: &AppState,
    prompt: &Prompt,
    deadline: Instant,
) -> Result<Draft, GenerationError> {
    let result = request_draft(state, prompt).await;
    let max_delay = deadline.saturating_duration_since(Instant::now() + MIN_CALL_DURATION);
    match result {
        Err(GenerationError::Status {
            retry_delay: Some(delay),
            ..
        }) if delay < max_delay => {
            sleep(delay).await;
            request_draft(state, prompt).await
        }
        result => result,
    }
}

async fn request_draft(state: &AppState, prompt: &Prompt) -> Result<Draft, GenerationError> {
    let gemini = state
        .gemini
        .as_ref()
        .ok_or(GenerationError::NotConfigured)?;
    let now = state.clock.now();
    let call_limit = state.config.gemini.gemini_daily_call_limit;
    reserve_gemini_call(&state.pool, to_brief_day(now), call_limit).await?;
    gemini
        .generate_json(
            prompt.get_instruction(),
            &prompt.render_input(now),
            &DRAFT_SCHEMA,
        )
        .await
}
