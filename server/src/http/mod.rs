//! The HTTP server: listener, router, middleware and OpenAPI document.

mod compressed_json;
pub mod etag;
mod health;
mod middleware;
mod openapi;
mod router;
mod server;

pub use self::compressed_json::CompressedJson;
pub use self::openapi::build_openapi_document;
pub use self::router::build_router;
pub use self::server::serve;
