//! Tests of the real router on PostgreSQL. They are one binary, so the crate is linked once.

mod accounts;
mod contacts;
mod directory;
mod directory_import;
mod google_sign_in;
mod http;
mod places;
mod rate_limits;
mod support;
