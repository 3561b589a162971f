//! A client for Gemini's `generateContent` method with structured output.

use std::time::{Duration, Instant};

use axum::http::StatusCode;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use url::Url;

use super::error::GenerationError;
use crate::config::{parse_http_url, parse_non_blank};

/// Thinking tokens count against this limit, and Google advises this value for its larger models.
const MAX_OUTPUT_TOKENS: u32 = 32_768;
const RETRYABLE_STATUSES: [u16; 7] = [408, 429, 500, 502, 503, 504, 529];
const DEFAULT_RETRY_DELAY: Duration = Duration::from_millis(500);

#[derive(Debug, Clone, clap::Args)]
pub struct GeminiConfig {
    /// Gemini API key. Unset, every brief falls back to headlines.
    #[arg(long, env, hide_env_values = true)]
    pub gemini_api_key: Option<SecretString>,

    /// Gemini's address, without the API version.
    #[arg(long, env, default_value = "https://generativelanguage.googleapis.com", value_parser = parse_http_url)]
    pub gemini_base_url: Url,

    /// Gemini model id.
    #[arg(long, env, default_value = "gemini-3.5-flash-lite", value_parser = parse_non_blank)]
    pub gemini_model: String,

    /// Maximum number of Gemini calls per brief day, over all replicas.
    #[arg(long, env, default_value_t = 5000)]
    pub gemini_daily_call_limit: u32,

    /// Limits one generation, its retry included. The app waits 15 s.
    #[arg(skip = Duration::from_secs(12))]
    pub generation_timeout: Duration,
}

pub struct GeminiClient {
    client: reqwest::Client,
    url: String,
    api_key: SecretString,
}

impl GeminiClient {
    /// Returns `None` when no API key is configured.
    pub fn new(config: &GeminiConfig) -> reqwest::Result<Option<Self>> {
        let api_key = config.gemini_api_key.clone();
        let Some(api_key) = api_key.filter(|key| !key.expose_secret().is_empty()) else {
            return Ok(None);
        };
        let base_url = config.gemini_base_url.as_str().trim_end_matches('/');
        Ok(Some(Self {
            // A redirect would carry the key header to another host.
            client: reqwest::Client::builder()
                .redirect(reqwest::redirect::Policy::none())
                .build()?,
            url: format!(
                "{base_url}/v1/models/{}:generateContent",
                config.gemini_model
            ),
            api_key,
        }))
    }

    /// Makes one call, without a timeout, and parses the reply, which `schema` describes.
    pub(super) async fn generate_json<T: DeserializeOwned>(
        &self,
        instruction: &str,
        input: &str,
        schema: &Value,
    ) -> Result<T, GenerationError> {
        let started_at = Instant::now();
        metrics::counter!("gemini_calls_total").increment(1);
        let response = self
            .client
            .post(&self.url)
            .header("x-goog-api-key", self.api_key.expose_secret())
            .json(&json!({
                "systemInstruction": { "parts": [{ "text": instruction }] },
                "contents": [{ "role": "user", "parts": [{ "text": input }] }],
                "generationConfig": {
                    "responseMimeType": "application/json",
                    "responseJsonSchema": schema,
                    "maxOutputTokens": MAX_OUTPUT_TOKENS,
                    // The lowest level that every current model accepts.
                    "thinkingConfig": { "thinkingLevel": "LOW" },
                },
            }))
            .send()
            .await?;
        let status = response.status();
        let body = response.bytes().await?;
        metrics::histogram!("gemini_call_duration_seconds").record(started_at.elapsed());

        if !status.is_success() {
            return Err(parse_error_response(status, &body));
        }
        let text = serde_json::from_slice::<GenerateContentResponse>(&body)?.into_text()?;
        Ok(serde_json::from_str(&text)?)
    }
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct GenerateContentResponse {
    candidates: Vec<Candidate>,
    prompt_feedback: PromptFeedback,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct PromptFeedback {
    block_reason: Option<String>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct Candidate {
    content: Content,
    finish_reason: String,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Content {
    parts: Vec<Part>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Part {
    text: String,
    thought: bool,
}

impl GenerateContentResponse {
    fn into_text(self) -> Result<String, GenerationError> {
        if let Some(reason) = self.prompt_feedback.block_reason {
            return Err(GenerationError::Blocked(reason));
        }
        let candidate = self.candidates.into_iter().next().unwrap_or_default();
        if candidate.finish_reason != "STOP" {
            return Err(GenerationError::Incomplete(candidate.finish_reason));
        }
        let parts = candidate.content.parts.into_iter();
        Ok(parts
            .filter(|part| !part.thought)
            .map(|part| part.text)
            .collect())
    }
}

/// A proxy may answer with something other than Google's JSON; the status alone decides then.
fn parse_error_response(status: StatusCode, body: &[u8]) -> GenerationError {
    let body: Value = serde_json::from_slice(body).unwrap_or_default();
    let details = || body["error"]["details"].as_array().into_iter().flatten();

    let is_daily_quota = details()
        .filter_map(|detail| detail["violations"].as_array())
        .flatten()
        .filter_map(|violation| violation["quotaId"].as_str())
        .any(|quota_id| quota_id.contains("PerDay"));
    let requested_delay = details()
        .find_map(|detail| {
            detail["retryDelay"]
                .as_str()?
                .strip_suffix('s')?
                .parse()
                .ok()
        })
        .and_then(|seconds| Duration::try_from_secs_f64(seconds).ok());
    let is_retryable = RETRYABLE_STATUSES.contains(&status.as_u16()) && !is_daily_quota;

    GenerationError::Status {
        status,
        message: body["error"]["message"].as_str().unwrap_or("").to_owned(),
        retry_delay: is_retryable.then(|| requested_delay.unwrap_or(DEFAULT_RETRY_DELAY)),
    }
}
