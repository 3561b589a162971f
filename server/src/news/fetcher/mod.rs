//! The only HTTP client for publishers. It owns the timeout, the size limit,
//! conditional requests, robots.txt and the address guard.

mod address_guard;
#[cfg(test)]
mod tests;

use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use moka::future::Cache;
use reqwest::header::{
    ACCEPT, ETAG, HeaderName, IF_MODIFIED_SINCE, IF_NONE_MATCH, LAST_MODIFIED, RETRY_AFTER,
};
use reqwest::redirect::Policy;
use reqwest::{Client, Response, StatusCode};
use texting_robots::Robot;
use url::{Origin, Url};

use self::address_guard::{PrivateAddressError, PublicAddressResolver, check_url};

/// The limit on a body after decompression.
pub const MAX_BODY_BYTES: usize = 5 * 1024 * 1024;
const MAX_REDIRECT_COUNT: usize = 5;
/// RFC 9309 lets a crawler ignore what follows the first 500 KiB of robots.txt.
const MAX_ROBOTS_BYTES: usize = 500 * 1024;
const ROBOTS_TIME_TO_LIVE: Duration = Duration::from_secs(6 * 60 * 60);
const MAX_ROBOTS_ENTRY_COUNT: u64 = 1000;
/// The name that robots.txt rules address.
const PRODUCT_TOKEN: &str = "AaspaasBot";
const FEED_MEDIA_TYPES: &str =
    "application/rss+xml, application/atom+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.5";

/// The values that make the next request for a feed conditional.
#[derive(Debug, Default, Clone, PartialEq)]
pub struct Validators {
    pub etag: Option<String>,
    pub last_modified: Option<String>,
}

#[derive(Debug, PartialEq)]
pub enum FetchOutcome {
    NotModified,
    Fetched {
        body: Vec<u8>,
        validators: Validators,
    },
}

#[derive(Debug, thiserror::Error)]
pub enum FetchError {
    #[error(transparent)]
    PrivateAddress(#[from] PrivateAddressError),
    #[error("robots.txt disallows this URL for {PRODUCT_TOKEN}")]
    Disallowed,
    #[error("robots.txt is unavailable")]
    RobotsUnavailable(#[source] Arc<FetchError>),
    #[error("robots.txt is invalid")]
    InvalidRobots(#[source] anyhow::Error),
    #[error("HTTP status {status}")]
    Status {
        status: StatusCode,
        retry_after: Option<String>,
    },
    #[error("body exceeds {MAX_BODY_BYTES} bytes after decompression")]
    BodyTooLarge,
    #[error(transparent)]
    Request(#[from] reqwest::Error),
}

impl FetchError {
    /// Returns the delay from `now` that the publisher's Retry-After header asks for.
    pub fn get_retry_delay(&self, now: DateTime<Utc>) -> Option<TimeDelta> {
        match self {
            Self::RobotsUnavailable(cause) => cause.get_retry_delay(now),
            Self::Status {
                retry_after: Some(value),
                ..
            } => match value.parse::<u32>() {
                Ok(seconds) => Some(TimeDelta::seconds(seconds.into())),
                Err(_) => Some(DateTime::parse_from_rfc2822(value).ok()?.to_utc() - now),
            },
            _ => None,
        }
    }
}

pub struct Fetcher {
    client: Client,
    allow_private_addresses: bool,
    /// `None` stands for a site without robots.txt.
    robots_by_origin: Cache<Origin, Option<Arc<Robot>>>,
}

impl Fetcher {
    pub fn new(allow_private_addresses: bool, timeout: Duration) -> reqwest::Result<Self> {
        let version = env!("CARGO_PKG_VERSION");
        let mut builder = Client::builder()
            .user_agent(format!(
                "{PRODUCT_TOKEN}/{version} (feed reader of the Aaspaas app)"
            ))
            .timeout(timeout)
            // A proxy would resolve host names itself, outside the address guard.
            .no_proxy()
            .redirect(build_redirect_policy(allow_private_addresses));
        if !allow_private_addresses {
            builder = builder.dns_resolver(PublicAddressResolver);
        }
        Ok(Self {
            client: builder.build()?,
            allow_private_addresses,
            robots_by_origin: Cache::builder()
                .max_capacity(MAX_ROBOTS_ENTRY_COUNT)
                .time_to_live(ROBOTS_TIME_TO_LIVE)
                .build(),
        })
    }

    /// Requests `url` if its site's robots.txt allows it.
    pub async fn fetch_feed(
        &self,
        url: &Url,
        validators: &Validators,
    ) -> Result<FetchOutcome, FetchError> {
        if !self.allow_private_addresses {
            check_url(url)?;
        }
        self.check_robots(url).await?;

        let mut request = self
            .client
            .get(url.clone())
            .header(ACCEPT, FEED_MEDIA_TYPES);
        if let Some(etag) = &validators.etag {
            request = request.header(IF_NONE_MATCH, etag);
        }
        if let Some(last_modified) = &validators.last_modified {
            request = request.header(IF_MODIFIED_SINCE, last_modified);
        }
        let response = request.send().await?;
        if response.status() == StatusCode::NOT_MODIFIED {
            return Ok(FetchOutcome::NotModified);
        }
        let validators = Validators {
            etag: get_header(&response, ETAG),
            last_modified: get_header(&response, LAST_MODIFIED),
        };
        let body = read_body(response).await?;
        Ok(FetchOutcome::Fetched { body, validators })
    }

    async fn check_robots(&self, url: &Url) -> Result<(), FetchError> {
        let robots = self
            .robots_by_origin
            .try_get_with(url.origin(), self.fetch_robots(url))
            .await
            .map_err(FetchError::RobotsUnavailable)?;
        match robots {
            Some(robots) if !robots.allowed(url.as_str()) => Err(FetchError::Disallowed),
            _ => Ok(()),
        }
    }

    /// Follows RFC 9309: a missing file allows everything, and a server error allows nothing.
    async fn fetch_robots(&self, feed_url: &Url) -> Result<Option<Arc<Robot>>, FetchError> {
        let mut url = feed_url.clone();
        url.set_path("/robots.txt");
        url.set_query(None);
        let response = self.client.get(url).send().await?;
        let status = response.status();
        if status.is_client_error() && status != StatusCode::TOO_MANY_REQUESTS {
            return Ok(None);
        }
        let mut body = read_body(response).await?;
        body.truncate(MAX_ROBOTS_BYTES);
        let robots = Robot::new(PRODUCT_TOKEN, &body).map_err(FetchError::InvalidRobots)?;
        Ok(Some(Arc::new(robots)))
    }
}

fn build_redirect_policy(allow_private_addresses: bool) -> Policy {
    let limit = Policy::limited(MAX_REDIRECT_COUNT);
    Policy::custom(move |attempt| match check_url(attempt.url()) {
        Err(error) if !allow_private_addresses => attempt.error(error),
        _ => limit.redirect(attempt),
    })
}

fn get_header(response: &Response, name: HeaderName) -> Option<String> {
    Some(response.headers().get(name)?.to_str().ok()?.to_owned())
}

/// Reads the body of a successful `response`, and stops as soon as it exceeds the size limit.
async fn read_body(mut response: Response) -> Result<Vec<u8>, FetchError> {
    let status = response.status();
    if !status.is_success() {
        let retry_after = get_header(&response, RETRY_AFTER);
        return Err(FetchError::Status {
            status,
            retry_after,
        });
    }
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        if body.len() + chunk.len() > MAX_BODY_BYTES {
            return Err(FetchError::BodyTooLarge);
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}
