//! The daily brief: a Gemini summary of headlines, weather and events that the server loads itself.

mod compose;
mod content;
mod day;
mod error;
mod feedback;
mod gemini;
mod generation;
mod prompt;
mod quota;
mod request;
mod routes;
mod store;

pub use self::gemini::{GeminiClient, GeminiConfig};
pub use self::routes::build_router;
pub use self::store::prune_briefs;
