//! Settings of the `serve` command. Each is a flag or an environment variable, validated at start-up.

use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;

use clap::Parser;
use ipnet::IpNet;

use crate::accounts::GoogleConfig;
use crate::brief::GeminiConfig;
use crate::database::DatabaseConfig;
use crate::legal::Operator;
use crate::news::FeedConfig;
use crate::posts::ImageConfig;

#[derive(Debug, Clone, Parser)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Address and port of the HTTP API.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Private address and port for Prometheus metrics. Unset, no metrics port is opened.
    #[arg(long, env)]
    pub metrics_bind_address: Option<SocketAddr>,

    /// Requests per minute for each account, and for each address on routes without a token.
    #[arg(long, env, default_value = "300")]
    pub rate_limit_per_minute: NonZeroU32,

    /// Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxy_addresses: Vec<IpNet>,

    /// Memory for cached headline lists and responses.
    #[arg(long, env, default_value_t = 100)]
    pub headline_cache_megabytes: u32,

    #[command(flatten)]
    pub operator: Operator,

    #[command(flatten)]
    pub google: GoogleConfig,

    #[command(flatten)]
    pub images: ImageConfig,

    #[command(flatten)]
    pub feeds: FeedConfig,

    #[command(flatten)]
    pub gemini: GeminiConfig,
}

fn parse_network(text: &str) -> Result<IpNet, String> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an IP address or a CIDR range".to_owned())
}

/// Value parser for a setting that is an `http` or `https` URL.
pub fn parse_http_url(text: &str) -> Result<url::Url, String> {
    let url = url::Url::parse(text).map_err(|error| error.to_string())?;
    match url.scheme() {
        "http" | "https" => Ok(url),
        scheme => Err(format!("expected the scheme http or https, got {scheme}")),
    }
}

/// Value parser for a setting that must not be blank. Trims the value.
pub fn parse_non_blank(text: &str) -> Result<String, String> {
    match text.trim() {
        "" => Err("expected a non-blank value".to_owned()),
        value => Ok(value.to_owned()),
    }
}
