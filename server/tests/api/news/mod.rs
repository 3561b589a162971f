mod command;
mod headlines;
mod ingest;
mod polling;
pub mod support;
