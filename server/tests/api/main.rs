//! Tests of the real router on PostgreSQL. They are one binary, so the crate is linked once.

mod accounts;
mod authorization;
mod brief;
mod contacts;
mod deletion;
mod directory;
mod directory_import;
mod faults;
mod google_sign_in;
mod http;
mod moderation;
mod news;
mod notifications;
mod places;
mod posts;
mod process;
mod public_pages;
mod rate_limits;
mod support;
