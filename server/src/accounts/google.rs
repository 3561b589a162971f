//! Verification of Google ID tokens against Google's rotating key set.

use std::time::Duration;

use anyhow::Context;
use axum::http::{HeaderMap, StatusCode, header};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use tokio::sync::Mutex;
use url::Url;

use crate::config::{parse_http_url, parse_non_blank};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// The `provider` column of the accounts that sign in with Google.
pub const GOOGLE_PROVIDER: &str = "google";

const ISSUERS: [&str; 2] = ["accounts.google.com", "https://accounts.google.com"];
const FETCH_TIMEOUT: Duration = Duration::from_secs(5);
/// An unknown key id causes a fetch at most this often, because anyone can send one.
const MIN_FETCH_INTERVAL: TimeDelta = TimeDelta::minutes(1);

#[derive(Debug, Clone, clap::Args)]
pub struct GoogleConfig {
    /// Comma-separated OAuth client ids that are accepted as the audience of an ID token.
    /// The first is the web client id, which the public deletion page signs in with.
    #[arg(long, env, required = true, value_delimiter = ',', value_parser = parse_non_blank)]
    pub google_client_ids: Vec<String>,

    /// URL of the key set that signs ID tokens.
    #[arg(long, env, default_value = "https://www.googleapis.com/oauth2/v3/certs", value_parser = parse_http_url)]
    pub google_jwks_url: Url,
}

/// The claims that the server keeps. The email address and picture are never read.
#[derive(Deserialize)]
pub struct GoogleIdentity {
    #[serde(rename = "sub")]
    pub subject: String,
    pub name: Option<String>,
}

struct CachedKeySet {
    keys: JwkSet,
    fetched_at: DateTime<Utc>,
    max_age: TimeDelta,
    /// When an unknown key id last caused a fetch, whether or not that fetch succeeded.
    missed_at: Option<DateTime<Utc>>,
}

pub struct GoogleVerifier {
    client: reqwest::Client,
    jwks_url: Url,
    validation: Validation,
    /// Locked during a fetch, so that concurrent sign-ins share it.
    key_set: Mutex<Option<CachedKeySet>>,
}

impl GoogleVerifier {
    pub fn new(config: &GoogleConfig) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(&ISSUERS);
        validation.set_audience(&config.google_client_ids);
        // A claim that is not listed here is validated only when the token contains it.
        validation.set_required_spec_claims(&["iss", "aud", "exp", "sub"]);
        validation.validate_nbf = true;

        Ok(Self {
            client: reqwest::Client::builder().timeout(FETCH_TIMEOUT).build()?,
            jwks_url: config.google_jwks_url.clone(),
            validation,
            key_set: Mutex::new(None),
        })
    }

    /// Fails with 401 for an invalid token, and with 503 when the key set cannot be fetched.
    pub async fn verify_id_token(
        &self,
        id_token: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<GoogleIdentity> {
        let header = jsonwebtoken::decode_header(id_token).map_err(to_token_error)?;
        let key_id = header
            .kid
            .ok_or_else(|| to_token_error("the header has no kid"))?;
        let jwk = self
            .find_key(&key_id, now)
            .await
            .context("cannot fetch the key set at GOOGLE_JWKS_URL")
            .map_err(ApiError::unavailable)?
            .ok_or_else(|| to_token_error("the kid is not in the key set"))?;

        let key = DecodingKey::from_jwk(&jwk).map_err(to_token_error)?;
        let token =
            jsonwebtoken::decode(id_token, &key, &self.validation).map_err(to_token_error)?;
        Ok(token.claims)
    }

    async fn find_key(&self, key_id: &str, now: DateTime<Utc>) -> reqwest::Result<Option<Jwk>> {
        let mut key_set = self.key_set.lock().await;
        if let Some(cached) = key_set.as_mut()
            && now - cached.fetched_at < cached.max_age
        {
            let key = cached.keys.find(key_id);
            let is_recent = |time| now - time < MIN_FETCH_INTERVAL;
            if key.is_some() || cached.missed_at.is_some_and(is_recent) {
                return Ok(key.cloned());
            }
            cached.missed_at = Some(now);
        }
        let fetched = key_set.insert(self.fetch_key_set(now).await?);
        let key = fetched.keys.find(key_id).cloned();
        fetched.missed_at = key.is_none().then_some(now);
        Ok(key)
    }

    async fn fetch_key_set(&self, now: DateTime<Utc>) -> reqwest::Result<CachedKeySet> {
        let response = self
            .client
            .get(self.jwks_url.clone())
            .send()
            .await?
            .error_for_status()?;
        let max_age = parse_max_age(response.headers()).unwrap_or_default();
        Ok(CachedKeySet {
            keys: response.json().await?,
            fetched_at: now,
            max_age: max_age.max(MIN_FETCH_INTERVAL),
            missed_at: None,
        })
    }
}

fn parse_max_age(headers: &HeaderMap) -> Option<TimeDelta> {
    let mut directives = headers
        .get(header::CACHE_CONTROL)?
        .to_str()
        .ok()?
        .split(',');
    let seconds = directives.find_map(|directive| directive.trim().strip_prefix("max-age="))?;
    TimeDelta::try_seconds(seconds.parse().ok()?)
}

fn to_token_error(reason: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        ErrorCode::InvalidIdToken,
        format!("idToken is invalid: {reason}"),
    )
}
