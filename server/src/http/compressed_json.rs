//! A JSON response body that is compressed once and sent many times.

use std::io::{Read, Write};

use axum::body::Body;
use axum::http::header::{ACCEPT_ENCODING, CONTENT_ENCODING, CONTENT_TYPE, ETAG, VARY};
use axum::http::{HeaderMap, HeaderValue};
use axum::response::Response;
use bytes::Bytes;
use flate2::Compression;
use flate2::bufread::GzDecoder;
use flate2::write::GzEncoder;
use serde::Serialize;

use super::etag::compute_etag;
use crate::error::{ApiError, ApiResult};

#[derive(Clone)]
pub struct CompressedJson {
    gzip: Bytes,
    etag: HeaderValue,
}

impl CompressedJson {
    pub fn new(value: &impl Serialize) -> ApiResult<Self> {
        let json = serde_json::to_vec(value).map_err(ApiError::internal)?;
        let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
        encoder.write_all(&json).map_err(ApiError::internal)?;
        let gzip = encoder.finish().map_err(ApiError::internal)?;
        Ok(Self {
            // A copy has no spare capacity, which `count_bytes` would not report.
            gzip: Bytes::copy_from_slice(&gzip),
            etag: compute_etag(&json)?,
        })
    }

    pub fn count_bytes(&self) -> usize {
        self.gzip.len()
    }

    /// Decompresses the body for the rare client that does not accept gzip.
    pub fn into_response(self, request_headers: &HeaderMap) -> ApiResult<Response> {
        let mut response = Response::default();
        let headers = response.headers_mut();
        headers.insert(CONTENT_TYPE, HeaderValue::from_static("application/json"));
        headers.insert(VARY, HeaderValue::from_static("accept-encoding"));
        headers.insert(ETAG, self.etag);
        *response.body_mut() = if accepts_gzip(request_headers) {
            headers.insert(CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            Body::from(self.gzip)
        } else {
            let mut json = Vec::new();
            GzDecoder::new(&*self.gzip)
                .read_to_end(&mut json)
                .map_err(ApiError::internal)?;
            Body::from(json)
        };
        Ok(response)
    }
}

/// Recognizes gzip without a quality value. Any other form is left to the compression middleware.
fn accepts_gzip(headers: &HeaderMap) -> bool {
    headers.get(ACCEPT_ENCODING).is_some_and(|value| {
        let mut codings = value.as_bytes().split(|&byte| byte == b',');
        codings.any(|coding| coding.trim_ascii() == b"gzip")
    })
}
