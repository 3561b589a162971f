//! Account deletion: the request takes effect at once, and a job purges the data afterwards.

mod purge;
mod request;

pub use self::purge::purge_deleted_accounts;
pub use self::request::{build_router, request_deletion};
