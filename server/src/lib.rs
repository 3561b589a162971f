//! HTTP API and background jobs of the Aaspaas app.
pub mod spreadsheet;
pub mod text;
