//! Shared test fixtures.

mod app;
mod assertions;
mod clock;
pub mod google;
pub mod posts;
pub mod process;

pub use self::app::TestApp;
pub use self::app::TestUser;
pub use self::assertions::ProblemAssertions;
