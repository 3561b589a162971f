//! What happens around every handler: timeout, ETag, default headers, metrics and failure logs.
//! It is one middleware function because each additional one allocates on every request.

use std::time::{Duration, Instant};

use anyhow::anyhow;
use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderValue, Method, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};

use super::etag;
use crate::error::{ApiError, ErrorCause};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn handle_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let method = request.method().clone();
    let route = request.extensions().get::<MatchedPath>().cloned();
    let if_none_match = request.headers().get(header::IF_NONE_MATCH).cloned();

    let mut response = tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .unwrap_or_else(|_| {
            ApiError::unavailable(anyhow!("the request timed out after {REQUEST_TIMEOUT:?}"))
                .into_response()
        });
    if method == Method::GET {
        response = etag::apply_etag(response, if_none_match.as_ref()).await;
    }
    // The app stores ETags itself. An HTTP cache would keep account data after sign-out.
    response
        .headers_mut()
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));

    let route = route.as_ref().map_or("unmatched", MatchedPath::as_str);
    record_response(&method, route, &response, started_at.elapsed());
    response
}

/// `route` is the path template, so neither a query string nor an id reaches a log or a label.
fn record_response(method: &Method, route: &str, response: &Response, duration: Duration) {
    let status = response.status();
    let method = get_method_label(method);
    metrics::histogram!(
        "http_request_duration_seconds",
        "method" => method,
        "route" => route.to_owned(),
        "status" => status.as_str().to_owned(),
    )
    .record(duration);

    if status.is_server_error() {
        let error = response
            .extensions()
            .get()
            .map(|ErrorCause(cause)| format!("{cause:#}"));
        tracing::error!(
            method,
            route,
            status = status.as_u16(),
            error,
            "request failed"
        );
    } else if status.is_client_error() {
        tracing::debug!(method, route, status = status.as_u16(), "request rejected");
    }
}

/// A client can send any token as the method, and label values must be a bounded set.
fn get_method_label(method: &Method) -> &'static str {
    ["GET", "POST", "PUT", "PATCH", "DELETE"]
        .into_iter()
        .find(|label| method == label)
        .unwrap_or("other")
}
