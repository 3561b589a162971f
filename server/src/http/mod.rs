//! The HTTP server: listener, router, middleware and OpenAPI document.

pub mod etag;
mod health;
mod middleware;
mod openapi;
mod router;
mod server;

pub use self::openapi::build_openapi_document;
pub use self::router::build_router;
pub use self::server::serve;
