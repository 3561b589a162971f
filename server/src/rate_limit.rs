//! Request rate limits of one process: per account, and per address on routes without a token.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::num::NonZeroU32;

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One IPv6 subscriber controls a whole /64 network.
const IPV6_SUBSCRIBER_MASK: u128 = u128::MAX << 64;

pub struct RateLimits {
    by_account: DefaultKeyedRateLimiter<Uuid>,
    by_address: DefaultKeyedRateLimiter<IpAddr>,
}

impl RateLimits {
    pub fn new(requests_per_minute: NonZeroU32) -> Self {
        let quota = Quota::per_minute(requests_per_minute);
        Self {
            by_account: RateLimiter::keyed(quota),
            by_address: RateLimiter::keyed(quota),
        }
    }

    pub fn check_account(&self, account_id: Uuid) -> ApiResult<()> {
        check_limit(&self.by_account, &account_id)
    }

    fn check_address(&self, address: IpAddr) -> ApiResult<()> {
        let subscriber = match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & IPV6_SUBSCRIBER_MASK).into()
            }
        };
        check_limit(&self.by_address, &subscriber)
    }
}

fn check_limit<K: Hash + Eq + Clone>(
    limiter: &DefaultKeyedRateLimiter<K>,
    key: &K,
) -> ApiResult<()> {
    limiter
        .check_key(key)
        .map_err(|denial| ApiError::rate_limited(denial.wait_time_from(limiter.clock().now())))
}

/// Job: removes the keys whose quota is full again, which bounds the limiters' memory.
pub async fn prune_idle_keys(state: AppState) -> anyhow::Result<()> {
    state.rate_limits.by_account.retain_recent();
    state.rate_limits.by_address.retain_recent();
    Ok(())
}

/// Extractor for routes without a token: applies the rate limit of the client's address.
pub struct AnonymousClient;

impl FromRequestParts<AppState> for AnonymousClient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let address = find_client_address(
            peer.ip(),
            &parts.headers,
            &state.config.trusted_proxy_addresses,
        );
        state.rate_limits.check_address(address)?;
        Ok(Self)
    }
}

/// Reads X-Forwarded-For from the right and stops at the first address that is not a trusted proxy,
/// because a client controls everything to the left of it.
fn find_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev()
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

    let mut client = peer.to_canonical();
    while trusted_proxies
        .iter()
        .any(|network| network.contains(&client))
        && let Some(address) = forwarded_addresses.next()
    {
        client = address.to_canonical();
    }
    client
}
