//! HTTP API and background jobs of the Aaspaas app.

pub mod accounts;
pub mod brief;
pub mod cli;
pub mod compute;
pub mod config;
pub mod database;
pub mod deletion;
pub mod directory;
pub mod error;
pub mod extract;
#[cfg(test)]
mod fuzzer;
pub mod geo;
pub mod http;
pub mod jobs;
pub mod language;
pub mod legal;
pub mod moderation;
pub mod news;
pub mod notifications;
pub mod places;
pub mod posts;
pub mod rate_limit;
pub mod spreadsheet;
pub mod state;
pub mod telemetry;
pub mod text;
pub mod time;
pub mod validation;
