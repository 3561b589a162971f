//! Shared test fixtures.

mod app;
mod assertions;
mod clock;
mod database;
pub mod google;
pub mod posts;
pub mod process;
mod waiting;

pub use self::app::TestApp;
pub use self::app::TestUser;
pub use self::assertions::ProblemAssertions;
pub use self::database::count_rows;
pub use self::waiting::wait_until;
