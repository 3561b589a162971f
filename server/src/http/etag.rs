//! Conditional GET for JSON responses.

use axum::body::Body;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use sha2::{Digest, Sha256};

use crate::error::{ApiError, ApiResult};

/// Returns the ETag of an uncompressed body. It is weak, so it is valid for every content encoding.
pub fn compute_etag(body: &[u8]) -> ApiResult<HeaderValue> {
    let digest = format!("{:x}", Sha256::digest(body));
    HeaderValue::try_from(format!("W/\"{digest:.24}\"")).map_err(ApiError::internal)
}

/// Gives a successful JSON response an ETag unless the handler set one, and replaces the response
/// with 304 when `if_none_match` lists its ETag.
pub(super) async fn apply_etag(
    response: Response,
    if_none_match: Option<&HeaderValue>,
) -> Response {
    if response.status() != StatusCode::OK {
        return response;
    }
    let response = if needs_etag(&response) {
        add_etag(response).await.into_response()
    } else {
        response
    };
    match (response.headers().get(header::ETAG), if_none_match) {
        (Some(etag), Some(candidates)) if contains_etag(candidates, etag) => {
            to_not_modified(response)
        }
        _ => response,
    }
}

fn needs_etag(response: &Response) -> bool {
    let headers = response.headers();
    !headers.contains_key(header::ETAG)
        && !headers.contains_key(header::CONTENT_ENCODING)
        && headers
            .get(header::CONTENT_TYPE)
            .is_some_and(|value| value == "application/json")
}

async fn add_etag(response: Response) -> ApiResult<Response> {
    let (mut parts, body) = response.into_parts();
    let bytes = axum::body::to_bytes(body, usize::MAX)
        .await
        .map_err(ApiError::internal)?;
    parts.headers.insert(header::ETAG, compute_etag(&bytes)?);
    Ok(Response::from_parts(parts, bytes.into()))
}

/// The weak comparison of RFC 9110, section 8.8.3.2.
fn contains_etag(candidates: &HeaderValue, etag: &HeaderValue) -> bool {
    fn strip_weak_prefix(tag: &[u8]) -> &[u8] {
        tag.strip_prefix(b"W/").unwrap_or(tag)
    }
    candidates
        .as_bytes()
        .split(|byte| *byte == b',')
        .any(|candidate| {
            strip_weak_prefix(candidate.trim_ascii()) == strip_weak_prefix(etag.as_bytes())
        })
}

fn to_not_modified(response: Response) -> Response {
    let (mut parts, _) = response.into_parts();
    parts.status = StatusCode::NOT_MODIFIED;
    for name in [
        header::CONTENT_TYPE,
        header::CONTENT_LENGTH,
        header::CONTENT_ENCODING,
    ] {
        parts.headers.remove(name);
    }
    Response::from_parts(parts, Body::empty())
}
