mod content;
mod events;
mod failures;
mod feedback;
mod quotas;
mod sharing;
pub mod support;
