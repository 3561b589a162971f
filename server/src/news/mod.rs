//! Local news.

pub mod relevance;
pub mod story;
pub mod topic;
