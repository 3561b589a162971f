//! Accounts, Google sign-in and sessions.

mod extractors;
mod google;
mod roles;
mod routes;
mod sessions;
mod users;

pub use self::extractors::{CurrentAccount, Moderator};
pub use self::google::{GoogleConfig, GoogleVerifier};
pub use self::roles::{GrantModeratorArgs, Role, grant_moderator, set_role};
pub use self::routes::build_router;
pub use self::sessions::{SessionStore, TokenHash, delete_expired_sessions};
pub use self::users::find_account_id;
