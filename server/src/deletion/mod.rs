//! Account deletion: the request takes effect at once, and a job purges the data afterwards.

mod request;

pub use self::request::build_router;
