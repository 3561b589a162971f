//! Fault injection. docs/reliability.md states what these tests guarantee.

mod concurrent_deletion;
mod database_outage;
#[cfg(target_os = "linux")]
mod hostile_feeds;
mod metrics;
mod proxy;
mod replicas;
mod sigkill;
mod support;
