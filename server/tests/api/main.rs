//! Tests of the real router on PostgreSQL. They are one binary, so the crate is linked once.

mod accounts;
mod support;
