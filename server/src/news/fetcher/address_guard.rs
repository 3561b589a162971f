//! Keeps the poller from connecting to loopback, private and other non-public addresses.
//!
//! Host names are checked in the resolver, so the checked addresses are the ones connected to.
//! reqwest does not call the resolver for an IP literal; `check_url` covers those.

use std::net::{IpAddr, Ipv4Addr, Ipv6Addr, SocketAddr};
use std::sync::LazyLock;

use ipnet::IpNet;
use reqwest::dns::{Addrs, Name, Resolve, Resolving};
use url::{Host, Url};

/// The special-purpose ranges of the IANA registries that are not globally reachable.
const NON_PUBLIC_RANGES: [&str; 20] = [
    "0.0.0.0/8",
    "10.0.0.0/8",
    "100.64.0.0/10",
    "127.0.0.0/8",
    "169.254.0.0/16",
    "172.16.0.0/12",
    "192.0.0.0/24",
    "192.0.2.0/24",
    "192.168.0.0/16",
    "198.18.0.0/15",
    "198.51.100.0/24",
    "203.0.113.0/24",
    "224.0.0.0/3",
    // Everything outside global unicast (2000::/3).
    "::/3",
    "4000::/2",
    "8000::/1",
    // Protocol assignments (Teredo among them), documentation and 6to4.
    "2001::/23",
    "2001:db8::/32",
    "2002::/16",
    "3fff::/20",
];

static NON_PUBLIC_NETWORKS: LazyLock<[IpNet; NON_PUBLIC_RANGES.len()]> = LazyLock::new(|| {
    NON_PUBLIC_RANGES.map(|range| range.parse().expect("the range is in CIDR notation"))
});

#[derive(Debug, thiserror::Error)]
#[error("host {0} has no public address and FEED_ALLOW_PRIVATE_ADDRESSES is false")]
pub struct PrivateAddressError(String);

/// Resolves a host name to its public addresses only.
pub struct PublicAddressResolver;

impl Resolve for PublicAddressResolver {
    fn resolve(&self, name: Name) -> Resolving {
        Box::pin(async move {
            let addresses: Vec<SocketAddr> = tokio::net::lookup_host((name.as_str(), 0))
                .await?
                .filter(|address| is_public_address(address.ip()))
                .collect();
            if addresses.is_empty() {
                return Err(PrivateAddressError(name.as_str().to_owned()).into());
            }
            let addresses: Addrs = Box::new(addresses.into_iter());
            Ok(addresses)
        })
    }
}

/// Refuses a `url` whose host is a non-public IP literal.
pub fn check_url(url: &Url) -> Result<(), PrivateAddressError> {
    let address = match url.host() {
        Some(Host::Ipv4(address)) => IpAddr::V4(address),
        Some(Host::Ipv6(address)) => IpAddr::V6(address),
        Some(Host::Domain(_)) | None => return Ok(()),
    };
    if is_public_address(address) {
        Ok(())
    } else {
        Err(PrivateAddressError(address.to_string()))
    }
}

fn is_public_address(address: IpAddr) -> bool {
    let address = match address {
        IpAddr::V6(address) => find_embedded_ipv4(address).map_or(address.into(), IpAddr::V4),
        IpAddr::V4(_) => address,
    };
    !NON_PUBLIC_NETWORKS
        .iter()
        .any(|network| network.contains(&address))
}

/// Returns the IPv4 address that an IPv4-mapped or NAT64 `address` leads to.
fn find_embedded_ipv4(address: Ipv6Addr) -> Option<Ipv4Addr> {
    match address.segments() {
        [0x64, 0xff9b, 0, 0, 0, 0, high, low] => {
            Some(Ipv4Addr::from_bits(u32::from(high) << 16 | u32::from(low)))
        }
        _ => address.to_ipv4_mapped(),
    }
}

// These tests classify addresses and open no socket.
#[cfg(test)]
mod tests {
    use super::*;

    fn is_host_allowed(host: &str) -> bool {
        check_url(&format!("http://{host}/feed").parse().unwrap()).is_ok()
    }

    #[test]
    fn refuses_non_public_ipv4_ranges() {
        for host in [
            "0.0.0.0",
            "10.1.2.3",
            "100.64.0.1",
            "127.0.0.1",
            "169.254.1.1",
            "172.31.255.255",
            "192.168.1.1",
            "224.0.0.1",
            "255.255.255.255",
        ] {
            assert!(!is_host_allowed(host), "{host}");
        }
    }

    #[test]
    fn refuses_non_public_ipv6_ranges() {
        for host in [
            "[::]",
            "[::1]",
            "[fd00::1]",
            "[fe80::1]",
            "[ff02::1]",
            "[2002:7f00:1::]",
        ] {
            assert!(!is_host_allowed(host), "{host}");
        }
    }

    #[test]
    fn refuses_other_notations_of_loopback() {
        for host in [
            "2130706433",
            "0x7f.1",
            "[::ffff:127.0.0.1]",
            "[64:ff9b::7f00:1]",
        ] {
            assert!(!is_host_allowed(host), "{host}");
        }
    }

    #[test]
    fn allows_public_addresses() {
        for host in [
            "11.0.0.1",
            "172.32.0.1",
            "100.128.0.1",
            "[2400::1]",
            "[64:ff9b::b00:1]",
        ] {
            assert!(is_host_allowed(host), "{host}");
        }
    }
}
