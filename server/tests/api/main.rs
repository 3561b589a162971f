//! Tests of the real router on PostgreSQL. They are one binary, so the crate is linked once.

mod accounts;
mod brief;
mod contacts;
mod directory;
mod directory_import;
mod google_sign_in;
mod http;
mod moderation;
mod news;
mod places;
mod posts;
mod rate_limits;
mod support;
